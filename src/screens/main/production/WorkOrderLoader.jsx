import {useSelector, useStore} from 'react-redux';
import MissingRecordScreen from '../../../components/MissingRecordScreen';
import {useOlderRecord} from '../../../hooks/useOlderRecords';
import {selectBaseState} from '../../../redux/selectors/queue';
import {selectWorkOrder} from '../../../redux/selectors/workOrders';
import {buildRequest} from '../../../services/api/requests';

/** Renders `children(order, getState)` for the route's `workOrderId`, or says why it is missing. */
const WorkOrderLoader = ({title, route, children}) => {
  const {workOrderId, editedOperationId} = route.params;
  const store = useStore();
  const order = useSelector(state =>
    selectWorkOrder(selectBaseState(state, editedOperationId), workOrderId),
  );
  const request = buildRequest('GET', '/work-orders/{work_order_id}', {
    params: {work_order_id: workOrderId},
  });
  const status = useOlderRecord('work_orders', request, Boolean(order));

  return order ? (
    children(order, () => selectBaseState(store.getState(), editedOperationId))
  ) : (
    <MissingRecordScreen title={title} recordId={workOrderId} status={status} />
  );
};

export default WorkOrderLoader;
