import {useSelector} from 'react-redux';
import Columns from '../../../components/Columns';
import DateField from '../../../components/forms/DateField';
import DecimalField from '../../../components/forms/DecimalField';
import FormScreen from '../../../components/forms/FormScreen';
import TextField from '../../../components/forms/TextField';
import MachineField from '../../../components/pickers/MachineField';
import {requireRecord} from '../../../components/requireRecord';
import {useRecordForm} from '../../../hooks/useRecordForm';
import {createMaintenanceTask, updateMaintenanceTask} from '../../../redux/operations/maintenance';
import {selectMachinesById} from '../../../redux/selectors/machines';
import {selectMaintenanceTask} from '../../../redux/selectors/maintenance';
import {getBusinessDate} from '../../../utils/dates';
import {parseDecimal, toRequestDecimal} from '../../../utils/decimal';

const MAX_TASK_MINUTES = 7 * 24 * 60;

const NEW_TASK = {machine_id: '', title: '', interval_days: 30, duration_minutes: 60};

const toFormValues = (task = NEW_TASK) => ({
  machine_id: task.machine_id,
  title: task.title,
  interval_days: String(task.interval_days),
  duration_minutes: String(task.duration_minutes),
  next_due: task.next_due ?? getBusinessDate(),
});

const toBody = values => ({
  ...values,
  title: values.title.trim(),
  interval_days: Number(toRequestDecimal(values.interval_days)),
  duration_minutes: Number(toRequestDecimal(values.duration_minutes)),
});

const validateDuration = text =>
  parseDecimal(text).gt(MAX_TASK_MINUTES) ? 'Enter a week or less.' : undefined;

const MaintenanceTaskFormScreen = ({route}) => {
  const taskId = route.params?.taskId;
  const task = useSelector(state => selectMaintenanceTask(state, taskId));
  const machinesById = useSelector(selectMachinesById);
  const editor = useRecordForm({
    record: task,
    toFormValues,
    toBody,
    buildCreate: body => createMaintenanceTask(body, machinesById.get(body.machine_id)),
    buildUpdate: updateMaintenanceTask,
    successMessage: 'Task saved',
  });

  return (
    <FormScreen
      title={task ? 'Edit task' : 'New maintenance task'}
      subtitle={machinesById.get(task?.machine_id)?.name}
      editor={editor}
      saveLabel="Save task">
      {!task && <MachineField name="machine_id" isRequired />}
      <TextField name="title" label="Task" placeholder="Change the coolant" isRequired />
      <Columns>
        <DecimalField
          name="interval_days"
          label="Repeat every"
          format="dayCount"
          isPositive
          isRequired
        />
        <DecimalField
          name="duration_minutes"
          label="Takes"
          format="integer"
          suffix="min"
          validate={validateDuration}
        />
      </Columns>
      <DateField name="next_due" label="Next due" isRequired />
    </FormScreen>
  );
};

export default requireRecord(MaintenanceTaskFormScreen, {
  title: 'Edit task',
  idParam: 'taskId',
  selectRecord: selectMaintenanceTask,
});
