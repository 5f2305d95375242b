import {buildRequest} from '../../services/api/requests';
import {formatVoucherNumber} from '../../utils/accounts';
import {addDays} from '../../utils/dates';
import {toDecimal} from '../../utils/decimal';
import {calculateExpense} from '../../utils/expenses';
import {formatMoney} from '../../utils/numberFormat';
import {joinDetails} from '../../utils/text';
import {selectAccountByCode} from '../selectors/accounts';
import {selectBranch} from '../selectors/company';
import {selectParty} from '../selectors/parties';
import {buildOpenItem, buildOpenItemChanges, buildReversalChanges, insertVoucher} from './vouchers';

/** @typedef {import('../../services/api/schema').components['schemas']} Schemas */

const buildUnpaidItem = (expense, party) =>
  buildOpenItem('expense', expense, {
    id: expense.id,
    party_id: party.id,
    account: 'payable',
    amount: toDecimal(expense.total).neg(),
    due_date: addDays(expense.supplier_bill_date, party.credit_days),
  });

/**
 * Only the server computes TDS, so the pending record shows none.
 *
 * @param {Schemas['ExpenseCreate']} body
 */
export const createExpense = (state, body) => {
  const party = selectParty(state, body.party_id);
  const amounts = calculateExpense(body, selectBranch(state, body.branch_id), party);
  const expense = {...body, ...amounts, tds: '0', bank_txn_id: null};
  return {
    request: buildRequest('POST', '/expenses', {body}),
    summary: {
      title: `Expense: ${formatMoney(expense.total)}`,
      detail: joinDetails(selectAccountByCode(state, body.account).name, expense.supplier_name),
      icon: 'wallet-outline',
    },
    optimistic_changes: [
      insertVoucher('expenses', expense),
      ...(body.payment_account ? [] : buildOpenItemChanges(buildUnpaidItem(expense, party))),
    ],
  };
};

/** @param {Schemas['VoucherReversal']} body */
export const reverseExpense = (state, expense, body) => ({
  request: buildRequest('POST', '/expenses/{expense_id}/reverse', {
    params: {expense_id: expense.id},
    body,
  }),
  summary: {title: 'Expense reversed', detail: formatVoucherNumber(expense), icon: 'undo'},
  optimistic_changes: buildReversalChanges(state, 'expenses', expense, body),
});
