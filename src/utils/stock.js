import {sortDescending, sortRecords} from './collections';
import {countDaysBetween, getBusinessDate} from './dates';
import {ZERO, findMinimum} from './decimal';

export const VALUATION_LABELS = {FIFO: 'FIFO', WAVG: 'Weighted average', LIFO: 'LIFO'};

export const STORE_TYPE_LABELS = {warehouse: 'Warehouse', factory: 'Factory', shop: 'Shop'};

export const LOCATION_ICONS = {
  warehouse: 'warehouse',
  factory: 'factory',
  shop: 'storefront-outline',
  rejection: 'close-octagon-outline',
  work_in_progress: 'progress-wrench',
  in_transit: 'truck-fast-outline',
  subcontractor: 'truck-outline',
  customer_owned: 'account-box-outline',
};

export const isStockItem = item => !item.is_service;

/** Only stock in a store is available for sale and counts against the reorder level. */
export const isStore = location => location?.type in STORE_TYPE_LABELS;

/** Without a `branchId`, every record matches. */
export const isInBranch = (record, branchId) => !branchId || record.branch_id === branchId;

export const isLowStock = (item, availableQty) =>
  !item.is_service && Number(item.reorder_level) > 0 && availableQty.lte(item.reorder_level);

/** A floating-point test that spares most items the decimal one. Its error is far below one unit. */
export const isFarAboveReorderLevel = (item, balances, demandQty = 0) =>
  balances.reduce((total, {qty}) => total + Number(qty), 0) >
  Number(item.reorder_level) + Number(demandQty) + 1;

export const formatBin = binLabel => binLabel && `Bin ${binLabel}`;

const padNumbers = text => text.replace(/\d+/g, digits => digits.padStart(8, '0'));

/** Sorts `{item, binLabel}` rows with A-2 before A-10. Rows without a bin follow, by name. */
export const sortByBin = rows =>
  sortRecords(rows, ({item, binLabel}) =>
    (binLabel ? `0 ${padNumbers(binLabel)} ${item.name}` : `1 ${item.name}`).toLowerCase(),
  );

const AGE_BUCKETS = [
  {label: '0–30 days', maxDayCount: 30},
  {label: '31–60 days', maxDayCount: 60},
  {label: '61–90 days', maxDayCount: 90},
  {label: 'Over 90 days', maxDayCount: Infinity},
];

/**
 * Splits `totalQty` by the age of `layers`. Layers exist only on the server, so the quantity of
 * pending receipts counts as new, and pending issues leave the oldest layers.
 */
export const calculateStockAging = (layers, totalQty, today) => {
  const buckets = AGE_BUCKETS.map(bucket => ({...bucket, qty: ZERO}));
  let unassignedQty = totalQty;
  for (const layer of sortDescending(layers, ({received_at}) => received_at)) {
    const ageInDays = countDaysBetween(getBusinessDate(layer.received_at), today);
    const bucket = buckets.find(({maxDayCount}) => ageInDays <= maxDayCount);
    const qty = findMinimum(unassignedQty, layer.qty_remaining);
    bucket.qty = bucket.qty.plus(qty);
    unassignedQty = unassignedQty.minus(qty);
  }
  buckets[0].qty = buckets[0].qty.plus(unassignedQty);
  return buckets;
};
