import {colors} from '../../theme';
import {formatAmountInWords} from '../../utils/amountInWords';
import {formatDate} from '../../utils/dates';
import {formatMoney} from '../../utils/numberFormat';
import {
  formatPayMonth,
  isDraft,
  listDeductions,
  listEmployerShares,
  listWorkFigures,
  sumDeductions,
} from '../../utils/payroll';
import {joinDetails} from '../../utils/text';
import {html} from './html';
import {renderLetterhead, renderPage} from './page';
import {renderTable} from './table';

const STYLES = `
  .net { padding: 12px; border-radius: 8px; background: ${colors.page}; }
  .facts { display: grid; grid-template-columns: repeat(4, minmax(0, 1fr)); gap: 8px 24px; }
  .columns table { margin-top: 0; }
`;

const renderFact = ({label, value}) =>
  value
    ? html`<div>
        <h3>${label}</h3>
        <p>${value}</p>
      </div>`
    : null;

const renderAmountTable = (heading, lines, total) => {
  const columns = [
    {label: heading, className: 'text', getValue: line => line.name, total: 'Total'},
    {label: 'Amount', getValue: line => formatMoney(line.amount), total: formatMoney(total)},
  ];
  return html`<div>${renderTable(columns, lines)}</div>`;
};

const listFacts = payslip => [
  {label: 'Joined', value: formatDate(payslip.doj)},
  {label: 'UAN', value: payslip.uan},
  {label: 'ESI number', value: payslip.esi_number},
  {label: 'PAN', value: payslip.pan},
  {label: 'Bank account ending', value: payslip.bank_account_suffix},
  ...listWorkFigures(payslip),
];

/** Returns the argument of `sharePdf`. */
export const buildPayslipPdf = ({payslip, company, branch}) => {
  const title = isDraft(payslip) ? 'Draft payslip' : 'Payslip';
  const month = formatPayMonth(payslip.month);
  const employerShares = joinDetails(
    ...listEmployerShares(payslip).map(({name, amount}) => `${name} ${formatMoney(amount)}`),
  );
  const body = html`${renderLetterhead({company, branch, title, details: html`<p><b>${month}</b></p>`})}
    <section>
      <h2>${payslip.employee_name}</h2>
      <p>${joinDetails(payslip.employee_code, payslip.designation, payslip.department)}</p>
    </section>
    <section class="facts">${listFacts(payslip).map(renderFact)}</section>
    <section class="columns">
      ${renderAmountTable('Earnings', payslip.earnings, payslip.gross)}
      ${renderAmountTable('Deductions', listDeductions(payslip), sumDeductions(payslip))}
    </section>
    <section class="net">
      <h3>Net pay</h3>
      <h2>${formatMoney(payslip.net)}</h2>
      <p>${formatAmountInWords(payslip.net)}</p>
    </section>
    <section class="secondary">
      <p>${employerShares && `Paid by the employer besides: ${employerShares}`}</p>
      <p>This payslip is computer generated and needs no signature.</p>
    </section>`;
  return {
    fileName: `${title} ${payslip.employee_code} ${month}`,
    html: renderPage({title, body, styles: STYLES}),
  };
};
