import {createSelector} from '@reduxjs/toolkit';
import {sortDescending, sortRecords} from '../../utils/collections';
import {getAdvanceBalance, isDraft} from '../../utils/payroll';
import {createRecordSelectors} from './records';
import {createVoucherSelectors} from './vouchers';

const runs = createRecordSelectors('payroll_runs');
const payslips = createRecordSelectors('payslips');
const adjustments = createRecordSelectors('payslip_adjustments');
const arrears = createRecordSelectors('pay_arrears');
const rates = createRecordSelectors('payroll_rates');
const payments = createVoucherSelectors('salary_payments');
const advances = createVoucherSelectors('employee_advances');

const selectIdArgument = (_, id) => id;

export const selectPayrollRun = runs.selectById;
export const selectPayslip = payslips.selectById;
export const selectPayslipAdjustment = adjustments.selectById;
export const selectPayrollRate = rates.selectById;
export const selectSalaryPayment = payments.selectById;
export const selectEmployeeAdvance = advances.selectById;
export const selectEmployeeAdvances = advances.selectNewestFirst;

export const selectPayrollRuns = createSelector([runs.selectAll], allRuns =>
  sortDescending(allRuns, run => run.month),
);

export const selectRunPayslips = createSelector(
  [payslips.selectAll, selectIdArgument],
  (allPayslips, runId) =>
    sortRecords(
      allPayslips.filter(payslip => payslip.run_id === runId),
      payslip => payslip.employee_name.toLowerCase(),
    ),
);

/** Selects one employee's finalised payslips, newest first. */
export const selectEmployeePayslips = createSelector(
  [payslips.selectAll, selectIdArgument],
  (allPayslips, employeeId) =>
    sortDescending(
      allPayslips.filter(payslip => payslip.employee_id === employeeId && !isDraft(payslip)),
      payslip => payslip.month,
    ),
);

export const selectRunPayments = createSelector(
  [payments.selectNewestFirst, selectIdArgument],
  (allPayments, runId) => allPayments.filter(payment => payment.run_id === runId),
);

export const selectOutstandingAdvances = createSelector(
  [selectEmployeeAdvances, selectIdArgument],
  (allAdvances, employeeId) =>
    allAdvances.filter(
      advance => advance.employee_id === employeeId && getAdvanceBalance(advance).gt(0),
    ),
);

/** Selects the oldest month first. */
export const selectUnpaidArrears = createSelector(
  [arrears.selectAll, selectIdArgument],
  (allArrears, employeeId) =>
    sortRecords(
      allArrears.filter(arrear => arrear.employee_id === employeeId && !arrear.paid_month),
      arrear => arrear.month,
    ),
);

export const selectHasPfArrears = (state, run) =>
  arrears.selectAll(state).some(arrear => arrear.paid_month === run.month && Number(arrear.pf) > 0);

/** Selects the rates, latest date first. */
export const selectPayrollRates = createSelector([rates.selectAll], allRates =>
  sortDescending(allRates, rate => rate.effective_from),
);
