const {
  addLine,
  chooseParty,
  editLine,
  requireOwnerApproval,
  startDocument,
  submitEditor,
} = require('../support/documents');
const {expect, test} = require('../support/fixtures');

const ITEM_NAME = 'Bearing 6204';

const createSupplier = owner =>
  owner.createParty({
    type: 'supplier',
    name: 'Om Steel',
    state_code: '27',
    gstin: '27AAPFU0939F1ZV',
  });

const submitOrder = async (owner, item, lineOverrides) =>
  owner.submitDocument({
    kind: 'PO',
    party_id: (await createSupplier(owner)).id,
    lines: [{item_id: item.id, qty: 10, rate: 50, ...lineOverrides}],
  });

test('a requisition is ordered, received, billed at another rate and partly returned', async ({
  app,
  owner,
}) => {
  test.slow();
  const item = await owner.createItem({purchase_rate: 50});
  await createSupplier(owner);
  await app.signIn(owner.email);
  await startDocument(app, 'Requisition');
  await addLine(app, ITEM_NAME, {Quantity: '20'});
  await submitEditor(app);
  await app.pressButton('Make purchase order');
  await chooseParty(app, 'Om Steel');
  await submitEditor(app);
  await app.pressButton('Make goods receipt');
  await submitEditor(app);
  await app.pressButton('Make purchase bill');
  await app.fillField('Bill number', 'OS-77');
  await editLine(app, ITEM_NAME, {Rate: '55'});
  await submitEditor(app);

  await app.pressMenuAction('Return or rate difference');
  await editLine(app, ITEM_NAME, {Quantity: '5'});
  await submitEditor(app);

  await owner.pollRecords('/documents').toMatchObject([
    {kind: 'DEBIT_NOTE', total: '325.00'},
    {kind: 'PURCHASE_BILL', igst: '198.00', total: '1298.00', supplier_bill_number: 'OS-77'},
    {kind: 'GOODS_RECEIPT', status: 'done'},
    {kind: 'PO', status: 'done', total: '1180.00'},
    {kind: 'REQUISITION', status: 'done'},
  ]);
  expect(await owner.getStockQty(item)).toBe(15);
});

test('a store keeper receives boxes in two batches without seeing a price', async ({
  app,
  owner,
}) => {
  const item = await owner.createItem({
    is_batch_tracked: true,
    alternate_units: [{uom: 'BOX', ratio: 9}],
  });
  const order = await submitOrder(owner, item, {qty: 3, uom: 'BOX', rate: 1000});
  await app.signIn((await owner.addUser('store_keeper')).email);
  await app.openScreen('DocumentDetail', {documentId: order.id});

  await app.pressButton('Make goods receipt');
  await editLine(app, ITEM_NAME, {Quantity: '1', Batch: 'h-1'});
  await addLine(app, ITEM_NAME, {Batch: 'h-2'});
  await expect(app.getText(/₹/)).toBeHidden();
  await submitEditor(app);

  await owner.pollRecords('/documents?kind=GOODS_RECEIPT').toMatchObject([
    {
      subtotal: '3000.00',
      lines: [
        {batch_number: 'H-1', base_qty: '9.000'},
        {batch_number: 'H-2', base_qty: '18.000'},
      ],
    },
  ]);
});

test('a receipt cannot take more than the order has left', async ({app, owner}) => {
  const order = await submitOrder(owner, await owner.createItem());
  await app.signIn(owner.email);
  await app.openScreen('DocumentDetail', {documentId: order.id});
  await app.pressButton('Make goods receipt');

  await editLine(app, ITEM_NAME, {Quantity: '11'});

  await expect(app.getText('Only 10 pcs left')).toBeVisible();
});

test('an order is closed short with a reason', async ({app, owner}) => {
  const order = await submitOrder(owner, await owner.createItem());
  await app.signIn(owner.email);
  await app.openScreen('DocumentDetail', {documentId: order.id});

  await app.pressMenuAction('Close short');
  await app.fillField('Reason', 'Bought elsewhere');
  await app.pressButton('Close short');

  await expect(app.getLabelledValue('Short')).toContainText('10 pcs');
  await owner
    .pollRecord(`/documents/${order.id}`)
    .toMatchObject({status: 'done', is_closed_short: true});
});

test('a transfer to another GSTIN is taxed, and arrives as far as it is received', async ({
  app,
  owner,
}) => {
  const item = await owner.createItem({purchase_rate: 50});
  await owner.moveStock(item, 20, 50);
  const branch = await owner.post('/branches', {
    name: 'Pune depot',
    state_code: '27',
    gstin: '27AAACT2727Q1ZW',
  });
  const godown = await owner.post('/locations', {branch_id: branch.id, name: 'Godown'});
  await app.signIn(owner.email);
  await startDocument(app, 'Transfer');
  await app.selectOption('To', 'Godown · Pune depot');
  await addLine(app, ITEM_NAME, {Quantity: '10'});
  await expect(app.getLabelledValue('IGST 18%')).toContainText('₹90.00');
  await submitEditor(app);

  await app.pressButton('Receive');
  await app.fillField(ITEM_NAME, '8');
  await app.pressButton('Receive stock');

  await expect(app.getText('Partly received')).toBeVisible();
  await owner.pollStockQty(item, godown.id).toBe(8);
  expect(await owner.getStockQty(item)).toBe(10);
});

test('a rejected order is corrected, submitted again and approved, all offline', async ({
  app,
  owner,
}) => {
  await requireOwnerApproval(owner, 'PO', 100);
  const order = await submitOrder(owner, await owner.createItem());
  await app.signIn(owner.email);
  await app.setOffline(true);
  await app.openScreen('DocumentDetail', {documentId: order.id});
  await app.pressButton('Reject');
  await app.fillField('Reason', 'Rate too high');
  await app.pressButton('Reject');
  await expect(app.getText('Rejected: Rate too high')).toBeVisible();
  await app.pressButton('Edit');
  await editLine(app, ITEM_NAME, {Rate: '40'});
  await submitEditor(app);
  await app.pressButton('Approve');

  await app.setOffline(false);

  await owner
    .pollRecord(`/documents/${order.id}`)
    .toMatchObject({status: 'approved', total: '472.00'});
});

test('QC rejects are returned by a debit note from the rejection location', async ({
  app,
  owner,
}) => {
  const item = await owner.createItem();
  const order = await submitOrder(owner, item, {qty: 100, rate: 60});
  const receipt = await owner.convertDocument(order, 'GOODS_RECEIPT');
  await owner.post('/qc-inspections', {
    ref_type: 'document',
    ref_id: receipt.id,
    accepted_qty: 95,
    rejected_qty: 5,
  });
  const bill = await owner.convertDocument(receipt, 'PURCHASE_BILL');
  await app.signIn((await owner.addUser('accountant')).email);
  await app.openTab('Orders');
  await app.pressRow(bill.number);

  await app.pressMenuAction('Return or rate difference');
  await app.selectOption('Ship from', 'Rejected stock');
  await editLine(app, ITEM_NAME, {Quantity: '5'});
  await submitEditor(app);

  await owner
    .pollRecords('/documents?kind=DEBIT_NOTE')
    .toMatchObject([{total: '354.00', status: 'done'}]);
  expect(await owner.getStockQty(item)).toBe(95);
});
