const {API_PATTERN} = require('../support/config');
const {expect, test} = require('../support/fixtures');
const {takeSharedText} = require('../support/sharedFiles');
const {enterStock} = require('../support/stock');
const {garbleStoredValues, truncateStoredValue} = require('../support/storage');

const HOUR_MS = 3_600_000;
const YEAR_MS = 365 * 24 * HOUR_MS;
const CORS_HEADERS = {'Access-Control-Allow-Origin': '*'};

let item;

test.beforeEach(async ({app, owner}) => {
  item = await owner.createItem({purchase_rate: 10});
  await app.signIn(owner.email);
});

for (const {fault, response, badge, notice} of [
  {
    fault: 'a database outage',
    response: {status: 503, json: {code: 'unavailable', message: 'The server is busy.'}},
    badge: 'Server down · 1',
    notice: /^The server is not available/,
  },
  {
    fault: 'a Wi-Fi sign-in page',
    response: {contentType: 'text/html', body: '<html\ndata-page="login">\n\n</html>'},
    badge: 'Wi-Fi sign-in · 1',
    notice: /^This Wi-Fi needs a sign-in/,
  },
]) {
  test(`${fault} is reported, and the queue is sent when it ends`, async ({app, owner, page}) => {
    await page.route(API_PATTERN, route => route.fulfill({...response, headers: CORS_HEADERS}));
    await enterStock(app, item, 'Stock in', '50');
    await app.expectSyncStatus(badge);
    await app.openSyncQueue();
    await expect(app.getText(notice)).toBeVisible();

    await app.unblockApi();

    await owner.pollStockQty(item).toBe(50);
  });
}

test('full storage keeps the form and the queue until space is freed', async ({
  app,
  owner,
  page,
}) => {
  await app.setOffline(true);
  await enterStock(app, item, 'Stock in', '50');
  await app.expectSyncStatus('Offline · 1');
  await page.evaluate(() => {
    const {storage} = window.dhuriPreview;
    const {setItem, setMany} = storage;
    window.freeStorage = () => Object.assign(storage, {setItem, setMany});
    storage.setItem = storage.setMany = () => Promise.reject(new Error('SQLITE_FULL'));
  });
  await app.setOffline(false);
  await expect(app.getText("The phone's storage is full")).toBeVisible();
  await enterStock(app, item, 'Stock in', '7');
  await expect(page.getByText(/^This could not be saved/).first()).toBeVisible();

  await page.evaluate(() => window.freeStorage());
  await app.pressButton('Save');

  await owner.pollStockQty(item).toBe(57);
});

test('a corrupt cache shard is downloaded again, and the queue is kept', async ({
  app,
  owner,
  page,
}) => {
  await app.blockApi();
  await enterStock(app, item, 'Stock in', '50');
  await app.expectSyncStatus('Offline · 1');

  await truncateStoredValue(page, 'shard|items', 40);
  await expect(app.getText(/copy of the company was damaged/)).toBeVisible();
  await expect(app.getText(/^Safe on this phone: 1 change/)).toBeVisible();
  await app.unblockApi();

  await app.expectSyncStatus('Synced');
  expect(await owner.getStockQty(item)).toBe(50);
});

test('a garbled shard that Home reads leads straight to the rebuild', async ({app, page}) => {
  await app.blockApi();
  await garbleStoredValues(page, 'shard|companies');
  await page.addInitScript(() => {
    // React logs each error that a boundary catches.
    console.error = () => {};
    window.addedTexts = [];
    new MutationObserver(mutations => {
      const nodes = mutations.flatMap(({addedNodes}) => [...addedNodes]);
      window.addedTexts.push(...nodes.map(node => node.textContent));
    }).observe(document, {subtree: true, childList: true});
  });

  await page.reload();

  await expect(app.getText(/copy of the company was damaged/)).toBeVisible();
  expect(await page.evaluate(() => window.addedTexts.join())).not.toContain('Something went wrong');
  await app.unblockApi();
  await app.expectSyncStatus('Synced');
});

test('a corrupt queue entry is shown, and the others are sent', async ({app, owner, page}) => {
  await app.blockApi();
  await enterStock(app, item, 'Stock in', '50');
  await app.expectSyncStatus('Offline · 1');
  await enterStock(app, item, 'Stock in', '7');
  await app.expectSyncStatus('Offline · 2');

  await truncateStoredValue(page, 'queue.', 40);
  await app.unblockApi();
  await app.openSyncQueue();

  await expect(app.getText('Damaged change')).toBeVisible();
  await owner.pollStockQty(item).toBe(7);
});

test('a corrupt queue entry shows its readable fields, and shares its text', async ({
  app,
  page,
}) => {
  await app.blockApi();
  await enterStock(app, item, 'Stock in', '50');
  await app.expectSyncStatus('Offline · 1');
  const storedText = await truncateStoredValue(page, 'queue.', 400);
  await app.openSyncQueue();

  await app.pressButton('Details');
  await expect(app.getLabelledValue('Item')).toContainText(item.name);
  await expect(app.getLabelledValue('Quantity')).toContainText('50');
  await app.pressButton('Share as text');

  expect(await takeSharedText(app)).toContain(storedText);
});

test("a clock set back offline is reported, and work keeps the server's date", async ({
  app,
  owner,
  page,
}) => {
  await app.setOffline(true);
  await page.clock.setSystemTime(Date.now() - 3 * YEAR_MS);

  await enterStock(app, item, 'Stock in', '50');
  await expect(app.getText("The phone's clock is 3 years behind")).toBeVisible();
  await app.setOffline(false);

  await owner.pollRecords('/stock-moves').toHaveLength(1);
  const [move] = await owner.listRecords('/stock-moves');
  expect(Math.abs(Date.now() - Date.parse(move.at))).toBeLessThan(HOUR_MS);
});
