import {formatAmountInWords} from './amountInWords';

test.each([
  ['0', 'Rupees Zero Only'],
  ['0.05', 'Rupees Zero and Five Paise Only'],
  ['1180.00', 'Rupees One Thousand One Hundred Eighty Only'],
  ['118000.50', 'Rupees One Lakh Eighteen Thousand and Fifty Paise Only'],
  ['1230000019', 'Rupees One Hundred Twenty Three Crore Nineteen Only'],
  ['-40', 'Minus Rupees Forty Only'],
])('formatAmountInWords spells %s in the Indian system', (amount, expected) => {
  expect(formatAmountInWords(amount)).toBe(expected);
});
