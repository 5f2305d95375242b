import {useWatch} from 'react-hook-form';
import Columns from '../../../../components/Columns';
import DecimalField from '../../../../components/forms/DecimalField';
import FormScreen from '../../../../components/forms/FormScreen';
import TextField from '../../../../components/forms/TextField';
import MoneyAccountField from '../../../../components/pickers/MoneyAccountField';
import {createJournal} from '../../../../redux/operations/journals';
import {formatMoney} from '../../../../utils/numberFormat';
import BalancesErrorNotice from '../BalancesErrorNotice';
import {useAccountBalances} from '../useAccountBalances';
import BranchAndNoteFields from '../vouchers/BranchAndNoteFields';
import PostingDateField from '../vouchers/PostingDateField';
import {useVoucherForm} from '../vouchers/useVoucherForm';
import {buildJournalLine} from './journalLines';

const buildOperation = ({from_account, to_account, amount}, voucherBody) =>
  createJournal({
    ...voucherBody,
    kind: 'transfer',
    lines: [
      buildJournalLine({account: to_account, side: 'debit', amount}),
      buildJournalLine({account: from_account, side: 'credit', amount}),
    ],
  });

const validateDestination = (code, values) =>
  code === values.from_account ? 'Choose a different account.' : undefined;

const MoneyTransferFormScreen = () => {
  const {balances, withheldAccounts, query: balancesQuery} = useAccountBalances();
  const editor = useVoucherForm({
    refType: 'journal',
    getDefaultValues: () => ({from_account: 'cash', to_account: 'bank', amount: ''}),
    buildOperation,
    successMessage: 'Transfer saved',
  });
  const [fromCode, toCode] = useWatch({
    control: editor.form.control,
    name: ['from_account', 'to_account'],
  });

  const describeBalance = code =>
    balances && code && !withheldAccounts.includes(code)
      ? `Balance ${formatMoney(balances[code])}`
      : undefined;

  return (
    <FormScreen
      title="Transfer money"
      subtitle="Deposit, withdrawal or bank to bank"
      editor={editor}
      saveLabel="Save transfer">
      <MoneyAccountField name="from_account" label="From" hint={describeBalance(fromCode)} />
      <MoneyAccountField
        name="to_account"
        label="To"
        hint={describeBalance(toCode)}
        validate={validateDestination}
      />
      <BalancesErrorNotice query={balancesQuery} />
      <Columns>
        <DecimalField name="amount" label="Amount" format="money" isPositive isRequired />
        <PostingDateField />
      </Columns>
      <TextField name="reference" label="Cheque or UTR number" />
      <BranchAndNoteFields />
    </FormScreen>
  );
};

export default MoneyTransferFormScreen;
