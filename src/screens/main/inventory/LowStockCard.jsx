import {useNavigation} from '@react-navigation/native';
import {createSelector} from '@reduxjs/toolkit';
import {selectBranchFilter} from '../../../redux/selectors/company';
import {selectLowStockItems, selectStockLookup} from '../../../redux/selectors/stock';
import {formatCount, formatNumber} from '../../../utils/numberFormat';
import HomeCard from '../home/HomeCard';

const selectLowStockFigure = createSelector(
  [selectLowStockItems, selectStockLookup, selectBranchFilter],
  (items, getStock, branch) => {
    const outOfStockItems = items.filter(item => getStock(item.id, null, branch?.id).qty.lte(0));
    return {
      value: formatCount(items.length, 'item'),
      detail:
        items.length > 0
          ? `${formatNumber(outOfStockItems.length)} out of stock`
          : 'Nothing to reorder',
    };
  },
);

const LowStockCard = () => {
  const navigation = useNavigation();
  return (
    <HomeCard
      label="Low stock"
      icon="alert-outline"
      tone="warning"
      selectFigure={selectLowStockFigure}
      onPress={() => navigation.navigate('Inventory', {section: 'items', itemView: 'low'})}
    />
  );
};

export default LowStockCard;
