import {adjustRecord} from '../../services/sync/optimisticChanges';
import {getCurrentTimestamp} from '../../utils/clock';
import {toDecimal} from '../../utils/decimal';
import {
  BILL_KINDS,
  DELIVERY_KINDS,
  DOCUMENT_KINDS,
  NOTE_KINDS,
  POSTING_KINDS,
  SETTLED_KINDS,
  getLocationField,
} from '../../utils/documentKinds';
import {getTotalAfterTds, hasAmounts, isRateDifference} from '../../utils/documents';
import {deriveSalesDayTotalId} from '../../utils/ids';
import {selectLocation} from '../selectors/company';
import {selectDocument} from '../selectors/documents';
import {selectItem} from '../selectors/items';
import {selectStockBalance} from '../selectors/stock';
import {adjustPartyBalance} from './parties';
import {buildStockChanges, estimateInflowValue, estimateOutflowValue} from './stockChanges';

// The optimistic effects of a document on stock, on its party and on the day's sales. `sign` is 1
// when the document is issued and -1 when it is cancelled.

/** A bill moves stock only where no challan or goods receipt has moved it already. */
export const selectLineMovesStock = (state, document, line) => {
  if (line.is_service || document.is_opening || isRateDifference(document)) {
    return false;
  }
  return (
    POSTING_KINDS.has(document.kind) &&
    !DELIVERY_KINDS.has(selectDocument(state, line.source_document_id)?.kind)
  );
};

/** `move` is `{locationId, qty, value}` and any further fields of a stock move. */
export const buildLineMoveChanges = (state, document, line, {locationId, ...move}) =>
  buildStockChanges({
    itemId: line.item_id,
    location: selectLocation(state, locationId),
    at: getCurrentTimestamp(),
    batch_number: line.batch_number,
    expiry_date: line.expiry_date,
    narration: document.party_name,
    ref_type: 'document',
    ref_id: document.id,
    ...move,
  });

/** Without `document.branch_gstin` there is no input credit, so the cost includes `line.tax`. */
const calculateLineCost = (document, line) =>
  toDecimal(line.taxable).plus(document.branch_gstin ? 0 : toDecimal(line.tax));

const listLineMoves = (state, document, line) => {
  const {kind, from_location_id, to_location_id} = document;
  const qty = toDecimal(line.base_qty);
  if (getLocationField(kind) === 'to_location_id') {
    const value = NOTE_KINDS.has(kind)
      ? estimateInflowValue(selectItem(state, line.item_id), qty)
      : calculateLineCost(document, line);
    return [{locationId: to_location_id, qty, value}];
  }
  const value = estimateOutflowValue(
    selectStockBalance(state, line.item_id, from_location_id),
    qty,
  );
  const outflow = {locationId: from_location_id, qty: qty.neg(), value: value.neg()};
  if (document.to_branch_id !== document.branch_id) {
    return [outflow];
  }
  return [
    {...outflow, counterpart_location_id: to_location_id},
    {locationId: to_location_id, qty, value, counterpart_location_id: from_location_id},
  ];
};

const reverseMoves = moves =>
  moves.map(move => ({...move, qty: move.qty.neg(), value: move.value.neg()})).reverse();

const buildStockPostings = (state, document, sign) =>
  document.lines
    .filter(line => selectLineMovesStock(state, document, line))
    .flatMap(line => {
      const moves = listLineMoves(state, document, line);
      return (sign > 0 ? moves : reverseMoves(moves)).flatMap(move =>
        buildLineMoveChanges(state, document, line, move),
      );
    });

const buildMoneyPostings = (document, sign) => {
  const {kind, party_id, branch_id, date} = document;
  if (!SETTLED_KINDS.has(kind) || !hasAmounts(document)) {
    return [];
  }
  const applySign = amount =>
    toDecimal(amount)
      .times(BILL_KINDS.has(kind) ? sign : -sign)
      .toFixed();
  if (DOCUMENT_KINDS[kind].side === 'purchase') {
    const payable = applySign(getTotalAfterTds(document));
    return [adjustPartyBalance(party_id, branch_id, {payable})];
  }
  const balanceChange = adjustPartyBalance(party_id, branch_id, {
    receivable: applySign(document.total),
  });
  const salesChange = adjustRecord(
    'sales_day_totals',
    {id: deriveSalesDayTotalId(branch_id, date), branch_id, date},
    {subtotal: applySign(document.subtotal), total: applySign(document.total)},
  );
  return document.is_opening ? [balanceChange] : [balanceChange, salesChange];
};

export const buildPostingChanges = (state, document, sign) => [
  ...buildStockPostings(state, document, sign),
  ...buildMoneyPostings(document, sign),
];
