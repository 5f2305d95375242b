import {buildRequest} from '../../services/api/requests';
import {
  ZERO,
  addDeltas,
  roundMoney,
  roundQuantity,
  sumDecimals,
  toDecimal,
} from '../../utils/decimal';
import {generateId} from '../../utils/ids';
import {
  getDirectionTerms,
  getProcessedQty,
  isOutward,
  listOutstandingBalances,
  listOutstandingLines,
  settleMaterial,
} from '../../utils/jobCards';
import {getCountedQty} from '../../utils/workOrders';
import {selectItem} from '../selectors/items';
import {selectJobCard} from '../selectors/jobCards';
import {
  buildCardChange,
  buildCardOperationChanges,
  buildCardOptions,
  buildCardSummary,
} from './jobCards';
import {addMaterialLines, buildChallan, buildItemFields} from './jobMaterials';
import {buildCardPool, buildOrderPool, buildRejectionPool, createStockRecorder} from './jobStock';

/** @typedef {import('../../services/api/schema').components['schemas']} Schemas */

const BLANK_LINE = {qty: '0', rejected_qty: '0', unprocessed_qty: '0', loss_qty: '0'};

const sumField = (lines, name) => sumDecimals(lines.map(line => line[name]));

const buildReturnLine = (state, card, entry) => {
  const sourceItem = selectItem(state, entry.source_item_id ?? entry.item_id);
  const processedQty = getProcessedQty(entry);
  return {
    ...BLANK_LINE,
    ...entry,
    ...buildItemFields(state, entry.item_id),
    source_item_id: sourceItem.id,
    source_item_name: sourceItem.name,
    source_uom: sourceItem.uom,
    consumed_qty: entry.consumed_qty ?? processedQty.toFixed(),
    cost: roundMoney(processedQty.times(card.rate_per_unit ?? 0)).toFixed(),
  };
};

/** Returns the return `lines` of `body`, and the card's `materialLines` once those are settled. */
const settleEntries = (state, card, body) => {
  let materialLines = card.out_lines;
  const lines = body.lines.map(entry => {
    const line = buildReturnLine(state, card, entry);
    const {materialLines: settledLines, ...settlement} = settleMaterial(materialLines, line);
    materialLines = settledLines;
    return {...line, ...settlement, challan_id: body.id};
  });
  return {lines, materialLines};
};

/** A work order's material stays its components, so it is divided as the counted units are. */
const describeOrderOutput = (line, lines) => {
  const processedQty = sumDecimals(lines.map(getProcessedQty));
  const acceptedShare = processedQty.gt(0) ? sumField(lines, 'qty').div(processedQty) : ZERO;
  const qty = roundQuantity(acceptedShare.times(line.consumed_qty));
  const rejectedQty = toDecimal(line.consumed_qty).minus(qty);
  return {itemId: line.source_item_id, qty, rejectedQty, addedValue: ZERO};
};

/** Returns the stock `changes` of a return, and its accepted `lots`. */
const moveReturnedStock = (state, card, body, lines, nextCard) => {
  const stock = createStockRecorder(
    state,
    card,
    body,
    `${getDirectionTerms(card).returnLabel} after job work`,
  );
  const heldPool = buildCardPool(card);
  const orderPool = card.work_order_id ? buildOrderPool(card) : undefined;
  const ownPool = orderPool ?? stock.storePool;
  const lots = [];

  for (const line of lines) {
    // On a line that changes the item, `batch_number` is that of the new item.
    const source = {
      itemId: line.source_item_id,
      batchNumber: line.item_id === line.source_item_id ? line.batch_number : '',
    };
    const usedQty = toDecimal(line.consumed_qty).plus(line.loss_qty);
    const usedValue = stock.removeStock(heldPool, source, usedQty);
    const unprocessedValue = stock.removeStock(heldPool, source, line.unprocessed_qty);
    if (isOutward(card)) {
      const {itemId, qty, rejectedQty, addedValue} = orderPool
        ? describeOrderOutput(line, lines)
        : {
            itemId: line.item_id,
            qty: toDecimal(line.qty),
            rejectedQty: line.rejected_qty,
            addedValue: line.cost,
          };
      const value = usedValue.plus(addedValue);
      const output = itemId === source.itemId ? source : {itemId, batchNumber: line.batch_number};
      stock.addStock(nextCard ? buildCardPool(nextCard) : ownPool, output, qty, value);
      stock.addStock(orderPool ?? buildRejectionPool(card), output, rejectedQty);
      stock.addStock(ownPool, source, line.unprocessed_qty, unprocessedValue);
      stock.addStock(stock.storePool, {itemId: line.scrap_item_id}, line.scrap_qty);
      lots.push({line, itemId, qty, value});
    }
  }
  return {changes: stock.changes, lots: lots.filter(lot => lot.qty.gt(0))};
};

const buildOnwardChange = (state, card, body, lots, nextCard) => {
  const header = {...body, id: body.next_challan_id, party_challan_number: ''};
  const lines = lots.map(({line, itemId, qty, value}) => {
    const declaredValue = body.next_taxable_value
      ? roundMoney(qty.times(body.next_taxable_value).div(sumField(lots, 'qty'))).toFixed()
      : null;
    return {
      ...card.out_lines.find(({id}) => id === line.settlements[0]?.line_id),
      ...buildItemFields(state, itemId),
      id: generateId(),
      qty: qty.toFixed(),
      taxable_value: declaredValue ?? value.toFixed(),
      declared_value: declaredValue,
    };
  });
  return addMaterialLines(nextCard, buildChallan(state, nextCard, 'material', header, card), lines);
};

const reportToOperation = (operation, lines, isClosing) => {
  const countedOperation = addDeltas(operation, {
    good_qty: sumField(lines, 'qty'),
    rejected_qty: sumField(lines, 'rejected_qty'),
  });
  const openCount = operation.open_job_card_count - Number(isClosing);
  const hasWork = getCountedQty(countedOperation).gt(0);
  return {
    ...countedOperation,
    open_job_card_count: openCount,
    has_job_card: openCount > 0 || hasWork,
    status: openCount === 0 && hasWork ? 'finished' : 'pending',
  };
};

/** `closure` holds the `status` and `closing_reason` of a card that this return settles in full. */
const buildReturnChanges = (state, card, body, closure = {status: 'completed'}) => {
  const nextCard = selectJobCard(state, body.next_job_card_id);
  const {lines, materialLines} = settleEntries(state, card, body);
  const {changes, lots} = moveReturnedStock(state, card, body, lines, nextCard);
  const isClosing = listOutstandingLines(materialLines).length === 0;
  const challans = lines.length > 0 ? [buildChallan(state, card, 'return', body, nextCard)] : [];
  const returnLines = [...card.in_lines, ...lines];
  return [
    buildCardChange(card, {
      challans: [...card.challans, ...challans],
      out_lines: materialLines,
      in_lines: returnLines,
      received_qty: sumDecimals(returnLines.map(getProcessedQty)).toFixed(),
      rejected_qty: sumField(returnLines, 'rejected_qty').toFixed(),
      cost: sumField(returnLines, 'cost').toFixed(),
      ...(isClosing ? {...closure, closed_on: body.date} : {status: 'partly_received'}),
    }),
    ...(nextCard ? [buildOnwardChange(state, card, body, lots, nextCard)] : []),
    ...buildCardOperationChanges(state, card, operation =>
      reportToOperation(operation, lines, isClosing),
    ),
    ...changes,
  ];
};

/** @param {Schemas['JobReturnEntry']} body */
export const recordJobReturn = (state, card, body) => ({
  request: buildRequest(
    'POST',
    '/job-cards/{job_card_id}/record-return',
    buildCardOptions(card, body),
  ),
  summary: buildCardSummary(`${getDirectionTerms(card).returnLabel} after job work`, card),
  optimistic_changes: buildReturnChanges(state, card, body),
});

/** Settles each item's balance as the `qtyField` of a return line. */
const buildClosureChanges = (state, card, body, qtyField, status) => {
  const lines = listOutstandingBalances(card).map(({itemId, outstandingQty}) => ({
    id: generateId(),
    item_id: itemId,
    [qtyField]: outstandingQty.toFixed(),
  }));
  return buildReturnChanges(state, card, {...body, lines}, {status, closing_reason: body.reason});
};

/** @param {Schemas['JobCardCancellation']} body */
export const completeJobCardWithLoss = (state, card, body) => ({
  request: buildRequest(
    'POST',
    '/job-cards/{job_card_id}/complete',
    buildCardOptions(card, {...body, is_balance_lost: true}),
  ),
  summary: buildCardSummary('Job card completed', card),
  optimistic_changes: buildClosureChanges(state, card, body, 'loss_qty', 'completed'),
});

/** @param {Schemas['JobCardCancellation']} body */
export const cancelJobCard = (state, card, body) => ({
  request: buildRequest('POST', '/job-cards/{job_card_id}/cancel', buildCardOptions(card, body)),
  summary: buildCardSummary('Job card cancelled', card),
  optimistic_changes: buildClosureChanges(state, card, body, 'unprocessed_qty', 'cancelled'),
});
