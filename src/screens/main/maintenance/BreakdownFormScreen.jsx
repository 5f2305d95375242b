import {useSelector} from 'react-redux';
import FormScreen from '../../../components/forms/FormScreen';
import TextField from '../../../components/forms/TextField';
import {requireRecord} from '../../../components/requireRecord';
import {useOperationForm} from '../../../hooks/useOperationForm';
import {reportBreakdown} from '../../../redux/operations/maintenance';
import {selectMachine} from '../../../redux/selectors/machines';
import {getCurrentTimestamp} from '../../../utils/clock';
import {generateId} from '../../../utils/ids';
import {toEventTimeValues, toEventTimestamp} from '../../../utils/maintenance';
import {MAX_LENGTHS} from '../../../utils/validation';
import EventTimeFields from './EventTimeFields';
import {useMachineHistory} from './useMachineHistory';

const BreakdownFormScreen = ({route}) => {
  const {machineId} = route.params;
  const machine = useSelector(state => selectMachine(state, machineId));
  const lastRepaired = useMachineHistory(machineId).breakdowns.find(({ended_at}) => ended_at);
  const editor = useOperationForm({
    getDefaultValues: () => ({
      id: generateId(),
      description: '',
      ...toEventTimeValues(getCurrentTimestamp()),
    }),
    buildOperation: values =>
      reportBreakdown(machine, {
        id: values.id,
        machine_id: machineId,
        description: values.description.trim(),
        started_at: toEventTimestamp(values),
      }),
    successMessage: 'Breakdown reported',
  });

  return (
    <FormScreen title="Report breakdown" subtitle={machine.name} editor={editor}>
      <TextField
        name="description"
        label="What went wrong"
        maxLength={MAX_LENGTHS.note}
        isRequired
        multiline
      />
      <EventTimeFields label="Stopped" earliestTimestamp={lastRepaired?.ended_at} />
    </FormScreen>
  );
};

export default requireRecord(BreakdownFormScreen, {
  title: 'Report breakdown',
  idParam: 'machineId',
  selectRecord: selectMachine,
});
