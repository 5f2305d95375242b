import {createSelector} from '@reduxjs/toolkit';
import {sortDescending} from '../../utils/collections';
import {clampToZero} from '../../utils/decimal';
import {getScanLineKey} from '../../utils/scanLines';
import {sortByBin} from '../../utils/stock';
import {listLocationBatches, selectBookQty} from './batches';
import {selectBinLabel} from './bins';
import {selectItem} from './items';
import {createRecordSelectors} from './records';
import {selectStockCounts, selectStockedItemIds} from './stock';

const locationCounts = createRecordSelectors('location_counts');

export const selectLocationCount = locationCounts.selectById;

const sortNewestFirst = counts => sortDescending(counts, count => Date.parse(count.counted_at));

/** Selects the location counts and the single-item counts, which alone have an `item_id`. */
export const selectPastCounts = createSelector(
  [locationCounts.selectAll, selectStockCounts],
  (counts, lines) => sortNewestFirst([...counts, ...lines.filter(line => !line.location_count_id)]),
);

/** Selects the cached lines of a location count, largest difference first. */
export const selectCountLines = createSelector(
  [selectStockCounts, (_, countId) => countId],
  (lines, countId) =>
    sortDescending(
      lines.filter(line => line.location_count_id === countId),
      line => Math.abs(line.difference_qty),
    ),
);

const buildCountRow = (state, locationId, line) => {
  const bookQty = selectBookQty(state, line.item_id, locationId, line.batch_number, line.at);
  const stockQty = selectBookQty(state, line.item_id, locationId, line.batch_number);
  const endQty = clampToZero(stockQty.minus(bookQty).plus(line.qty));
  return {
    id: getScanLineKey(line),
    line,
    item: selectItem(state, line.item_id),
    binLabel: selectBinLabel(state, line.item_id, locationId),
    bookQty,
    difference: endQty.minus(stockQty),
  };
};

/** Returns `{id, line, item, binLabel, bookQty, difference}` for each of `scanLines`. */
export const listCountedRows = (state, locationId, scanLines) =>
  scanLines.map(line => buildCountRow(state, locationId, line)).filter(row => row.item);

/**
 * Returns a row that counts zero for all other stock of the location, in bin order. Its line is
 * timed at the start of the count, so writing it off spares what has arrived since.
 */
export const listUncountedRows = (state, locationId, scanLines) => {
  const countedKeys = new Set(scanLines.map(getScanLineKey));
  const startedAt = scanLines.map(line => line.at).sort()[0];
  const listBatchNumbers = itemId =>
    selectItem(state, itemId)?.is_batch_tracked
      ? listLocationBatches(state, itemId, locationId).map(batch => batch.batch_number)
      : [null];
  const rows = [...selectStockedItemIds(state, locationId)]
    .flatMap(item_id =>
      listBatchNumbers(item_id).map(batch_number => ({
        item_id,
        batch_number,
        qty: '0',
        at: startedAt,
      })),
    )
    .filter(line => !countedKeys.has(getScanLineKey(line)))
    .map(line => ({...buildCountRow(state, locationId, line), isUncounted: true}));
  return sortByBin(rows.filter(row => row.item && row.bookQty.gt(0)));
};
