import {toDecimal} from './decimal';
import {UNITS} from './gstCodes';

// Intl's en-IN output differs between Android and iOS, so digits are grouped here.

const LAKH = 100_000;
const CRORE = 10_000_000;

/** "123456.50" becomes "1,23,456.50". */
export const groupDigits = digits => {
  const [whole, fraction] = digits.split('.');
  const groupedWhole = whole.replace(/\B(?=(\d{2})*\d{3}$)/g, ',');
  return fraction ? `${groupedWhole}.${fraction}` : groupedWhole;
};

const formatWithSign = (value, prefix, decimalPlaces) => {
  const digits = toDecimal(value).abs().toFixed(decimalPlaces);
  const isNegative = toDecimal(value).lt(0) && Number(digits) !== 0;
  return `${isNegative ? '−' : ''}${prefix}${groupDigits(digits)}`;
};

/** "1234.500" becomes "1,234.5". */
export const formatNumber = value => formatWithSign(value, '');

/** "123456" becomes "₹1,23,456.00". */
export const formatMoney = amount => formatWithSign(amount, '₹', 2);

/** "123456.40" becomes "₹1,23,456". */
export const formatRupees = amount => formatWithSign(amount, '₹', 0);

/** "850.0000" becomes "₹850", "62.5" becomes "₹62.50", and "0.1255" keeps every place. */
export const formatRate = rate => {
  const decimal = toDecimal(rate);
  const decimalPlaces = [0, 2].find(places => decimal.round(places).eq(decimal));
  return formatWithSign(decimal, '₹', decimalPlaces);
};

/** Returns null for a `value` under one lakh. */
const formatInLakhsOrCrores = (value, prefix) => {
  const decimal = toDecimal(value);
  if (decimal.abs().lt(LAKH)) {
    return null;
  }
  const lakhs = decimal.div(LAKH).round(1);
  return lakhs.abs().lt(100)
    ? `${formatWithSign(lakhs, prefix)} L`
    : `${formatWithSign(decimal.div(CRORE).round(1), prefix)} Cr`;
};

/** "1840000" becomes "₹18.4 L", and "21000000" becomes "₹2.1 Cr". */
export const formatCompactMoney = amount =>
  formatInLakhsOrCrores(amount, '₹') ?? formatRupees(amount);

/** "1840000" becomes "18.4 L", and "1234.567" becomes "1,234.57". */
export const formatCompactNumber = value =>
  formatInLakhsOrCrores(value, '') ?? formatNumber(toDecimal(value).round(2));

/** "NOS" becomes "pc", and "KGS" becomes "kg". */
export const getSingularSymbol = uom => (UNITS[uom].symbol === 'pcs' ? 'pc' : UNITS[uom].symbol);

/** ("1450.000", "NOS") becomes "1,450 pcs", and (1, "NOS") becomes "1 pc". */
export const formatQuantity = (qty, uom) => {
  const number = formatNumber(qty);
  return `${number} ${/^−?1$/.test(number) ? getSingularSymbol(uom) : UNITS[uom].symbol}`;
};

/** (1, "item") becomes "1 item", and (2, "party", "parties") becomes "2 parties". */
export const formatCount = (count, singular, plural = `${singular}s`) =>
  `${formatNumber(count)} ${count === 1 ? singular : plural}`;
