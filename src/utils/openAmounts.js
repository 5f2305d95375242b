import {formatVoucherNumber} from './accounts';
import {findMinimum, parseDecimal, toDecimal} from './decimal';
import {DOCUMENT_KINDS, SETTLED_KINDS} from './documentKinds';
import {getOutstandingAmount, getTotalAfterTds, hasAmounts, isIssued} from './documents';
import {sumAllocations} from './payments';

// An open amount is one view of what can be settled: an invoice, bill or note, or the open item of
// a payment, expense or journal line. `sign` is 1 for a debit to the party and -1 for a credit.

const DEBIT_KINDS = ['INVOICE', 'DEBIT_NOTE'];

const OPEN_ITEM_APPEARANCES = {
  payment: {label: 'Payment', icon: 'cash-multiple'},
  expense: {label: 'Expense', icon: 'wallet-outline'},
  journal: {label: 'Journal', icon: 'book-edit-outline'},
};

const pickSharedFields = record => ({
  record,
  id: record.id,
  party_id: record.party_id,
  branch_id: record.branch_id,
  number: formatVoucherNumber(record),
  date: record.date,
  due_date: record.due_date,
});

export const isSettleable = document =>
  SETTLED_KINDS.has(document.kind) && isIssued(document) && hasAmounts(document);

export const convertDocument = document => {
  const {label, icon, side} = DOCUMENT_KINDS[document.kind];
  return {
    ...pickSharedFields(document),
    label,
    icon,
    reference: document.supplier_bill_number,
    ref_type: 'document',
    ref_id: document.id,
    account: side === 'sales' ? 'receivable' : 'payable',
    sign: DEBIT_KINDS.includes(document.kind) ? 1 : -1,
    total: getTotalAfterTds(document),
    outstanding: getOutstandingAmount(document),
  };
};

export const convertOpenItem = openItem => ({
  ...pickSharedFields(openItem),
  ...OPEN_ITEM_APPEARANCES[openItem.ref_type],
  reference: openItem.reference,
  ref_type: openItem.ref_type,
  ref_id: openItem.ref_id,
  account: openItem.account,
  sign: toDecimal(openItem.amount).gt(0) ? 1 : -1,
  total: toDecimal(openItem.amount).abs(),
  outstanding: toDecimal(openItem.open_amount).abs(),
});

/** True for what money settles, such as an invoice. False for an advance, a note or other credit. */
export const isDebt = ({account, sign}) => (account === 'receivable' ? sign > 0 : sign < 0);

const distributeAmount = (amount, targets) => {
  let remainder = amount;
  const allocations = [];
  for (const target of targets) {
    if (remainder.gt(0)) {
      allocations.push({
        target,
        amount: findMinimum(remainder, target.outstanding),
      });
      remainder = remainder.minus(target.outstanding);
    }
  }
  return allocations;
};

/**
 * Returns the `{target, amount}` list that a form's values describe. `targets` are oldest first.
 * In the 'manual' mode, chosen targets with no typed amount share what the typed amounts leave.
 */
export const planAllocations = (availableAmount, targets, {allocation_mode, allocations}) => {
  if (allocation_mode !== 'manual') {
    return allocation_mode === 'oldest_first' ? distributeAmount(availableAmount, targets) : [];
  }
  const amountsById = new Map(allocations.map(line => [line.target_id, parseDecimal(line.amount)]));
  const chosenTargets = targets.filter(target => amountsById.has(target.id));
  const typedAllocations = chosenTargets
    .map(target => ({target, amount: amountsById.get(target.id)}))
    .filter(({amount}) => amount);
  return [
    ...typedAllocations,
    ...distributeAmount(
      availableAmount.minus(sumAllocations(typedAllocations)),
      chosenTargets.filter(target => !amountsById.get(target.id)),
    ),
  ];
};
