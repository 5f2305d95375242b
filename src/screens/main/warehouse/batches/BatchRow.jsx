import {useSelector} from 'react-redux';
import ListRow from '../../../../components/ListRow';
import {selectLocation} from '../../../../redux/selectors/company';
import {formatBatch, formatExpiry, getExpiryBadge} from '../../../../utils/batches';
import {formatQuantity} from '../../../../utils/numberFormat';
import {joinDetails} from '../../../../utils/text';

/** With `showsItem`, the item's name is the title, for a list that mixes items. */
const BatchRow = ({item, batch, showsItem, isSelected, onOpenTrace, onPress}) => {
  const location = useSelector(state => selectLocation(state, batch.location_id));
  const {batch_number: batchNumber} = batch;

  const openTrace = () => onOpenTrace({itemId: item.id, batchNumber});

  return (
    <ListRow
      title={showsItem ? item.name : formatBatch(batchNumber)}
      subtitle={joinDetails(
        showsItem && formatBatch(batchNumber),
        location?.name,
        formatExpiry(batch),
      )}
      value={formatQuantity(batch.qty, item.uom)}
      badge={getExpiryBadge(batch)}
      isSelected={isSelected}
      onPress={batchNumber && onOpenTrace ? openTrace : onPress}
    />
  );
};

export default BatchRow;
