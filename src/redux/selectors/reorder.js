import {createSelector} from '@reduxjs/toolkit';
import {
  buildReorderSuggestion,
  isPurchasedItem,
  sumUndeliveredQuantities,
} from '../../utils/reorder';
import {selectUnsortedDocuments} from './documents';
import {selectActiveItems} from './items';
import {selectStockLookup} from './stock';

/** Selects `getSuggestion(item)`, over all of the user's branches. */
export const selectReorderLookup = createSelector(
  [selectUnsortedDocuments, selectStockLookup],
  (documents, getStock) => {
    const demandByItemId = sumUndeliveredQuantities(documents, 'SO');
    const supplyByItemId = sumUndeliveredQuantities(documents, 'PO');
    return item =>
      buildReorderSuggestion({
        item,
        stockQty: getStock(item.id).qty,
        demandQty: demandByItemId.get(item.id),
        supplyQty: supplyByItemId.get(item.id),
      });
  },
);

export const selectReorderSuggestions = createSelector(
  [selectActiveItems, selectReorderLookup],
  (items, getSuggestion) =>
    items
      .filter(isPurchasedItem)
      .map(getSuggestion)
      .filter(suggestion => suggestion.qty.gt(0)),
);
