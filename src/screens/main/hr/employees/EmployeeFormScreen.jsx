import {useSelector} from 'react-redux';
import Columns from '../../../../components/Columns';
import ChoiceField from '../../../../components/forms/ChoiceField';
import CollapsibleSection from '../../../../components/forms/CollapsibleSection';
import CustomFields from '../../../../components/forms/CustomFields';
import DateField from '../../../../components/forms/DateField';
import FormScreen from '../../../../components/forms/FormScreen';
import SelectField from '../../../../components/forms/SelectField';
import TextField from '../../../../components/forms/TextField';
import {requireRecord} from '../../../../components/requireRecord';
import {usePermission} from '../../../../hooks/usePermission';
import {useRecordForm} from '../../../../hooks/useRecordForm';
import {createEmployee, updateEmployee} from '../../../../redux/operations/employees';
import {selectDefaultBranch, selectUserBranches} from '../../../../redux/selectors/company';
import {
  selectAllEmployees,
  selectDefaultShift,
  selectEmployee,
} from '../../../../redux/selectors/employees';
import {findDuplicateRecord, toOptions, toRecordOptions} from '../../../../utils/collections';
import {WEEKDAY_OPTIONS, getBusinessDate} from '../../../../utils/dates';
import {GENDER_LABELS} from '../../../../utils/hr';
import {MAX_LENGTHS, validatePhone} from '../../../../utils/validation';
import ShiftField from '../shifts/ShiftField';
import ConfidentialFields from './ConfidentialFields';
import PayFields from './PayFields';
import {suggestEmployeeCode, toEmployeeBody, toEmployeeFormValues} from './employeeFormValues';
import {toPayFormValues} from './payFormValues';

const EmployeeFormScreen = ({navigation, route}) => {
  const employeeId = route.params?.employeeId;
  const employee = useSelector(state => selectEmployee(state, employeeId));
  const otherEmployees = useSelector(selectAllEmployees).filter(other => other !== employee);
  const branches = useSelector(selectUserBranches);
  const defaultBranch = useSelector(selectDefaultBranch);
  const defaultShift = useSelector(selectDefaultShift);
  const canViewPay = usePermission('employee.view_pay');

  const buildNewValues = () => ({
    ...toEmployeeFormValues({
      code: suggestEmployeeCode(otherEmployees),
      doj: getBusinessDate(),
      branch_id: defaultBranch.id,
      pt_state: defaultBranch.state_code,
      shift_id: defaultShift?.id ?? '',
    }),
    pay: toPayFormValues(),
  });

  const editor = useRecordForm({
    record: employee,
    customFieldEntity: 'employees',
    toFormValues: record => (record ? toEmployeeFormValues(record) : buildNewValues()),
    toBody: values => toEmployeeBody(values, canViewPay),
    buildCreate: createEmployee,
    buildUpdate: updateEmployee,
    successMessage: 'Employee saved',
    onCreated: id => navigation.replace('EmployeeDetail', {employeeId: id}),
  });

  const validateCode = (code, {id}) => {
    const duplicate = findDuplicateRecord(otherEmployees, {id, code}, 'code');
    return duplicate && `${duplicate.name} already has this code.`;
  };

  const handleBranchChange = branchId =>
    editor.form.setValue('pt_state', branches.find(({id}) => id === branchId).state_code);

  return (
    <FormScreen
      title={employee ? 'Edit employee' : 'New employee'}
      editor={editor}
      saveLabel="Save employee">
      <TextField name="name" label="Name" autoCapitalize="words" isRequired />
      <Columns>
        <TextField
          name="code"
          label="Code"
          autoCapitalize="characters"
          maxLength={MAX_LENGTHS.code}
          validate={validateCode}
          isRequired
        />
        <DateField name="doj" label="Joining date" isRequired />
      </Columns>
      <Columns>
        <TextField name="department" label="Department" autoCapitalize="words" />
        <TextField name="designation" label="Designation" />
      </Columns>
      {branches.length > 1 && (
        <SelectField
          name="branch_id"
          label="Branch"
          options={toRecordOptions(branches)}
          onChange={handleBranchChange}
          isRequired
        />
      )}
      <TextField name="phone" label="Phone" inputMode="tel" validate={validatePhone} />
      <ChoiceField name="gender" label="Gender" options={toOptions(GENDER_LABELS)} />
      {canViewPay && !employee && <PayFields />}
      {canViewPay && <ConfidentialFields otherEmployees={otherEmployees} />}
      <CollapsibleSection title="Attendance" summary="Shift, weekly off, biometric device ID">
        <ShiftField
          label="Usual shift"
          hint={employee && 'Applies from the next unmarked day. For past days, use the roster.'}
        />
        <ChoiceField name="weekly_offs" label="Weekly off" options={WEEKDAY_OPTIONS} />
        <TextField
          name="device_user_id"
          label="Device ID"
          hint="The user number on the biometric device."
          maxLength={MAX_LENGTHS.code}
        />
      </CollapsibleSection>
      <CustomFields entity="employees" />
    </FormScreen>
  );
};

export default requireRecord(EmployeeFormScreen, {
  title: 'Edit employee',
  idParam: 'employeeId',
  selectRecord: selectEmployee,
});
