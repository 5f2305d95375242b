const {test} = require('../support/fixtures');

test('reports', async ({app, signInToDemo, captureScreen}) => {
  await signInToDemo();
  await app.openScreen('Reports');
  await captureScreen('reports-menu', 'Stock register');
  await app.pressRow('Stock valuation');
  await captureScreen('reports-stock-valuation', 'Value by item');
  await app.pressButton('Filter');
  await captureScreen('reports-filters', 'Filters');
  await app.pressButton('Done');
  await app.pressButton('Export');
  await captureScreen('reports-export', 'Excel workbook');
  await app.pressButton('Close');
  await app.pressButton('Back');
  await app.pressRow('Stock register');
  await captureScreen('reports-stock-register', 'Bearing 6204 ZZ');
  await app.pressRow('Bearing 6204 ZZ');
  await captureScreen('reports-item-ledger', /^Closing quantity/);
  await app.pressChip('Last year');
  await captureScreen('reports-empty', 'Nothing to report');
});
