import {createSelector} from '@reduxjs/toolkit';
import {calculateBatches, sortByExpiry} from '../../utils/batches';
import {groupRecords} from '../../utils/collections';
import {sumDecimals, toDecimal} from '../../utils/decimal';
import {isInBranch, isStore} from '../../utils/stock';
import {selectBranchFilter, selectLocationsById} from './company';
import {selectItemsById, selectUnsortedItems} from './items';
import {selectActiveChangeLists} from './queue';
import {selectMovesByItemId, selectStockBalance, selectStockLayers} from './stock';

const NO_RECORDS = [];

const selectTrackedItemIds = createSelector(
  [selectUnsortedItems],
  items => new Set(items.filter(item => item.is_batch_tracked).map(item => item.id)),
);

const listStockMoves = changes =>
  changes.filter(change => change.entity === 'stock_moves').map(change => change.fields);

const selectBatchesByItemId = createSelector(
  [selectStockLayers, selectActiveChangeLists, selectTrackedItemIds],
  (layers, changeLists, trackedItemIds) => {
    const groupTrackedRows = rows =>
      groupRecords(
        rows.filter(row => trackedItemIds.has(row.item_id)),
        row => row.item_id,
      );
    const layersByItemId = groupTrackedRows(layers);
    const moveListsByItemId = groupRecords(
      changeLists.flatMap(changes => [...groupTrackedRows(listStockMoves(changes)).values()]),
      ([move]) => move.item_id,
    );
    const itemIds = new Set([...layersByItemId.keys(), ...moveListsByItemId.keys()]);
    return new Map(
      [...itemIds].map(itemId => [
        itemId,
        calculateBatches(layersByItemId.get(itemId) ?? [], moveListsByItemId.get(itemId) ?? []),
      ]),
    );
  },
);

/** Selects the item's batches in stock, earliest expiry first. */
export const selectItemBatches = (state, itemId) =>
  selectBatchesByItemId(state).get(itemId) ?? NO_RECORDS;

export const listLocationBatches = (state, itemId, locationId) =>
  selectItemBatches(state, itemId).filter(batch => batch.location_id === locationId);

/** Selects the numbered batches in the stores of the branch chosen on Home, each with its `item`. */
export const selectStoreBatches = createSelector(
  [selectBatchesByItemId, selectItemsById, selectLocationsById, selectBranchFilter],
  (batchesByItemId, itemsById, locationsById, branch) =>
    sortByExpiry([...batchesByItemId.values()].flat())
      .filter(batch => batch.batch_number && isInBranch(batch, branch?.id))
      .filter(batch => isStore(locationsById.get(batch.location_id)))
      .map(batch => ({...batch, item: itemsById.get(batch.item_id)})),
);

/**
 * Returns the stock of one batch at a location, or of the whole item when `batchNumber` is null.
 * With a `timestamp`, it takes back the cached moves that were entered after it.
 */
export const selectBookQty = (state, itemId, locationId, batchNumber, timestamp) => {
  const isIncluded = row =>
    row.location_id === locationId &&
    (batchNumber === null || (row.batch_number ?? '') === batchNumber);
  const stock =
    batchNumber === null
      ? selectStockBalance(state, itemId, locationId)
      : selectItemBatches(state, itemId).find(isIncluded);
  const moves = (timestamp && selectMovesByItemId(state).get(itemId)) ?? NO_RECORDS;
  const laterMoves = moves.filter(
    move => !move.holder_id && isIncluded(move) && Date.parse(move.at) > Date.parse(timestamp),
  );
  return toDecimal(stock?.qty).minus(sumDecimals(laterMoves.map(move => move.qty)));
};
