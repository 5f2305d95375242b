import {useSelector} from 'react-redux';
import EmptyState from '../../../../components/EmptyState';
import Screen from '../../../../components/Screen';
import {useBackAction} from '../../../../hooks/useBackAction';
import {selectJob} from '../../../../redux/selectors/machineSchedule';
import {selectWorkOrder} from '../../../../redux/selectors/workOrders';

/** Renders `children(job)` for the route's `workOrderId` and `operationId`. */
const JobLoader = ({route: {params}, children}) => {
  const job = useSelector(state =>
    selectJob(state, selectWorkOrder(state, params.workOrderId)?.branch_id, params.operationId),
  );
  const goBack = useBackAction();
  return job ? (
    children(job)
  ) : (
    <Screen title="Schedule">
      <EmptyState
        icon="calendar-check-outline"
        title="No longer here"
        message="This job has finished, or its work order has changed."
        actionLabel="Go back"
        onAction={goBack}
      />
    </Screen>
  );
};

export default JobLoader;
