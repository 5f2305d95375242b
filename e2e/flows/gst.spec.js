const path = require('node:path');
const {buildSignedEInvoice} = require('../../dev/testing/signedEInvoice');
const {ROOT_DIRECTORY} = require('../support/config');
const {expect, test} = require('../support/fixtures');
const {buildJsonFile} = require('../support/pickedFiles');
const {readWorkbook, takeSharedJson} = require('../support/sharedFiles');

const GSTR2B_PATH = path.join(ROOT_DIRECTORY, 'server/tests/fixtures/gstr2b.json');
const ADDRESS = {address: 'Plot 14', city: 'Rajkot', pincode: '360002'};
const DOCUMENT_FIELDS = {date: '2026-06-02', submit: true};

/** Buys for 50,000 within the state and sells for 80,000 outside it. Resolves to the invoice. */
const recordTrade = async owner => {
  await owner.patch(`/branches/${owner.branchId}`, ADDRESS);
  const item = await owner.createItem();
  const supplier = await owner.createParty({
    type: 'supplier',
    name: 'Om Steel',
    gstin: '24AAAFO1111A1Z5',
  });
  const customer = await owner.createParty({
    ...ADDRESS,
    state_code: '27',
    gstin: '27AAPFU0939F1ZV',
  });
  await owner.post('/documents', {
    ...DOCUMENT_FIELDS,
    kind: 'PURCHASE_BILL',
    party_id: supplier.id,
    supplier_bill_number: 'OS-1',
    lines: [{item_id: item.id, qty: 100, rate: 500}],
  });
  return owner.post('/documents', {
    ...DOCUMENT_FIELDS,
    kind: 'INVOICE',
    party_id: customer.id,
    lines: [{item_id: item.id, qty: 100, rate: 800}],
  });
};

const openReturns = async (app, owner) => {
  await recordTrade(owner);
  await app.signIn(owner.email);
  await app.openScreen('Gst', {month: '2026-06'});
};

const openDocumentAction = async (app, owner, label) => {
  const invoice = await recordTrade(owner);
  await app.signIn(owner.email);
  await app.openScreen('DocumentDetail', {documentId: invoice.id});
  await app.pressButton('More actions');
  await app.pressText(label);
  return invoice;
};

test('GSTR-1 is shared as portal JSON', async ({app, owner}) => {
  await openReturns(app, owner);
  await app.pressChip('GSTR-1');

  await app.pressButton('Portal JSON');

  expect(await takeSharedJson(app)).toMatchObject({
    fp: '062026',
    b2b: [{ctin: '27AAPFU0939F1ZV', inv: [{inum: 'INV/26-27/0001', val: 94400}]}],
  });
});

test('GSTR-1 is shared as a workbook', async ({app, owner}) => {
  await openReturns(app, owner);
  await app.pressChip('GSTR-1');

  await app.pressButton('Excel');

  const [, row] = readWorkbook(await app.takeSharedFile()).b2b;
  expect(row.slice(4, 10)).toEqual([94400, '27-Maharashtra', 'R', 0.18, 80000, 14400]);
});

test('the checks before filing open on last month', async ({app, owner}) => {
  await app.signIn(owner.email);

  await app.openScreen('Report', {name: 'gst-problems'});

  await expect(app.topLayer.getByRole('radio', {name: 'Last month'})).toBeChecked();
});

test('the set-off of a quarter is recorded as a journal', async ({app, owner}) => {
  await openReturns(app, owner);
  await app.pressMenuAction('Show by quarter');
  await expect(app.getText('Apr to Jun 2026')).toBeVisible();
  await expect(app.getLabelledValue('To pay in cash')).toContainText('₹5,400.00');

  await app.pressButton('Record set-off and payment');
  await app.pressButton('Save journal');

  await expect
    .poll(async () => (await owner.listRecords('/journals'))[0]?.lines ?? [])
    .toMatchObject([
      {account: 'output_igst', debit: '14400.00'},
      {account: 'input_cgst', credit: '4500.00'},
      {account: 'input_sgst', credit: '4500.00'},
      {account: 'bank', credit: '5400.00'},
    ]);
  await app.pressButton('Back');
  await expect(app.getText('The set-off and payment are recorded.')).toBeVisible();
});

test('an imported GSTR-2B leads to the matched bill', async ({app, owner}) => {
  await openReturns(app, owner);
  await app.pressChip('GSTR-2B');
  await app.pickFile('Import GSTR-2B', buildJsonFile({fp: '062026'}));
  await expect(app.getText(/^This is not a GSTR-2B JSON file/)).toBeVisible();

  await app.pickFile('Import GSTR-2B', GSTR2B_PATH);
  await expect(app.getRow('Not in your books')).toContainText('4 bills');
  await app.pressRow('Matched');
  await app.pressRow('OS-1');

  await expect(app.getText('PB/26-27/0001 · Rajkot plant')).toBeVisible();
});

test('turning on e-invoicing lists the invoice without an IRN', async ({app, owner}) => {
  await openReturns(app, owner);
  await app.pressMenuAction('GST settings');
  await app.pickDate('Apply from', '2026-04-01');
  await app.toggleSwitch('E-invoicing applies to us');
  await app.pressButton('Save settings');

  await app.pressRow('to check before filing');
  await app.pressRow('The e-invoice has no IRN yet.');

  await expect(app.getText('INV/26-27/0001 · Rajkot plant')).toBeVisible();
});

test('the e-way bill asks for the vehicle and then gives its JSON', async ({app, owner}) => {
  await openDocumentAction(app, owner, 'E-way bill');

  await app.pressRow('Add the vehicle number');
  await app.fillField('Vehicle number', 'GJ 03 AB 1234');
  await app.pressButton('Save');
  await app.pressButton('Share JSON');

  expect((await takeSharedJson(app)).billLists).toMatchObject([
    {docNo: 'INV/26-27/0001', vehicleNo: 'GJ03AB1234', totInvValue: 94400},
  ]);
});

test("the portal's signed e-invoice is stored on the document", async ({app, owner}) => {
  const invoice = await openDocumentAction(app, owner, 'E-invoice');
  await app.pressButton('Share JSON');
  const [{DocDtls}] = await takeSharedJson(app);
  const reply = buildSignedEInvoice({DocNo: DocDtls.No});

  await app.pickFile('Choose signed file', buildJsonFile(reply));

  await expect(app.getLabelledValue('Ack number')).toContainText('162610000000123');
  await owner
    .pollRecord(`/documents/${invoice.id}`)
    .toMatchObject({irn: reply.Irn, irn_ack_date: '2026-06-15', signed_qr: reply.SignedQRCode});
});
