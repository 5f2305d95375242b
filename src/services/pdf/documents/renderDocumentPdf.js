import {colors} from '../../../theme';
import {formatDate} from '../../../utils/dates';
import {SETTLED_KINDS} from '../../../utils/documentKinds';
import {PENDING_NUMBER, hasAmounts, isIssued, isUnregisteredSale} from '../../../utils/documents';
import {html} from '../html';
import {renderLetterhead, renderPage} from '../page';
import {
  getPdfTitle,
  isTaxInvoice,
  renderEInvoice,
  renderEndorsement,
  renderParties,
} from './headings';
import {renderSignature, renderTotals} from './summary';
import {renderHsnSummary, renderLineTable} from './tables';

export const CHALLAN_COPY_LABELS = [
  'Original for consignee',
  'Duplicate for transporter',
  'Triplicate for consigner',
];

export const DOCUMENT_STYLES = `
  article + article { break-before: page; }
  /* Wider than any copy label, so that every copy breaks its pages alike. */
  article > header > :last-child { min-width: 140px; }
  .name { font-size: 12px; font-weight: 700; }
  .code { white-space: nowrap; }
  .description { width: 42%; overflow-wrap: anywhere; }
  .columns > .facts { flex: 0 0 38%; }
  .fact { display: flex; justify-content: space-between; gap: 12px; text-align: right; }
  .fact > :first-child { white-space: nowrap; }
  .totals .fact { padding: 2px 6px; }
  .totals .grand-total { margin: 4px 0; padding: 6px; border-radius: 4px; background: ${colors.primary};
    color: ${colors.onDark}; font-size: 13px; font-weight: 700; }
  .banner { padding: 5px 8px; border: 1px solid; font-weight: 700; text-align: center; text-transform: uppercase; }
  .beside-code { display: flex; align-items: center; gap: 8px; }
  .multiline { margin-bottom: 8px; white-space: pre-line; }
  .signature { display: flex; flex-direction: column; justify-content: space-between; text-align: right; }
  .signature > :last-child { margin-top: 40px; }
  .mark { color: ${colors.danger}; }
  .watermark { position: fixed; top: 40%; width: 100%; color: ${colors.danger}; font-size: 96px; font-weight: 700;
    opacity: 0.1; text-align: center; text-transform: uppercase; transform: rotate(-30deg); }
`;

/** Returns the labels of the copies that CGST rules 48 and 55 ask for, or one blank label. */
export const listCopyLabels = document => {
  if (isTaxInvoice(document)) {
    return document.lines.every(line => line.is_service)
      ? ['Original for recipient', 'Duplicate for supplier']
      : ['Original for recipient', 'Duplicate for transporter', 'Triplicate for supplier'];
  }
  return ['DELIVERY_CHALLAN', 'TRANSFER'].includes(document.kind) ? CHALLAN_COPY_LABELS : [''];
};

/** A document that has no number yet is a draft, because the server may still refuse it. */
const findMark = document => {
  if (document.status === 'cancelled') {
    return {word: 'Cancelled', banner: 'Cancelled: this document has no effect'};
  }
  return isIssued(document) && document.number !== PENDING_NUMBER
    ? null
    : {word: 'Draft', banner: 'Draft: not yet issued'};
};

const renderCopy = (context, copyLabel, mark) => {
  const {document, company, branch} = context;
  const showsPrices = hasAmounts(document) && document.kind !== 'REQUISITION';
  const hasHsnSummary =
    showsPrices &&
    !document.is_opening &&
    !isUnregisteredSale(document) &&
    (SETTLED_KINDS.has(document.kind) || isTaxInvoice(document));
  const letterhead = renderLetterhead({
    company,
    branch: {...branch, gstin: document.branch_gstin},
    title: getPdfTitle(document),
    details: html`<p class="name">${document.number}</p>
      <p>${formatDate(document.date)}</p>
      <p class="secondary">${copyLabel}</p>`,
  });
  const sections = [
    letterhead,
    mark && html`<section class="banner mark">${mark.banner}</section>`,
    !isUnregisteredSale(document) && renderEndorsement(document),
    renderParties(context),
    renderEInvoice(document),
    renderLineTable(document, showsPrices, context.lineCustomValues),
    showsPrices && renderTotals(context, !mark),
    hasHsnSummary && renderHsnSummary(document),
    renderSignature(context),
  ];
  return html`<article>${sections}</article>`;
};

/**
 * Returns the A4 page of any kind of document, once for each of `copyLabels`. `context` is
 * `{document, company, branch, fromLocation, toLocation, sources, customValues, lineCustomValues}`.
 */
export const renderDocumentPdf = (context, copyLabels) => {
  const {document} = context;
  const mark = findMark(document);
  const watermark = mark && html`<div class="watermark">${mark.word}</div>`;
  return renderPage({
    title: `${getPdfTitle(document)} ${document.number}`,
    footerLabel: document.number,
    copyCount: copyLabels.length,
    styles: DOCUMENT_STYLES,
    body: [watermark, copyLabels.map(label => renderCopy(context, label, mark))],
  });
};
