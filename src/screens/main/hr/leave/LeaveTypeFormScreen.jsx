import {useSelector} from 'react-redux';
import OverflowMenu from '../../../../components/OverflowMenu';
import FormScreen from '../../../../components/forms/FormScreen';
import SwitchField from '../../../../components/forms/SwitchField';
import TextField from '../../../../components/forms/TextField';
import HistoryLink from '../../../../components/records/HistoryLink';
import {requireRecord} from '../../../../components/requireRecord';
import {useArchiveAction} from '../../../../hooks/useArchiveAction';
import {useRecordForm} from '../../../../hooks/useRecordForm';
import {createLeaveType, updateLeaveType} from '../../../../redux/operations/leave';
import {selectLeaveType} from '../../../../redux/selectors/leave';
import {toFieldText, toRequestDecimal} from '../../../../utils/decimal';
import LeaveDaysField from './LeaveDaysField';

const toFormValues = leaveType => ({
  name: leaveType?.name ?? '',
  is_paid: leaveType?.is_paid ?? true,
  days_per_year: toFieldText(leaveType?.days_per_year),
  max_carry_forward_days: toFieldText(leaveType?.max_carry_forward_days),
});

const toBody = values => ({
  name: values.name.trim(),
  is_paid: values.is_paid,
  days_per_year: toRequestDecimal(values.days_per_year),
  max_carry_forward_days: toRequestDecimal(values.max_carry_forward_days) ?? '0',
});

const LeaveTypeFormScreen = ({route}) => {
  const leaveType = useSelector(state => selectLeaveType(state, route.params?.leaveTypeId));
  const archiveAction = useArchiveAction(leaveType, updateLeaveType, 'leave type');
  const editor = useRecordForm({
    record: leaveType,
    toFormValues,
    toBody,
    buildCreate: createLeaveType,
    buildUpdate: updateLeaveType,
    successMessage: 'Leave type saved',
  });

  return (
    <FormScreen
      title={leaveType ? 'Edit leave type' : 'New leave type'}
      actions={<OverflowMenu actions={[leaveType && archiveAction]} />}
      editor={editor}
      saveLabel="Save leave type">
      <TextField name="name" label="Name" placeholder="Maternity leave" isRequired />
      <SwitchField
        name="is_paid"
        label="Paid"
        hint="Leave that is already approved does not change"
      />
      <LeaveDaysField
        name="days_per_year"
        label="Days a year"
        hint="Leave empty for no limit. Someone who joins mid-year gets a share."
      />
      <LeaveDaysField
        name="max_carry_forward_days"
        label="Carry forward up to"
        hint="Unused days that move to the next year."
      />
      {leaveType && <HistoryLink record={leaveType} />}
    </FormScreen>
  );
};

export default requireRecord(LeaveTypeFormScreen, {
  title: 'Edit leave type',
  idParam: 'leaveTypeId',
  selectRecord: selectLeaveType,
});
