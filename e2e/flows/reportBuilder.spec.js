const {expect, test} = require('../support/fixtures');
const {exportReport, readWorkbook} = require('../support/sharedFiles');

const STOCK_REPORT = {
  name: 'Stock list',
  entity: 'stock_balances',
  columns: ['item', 'qty', 'value'],
};

const createStockInTwoLocations = async owner => {
  const floor = await owner.post('/locations', {
    branch_id: owner.branchId,
    name: 'Shop floor',
    type: 'factory',
  });
  const formulaItem = await owner.createItem({name: '=1+1', sku: '00420'});
  const markupItem = await owner.createItem({name: '<b>Bolt</b>', sku: 'B-1'});
  await owner.moveStock(formulaItem, 40, 10);
  await owner.moveStock(markupItem, 7, 10);
  await owner.moveStock(formulaItem, '2.5', 10, {location_id: floor.id});
};

test('acceptance check 12: a custom report of stock by location exports to Excel', async ({
  app,
  owner,
}) => {
  await createStockInTwoLocations(owner);
  await app.signIn(owner.email);

  await app.openTab('More');
  await app.pressButton('Reports');
  await app.pressRow('Build a report');
  await app.pressField('Report on');
  await app.pressRow('Item stock by location');
  await app.getCheckbox('Value').click();
  await app.selectOption('Sort by', 'Quantity');
  await app.pressChip('Largest first');
  await expect(app.getText('Total of 3 rows')).toBeVisible();
  await app.pressButton('Save report');
  const workbook = readWorkbook(await exportReport(app, 'Excel workbook'));

  expect(workbook['Item stock by location']).toEqual([
    ['Item', 'SKU', 'Location', 'Quantity', 'Value'],
    ['=1+1', '00420', 'Main store', 40, 400],
    ['<b>Bolt</b>', 'B-1', 'Main store', 7, 70],
    ['=1+1', '00420', 'Shop floor', 2.5, 25],
    ['Total', null, null, 49.5, 495],
  ]);
});

test('a filter added to a saved report changes the preview and the PDF', async ({app, owner}) => {
  await createStockInTwoLocations(owner);
  const {id} = await owner.post('/report-defs', STOCK_REPORT);
  await app.signIn(owner.email);
  await app.openScreen('CustomReport', {reportDefId: id});

  await app.pressMenuAction('Edit');
  await app.pressRow('Add filter');
  await app.selectOption('Field', 'Quantity');
  await app.pressChip('Less than');
  await app.fillField('Quantity', '10');
  await app.pressButton('Apply');
  await expect(app.getText('Total of 2 rows')).toBeVisible();
  await app.pressButton('Save report');
  await expect(app.getText('₹95.00')).toBeVisible();
  const {html} = await exportReport(app, 'PDF');

  expect(html).toContain('Quantity: Less than 10');
  expect(html).toContain('&lt;b&gt;Bolt&lt;/b&gt;');
});

test('a total opens the rows of its group', async ({app, owner}) => {
  await createStockInTwoLocations(owner);
  const {id} = await owner.post('/report-defs', {
    ...STOCK_REPORT,
    group_by: 'location',
    is_summary: true,
  });
  await app.signIn(owner.email);
  await app.openScreen('CustomReport', {reportDefId: id});

  await app.pressRow('Shop floor');

  await expect(app.getText('=1+1')).toBeVisible();
  await expect(app.getText('<b>Bolt</b>')).toBeHidden();
});

test('a store keeper opens a shared report without its cost column', async ({app, owner}) => {
  await createStockInTwoLocations(owner);
  await owner.post('/report-defs', {...STOCK_REPORT, is_shared: true});
  await app.signIn((await owner.addUser('store_keeper')).email);
  await app.openScreen('Reports');

  await app.pressRow('Stock list');

  await expect(app.getText('<b>Bolt</b>')).toBeVisible();
  await expect(app.getText(/₹/)).toBeHidden();
});
