import {buildRequest} from '../../services/api/requests';
import {
  adjustRecord,
  deleteRecord,
  insertRecord,
  updateRecord,
} from '../../services/sync/optimisticChanges';
import {formatVoucherNumber} from '../../utils/accounts';
import {formatDate} from '../../utils/dates';
import {toDecimal} from '../../utils/decimal';
import {formatMoney} from '../../utils/numberFormat';
import {sumNetPay} from '../../utils/payroll';
import {selectPayrollRun} from '../selectors/payroll';
import {buildReversalChanges, insertVoucher} from './vouchers';

/** @typedef {import('../../services/api/schema').components['schemas']} Schemas */

const RATE_ICON = 'percent-outline';

const addPaidAmount = (run, amount) =>
  adjustRecord('payroll_runs', run, {paid_amount: amount.toFixed()});

/** @param {Schemas['SalaryPaymentCreate']} fields Without `run_id` and `employee_ids`. */
export const createSalaryPayment = (run, payslips, fields) => {
  const amount = sumNetPay(payslips);
  const body = {...fields, run_id: run.id, employee_ids: payslips.map(row => row.employee_id)};
  return {
    request: buildRequest('POST', '/salary-payments', {body}),
    summary: {title: `Salaries: ${formatMoney(amount)}`, detail: run.name, icon: 'cash-multiple'},
    optimistic_changes: [
      insertVoucher('salary_payments', {...body, amount: amount.toFixed()}),
      addPaidAmount(run, amount),
    ],
  };
};

/** @param {Schemas['VoucherReversal']} body */
export const reverseSalaryPayment = (state, payment, body) => ({
  request: buildRequest('POST', '/salary-payments/{payment_id}/reverse', {
    params: {payment_id: payment.id},
    body,
  }),
  summary: {title: 'Salary payment reversed', detail: formatVoucherNumber(payment), icon: 'undo'},
  optimistic_changes: [
    ...buildReversalChanges(state, 'salary_payments', payment, body),
    addPaidAmount(selectPayrollRun(state, payment.run_id), toDecimal(payment.amount).neg()),
  ],
});

/** @param {Schemas['EmployeeAdvanceCreate']} body */
export const createEmployeeAdvance = (employee, body) => ({
  request: buildRequest('POST', '/employee-advances', {body}),
  summary: {
    title: `Advance: ${formatMoney(body.amount)}`,
    detail: employee.name,
    icon: 'hand-coin-outline',
  },
  optimistic_changes: [insertVoucher('employee_advances', {...body, recovered_amount: '0'})],
});

/** @param {Schemas['VoucherReversal']} body */
export const reverseEmployeeAdvance = (state, advance, body) => ({
  request: buildRequest('POST', '/employee-advances/{advance_id}/reverse', {
    params: {advance_id: advance.id},
    body,
  }),
  summary: {title: 'Advance reversed', detail: formatVoucherNumber(advance), icon: 'undo'},
  optimistic_changes: buildReversalChanges(state, 'employee_advances', advance, body),
});

const buildRateSummary = (title, rate) => ({
  title,
  detail: `From ${formatDate(rate.effective_from)}`,
  icon: RATE_ICON,
});

/** @param {Schemas['PayrollRateCreate']} body */
export const createPayrollRate = body => ({
  request: buildRequest('POST', '/payroll-rates', {body}),
  summary: buildRateSummary('New payroll rate', body),
  optimistic_changes: [insertRecord('payroll_rates', {...body, kind: body.terms.kind})],
});

/** @param {Schemas['PayrollRateUpdate']} body */
export const updatePayrollRate = (rate, body) => ({
  request: buildRequest('PATCH', '/payroll-rates/{rate_id}', {params: {rate_id: rate.id}, body}),
  summary: buildRateSummary('Payroll rate changed', rate),
  optimistic_changes: [updateRecord('payroll_rates', rate.id, body)],
});

export const deletePayrollRate = rate => ({
  request: buildRequest('DELETE', '/payroll-rates/{rate_id}', {params: {rate_id: rate.id}}),
  summary: buildRateSummary('Payroll rate removed', rate),
  optimistic_changes: [deleteRecord('payroll_rates', rate.id)],
});
