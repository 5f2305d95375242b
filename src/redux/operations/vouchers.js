import {insertRecord, updateRecord} from '../../services/sync/optimisticChanges';
import {toDecimal} from '../../utils/decimal';
import {selectVoucherOpenItems} from '../selectors/openAmounts';
import {adjustPartyBalance} from './parties';

// The optimistic changes that journals, payments, expenses and TDS deposits share.

export const insertVoucher = (entity, fields) =>
  insertRecord(entity, {
    number: '',
    status: 'posted',
    reversed_on: null,
    reversal_reason: '',
    ...fields,
  });

/** `debit` is negative for a credit. */
export const adjustPartyAccount = ({party_id, branch_id, account}, debit) =>
  adjustPartyBalance(party_id, branch_id, {
    [account]: (account === 'receivable' ? debit : debit.neg()).toFixed(),
  });

/** `line` is `{id, party_id, account, amount, due_date}`, with `amount` positive for a debit. */
export const buildOpenItem = (refType, voucher, line) => ({
  id: line.id,
  party_id: line.party_id,
  branch_id: voucher.branch_id,
  account: line.account,
  ref_type: refType,
  ref_id: voucher.id,
  number: '',
  reference: voucher.supplier_bill_number ?? voucher.reference,
  date: voucher.date,
  due_date: line.due_date ?? voucher.date,
  amount: line.amount.toFixed(),
  open_amount: line.amount.toFixed(),
});

export const buildOpenItemChanges = openItem => [
  insertRecord('open_items', openItem),
  adjustPartyAccount(openItem, toDecimal(openItem.amount)),
];

export const buildReversalChanges = (state, entity, voucher, {date, reason}) => [
  updateRecord(entity, voucher.id, {
    status: 'reversed',
    reversed_on: date,
    reversal_reason: reason,
  }),
  ...selectVoucherOpenItems(state, voucher.id).flatMap(openItem => [
    updateRecord('open_items', openItem.id, {open_amount: '0'}),
    adjustPartyAccount(openItem, toDecimal(openItem.amount).neg()),
  ]),
];
