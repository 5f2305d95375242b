import {useSelector} from 'react-redux';
import ListRow from '../../../components/ListRow';
import {WAITING_TO_SYNC_BADGE} from '../../../components/StatusBadge';
import {selectItem} from '../../../redux/selectors/items';
import {selectIsWaitingToSync} from '../../../redux/selectors/queue';
import {formatRelativeDate, getBusinessDate} from '../../../utils/dates';
import {formatQuantity} from '../../../utils/numberFormat';
import {describeInspectionResult, getLotQty} from '../../../utils/quality';
import {joinDetails} from '../../../utils/text';

const InspectionRow = ({inspection, ...props}) => {
  const item = useSelector(state => selectItem(state, inspection.item_id));
  const isWaiting = useSelector(state => selectIsWaitingToSync(state, inspection.id));
  const result = describeInspectionResult(inspection);
  const lotQty = getLotQty(inspection);
  return (
    <ListRow
      title={item?.name ?? 'QC inspection'}
      subtitle={joinDetails(
        inspection.ref_number,
        formatRelativeDate(getBusinessDate(inspection.at)),
      )}
      icon="check-decagram-outline"
      iconTone={result.tone}
      value={item && lotQty.gt(0) && formatQuantity(lotQty, item.uom)}
      badge={isWaiting ? WAITING_TO_SYNC_BADGE : result}
      {...props}
    />
  );
};

export default InspectionRow;
