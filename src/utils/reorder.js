import {splitIntoBatches} from './collections';
import {ZERO, clampToZero} from './decimal';
import {getUndeliveredQty, isIssued} from './documents';
import {MAX_LINE_COUNT} from './validation';

// A draft purchase order counts, so that acting on a suggestion removes it.
const isCounted = document =>
  !document.is_closed_short &&
  (document.kind === 'PO' ? document.status !== 'cancelled' : isIssued(document));

/** Returns a Map from item id to the quantity still to be delivered on orders of `kind`. */
export const sumUndeliveredQuantities = (documents, kind) => {
  const qtyByItemId = new Map();
  const orders = documents.filter(document => document.kind === kind && isCounted(document));
  const lines = orders.flatMap(order =>
    order.lines.filter(line => line.delivered_qty !== line.base_qty),
  );
  for (const line of lines) {
    qtyByItemId.set(line.item_id, getUndeliveredQty(line).plus(qtyByItemId.get(line.item_id) ?? 0));
  }
  return qtyByItemId;
};

/** `qty` is the reorder level plus open sales orders, less stock and open purchase orders. */
export const buildReorderSuggestion = ({item, stockQty, demandQty = ZERO, supplyQty = ZERO}) => {
  const shortfall = demandQty
    .plus(item.reorder_level ?? 0)
    .minus(stockQty)
    .minus(supplyQty);
  return {
    id: item.id,
    item,
    stockQty,
    demandQty,
    supplyQty,
    qty: clampToZero(shortfall),
  };
};

/** Returns the bodies of one supplier's draft orders: one, unless it would exceed the line limit. */
export const buildPurchaseOrderBodies = (supplierId, suggestions) =>
  splitIntoBatches(suggestions, MAX_LINE_COUNT).map(batch => ({
    party_id: supplierId,
    lines: batch.map(({item, qty}) => ({item_id: item.id, qty: qty.toFixed()})),
  }));

export const isPurchasedItem = item => !item.archived && !item.is_service && !item.is_manufactured;
