import {isReversed} from '../../utils/accounts';
import {formatDate} from '../../utils/dates';
import {sumDecimals} from '../../utils/decimal';
import {formatState} from '../../utils/documentLabels';
import {CHARGE_UNIT} from '../../utils/documents';
import {formatMoney} from '../../utils/numberFormat';
import {renderAddress, renderEInvoice, renderFact} from './documents/headings';
import {DOCUMENT_STYLES} from './documents/renderDocumentPdf';
import {renderSignature} from './documents/summary';
import {renderHsnSummary, renderLineTable} from './documents/tables';
import {html} from './html';
import {renderLetterhead, renderPage} from './page';

const TITLE = 'Self-invoice';

const listFacts = bill => [
  {label: 'Place of supply', value: formatState(bill.place_of_supply)},
  {label: 'Reverse charge', value: 'Yes'},
  {label: 'Entered as', value: bill.number},
  {label: 'Taxable value', value: formatMoney(bill.subtotal)},
  {label: 'GST payable by us', value: formatMoney(sumDecimals([bill.cgst, bill.sgst, bill.igst]))},
];

/** Returns the argument of `sharePdf` for a purchase bill with a `self_invoice_number`. */
export const buildSelfInvoicePdf = ({bill, company, branch}) => {
  const title = `${TITLE} ${bill.self_invoice_number}`;
  const body = [
    renderLetterhead({
      company,
      branch: {...branch, gstin: bill.branch_gstin},
      title: TITLE,
      details: html`<p class="name">${bill.self_invoice_number}</p>
        <p>${formatDate(bill.date)}</p>
        <p class="secondary">Under section 31(3)(f) of the CGST Act</p>`,
    }),
    bill.status === 'cancelled' && html`<section class="banner mark">Cancelled</section>`,
    html`<section class="columns">
      ${renderAddress('Unregistered supplier', bill.party_name, bill.billing_address)}
      <div class="facts">${listFacts(bill).map(renderFact)}</div>
    </section>`,
    renderEInvoice(bill),
    renderLineTable(bill, true),
    renderHsnSummary(bill),
    renderSignature({document: bill, company}),
  ];
  return {
    fileName: title,
    html: renderPage({title, body, styles: DOCUMENT_STYLES, footerLabel: bill.self_invoice_number}),
  };
};

/** Returns `expense` as the one-line `bill` that `buildSelfInvoicePdf` reads. */
export const convertExpenseToBill = (expense, accountName, party) => ({
  ...expense,
  status: isReversed(expense) ? 'cancelled' : 'approved',
  party_name: expense.supplier_name,
  billing_address: party ?? {state_code: expense.supplier_state_code},
  is_inter_state: Number(expense.igst) > 0,
  subtotal: expense.taxable,
  lines: [{...expense, name: accountName, qty: 1, uom: CHARGE_UNIT, rate: expense.taxable}],
});
