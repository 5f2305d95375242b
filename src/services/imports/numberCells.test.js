import {parseAmount, parseSidedAmount} from './numberCells';

test.each([
  ['Rs. 1,250/-', '1250'],
  ['₹ 1,18,000.50', '118000.5'],
  ['INR 118,000', '118000'],
  ['118 000.50', '118000.5'],
  ['+17.70', '17.7'],
  ['(500.00)', '-500'],
  ['500.00-', '-500'],
  ['− ₹ 50', '-50'],
])('%s is %s', (text, expected) => {
  expect(parseAmount(text).toFixed()).toBe(expected);
});

test.each(['', '-', 'NIL'])('"%s" is no amount', text => {
  expect(parseAmount(text)).toBeNull();
});

test.each(['17,70', '1.180,00', '1.2E+11', '12 34', 'ten'])('%s is refused', text => {
  expect(() => parseAmount(text)).toThrow(`"${text}" is not a number.`);
});

test('a suffix gives the side', () => {
  const {amount, side} = parseSidedAmount('2,34,567.89 Cr');

  expect(amount.toFixed()).toBe('234567.89');
  expect(side).toBe('credit');
});
