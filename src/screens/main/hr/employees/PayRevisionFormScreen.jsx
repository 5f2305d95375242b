import {useSelector} from 'react-redux';
import DateField from '../../../../components/forms/DateField';
import FormScreen from '../../../../components/forms/FormScreen';
import {useOperationForm} from '../../../../hooks/useOperationForm';
import {createPayRevision} from '../../../../redux/operations/employees';
import {selectPayRevisions} from '../../../../redux/selectors/employees';
import {getBusinessDate, getMonthStart} from '../../../../utils/dates';
import {withEmployee} from '../withEmployee';
import PayFields from './PayFields';
import {toPayBody, toPayFormValues} from './payFormValues';

const PayRevisionFormScreen = ({employee}) => {
  const revisions = useSelector(state => selectPayRevisions(state, employee.id));
  const monthStart = getMonthStart(getBusinessDate());
  const editor = useOperationForm({
    getDefaultValues: () => ({
      effective_from: employee.doj > monthStart ? employee.doj : monthStart,
      pay: toPayFormValues(revisions[0]),
    }),
    buildOperation: ({effective_from, pay}) =>
      createPayRevision(
        employee,
        {...toPayBody(pay), employee_id: employee.id, effective_from},
        revisions,
      ),
    successMessage: 'Pay revised',
  });

  return (
    <FormScreen title="Revise pay" subtitle={employee.name} editor={editor} saveLabel="Save pay">
      <DateField
        name="effective_from"
        label="From"
        hint="A raise for months already paid is added to the next payroll as arrears."
        validate={date => (date < employee.doj ? 'Pay cannot start before joining.' : undefined)}
        isRequired
      />
      <PayFields />
    </FormScreen>
  );
};

export default withEmployee(PayRevisionFormScreen);
