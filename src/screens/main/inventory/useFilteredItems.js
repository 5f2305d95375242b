import {useMemo} from 'react';
import {useSelector} from 'react-redux';
import {selectActiveItems, selectArchivedItems} from '../../../redux/selectors/items';
import {selectLowStockItems} from '../../../redux/selectors/stock';
import {searchItems} from '../../../utils/search';

const ITEM_VIEW_SELECTORS = {
  active: selectActiveItems,
  low: selectLowStockItems,
  archived: selectArchivedItems,
};

export const useFilteredItems = (itemView, query) => {
  const items = useSelector(ITEM_VIEW_SELECTORS[itemView]);
  return useMemo(() => searchItems(items, query), [items, query]);
};
