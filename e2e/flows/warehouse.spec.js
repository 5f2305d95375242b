const {editLine} = require('../support/documents');
const {expect, test} = require('../support/fixtures');

const openInventoryAsStoreKeeper = async (app, owner) => {
  const storeKeeper = await owner.addUser('store_keeper');
  await app.signIn(storeKeeper.email);
  await app.openTab('Inventory');
};

const submitForNewParty = async (owner, kind, lines) => {
  const party = await owner.createParty({type: kind === 'SO' ? 'customer' : 'supplier'});
  return owner.post('/documents', {kind, party_id: party.id, lines, submit: true});
};

const createGrease = owner =>
  owner.createItem({name: 'Grease', sku: 'GREASE', is_batch_tracked: true, purchase_rate: 50});

const receiveBatch = (owner, item, batch_number, expiry_date) =>
  owner.moveStock(item, 10, 50, {batch_number, expiry_date});

const listBatches = async (owner, item) =>
  (await owner.listRecords(`/stock-layers?item_id=${item.id}`)).map(layer => [
    layer.batch_number,
    layer.expiry_date,
    Number(layer.qty_remaining),
  ]);

test('a store keeper receives offline, with a wrong item and an excess flagged', async ({
  app,
  owner,
}) => {
  const bearing = await owner.createItem({sku: 'BEARING'});
  const bolt = await owner.createItem({name: 'Bolt', sku: 'BOLT'});
  const grease = await createGrease(owner);
  await submitForNewParty(
    owner,
    'PO',
    [bearing, grease].map(item => ({item_id: item.id, qty: 10, rate: 60})),
  );
  await openInventoryAsStoreKeeper(app, owner);
  await app.setOffline(true);

  await app.pressChip('Receive');
  await app.pressRow('Sagar Tractors');
  await app.scanBarcode('BOLT');
  await expect(app.getText('Bolt is not on this order.')).toBeVisible();
  await app.scanBarcode('BEARING');
  await editLine(app, 'Bearing 6204', {Quantity: '12'});
  await expect(app.getRow('Bearing 6204')).toContainText('2 extra');
  await app.scanBarcode('GREASE');
  await app.fillField('Quantity', '4');
  await app.fillField('Batch', 'g1');
  await app.pickDate('Expiry', '2090-01-31');
  await app.pressButton('Add');
  await app.pressButton('Make goods receipt');
  await app.pressButton('Continue');
  await expect(app.getText(/Pending #/)).toBeVisible();
  await expect(app.getText(/₹/)).toBeHidden();
  await app.setOffline(false);

  await expect.poll(() => listBatches(owner, grease)).toEqual([['G1', '2090-01-31', 4]]);
  expect(await owner.listRecords(`/stock-balances?item_id=${bearing.id}`)).toMatchObject([
    {qty: '10.000', value: '600.00'},
  ]);
  expect(await owner.getStockQty(bolt)).toBe(0);
});

test('picking shows the bin, refuses an expired batch and creates a challan', async ({
  app,
  owner,
}) => {
  const grease = await createGrease(owner);
  await receiveBatch(owner, grease, 'OLD', '2020-01-01');
  await receiveBatch(owner, grease, 'NEW', '2090-01-01');
  const order = await submitForNewParty(owner, 'SO', [{item_id: grease.id, qty: 6, rate: 90}]);
  await openInventoryAsStoreKeeper(app, owner);
  await app.pressRow('Grease');
  await app.pressMenuAction('Set bin');
  await app.fillField('Bin', 'C-4');
  await app.pressButton('Save');
  await expect(app.getText('Bin C-4')).toBeVisible();

  await app.openScreen('DocumentDetail', {documentId: order.id});
  await app.pressButton('Scan to pick');
  await app.pressRow('Bin C-4 · 10 pcs in stock');
  await expect(app.getField('Batch')).toHaveValue('NEW');
  await app.fillField('Batch', 'OLD');
  await app.pressButton('Add');
  await expect(app.getText('This batch has expired.')).toBeVisible();
  await app.pressChip('NEW · 10 pcs');
  await app.pressButton('Add');
  await app.pressButton('Make delivery challan');
  await owner.pollStockQty(grease).toBe(14);

  await app.openScreen('BatchTrace', {itemId: grease.id, batchNumber: 'NEW'});
  await expect(app.getRow('Sagar Tractors')).toContainText('6 pcs');
});

test('an expired batch is written off from Home, offline', async ({app, owner}) => {
  const grease = await createGrease(owner);
  await receiveBatch(owner, grease, 'OLD', '2020-01-01');
  await receiveBatch(owner, grease, 'NEW', '2090-01-01');
  await app.signIn((await owner.addUser('store_keeper')).email);
  await app.setOffline(true);

  await app.pressRow('1 batch expired');
  await app.pressRow('Batch OLD');
  await app.pressButton('Write off');
  await app.pressButton('Save');
  await expect(app.getText('0 pcs')).toBeVisible();
  await app.setOffline(false);

  await expect
    .poll(async () => (await listBatches(owner, grease)).filter(([, , qty]) => qty > 0))
    .toEqual([['NEW', '2090-01-01', 10]]);
});

for (const [policy, expectedQty] of [
  ['Leave unchanged', 7],
  ['Set to zero', 0],
]) {
  test(`a count resumes after a restart, and applies "${policy}" to uncounted stock`, async ({
    app,
    owner,
    page,
  }) => {
    const bearing = await owner.createItem({sku: 'BEARING'});
    const bolt = await owner.createItem({name: 'Bolt'});
    await owner.moveStock(bearing, 100, 10);
    await owner.moveStock(bolt, 7, 1);
    await openInventoryAsStoreKeeper(app, owner);
    await app.pressChip('Counts');
    await app.pressButton('New count');
    await app.scanBarcode('BEARING');
    await editLine(app, 'Bearing 6204', {Quantity: '98'});
    await expect(app.getText('2 short')).toBeVisible();
    await app.waitUntilPersisted('scanDrafts', '"qty":"98"');

    await page.reload();
    await app.openTab('Inventory');
    await app.pressChip('Counts');
    await app.pressRow('In progress');
    await app.pressButton('Review');
    await app.pressButton('Post count');
    await expect(app.getText(/Choose what happens/)).toBeVisible();
    await app.pressChip(policy);
    await app.pressButton('Post count');
    await app.pressButton('Post');

    await expect(app.getText(/CNT\//)).toBeVisible();
    await expect(app.getText('In progress')).toBeHidden();
    expect(await owner.getStockQty(bearing)).toBe(98);
    expect(await owner.getStockQty(bolt)).toBe(expectedQty);
  });
}

test('saving a counted line unchanged keeps an issue made since it was counted', async ({
  app,
  owner,
}) => {
  const bearing = await owner.createItem({sku: 'BEARING'});
  await owner.moveStock(bearing, 100, 10);
  await openInventoryAsStoreKeeper(app, owner);
  await app.openScreen('CountScan', {locationId: owner.locationId});
  await app.scanBarcode('BEARING');
  await editLine(app, 'Bearing 6204', {Quantity: '98'});
  await app.pressButton('Review');
  await app.pressRow('2 short');
  await owner.moveStock(bearing, -10);

  await app.pressButton('Update');
  await app.pressButton('Post count');
  await app.pressButton('Post');

  await owner.pollStockQty(bearing).toBe(88);
});

test('Home leads to an expired batch', async ({app, owner}) => {
  await receiveBatch(owner, await createGrease(owner), 'OLD', '2020-01-01');
  await app.signIn(owner.email);

  await app.pressRow('1 batch expired');

  await expect(app.getRow('Batch OLD')).toContainText('Expired');
});

test('a refused receipt reopens from the sync queue with its scans', async ({app, owner}) => {
  const bearing = await owner.createItem({sku: 'BEARING'});
  const order = await submitForNewParty(owner, 'PO', [{item_id: bearing.id, qty: 10, rate: 60}]);
  await openInventoryAsStoreKeeper(app, owner);
  await app.setOffline(true);
  await app.openScreen('OrderScan', {orderId: order.id});
  await app.pressRow('Bearing 6204');
  await app.pressButton('Add');
  await app.pressButton('Make goods receipt');
  await expect(app.getText(/Pending #/)).toBeVisible();
  const lines = [{source_line_id: order.lines[0].id, qty: 3}];
  await owner.convertDocument(order, 'GOODS_RECEIPT', lines);
  await app.setOffline(false);

  await app.openScreen('SyncQueue');
  await app.pressButton('Edit');
  await expect(app.getText('3 extra')).toBeVisible();
  await app.pressButton('Make goods receipt');
  await app.pressButton('Continue');

  await owner.pollStockQty(bearing).toBe(10);
});

test('the Scan screen counts one batch', async ({app, owner}) => {
  const grease = await createGrease(owner);
  await receiveBatch(owner, grease, 'A', '2080-01-01');
  await receiveBatch(owner, grease, 'B', '2090-01-01');
  await openInventoryAsStoreKeeper(app, owner);

  await app.openScreen('Scan');
  await app.scanBarcode('GREASE');
  await app.pressChip('Count');
  await app.pressChip('B · 10 pcs');
  await app.fillField('Quantity', '8');
  await app.pressButton('Save and scan next');

  await expect
    .poll(() => listBatches(owner, grease))
    .toEqual([
      ['A', '2080-01-01', 10],
      ['B', '2090-01-01', 8],
    ]);
});

test('the Scan screen takes stock in by the box', async ({app, owner}) => {
  await owner.createItem({sku: 'BEARING', alternate_units: [{uom: 'BOX', ratio: 9}]});
  await app.signIn(owner.email);

  await app.openScreen('Scan');
  await app.scanBarcode('BEARING');
  await app.pressChip(/of 9 pcs/);
  await app.fillField('Quantity', '2');
  await app.fillField(/^Cost per/, '1000');
  await app.pressButton('Save and scan next');

  await owner.pollRecords('/stock-balances').toMatchObject([{qty: '18.000', value: '2000.00'}]);
});

test('a goods receipt gets one label per piece, with its batch', async ({app, owner}) => {
  const line = {item_id: (await createGrease(owner)).id, qty: 3, batch_number: 'G1'};
  const receipt = await submitForNewParty(owner, 'GOODS_RECEIPT', [line]);
  await openInventoryAsStoreKeeper(app, owner);

  await app.openScreen('DocumentDetail', {documentId: receipt.id});
  await app.pressMenuAction('Print labels');
  await app.pressButton('Share PDF');

  expect((await app.takeSharedFile()).html.match(/Batch G1/g)).toHaveLength(3);
});

test('labels start after the used positions and continue on a second sheet', async ({
  app,
  owner,
  page,
}) => {
  await owner.createItem({name: 'Seal <b> & ring'});
  await openInventoryAsStoreKeeper(app, owner);

  await app.pressMenuAction('Print labels');
  await app.pressButton('Choose items');
  await app.topLayer.getByRole('checkbox').click();
  await app.pressButton('Done');
  await app.fillField('Labels', '5');
  await app.fillField('Labels already used on the first sheet', '22');
  await app.pressButton('Share PDF');
  const preview = await page.context().newPage();
  await preview.setContent((await app.takeSharedFile()).html);

  const sheets = await preview.locator('.sheet').all();
  expect(
    await Promise.all(sheets.map(sheet => sheet.getByText('Seal <b> & ring').count())),
  ).toEqual([2, 3]);
});
