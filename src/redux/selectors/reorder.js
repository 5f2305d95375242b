import {createSelector} from '@reduxjs/toolkit';
import {sortByName} from '../../utils/collections';
import {
  buildReorderSuggestion,
  isPurchasedItem,
  sumUndeliveredQuantities,
} from '../../utils/reorder';
import {isFarAboveReorderLevel} from '../../utils/stock';
import {selectUndeliveredOrders} from './documents';
import {selectUnsortedItems} from './items';
import {selectBalanceLookup, selectStockLookup} from './stock';

const selectDemandByItemId = createSelector([selectUndeliveredOrders], orders =>
  sumUndeliveredQuantities(orders, 'SO'),
);

const selectSupplyByItemId = createSelector([selectUndeliveredOrders], orders =>
  sumUndeliveredQuantities(orders, 'PO'),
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
  [selectUnsortedItems, selectBalanceLookup, selectDemandByItemId, selectReorderLookup],
  (items, listBalances, demandByItemId, getSuggestion) => {
    const mayBeShort = item =>
      !isFarAboveReorderLevel(item, listBalances(item.id), demandByItemId.get(item.id));
    return sortByName(items.filter(isPurchasedItem).filter(mayBeShort))
      .map(getSuggestion)
      .filter(suggestion => suggestion.qty.gt(0));
  },
);
