const {expect, test} = require('../support/fixtures');

test('acceptance check 1: a new item opens with 0 stock when its barcode is scanned', async ({
  app,
  owner,
}) => {
  await app.signIn(owner.email);
  await app.openTab('Inventory');
  await app.pressButton('New item');
  await app.fillField('Name', 'Bearing 6204');
  await app.fillField('SKU', 'BO-6204');
  await app.fillField('Barcode', '8901234567890');
  await app.pressButton('Save item');
  await expect(app.getButton('Move stock')).toBeVisible();
  await app.pressButton('Back');
  await app.expectSyncStatus('Synced');

  await app.pressButton('Scan');
  await app.scanBarcode('8901234567890');

  await expect(app.getRow('Bearing 6204')).toContainText('0 pcs in Main store');
});

test('a duplicate SKU is reported at its field, and the form keeps what was typed', async ({
  app,
  owner,
}) => {
  await owner.createItem({sku: 'BO-6204'});
  await app.signIn(owner.email);
  await app.openScreen('ItemForm');
  await app.fillField('Name', 'Another bearing');
  await app.fillField('SKU', 'bo-6204');

  await app.pressButton('Save item');

  await expect(app.getText('Bearing 6204 already has this SKU.')).toBeVisible();
  await expect(app.getField('Name')).toHaveValue('Another bearing');
});

test("an offline edit keeps another device's change to a different field", async ({app, owner}) => {
  const item = await owner.createItem();
  await app.signIn(owner.email);
  await app.setOffline(true);
  await app.openScreen('ItemForm', {itemId: item.id});
  await app.fillField('Name', 'Bearing 6204 ZZ');
  await app.pressButton('Save item');
  await owner.patch(`/items/${item.id}`, {hsn: '848210'});

  await app.setOffline(false);

  await owner
    .pollRecord(`/items/${item.id}`)
    .toMatchObject({name: 'Bearing 6204 ZZ', hsn: '848210'});
});

test('an archived item leaves the list', async ({app, owner}) => {
  await owner.createItem();
  await app.signIn(owner.email);
  await app.openTab('Inventory');
  await app.pressRow('Bearing 6204');

  await app.pressMenuAction('Archive item');
  await app.pressButton('Archive');
  await app.pressButton('Back');

  await expect(app.getText('No items yet')).toBeVisible();
});
