import {formatAmountInWords} from '../../../utils/amountInWords';
import {listTotalRows} from '../../../utils/documentLabels';
import {getOutstandingAmount, getTotalAfterTds} from '../../../utils/documents';
import {formatMoney} from '../../../utils/numberFormat';
import {renderQrCode} from '../codes';
import {html} from '../html';
import {renderFact} from './headings';

const UPI_QR_SIZE_MM = 28;
const PAYABLE_KINDS = ['QUOTE', 'SO', 'INVOICE'];

export const buildUpiLink = (company, amount, note) => {
  const parameters = {
    pa: company.upi_id,
    pn: company.name,
    am: amount.toFixed(2),
    cu: 'INR',
    tn: note,
  };
  const query = Object.entries(parameters).map(
    ([name, value]) => `${name}=${encodeURIComponent(value).replaceAll('%40', '@')}`,
  );
  return `upi://pay?${query.join('&')}`;
};

const renderPaymentDetails = ({document, company}, isFinal) => {
  const amount = getOutstandingAmount(document);
  const hasQrCode =
    isFinal && document.kind === 'INVOICE' && Boolean(company.upi_id) && amount.gt(0);
  const lines = [
    company.bank_name,
    company.bank_account_number && `Account ${company.bank_account_number}`,
    company.bank_ifsc && `IFSC ${company.bank_ifsc}`,
    company.upi_id && `UPI ${company.upi_id}`,
    hasQrCode && `Scan to pay ${formatMoney(amount)}`,
  ].filter(Boolean);
  return (
    lines.length > 0 &&
    html`<section class="beside-code">
      ${hasQrCode && renderQrCode(buildUpiLink(company, amount, document.number), UPI_QR_SIZE_MM)}
      <div>
        <h3>Pay to</h3>
        ${lines.map(line => html`<p>${line}</p>`)}
      </div>
    </section>`
  );
};

const listTdsRows = ({total, tds}) =>
  Number(tds) > 0
    ? [
        {label: 'Less TDS', value: formatMoney(tds)},
        {label: 'Payable', value: formatMoney(getTotalAfterTds({total, tds}))},
      ]
    : [];

/** Only an invoice that `isFinal` carries the QR code that asks for payment. */
export const renderTotals = (context, isFinal) => {
  const {document} = context;
  const isPayable = PAYABLE_KINDS.includes(document.kind) && document.status !== 'cancelled';
  return html`<section class="columns">
    <div>
      <h3>Amount in words</h3>
      <p><b>${formatAmountInWords(document.total)}</b></p>
      ${isPayable && renderPaymentDetails(context, isFinal)}
    </div>
    <div class="facts totals">
      ${listTotalRows(document).map(renderFact)}
      <p class="fact grand-total"><span>Total</span><span>${formatMoney(document.total)}</span></p>
      ${listTdsRows(document).map(renderFact)}
    </div>
  </section>`;
};

const renderTextBlock = (heading, text) =>
  text &&
  html`<h3>${heading}</h3>
    <p class="multiline">${text}</p>`;

const RECEIVER_SIGNATURE = html`<div class="signature">
  <p><b>Received the goods above</b></p>
  <p class="secondary">Receiver's signature and date</p>
</div>`;

export const renderSignature = ({document, company}) =>
  html`<section class="columns">
    <div>
      ${renderTextBlock('Terms and conditions', document.terms)}${renderTextBlock('Notes', document.notes)}
    </div>
    ${document.kind === 'DELIVERY_CHALLAN' && RECEIVER_SIGNATURE}
    <div class="facts signature">
      <p><b>For ${company.name}</b></p>
      <p class="secondary">Authorised signatory</p>
    </div>
  </section>`;
