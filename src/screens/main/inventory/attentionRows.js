import {createSelector} from '@reduxjs/toolkit';
import {selectLocationsById} from '../../../redux/selectors/company';
import {selectItemsById} from '../../../redux/selectors/items';
import {selectBalancesToRecount} from '../../../redux/selectors/stock';

export const selectRecountAttentionRows = createSelector(
  [selectBalancesToRecount, selectItemsById, selectLocationsById],
  (balances, itemsById, locationsById) =>
    balances
      .filter(balance => itemsById.has(balance.item_id))
      .map(({id, item_id, location_id, branch_id}) => ({
        id,
        branchId: branch_id,
        title: `Recount ${itemsById.get(item_id).name}`,
        subtitle: `${locationsById.get(location_id).name} · a movement arrived after the count`,
        icon: 'clipboard-alert-outline',
        tone: 'warning',
        screen: 'StockEntry',
        params: {itemId: item_id, initialValues: {action: 'count', location_id}},
      })),
);
