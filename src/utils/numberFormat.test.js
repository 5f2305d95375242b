import {
  formatCompactMoney,
  formatCount,
  formatMoney,
  formatQuantity,
  formatRate,
} from './numberFormat';

test.each([
  ['123456', '₹1,23,456.00'],
  ['999999999', '₹99,99,99,999.00'],
  ['-0.5', '−₹0.50'],
  ['-0.001', '₹0.00'],
])('formatMoney(%s) is %s', (amount, expected) => {
  expect(formatMoney(amount)).toBe(expected);
});

test.each([
  ['99999', '₹99,999'],
  ['1840000', '₹18.4 L'],
  ['9999999', '₹1 Cr'],
  ['-21000000', '−₹2.1 Cr'],
])('formatCompactMoney(%s) is %s', (amount, expected) => {
  expect(formatCompactMoney(amount)).toBe(expected);
});

test.each([
  ['850.0000', '₹850'],
  ['62.5', '₹62.50'],
  ['0.1255', '₹0.1255'],
])('formatRate(%s) is %s', (rate, expected) => {
  expect(formatRate(rate)).toBe(expected);
});

test('a quantity drops trailing zeros and shows its unit', () => {
  expect(formatQuantity('1184.500', 'KGS')).toBe('1,184.5 kg');
});

test.each([
  ['1.000', '1 pc'],
  ['-1', '−1 pc'],
  ['21', '21 pcs'],
])('%s pieces are written as %s', (qty, expected) => {
  expect(formatQuantity(qty, 'NOS')).toBe(expected);
});

test('a count of one is singular', () => {
  expect(formatCount(1, 'item')).toBe('1 item');
  expect(formatCount(2, 'item')).toBe('2 items');
});
