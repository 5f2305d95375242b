import {useWatch} from 'react-hook-form';
import {useSelector} from 'react-redux';
import DateField from '../../../components/forms/DateField';
import FormScreen from '../../../components/forms/FormScreen';
import TextField from '../../../components/forms/TextField';
import {requireRecord} from '../../../components/requireRecord';
import {useOperationForm} from '../../../hooks/useOperationForm';
import {completeMaintenanceTask} from '../../../redux/operations/maintenance';
import {selectMaintenanceTask} from '../../../redux/selectors/maintenance';
import {formatDate, getBusinessDate} from '../../../utils/dates';
import {generateId} from '../../../utils/ids';
import {calculateCompletionChanges} from '../../../utils/maintenance';
import {MAX_LENGTHS, validatePastDate} from '../../../utils/validation';

const MaintenanceDoneFormScreen = ({route}) => {
  const {taskId} = route.params;
  const task = useSelector(state => selectMaintenanceTask(state, taskId));
  const editor = useOperationForm({
    getDefaultValues: () => ({
      id: generateId(),
      date: getBusinessDate(),
      notes: '',
    }),
    buildOperation: values =>
      completeMaintenanceTask(task, {...values, notes: values.notes.trim()}),
    successMessage: 'Marked done',
  });
  const date = useWatch({control: editor.form.control, name: 'date'});

  const {next_due} = {...task, ...calculateCompletionChanges(task, date)};
  return (
    <FormScreen title="Maintenance done" subtitle={task.title} editor={editor}>
      <DateField
        name="date"
        label="Done on"
        hint={`It will next be due on ${formatDate(next_due)}.`}
        validate={validatePastDate}
        isRequired
      />
      <TextField
        name="notes"
        label="Notes"
        placeholder="Parts used, or anything to watch"
        maxLength={MAX_LENGTHS.note}
        multiline
      />
    </FormScreen>
  );
};

export default requireRecord(MaintenanceDoneFormScreen, {
  title: 'Maintenance done',
  idParam: 'taskId',
  selectRecord: selectMaintenanceTask,
});
