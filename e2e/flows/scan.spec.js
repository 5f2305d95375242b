const {expect, test} = require('../support/fixtures');

const BARCODE = '8901234567890';

const enterScannedStock = async (app, action, qty) => {
  await app.pressButton('Scan');
  await app.scanBarcode(BARCODE);
  await app.pressChip(action);
  await app.fillField('Quantity', qty);
};

test('acceptance check 4: a FIFO issue of 7 costs 74 and leaves 3 at 12', async ({app, owner}) => {
  const item = await owner.createItem({barcode: BARCODE});
  await owner.moveStock(item, 5, 10);
  await owner.moveStock(item, 5, 12);
  await app.signIn(owner.email);

  await enterScannedStock(app, 'Stock out', '7');
  await app.pressButton('Save and scan next');

  await app.openScreen('ItemDetail', {itemId: item.id});
  await expect(app.getLabelledValue('−7 pcs')).toContainText('₹74.00');
  await expect(app.getText('3 pcs at ₹12.00')).toBeVisible();
});

test('an unknown code creates an item and returns to the scan', async ({app, owner}) => {
  await app.signIn(owner.email);
  await app.pressButton('Scan');
  await app.scanBarcode(BARCODE);

  await app.pressButton('Create an item with this code');
  await app.fillField('Name', 'Oil seal');
  await app.fillField('SKU', 'OS-1');
  await app.pressButton('Save item');

  await expect(app.getRow('Oil seal')).toContainText('0 pcs in Main store');
  await owner.pollRecords('/items').toMatchObject([{barcode: BARCODE}]);
});

test('a denied camera falls back to typing the code', async ({app, owner}) => {
  await owner.createItem({barcode: BARCODE});
  await app.signIn(owner.email, {cameraStatus: 'denied'});
  await app.pressButton('Scan');

  await app.fillField('Barcode or SKU', BARCODE);
  await app.pressButton('Find');

  await expect(app.getRow('Bearing 6204')).toBeVisible();
});

test('a transfer moves stock to another location', async ({app, owner}) => {
  const item = await owner.createItem({barcode: BARCODE});
  await owner.moveStock(item, 10, 5);
  const floor = await owner.post('/locations', {branch_id: owner.branchId, name: 'Shop floor'});
  await app.signIn(owner.email);

  await enterScannedStock(app, 'Transfer', '4');
  await app.selectOption('To', 'Shop floor');
  await app.pressButton('Save and scan next');

  await owner.pollStockQty(item, floor.id).toBe(4);
});

test('an offline count keeps an issue that another user made after it', async ({app, owner}) => {
  const item = await owner.createItem({barcode: BARCODE});
  await owner.moveStock(item, 100, 5);
  await app.signIn((await owner.addUser('store_keeper')).email);
  await app.setOffline(true);
  await enterScannedStock(app, 'Count', '98');
  await app.pressButton('Save and scan next');
  await expect(app.getText('Scan an item')).toBeVisible();
  await owner.moveStock(item, -10);

  await app.setOffline(false);

  await owner.pollStockQty(item).toBe(88);
});
