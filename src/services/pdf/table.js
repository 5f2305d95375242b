import {html} from './html';

// A column is `{label, getValue(row, index), className, total}`. Its class defaults to "amount".

const renderCell = ({className = 'amount'}, value) => html`<td class="${className}">${value}</td>`;

const renderLabel = ({className = 'amount', label}) => html`<th class="${className}">${label}</th>`;

/** `getValue(column)` returns the content of each cell. */
export const renderTableRow = (columns, getValue, className) =>
  html`<tr class="${className}">
    ${columns.map(column => renderCell(column, getValue(column)))}
  </tr>`;

/** Puts the results of `renderTableRow` under the labels of `columns`. */
export const assembleTable = (columns, renderedRows) =>
  html`<table>
    <thead>
      <tr>
        ${columns.map(renderLabel)}
      </tr>
    </thead>
    <tbody>
      ${renderedRows}
    </tbody>
  </table>`;

/** A falsy column is skipped. A row of totals follows if any column has a `total`. */
export const renderTable = (optionalColumns, rows) => {
  const columns = optionalColumns.filter(Boolean);
  const getTotal = column => column.total;
  return assembleTable(columns, [
    rows.map((row, index) => renderTableRow(columns, column => column.getValue(row, index))),
    columns.some(getTotal) && renderTableRow(columns, getTotal, 'total'),
  ]);
};
