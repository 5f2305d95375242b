import {useSelector} from 'react-redux';
import Button from '../../../../components/Button';
import ChoiceField from '../../../../components/forms/ChoiceField';
import DecimalField from '../../../../components/forms/DecimalField';
import FormScreen from '../../../../components/forms/FormScreen';
import TextField from '../../../../components/forms/TextField';
import {useOperationForm} from '../../../../hooks/useOperationForm';
import {markAttendance} from '../../../../redux/operations/attendance';
import {selectDayLookup} from '../../../../redux/selectors/attendance';
import {selectScheduleLookup} from '../../../../redux/selectors/employees';
import {formatDate} from '../../../../utils/dates';
import {parseDecimal} from '../../../../utils/decimal';
import {DAY_BADGES, describeShiftHours} from '../../../../utils/hr';
import {joinDetails} from '../../../../utils/text';
import {MINUTES_PER_DAY} from '../../../../utils/timeUnits';
import {MAX_LENGTHS} from '../../../../utils/validation';
import {withEmployee} from '../withEmployee';
import PunchTimeFields from './PunchTimeFields';
import {toAttendanceFormValues, toManualEntry} from './attendanceFormValues';

const STATUS_OPTIONS = ['present', 'half', 'absent'].map(value => ({
  value,
  label: DAY_BADGES[value].label,
}));

const validateOvertime = text =>
  parseDecimal(text).gt(MINUTES_PER_DAY) ? 'This is longer than a day.' : undefined;

const AttendanceFormScreen = ({route, employee}) => {
  const day = useSelector(selectDayLookup)(employee, route.params.date);
  const schedule = useSelector(selectScheduleLookup)(employee);
  const editor = useOperationForm({
    getDefaultValues: () => toAttendanceFormValues(day.row),
    buildOperation: values => markAttendance(day, toManualEntry(values, day, schedule)),
    successMessage: 'Attendance saved',
  });

  const handleClear = editor.createSaveHandler({
    buildOperation: () => markAttendance(day, {}),
    successMessage: 'Manual entry cleared',
  });

  return (
    <FormScreen
      title={formatDate(day.date, 'dddd, D MMM')}
      subtitle={joinDetails(employee.name, describeShiftHours(day.shift))}
      editor={editor}
      saveLabel="Save attendance">
      <ChoiceField name="status" label="Status" options={STATUS_OPTIONS} isLabelHidden />
      {editor.form.watch('status') !== 'absent' && (
        <>
          <PunchTimeFields />
          <DecimalField
            name="overtime_minutes"
            label="Overtime"
            format="integer"
            suffix="minutes"
            hint="Leave empty to work it out from the times."
            validate={validateOvertime}
          />
          <DecimalField
            name="piece_qty"
            label="Pieces made"
            format="quantity"
            hint="For piece-rate pay."
          />
        </>
      )}
      <TextField name="note" label="Note" maxLength={MAX_LENGTHS.note} multiline />
      {(day.row?.manual_status || day.row?.manual_in_time) && (
        <Button variant="secondary" label="Clear the manual entry" onPress={handleClear} />
      )}
    </FormScreen>
  );
};

export default withEmployee(AttendanceFormScreen);
