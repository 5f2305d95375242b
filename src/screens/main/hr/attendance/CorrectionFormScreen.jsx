import {useSelector} from 'react-redux';
import Notice from '../../../../components/Notice';
import FormScreen from '../../../../components/forms/FormScreen';
import TextField from '../../../../components/forms/TextField';
import {useOperationForm} from '../../../../hooks/useOperationForm';
import {createCorrection} from '../../../../redux/operations/attendance';
import {selectDayLookup} from '../../../../redux/selectors/attendance';
import {selectScheduleLookup} from '../../../../redux/selectors/employees';
import {formatDate} from '../../../../utils/dates';
import {describeShiftHours} from '../../../../utils/hr';
import {generateId} from '../../../../utils/ids';
import {joinDetails} from '../../../../utils/text';
import {MAX_LENGTHS} from '../../../../utils/validation';
import {withEmployee} from '../withEmployee';
import PunchTimeFields from './PunchTimeFields';
import {toPunchTimeValues} from './attendanceFormValues';

const CorrectionFormScreen = ({route, employee}) => {
  const {date} = route.params;
  const day = useSelector(selectDayLookup)(employee, date);
  const schedule = useSelector(selectScheduleLookup)(employee);
  const editor = useOperationForm({
    getDefaultValues: () => ({id: generateId(), ...toPunchTimeValues(day.row), reason: ''}),
    buildOperation: values =>
      createCorrection(day, {...values, date, ...schedule.resolvePunchTimes(date, values)}),
    successMessage: 'Sent for approval',
  });

  return (
    <FormScreen
      title="Ask for a correction"
      subtitle={joinDetails(formatDate(date, 'dddd, D MMM'), describeShiftHours(day.shift))}
      editor={editor}
      saveLabel="Send for approval">
      <Notice icon="clock-edit-outline" message="Enter the times at which you came and left." />
      <PunchTimeFields isRequired />
      <TextField
        name="reason"
        label="Reason"
        placeholder="Forgot to punch out"
        maxLength={MAX_LENGTHS.note}
        multiline
        isRequired
      />
    </FormScreen>
  );
};

export default withEmployee(CorrectionFormScreen);
