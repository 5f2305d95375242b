import {MAX_QR_BYTE_COUNT} from '../../../utils/codeSymbols';
import {formatDate} from '../../../utils/dates';
import {DOCUMENT_KINDS} from '../../../utils/documentKinds';
import {formatState, listDocumentReferences} from '../../../utils/documentLabels';
import {isTaxed} from '../../../utils/documentTotals';
import {hasAmounts} from '../../../utils/documents';
import {formatAddress} from '../../../utils/text';
import {renderQrCode} from '../codes';
import {html} from '../html';
import {getBranchAddress} from '../page';

const SIGNED_QR_SIZE_MM = 42;

// CGST rule 46 prescribes this wording.
const ZERO_RATED_SUPPLIES = {
  overseas: 'Supply meant for export',
  sez: 'Supply to SEZ unit or SEZ developer for authorised operations',
};

/** A transfer between two GSTINs is a supply. A copy without its amounts is no tax invoice. */
export const isTaxInvoice = document =>
  document.kind === 'INVOICE' ||
  (document.kind === 'TRANSFER' && isTaxed(document) && hasAmounts(document));

export const getPdfTitle = document => {
  if (!isTaxInvoice(document)) {
    const transferTitle = isTaxed(document) ? 'Packing list' : 'Transfer challan';
    return document.kind === 'TRANSFER' ? transferTitle : DOCUMENT_KINDS[document.kind].label;
  }
  if (!document.branch_gstin) {
    return 'Invoice';
  }
  return document.lines.some(line => line.gst_treatment === 'taxable')
    ? 'Tax invoice'
    : 'Bill of supply';
};

export const renderEndorsement = ({kind, gst_category, is_under_lut}) => {
  const taxTerms = is_under_lut
    ? 'under bond or letter of undertaking without payment of integrated tax'
    : 'on payment of integrated tax';
  return (
    kind === 'INVOICE' &&
    gst_category in ZERO_RATED_SUPPLIES &&
    html`<section class="banner">${ZERO_RATED_SUPPLIES[gst_category]} ${taxTerms}</section>`
  );
};

export const renderAddress = (heading, name, address, gstin) =>
  html`<div>
    <h3>${heading}</h3>
    <p class="name">${name}</p>
    <p>${formatAddress(address)}</p>
    <p>${formatState(address.state_code)}</p>
    ${gstin && html`<p>GSTIN <b>${gstin}</b></p>`}
  </div>`;

const renderAddresses = ({document, company, branch, toLocation}) => {
  const {kind, party_name, party_gstin, billing_address, shipping_address} = document;
  const isPurchase = DOCUMENT_KINDS[kind].side === 'purchase';
  const sharesCompanyAddress =
    kind === 'TRANSFER' &&
    !billing_address?.address &&
    document.party_state_code === company.state_code;
  const saleHeading = isTaxInvoice(document) ? 'Bill to' : 'To';
  return [
    billing_address &&
      renderAddress(
        isPurchase ? 'Supplier' : saleHeading,
        kind === 'TRANSFER' ? `${company.name}, ${party_name}` : party_name,
        sharesCompanyAddress ? company : billing_address,
        party_gstin,
      ),
    shipping_address &&
      renderAddress('Ship to', shipping_address.label || party_name, shipping_address),
    (kind === 'PO' || kind === 'REQUISITION') &&
      renderAddress(
        'Deliver to',
        `${toLocation.name}, ${branch.name}`,
        getBranchAddress(company, branch),
      ),
  ];
};

const listFacts = ({document, fromLocation, toLocation, sources, customValues = []}) =>
  [
    document.billing_address && {
      label: 'Place of supply',
      value: formatState(document.place_of_supply),
    },
    (isTaxInvoice(document) || document.is_reverse_charge) && {
      label: 'Reverse charge',
      value: document.is_reverse_charge ? 'Yes' : 'No',
    },
    document.kind === 'TRANSFER' && {
      label: 'Locations',
      value: `${fromLocation.name} to ${toLocation.name}`,
    },
    ...sources.map(source => ({
      label: DOCUMENT_KINDS[source.kind].label,
      value: `${source.number} · ${formatDate(source.date)}`,
    })),
    ...listDocumentReferences(document),
    ...customValues,
  ].filter(Boolean);

export const renderFact = ({label, value}) =>
  html`<p class="fact"><span class="secondary">${label}</span><span>${value}</span></p>`;

export const renderParties = context =>
  html`<section class="columns">
    ${renderAddresses(context)}
    <div class="facts">${listFacts(context).map(renderFact)}</div>
  </section>`;

export const renderEInvoice = ({irn, signed_qr}) =>
  irn &&
  html`<section class="beside-code">
    ${signed_qr && signed_qr.length <= MAX_QR_BYTE_COUNT && renderQrCode(signed_qr, SIGNED_QR_SIZE_MM)}
    <div>
      <h3>Invoice reference number (IRN)</h3>
      <p>${irn}</p>
    </div>
  </section>`;
