import {sortRecords} from './collections';
import {ZERO, findMinimum, toDecimal} from './decimal';
import {getUnconvertedQty, isIssued, isOpen} from './documents';

const NO_PROMISED_DATE = '9999-12-31';

/** Returns `takeStock(order, line, qty)`, which allots up to `qty` and returns what it allotted. */
const createStockAllocator = getSaleableQty => {
  const freeQtyByKey = new Map();
  return (order, line, qty) => {
    const key = `${line.item_id}:${order.from_location_id}`;
    const freeQty = freeQtyByKey.get(key) ?? getSaleableQty(line.item_id, order.from_location_id);
    const takenQty = freeQty.gt(0) ? findMinimum(freeQty, qty) : ZERO;
    freeQtyByKey.set(key, freeQty.minus(takenQty));
    return takenQty;
  };
};

const buildShipment = (order, takeStock) => {
  const entries = order.lines.map(line => ({
    line,
    qty: line.is_service
      ? getUnconvertedQty(line)
      : takeStock(order, line, getUnconvertedQty(line)),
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
  const takeStock = createStockAllocator(getSaleableQty);
  const orders = documents.filter(document => document.kind === 'SO' && isIssued(document));
  for (const order of orders) {
    for (const line of order.lines.filter(
      ({converted_qty, delivered_qty}) => Number(converted_qty) > Number(delivered_qty),
    )) {
      takeStock(order, line, toDecimal(line.converted_qty).minus(line.delivered_qty));
    }
  }
  return sortRecords(
    orders.filter(isOpen),
    order => (order.promised_date ?? NO_PROMISED_DATE) + order.date + order.id,
  )
    .map(order => buildShipment(order, takeStock))
    .filter(({entries}) => entries.some(({line}) => !line.is_service));
};
