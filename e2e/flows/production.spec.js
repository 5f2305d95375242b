const {expect, test} = require('../support/fixtures');

/** One shaft takes 2 kg of steel with 10% scrap, and the store has 100 kg. */
const createShaftBom = async (owner, overrides) => {
  const steel = await owner.createItem({name: 'Steel bar', uom: 'KGS', barcode: '8901234567890'});
  const shaft = await owner.createItem({name: 'Shaft'});
  await owner.moveStock(steel, 100, 50);
  const lines = [{item_id: steel.id, qty: 2, scrap_pct: 10}];
  const bom = await owner.post('/boms', {item_id: shaft.id, output_qty: 1, lines, ...overrides});
  return {steel, shaft, bom};
};

const createReleasedOrder = async (owner, bom) => {
  const order = await owner.post('/work-orders', {bom_id: bom.id, qty: 10});
  return owner.post(`/work-orders/${order.id}/release`);
};

const enterReleasedOrder = async app => {
  await app.fillField('Quantity', '10');
  await app.pressButton('Save work order');
  await app.pressButton('Release to the shop floor');
};

const enterInspectedOutput = async (app, qty) => {
  await app.pressButton('Record output');
  await app.fillField('Quantity', qty);
  await app.pressButton('Send to QC');
  await app.pressButton('QC');
  await app.pressButton('Save inspection');
};

const expectStock = (owner, item, qty) => expect.poll(() => owner.getStockQty(item)).toBe(qty);

test('acceptance check 7: a new BOM and an order for 10 units consume 22 kg', async ({
  app,
  owner,
}) => {
  const steel = await owner.createItem({name: 'Steel bar', uom: 'KGS'});
  const shaft = await owner.createItem({name: 'Shaft'});
  await owner.moveStock(steel, 100, 50);
  await app.signIn((await owner.addUser('supervisor')).email);
  await app.openTab('Production');
  await app.pressChip('BOMs');
  await app.pressButton('New BOM');
  await app.pressField('Finished item');
  await app.pressRow('Shaft');
  await app.pressButton('Add component');
  await app.pressRow('Steel bar');
  await app.fillField('Quantity', '2');
  await app.fillField('Scrap', '10');
  await app.pressButton('Save BOM');

  await app.pressButton('New work order');
  await enterReleasedOrder(app);
  await enterInspectedOutput(app, '10');

  await expect(app.getText('22 kg used')).toBeVisible();
  await expectStock(owner, shaft, 10);
  await expectStock(owner, steel, 78);
});

test('acceptance check 7: 22 kg go in all when 12 kg are issued first, offline', async ({
  app,
  owner,
}) => {
  const {steel, shaft} = await createShaftBom(owner);
  await app.signIn(owner.email);
  await app.setOffline(true);
  await app.openTab('Production');
  await app.pressButton('New work order');
  await app.pressField('BOM');
  await app.pressRow('Shaft');
  await enterReleasedOrder(app);

  await app.pressButton('Issue');
  await app.fillField('Steel bar', '12');
  await app.pressButton('Issue material');
  await enterInspectedOutput(app, '10');
  await app.pressRow('22 kg used');
  await expect(app.getLabelledValue('In stock')).toContainText('78 kg');
  await app.setOffline(false);

  await expectStock(owner, shaft, 10);
  await expectStock(owner, steel, 78);
});

test('a store keeper opens an order by its barcode and issues by scan', async ({app, owner}) => {
  const {steel, bom} = await createShaftBom(owner);
  const order = await createReleasedOrder(owner, bom);
  await app.signIn((await owner.addUser('store_keeper')).email);

  await app.pressButton('Scan');
  await app.scanBarcode(order.number);
  await app.pressButton('Issue');
  await app.pressButton('Scan');
  await app.scanBarcode(steel.barcode);
  await app.pressButton('Issue material');

  await expect(app.getRow('Steel bar')).toContainText('22 of 22 kg');
  await expect(app.getText('Cost so far')).toBeHidden();
  await expectStock(owner, steel, 78);
});

test('the shop floor records a run, a pause and counts offline', async ({app, owner}) => {
  const machine = await owner.post('/machines', {name: 'Lathe', location_id: owner.locationId});
  const {bom} = await createShaftBom(owner, {
    operations: [{process: 'Turning', machine_id: machine.id}],
  });
  await app.signIn(owner.email);
  await app.setOffline(true);
  await app.openScreen('WorkOrderForm', {initialValues: {bom_id: bom.id}});
  await enterReleasedOrder(app);
  await app.pressButton('Back');
  await app.openTab('Production');
  await app.pressChip('Shop floor');

  await app.pressButton('Start');
  await app.pressButton('Count');
  await app.fillField('Good', '5');
  await app.pressButton('Increase rejected');
  await app.pressButton('Save count');
  await app.pressButton('Pause');
  await app.pressButton('Tool change');
  await app.pressButton('Resume');
  await app.pressButton('Finish');
  await app.pressButton('Increase rejected');
  await app.pressButton('Finish operation');
  await expect(app.getText('Free')).toBeVisible();
  await app.setOffline(false);

  await expect
    .poll(() => owner.listRecords('/work-orders'))
    .toMatchObject([
      {operations: [{status: 'finished', good_qty: '8.000', rejected_qty: '2.000'}]},
    ]);
  expect(await owner.listRecords('/operation-time-logs')).toMatchObject([
    {pause_reason: ''},
    {pause_reason: 'Tool change'},
  ]);
});

test('a short completion returns the material that is left', async ({app, owner}) => {
  const {steel, bom} = await createShaftBom(owner);
  const order = await createReleasedOrder(owner, bom);
  await owner.post(`/work-orders/${order.id}/issue-material`, {
    lines: [{item_id: steel.id, qty: 22}],
  });
  await app.signIn(owner.email);
  await app.openScreen('WorkOrderDetail', {workOrderId: order.id});
  await app.pressMenuAction('Return material');
  await app.fillField('Steel bar', '2');
  await app.pressButton('Return material');
  await expectStock(owner, steel, 80);
  await enterInspectedOutput(app, '5');

  await app.pressMenuAction('Complete short');
  await app.fillField('Reason', 'Customer needs only five');
  await app.pressButton('Complete short');

  await expect(app.getText('11 kg used')).toBeVisible();
  await expectStock(owner, steel, 89);
});

test('the BOM editor saves operations in the order shown', async ({app, owner}) => {
  const {bom} = await createShaftBom(owner, {operations: [{process: 'Turning'}]});
  await app.signIn(owner.email);
  await app.openScreen('BomForm', {bomId: bom.id});

  await app.pressButton('Add operation');
  await app.fillField('Process', 'Cutting');
  await app.fillField('Rate', '150');
  await app.pressButton('Move step 2 up');
  await app.pressButton('Save BOM');

  await expect
    .poll(() => owner.get(`/boms/${bom.id}`))
    .toMatchObject({operations: [{process: 'Cutting', rate: '150.0000'}, {process: 'Turning'}]});
});

test('the BOM editor refuses an empty list of components, and names a cycle', async ({
  app,
  owner,
}) => {
  const {steel} = await createShaftBom(owner);
  await app.signIn(owner.email);
  await app.openScreen('BomForm', {initialValues: {item_id: steel.id}});
  await app.pressButton('Save BOM');
  await expect(app.getText('Add at least one component.')).toBeVisible();

  await app.pressButton('Add component');
  await app.pressRow('Shaft');
  await app.fillField('Quantity', '1');
  await app.pressButton('Save BOM');

  await expect(
    app.getText('An item cannot be made from itself: Steel bar → Shaft → Steel bar.'),
  ).toBeVisible();
});
