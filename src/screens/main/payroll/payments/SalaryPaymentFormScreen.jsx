import {useWatch} from 'react-hook-form';
import {useSelector} from 'react-redux';
import EmptyState from '../../../../components/EmptyState';
import FigureRow from '../../../../components/FigureRow';
import OlderRecordsFooter from '../../../../components/OlderRecordsFooter';
import Screen from '../../../../components/Screen';
import ChoiceField from '../../../../components/forms/ChoiceField';
import FormScreen from '../../../../components/forms/FormScreen';
import SwitchField from '../../../../components/forms/SwitchField';
import TextField from '../../../../components/forms/TextField';
import MoneyAccountField from '../../../../components/pickers/MoneyAccountField';
import {createSalaryPayment} from '../../../../redux/operations/payroll';
import {selectEmployeesById} from '../../../../redux/selectors/employees';
import {selectRunPayments} from '../../../../redux/selectors/payroll';
import {toOptions} from '../../../../utils/collections';
import {formatMoney, formatNumber} from '../../../../utils/numberFormat';
import {listUnpaidPayslips, sumNetPay} from '../../../../utils/payroll';
import BranchAndNoteFields from '../../accounts/vouchers/BranchAndNoteFields';
import PostingDateField from '../../accounts/vouchers/PostingDateField';
import {useVoucherForm} from '../../accounts/vouchers/useVoucherForm';
import EmployeesField from '../../hr/shifts/EmployeesField';
import {useRunPayslips} from '../payslips/useRunPayslips';
import {withRun} from '../withRecord';

const GROUP_OPTIONS = toOptions({
  all: 'Everyone',
  bank: 'With a bank account',
  cash: 'Without one',
});

const getGroup = employee =>
  employee?.bank_account_number && employee.bank_ifsc ? 'bank' : 'cash';

const SalaryPaymentFormScreen = ({run}) => {
  const {payslips, olderRecords} = useRunPayslips(run);
  const payments = useSelector(state => selectRunPayments(state, run.id));
  const employeesById = useSelector(selectEmployeesById);

  const listGroupPayslips = ({id, group}) =>
    listUnpaidPayslips(
      payslips,
      payments.filter(payment => payment.id !== id),
    ).filter(
      payslip => group === 'all' || group === getGroup(employeesById.get(payslip.employee_id)),
    );

  const listSelectedPayslips = values =>
    listGroupPayslips(values).filter(
      payslip => !(values.hasHeldSalaries && values.heldEmployeeIds.includes(payslip.employee_id)),
    );

  const editor = useVoucherForm({
    getDefaultValues: () => ({
      group: 'all',
      hasHeldSalaries: false,
      heldEmployeeIds: [],
      account: 'bank',
    }),
    buildOperation: (values, voucherBody) =>
      createSalaryPayment(run, listSelectedPayslips(values), {
        ...voucherBody,
        account: values.account,
      }),
    successMessage: 'Payment saved',
  });
  const formValues = useWatch({control: editor.form.control});
  const selectedPayslips = listSelectedPayslips(formValues);
  const groupEmployeeIds = new Set(listGroupPayslips(formValues).map(row => row.employee_id));
  const figures = [
    {label: 'To pay', value: formatMoney(sumNetPay(selectedPayslips))},
    {label: 'Employees', value: formatNumber(selectedPayslips.length)},
  ];

  const validateGroup = (_, values) =>
    listSelectedPayslips(values).length > 0 ? undefined : 'Nobody in this group is left to pay.';

  if (!olderRecords && listGroupPayslips({...formValues, group: 'all'}).length === 0) {
    return (
      <Screen title="Pay salaries" subtitle={run.name}>
        <EmptyState
          icon="check-all"
          title="Everyone is paid"
          message="No salary of this payroll is left to pay."
        />
      </Screen>
    );
  }
  return (
    <FormScreen
      title="Pay salaries"
      subtitle={run.name}
      header={<FigureRow figures={figures} isOnDark />}
      editor={editor}
      saveLabel="Save payment">
      {olderRecords && <OlderRecordsFooter {...olderRecords} />}
      <ChoiceField
        name="group"
        label="Who is paid"
        options={GROUP_OPTIONS}
        validate={validateGroup}
      />
      <SwitchField
        name="hasHeldSalaries"
        label="Hold back some salaries"
        hint="You can pay them later"
      />
      {formValues.hasHeldSalaries && (
        <EmployeesField
          name="heldEmployeeIds"
          label="Hold back"
          isEligible={employee => groupEmployeeIds.has(employee.id)}
        />
      )}
      <PostingDateField label="Paid on" earliestDate={`${run.month}-01`} />
      <MoneyAccountField name="account" label="Paid from" />
      <TextField name="reference" label="Cheque or UTR number" />
      <BranchAndNoteFields />
    </FormScreen>
  );
};

export default withRun(SalaryPaymentFormScreen);
