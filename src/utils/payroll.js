import {isReversed} from './accounts';
import {formatDate, formatDuration} from './dates';
import {ZERO, sumDecimals, toDecimal} from './decimal';
import {formatNumber} from './numberFormat';

const DEDUCTION_LABELS = {
  pf: 'PF',
  esi: 'ESI',
  pt: 'Professional tax',
  tds: 'Income tax (TDS)',
  advance_recovery: 'Advance recovered',
};

const EMPLOYER_SHARE_LABELS = {employer_pf: 'Employer PF', employer_esi: 'Employer ESI'};

const listNonZeroAmounts = (record, labelsByField) =>
  Object.entries(labelsByField)
    .map(([field, name]) => ({name, amount: record[field]}))
    .filter(({amount}) => toDecimal(amount).gt(0));

/** Returns the `{name, amount}` lines of a payslip or a run. */
export const listDeductions = record => listNonZeroAmounts(record, DEDUCTION_LABELS);

export const listEmployerShares = record => listNonZeroAmounts(record, EMPLOYER_SHARE_LABELS);

export const sumDeductions = ({gross, net}) => toDecimal(gross).minus(net);

export const sumNetPay = payslips => sumDecimals(payslips.map(payslip => payslip.net));

/** "2026-12" becomes "December 2026". */
export const formatPayMonth = month => formatDate(`${month}-01`, 'MMMM YYYY');

export const isDraft = record => record.status === 'draft';

export const RUN_STAGES = [
  {label: 'Draft', tone: 'warning'},
  {label: 'Finalised', tone: 'info'},
  {label: 'Paid', tone: 'success'},
];

/** Returns an index into RUN_STAGES. */
export const getRunStageIndex = run => {
  if (isDraft(run)) {
    return 0;
  }
  return toDecimal(run.paid_amount).lt(run.net) ? 1 : 2;
};

export const getAdvanceBalance = advance =>
  isReversed(advance) ? ZERO : toDecimal(advance.amount).minus(advance.recovered_amount);

/** Returns the payslips that have a net amount and that no standing payment covers. */
export const listUnpaidPayslips = (payslips, payments) => {
  const paidEmployeeIds = new Set(
    payments.filter(payment => !isReversed(payment)).flatMap(payment => payment.employee_ids),
  );
  return payslips.filter(
    payslip => !paidEmployeeIds.has(payslip.employee_id) && toDecimal(payslip.net).gt(0),
  );
};

/** Returns the `{label, value}` figures of the work that a payslip pays for. */
export const listWorkFigures = payslip =>
  [
    {label: 'Paid days', value: `${formatNumber(payslip.paid_days)} of ${payslip.month_days}`},
    toDecimal(payslip.piece_qty).gt(0)
      ? {label: 'Pieces', value: formatNumber(payslip.piece_qty)}
      : {label: 'Unpaid days', value: formatNumber(payslip.unpaid_days)},
    payslip.overtime_minutes > 0 && {
      label: 'Overtime',
      value: formatDuration(payslip.overtime_minutes),
    },
  ].filter(Boolean);
