import {createSelector, weakMapMemoize} from '@reduxjs/toolkit';
import {groupRecords, sortByName, sortDescending} from '../../utils/collections';
import {sumDecimals} from '../../utils/decimal';
import {isLowStock, isStore} from '../../utils/stock';
import {selectLocationsById} from './company';
import {selectUnsortedItems} from './items';
import {selectIsWaitingToSync} from './queue';
import {createRecordSelectors} from './records';

const balances = createRecordSelectors('stock_balances');
const counts = createRecordSelectors('stock_counts');
const layers = createRecordSelectors('stock_layers');
const moves = createRecordSelectors('stock_moves');

const NO_RECORDS = [];

const groupByItemId = records => groupRecords(records, record => record.item_id);

export const selectStockBalances = balances.selectAll;

export const selectStockLayers = layers.selectAll;

const selectBalancesByItemId = createSelector([balances.selectAll], groupByItemId);

const selectLayersByItemId = createSelector([layers.selectAll], groupByItemId);

export const selectItemBalances = (state, itemId) =>
  selectBalancesByItemId(state).get(itemId) ?? NO_RECORDS;

export const selectItemLayers = (state, itemId) =>
  selectLayersByItemId(state).get(itemId) ?? NO_RECORDS;

/** Selects a Map from location id to the balances that hold stock there. */
export const selectBalancesByLocationId = createSelector([balances.selectAll], allBalances =>
  groupRecords(
    allBalances.filter(balance => Number(balance.qty) !== 0),
    balance => balance.location_id,
  ),
);

const selectLocationBalances = (state, locationId) =>
  selectBalancesByLocationId(state).get(locationId) ?? NO_RECORDS;

export const selectStockedItemIds = createSelector(
  [selectLocationBalances],
  locationBalances => new Set(locationBalances.map(balance => balance.item_id)),
);

export const selectLocationTotals = createSelector(
  [selectLocationBalances, selectStockedItemIds],
  (locationBalances, itemIds) => ({
    itemCount: itemIds.size,
    value: sumDecimals(locationBalances.map(balance => balance.value)),
  }),
);

export const selectStockBalance = (state, itemId, locationId, holderId = null) =>
  selectItemBalances(state, itemId).find(
    balance => balance.location_id === locationId && balance.holder_id === holderId,
  );

// Memoized on the balance records, so one stock change repeats the arithmetic of one item.
const sumBalances = weakMapMemoize((...itemBalances) => ({
  qty: sumDecimals(itemBalances.map(balance => balance.qty)),
  value: sumDecimals(itemBalances.map(balance => balance.value)),
}));

/**
 * Selects `getStock(itemId, locationId)`, which returns `{qty, value}` at that location or, without
 * one, in all of the user's stores.
 */
export const selectStockLookup = createSelector(
  [selectBalancesByItemId, selectLocationsById],
  (balancesByItemId, locationsById) => (itemId, locationId) => {
    const isIncluded = ({location_id}) =>
      locationId ? location_id === locationId : isStore(locationsById.get(location_id));
    return sumBalances(...(balancesByItemId.get(itemId) ?? NO_RECORDS).filter(isIncluded));
  },
);

export const selectItemStock = (state, itemId, locationId) =>
  selectStockLookup(state)(itemId, locationId);

export const selectTotalStockValue = createSelector([balances.selectAll], allBalances =>
  sumDecimals(allBalances.map(balance => balance.value)),
);

export const selectLowStockItems = createSelector(
  [selectUnsortedItems, selectStockLookup],
  (items, getStock) =>
    sortByName(items.filter(item => !item.archived && isLowStock(item, getStock(item.id).qty))),
);

export const selectIsItemWaitingToSync = (state, itemId) =>
  selectIsWaitingToSync(state, itemId) ||
  selectItemBalances(state, itemId).some(balance => selectIsWaitingToSync(state, balance.id));

export const selectBalancesToRecount = createSelector([balances.selectAll], allBalances =>
  allBalances.filter(balance => balance.needs_recount),
);

/** Selects moves, newest first. A transfer within a branch is listed once, by its outgoing move. */
export const selectStockMoves = createSelector(
  [moves.selectAll, selectLocationsById],
  (allMoves, locationsById) => {
    const isArrivalWithinBranch = move =>
      Number(move.qty) > 0 &&
      locationsById.get(move.counterpart_location_id)?.branch_id === move.branch_id;
    return sortDescending(
      allMoves.filter(move => !isArrivalWithinBranch(move)),
      move => Date.parse(move.at),
    );
  },
);

export const selectItemMoves = createSelector(
  [selectStockMoves, (_, itemId) => itemId],
  (allMoves, itemId) => allMoves.filter(move => move.item_id === itemId),
);

export const selectStockCounts = createSelector([counts.selectAll], allCounts =>
  sortDescending(allCounts, count => Date.parse(count.counted_at)),
);
