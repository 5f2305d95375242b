import {sortRecords} from './collections';
import {MAX_DATE} from './dates';
import {clampToZero, findMinimum, toDecimal} from './decimal';
import {getUnconvertedQty, isIssued, isOpen} from './documents';

/** Returns `allocateStock(order, line, qty)`, which allocates up to `qty` and returns what it allocated. */
const createStockAllocator = getSaleableQty => {
  const freeQtyByKey = new Map();
  return (order, line, qty) => {
    const key = `${line.item_id}:${order.from_location_id}`;
    const freeQty = freeQtyByKey.get(key) ?? getSaleableQty(line.item_id, order.from_location_id);
    const allocatedQty = findMinimum(clampToZero(freeQty), qty);
    freeQtyByKey.set(key, freeQty.minus(allocatedQty));
    return allocatedQty;
  };
};

const buildShipment = (order, allocateStock) => {
  const entries = order.lines.map(line => ({
    line,
    qty: line.is_service
      ? getUnconvertedQty(line)
      : allocateStock(order, line, getUnconvertedQty(line)),
  }));
  const isComplete = entries.every(({line, qty}) => qty.eq(getUnconvertedQty(line)));
  return {
    id: order.id,
    order,
    isComplete,
    // Freight and other charges go with the shipment that completes the order.
    entries: entries.filter(({line, qty}) => qty.gt(0) && (isComplete || !line.is_service)),
  };
};

/**
 * Returns `{id, order, isComplete, entries: [{line, qty}]}` for each sales order that has goods to
 * ship. Drafts already made from orders keep their stock, and the rest goes to the earliest promise.
 */
export const planShipments = (documents, getSaleableQty) => {
  const allocateStock = createStockAllocator(getSaleableQty);
  const orders = documents.filter(document => document.kind === 'SO' && isIssued(document));
  for (const order of orders) {
    for (const line of order.lines.filter(
      ({converted_qty, delivered_qty}) => Number(converted_qty) > Number(delivered_qty),
    )) {
      allocateStock(order, line, toDecimal(line.converted_qty).minus(line.delivered_qty));
    }
  }
  return sortRecords(
    orders.filter(isOpen),
    order => (order.promised_date ?? MAX_DATE) + order.date + order.id,
  )
    .map(order => buildShipment(order, allocateStock))
    .filter(({entries}) => entries.some(({line}) => !line.is_service));
};
