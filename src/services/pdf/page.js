import {colors} from '../../theme';
import {formatState} from '../../utils/documentLabels';
import {formatAddress, formatPhone, joinDetails} from '../../utils/text';
import {html, trustMarkup} from './html';

const BASE_STYLES = `
  @page { margin: 12mm; }
  * { box-sizing: border-box; }
  body { margin: 0; color: ${colors.text}; font: 10.5px/1.45 Roboto, -apple-system, 'Noto Sans', sans-serif;
    overflow-wrap: break-word; -webkit-print-color-adjust: exact; }
  h1, h2, h3, p { margin: 0; }
  h1, h2 { font-size: 18px; line-height: 1.25; }
  h3 { color: ${colors.secondaryText}; font-size: 9px; letter-spacing: 0.06em; text-transform: uppercase; }
  header { display: flex; justify-content: space-between; gap: 24px; padding-bottom: 10px;
    border-bottom: 2px solid ${colors.primary}; }
  header > :last-child { flex-shrink: 0; max-width: 50%; text-align: right; }
  section, table { margin-top: 12px; }
  section, tr { break-inside: avoid; }
  table { width: 100%; border-collapse: collapse; }
  th, td { padding: 5px 6px; border-bottom: 1px solid ${colors.border}; text-align: left; vertical-align: top; }
  th { background: ${colors.page}; font-size: 9.5px; }
  .logo { display: block; max-width: 160px; max-height: 48px; margin-bottom: 6px; }
  .columns { display: flex; gap: 24px; }
  .columns > * { flex: 1; min-width: 0; }
  .amount { text-align: right; white-space: nowrap; font-variant-numeric: tabular-nums; }
  .secondary { color: ${colors.secondaryText}; }
  .total td { border-top: 1px solid ${colors.primary}; font-weight: 700; }
  .signatures { margin-top: 56px; }
  .signatures p { padding-top: 4px; border-top: 1px solid; }
`;

const MAX_COPY_PAGE_COUNT = 200;

/**
 * CSS has only the file's page count, and no arithmetic on it. The copies are equally long, so a
 * counter style maps that count to the page count of one copy.
 */
const buildFooterStyle = (label, copyCount) => {
  // `label` can be a user's text, so only characters that are inert in a CSS string stay.
  const inertLabel = label.replace(/[^\w/# \u00A0-\uFFFF-]/g, '');
  const buildFooter = (pageCounter, totalCounter) => `
    @bottom-right { color: ${colors.secondaryText}; font: 9px sans-serif;
      content: '${inertLabel} · Page ' counter(${pageCounter}) ' of ' counter(${totalCounter}); }`;
  if (copyCount === 1) {
    return `@page { ${buildFooter('page', 'pages')} }`;
  }
  const symbols = Array.from(
    {length: MAX_COPY_PAGE_COUNT * copyCount},
    (_, index) => `'${Math.ceil((index + 1) / copyCount)}'`,
  );
  const copyStyles = Array.from(
    {length: copyCount},
    (_, index) => `
      article:nth-of-type(${index + 1}) { page: copy${index}; }
      @page copy${index} { counter-increment: copy${index}; ${buildFooter(`copy${index}`, 'pages, per-copy')} }`,
  );
  return `@counter-style per-copy { system: fixed; symbols: ${symbols.join(' ')}; } ${copyStyles.join('')}`;
};

/**
 * Returns a complete HTML document for `adapters.files.sharePdf`. `body` is `html` markup. With
 * `footerLabel`, each page ends in that label and its page number. With `copyCount`, `body` has
 * one `<article>` for each copy, and each copy numbers its own pages.
 */
export const renderPage = ({title, body, styles = '', footerLabel, copyCount = 1}) =>
  String(
    html`<!doctype html>
      <html lang="en">
        <head>
          <meta charset="utf-8" />
          <meta
            http-equiv="Content-Security-Policy"
            content="default-src 'none'; style-src 'unsafe-inline'; img-src data:" />
          <title>${title}</title>
          <style>
            ${trustMarkup(BASE_STYLES + styles + (footerLabel ? buildFooterStyle(footerLabel, copyCount) : ''))}
          </style>
        </head>
        <body>
          ${body}
        </body>
      </html>`,
  );

/** A branch without an address prints that of `company`, with its own state. */
export const getBranchAddress = (company, branch) => ({
  ...(branch?.address ? branch : company),
  state_code: (branch ?? company).state_code,
});

/** The heading of every PDF. With `branch`, it shows that branch's address and GSTIN. */
export const renderLetterhead = ({company, branch, title, details}) => {
  const {gstin, state_code} = branch ?? company;
  return html`<header>
    <div>
      ${company.logo && html`<img class="logo" src="${company.logo}" alt="" />`}
      <h1>${company.name}</h1>
      <p>${formatAddress(getBranchAddress(company, branch))}</p>
      <p>${joinDetails(gstin && `GSTIN ${gstin}`, formatState(state_code))}</p>
      <p class="secondary">${joinDetails(formatPhone(company.phone), company.email)}</p>
    </div>
    <div>
      <h2>${title}</h2>
      ${details}
    </div>
  </header>`;
};
