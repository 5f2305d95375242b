import {colors} from '../../theme';
import {buildTotalRows, formatValue, isNumericColumn} from '../../utils/reportValues';
import {html} from '../pdf/html';
import {renderLetterhead, renderPage} from '../pdf/page';
import {assembleTable, renderTableRow} from '../pdf/table';
import {mapInBatches} from './batches';

const MAX_PORTRAIT_COLUMN_COUNT = 6;
const MAX_FULL_SIZE_COLUMN_COUNT = 11;
const ROW_CLASSES = {heading: 'heading', subtotal: 'total'};

const STYLES = `
  thead { display: table-header-group; }
  th.amount { white-space: normal; }
  td.text { overflow-wrap: anywhere; min-width: 60px; }
  td.date, td.code { white-space: nowrap; }
  .heading { break-after: avoid; }
  .heading td { background: ${colors.field}; font-weight: 700; }
`;
const COMPACT_STYLES = 'th, td { padding: 3px; font-size: 8px; }';

const getCellClass = column => (isNumericColumn(column) ? 'amount' : column.type);

/**
 * Resolves to the argument of `sharePdf`. `table` is `{columns, rows, totals}`, and `details` holds
 * lines of text that stand under the title. `onProgress` receives a fraction.
 */
export const buildTablePdf = async ({company, branch, title, details, table, onProgress}) => {
  const columns = table.columns.map(column => ({...column, className: getCellClass(column)}));
  const renderRow = row =>
    renderTableRow(columns, ({key, type}) => formatValue(row[key], type), ROW_CLASSES[row.style]);
  const rows = await mapInBatches([...table.rows, ...buildTotalRows(table)], renderRow, onProgress);
  const detailLines = details.map(detail => html`<p class="secondary">${detail}</p>`);
  const body = [
    renderLetterhead({company, branch, title, details: detailLines}),
    assembleTable(columns, rows),
  ];
  const styles = columns.length > MAX_FULL_SIZE_COLUMN_COUNT ? STYLES + COMPACT_STYLES : STYLES;

  return {
    fileName: title,
    html: renderPage({title, body, styles, footerLabel: title}),
    isLandscape: columns.length > MAX_PORTRAIT_COLUMN_COUNT,
  };
};
