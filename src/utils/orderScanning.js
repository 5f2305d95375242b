import {groupRecords} from './collections';
import {clampToZero, findMinimum, sumDecimals, toDecimal} from './decimal';
import {getUnconvertedQty, isOpen} from './documents';

export const listPendingStockLines = order =>
  order.lines.filter(line => !line.is_service && getUnconvertedQty(line).gt(0));

export const isScannableOrder = (document, kind) =>
  document.kind === kind && isOpen(document) && listPendingStockLines(document).length > 0;

/**
 * Returns one row per item that is pending on `order` or is in `scanLines`:
 * `{itemId, isOrdered, scanLines, pendingQty, scannedQty, acceptedQty, excessQty}`.
 */
export const compareWithOrder = (order, scanLines) => {
  const orderLinesByItemId = groupRecords(listPendingStockLines(order), line => line.item_id);
  const scanLinesByItemId = groupRecords(scanLines, line => line.item_id);
  const itemIds = new Set([...orderLinesByItemId.keys(), ...scanLinesByItemId.keys()]);
  return [...itemIds].map(itemId => {
    const itemScanLines = scanLinesByItemId.get(itemId) ?? [];
    const pendingQty = sumDecimals((orderLinesByItemId.get(itemId) ?? []).map(getUnconvertedQty));
    const scannedQty = sumDecimals(itemScanLines.map(line => line.qty));
    return {
      itemId,
      isOrdered: order.lines.some(line => line.item_id === itemId),
      scanLines: itemScanLines,
      pendingQty,
      scannedQty,
      acceptedQty: findMinimum(scannedQty, pendingQty),
      excessQty: clampToZero(scannedQty.minus(pendingQty)),
    };
  });
};

/**
 * Fills the pending lines of `order` in turn, earliest scan first, and returns each
 * `{orderLine, scanLine, qty}`. An excess, or an item that was not ordered, gets no allocation.
 */
export const allocateScanLines = (order, scanLines) => {
  const supplies = scanLines.map(scanLine => ({scanLine, qty: toDecimal(scanLine.qty)})).reverse();
  const suppliesByItemId = groupRecords(supplies, supply => supply.scanLine.item_id);
  return listPendingStockLines(order).flatMap(orderLine => {
    let pendingQty = getUnconvertedQty(orderLine);
    return (suppliesByItemId.get(orderLine.item_id) ?? []).flatMap(supply => {
      const qty = findMinimum(supply.qty, pendingQty);
      supply.qty = supply.qty.minus(qty);
      pendingQty = pendingQty.minus(qty);
      return qty.gt(0) ? [{orderLine, scanLine: supply.scanLine, qty}] : [];
    });
  });
};
