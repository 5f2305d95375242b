import {useMemo} from 'react';
import {useSelector} from 'react-redux';
import {useSearch} from '../../../hooks/useSearch';
import {selectActiveItems, selectArchivedItems} from '../../../redux/selectors/items';
import {selectLowStockItems} from '../../../redux/selectors/stock';
import {searchItems} from '../../../utils/search';

const ITEM_VIEW_SELECTORS = {
  active: selectActiveItems,
  low: selectLowStockItems,
  archived: selectArchivedItems,
};

/** With `itemIds`, a Set, it searches only those items. */
export const useFilteredItems = (itemView, query, itemIds) => {
  const viewItems = useSelector(ITEM_VIEW_SELECTORS[itemView]);
  const items = useMemo(
    () => (itemIds ? viewItems.filter(item => itemIds.has(item.id)) : viewItems),
    [viewItems, itemIds],
  );
  return useSearch(searchItems, items, query);
};
