import {createSelector} from '@reduxjs/toolkit';
import {createCostRollup} from '../../utils/boms';
import {groupRecords, sortRecords} from '../../utils/collections';
import {createSearch} from '../../utils/search';
import {selectItemsById} from './items';
import {createRecordSelectors} from './records';

const boms = createRecordSelectors('boms');

// A BOM cannot be shown to a user who may not see items, or before a paged pull has brought them.
const hasCachedItems = (bom, itemsById) =>
  [bom, ...bom.lines, ...bom.by_products].every(({item_id}) => itemsById.has(item_id));

export const selectBom = (state, bomId) => {
  const bom = boms.selectById(state, bomId);
  return bom && hasCachedItems(bom, selectItemsById(state)) ? bom : undefined;
};

/** Selects BOMs by item name, and the oldest of an item first. */
export const selectBoms = createSelector([boms.selectAll, selectItemsById], (allBoms, itemsById) =>
  sortRecords(
    allBoms.filter(bom => hasCachedItems(bom, itemsById)),
    bom => `${itemsById.get(bom.item_id).name.toLowerCase()} ${bom.id}`,
  ),
);

export const selectActiveBoms = createSelector([selectBoms], allBoms =>
  allBoms.filter(bom => !bom.archived),
);

export const selectActiveBomsByItemId = createSelector([selectActiveBoms], activeBoms =>
  groupRecords(activeBoms, bom => bom.item_id),
);

export const selectDefaultBomsByItemId = createSelector(
  [selectActiveBomsByItemId],
  bomsByItemId =>
    new Map(
      [...bomsByItemId].map(([itemId, itemBoms]) => [
        itemId,
        itemBoms.find(bom => bom.is_default) ?? itemBoms[0],
      ]),
    ),
);

export const selectBomsUsingItem = createSelector(
  [selectActiveBoms, (_, itemId) => itemId],
  (activeBoms, itemId) => activeBoms.filter(bom => bom.lines.some(line => line.item_id === itemId)),
);

export const selectCostRollup = createSelector(
  [selectDefaultBomsByItemId, selectItemsById],
  createCostRollup,
);

/** Selects `search(boms, query)`. */
export const selectBomSearch = createSelector([selectItemsById], itemsById =>
  createSearch(bom => {
    const {name, sku} = itemsById.get(bom.item_id);
    return [name, sku, bom.name];
  }),
);
