import {colors} from '../../theme';
import {isReversed} from '../../utils/accounts';
import {formatAmountInWords} from '../../utils/amountInWords';
import {formatDate} from '../../utils/dates';
import {toDecimal} from '../../utils/decimal';
import {formatMoney} from '../../utils/numberFormat';
import {
  PAYMENT_DIRECTIONS,
  formatPaymentMode,
  getTargetId,
  getUnallocatedAmount,
} from '../../utils/payments';
import {formatAddress, joinDetails} from '../../utils/text';
import {html} from './html';
import {renderLetterhead, renderPage} from './page';
import {renderTable} from './table';

const WORDING = {
  in: {title: 'Payment receipt', partyLabel: 'Received with thanks from'},
  out: {title: 'Payment advice', partyLabel: 'Paid to'},
};

const STYLES = `
  .sum { padding: 12px; border-radius: 8px; background: ${colors.page}; }
  .reversed { color: ${colors.danger}; font-size: 13px; font-weight: 700; }
  .signature { margin-top: 24px; text-align: right; }
  .signature p + p { margin-top: 36px; }
`;

const renderSettlementTable = (payment, getReference) => {
  const rows = [
    ...payment.allocations.map(line => ({
      label: joinDetails(getReference(getTargetId(line)), line.number),
      amount: line.amount,
    })),
    {label: 'On account', amount: getUnallocatedAmount(payment)},
    {label: 'Less TDS deducted', amount: toDecimal(payment.tds).neg()},
    {label: 'Less discount', amount: toDecimal(payment.discount).neg()},
  ].filter(row => !toDecimal(row.amount).eq(0));
  const columns = [
    {
      label: 'Set against',
      className: 'text',
      getValue: row => row.label,
      total: PAYMENT_DIRECTIONS[payment.direction].label,
    },
    {label: 'Amount', getValue: row => formatMoney(row.amount), total: formatMoney(payment.amount)},
  ];
  return renderTable(columns, rows);
};

/** Returns the argument of `sharePdf`. `getReference(targetId)` gives the party's bill number. */
export const buildPaymentPdf = ({payment, party, company, branch, getReference}) => {
  const {title, partyLabel} = WORDING[payment.direction];
  const number = payment.number || 'Provisional: not numbered yet';
  const details = html`<p><b>${number}</b></p>
    <p>${formatDate(payment.date)}</p>`;
  const reversal =
    isReversed(payment) &&
    `Reversed on ${formatDate(payment.reversed_on)}: ${payment.reversal_reason}`;
  const body = html`${renderLetterhead({company, branch, title, details})}
    ${reversal && html`<section class="reversed">${reversal}</section>`}
    <section class="columns">
      <div>
        <h3>${partyLabel}</h3>
        <p><b>${party.name}</b></p>
        <p>${formatAddress(party)}</p>
        <p>${party.gstin && `GSTIN ${party.gstin}`}</p>
      </div>
      <div>
        <h3>Paid by</h3>
        <p>${joinDetails(formatPaymentMode(payment.mode), payment.reference)}</p>
        <p class="secondary">
          ${payment.mode === 'cheque' && 'Subject to the cheque being cleared.'}
        </p>
      </div>
    </section>
    <section class="sum">
      <h2>${formatMoney(payment.amount)}</h2>
      <p>${formatAmountInWords(payment.amount)}</p>
    </section>
    ${!reversal && renderSettlementTable(payment, getReference)}
    <section class="signature">
      <p>For <b>${company.name}</b></p>
      <p class="secondary">Authorised signatory</p>
    </section>`;
  return {
    fileName: `${title} ${payment.number}`.trim(),
    html: renderPage({title, body, styles: STYLES}),
  };
};
