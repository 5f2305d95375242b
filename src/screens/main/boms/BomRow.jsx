import {useSelector} from 'react-redux';
import ListRow from '../../../components/ListRow';
import {WAITING_TO_SYNC_BADGE} from '../../../components/StatusBadge';
import {usePermission} from '../../../hooks/usePermission';
import {selectCostRollup} from '../../../redux/selectors/boms';
import {selectItem} from '../../../redux/selectors/items';
import {selectIsWaitingToSync} from '../../../redux/selectors/queue';
import {formatCount, formatMoney} from '../../../utils/numberFormat';
import {joinDetails} from '../../../utils/text';

const BomRow = ({bom, ...rowProps}) => {
  const item = useSelector(state => selectItem(state, bom.item_id));
  const {getBomCost} = useSelector(selectCostRollup);
  const isWaiting = useSelector(state => selectIsWaitingToSync(state, bom.id));
  const canViewCost = usePermission('stock.view_cost');
  const archivedBadge = bom.archived ? {label: 'Archived'} : undefined;

  return (
    <ListRow
      title={joinDetails(item.name, bom.name)}
      subtitle={joinDetails(
        formatCount(bom.lines.length, 'component'),
        bom.operations.length > 0 && formatCount(bom.operations.length, 'operation'),
      )}
      value={canViewCost ? formatMoney(getBomCost(bom).total) : undefined}
      valueDetail={canViewCost ? 'per unit' : undefined}
      badge={isWaiting ? WAITING_TO_SYNC_BADGE : archivedBadge}
      {...rowProps}
    />
  );
};

export default BomRow;
