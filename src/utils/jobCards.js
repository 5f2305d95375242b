import {groupRecords, sortRecords} from './collections';
import {countDaysBetween, getBusinessDate} from './dates';
import {ZERO, addDeltas, findMinimum, roundMoney, sumDecimals, toDecimal} from './decimal';
import {PENDING_NUMBER} from './documents';
import {formatCount, formatQuantity} from './numberFormat';
import {createSearch} from './search';
import {joinDetails} from './text';

// In both directions, `out_lines` go from the material's owner to the job worker, and `in_lines`
// come back.

const LIMIT_WARNING_DAY_COUNT = 30;
const DUE_SOON_DAY_COUNT = 2;
const MIXED_UNIT = 'OTH';

export const DIRECTION_TERMS = {
  outward: {
    partyType: 'subcontractor',
    partyField: 'subcontractor_id',
    locationType: 'subcontractor',
    documentKind: 'PURCHASE_BILL',
    icon: 'truck-outline',
    materialAction: 'Send material',
    materialLabel: 'Sent',
    returnAction: 'Record return',
    returnLabel: 'Returned',
    balanceLabel: 'With them',
    billAction: 'Enter bill',
    statusLabels: {material_sent: 'Material sent', partly_received: 'Partly received'},
  },
  inward: {
    partyType: 'customer',
    partyField: 'customer_id',
    locationType: 'customer_owned',
    documentKind: 'INVOICE',
    icon: 'account-box-outline',
    materialAction: 'Receive material',
    materialLabel: 'Received',
    returnAction: 'Deliver',
    returnLabel: 'Delivered',
    balanceLabel: 'With us',
    billAction: 'Raise invoice',
    statusLabels: {material_sent: 'Material received', partly_received: 'Partly delivered'},
  },
};

export const GOODS_TYPE_LABELS = {
  inputs: 'Inputs',
  capital_goods: 'Capital goods',
  tools: 'Moulds and tools',
};

const STATUS_BADGES = {
  open: {label: 'Open', tone: 'neutral'},
  completed: {label: 'Completed', tone: 'success'},
  cancelled: {label: 'Cancelled', tone: 'neutral'},
};

export const getDirectionTerms = card => DIRECTION_TERMS[card.direction];

export const isOutward = card => card.direction === 'outward';

export const isCardOpen = card => card.status !== 'completed' && card.status !== 'cancelled';

/** Takes a card or a challan. */
export const formatJobNumber = record => record.number ?? PENDING_NUMBER;

export const describeCard = card => joinDetails(card.process, card.party_name);

export const searchJobCards = createSearch(card => [
  card.party_name,
  card.process,
  card.number,
  card.work_order_number,
  ...card.out_lines.map(line => line.item_name),
  ...card.challans.flatMap(challan => [challan.number, challan.party_challan_number]),
]);

export const getCardStatusBadge = card =>
  STATUS_BADGES[card.status] ?? {
    label: getDirectionTerms(card).statusLabels[card.status],
    tone: 'info',
  };

/** Returns the badge of an open card that is overdue or nearly due, and otherwise undefined. */
export const findDueBadge = (card, today = getBusinessDate()) => {
  const dayCount =
    card.due_date && isCardOpen(card) ? countDaysBetween(today, card.due_date) : Infinity;
  if (dayCount < 0) {
    return {label: `${formatCount(-dayCount, 'day')} overdue`, tone: 'danger'};
  }
  if (dayCount > DUE_SOON_DAY_COUNT) {
    return undefined;
  }
  const label = dayCount === 0 ? 'Due today' : `Due in ${formatCount(dayCount, 'day')}`;
  return {label, tone: 'warning'};
};

export const getOutstandingQty = line => toDecimal(line.qty).minus(line.settled_qty);

export const getProcessedQty = line => sumDecimals([line.qty, line.rejected_qty]);

export const getSettledQty = line =>
  sumDecimals([line.consumed_qty, line.unprocessed_qty, line.loss_qty]);

/** Returns the unsettled material lines, oldest first. */
export const listOutstandingLines = materialLines =>
  sortRecords(
    materialLines.filter(line => getOutstandingQty(line).gt(0)),
    line => line.original_challan_date,
  );

/** Returns the unsettled line whose GST time limit is nearest, if it is near or past. */
export const findExpiringLine = (card, today = getBusinessDate()) =>
  listOutstandingLines(
    card.out_lines.filter(
      line => line.return_by && countDaysBetween(today, line.return_by) <= LIMIT_WARNING_DAY_COUNT,
    ),
  )[0];

/** Returns the totals of each item sent, in its own unit. */
export const listItemBalances = card =>
  [...groupRecords(card.out_lines, line => line.item_id)].map(([itemId, lines]) => {
    const returnLines = card.in_lines.filter(line => line.source_item_id === itemId);
    const lossQty = sumDecimals(returnLines.map(line => line.loss_qty));
    return {
      itemId,
      name: lines[0].item_name,
      uom: lines[0].uom,
      materialQty: sumDecimals(lines.map(line => line.qty)),
      returnedQty: sumDecimals(returnLines.map(getSettledQty)).minus(lossQty),
      lossQty,
      outstandingQty: sumDecimals(lines.map(getOutstandingQty)),
    };
  });

export const listOutstandingBalances = card =>
  listItemBalances(card).filter(balance => balance.outstandingQty.gt(0));

/** Returns "400 pcs of Casting, 20 kg of Steel". */
export const describeOutstanding = card =>
  listOutstandingBalances(card)
    .map(({name, uom, outstandingQty}) => `${formatQuantity(outstandingQty, uom)} of ${name}`)
    .join(', ');

export const getBillingUnit = card => {
  const processedLines = card.in_lines.filter(line => getProcessedQty(line).gt(0));
  const [uom, ...otherUnits] = new Set(processedLines.map(line => line.uom));
  return uom && otherUnits.length === 0 ? uom : MIXED_UNIT;
};

/** A user who may not see cost receives a `declared_value` and no `taxable_value`. */
export const listChallanLines = (card, challan) =>
  (challan.kind === 'material' ? card.out_lines : card.in_lines)
    .filter(line => line.challan_id === challan.id)
    .map(line => ({...line, taxable_value: line.declared_value ?? line.taxable_value}));

/** Returns whether a value on the challan is the company's own cost. */
export const isValuedAtCost = (card, challan) =>
  isOutward(card) && listChallanLines(card, challan).some(line => !line.declared_value);

/** A customer makes the e-way bill for what they send, and an onward move has it on the next card. */
export const canChallanHaveEwayBill = (card, challan) =>
  challan.is_issued || (isOutward(card) && !challan.linked_card_id);

/** Returns how much of the line's own item travels with the challan, in any condition. */
export const getMovedQty = line =>
  getProcessedQty(line).plus(line.item_id === line.source_item_id ? line.unprocessed_qty : 0);

/** Returns the `{label, value}` of each quantity of a return line that is not zero. */
export const listReturnDetails = (line, itemsById) => {
  const scrapItem = itemsById.get(line.scrap_item_id);
  const isChanged = line.item_id !== line.source_item_id;
  return [
    ['Accepted', line.qty, line.uom],
    ['Rejected', line.rejected_qty, line.uom],
    [`${line.source_item_name} used`, isChanged && line.consumed_qty, line.source_uom],
    ['Unprocessed', line.unprocessed_qty, line.source_uom],
    ['Lost', line.loss_qty, line.source_uom],
    [`Scrap (${scrapItem?.name})`, line.scrap_qty, scrapItem?.uom],
  ]
    .filter(([, qty, uom]) => uom && Number(qty) > 0)
    .map(([label, qty, uom]) => ({label, value: formatQuantity(qty, uom)}));
};

/** Returns the challans that a return line settles, as "JW/26-27/0001 (60 pcs)". */
export const describeSettlements = (card, line) =>
  line.settlements
    .map(({line_id, qty}) => {
      const material = card.out_lines.find(({id}) => id === line_id);
      const challan = card.challans.find(({id}) => id === material.challan_id);
      const number = challan.party_challan_number || formatJobNumber(challan);
      return `${number} (${formatQuantity(qty, line.source_uom)})`;
    })
    .join(', ');

/**
 * Settles `returnLine` against the oldest of `materialLines`, as the server does. Returns the new
 * `materialLines`, and the line's `settlements` and `taxable_value`.
 */
export const settleMaterial = (materialLines, returnLine) => {
  const qtyByLineId = new Map();
  let remainingQty = getSettledQty(returnLine);
  let value = ZERO;
  for (const line of listOutstandingLines(materialLines)) {
    const qty = findMinimum(remainingQty, getOutstandingQty(line));
    if (line.item_id === returnLine.source_item_id && qty.gt(0)) {
      qtyByLineId.set(line.id, qty);
      remainingQty = remainingQty.minus(qty);
      value = value.plus(roundMoney(toDecimal(line.taxable_value).times(qty).div(line.qty)));
    }
  }
  return {
    materialLines: materialLines.map(line =>
      addDeltas(line, {settled_qty: qtyByLineId.get(line.id) ?? ZERO}),
    ),
    settlements: [...qtyByLineId].map(([line_id, qty]) => ({line_id, qty: qty.toFixed()})),
    taxable_value: value.toFixed(),
  };
};
