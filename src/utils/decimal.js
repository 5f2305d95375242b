import Big from 'big.js';

// Amounts are decimal strings in records and requests, and Big in calculations.
// Big rounds half up by default, as the server does.

export const ZERO = new Big(0);

const PLAIN_NUMBER_PATTERN = /^-?(\d+\.?\d*|\.\d+)$/;
const GROUPED_NUMBER_PATTERN = /^-?[1-9]\d{0,2}(,\d{2,3})*,\d{3}(\.\d*)?$/;

/** Converts a stored amount. An absent amount, such as a restricted cost, is zero. */
export const toDecimal = value => (value ? new Big(value) : ZERO);

/**
 * Parses typed text, with or without digit grouping. Returns null for anything else, including
 * "1,5", where the comma may be a decimal separator.
 */
export const parseDecimal = text => {
  const trimmedText = String(text ?? '').trim();
  const isNumber =
    PLAIN_NUMBER_PATTERN.test(trimmedText) || GROUPED_NUMBER_PATTERN.test(trimmedText);
  return isNumber ? new Big(trimmedText.replaceAll(',', '')) : null;
};

/** Converts a validated field for a request body. An empty field becomes null. */
export const toRequestDecimal = text => parseDecimal(text)?.toFixed() ?? null;

/** Converts a stored amount for a field: "12.500" becomes "12.5", and null becomes "". */
export const toFieldText = value =>
  value === null || value === undefined ? '' : toDecimal(value).toFixed();

export const sumDecimals = values => values.reduce((total, value) => total.plus(value ?? 0), ZERO);

// Integer paise add many times faster than Big. They are exact for amounts of at most 2 decimal
// places, up to 10^13 rupees.

export const toPaise = amount => Math.round(Number(amount ?? 0) * 100);

export const fromPaise = paise => new Big(paise).div(100);

export const sumMoney = amounts =>
  fromPaise(amounts.reduce((paise, amount) => paise + toPaise(amount), 0));

export const findMinimum = (first, second) =>
  toDecimal(toDecimal(first).lt(second) ? first : second);

export const roundMoney = value => toDecimal(value).round(2);

export const roundQuantity = value => toDecimal(value).round(3);

/** Returns `part / total` as a number for drawing, and 0 when `total` is zero. */
export const calculateFraction = (part, total) =>
  toDecimal(total).eq(0) ? 0 : toDecimal(part).div(total).toNumber();

export const clampToZero = value => (value.lt(0) ? ZERO : value);

/** Returns a copy of `record` with each of `deltas` added to the amount of the same name. */
export const addDeltas = (record, deltas) => {
  const adjustedRecord = {...record};
  for (const [name, delta] of Object.entries(deltas)) {
    adjustedRecord[name] = toDecimal(record[name]).plus(delta).toFixed();
  }
  return adjustedRecord;
};
