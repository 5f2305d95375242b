const {password, users} = require('../../dev/logins.json');
const {test} = require('../support/fixtures');
const {truncateStoredValue} = require('../support/storage');

test('first download', async ({app, page, inspector, captureScreen}) => {
  await page.route('**/sync*', pull => inspector.ignoreRequest(pull.request()));
  await app.launchApp();
  await app.fillField('Phone or e-mail', users[0].email);
  await app.fillField('Password', password);
  await app.pressButton('Sign in');
  await captureScreen('first-download', 'Opening…');
  await app.setOffline(true);
  await captureScreen('first-download-offline', 'Waiting for a connection');
});

test('a stored report while offline', async ({app, signInToDemo, captureScreen}) => {
  await signInToDemo();
  await app.openScreen('Report', {name: 'profit-loss'});
  await app.getText('By month').waitFor();
  await app.setOffline(true);
  await captureScreen('report-outdated', /^Not up to date/);
});

test('sync queue', async ({app, owner, captureScreen}) => {
  const item = await owner.createItem({name: 'Oil seal 40 × 62'});
  await owner.moveStock(item, 2, 22);
  await app.signIn(owner.email);
  await app.openScreen('StockEntry', {itemId: item.id, initialValues: {action: 'out', qty: '5'}});
  await app.pressButton('Save');
  await app.expectSyncStatus('1 failed');
  await app.setOffline(true);
  await app.openScreen('StockEntry', {itemId: item.id, initialValues: {qty: '40'}});
  await app.pressButton('Save');
  await app.openSyncQueue();
  await captureScreen('sync-queue', 'Saved on this phone');
});

test('corrupt queue entry', async ({app, owner, page, captureScreen}) => {
  const item = await owner.createItem({name: 'Oil seal 40 × 62', purchase_rate: 22});
  await app.signIn(owner.email);
  await app.blockApi();
  await app.openScreen('StockEntry', {itemId: item.id, initialValues: {qty: '40'}});
  await app.pressButton('Save');
  await app.expectSyncStatus('Offline · 1');
  await truncateStoredValue(page, 'queue.', 600);
  await app.openSyncQueue();
  await captureScreen('sync-queue-corrupt', 'Damaged change');
  await app.pressButton('Details');
  await captureScreen('sync-queue-corrupt-details', 'Share as text');
});
