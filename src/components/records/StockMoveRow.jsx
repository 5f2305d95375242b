import {useSelector} from 'react-redux';
import {useRecordOpener} from '../../hooks/useMenu';
import {usePermission} from '../../hooks/usePermission';
import {selectLocation} from '../../redux/selectors/company';
import {selectItem} from '../../redux/selectors/items';
import {formatRelativeDate} from '../../utils/dates';
import {toDecimal} from '../../utils/decimal';
import {formatMoney, formatQuantity} from '../../utils/numberFormat';
import {isStore} from '../../utils/stock';
import {joinDetails} from '../../utils/text';
import RecordRow from '../RecordRow';

const describeMove = (move, counterpart, uom) => {
  const qty = toDecimal(move.qty);
  const isInflow = qty.gt(0);
  if (counterpart) {
    // A virtual location's name, such as "In transit to Pune", does not read as a destination.
    const narration = !isStore(counterpart) && move.narration;
    return {
      action: narration || `Moved ${isInflow ? 'from' : 'to'} ${counterpart.name}`,
      icon: 'swap-horizontal',
      iconTone: 'info',
      value: formatQuantity(qty.abs(), uom),
    };
  }
  const direction = isInflow ? 'Stock in' : 'Stock out';
  return {
    action: move.narration || (move.ref_type === 'stock_count' ? 'Count difference' : direction),
    icon: isInflow ? 'arrow-down' : 'arrow-up',
    iconTone: isInflow ? 'success' : 'danger',
    value: `${isInflow ? '+' : ''}${formatQuantity(qty, uom)}`,
  };
};

/** With `showsItem`, the item's name is the title, for a list that mixes items. */
const StockMoveRow = ({move, showsItem, ...rowProps}) => {
  const getOpener = useRecordOpener();
  const item = useSelector(state => selectItem(state, move.item_id));
  const location = useSelector(state => selectLocation(state, move.location_id));
  const counterpart = useSelector(state => selectLocation(state, move.counterpart_location_id));
  const canViewCost = usePermission('stock.view_cost');
  if (!item) {
    return null;
  }
  const {action, ...appearance} = describeMove(move, counterpart, item.uom);

  return (
    <RecordRow
      recordId={move.id}
      {...appearance}
      title={showsItem ? item.name : action}
      subtitle={joinDetails(
        showsItem && action,
        move.ref_number || location?.name,
        move.batch_number && `Batch ${move.batch_number}`,
        formatRelativeDate(move.date),
      )}
      valueDetail={canViewCost && move.value ? formatMoney(toDecimal(move.value).abs()) : undefined}
      onPress={
        getOpener(move.ref_type, move.ref_id) ??
        (showsItem ? getOpener('item', item.id) : undefined)
      }
      {...rowProps}
    />
  );
};

export default StockMoveRow;
