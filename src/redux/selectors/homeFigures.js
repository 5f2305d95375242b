import {createSelector} from '@reduxjs/toolkit';
import {filterByBranch, groupRecords} from '../../utils/collections';
import {selectBranchFilter} from './company';
import {selectOpenDocuments} from './documents';
import {selectStockBalances} from './stock';

// These figures follow the branch chosen on Home, and include pending operations.

export const selectOpenOrdersByKind = createSelector(
  [selectOpenDocuments, selectBranchFilter],
  (documents, branch) => groupRecords(filterByBranch(documents, branch), document => document.kind),
);

/** Selects how many items are in stock, and at how many locations. */
export const selectStockSpread = createSelector(
  [selectStockBalances, selectBranchFilter],
  (allBalances, branch) => {
    const balances = filterByBranch(allBalances, branch).filter(({qty}) => Number(qty) > 0);
    const countDistinct = field => new Set(balances.map(balance => balance[field])).size;
    return {itemCount: countDistinct('item_id'), locationCount: countDistinct('location_id')};
  },
);
