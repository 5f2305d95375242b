import {useSelector} from 'react-redux';
import RecordRow from '../../../components/RecordRow';
import {usePermission} from '../../../hooks/usePermission';
import {selectCostRollup} from '../../../redux/selectors/boms';
import {selectItem} from '../../../redux/selectors/items';
import {formatCount, formatMoney} from '../../../utils/numberFormat';
import {joinDetails} from '../../../utils/text';

const BomRow = ({bom, ...rowProps}) => {
  const item = useSelector(state => selectItem(state, bom.item_id));
  const {getBomCost} = useSelector(selectCostRollup);
  const canViewCost = usePermission('stock.view_cost');
  const archivedBadge = bom.archived ? {label: 'Archived'} : undefined;

  return (
    <RecordRow
      recordId={bom.id}
      title={joinDetails(item.name, bom.name)}
      subtitle={joinDetails(
        formatCount(bom.lines.length, 'component'),
        bom.operations.length > 0 && formatCount(bom.operations.length, 'operation'),
      )}
      value={canViewCost ? formatMoney(getBomCost(bom).total) : undefined}
      valueDetail={canViewCost ? 'per unit' : undefined}
      badge={archivedBadge}
      {...rowProps}
    />
  );
};

export default BomRow;
