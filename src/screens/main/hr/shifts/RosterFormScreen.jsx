import {useSelector} from 'react-redux';
import Columns from '../../../../components/Columns';
import Notice from '../../../../components/Notice';
import ChoiceField from '../../../../components/forms/ChoiceField';
import DateField from '../../../../components/forms/DateField';
import FormScreen from '../../../../components/forms/FormScreen';
import SwitchField from '../../../../components/forms/SwitchField';
import {useOperationForm} from '../../../../hooks/useOperationForm';
import {assignRoster} from '../../../../redux/operations/shifts';
import {selectEmployeesById} from '../../../../redux/selectors/employees';
import {WEEKDAY_OPTIONS} from '../../../../utils/dates';
import {SUNDAY, validatePeriod} from '../../../../utils/hr';
import {generateId} from '../../../../utils/ids';
import EmployeesField from './EmployeesField';
import ShiftField from './ShiftField';

const RosterFormScreen = ({route}) => {
  const {employeeIds, startDate, endDate} = route.params;
  const employeesById = useSelector(selectEmployeesById);
  const editor = useOperationForm({
    getDefaultValues: () => ({
      id: generateId(),
      employee_ids: employeeIds,
      shift_id: '',
      start_date: startDate,
      end_date: endDate,
      changesWeeklyOffs: false,
      weekly_offs: [SUNDAY],
    }),
    buildOperation: ({changesWeeklyOffs, weekly_offs, ...values}) =>
      assignRoster({...values, weekly_offs: changesWeeklyOffs ? weekly_offs : null}, employeesById),
    successMessage: 'Roster saved',
  });

  return (
    <FormScreen title="Assign shift" editor={editor} saveLabel="Save roster">
      <EmployeesField name="employee_ids" label="Employees" />
      <ShiftField label="Shift" />
      <Columns>
        <DateField name="start_date" label="From" isRequired />
        <DateField
          name="end_date"
          label="To"
          validate={(date, values) => validatePeriod(values.start_date, date)}
          isRequired
        />
      </Columns>
      <SwitchField name="changesWeeklyOffs" label="Different weekly off" />
      {editor.form.watch('changesWeeklyOffs') && (
        <ChoiceField name="weekly_offs" label="Weekly off" options={WEEKDAY_OPTIONS} />
      )}
      <Notice
        icon="information-outline"
        message="Punches already made on these days are paired again for this shift."
      />
    </FormScreen>
  );
};

export default RosterFormScreen;
