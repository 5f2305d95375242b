const {API_URL} = require('../support/config');
const {editLine, submitEditor} = require('../support/documents');
const {expect, test} = require('../support/fixtures');
const {enterStock} = require('../support/stock');

/** Leaves the sync queue open on an issue of 5 that failed against a stock of 2. */
const createFailedIssue = async (app, owner) => {
  const item = await owner.createItem();
  await owner.moveStock(item, 2, 10);
  await app.signIn(owner.email);
  await app.setOffline(true);
  await enterStock(app, item, 'Stock out', '5');
  await app.expectSyncStatus('Offline · 1');
  await app.setOffline(false);
  await app.expectSyncStatus('1 failed');
  await app.openSyncQueue();
  return item;
};

/** Opens the editor of a failed invoice, whose second of three lines exceeded the stock. */
const editFailedInvoice = async (app, owner) => {
  const party = await owner.createParty();
  const lines = [];
  for (const [name, stockQty] of Object.entries({Axle: 10, Bearing: 2, Coupling: 10})) {
    const item = await owner.createItem({name});
    await owner.moveStock(item, stockQty, 10);
    lines.push({item_id: item.id, qty: '5', rate: '20'});
  }
  await app.signIn(owner.email);
  const initialBody = {party_id: party.id, lines};
  await app.openScreen('DocumentEditor', {kind: 'INVOICE', initialBody});
  await submitEditor(app);
  await app.openScreen('SyncQueue');
  await app.pressButton('Edit');
  await expect(app.getRow('Bearing')).toContainText('Check this line');
};

test('acceptance check 5: an offline issue beyond the stock fails with a message', async ({
  app,
  owner,
}) => {
  await createFailedIssue(app, owner);

  await expect(
    app.getText('Not enough stock. Main store has 2 pcs of Bearing 6204.'),
  ).toBeVisible();
});

test('Retry succeeds after restocking', async ({app, owner}) => {
  const item = await createFailedIssue(app, owner);
  await owner.moveStock(item, 4, 10);

  await app.pressButton('Retry');

  await owner.pollStockQty(item).toBe(1);
});

test('Edit reopens the form, and the corrected entry replaces the failed one', async ({
  app,
  owner,
}) => {
  const item = await createFailedIssue(app, owner);

  await app.pressButton('Edit');
  await app.fillField('Quantity', '2');
  await app.pressButton('Save');

  await expect(app.getText('Nothing is waiting')).toBeVisible();
  expect(await owner.getStockQty(item)).toBe(0);
});

test("a line's server error stays with it when an earlier line is removed", async ({
  app,
  owner,
}) => {
  await editFailedInvoice(app, owner);

  await app.pressRow('Axle');
  await app.pressButton('Remove');

  await expect(app.getRow('Axle')).toBeHidden();
  await expect(app.getRow('Bearing')).toContainText('Check this line');
  await expect(app.getRow('Coupling')).not.toContainText('Check this line');
});

test("a line's server error ends when the line is corrected", async ({app, owner}) => {
  await editFailedInvoice(app, owner);

  await editLine(app, 'Bearing', {Quantity: '2'});

  await expect(app.getRow('Bearing')).not.toContainText('Check this line');
});

test('Discard removes the failed entry', async ({app, owner}) => {
  await createFailedIssue(app, owner);

  await app.pressButton('Discard');
  await expect(app.getText('Discard this change?')).toBeVisible();
  await app.pressButton('Discard');

  await expect(app.getText('Nothing is waiting')).toBeVisible();
});

test('a member of an unanswered batch says why it cannot be edited', async ({app, owner, page}) => {
  const item = await owner.createItem({purchase_rate: 10});
  await app.signIn(owner.email);
  await app.setOffline(true);
  await enterStock(app, item, 'Stock in', '5');
  await app.expectSyncStatus('Offline · 1');
  await enterStock(app, item, 'Stock in', '7');
  await app.openSyncQueue();
  await page.route(`${API_URL}/ops/batch`, route => route.abort());
  await Promise.all([page.waitForRequest(`${API_URL}/ops/batch`), app.setOffline(false)]);

  await app.pressRow('7 pcs');

  await expect(app.getText(/^This may have reached the server already/)).toBeVisible();
});

test('stock entered offline reaches a second device after reconnecting', async ({
  app,
  secondApp,
  owner,
}) => {
  const item = await owner.createItem({purchase_rate: 10});
  await app.signIn(owner.email);
  await secondApp.signIn(owner.email);
  await secondApp.openTab('Inventory');
  await app.setOffline(true);
  await enterStock(app, item, 'Stock in', '50');

  await app.setOffline(false);

  await expect(secondApp.getRow('Bearing 6204')).toContainText('50 pcs');
});

test('the app restarts from its cache and queue while the server is unreachable', async ({
  app,
  owner,
  page,
}) => {
  const item = await owner.createItem({purchase_rate: 10});
  await app.signIn(owner.email);
  await app.blockApi();
  await enterStock(app, item, 'Stock in', '50');
  await app.expectSyncStatus('Offline · 1');

  await page.reload();
  await app.openTab('Inventory');

  await expect(app.getRow('Bearing 6204')).toContainText('50 pcsWaiting to sync');
});
