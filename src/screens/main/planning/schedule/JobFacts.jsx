import {useSelector} from 'react-redux';
import Card from '../../../../components/Card';
import DetailLine from '../../../../components/DetailLine';
import Notice from '../../../../components/Notice';
import RecordSyncNotice from '../../../../components/RecordSyncNotice';
import StatusBadge from '../../../../components/StatusBadge';
import {selectDocument} from '../../../../redux/selectors/documents';
import {selectWorkplaceName} from '../../../../redux/selectors/shopFloor';
import {formatRelativeDate, formatTimestamp} from '../../../../utils/dates';
import {getJobBadge} from '../../../../utils/machineSchedule';
import {formatQuantity} from '../../../../utils/numberFormat';
import {joinDetails} from '../../../../utils/text';
import {formatOrderNumber, isOrderLate} from '../../../../utils/workOrders';
import MaterialSection from '../../production/MaterialSection';
import ShortageNotices from './ShortageNotices';

/** Returns "WO/26-27/0091 · 250 pcs for Deccan Pumps". */
export const useOrderSubtitle = order => {
  const partyName = useSelector(state => selectDocument(state, order.sales_order_id)?.party_name);
  const quantity = formatQuantity(order.qty, order.uom);
  return joinDetails(
    formatOrderNumber(order),
    partyName ? `${quantity} for ${partyName}` : quantity,
  );
};

const JobFacts = ({job}) => {
  const {order, operation} = job;
  const {scheduled_start, scheduled_end} = operation;
  const workplaceName = useSelector(state => selectWorkplaceName(state, operation));

  return (
    <>
      <RecordSyncNotice recordId={order.id} />
      {job.isOverloaded && (
        <Notice
          tone="danger"
          icon="layers-outline"
          message={`${workplaceName} has another job at this time. Move one, or auto-schedule.`}
        />
      )}
      <Card title={operation.process} accessory={<StatusBadge {...getJobBadge(job)} />}>
        <DetailLine
          label={operation.is_subcontracted ? 'Done by' : 'Machine'}
          value={workplaceName}
        />
        <DetailLine
          label="Starts"
          value={scheduled_start ? formatTimestamp(scheduled_start) : 'Not scheduled'}
        />
        <DetailLine label="Ends" value={scheduled_end && formatTimestamp(scheduled_end)} />
        <DetailLine
          label="Order promised"
          value={order.due_date && formatRelativeDate(order.due_date)}
        />
        <DetailLine
          label="Order finishes"
          value={formatRelativeDate(order.planned_end)}
          valueColor={isOrderLate(order) ? 'danger' : undefined}
        />
      </Card>
      <MaterialSection order={order} />
      <ShortageNotices order={order} />
    </>
  );
};

export default JobFacts;
