const {expect, test} = require('../support/fixtures');
const {exportReport, readWorkbook} = require('../support/sharedFiles');

const createStockedItem = async (owner, overrides) => {
  const item = await owner.createItem(overrides);
  await owner.moveStock(item, 4, '12.5', {at: '2024-06-10T06:00:00Z'});
  return item;
};

test('a report opens from the menu, and a row leads to the item ledger', async ({app, owner}) => {
  await owner.moveStock(await createStockedItem(owner), -1);
  await app.signIn(owner.email);

  await app.openTab('More');
  await app.pressButton('Reports');
  await app.fillSearch('valuation');
  await app.pressRow('Stock valuation');
  await app.pressRow('Average cost');

  await expect(app.getLabelledValue(/^Closing quantity/)).toContainText('to today3');
});

/** Opens the stock valuation of two items, with pages of one row. */
const openPagedValuation = async (app, owner) => {
  await createStockedItem(owner, {name: '=1+1', sku: '00420'});
  await createStockedItem(owner, {name: '<b>Bolt</b>', sku: '1E5'});
  await app.page.route(/\/reports\/stock-valuation/, (route, request) =>
    route.continue({url: request.url().replace(/limit=\d+/, 'limit=1')}),
  );
  await app.signIn(owner.email);
  await app.openScreen('Report', {name: 'stock-valuation'});
  await expect(app.getButton('Show more')).toBeVisible();
};

test('Show more loads the next page', async ({app, owner}) => {
  await openPagedValuation(app, owner);

  await app.pressButton('Show more');

  await expect(app.getText('SKU 00420')).toBeVisible();
});

test('the workbook holds every page, with text, codes and numbers intact', async ({app, owner}) => {
  await openPagedValuation(app, owner);

  const workbook = readWorkbook(await exportReport(app, 'Excel workbook'));

  expect(workbook['Stock valuation']).toEqual([
    ['Item', 'SKU', 'Unit', 'Quantity', 'Average cost', 'Value'],
    ['<b>Bolt</b>', '1E5', 'pcs', 4, 12.5, 50],
    ['=1+1', '00420', 'pcs', 4, 12.5, 50],
    ['Total', null, null, null, null, 100],
  ]);
});

test('chosen dates and filters reach the export, where dates are dates', async ({app, owner}) => {
  await createStockedItem(owner);
  await app.signIn(owner.email);
  await app.openScreen('Report', {name: 'item-ledger'});

  await app.pressButton('Choose');
  await app.pressField('Item');
  await app.pressRow('Bearing 6204');
  await app.pressButton('Done');
  await app.pressChip('Pick dates');
  await app.pickDate('From', '2024-06-01');
  await app.pressButton('Apply');
  await expect(app.getText('Stock in')).toBeVisible();
  const workbook = readWorkbook(await exportReport(app, 'Excel workbook'));

  expect(workbook['Item ledger'][1][0]).toEqual({date: '2024-06-10T00:00:00'});
  expect(workbook.Filters).toContainEqual(['Item: Bearing 6204']);
});

test('offline, a report shows and exports its last result', async ({app, owner}) => {
  await createStockedItem(owner);
  await app.signIn(owner.email);
  await app.openScreen('Report', {name: 'stock-valuation'});
  await expect(app.getText('₹50.00')).toBeVisible();
  await app.pressButton('Back');

  await app.setOffline(true);
  await app.openScreen('Report', {name: 'stock-valuation'});

  await expect(app.getText(/Last fetched: Today/)).toBeVisible();
  expect((await exportReport(app, 'PDF')).html).toContain('₹50.00');
});
