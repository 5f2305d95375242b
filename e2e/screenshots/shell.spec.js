const {test} = require('../support/fixtures');

test('home and more', async ({app, signInToDemo, captureScreen}) => {
  await signInToDemo();
  await captureScreen('home', 'Needs you');
  await app.openTab('More');
  await captureScreen('more', 'Sync queue');
});

test('not permitted', async ({app, signInToDemo, captureScreen}) => {
  await signInToDemo('employee');
  await app.openScreen('PartyList');
  await captureScreen('not-permitted', 'Your role does not include this');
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
