import {useWatch} from 'react-hook-form';
import {useSelector} from 'react-redux';
import Columns from '../../../../components/Columns';
import Notice from '../../../../components/Notice';
import OverflowMenu from '../../../../components/OverflowMenu';
import DateField from '../../../../components/forms/DateField';
import DecimalField from '../../../../components/forms/DecimalField';
import FormScreen from '../../../../components/forms/FormScreen';
import TextField from '../../../../components/forms/TextField';
import HistoryLink from '../../../../components/records/HistoryLink';
import {requireRecord} from '../../../../components/requireRecord';
import {useArchiveAction} from '../../../../hooks/useArchiveAction';
import {useRecordForm} from '../../../../hooks/useRecordForm';
import {createShift, updateShift} from '../../../../redux/operations/shifts';
import {selectShift} from '../../../../redux/selectors/employees';
import {formatDuration} from '../../../../utils/dates';
import {parseDecimal, toRequestDecimal} from '../../../../utils/decimal';
import {isNightShift} from '../../../../utils/hr';
import {calculateShiftMinutes} from '../../../../utils/schedules';
import {joinDetails} from '../../../../utils/text';

const NEW_SHIFT = {
  name: '',
  start_time: '09:00',
  end_time: '18:00',
  grace_minutes: 10,
  full_day_minutes: 360,
  min_overtime_minutes: 30,
};

const toFormValues = (shift = NEW_SHIFT) => ({
  name: shift.name,
  start_time: shift.start_time.slice(0, 5),
  end_time: shift.end_time.slice(0, 5),
  grace_minutes: String(shift.grace_minutes),
  full_day_minutes: String(shift.full_day_minutes),
  min_overtime_minutes: String(shift.min_overtime_minutes),
});

const toBody = values => ({
  ...values,
  name: values.name.trim(),
  grace_minutes: Number(toRequestDecimal(values.grace_minutes)),
  full_day_minutes: Number(toRequestDecimal(values.full_day_minutes)),
  min_overtime_minutes: Number(toRequestDecimal(values.min_overtime_minutes)),
});

const validateEndTime = (time, {start_time}) =>
  time === start_time ? 'A shift cannot end when it starts.' : undefined;

const validateMinutes = (text, shift) =>
  parseDecimal(text).gt(calculateShiftMinutes(shift))
    ? 'This is longer than the shift.'
    : undefined;

const MinutesField = props => (
  <DecimalField
    format="integer"
    suffix="minutes"
    validate={validateMinutes}
    isRequired
    {...props}
  />
);

const ShiftFormScreen = ({route}) => {
  const shift = useSelector(state => selectShift(state, route.params?.shiftId));
  const archiveAction = useArchiveAction(shift, updateShift, 'shift');
  const editor = useRecordForm({
    record: shift,
    toFormValues,
    toBody,
    buildCreate: createShift,
    buildUpdate: updateShift,
    successMessage: 'Shift saved',
  });
  const values = useWatch({control: editor.form.control});

  return (
    <FormScreen
      title={shift ? 'Edit shift' : 'New shift'}
      actions={<OverflowMenu actions={[shift && archiveAction]} />}
      editor={editor}
      saveLabel="Save shift">
      <TextField name="name" label="Name" placeholder="Night shift" isRequired />
      <Columns>
        <DateField name="start_time" label="Starts" mode="time" isRequired />
        <DateField name="end_time" label="Ends" mode="time" validate={validateEndTime} isRequired />
      </Columns>
      <Notice
        icon="timer-outline"
        message={joinDetails(
          formatDuration(calculateShiftMinutes(values)),
          isNightShift(values) && 'ends the next day, and counts for the day it starts',
        )}
      />
      <MinutesField
        name="grace_minutes"
        label="Grace time"
        hint="A later arrival is marked late."
      />
      <MinutesField
        name="full_day_minutes"
        label="A full day needs"
        hint="Less work is a half day."
      />
      <MinutesField
        name="min_overtime_minutes"
        label="Shortest overtime"
        hint="A shorter stay after the shift is not overtime."
      />
      {shift && <HistoryLink record={shift} />}
    </FormScreen>
  );
};

export default requireRecord(ShiftFormScreen, {
  title: 'Edit shift',
  idParam: 'shiftId',
  selectRecord: selectShift,
});
