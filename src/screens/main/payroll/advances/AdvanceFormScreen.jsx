import {useSelector} from 'react-redux';
import Notice from '../../../../components/Notice';
import DecimalField from '../../../../components/forms/DecimalField';
import FormScreen from '../../../../components/forms/FormScreen';
import TextField from '../../../../components/forms/TextField';
import MoneyAccountField from '../../../../components/pickers/MoneyAccountField';
import {createEmployeeAdvance} from '../../../../redux/operations/payroll';
import {selectOutstandingAdvances} from '../../../../redux/selectors/payroll';
import {parseDecimal, sumDecimals, toRequestDecimal} from '../../../../utils/decimal';
import {formatMoney} from '../../../../utils/numberFormat';
import {getAdvanceBalance} from '../../../../utils/payroll';
import BranchAndNoteFields from '../../accounts/vouchers/BranchAndNoteFields';
import PostingDateField from '../../accounts/vouchers/PostingDateField';
import {useVoucherForm} from '../../accounts/vouchers/useVoucherForm';
import {withEmployee} from '../../hr/withEmployee';

const validateInstalment = (text, {amount}) =>
  parseDecimal(amount)?.lt(parseDecimal(text)) ? 'This is more than the advance.' : undefined;

const AdvanceFormScreen = ({employee}) => {
  const advances = useSelector(state => selectOutstandingAdvances(state, employee.id));
  const editor = useVoucherForm({
    getDefaultValues: () => ({
      branch_id: employee.branch_id,
      amount: '',
      instalment: '',
      account: 'cash',
    }),
    buildOperation: (values, voucherBody) =>
      createEmployeeAdvance(employee, {
        ...voucherBody,
        employee_id: employee.id,
        amount: toRequestDecimal(values.amount),
        instalment: toRequestDecimal(values.instalment) ?? toRequestDecimal(values.amount),
        account: values.account,
      }),
    successMessage: 'Advance saved',
  });

  return (
    <FormScreen
      title="Give advance"
      subtitle={employee.name}
      editor={editor}
      saveLabel="Save advance">
      {advances.length > 0 && (
        <Notice
          tone="warning"
          icon="hand-coin-outline"
          message={`${formatMoney(sumDecimals(advances.map(getAdvanceBalance)))} of earlier advances is still to be recovered.`}
        />
      )}
      <DecimalField name="amount" label="Amount" format="money" isPositive isRequired />
      <DecimalField
        name="instalment"
        label="Recover each month"
        format="money"
        hint="Leave it empty to recover it all from this month’s salary."
        validate={validateInstalment}
        isPositive
      />
      <PostingDateField label="Given on" earliestDate={employee.doj} />
      <MoneyAccountField name="account" label="Paid from" />
      <TextField name="reference" label="Cheque or UTR number" />
      <BranchAndNoteFields />
    </FormScreen>
  );
};

export default withEmployee(AdvanceFormScreen);
