import {useSelector} from 'react-redux';
import RowGroup from '../../../components/RowGroup';
import FormScreen from '../../../components/forms/FormScreen';
import TextField from '../../../components/forms/TextField';
import {requireRecord} from '../../../components/requireRecord';
import {useOperationForm} from '../../../hooks/useOperationForm';
import {resolveBreakdown} from '../../../redux/operations/maintenance';
import {selectBreakdown, selectMachine} from '../../../redux/selectors/machines';
import {getCurrentTimestamp} from '../../../utils/clock';
import {toEventTimeValues, toEventTimestamp} from '../../../utils/maintenance';
import {MAX_LENGTHS} from '../../../utils/validation';
import BreakdownRow from './BreakdownRow';
import EventTimeFields from './EventTimeFields';

const RepairFormScreen = ({route}) => {
  const {breakdownId} = route.params;
  const breakdown = useSelector(state => selectBreakdown(state, breakdownId));
  const machine = useSelector(state => selectMachine(state, breakdown.machine_id));
  const editor = useOperationForm({
    getDefaultValues: () => ({repair_notes: '', ...toEventTimeValues(getCurrentTimestamp())}),
    buildOperation: values =>
      resolveBreakdown(breakdown, machine, {
        ended_at: toEventTimestamp(values),
        repair_notes: values.repair_notes.trim(),
      }),
    successMessage: 'Marked repaired',
  });

  return (
    <FormScreen title="Machine repaired" subtitle={machine.name} editor={editor}>
      <RowGroup>
        <BreakdownRow breakdown={breakdown} />
      </RowGroup>
      <EventTimeFields label="Repaired" earliestTimestamp={breakdown.started_at} />
      <TextField name="repair_notes" label="What was done" maxLength={MAX_LENGTHS.note} multiline />
    </FormScreen>
  );
};

export default requireRecord(RepairFormScreen, {
  title: 'Machine repaired',
  idParam: 'breakdownId',
  selectRecord: selectBreakdown,
});
