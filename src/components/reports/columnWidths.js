import {findTitleColumn, formatValue, isNumericColumn} from '../../utils/reportValues';

const TITLE_WIDTH = 160;
const MIN_WIDTHS = {
  text: 96,
  code: 64,
  date: 84,
  money: 96,
  balance: 116,
  quantity: 72,
  percent: 60,
};
const MAX_CODE_WIDTH = 110;
const CHARACTER_WIDTH = 7.8;
const CAPITAL_WIDTH = 9;

const estimateFigureWidth = (column, rows) => {
  const longestValue = rows
    .map(row => row[column.key] ?? 0)
    .reduce((longest, value) => (`${value}`.length > `${longest}`.length ? value : longest), 0);
  return Math.ceil(formatValue(longestValue, column.type).length * CHARACTER_WIDTH);
};

const estimateCodeWidth = (column, rows) => {
  const maxLength = rows.reduce(
    (length, row) => Math.max(length, `${row[column.key] ?? ''}`.length),
    0,
  );
  return Math.min(maxLength * CAPITAL_WIDTH, MAX_CODE_WIDTH);
};

const estimateContentWidth = (column, rows) => {
  if (column.type === 'code') {
    return estimateCodeWidth(column, rows);
  }
  return isNumericColumn(column) ? estimateFigureWidth(column, rows) : 0;
};

/** Returns `columns`, each with the least `width` that keeps its figures in `rows` on one line. */
export const addColumnWidths = (columns, rows) =>
  columns.map(column => {
    const minWidth = column === findTitleColumn(columns) ? TITLE_WIDTH : MIN_WIDTHS[column.type];
    return {...column, width: Math.max(minWidth, estimateContentWidth(column, rows))};
  });
