const {expect, test} = require('../support/fixtures');
const {createReleasedOrder, createShaftBom} = require('../support/production');

/** Creates an order of 10 shafts, each of 2 kg of steel, whose output waits for QC. */
const createUninspectedOutput = async (owner, steelQty = 100) => {
  const {shaft, bom} = await createShaftBom(owner, {steelQty});
  const order = await createReleasedOrder(owner, bom);
  await owner.post(`/work-orders/${order.id}/record-output`, {qty: 10});
  return {order, shaft};
};

const openQcSection = async (app, owner) => {
  await app.signIn(owner.email);
  await app.openTab('Production');
  await app.pressChip('QC');
};

test('output is inspected offline against a new checklist, with a photo', async ({app, owner}) => {
  const {shaft} = await createUninspectedOutput(owner);
  await openQcSection(app, owner);
  await app.setOffline(true);
  await app.pressButton('Checklists');
  await app.pressButton('New checklist');
  await app.pressRow('Shaft');
  await app.fillField('What to check', 'Runout');
  await app.fillField('Maximum', '0.05');
  await app.pressButton('Save checklist');
  await expect(app.getText('1 check')).toBeVisible();
  await app.pressButton('Back');

  await app.pressRow('To inspect');
  await app.fillField('Rejected', '2');
  await app.fillField('Measured Runout', '0.08');
  await app.pressButton('Take photo');
  await app.pressButton('Capture');
  await app.pressButton('Save inspection');
  await expect(app.getText('Nothing is waiting')).toBeVisible();
  await app.expectSyncStatus('Offline · 3');
  await app.setOffline(false);

  await owner.pollRecords('/document-files').toMatchObject([{ref_type: 'qc_inspection'}]);
  expect(await owner.listRecords('/qc-inspections')).toMatchObject([
    {accepted_qty: '8.000', rejected_qty: '2.000', params: [{measured_value: '0.08', pass: false}]},
  ]);
  expect(await owner.getStockQty(shaft)).toBe(8);
});

test('accepted plus rejected cannot exceed the output', async ({app, owner}) => {
  await createUninspectedOutput(owner);
  await openQcSection(app, owner);
  await app.pressRow('To inspect');

  await app.fillField('Accepted', '9');
  await app.fillField('Rejected', '2');
  await app.pressButton('Save inspection');

  await expect(app.getText('Accepted plus rejected cannot exceed 10 pcs.')).toBeVisible();
});

test('a failed check with no rejects is confirmed as a deviation', async ({app, owner}) => {
  await createUninspectedOutput(owner);
  await openQcSection(app, owner);
  await app.pressRow('To inspect');

  await app.pressButton('Add a check');
  await app.fillField('What was checked', 'Finish');
  await app.pressChip('Fail');
  await app.pressButton('Save inspection');
  await app.pressButton('Accept');

  await expect(app.getRow('Shaft')).toContainText('Deviation');
});

test('an inspection refused for a short component is edited to a smaller lot', async ({
  app,
  owner,
}) => {
  const {shaft} = await createUninspectedOutput(owner, 12);
  await openQcSection(app, owner);
  await app.pressRow('To inspect');
  await app.pressButton('Save inspection');
  await app.expectSyncStatus('1 failed');
  await app.openSyncQueue();
  await expect(app.getText(/Steel bar/)).toBeVisible();

  await app.pressButton('Edit');
  await app.fillField('Accepted', '6');
  await app.pressButton('Save inspection');

  await owner.pollStockQty(shaft).toBe(6);
});

test('rejects of a goods receipt show at the rejection location before they sync', async ({
  app,
  owner,
}) => {
  const item = await owner.createItem();
  const supplier = await owner.createParty({type: 'supplier'});
  const receipt = await owner.submitDocument({
    kind: 'GOODS_RECEIPT',
    party_id: supplier.id,
    lines: [{item_id: item.id, qty: 100, rate: 60}],
  });
  await app.signIn(owner.email);
  await app.setOffline(true);
  await app.openScreen('DocumentDetail', {documentId: receipt.id});

  await app.pressMenuAction('Inspect goods');
  await app.pressRow('To inspect');
  await app.fillField('Rejected', '5');
  await app.pressButton('Save inspection');

  await expect(app.getText('Inspected')).toBeVisible();
  await app.openScreen('ItemDetail', {itemId: item.id});
  await expect(app.getText('Rejected stock')).toBeVisible();
  await app.setOffline(false);
  await owner.pollStockQty(item).toBe(95);
});

test('reworked rejects are transferred back to the store', async ({app, owner}) => {
  const {order, shaft} = await createUninspectedOutput(owner);
  await owner.post('/qc-inspections', {
    ref_type: 'work_order',
    ref_id: order.id,
    accepted_qty: 8,
    rejected_qty: 2,
  });
  await app.signIn(owner.email);
  await app.openScreen('StockEntry', {itemId: shaft.id});

  await app.pressChip('Transfer');
  await app.selectOption('From', 'Rejected stock');
  await app.selectOption('To', 'Main store');
  await app.fillField('Quantity', '1');
  await app.pressButton('Save');

  await owner.pollStockQty(shaft).toBe(9);
});

test('a synced inspection is corrected, starting from its checks', async ({app, owner}) => {
  const {order, shaft} = await createUninspectedOutput(owner);
  await owner.post('/qc-inspections', {
    ref_type: 'work_order',
    ref_id: order.id,
    params: [{name: 'Runout', max_value: '0.05', measured_value: '0.08'}],
    accepted_qty: 10,
  });
  await openQcSection(app, owner);

  await app.pressRow('Deviation');
  await app.pressMenuAction('Correct inspection');
  await app.fillField('Reason', 'Rejects left out');
  await app.pressButton('Reverse and enter again');
  await expect(app.getField('Measured Runout')).toHaveValue('0.08');
  await app.fillField('Rejected', '2');
  await app.pressButton('Save inspection');

  await owner.pollStockQty(shaft).toBe(8);
});
