import {useSelector} from 'react-redux';
import {usePermission} from '../../hooks/usePermission';
import {useSyncBadge} from '../../hooks/useSyncBadge';
import {selectIsItemWaitingToSync, selectItemStock} from '../../redux/selectors/stock';
import {formatQuantity, formatRupees} from '../../utils/numberFormat';
import {isLowStock} from '../../utils/stock';
import {joinDetails} from '../../utils/text';
import ListRow from '../ListRow';
import {memoizePressable} from '../memoizePressable';

const getStockBadge = (item, totalQty) => {
  if (item.archived) {
    return {label: 'Archived'};
  }
  if (totalQty.lte(0)) {
    return {label: 'Out of stock', tone: 'danger'};
  }
  return isLowStock(item, totalQty) ? {label: 'Low', tone: 'warning'} : undefined;
};

/** An item with its stock at `locationId`, or in the stores of `branchId` or of every branch. */
const ItemRow = ({item, locationId, branchId, ...rowProps}) => {
  const stock = useSelector(state => selectItemStock(state, item.id, locationId, branchId));
  const totalStock = useSelector(state => selectItemStock(state, item.id, null, branchId));
  const syncBadge = useSyncBadge(item.id, selectIsItemWaitingToSync);
  const canViewStock = usePermission('stock.view');
  const canViewCost = usePermission('stock.view_cost');
  const subtitle = joinDetails(
    item.sku,
    item.hsn && `${item.is_service ? 'SAC' : 'HSN'} ${item.hsn}`,
  );

  if (item.is_service || !canViewStock) {
    return (
      <ListRow
        title={item.name}
        subtitle={subtitle}
        badge={syncBadge ?? (item.is_service ? {label: 'Service'} : undefined)}
        {...rowProps}
      />
    );
  }
  return (
    <ListRow
      title={item.name}
      subtitle={subtitle}
      value={formatQuantity(stock.qty, item.uom)}
      valueDetail={canViewCost ? formatRupees(stock.value) : undefined}
      badge={syncBadge ?? getStockBadge(item, totalStock.qty)}
      {...rowProps}
    />
  );
};

export default memoizePressable(ItemRow);
