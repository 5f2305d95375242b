import {colors} from '../../theme';
import {buildTotalRows, formatValue, isNumericColumn} from '../../utils/reportValues';
import {html} from '../pdf/html';
import {renderLetterhead, renderPage} from '../pdf/page';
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

const renderCell = (column, row) =>
  html`<td class="${getCellClass(column)}">${formatValue(row[column.key], column.type)}</td>`;

/**
 * Resolves to the argument of `sharePdf`. `table` is `{columns, rows, totals}`, and `details` holds
 * lines of text that stand under the title. `onProgress` receives a fraction.
 */
export const buildTablePdf = async ({company, branch, title, details, table, onProgress}) => {
  const {columns} = table;
  const renderRow = row =>
    html`<tr class="${ROW_CLASSES[row.style]}">
      ${columns.map(column => renderCell(column, row))}
    </tr>`;
  const rows = await mapInBatches([...table.rows, ...buildTotalRows(table)], renderRow, onProgress);
  const detailLines = details.map(detail => html`<p class="secondary">${detail}</p>`);
  const body = html`${renderLetterhead({company, branch, title, details: detailLines})}
    <table>
      <thead>
        <tr>
          ${columns.map(column => html`<th class="${getCellClass(column)}">${column.label}</th>`)}
        </tr>
      </thead>
      <tbody>
        ${rows}
      </tbody>
    </table>`;
  const styles = columns.length > MAX_FULL_SIZE_COLUMN_COUNT ? STYLES + COMPACT_STYLES : STYLES;

  return {
    fileName: title,
    html: renderPage({title, body, styles}),
    isLandscape: columns.length > MAX_PORTRAIT_COLUMN_COUNT,
  };
};
