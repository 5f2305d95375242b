import {findTitleColumn, formatValue, isNumericColumn} from '../../utils/reportValues';

const TITLE_WIDTH = 160;
const MIN_WIDTHS = {
  text: 48,
  code: 64,
  date: 84,
  money: 96,
  balance: 116,
  quantity: 72,
  percent: 60,
};
const MAX_CODE_WIDTH = 110;
const MAX_TEXT_WIDTH = 128;
const CHARACTER_WIDTH = 7.8;
const CAPITAL_WIDTH = 9;

const estimateFigureWidth = (column, rows) => {
  const longestValue = rows
    .map(row => row[column.key] ?? 0)
    .reduce((longest, value) => (`${value}`.length > `${longest}`.length ? value : longest), 0);
  return Math.ceil(formatValue(longestValue, column.type).length * CHARACTER_WIDTH);
};

const getMaxLength = (column, rows) =>
  rows.reduce((length, row) => Math.max(length, `${row[column.key] ?? ''}`.length), 0);

const estimateContentWidth = (column, rows) => {
  if (column.type === 'code') {
    return Math.min(getMaxLength(column, rows) * CAPITAL_WIDTH, MAX_CODE_WIDTH);
  }
  if (column.type === 'text') {
    const maxLength = Math.max(getMaxLength(column, rows), column.label.length);
    return Math.min(maxLength * CHARACTER_WIDTH, MAX_TEXT_WIDTH);
  }
  return isNumericColumn(column) ? estimateFigureWidth(column, rows) : 0;
};

/** Returns `columns`, each with the least `width` that keeps its figures in `rows` on one line. */
export const addColumnWidths = (columns, rows) =>
  columns.map(column => {
    const minWidth = column === findTitleColumn(columns) ? TITLE_WIDTH : MIN_WIDTHS[column.type];
    return {...column, width: Math.max(minWidth, estimateContentWidth(column, rows))};
  });
