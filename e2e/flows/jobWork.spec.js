const {addDays, getBusinessDate} = require('../../src/utils/dates');
const {expect, test} = require('../support/fixtures');
const {
  createWorkOrder,
  enterInspectedOutput,
  enterReleasedOrder,
} = require('../support/production');
const {takeSharedJson} = require('../support/sharedFiles');

const createCasting = async (owner, unitCost = 50) => {
  const casting = await owner.createItem({name: 'Casting'});
  await owner.moveStock(casting, 1000, unitCost);
  return casting;
};

const createJobWorker = (owner, name = 'Girnar CNC') =>
  owner.createParty({type: 'subcontractor', name, gstin: '24AABCG1111A1Z5'});

const createSentCard = async (owner, item, qty, header) => {
  const card = await owner.post('/job-cards', {
    subcontractor_id: (await createJobWorker(owner)).id,
    process: 'Machining',
    rate_per_unit: 18,
  });
  const lines = [{item_id: item.id, qty}];
  return owner.post(`/job-cards/${card.id}/record-material`, {lines, ...header});
};

const createFlangeBom = async owner =>
  owner.post('/boms', {
    item_id: (await owner.createItem({name: 'Flange'})).id,
    output_qty: 1,
    lines: [{item_id: (await createCasting(owner)).id, qty: 1}],
    operations: [{process: 'Boring', subcontractor_id: (await createJobWorker(owner)).id, rate: 4}],
  });

const enterCard = async (app, partyLabel, partyName, process, rate) => {
  await app.pressField(partyLabel);
  await app.pressRow(partyName);
  await app.fillField('Process', process);
  await app.fillField('Rate per unit', rate);
  await app.pressButton('Save job card');
};

const enterMaterial = async (app, itemName, qty) => {
  await app.pressButton('Add item');
  await app.pressRow(itemName);
  await app.fillField('Quantity', qty);
  await app.pressButton(/^(Save challan|Take from stock)$/);
};

const enterReturn = async (app, quantitiesByLabel) => {
  await app.fillFields(quantitiesByLabel);
  await app.pressButton('Save challan');
};

for (const isOffline of [false, true]) {
  test(`acceptance check 8: 100 pcs return at ₹3 for ₹300, ${isOffline ? 'offline' : 'online'}`, async ({
    app,
    owner,
  }) => {
    await createCasting(owner);
    await createJobWorker(owner);
    await app.signIn((await owner.addUser('supervisor')).email);
    await app.setOffline(isOffline);

    await app.pressButton('Job card');
    await enterCard(app, 'Job worker', 'Girnar CNC', 'Machining', '3');
    await app.pressButton('Send material');
    await enterMaterial(app, 'Casting', '100');
    await app.pressButton('Record return');
    await enterReturn(app, {Accepted: '100'});

    await expect(app.getText('Job card completed')).toBeVisible();
    await expect(app.getLabelledValue('Process cost')).toContainText('₹300.00');
    await app.setOffline(false);
    await owner.pollRecords('/job-cards').toMatchObject([{status: 'completed', cost: '300.00'}]);
  });
}

test('castings sent onward offline come back at ₹233.10 and are billed', async ({app, owner}) => {
  const casting = await createCasting(owner, '209.10');
  const card = await createSentCard(owner, casting, 1000);
  await createJobWorker(owner, 'Aji Electroplating');
  await app.signIn(owner.email);
  await app.setOffline(true);
  await app.openScreen('JobCardDetail', {jobCardId: card.id});

  await app.pressMenuAction('Send onward');
  await app.pressField('Next job card');
  await app.pressButton('New job card');
  await enterCard(app, 'Job worker', 'Aji Electroplating', 'Plating', '6');
  await enterReturn(app, {Accepted: '600'});
  await expect(app.getLabelledValue('With them')).toContainText('400 pcs');
  await app.pressRow('On to Aji Electroplating');
  await app.pressRow('Went on to');
  await app.pressButton('Record return');
  await enterReturn(app, {Accepted: '600'});
  await app.pressButton('Enter bill');
  await app.fillField('Their bill number', 'AE/88');
  await app.pressButton('Submit bill');
  await app.setOffline(false);

  await owner.pollRecords('/documents').toMatchObject([{status: 'approved', total: '4248.00'}]);
  await owner
    .pollRecords(`/stock-balances?location_id=${owner.locationId}`)
    .toMatchObject([{qty: '600.000', value: '139860.00'}]);
});

test("a customer's cloth is delivered with a loss and invoiced for ₹12,096", async ({
  app,
  owner,
}) => {
  const cloth = await owner.createItem({name: 'Grey cloth', uom: 'MTR'});
  await owner.moveStock(cloth, 200, 40);
  await owner.moveStock(await owner.createItem({name: 'Blue dye', uom: 'KGS'}), 10, 300);
  await owner.createParty({name: 'Surat Sarees'});
  await app.signIn(owner.email);

  await app.pressButton('Job card');
  await app.pressChip('We do the work');
  await app.selectOption('GST on the work', '5%');
  await enterCard(app, 'Customer', 'Surat Sarees', 'Dyeing', '12');
  await app.pressButton('Receive material');
  await enterMaterial(app, 'Grey cloth', '1000');
  await app.pressMenuAction('Use our material');
  await enterMaterial(app, 'Blue dye', '5');
  await app.pressButton('Deliver');
  await enterReturn(app, {Accepted: '960', 'Lost in process': '40'});
  await expect(app.getLabelledValue('Margin')).toContainText('₹10,020.00');
  await app.pressButton('Raise invoice');
  await app.pressButton('Submit invoice');

  await owner.pollRecords('/documents').toMatchObject([{kind: 'INVOICE', total: '12096.00'}]);
  expect(await owner.getStockQty(cloth)).toBe(200);
});

test('a return above the balance is refused with the balance', async ({app, owner}) => {
  const card = await createSentCard(owner, await createCasting(owner), 100);
  await app.signIn((await owner.addUser('store_keeper')).email);
  await app.openScreen('JobCardDetail', {jobCardId: card.id});

  await app.pressButton('Record return');
  await enterReturn(app, {Accepted: '99', Rejected: '2'});

  await expect(app.getText('The balance is only 100 pcs.')).toBeVisible();
});

test('Home warns of the one-year limit, and cancelling recovers the material', async ({
  app,
  owner,
}) => {
  const casting = await createCasting(owner);
  const date = addDays(getBusinessDate(), -350);
  await createSentCard(owner, casting, 100, {date});
  await app.signIn(owner.email);

  await app.pressRow('GST time limit ends');
  await app.pressMenuAction('Cancel job card');
  await app.fillField('Reason', 'Never started');
  await app.pressButton('Cancel job card');

  await owner.pollStockQty(casting).toBe(1000);
});

test('cancelling a work order cancels the card that its release created', async ({app, owner}) => {
  const order = await createWorkOrder(owner, await createFlangeBom(owner));
  await app.signIn(owner.email);
  await app.openScreen('WorkOrderDetail', {workOrderId: order.id});

  await app.pressButton('Release to the shop floor');
  await expect(app.getText('Job cards')).toBeVisible();
  await app.pressMenuAction('Cancel work order');
  await app.fillField('Reason', 'Order withdrawn');
  await app.pressButton('Cancel work order');

  await owner.pollRecords('/work-orders').toMatchObject([{status: 'cancelled'}]);
  expect(await owner.listRecords('/job-cards')).toMatchObject([{status: 'cancelled'}]);
});

test("a work order's card, entered offline, adds its cost to the output", async ({app, owner}) => {
  const bom = await createFlangeBom(owner);
  await app.signIn(owner.email);
  await app.setOffline(true);
  await app.openScreen('WorkOrderForm', {initialValues: {bom_id: bom.id}});
  await enterReleasedOrder(app);

  await app.pressRow('Boring · Pending');
  await app.pressMenuAction('Edit job card');
  await app.fillField('Rate per unit', '5');
  await app.pressButton('Save job card');
  await app.pressButton('Send material');
  await app.pressButton('Save challan');
  await app.pressButton('Record return');
  await enterReturn(app, {Accepted: '10'});
  await expect(app.getText('Job card completed')).toBeVisible();
  await app.pressButton('Back');
  await enterInspectedOutput(app, '10');
  await app.setOffline(false);

  await owner
    .pollRecords('/work-orders')
    .toMatchObject([{status: 'completed', output_value: '550.00'}]);
});

test('the accountant exports ITC-04 with the challans sent', async ({app, owner}) => {
  const card = await createSentCard(owner, await createCasting(owner), 100);
  await app.signIn((await owner.addUser('accountant')).email);
  await app.openScreen('Itc04');

  await app.pressButton('Share JSON');

  expect((await takeSharedJson(app)).m2jw).toMatchObject([
    {chnum: card.challans[0].number, itms: [{qty: 100, txval: 5000}]},
  ]);
});

test('a wrong return is reversed, which reopens its card', async ({app, owner}) => {
  const casting = await createCasting(owner);
  const card = await createSentCard(owner, casting, 100);
  await owner.post(`/job-cards/${card.id}/record-return`, {
    lines: [{item_id: casting.id, qty: 100}],
  });
  await app.signIn((await owner.addUser('supervisor')).email);
  await app.openScreen('JobCardDetail', {jobCardId: card.id});

  await app.pressRow('JR/');
  await app.pressButton('Reverse');
  await app.fillField('Reason', 'Only 10 came');
  await app.pressButton('Reverse challan');
  await expect(app.getText('Reversed: Only 10 came')).toBeVisible();
  await app.pressButton('Close');

  await expect(app.getLabelledValue('With them')).toContainText('100 pcs');
});

test("a store keeper's challan is valued at the last rate entered, and shared offline", async ({
  app,
  owner,
}) => {
  const casting = await createCasting(owner);
  const lines = [{item_id: casting.id, qty: 100, taxable_value: 6000}];
  const card = await createSentCard(owner, casting, 100, {lines});
  await app.signIn((await owner.addUser('store_keeper')).email);
  await app.setOffline(true);
  await app.openScreen('JobCardDetail', {jobCardId: card.id});

  await app.pressButton('Send material');
  await app.fillField('Quantity', '25');
  await app.pressButton('Save challan');
  await app.pressRow('Pending #');
  await app.pressButton('Share PDF');

  expect((await app.takeSharedFile()).html).toContain('₹1,500.00');
});

test('a store keeper cannot share a challan that shows the cost', async ({app, owner}) => {
  const card = await createSentCard(owner, await createCasting(owner), 100);
  await app.signIn((await owner.addUser('store_keeper')).email);
  await app.openScreen('JobCardDetail', {jobCardId: card.id});

  await app.pressRow('JW/');

  await expect(app.getText(/Ask a supervisor or the office/)).toBeVisible();
  await expect(app.getButton('Share PDF')).toBeHidden();
});

test("a job card's QC checklist is filled in offline", async ({app, owner}) => {
  const casting = await createCasting(owner);
  const card = await createSentCard(owner, casting, 100);
  await owner.post('/qc-templates', {item_id: casting.id, params: [{name: 'Bore'}]});
  await app.signIn((await owner.addUser('supervisor')).email);
  await app.setOffline(true);
  await app.openScreen('JobCardDetail', {jobCardId: card.id});
  await app.pressButton('Record return');
  await enterReturn(app, {Accepted: '60'});

  await app.pressMenuAction('QC checklist');
  await app.pressChip('Pass');
  await app.pressButton('Save inspection');
  await app.setOffline(false);

  await owner
    .pollRecords('/qc-inspections')
    .toMatchObject([{ref_number: card.number, params: [{name: 'Bore', pass: true}]}]);
});

test('a delivery challan is shared once its missing value is added', async ({app, owner}) => {
  const lines = [{item_id: (await owner.createItem({name: 'Grey cloth'})).id, qty: 100}];
  const customer = await owner.createParty();
  const card = await owner.post('/job-cards', {
    direction: 'inward',
    customer_id: customer.id,
    process: 'Dyeing',
  });
  await owner.post(`/job-cards/${card.id}/record-material`, {lines});
  await owner.post(`/job-cards/${card.id}/record-return`, {lines});
  await app.signIn((await owner.addUser('store_keeper')).email);
  await app.openScreen('JobCardDetail', {jobCardId: card.id});

  await app.pressRow('JW/');
  await app.pressButton('Add value');
  await app.fillField('Grey cloth', '4000');
  await app.pressButton('Save value');
  await app.pressButton('Share PDF');

  expect((await app.takeSharedFile()).html).toContain('₹4,000.00');
});

test('a queued return marks only its job worker', async ({app, owner}) => {
  const card = await createSentCard(owner, await createCasting(owner), 100);
  await owner.createParty({type: 'subcontractor', name: 'Somnath Plating'});
  await app.signIn(owner.email);
  await app.setOffline(true);
  await app.openScreen('JobCardDetail', {jobCardId: card.id});
  await app.pressButton('Record return');
  await enterReturn(app, {Accepted: '40'});
  await expect(app.getText('Saved on this phone, and waiting to sync.')).toBeVisible();

  await app.openScreen('JobWorkerList');

  await expect(app.getRow('Girnar CNC')).toContainText('Waiting to sync');
  await expect(app.getRow('Somnath Plating')).not.toContainText('Waiting to sync');
});
