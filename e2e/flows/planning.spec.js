const {addDays, getBusinessDate} = require('../../src/utils/dates');
const {TABLET_VIEWPORT} = require('../support/config');
const {expect, test} = require('../support/fixtures');
const {createShaftBom, createWorkOrder} = require('../support/production');

const CONTINUOUS_HOURS = {
  start_time: '00:00',
  working_hours: 24,
  working_weekdays: [1, 2, 3, 4, 5, 6, 7],
};

const getRelativeDate = dayOffset => addDays(getBusinessDate(), dayOffset);

/** One shaft takes 2 kg of steel and 2 hours on the lathe. The store has 5 kg. */
const createPlant = async owner => {
  const lathe = await owner.createMachine(CONTINUOUS_HOURS);
  const mill = await owner.createMachine({name: 'Mill', ...CONTINUOUS_HOURS});
  const {shaft, bom} = await createShaftBom(owner, {
    steelQty: 5,
    operations: [{process: 'Turning', machine_id: lathe.id, run_minutes: 120}],
  });
  return {mill, shaft, createOrder: overrides => createWorkOrder(owner, bom, overrides)};
};

const openSection = async (app, user, label) => {
  await app.signIn(user.email);
  await app.openTab('Production');
  await app.pressChip(label);
};

const getOperation = async (owner, order) =>
  (await owner.get(`/work-orders/${order.id}`)).operations[0];

test('one step turns a sales order into a work order and a requisition', async ({app, owner}) => {
  const {shaft} = await createPlant(owner);
  await owner.submitDocument({
    kind: 'SO',
    party_id: (await owner.createParty()).id,
    promised_date: getRelativeDate(20),
    lines: [{item_id: shaft.id, qty: 10, rate: 500}],
  });
  await openSection(app, await owner.addUser('supervisor'), 'Plan');
  await expect(app.getRow('Steel bar')).toContainText('15 kg');

  await app.pressButton('Create orders');
  await app.pressButton('Create');

  await expect(app.getText('Nothing to make or buy')).toBeVisible();
  await owner.pollRecords('/work-orders').toMatchObject([{qty: '10.000'}]);
  await owner.pollRecords('/documents?kind=REQUISITION').toHaveLength(1);
});

test('an unchecked line stays in the plan', async ({app, owner}) => {
  await owner.createItem({name: 'Bolt', reorder_level: 100});
  await owner.createItem({name: 'Washer', reorder_level: 200});
  await openSection(app, owner, 'Plan');

  await app.getCheckbox('Include Washer').click();
  await app.pressButton('Create orders');
  await app.pressButton('Create');

  await expect(app.getText('0 of 1 chosen')).toBeVisible();
  await owner.pollRecords('/documents').toMatchObject([{lines: [{name: 'Bolt'}]}]);
});

test('auto-scheduling marks the order that cannot meet its due date', async ({app, owner}) => {
  const {createOrder} = await createPlant(owner);
  await createOrder({qty: 40, due_date: getRelativeDate(1)});
  await openSection(app, await owner.addUser('supervisor'), 'Schedule');
  await expect(app.getText('1 job needs a time')).toBeVisible();

  await app.pressButton('Auto-schedule');
  await app.pressButton('Schedule now');

  await expect(app.getText('1 late order')).toBeVisible();
  await expect(app.getRow('Lathe')).toContainText('100% booked');
});

test('the form moves a job to another machine offline', async ({app, owner}) => {
  const {mill, createOrder} = await createPlant(owner);
  const order = await createOrder();
  const startDate = getRelativeDate(5);
  await owner.post('/schedule/run');
  await openSection(app, owner, 'Schedule');
  await app.setOffline(true);

  await app.pressButton(/^Shaft · Turning/);
  await app.pressButton('Move to another machine');
  await app.selectOption('Machine', 'Mill');
  await app.pickDate('Start on', startDate);
  await app.pressButton('Move');

  await expect(app.getText('Saved on this phone, and waiting to sync.')).toBeVisible();
  await expect(app.getLabelledValue('Machine')).toContainText('Mill');
  await app.setOffline(false);
  await owner
    .pollRecord(`/work-orders/${order.id}`)
    .toMatchObject({planned_start: startDate, operations: [{machine_id: mill.id}]});
});

test('dragging a job onto a busy machine marks an overload', async ({app, owner, page}) => {
  const {mill, createOrder} = await createPlant(owner);
  const [order, millOrder] = [await createOrder(), await createOrder({qty: 12})];
  await owner.post(`/work-orders/${millOrder.id}/operations/${millOrder.operations[0].id}/move`, {
    machine_id: mill.id,
    scheduled_start: new Date().toISOString(),
  });
  await owner.post('/schedule/run');
  await openSection(app, owner, 'Schedule');
  const bar = app.getRow('10 pcs');
  const target = await app.getRow('12 pcs').boundingBox();

  await bar.hover();
  await page.mouse.down();
  await expect(bar.locator('..')).toHaveCSS('opacity', '0.75');
  await page.mouse.move(target.x + target.width / 2, target.y + target.height / 2, {steps: 8});
  await page.mouse.up();

  await expect(app.getText('2 overlapping jobs')).toBeVisible();
  await expect(app.getRow('Mill')).toContainText('Overloaded');
  await expect.poll(() => getOperation(owner, order)).toMatchObject({machine_id: mill.id});
});

test('the detail pane orders what is short, once', async ({app, owner, page}) => {
  await page.setViewportSize(TABLET_VIEWPORT);
  await (await createPlant(owner)).createOrder();
  await owner.post('/schedule/run');
  await openSection(app, await owner.addUser('supervisor'), 'Schedule');

  await app.pressButton(/^Shaft · Turning/);
  await app.pressButton('Order what is short');
  await app.pressButton('Submit');

  await expect(app.getText('Already ordered: Steel bar.')).toBeVisible();
  await expect(app.getButton('Order what is short')).toBeHidden();
  await owner
    .pollRecords('/documents?kind=REQUISITION')
    .toMatchObject([{lines: [{name: 'Steel bar', qty: '15.000'}]}]);
});

test('a store keeper sees the schedule but cannot change it', async ({app, owner}) => {
  await (await createPlant(owner)).createOrder();
  await owner.post('/schedule/run');
  await openSection(app, await owner.addUser('store_keeper'), 'Schedule');
  await expect(app.getRow('Lathe')).toBeVisible();
  await expect(app.getButton('Auto-schedule')).toBeHidden();

  await app.pressButton(/^Shaft · Turning/);

  await expect(app.getText('Order finishes')).toBeVisible();
  await expect(app.getButton('Move to another machine')).toBeHidden();
});

test("a start date edited offline moves the order's operations", async ({app, owner}) => {
  const order = await (await createPlant(owner)).createOrder();
  const startDate = getRelativeDate(20);
  await owner.post('/schedule/run');
  await openSection(app, owner, 'Schedule');
  await expect(app.getButton(/^Shaft · Turning/)).toBeVisible();
  await app.setOffline(true);

  await app.openScreen('WorkOrderForm', {workOrderId: order.id});
  await app.pickDate('Start', startDate);
  await app.pressButton('Save work order');

  await expect(app.getRow('Lathe')).toBeVisible();
  await expect(app.getButton(/^Shaft · Turning/)).toBeHidden();
  await app.setOffline(false);
  await expect
    .poll(async () => Date.parse((await getOperation(owner, order)).scheduled_start))
    .toBe(Date.parse(`${startDate}T00:00+05:30`));
});
