import {formatBatch} from '../../utils/batches';
import {encodeBarcodeSymbol} from '../../utils/codeSymbols';
import {splitIntoBatches} from '../../utils/collections';
import {formatDate} from '../../utils/dates';
import {joinDetails} from '../../utils/text';
import {renderBarcode, renderQrCode} from './codes';
import {html} from './html';
import {renderPage} from './page';

/** A4 label stock by labels per sheet, in millimetres. Each grid is centred on the sheet. */
export const LABEL_LAYOUTS = {
  8: {columnCount: 2, width: 99.1, height: 67.7, columnGap: 2.5},
  14: {columnCount: 2, width: 99.1, height: 38.1, columnGap: 2.5},
  21: {columnCount: 3, width: 63.5, height: 38.1, columnGap: 2.5},
  24: {columnCount: 3, width: 63.5, height: 33.9, columnGap: 2.5},
  40: {columnCount: 4, width: 52.5, height: 29.7, columnGap: 0},
  65: {columnCount: 5, width: 38.1, height: 21.2, columnGap: 2.5},
};

export const MAX_LABEL_COUNT = 2000;

const A4_WIDTH_MM = 210;
const A4_HEIGHT_MM = 297;
const PADDING_MM = 1.5;
// About three dots of a 300 dpi printer. Narrower bars merge, so a longer code becomes a QR code.
const MIN_MODULE_WIDTH_MM = 0.24;
const MAX_MODULE_WIDTH_MM = 0.5;

const buildStyles = (labelsPerSheet, {columnCount, width, height, columnGap}) => {
  const marginTop = (A4_HEIGHT_MM - (labelsPerSheet / columnCount) * height) / 2;
  const fontSize = Math.min(height / 10, 4);
  // A sheet of exactly A4's height can round up into an empty extra page.
  return `
    @page { size: A4; margin: 0; }
    body { color: black; }
    .sheet { display: grid; grid-template-columns: repeat(${columnCount}, ${width}mm);
      grid-auto-rows: ${height}mm; column-gap: ${columnGap}mm; justify-content: center;
      width: ${A4_WIDTH_MM}mm; height: ${A4_HEIGHT_MM - 1}mm; padding-top: ${marginTop}mm; overflow: hidden; }
    .sheet + .sheet { break-before: page; }
    .label { display: flex; flex-direction: column; align-items: center; justify-content: center; gap: 0.4mm;
      padding: ${PADDING_MM}mm; overflow: hidden; font-size: ${fontSize}mm; line-height: 1.2; }
    .label svg { flex-shrink: 0; }
    .label p { max-width: 100%; overflow: hidden; text-overflow: ellipsis; white-space: nowrap; }
    .qr { flex-direction: row; justify-content: flex-start; }
    .qr div { min-width: 0; font-size: 0.85em; }
    .qr p { white-space: normal; }
    .qr p:first-child { max-height: 3.6em; }
  `;
};

const renderLabel = ({item, batch_number, expiry_date}, layout) => {
  const code = item.barcode || item.sku;
  const innerWidth = layout.width - 2 * PADDING_MM;
  const moduleCount = encodeBarcodeSymbol(code)?.width ?? Infinity;
  const batchText = joinDetails(
    batch_number && formatBatch(batch_number),
    expiry_date && `Exp ${formatDate(expiry_date, 'DD/MM/YY')}`,
  );
  const name = html`<p><b>${item.name}</b></p>`;
  const details = html`<p>${code}</p>
    ${batchText && html`<p>${batchText}</p>`}`;

  if (moduleCount * MIN_MODULE_WIDTH_MM > innerWidth) {
    const size = Math.min(layout.height - 2 * PADDING_MM, innerWidth / 2);
    return html`<div class="label qr">
      ${renderQrCode(code, size)}
      <div>${name}${details}</div>
    </div>`;
  }
  const barcodeWidth = Math.min(moduleCount * MAX_MODULE_WIDTH_MM, innerWidth);
  const barcode = renderBarcode(code, barcodeWidth, layout.height * 0.4);
  return html`<div class="label">${name}${barcode}${details}</div>`;
};

/**
 * `lines` holds `{item, batch_number, expiry_date, copyCount}`. The first `skippedCount` positions
 * stay blank, for a sheet that is partly used.
 */
export const renderLabelSheets = ({lines, labelsPerSheet, skippedCount}) => {
  const layout = LABEL_LAYOUTS[labelsPerSheet];
  const cells = [
    ...Array(skippedCount).fill(html`<div></div>`),
    ...lines.flatMap(line => Array(line.copyCount).fill(renderLabel(line, layout))),
  ];
  const sheets = splitIntoBatches(cells, labelsPerSheet).map(
    sheetCells => html`<div class="sheet">${sheetCells}</div>`,
  );
  return renderPage({title: 'Labels', body: sheets, styles: buildStyles(labelsPerSheet, layout)});
};
