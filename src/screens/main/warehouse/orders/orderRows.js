import {listLocationBatches, selectBookQty} from '../../../../redux/selectors/batches';
import {selectBinLabel} from '../../../../redux/selectors/bins';
import {selectItem} from '../../../../redux/selectors/items';
import {isExpired} from '../../../../utils/batches';
import {sortRecords} from '../../../../utils/collections';
import {sumDecimals} from '../../../../utils/decimal';
import {formatNumber, formatQuantity} from '../../../../utils/numberFormat';
import {compareWithOrder} from '../../../../utils/orderScanning';
import {formatBin, sortByBin} from '../../../../utils/stock';
import {joinDetails} from '../../../../utils/text';

const buildStockFields = (state, locationId, {itemId, scanLines}) => {
  const getStockQty = batchNumber => selectBookQty(state, itemId, locationId, batchNumber);
  const expiredBatches = listLocationBatches(state, itemId, locationId).filter(isExpired);
  return {
    saleableQty: getStockQty(null).minus(sumDecimals(expiredBatches.map(batch => batch.qty))),
    exceedsStock: scanLines.some(line => getStockQty(line.batch_number).lt(line.qty)),
  };
};

/** Returns the rows of `compareWithOrder` for display: wrong items first, then in bin order. */
export const listOrderRows = (state, order, locationId, scanLines) => {
  const rows = compareWithOrder(order, scanLines).map(row => ({
    ...row,
    id: row.itemId,
    item: selectItem(state, row.itemId),
    binLabel: selectBinLabel(state, row.itemId, locationId),
    ...(order.kind === 'SO' && buildStockFields(state, locationId, row)),
  }));
  return sortRecords(sortByBin(rows.filter(row => row.item)), row => row.isOrdered);
};

export const describeRowStock = ({item, binLabel, saleableQty}) =>
  joinDetails(
    formatBin(binLabel),
    saleableQty ? `${formatQuantity(saleableQty, item.uom)} in stock` : item.sku,
  );

export const formatProgress = ({item, scannedQty, pendingQty}) =>
  `${formatNumber(scannedQty)} of ${formatQuantity(pendingQty, item.uom)}`;

/** Returns the `{tone, label, message}` of what is wrong with `row`, or undefined. */
export const findRowProblem = ({item, isOrdered, excessQty, exceedsStock}) => {
  if (!isOrdered) {
    return {tone: 'danger', label: 'Wrong item', message: `${item.name} is not on this order.`};
  }
  if (excessQty.gt(0)) {
    return {
      tone: 'warning',
      label: `${formatNumber(excessQty)} extra`,
      message: `${item.name}: ${formatQuantity(excessQty, item.uom)} more than the order.`,
    };
  }
  const message = `${item.name}: more than this phone shows in stock.`;
  return exceedsStock ? {tone: 'warning', label: 'Stock short', message} : undefined;
};
