const {addLine, chooseParty} = require('../support/documents');
const {test} = require('../support/fixtures');

const scrollTo = (app, text) => app.getText(text).evaluate(element => element.scrollIntoView());

test('orders', async ({app, signInToDemo, captureScreen}) => {
  await signInToDemo();
  await captureScreen('documents-home', "Today's sales");
  await app.openTab('Orders');
  await captureScreen('documents-list', 'Quotations');
  await app.pressButton('Filter');
  await captureScreen('documents-filter', 'Apply');
  await app.pressButton('Apply');
  await app.pressButton('New document');
  await captureScreen('documents-new', 'Sell');
  await app.pressButton('Transfer');
  await app.selectOption('To', 'Pune godown · Pune depot');
  await addLine(app, 'Bearing 6204 ZZ', {Quantity: '200'});
  await captureScreen('documents-editor-transfer', 'IGST 18%');
});

test('invoice editor', async ({app, signInToDemo, captureScreen}) => {
  await signInToDemo();
  await app.pressButton('Invoice');
  await chooseParty(app, 'Sagar Tractors');
  await addLine(app, 'Brake drum 180 mm', {Quantity: '40'});
  await addLine(app, 'Hub assembly HA-4', {Quantity: '6', Discount: '5'});
  await captureScreen('documents-editor-invoice', 'CGST 9%');
  await app.pressRow('Brake drum 180 mm');
  await captureScreen('documents-editor-line', 'Update');
  await app.pressButton('Update');
  await app.pressRow('More details');
  await scrollTo(app, 'More details');
  await captureScreen('documents-editor-more-details', 'Rates include GST');
});

test('a purchase order that awaits approval', async ({app, owner, captureScreen}) => {
  const role = (await owner.listRecords('/roles')).find(({key}) => key === 'owner');
  await owner.post('/workflows', {doc_kind: 'PO', approve_above: 50000, approver_role_id: role.id});
  const supplier = await owner.createParty({type: 'supplier', name: 'Om Steel Traders'});
  const item = await owner.createItem({name: 'EN8 round bar 32 mm', uom: 'KGS'});
  const order = await owner.post('/documents', {
    kind: 'PO',
    party_id: supplier.id,
    lines: [{item_id: item.id, qty: 12500000, rate: 66}],
    submit: true,
  });
  await app.signIn(owner.email);
  await app.openScreen('DocumentDetail', {documentId: order.id});
  await captureScreen('documents-approval', 'Approve');
  await app.pressMenuAction('Cancel purchase order');
  await app.pressButton('Cancel purchase order');
  await captureScreen('documents-cancelled', 'Cancelled');
});

test('a sale from order to invoice', async ({app, owner, captureScreen}) => {
  const party = await owner.createParty({
    name: 'Shree Siddhivinayak Agricultural Implements and Tractors Ltd',
    gstin: '24AABCS1111A1Z5',
    credit_days: 30,
  });
  const lines = [];
  for (const [name, qty, rate] of [
    ['Brake drum 180 mm', 400, 850],
    ['Hub assembly HA-4', 120, 1640],
  ]) {
    const item = await owner.createItem({name});
    await owner.moveStock(item, qty, 500);
    lines.push({item_id: item.id, qty, rate});
  }
  const order = await owner.post('/documents', {
    kind: 'SO',
    party_id: party.id,
    order_reference: 'PO-4471',
    lines,
    submit: true,
  });
  const convertOrder = (kind, qty) =>
    owner.post(`/documents/${order.id}/convert`, {
      kind,
      lines: order.lines.map(({id}) => ({source_line_id: id, qty})),
      submit: true,
    });
  const invoice = await convertOrder('INVOICE', 60);
  await convertOrder('DELIVERY_CHALLAN', 40);
  await app.signIn(owner.email);
  await app.openTab('Orders');
  await app.pressRow(order.number);
  await captureScreen('documents-order', 'Pending');
  await scrollTo(app, 'Linked documents');
  await captureScreen('documents-order-chain', 'Details');
  await app.openScreen('DocumentDetail', {documentId: order.id});
  await app.pressMenuAction('Make invoice');
  await app.pressRow('From sales order');
  await captureScreen('documents-source-lines', 'Choose items');
  await app.pressButton('Done');
  await app.openScreen('DocumentDetail', {documentId: invoice.id});
  await captureScreen('documents-invoice', 'Outstanding');
  await app.pressButton('More actions');
  await captureScreen('documents-invoice-actions', 'Duplicate');
  await app.pressRow('Cancel invoice');
  await captureScreen('documents-invoice-cancel', 'Cancel this invoice?');
  await app.pressButton('Close');
  await app.pressMenuAction('Transport and references');
  await captureScreen('documents-references', 'E-invoice');
  await app.pressButton('Back');
  await app.pressMenuAction('Return or rate difference');
  await app.pressButton('Done');
  await captureScreen('documents-return', 'Goods returned');
});

test('a transfer in transit', async ({app, owner, captureScreen}) => {
  const item = await owner.createItem();
  await owner.moveStock(item, 500, 62);
  const branch = await owner.post('/branches', {name: 'Morbi shop', state_code: '24'});
  const counter = await owner.post('/locations', {branch_id: branch.id, name: 'Counter'});
  await owner.post('/documents', {
    kind: 'TRANSFER',
    from_location_id: owner.locationId,
    to_location_id: counter.id,
    lines: [{item_id: item.id, qty: 200}],
    submit: true,
  });
  await app.signIn(owner.email);
  await app.pressRow('Receive TR/');
  await captureScreen('documents-transfer', 'In transit');
  await app.pressButton('Receive');
  await captureScreen('documents-transfer-receipt', 'Receive stock');
  await app.openScreen('DocumentEditor', {kind: 'PURCHASE_BILL'});
  await app.pressButton('Submit');
  await captureScreen('documents-editor-errors', 'Add at least one item.');
});
