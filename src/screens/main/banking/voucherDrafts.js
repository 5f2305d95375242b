import {weakMapMemoize} from '@reduxjs/toolkit';
import {sortDescending, sortRecords} from '../../../utils/collections';
import {sumDecimals, toDecimal} from '../../../utils/decimal';
import {isMoneyIn} from './bankText';

const CASH_PATTERN = /\b(cash|atm|self)\b/i;
const BANK_CHARGE_PATTERN = /\b(charges?|chr?gs?)\b/i;
const CHEQUE_NUMBER_PATTERN = /^\d{6}$/;

const normalizeWords = text =>
  ` ${text
    .toUpperCase()
    .split(/[\s!-/:-@]+/)
    .filter(Boolean)
    .join(' ')} `;

// Every visible row searches every party.
const getNameWords = weakMapMemoize(party => normalizeWords(party.name));

const findNamedParty = (narration, parties) => {
  const text = normalizeWords(narration);
  const namedParties = parties.filter(party => text.includes(getNameWords(party)));
  return sortDescending(namedParties, party => party.name.length)[0];
};

const inferPaymentMode = ({narration, reference}) => {
  if (/\bupi\b/i.test(narration)) {
    return 'upi';
  }
  return CHEQUE_NUMBER_PATTERN.test(reference) ? 'cheque' : 'bank_transfer';
};

/** Returns each kind of record that could explain `txn`, with its form's values, likeliest first. */
export const listVoucherDrafts = (txn, parties) => {
  const {account, date, reference, narration} = txn;
  const isReceipt = isMoneyIn(txn);
  const party = findNamedParty(narration, parties);
  const values = {amount: toDecimal(txn.amount).abs().toFixed(), date, reference, narration};
  const drafts = [
    {
      refType: 'journal',
      label: 'Add as transfer',
      icon: 'bank-transfer',
      isLikely: CASH_PATTERN.test(narration),
      initialValues: {
        ...values,
        from_account: isReceipt ? 'cash' : account,
        to_account: isReceipt ? account : 'cash',
      },
    },
    {
      refType: 'payment',
      label: isReceipt ? 'Add as receipt' : 'Add as payment',
      icon: 'cash-multiple',
      isLikely: isReceipt || Boolean(party),
      initialValues: {
        ...values,
        account,
        direction: isReceipt ? 'in' : 'out',
        mode: inferPaymentMode(txn),
        party_id: party?.id ?? null,
      },
    },
    !isReceipt && {
      refType: 'expense',
      label: 'Add as expense',
      icon: 'receipt-text-outline',
      isLikely: true,
      initialValues: {
        ...values,
        payment_account: account,
        ...(BANK_CHARGE_PATTERN.test(narration) && {account: 'bank_charges'}),
      },
    },
  ];
  return sortRecords(drafts.filter(Boolean), draft => !draft.isLikely);
};

const LINE_BUILDERS = {
  journal: journal => journal.lines,
  payment: ({account, amount, direction}) => [
    {account, [direction === 'in' ? 'debit' : 'credit']: amount},
  ],
  expense: ({payment_account, total, tds}) => [
    {account: payment_account, debit: tds, credit: total},
  ],
};

/** Returns whether `record` moves the amount of `txn` through its account. */
export const isRecordOfTxn = (refType, record, txn) => {
  const lines = LINE_BUILDERS[refType](record).filter(line => line.account === txn.account);
  return sumDecimals(lines.map(line => toDecimal(line.debit).minus(toDecimal(line.credit)))).eq(
    txn.amount,
  );
};
