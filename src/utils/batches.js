import {sortRecords} from './collections';
import {MAX_DATE, countDaysBetween, formatDate, getBusinessDate} from './dates';
import {ZERO, findMinimum, sumDecimals, toDecimal} from './decimal';
import {formatCount} from './numberFormat';

// A batch is `{id, item_id, location_id, branch_id, batch_number, expiry_date, qty}`: what one
// location holds of one batch number. The number is "" for stock that has no batch.

export const EXPIRY_WARNING_DAY_COUNT = 30;

const EXACT_BATCH_REF_TYPES = ['stock_count', 'location_count', 'qc_inspection'];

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

export const sortByExpiry = batches => sortRecords(batches, batch => batch.expiry_date ?? MAX_DATE);

const addStock = (batchesById, {item_id, location_id, branch_id, ...row}, qty) => {
  const batch_number = row.batch_number ?? '';
  const holder_id = row.holder_id ?? null;
  const id = [item_id, location_id, holder_id, batch_number].join('|');
  const batch = batchesById.get(id);
  batchesById.set(id, {
    id,
    item_id,
    location_id,
    branch_id,
    holder_id,
    batch_number,
    expiry_date: batch?.expiry_date ?? row.expiry_date ?? null,
    qty: (batch?.qty ?? ZERO).plus(qty),
  });
};

/** In a count or a QC rejection, "" names the stock without a batch. Elsewhere it names none. */
const hasNamedBatch = ({batch_number, ref_type}) =>
  batch_number === '' ? EXACT_BATCH_REF_TYPES.includes(ref_type) : Boolean(batch_number);

/**
 * Deducts the quantity of `move` from `batches` in order, or only from the batch that it names.
 * Returns the deducted part of each.
 */
const deductStock = (batches, move) => {
  let remainingQty = toDecimal(move.qty).abs();
  return batches
    .filter(batch => !hasNamedBatch(move) || batch.batch_number === move.batch_number)
    .map(batch => {
      const qty = findMinimum(batch.qty, remainingQty);
      batch.qty = batch.qty.minus(qty);
      remainingQty = remainingQty.minus(qty);
      return {...batch, qty};
    });
};

/** Within one operation, an inflow keeps the batches of the outflows before it. */
const applyOperationMoves = (batchesById, moves) => {
  const outflowParts = [];
  for (const move of moves) {
    const {location_id, branch_id, holder_id} = move;
    if (Number(move.qty) < 0) {
      const sourceBatches = [...batchesById.values()].filter(
        batch => batch.location_id === location_id && batch.holder_id === holder_id,
      );
      outflowParts.push(...deductStock(sortByExpiry(sourceBatches), move));
    } else {
      const parts = deductStock(outflowParts, move);
      for (const part of parts) {
        addStock(batchesById, {...part, location_id, branch_id, holder_id}, part.qty);
      }
      const transferredQty = sumDecimals(parts.map(part => part.qty));
      addStock(batchesById, move, toDecimal(move.qty).minus(transferredQty));
    }
  }
};

/**
 * Returns one item's batches by earliest expiry: its `layers`, with the moves of each pending
 * operation in `moveLists` applied. Stock with a `holder_id` is left out of the result.
 */
export const calculateBatches = (layers, moveLists) => {
  const batchesById = new Map();
  sortRecords(layers, layer => layer.sequence).forEach(layer =>
    addStock(batchesById, layer, layer.qty_remaining),
  );
  moveLists.forEach(moves => applyOperationMoves(batchesById, moves));
  return sortByExpiry(
    [...batchesById.values()].filter(batch => !batch.holder_id && batch.qty.gt(0)),
  );
};
