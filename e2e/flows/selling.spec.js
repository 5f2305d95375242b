const {API_URL} = require('../support/config');
const {
  addLine,
  chooseParty,
  editLine,
  startDocument,
  submitEditor,
} = require('../support/documents');
const {expect, test} = require('../support/fixtures');

const ITEM_NAME = 'Bearing 6204';

/** Creates a customer and 20 of an item that sells at ₹100. `postDocument` sells 10 of it. */
const arrangeSale = async (owner, partyFields) => {
  const item = await owner.createItem({sale_rate: 100, barcode: '8901234567890'});
  const party = await owner.createParty(partyFields);
  await owner.moveStock(item, 20, 60);
  const postDocument = fields =>
    owner.post('/documents', {party_id: party.id, lines: [{item_id: item.id, qty: 10}], ...fields});
  return {item, party, postDocument};
};

const enterSale = async (app, label) => {
  await startDocument(app, label);
  await chooseParty(app, 'Sagar Tractors');
  await addLine(app, ITEM_NAME, {Quantity: '10', Rate: '100'});
};

test('acceptance check 2: an invoice within the state has CGST and SGST', async ({app, owner}) => {
  await arrangeSale(owner);
  await app.signIn(owner.email);

  await enterSale(app, 'Invoice');

  await expect(app.getLabelledValue('CGST 9%')).toContainText('₹90.00');
  await expect(app.getLabelledValue('SGST 9%')).toContainText('₹90.00');
  await expect(app.getLabelledValue('Total')).toContainText('₹1,180');
  await submitEditor(app);
  await owner
    .pollRecords('/documents')
    .toMatchObject([{cgst: '90.00', sgst: '90.00', total: '1180.00', status: 'approved'}]);
});

test('acceptance check 3: an invoice to another state has IGST', async ({app, owner}) => {
  await arrangeSale(owner, {state_code: '27'});
  await app.signIn(owner.email);

  await enterSale(app, 'Invoice');

  await expect(app.getLabelledValue('IGST 18%')).toContainText('₹180.00');
  await submitEditor(app);
  await owner
    .pollRecords('/documents')
    .toMatchObject([{igst: '180.00', cgst: '0.00', total: '1180.00'}]);
});

test('acceptance check 6: an offline order gets one number after a double retry', async ({
  app,
  owner,
  page,
}) => {
  await arrangeSale(owner);
  await app.signIn(owner.email);
  await app.setOffline(true);
  await enterSale(app, 'Sales order');
  await submitEditor(app);
  await expect(app.getText(/^Pending #/)).toBeVisible();
  let sendCount = 0;
  // Two sends are lost. The third reaches the server twice, and its response is lost.
  await page.route(`${API_URL}/ops`, async route => {
    sendCount += 1;
    if (sendCount === 3) {
      await route.fetch();
      await route.fetch();
    }
    await route.abort();
  });

  await app.setOffline(false);

  await expect(app.getText(/^SO\/\d\d-\d\d\/0001/)).toBeVisible();
  expect(sendCount).toBe(3);
  expect(await owner.listRecords('/documents')).toHaveLength(1);
});

test('quotation, order, two challans, invoice and return are entered offline', async ({
  app,
  owner,
}) => {
  test.slow();
  const {item} = await arrangeSale(owner);
  await app.signIn(owner.email);
  await app.setOffline(true);
  await enterSale(app, 'Quotation');
  await submitEditor(app);
  await app.pressButton('Make sales order');
  await submitEditor(app);
  await app.pressButton('Make delivery challan');
  await editLine(app, ITEM_NAME, {Quantity: '4'});
  await submitEditor(app);
  await app.pressButton('Back');
  await expect(app.getLabelledValue('Pending')).toContainText('6 pcs');
  await app.pressButton('Make delivery challan');
  await submitEditor(app);
  await app.pressButton('Make invoice');
  await app.pressRow('Add items from 1 delivery challan');
  await app.topLayer.getByRole('checkbox', {checked: false}).click();
  await app.pressButton('Done');
  await submitEditor(app);
  await app.pressMenuAction('Return or rate difference');
  await app.pressText('6 pcs');
  await app.pressButton('Done');
  await editLine(app, '6 pcs', {Quantity: '2'});
  await submitEditor(app);

  await app.setOffline(false);

  await owner.pollRecords('/documents').toMatchObject([
    {kind: 'CREDIT_NOTE', status: 'done', total: '236.00'},
    {kind: 'INVOICE', total: '1180.00', settled_amount: '236.00'},
    {kind: 'DELIVERY_CHALLAN', status: 'done', total: '708.00'},
    {kind: 'DELIVERY_CHALLAN', status: 'done', total: '472.00'},
    {kind: 'SO', status: 'done', lines: [{delivered_qty: '10.000', billed_qty: '10.000'}]},
    {kind: 'QUOTE', status: 'done'},
  ]);
  expect(await owner.getStockQty(item)).toBe(12);
});

test('an edit to a draft that was submitted elsewhere fails in the sync queue', async ({
  app,
  owner,
}) => {
  const draft = await (await arrangeSale(owner)).postDocument({kind: 'SO'});
  await app.signIn(owner.email);
  await app.setOffline(true);
  await app.openScreen('DocumentDetail', {documentId: draft.id});
  await app.pressButton('Edit');
  await editLine(app, ITEM_NAME, {Quantity: '12'});
  await app.pressButton('Save draft');
  await owner.post(`/documents/${draft.id}/submit`);

  await app.setOffline(false);

  await app.pressRow('A change did not sync');
  await expect(
    app.getText(`${draft.number} has already been submitted, so it cannot be changed.`),
  ).toBeVisible();
  await owner.pollRecords('/documents').toMatchObject([{lines: [{qty: '10.000'}]}]);
});

test('an invoice that fails for lack of stock can be kept as a draft', async ({app, owner}) => {
  const {item} = await arrangeSale(owner);
  await owner.moveStock(item, -18);
  await app.signIn(owner.email);
  await enterSale(app, 'Invoice');
  await expect(app.getText('Short by 8 pcs')).toBeVisible();
  await submitEditor(app);
  await app.pressButton('Fix it in the sync queue');

  await app.pressButton('Keep as draft');

  await owner.pollRecords('/documents').toMatchObject([{status: 'draft', total: '1180.00'}]);
});

test('a scanned invoice counts on Home while it is offline', async ({app, owner}) => {
  await arrangeSale(owner);
  await app.signIn(owner.email, {cameraStatus: 'denied'});
  await app.setOffline(true);
  await app.pressButton('Invoice');
  await chooseParty(app, 'Sagar Tractors');
  await app.pressButton('Scan');
  for (let scanCount = 0; scanCount < 2; scanCount++) {
    await app.fillField('Barcode or SKU', '8901234567890');
    await app.pressButton('Find');
  }
  await app.pressButton('Done');
  await submitEditor(app);

  await app.pressButton('Back');

  await expect(app.getRow("Today's sales")).toContainText('₹236');
  await expect(app.getRow('Receivables due')).toContainText('₹236');
});

test('Cancel on a paid invoice offers a credit note', async ({app, owner}) => {
  const {item, party, postDocument} = await arrangeSale(owner);
  const invoice = await postDocument({kind: 'INVOICE', submit: true});
  await owner.post('/payments', {
    party_id: party.id,
    direction: 'in',
    amount: 500,
    mode: 'cash',
    date: invoice.date,
    allocations: [{document_id: invoice.id, amount: 500}],
  });
  await app.signIn(owner.email);
  await app.openScreen('DocumentDetail', {documentId: invoice.id});

  await app.pressMenuAction('Cancel invoice');
  await app.pressButton('Make the note');
  await submitEditor(app);

  await owner
    .pollRecords('/documents?kind=CREDIT_NOTE')
    .toMatchObject([{total: '1180.00', applied_amount: '680.00'}]);
  expect(await owner.getStockQty(item)).toBe(20);
});

test('a rate difference credits the customer and returns no stock', async ({app, owner}) => {
  const {item, postDocument} = await arrangeSale(owner);
  const invoice = await postDocument({kind: 'INVOICE', submit: true});
  await app.signIn(owner.email);
  await app.openScreen('DocumentDetail', {documentId: invoice.id});

  await app.pressMenuAction('Return or rate difference');
  await app.pressChip('Rate difference');
  await editLine(app, ITEM_NAME, {'Difference in rate': '5'});
  await submitEditor(app);

  await owner.pollRecords('/documents?kind=CREDIT_NOTE').toMatchObject([{total: '59.00'}]);
  expect(await owner.getStockQty(item)).toBe(10);
});

test('a duplicate takes a freight charge and a vehicle number', async ({app, owner}) => {
  const invoice = await (await arrangeSale(owner)).postDocument({kind: 'INVOICE', submit: true});
  await app.signIn(owner.email);
  await app.openScreen('DocumentDetail', {documentId: invoice.id});

  await app.pressMenuAction('Duplicate');
  await app.pressButton('Add freight or a charge');
  await app.fillField('Charge for', 'Freight');
  await app.fillField('Amount', '200');
  await app.pressButton('Add');
  await app.pressRow('More details');
  await app.fillField('Vehicle number', 'gj03ab1234');
  await submitEditor(app);

  await owner
    .pollRecords('/documents')
    .toMatchObject([
      {total: '1416.00', transport: {vehicle_number: 'GJ03AB1234'}},
      {total: '1180.00'},
    ]);
});

test('a sale refused at the credit limit is corrected from the sync queue', async ({
  app,
  owner,
}) => {
  await arrangeSale(owner, {credit_limit: 1000});
  await app.signIn((await owner.addUser('sales')).email);
  await enterSale(app, 'Invoice');
  await expect(app.getText(/₹180 over the credit limit/)).toBeVisible();
  await submitEditor(app);
  await app.pressButton('Fix it in the sync queue');

  await app.pressButton('Edit');
  await editLine(app, ITEM_NAME, {Quantity: '5'});
  await submitEditor(app);

  await owner.pollRecords('/documents').toMatchObject([{status: 'approved', total: '590.00'}]);
});

test('a customer and an item are created from within an offline quotation', async ({
  app,
  owner,
}) => {
  await app.signIn(owner.email);
  await app.setOffline(true);
  await startDocument(app, 'Quotation');
  await app.pressRow('Choose a customer');
  await app.fillSearch('Deccan Pumps');
  await app.pressButton('New customer');
  await app.pressButton('Save party');
  await app.pressButton('Add item');
  await app.fillSearch('Oil seal');
  await app.pressButton('New item');
  await app.fillField('SKU', 'OS-1');
  await app.pressButton('Save item');
  await app.fillField('Rate', '50');
  await app.pressButton('Add');
  await submitEditor(app);

  await app.setOffline(false);

  await owner
    .pollRecords('/documents')
    .toMatchObject([{party_name: 'Deccan Pumps', subtotal: '50.00', lines: [{name: 'Oil seal'}]}]);
});

test('the PDF shows a saved ship-to address and an e-way bill added later', async ({
  app,
  owner,
}) => {
  await arrangeSale(owner, {
    shipping_addresses: [{label: 'Unit 2', address: '7 Mill Road', state_code: '24'}],
  });
  await app.signIn(owner.email);
  await enterSale(app, 'Invoice');
  await app.pressRow('More details');
  await app.toggleSwitch('Ship to another address');
  await app.pressChip('Unit 2');
  await submitEditor(app);
  await app.pressMenuAction('Transport and references');
  await app.fillField('E-way bill number', '1010 0000 0001');
  await app.pressButton('Save');
  await owner.pollRecords('/documents').toMatchObject([{eway_bill_number: '101000000001'}]);

  await app.pressButton('Share PDF');

  expect((await app.takeSharedFile()).html).toMatch(/7 Mill Road.*101000000001/s);
});
