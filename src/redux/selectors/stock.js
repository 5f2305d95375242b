import {createSelector, weakMapMemoize} from '@reduxjs/toolkit';
import {groupRecords, sortByName, sortDescending} from '../../utils/collections';
import {sumDecimals, sumMoney} from '../../utils/decimal';
import {isFarAboveReorderLevel, isInBranch, isLowStock, isStore} from '../../utils/stock';
import {selectBranchFilter, selectLocationsById} from './company';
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

const selectItemBalanceLookup = balances.createGroupSelector('item_id');

const selectLayersByItemId = createSelector([layers.selectAll], groupByItemId);

export const selectItemBalances = (state, itemId) => selectItemBalanceLookup(state)(itemId);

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
    value: sumMoney(locationBalances.map(balance => balance.value)),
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

/** Selects `listBalances(itemId, locationId, branchId)`, the records that `getStock` sums. */
export const selectBalanceLookup = createSelector(
  [selectItemBalanceLookup, selectLocationsById],
  (getItemBalances, locationsById) => (itemId, locationId, branchId) =>
    getItemBalances(itemId).filter(balance =>
      locationId
        ? balance.location_id === locationId
        : isStore(locationsById.get(balance.location_id)) && isInBranch(balance, branchId),
    ),
);

/**
 * Selects `getStock(itemId, locationId, branchId)`, which returns `{qty, value}` at that location
 * or, without one, in the stores of that branch or of all the user's branches.
 */
export const selectStockLookup = createSelector(
  [selectBalanceLookup],
  listBalances => (itemId, locationId, branchId) =>
    sumBalances(...listBalances(itemId, locationId, branchId)),
);

export const selectItemStock = (state, itemId, locationId, branchId) =>
  selectStockLookup(state)(itemId, locationId, branchId);

/** Follows the branch chosen on Home. */
export const selectTotalStockValue = createSelector(
  [balances.selectAll, selectBranchFilter],
  (allBalances, branch) =>
    sumMoney(
      allBalances.filter(balance => isInBranch(balance, branch?.id)).map(balance => balance.value),
    ),
);

const selectItemsWithReorderLevel = createSelector([selectUnsortedItems], items =>
  items.filter(item => !item.archived && Number(item.reorder_level) > 0),
);

/** Follows the branch chosen on Home, and omits an item that only other branches have stocked. */
export const selectLowStockItems = createSelector(
  [selectItemsWithReorderLevel, selectBalanceLookup, selectItemBalanceLookup, selectBranchFilter],
  (items, listBalances, getItemBalances, branch) => {
    const isStockedInBranch = item => {
      const itemBalances = getItemBalances(item.id);
      return (
        itemBalances.length === 0 || itemBalances.some(balance => isInBranch(balance, branch?.id))
      );
    };
    const isLow = item => {
      const itemBalances = listBalances(item.id, null, branch?.id);
      return (
        !isFarAboveReorderLevel(item, itemBalances) &&
        isLowStock(item, sumBalances(...itemBalances).qty)
      );
    };
    return sortByName(items.filter(item => isLow(item) && isStockedInBranch(item)));
  },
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

/** Selects a Map from item id to its cached moves, with both ends of each transfer. */
export const selectMovesByItemId = createSelector([moves.selectAll], groupByItemId);

export const selectStockCounts = counts.selectAll;
