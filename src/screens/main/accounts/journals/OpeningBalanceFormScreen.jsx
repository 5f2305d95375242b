import {useWatch} from 'react-hook-form';
import {useSelector, useStore} from 'react-redux';
import Columns from '../../../../components/Columns';
import Notice from '../../../../components/Notice';
import ChoiceField from '../../../../components/forms/ChoiceField';
import DateField from '../../../../components/forms/DateField';
import DecimalField from '../../../../components/forms/DecimalField';
import FormScreen from '../../../../components/forms/FormScreen';
import TextField from '../../../../components/forms/TextField';
import PartyField from '../../../../components/pickers/PartyField';
import {createJournal} from '../../../../redux/operations/journals';
import {selectAccountByCode} from '../../../../redux/selectors/accounts';
import {selectCompany} from '../../../../redux/selectors/company';
import {selectOpeningBalance} from '../../../../redux/selectors/journals';
import {selectOpeningDocuments} from '../../../../redux/selectors/openingDocuments';
import {selectParty} from '../../../../redux/selectors/parties';
import {
  ACCOUNT_GROUPS,
  acceptsOpeningBalance,
  formatBalance,
  getPartyAccount,
} from '../../../../utils/accounts';
import {toOptions} from '../../../../utils/collections';
import {generateId} from '../../../../utils/ids';
import AccountField from '../AccountField';
import BranchAndNoteFields from '../vouchers/BranchAndNoteFields';
import PostingDateField from '../vouchers/PostingDateField';
import {useVoucherForm} from '../vouchers/useVoucherForm';
import {SIDE_OPTIONS, buildJournalLine, getOppositeSide} from './journalLines';

const SUBJECT_OPTIONS = toOptions({party: 'A party', account: 'Cash, bank or other account'});
const SCOPE_OPTIONS = toOptions({total: 'Their total', bill: 'One unpaid bill'});
const PARTY_SIDE_OPTIONS = toOptions({debit: 'To receive', credit: 'To pay'});

const getPartySide = party => (party.type === 'customer' ? 'debit' : 'credit');

const getAccountSide = account =>
  ['asset', 'expense'].includes(ACCOUNT_GROUPS[account.group].category) ? 'debit' : 'credit';

const buildDefaultValues = (state, {partyId = null, accountCode = ''}) => {
  const party = selectParty(state, partyId);
  const account = selectAccountByCode(state, accountCode);
  return {
    line_id: generateId(),
    subject: account ? 'account' : 'party',
    scope: 'total',
    party_id: partyId,
    account: accountCode,
    side: (party && getPartySide(party)) ?? (account && getAccountSide(account)) ?? 'debit',
    amount: '',
    date: selectCompany(state).fy_start,
    due_date: '',
  };
};

const buildOpeningJournal = (state, values, voucherBody) => {
  const {line_id: id, side, amount, party_id} = values;
  const subject =
    values.subject === 'party'
      ? {
          account: getPartyAccount(selectParty(state, party_id)),
          party_id,
          due_date: values.due_date || null,
        }
      : {account: values.account};
  return createJournal({
    ...voucherBody,
    kind: 'opening_balance',
    // The server tells one old bill from a total by its reference.
    reference: values.subject === 'party' && values.scope === 'bill' ? voucherBody.reference : '',
    lines: [
      buildJournalLine({id, side, amount, ...subject}),
      buildJournalLine({account: 'opening_balance', side: getOppositeSide(side), amount}),
    ],
  });
};

const OpeningBalanceFormScreen = ({route}) => {
  const store = useStore();
  const editor = useVoucherForm({
    getDefaultValues: () => buildDefaultValues(store.getState(), route.params ?? {}),
    buildOperation: (values, voucherBody) =>
      buildOpeningJournal(store.getState(), values, voucherBody),
    successMessage: 'Opening balance saved',
  });
  const {control, setValue} = editor.form;
  const [subject, scope, partyId, accountCode] = useWatch({
    control,
    name: ['subject', 'scope', 'party_id', 'account'],
  });
  const isParty = subject === 'party';
  const enteredBalance = useSelector(state =>
    selectOpeningBalance(state, isParty ? partyId : accountCode),
  );
  const isOldBill = isParty && scope === 'bill';
  const importedDocuments = useSelector(selectOpeningDocuments).filter(
    document => isParty && document.party_id === partyId,
  );
  const isCountedTwice = !isOldBill && importedDocuments.length > 0;

  const validateBillNumber = text =>
    importedDocuments.some(({number}) => number.toUpperCase() === text.trim().toUpperCase())
      ? 'This bill is imported already.'
      : undefined;

  return (
    <FormScreen
      title="Opening balance"
      subtitle="From your earlier books"
      editor={editor}
      saveLabel="Save opening balance">
      <ChoiceField name="subject" label="Balance of" options={SUBJECT_OPTIONS} />
      {isParty ? (
        <PartyField
          name="party_id"
          type="customer"
          label="Party"
          onChange={party => setValue('side', getPartySide(party))}
          isRequired
        />
      ) : (
        <AccountField
          name="account"
          label="Account"
          isAllowed={acceptsOpeningBalance}
          newAccountGroup="bank"
          onChange={account => setValue('side', getAccountSide(account))}
        />
      )}
      {isParty && (
        <ChoiceField
          name="scope"
          label="The amount is"
          options={SCOPE_OPTIONS}
          validate={value =>
            value === 'total' && importedDocuments.length > 0
              ? 'This balance would count twice.'
              : undefined
          }
        />
      )}
      {!enteredBalance.eq(0) && (
        <Notice
          tone="warning"
          icon="alert-outline"
          message={`${formatBalance(enteredBalance)} is entered already, and this adds to it. To correct that entry, reverse it under Journals.`}
        />
      )}
      {isCountedTwice && (
        <Notice
          tone="warning"
          icon="alert-outline"
          message="This party's unpaid invoices or bills are imported already. Add a missing one as one unpaid bill."
        />
      )}
      <ChoiceField
        name="side"
        label="Side"
        options={isParty ? PARTY_SIDE_OPTIONS : SIDE_OPTIONS}
        isLabelHidden
      />
      <Columns>
        <DecimalField name="amount" label="Amount" format="money" isPositive isRequired />
        <PostingDateField label="As on" />
      </Columns>
      {isParty && (
        <Columns>
          {isOldBill && (
            <TextField
              name="reference"
              label="Old bill number"
              validate={validateBillNumber}
              isRequired
            />
          )}
          <DateField name="due_date" label="Due date" placeholder="Same day" />
        </Columns>
      )}
      <BranchAndNoteFields />
    </FormScreen>
  );
};

export default OpeningBalanceFormScreen;
