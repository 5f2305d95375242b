import {renderLabelSheets} from './labelSheet';

test.each([
  ['2000000000101', 65, false],
  ['A-LONG-SKU-OF-MANY-LETTERS', 14, false],
  ['A-LONG-SKU-OF-MANY-LETTERS', 65, true],
  ['बोल्ट', 14, true],
])('the code %s on a sheet of %i uses a QR code: %s', (sku, labelsPerSheet, expectedIsQrCode) => {
  const lines = [{item: {name: 'Bolt', sku}, copyCount: 1}];

  const html = renderLabelSheets({lines, labelsPerSheet, skippedCount: 0});

  expect(html.includes('class="label qr"')).toBe(expectedIsQrCode);
});
