import {useWatch} from 'react-hook-form';
import Card from '../../../../components/Card';
import Columns from '../../../../components/Columns';
import DetailLine from '../../../../components/DetailLine';
import Notice from '../../../../components/Notice';
import DateField from '../../../../components/forms/DateField';
import FormScreen from '../../../../components/forms/FormScreen';
import MachineField from '../../../../components/pickers/MachineField';
import {useOperationForm} from '../../../../hooks/useOperationForm';
import {useStoreState} from '../../../../hooks/useStoreState';
import {moveOperation, previewMove} from '../../../../redux/operations/machineSchedule';
import {selectSchedule} from '../../../../redux/selectors/machineSchedule';
import {getCurrentTimestamp} from '../../../../utils/clock';
import {
  buildTimestamp,
  formatDuration,
  formatRelativeDate,
  formatTimestamp,
  getBusinessDate,
  getClockTime,
} from '../../../../utils/dates';
import {
  HORIZON_MESSAGE,
  calculateRemainingMinutes,
  describeLateness,
  getScheduledInterval,
} from '../../../../utils/machineSchedule';
import {isOverlapping} from '../../../../utils/workCalendar';
import {describeOrder, isOrderLate} from '../../../../utils/workOrders';
import JobLoader from './JobLoader';

const toRequestBody = values => ({
  machine_id: values.machine_id || undefined,
  scheduled_start: buildTimestamp(values.date, values.time),
});

const MovePreview = ({state, job}) => {
  const fields = previewMove(state, job, toRequestBody(useWatch()));
  if (!fields) {
    return <Notice tone="danger" icon="alert-circle-outline" message={HORIZON_MESSAGE} />;
  }
  const order = {...job.order, ...fields};
  const operation = order.operations.find(({id}) => id === job.id);
  const interval = getScheduledInterval(operation);
  const overlappingJob = selectSchedule(state, order.branch_id)
    .lanes.find(lane => lane.machineId && lane.machineId === operation.machine_id)
    ?.jobs.find(other => other.order.id !== order.id && isOverlapping(other, interval));

  return (
    <>
      <Card title="After the move">
        <DetailLine label="Starts" value={formatTimestamp(operation.scheduled_start)} />
        <DetailLine label="Ends" value={formatTimestamp(operation.scheduled_end)} />
        <DetailLine
          label="Working time"
          value={
            !operation.is_subcontracted &&
            formatDuration(calculateRemainingMinutes(order, operation))
          }
        />
        <DetailLine label="Order finishes" value={formatRelativeDate(order.planned_end)} />
      </Card>
      {overlappingJob && (
        <Notice
          tone="warning"
          icon="layers-outline"
          message={`This overlaps ${overlappingJob.order.item_name}, which has the machine until ${formatTimestamp(overlappingJob.operation.scheduled_end)}.`}
        />
      )}
      {isOrderLate(order) && (
        <Notice tone="danger" icon="clock-alert-outline" message={describeLateness(order)} />
      )}
    </>
  );
};

const JobMoveForm = ({job}) => {
  const {order, operation} = job;
  const state = useStoreState();
  const editor = useOperationForm({
    getDefaultValues: () => {
      const start = operation.scheduled_start ?? getCurrentTimestamp();
      return {
        machine_id: operation.machine_id ?? '',
        date: getBusinessDate(start),
        time: getClockTime(start),
      };
    },
    buildOperation: values => moveOperation(state, job, toRequestBody(values)),
    successMessage: `${operation.process} moved`,
  });

  return (
    <FormScreen
      title={`Move ${operation.process}`}
      subtitle={describeOrder(order)}
      editor={editor}
      saveLabel="Move">
      {!operation.is_subcontracted && (
        <MachineField
          name="machine_id"
          branchId={order.branch_id}
          isRequired={Boolean(operation.machine_id)}
        />
      )}
      <Columns>
        <DateField name="date" label="Start on" isRequired />
        <DateField name="time" label="Start at" mode="time" isRequired />
      </Columns>
      <MovePreview state={state} job={job} />
    </FormScreen>
  );
};

const JobMoveScreen = ({route}) => (
  <JobLoader route={route}>{job => <JobMoveForm job={job} />}</JobLoader>
);

export default JobMoveScreen;
