import {AMOUNT_MASK, formatRatePlaceholder} from './amountMask';

test.each([
  ['900000', '9,00,000'],
  ['-1234.50', '-1,234.50'],
  ['1,5', '1,5'],
  ['0012', '0012'],
  ['', ''],
])('"%s" is shown as "%s"', (text, expected) => {
  expect(AMOUNT_MASK.formatText(text)).toBe(expected);
});

test.each([
  ['a deleted digit', '1,50', '150'],
  ['an added digit', '1,5000', '15000'],
  ['a pasted decimal comma', '12,5', '12,5'],
])('"1,500" after %s', (_, editedText, expected) => {
  expect(AMOUNT_MASK.parseEdit(editedText, '1,500')).toBe(expected);
});

test.each([
  ['64.5000', '64.50'],
  ['1600.0000', '1,600'],
  [null, ''],
])('the placeholder for the rate %s is "%s"', (rate, expectedText) => {
  expect(formatRatePlaceholder(rate)).toBe(expectedText);
});
