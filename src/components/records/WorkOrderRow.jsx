import {useSelector} from 'react-redux';
import {selectIsWaitingToSync} from '../../redux/selectors/queue';
import {formatDate} from '../../utils/dates';
import {formatNumber, formatQuantity} from '../../utils/numberFormat';
import {joinDetails} from '../../utils/text';
import {
  formatOrderNumber,
  getMadeQty,
  getOrderDeadline,
  getOrderStatusBadge,
  isOrderLate,
  isOrderOpen,
} from '../../utils/workOrders';
import ListRow from '../ListRow';
import {WAITING_TO_SYNC_BADGE} from '../StatusBadge';

const getRowBadge = order => {
  const badge = getOrderStatusBadge(order);
  return isOrderLate(order) ? {label: joinDetails(badge.label, 'Late'), tone: 'danger'} : badge;
};

const WorkOrderRow = ({order, ...rowProps}) => {
  const isWaiting = useSelector(state => selectIsWaitingToSync(state, order.id));
  const madeQty = getMadeQty(order);
  const orderQty = formatQuantity(order.qty, order.uom);
  return (
    <ListRow
      title={order.item_name}
      subtitle={joinDetails(
        formatOrderNumber(order),
        isOrderOpen(order) && `due ${formatDate(getOrderDeadline(order), 'D MMM')}`,
      )}
      value={madeQty.gt(0) ? `${formatNumber(madeQty)} of ${orderQty}` : orderQty}
      badge={isWaiting ? WAITING_TO_SYNC_BADGE : getRowBadge(order)}
      {...rowProps}
    />
  );
};

export default WorkOrderRow;
