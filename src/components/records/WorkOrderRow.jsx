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
import RecordRow from '../RecordRow';

const getRowBadge = order => {
  const badge = getOrderStatusBadge(order);
  return isOrderLate(order) ? {label: joinDetails(badge.label, 'Late'), tone: 'danger'} : badge;
};

const WorkOrderRow = ({order, ...rowProps}) => {
  const madeQty = getMadeQty(order);
  const orderQty = formatQuantity(order.qty, order.uom);
  return (
    <RecordRow
      recordId={order.id}
      title={order.item_name}
      subtitle={joinDetails(
        formatOrderNumber(order),
        isOrderOpen(order) && `due ${formatDate(getOrderDeadline(order), 'D MMM')}`,
      )}
      value={madeQty.gt(0) ? `${formatNumber(madeQty)} of ${orderQty}` : orderQty}
      badge={getRowBadge(order)}
      {...rowProps}
    />
  );
};

export default WorkOrderRow;
