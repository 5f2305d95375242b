const {test} = require('../support/fixtures');

test('reports', async ({app, signInToDemo, captureScreen}) => {
  await signInToDemo();
  await app.openScreen('Reports');
  await captureScreen('reports-menu', 'Stock register');
  await app.pressRow('Stock valuation');
  await captureScreen('reports-stock-valuation', 'Value by item');
  await app.pressButton('Filter');
  await captureScreen('reports-filters', 'Filter');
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

test('analysis reports', async ({app, signInToDemo, captureScreen}) => {
  await signInToDemo();
  for (const [name, expectedText] of Object.entries({
    'sales-by-month': 'By month',
    'sales-by-item': 'Top items',
    'purchases-by-party': 'Top suppliers',
    'sales-register': /^Sales before GST/,
    'item-margin': 'Margin by item',
    'pending-sales-orders': 'Pending by party',
    'inventory-aging': 'Value by age',
    'slow-movers': 'Tied up in slow stock',
    'production-output': 'Accepted by item',
    rejection: 'Rejected by item',
    downtime: 'Hours by machine',
  })) {
    await app.openScreen('Report', {name});
    await captureScreen(`analysis-${name}`, expectedText);
    await app.pressButton('Back');
  }
});

test('report filters', async ({app, signInToDemo, captureScreen}) => {
  const api = await signInToDemo();
  for (const name of ['receivables-ageing', 'payables-ageing', 'inventory-aging']) {
    await app.openScreen('Report', {name});
    await app.pressChip('Last month');
    await captureScreen(`filters-${name}`, /, as on \d/);
    await app.pressButton('Back');
  }
  await app.openScreen('Report', {name: 'pending-sales-orders'});
  await app.pressChip('This year');
  await captureScreen('filters-pending-orders-period', /^Pending, before GST, .* to today$/);
  await app.pressChip('All dates');
  await captureScreen('filters-pending-orders', 'Pending, before GST, as on today');
  await app.pressButton('Back');
  await app.openScreen('Report', {name: 'cash-forecast', filters: {weeks: '26'}});
  await captureScreen('filters-cash-forecast', 'Expected in 26 weeks');
  await app.pressButton('Back');
  const [branch] = await api.listRecords('/branches');
  await app.openScreen('Report', {name: 'target-achievement', filters: {branch_id: branch.id}});
  await captureScreen('filters-target-achievement', /^Branch sales before GST/);
});

test('report builder', async ({app, signInToDemo, captureScreen}) => {
  await signInToDemo();
  await app.openScreen('Reports');
  await app.pressRow('Receipts by month');
  await captureScreen('builder-summary', 'Total');
  await app.pressButton('Back');
  await app.pressRow('Stock by location');
  await captureScreen('builder-groups', / total$/);
  await app.pressMenuAction('Edit');
  await captureScreen('builder-form', /^Total of/);
  await app.pressRow('Add filter');
  await app.selectOption('Field', 'Counted on');
  await captureScreen('builder-filter', 'This month');
  await app.pressButton('Close');
  await app.getText('Preview').scrollIntoViewIfNeeded();
  await captureScreen('builder-preview', 'Preview');
});
