import {formatDate} from '../../utils/dates';
import {sumDecimals} from '../../utils/decimal';
import {formatState} from '../../utils/documentLabels';
import {
  describeSettlements,
  formatJobNumber,
  getMovedQty,
  isOutward,
  listChallanLines,
  listReturnDetails,
} from '../../utils/jobCards';
import {formatMoney, formatQuantity} from '../../utils/numberFormat';
import {joinDetails} from '../../utils/text';
import {renderBarcode} from './codes';
import {renderAddress, renderFact} from './documents/headings';
import {CHALLAN_COPY_LABELS, DOCUMENT_STYLES} from './documents/renderDocumentPdf';
import {html} from './html';
import {getBranchAddress, renderLetterhead, renderPage} from './page';
import {renderTable} from './table';

/** Only a receipt is rendered with a value that is hidden from the user or was not declared. */
const formatTaxableValue = value => (Number(value) > 0 ? formatMoney(value) : '');

const renderParties = ({card, challan, company, branch, party, linkedParty}) => {
  const ownAddress = getBranchAddress(company, branch);
  const partyAddress = {...party, state_code: challan.party_state_code};
  const ownSide = [company.name, ownAddress, challan.branch_gstin];
  const partySide = [card.party_name, partyAddress, challan.party_gstin];
  const [consigner, consignee] = challan.is_issued ? [ownSide, partySide] : [partySide, ownSide];
  const linkHeading = challan.kind === 'material' ? 'Dispatched from' : 'Sent on to';
  return html`<section class="columns">
    ${renderAddress('Consigner', ...consigner)} ${renderAddress('Consignee', ...consignee)}
    ${linkedParty && renderAddress(linkHeading, linkedParty.name, linkedParty, linkedParty.gstin)}
  </section>`;
};

const renderFacts = ({card, challan, branch, customValues = []}, lines) => {
  const [returnBy] = lines.flatMap(line => line.return_by ?? []).sort();
  const {party_challan_number, party_challan_date} = challan;
  const facts = [
    {label: 'Process', value: card.process},
    {label: 'Job card', value: joinDetails(formatJobNumber(card), card.work_order_number)},
    {
      label: 'Place of supply',
      value: formatState(challan.is_issued ? challan.party_state_code : branch.state_code),
    },
    {
      label: "Party's challan",
      value: joinDetails(
        party_challan_number,
        party_challan_date && formatDate(party_challan_date),
      ),
    },
    {label: 'Vehicle', value: challan.vehicle_number},
    {label: 'Transporter', value: challan.transport?.transporter_name},
    {label: 'E-way bill', value: challan.eway_bill_number},
    {label: 'GST time limit', value: returnBy && formatDate(returnBy)},
    ...customValues,
  ];
  return html`<section class="columns">
    <div>${facts.filter(fact => fact.value).map(renderFact)}</div>
    <div class="amount">${card.number && renderBarcode(card.number, 56, 12)}</div>
  </section>`;
};

const renderDescription = ({card, challan, itemsById}, line) => {
  const details =
    challan.kind === 'return'
      ? [
          ...listReturnDetails(line, itemsById).map(({label, value}) => `${label}: ${value}`),
          line.settlements.length > 0 && `Against ${describeSettlements(card, line)}`,
        ]
      : [challan.linked_card_id && `First sent on ${formatDate(line.original_challan_date)}`];
  return html`<b>${line.item_name}</b>
    <p class="secondary">
      ${joinDetails(line.batch_number && `Batch ${line.batch_number}`, ...details)}
    </p>`;
};

const renderLineTable = (context, lines) => {
  const columns = [
    {label: '#', className: 'code', getValue: (_, index) => index + 1},
    {
      label: 'Description of goods',
      className: 'description',
      getValue: line => renderDescription(context, line),
      total: 'Total',
    },
    {label: 'HSN', className: 'code', getValue: line => line.hsn},
    {label: 'Quantity', getValue: line => formatQuantity(getMovedQty(line), line.uom)},
    {
      label: 'Taxable value',
      getValue: line => formatTaxableValue(line.taxable_value),
      total: formatTaxableValue(sumDecimals(lines.map(line => line.taxable_value))),
    },
  ];
  return renderTable(columns, lines);
};

const renderCopy = (context, title, copyLabel) => {
  const {card, challan, company, branch} = context;
  const lines = listChallanLines(card, challan);
  const details = html`<p class="name">${formatJobNumber(challan)}</p>
    <p>${formatDate(challan.date)}</p>
    <p class="secondary">${copyLabel}</p>`;
  const purpose = challan.kind === 'material' ? 'sent for' : 'returned after';
  return html`<article>
    ${renderLetterhead({company, branch: {...branch, gstin: challan.branch_gstin}, title, details})}
    ${!challan.number && html`<section class="banner mark">Draft: not yet numbered</section>`}
    ${renderParties(context)} ${renderFacts(context, lines)} ${renderLineTable(context, lines)}
    <section>
      <p class="multiline">${challan.notes}</p>
      <p class="secondary">
        Goods of ${isOutward(card) ? company.name : card.party_name}, ${purpose} job work under
        section 143 of the CGST Act and rule 55. This movement is not a supply.
      </p>
    </section>
    <section class="columns signatures">
      <p>For ${card.party_name}</p>
      <p>For ${company.name}, authorised signatory</p>
    </section>
  </article>`;
};

/**
 * Returns a challan in the three copies of CGST rule 55, or a receipt in one. `context` is
 * `{card, challan, company, branch, party, linkedParty, itemsById, customValues}`.
 */
export const renderJobChallan = context => {
  const {challan} = context;
  const title = challan.is_issued ? 'Job work challan' : 'Job work receipt';
  const copyLabels = challan.is_issued ? CHALLAN_COPY_LABELS : [''];
  return renderPage({
    title: `${title} ${formatJobNumber(challan)}`,
    footerLabel: formatJobNumber(challan),
    copyCount: copyLabels.length,
    styles: DOCUMENT_STYLES,
    body: copyLabels.map(label => renderCopy(context, title, label)),
  });
};
