import {useNavigation} from '@react-navigation/native';
import {useSelector} from 'react-redux';
import MetricCard from '../../../components/MetricCard';
import {selectBranchFilter} from '../../../redux/selectors/company';
import {selectLowStockItems, selectStockLookup} from '../../../redux/selectors/stock';
import {formatCount, formatNumber} from '../../../utils/numberFormat';

const LowStockCard = () => {
  const navigation = useNavigation();
  const items = useSelector(selectLowStockItems);
  const getStock = useSelector(selectStockLookup);
  const branch = useSelector(selectBranchFilter);
  const outOfStockCount = items.filter(item =>
    getStock(item.id, null, branch?.id).qty.lte(0),
  ).length;

  return (
    <MetricCard
      label="Low stock"
      icon="alert-outline"
      tone="warning"
      value={formatCount(items.length, 'item')}
      detail={
        items.length > 0 ? `${formatNumber(outOfStockCount)} out of stock` : 'Nothing to reorder'
      }
      onPress={() => navigation.navigate('Inventory', {section: 'items', itemView: 'low'})}
    />
  );
};

export default LowStockCard;
