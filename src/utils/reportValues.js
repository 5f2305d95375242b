import {formatDate} from './dates';
import {toDecimal} from './decimal';
import {formatCompactMoney, formatMoney, formatNumber} from './numberFormat';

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

export const isNumericColumn = column => column.type in NUMBER_FORMATTERS;

export const isBlankValue = value => value === null || value === undefined || value === '';

/** Formats a cell of a report column of `type`. A blank cell becomes "". */
export const formatValue = (value, type) => (isBlankValue(value) ? '' : FORMATTERS[type](value));

/** Formats a number for a chart, in lakhs and crores. */
export const formatCompactValue = (value, type) =>
  type === 'money' || type === 'balance' ? formatCompactMoney(value) : formatValue(value, type);

/** Returns the column that names a row. */
export const findTitleColumn = columns =>
  columns.find(column => column.type === 'text') ?? columns[0];

/** Returns the row that shows `totals`, as a list that is empty when no column has a total. */
export const buildTotalRows = ({columns, totals = {}}, label = 'Total') =>
  columns.some(column => column.key in totals)
    ? [{[findTitleColumn(columns).key]: label, ...totals, style: 'subtotal'}]
    : [];
