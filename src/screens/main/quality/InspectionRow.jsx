import {useSelector} from 'react-redux';
import RecordRow from '../../../components/RecordRow';
import {selectItem} from '../../../redux/selectors/items';
import {formatRelativeDate, getBusinessDate} from '../../../utils/dates';
import {formatQuantity} from '../../../utils/numberFormat';
import {describeInspectionResult, getLotQty} from '../../../utils/quality';
import {joinDetails} from '../../../utils/text';

const InspectionRow = ({inspection, ...props}) => {
  const item = useSelector(state => selectItem(state, inspection.item_id));
  const result = describeInspectionResult(inspection);
  const lotQty = getLotQty(inspection);
  return (
    <RecordRow
      recordId={inspection.id}
      title={item?.name ?? 'QC inspection'}
      subtitle={joinDetails(
        inspection.ref_number,
        formatRelativeDate(getBusinessDate(inspection.at)),
      )}
      icon="check-decagram-outline"
      iconTone={result.tone}
      value={item && lotQty.gt(0) && formatQuantity(lotQty, item.uom)}
      badge={result}
      {...props}
    />
  );
};

export default InspectionRow;
