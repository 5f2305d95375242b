import {formatDate} from './dates';
import {toDecimal} from './decimal';
import {formatCompactMoney, formatCompactNumber, formatMoney, formatNumber} from './numberFormat';

const formatBalance = value => {
  const balance = toDecimal(value);
  const side = balance.gt(0) ? 'Dr' : 'Cr';
  return balance.eq(0) ? formatMoney(balance) : `${formatMoney(balance.abs())} ${side}`;
};

const NUMBER_FORMATTERS = {
  money: formatMoney,
  balance: formatBalance,
  quantity: value => formatNumber(toDecimal(value).round(3)),
  percent: value => `${formatNumber(toDecimal(value).round(2))}%`,
};

const FORMATTERS = {text: String, code: String, date: formatDate, ...NUMBER_FORMATTERS};

const COMPACT_FORMATTERS = {
  ...NUMBER_FORMATTERS,
  money: formatCompactMoney,
  balance: formatCompactMoney,
  quantity: formatCompactNumber,
};

export const isNumericColumn = column => column.type in NUMBER_FORMATTERS;

export const isBlankValue = value => value === null || value === undefined || value === '';

/** Formats a cell of a report column of `type`. A blank cell becomes "". */
export const formatValue = (value, type) => (isBlankValue(value) ? '' : FORMATTERS[type](value));

/** Formats a number for a chart, in lakhs and crores. */
export const formatCompactValue = (value, type) => COMPACT_FORMATTERS[type](value);

/** Returns the column that names a row. */
export const findTitleColumn = columns =>
  columns.find(column => column.type === 'text') ?? columns[0];

const listFilledColumns = (columns, row) => {
  const titleColumn = findTitleColumn(columns);
  return columns.filter(column => column !== titleColumn && !isBlankValue(row[column.key]));
};

const findKeyColumn = filledColumns =>
  filledColumns.findLast(column => column.is_key_figure) ?? filledColumns.findLast(isNumericColumn);

/** Returns the column of the key figure, if it is the same in every unstyled row that has one. */
export const findCommonKeyColumn = (columns, rows) => {
  const keyColumns = new Set(
    rows.flatMap(row => (!row.style && findKeyColumn(listFilledColumns(columns, row))) || []),
  );
  return keyColumns.size === 1 ? [...keyColumns][0] : undefined;
};

// The ESI and GST portals require these codes in a column that does not apply.
const NOT_APPLICABLE_CODES = ['0', 'NA'];

const isInformativeValue = (value, column) =>
  isNumericColumn(column)
    ? column.type === 'balance' || Number(value) !== 0
    : column.type !== 'code' || !NOT_APPLICABLE_CODES.includes(String(value));

const UNIT_KEYS = ['unit', 'uom'];

/** A unit, an all-digit code or a date other than the row's own means nothing without its label. */
const isAmbiguousValue = (value, {key, label, type}) =>
  UNIT_KEYS.includes(key) ||
  (type === 'code' && /^\d+$/.test(value)) ||
  (type === 'date' && label !== 'Date');

/** Groups the columns that `row` shows on a phone. Of its zeros, only a key figure or balance stays. */
export const groupRowColumns = (columns, row) => {
  const filledColumns = listFilledColumns(columns, row);
  const keyColumn = findKeyColumn(filledColumns);
  const otherColumns = filledColumns.filter(
    column => column !== keyColumn && isInformativeValue(row[column.key], column),
  );
  const needsLabel = column => isNumericColumn(column) || isAmbiguousValue(row[column.key], column);
  return {
    keyColumn,
    detailColumns: otherColumns.filter(column => !needsLabel(column)),
    figureColumns: otherColumns.filter(needsLabel),
  };
};

/** Omits each column that is blank in `rows`, apart from zero totals. Key figures always stay. */
export const omitBlankColumns = (columns, rows) => {
  const hasValue = (row, {key}) =>
    !isBlankValue(row[key]) && !(row.style && Number(row[key]) === 0);
  return columns.filter(
    column =>
      column === findTitleColumn(columns) ||
      column.is_key_figure ||
      rows.some(row => hasValue(row, column)),
  );
};

/** Returns the row that shows `totals`, as a list that is empty when no column has a total. */
export const buildTotalRows = ({columns, totals = {}}, label = 'Total') =>
  columns.some(column => column.key in totals)
    ? [{[findTitleColumn(columns).key]: label, ...totals, style: 'subtotal'}]
    : [];
