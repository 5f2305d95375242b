import Button from '../../../../components/Button';
import Notice from '../../../../components/Notice';
import ChoiceField from '../../../../components/forms/ChoiceField';
import DateField from '../../../../components/forms/DateField';
import FormScreen from '../../../../components/forms/FormScreen';
import {useOperationForm} from '../../../../hooks/useOperationForm';
import {updateEmployee} from '../../../../redux/operations/employees';
import {toOptions} from '../../../../utils/collections';
import {getBusinessDate} from '../../../../utils/dates';
import {EXIT_REASON_LABELS} from '../../../../utils/hr';
import {withEmployee} from '../withEmployee';

const EmployeeExitScreen = ({employee}) => {
  const editor = useOperationForm({
    getDefaultValues: () => ({
      exit_date: employee.exit_date ?? getBusinessDate(),
      exit_reason: employee.exit_reason ?? 'resigned',
    }),
    buildOperation: values => updateEmployee(employee, values),
    successMessage: 'Exit recorded',
  });

  const handleWithdraw = editor.createSaveHandler({
    buildOperation: () => updateEmployee(employee, {exit_date: null, exit_reason: null}),
    successMessage: 'Exit withdrawn',
  });

  return (
    <FormScreen title="Record exit" subtitle={employee.name} editor={editor} saveLabel="Save exit">
      <DateField
        name="exit_date"
        label="Last working day"
        hint="Attendance and pay stop after this day."
        validate={date =>
          date < employee.doj ? 'The last day cannot be before joining.' : undefined
        }
        isRequired
      />
      <ChoiceField name="exit_reason" label="Reason" options={toOptions(EXIT_REASON_LABELS)} />
      {employee.user_id && (
        <Notice
          icon="account-key-outline"
          message="They can still sign in until an admin turns off their access under Users."
        />
      )}
      {employee.exit_date && (
        <Button variant="secondary" label="Withdraw the exit" onPress={handleWithdraw} />
      )}
    </FormScreen>
  );
};

export default withEmployee(EmployeeExitScreen);
