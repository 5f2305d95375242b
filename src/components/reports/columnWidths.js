import {findTitleColumn, formatValue, isNumericColumn} from '../../utils/reportValues';

const TITLE_WIDTH = 160;
const MIN_WIDTHS = {
  text: 96,
  code: 110,
  date: 84,
  money: 96,
  balance: 116,
  quantity: 72,
  percent: 60,
};
const CHARACTER_WIDTH = 7.8;

const estimateFigureWidth = (column, rows) => {
  const longestValue = rows
    .map(row => row[column.key] ?? 0)
    .reduce((longest, value) => (`${value}`.length > `${longest}`.length ? value : longest), 0);
  return Math.ceil(formatValue(longestValue, column.type).length * CHARACTER_WIDTH);
};

/** Returns `columns`, each with the least `width` that keeps its figures in `rows` on one line. */
export const addColumnWidths = (columns, rows) =>
  columns.map(column => {
    const minWidth = column === findTitleColumn(columns) ? TITLE_WIDTH : MIN_WIDTHS[column.type];
    const figureWidth = isNumericColumn(column) ? estimateFigureWidth(column, rows) : 0;
    return {...column, width: Math.max(minWidth, figureWidth)};
  });
