import {createSelector} from '@reduxjs/toolkit';
import {
  buildReorderSuggestion,
  isPurchasedItem,
  sumUndeliveredQuantities,
} from '../../utils/reorder';
import {isFarAboveReorderLevel} from '../../utils/stock';
import {selectUnsortedDocuments} from './documents';
import {selectActiveItems} from './items';
import {selectBalanceLookup, selectStockLookup} from './stock';

const selectDemandByItemId = createSelector([selectUnsortedDocuments], documents =>
  sumUndeliveredQuantities(documents, 'SO'),
);

const selectSupplyByItemId = createSelector([selectUnsortedDocuments], documents =>
  sumUndeliveredQuantities(documents, 'PO'),
);

/** Selects `getSuggestion(item)`, over all of the user's branches. */
export const selectReorderLookup = createSelector(
  [selectDemandByItemId, selectSupplyByItemId, selectStockLookup],
  (demandByItemId, supplyByItemId, getStock) => item =>
    buildReorderSuggestion({
      item,
      stockQty: getStock(item.id).qty,
      demandQty: demandByItemId.get(item.id),
      supplyQty: supplyByItemId.get(item.id),
    }),
);

export const selectReorderSuggestions = createSelector(
  [selectActiveItems, selectBalanceLookup, selectDemandByItemId, selectReorderLookup],
  (items, listBalances, demandByItemId, getSuggestion) =>
    items
      .filter(isPurchasedItem)
      .filter(
        item => !isFarAboveReorderLevel(item, listBalances(item.id), demandByItemId.get(item.id)),
      )
      .map(getSuggestion)
      .filter(suggestion => suggestion.qty.gt(0)),
);
