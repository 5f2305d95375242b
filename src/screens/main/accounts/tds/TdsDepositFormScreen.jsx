import Columns from '../../../../components/Columns';
import FigureRow from '../../../../components/FigureRow';
import DecimalField from '../../../../components/forms/DecimalField';
import FormScreen from '../../../../components/forms/FormScreen';
import TextField from '../../../../components/forms/TextField';
import MoneyAccountField from '../../../../components/pickers/MoneyAccountField';
import {createTdsDeposit} from '../../../../redux/operations/tdsDeposits';
import {formatDate} from '../../../../utils/dates';
import {parseDecimal, toFieldText, toRequestDecimal} from '../../../../utils/decimal';
import {formatMoney} from '../../../../utils/numberFormat';
import {createPatternValidator} from '../../../../utils/validation';
import PostingDateField from '../vouchers/PostingDateField';
import {useVoucherForm} from '../vouchers/useVoucherForm';
import {describeTdsPeriod} from './describeTdsPeriod';

const validateBsrCode = createPatternValidator(/^\d{7}$/, 'A BSR code has 7 digits.');
const validateChallanNumber = createPatternValidator(
  /^\d{1,5}$/,
  'A challan number has up to 5 digits.',
);

/** The route's `due` is a row of `GET /tds-dues`. */
const TdsDepositFormScreen = ({route}) => {
  const {due} = route.params;

  const buildOperation = (values, voucherBody) =>
    createTdsDeposit({
      ...voucherBody,
      month: due.month,
      section: due.section,
      amount: toRequestDecimal(values.amount),
      interest: toRequestDecimal(values.interest) ?? '0',
      payment_account: values.payment_account,
      bsr_code: values.bsr_code.trim(),
      challan_number: values.challan_number.trim(),
    });

  const editor = useVoucherForm({
    getDefaultValues: () => ({
      branch_id: due.branch_id,
      amount: toFieldText(due.amount),
      interest: '',
      payment_account: 'bank',
      bsr_code: '',
      challan_number: '',
    }),
    buildOperation,
    successMessage: 'Deposit saved',
  });

  const validateAmount = text =>
    parseDecimal(text).gt(due.amount) ? `Only ${formatMoney(due.amount)} is due.` : undefined;

  return (
    <FormScreen
      title="Record TDS deposit"
      subtitle={describeTdsPeriod(due)}
      header={
        <FigureRow
          figures={[{label: `Due on ${formatDate(due.due_date)}`, value: formatMoney(due.amount)}]}
          isOnDark
        />
      }
      editor={editor}
      saveLabel="Save deposit">
      <Columns>
        <DecimalField
          name="amount"
          label="Tax paid"
          format="money"
          validate={validateAmount}
          isPositive
          isRequired
        />
        <DecimalField name="interest" label="Interest and fee" format="money" />
      </Columns>
      <Columns>
        <TextField
          name="bsr_code"
          label="BSR code"
          inputMode="numeric"
          validate={validateBsrCode}
          isRequired
        />
        <TextField
          name="challan_number"
          label="Challan number"
          inputMode="numeric"
          validate={validateChallanNumber}
          isRequired
        />
      </Columns>
      <PostingDateField label="Deposited on" />
      <MoneyAccountField name="payment_account" label="Paid from" />
      <TextField name="reference" label="Cheque or UTR number" />
    </FormScreen>
  );
};

export default TdsDepositFormScreen;
