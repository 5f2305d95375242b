const {expect, test} = require('../support/fixtures');
const {
  createReleasedOrder,
  createShaftBom,
  enterInspectedOutput,
  enterReleasedOrder,
} = require('../support/production');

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
  await owner.pollStockQty(shaft).toBe(10);
  await owner.pollStockQty(steel).toBe(78);
});

test('acceptance check 7: 22 kg go in all when 12 kg are issued first, offline', async ({
  app,
  owner,
}) => {
  const {steel, shaft} = await createShaftBom(owner, {scrapPct: 10});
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

  await owner.pollStockQty(shaft).toBe(10);
  await owner.pollStockQty(steel).toBe(78);
});

test('a store keeper opens an order by its barcode and issues by scan', async ({app, owner}) => {
  const {steel, bom} = await createShaftBom(owner, {scrapPct: 10});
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
  await owner.pollStockQty(steel).toBe(78);
});

test('the shop floor records a run, a pause and counts offline', async ({app, owner}) => {
  const machine = await owner.createMachine();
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

  await owner
    .pollRecords('/work-orders')
    .toMatchObject([
      {operations: [{status: 'finished', good_qty: '8.000', rejected_qty: '2.000'}]},
    ]);
  expect(await owner.listRecords('/operation-time-logs')).toMatchObject([
    {pause_reason: ''},
    {pause_reason: 'Tool change'},
  ]);
});

test('a short completion returns the material that is left', async ({app, owner}) => {
  const {steel, bom} = await createShaftBom(owner, {scrapPct: 10});
  const order = await createReleasedOrder(owner, bom);
  await owner.post(`/work-orders/${order.id}/issue-material`, {
    lines: [{item_id: steel.id, qty: 22}],
  });
  await app.signIn(owner.email);
  await app.openScreen('WorkOrderDetail', {workOrderId: order.id});
  await app.pressMenuAction('Return material');
  await app.fillField('Steel bar', '2');
  await app.pressButton('Return material');
  await owner.pollStockQty(steel).toBe(80);
  await enterInspectedOutput(app, '5');

  await app.pressMenuAction('Complete short');
  await app.fillField('Reason', 'Customer needs only five');
  await app.pressButton('Complete short');

  await expect(app.getText('11 kg used')).toBeVisible();
  await owner.pollStockQty(steel).toBe(89);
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

  await owner
    .pollRecord(`/boms/${bom.id}`)
    .toMatchObject({operations: [{process: 'Cutting', rate: '150.0000'}, {process: 'Turning'}]});
});

test('the BOM editor refuses an empty list of components', async ({app, owner}) => {
  const item = await owner.createItem();
  await app.signIn(owner.email);
  await app.openScreen('BomForm', {initialValues: {item_id: item.id}});

  await app.pressButton('Save BOM');

  await expect(app.getText('Add at least one component.')).toBeVisible();
});

test('the BOM editor names a cycle', async ({app, owner}) => {
  const {steel} = await createShaftBom(owner);
  await app.signIn(owner.email);
  await app.openScreen('BomForm', {initialValues: {item_id: steel.id}});

  await app.pressButton('Add component');
  await app.pressRow('Shaft');
  await app.fillField('Quantity', '1');
  await app.pressButton('Save BOM');

  await expect(
    app.getText('An item cannot be made from itself: Steel bar → Shaft → Steel bar.'),
  ).toBeVisible();
});
