import {getBusinessDate} from './dates';
import {parseDecimal} from './decimal';
import {normalizePhone} from './text';

// A validator takes a field's non-empty text and returns a user-facing message, or undefined.
// The limits are those of the server's request types, so that offline work is not refused later.

export const MAX_LENGTHS = {code: 40, name: 120, note: 500, longText: 4000};

export const MAX_LINE_COUNT = 500;

export const DECIMAL_FORMATS = {
  money: {decimalPlaces: 2, max: '9999999999999'},
  quantity: {decimalPlaces: 3, max: '999999999'},
  rate: {decimalPlaces: 4, max: '9999999999'},
  unitCost: {decimalPlaces: 6, max: '9999999999'},
  measurement: {decimalPlaces: 4, max: '9999999999'},
  percent: {decimalPlaces: 3, max: '100'},
  dayCount: {decimalPlaces: 0, max: '3650'},
  integer: {decimalPlaces: 0, max: '999999'},
};

export const validateDecimal = (text, {decimalPlaces, max, isPositive, isSigned}) => {
  const decimal = parseDecimal(text);
  if (!decimal) {
    return 'Enter a number.';
  }
  if (isPositive && decimal.lte(0)) {
    return 'Enter a value above zero.';
  }
  if (!isSigned && decimal.lt(0)) {
    return 'Enter zero or more.';
  }
  if (decimal.abs().gt(max)) {
    return 'This number is too large.';
  }
  if (!decimal.round(decimalPlaces).eq(decimal)) {
    return decimalPlaces ? `Use at most ${decimalPlaces} decimal places.` : 'Enter a whole number.';
  }
  return undefined;
};

export const validatePastDate = date =>
  date > getBusinessDate() ? 'Choose today or an earlier date.' : undefined;

export const createPatternValidator = (pattern, message) => text =>
  pattern.test(text.trim()) ? undefined : message;

export const validatePhone = text =>
  normalizePhone(text) ? undefined : 'Enter a 10-digit phone number.';

export const validateEmail = createPatternValidator(
  /^[^\s@]+@[^\s@]+\.[^\s@.]+$/,
  'Enter a valid e-mail address.',
);

export const validatePhoneOrEmail = text =>
  /[a-z@]/i.test(text) ? validateEmail(text) : validatePhone(text);

export const validatePan = createPatternValidator(
  /^[A-Z]{5}\d{4}[A-Z]$/i,
  'A PAN looks like ABCDE1234F.',
);

export const validateHsn = createPatternValidator(
  /^(\d{2}){2,4}$/,
  'An HSN code has 4, 6 or 8 digits.',
);

export const validatePincode = createPatternValidator(/^[1-9]\d{5}$/, 'A PIN code has 6 digits.');

export const validateUpiId = createPatternValidator(
  /^[\w.-]+@[a-z][a-z\d.]*$/i,
  'A UPI ID looks like name@bank.',
);

export const validateIfsc = createPatternValidator(
  /^[A-Z]{4}0[A-Z0-9]{6}$/i,
  'An IFSC looks like HDFC0001234.',
);
