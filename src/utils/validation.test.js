import {DECIMAL_FORMATS, validateDecimal, validatePhone} from './validation';

const POSITIVE_QUANTITY = {...DECIMAL_FORMATS.quantity, isPositive: true};

test.each([
  ['0', 'Enter a value above zero.'],
  ['NaN', 'Enter a number.'],
  ['1e5', 'Enter a number.'],
  ['1,5', 'Enter a number.'],
  ['1000000000', 'This number is too large.'],
  ['0.0001', 'Use at most 3 decimal places.'],
])('the quantity %s is refused', (text, expected) => {
  expect(validateDecimal(text, POSITIVE_QUANTITY)).toBe(expected);
});

test.each([' 12 ', '.5', '5.', '1,23,456.789'])('the quantity "%s" is accepted', text => {
  expect(validateDecimal(text, POSITIVE_QUANTITY)).toBeUndefined();
});

test.each(['98250 00000', '+91 98250-00000', '09825000000'])('the phone %s is accepted', text => {
  expect(validatePhone(text)).toBeUndefined();
});
