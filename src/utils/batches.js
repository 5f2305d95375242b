import {sortRecords} from './collections';
import {countDaysBetween, formatDate, getBusinessDate} from './dates';
import {ZERO, findMinimum, toDecimal} from './decimal';
import {formatCount} from './numberFormat';

// A batch is `{id, item_id, location_id, branch_id, batch_number, expiry_date, qty}`: what one
// location holds of one batch number. The number is "" for stock that has no batch.

export const EXPIRY_WARNING_DAY_COUNT = 30;

const NO_EXPIRY_SORT_KEY = '9999';

export const normalizeBatchNumber = text => text.trim().toUpperCase();

/** Converts form values for a request. `batch_number` is null for an item without batches. */
export const toBatchFields = (item, {batch_number, expiry_date}) => ({
  batch_number: item.is_batch_tracked ? normalizeBatchNumber(batch_number) : null,
  expiry_date: expiry_date || null,
});

export const formatBatch = batchNumber =>
  batchNumber === '' ? 'No batch' : batchNumber && `Batch ${batchNumber}`;

/** Uses no-break spaces, so that a narrow row wraps before the date and not within it. */
export const formatExpiry = ({expiry_date}) =>
  expiry_date && `Expiry ${formatDate(expiry_date)}`.replaceAll(' ', '\u00a0');

const countDaysToExpiry = ({expiry_date}) =>
  expiry_date ? countDaysBetween(getBusinessDate(), expiry_date) : Infinity;

export const isExpired = batch => countDaysToExpiry(batch) < 0;

export const isExpiringSoon = batch =>
  !isExpired(batch) && countDaysToExpiry(batch) <= EXPIRY_WARNING_DAY_COUNT;

export const getExpiryBadge = batch => {
  if (isExpired(batch)) {
    return {label: 'Expired', tone: 'danger'};
  }
  if (!isExpiringSoon(batch)) {
    return undefined;
  }
  const dayCount = countDaysToExpiry(batch);
  return {label: dayCount ? `${formatCount(dayCount, 'day')} left` : 'Last day', tone: 'warning'};
};

export const sortByExpiry = batches =>
  sortRecords(batches, batch => batch.expiry_date ?? NO_EXPIRY_SORT_KEY);

const addStock = (batchesById, {item_id, location_id, branch_id, ...row}, qty) => {
  const batch_number = row.batch_number ?? '';
  const id = `${item_id}|${location_id}|${batch_number}`;
  const batch = batchesById.get(id);
  batchesById.set(id, {
    id,
    item_id,
    location_id,
    branch_id,
    batch_number,
    expiry_date: batch?.expiry_date ?? row.expiry_date ?? null,
    qty: (batch?.qty ?? ZERO).plus(qty),
  });
};

/** Returns the parts that `move` takes: from its batch or, without one, by earliest expiry. */
const takeStock = (batchesById, move) => {
  let remainingQty = toDecimal(move.qty).abs();
  return sortByExpiry([...batchesById.values()])
    .filter(batch => batch.location_id === move.location_id)
    .filter(batch => !move.batch_number || batch.batch_number === move.batch_number)
    .map(batch => {
      const qty = findMinimum(batch.qty, remainingQty);
      batch.qty = batch.qty.minus(qty);
      remainingQty = remainingQty.minus(qty);
      return {...batch, qty};
    });
};

/** Returns one item's batches by earliest expiry: its `layers`, with `pendingMoves` applied. */
export const calculateBatches = (layers, pendingMoves) => {
  const batchesById = new Map();
  sortRecords(layers, layer => layer.sequence).forEach(layer =>
    addStock(batchesById, layer, layer.qty_remaining),
  );
  let takenParts = [];
  for (const move of pendingMoves) {
    if (Number(move.qty) < 0) {
      takenParts = takeStock(batchesById, move);
    } else if (takenParts.some(part => part.location_id === move.counterpart_location_id)) {
      const {location_id, branch_id} = move;
      takenParts.forEach(part =>
        addStock(batchesById, {...part, location_id, branch_id}, part.qty),
      );
    } else {
      addStock(batchesById, move, move.qty);
    }
  }
  return sortByExpiry([...batchesById.values()].filter(batch => batch.qty.gt(0)));
};
