const {test} = require('../support/fixtures');

test('GST returns', async ({app, signInToDemo, captureScreen}) => {
  await signInToDemo('accountant');
  await app.openScreen('Accounts');
  await app.pressRow('Returns, registers');
  await app.pressButton('Previous month');
  await captureScreen('gst-summary', /to check before filing$/);
  await app.pressRow('Sales register');
  await captureScreen('gst-sales-register', /INV\//);
  await app.pressButton('Back');
  await app.pressChip('GSTR-1');
  await captureScreen('gst-gstr1', 'Taxable value by table');
  await app.pressChip('GSTR-3B');
  await captureScreen('gst-gstr3b', '3.1 Supplies');
  await app.getText('CGST').scrollIntoViewIfNeeded();
  await captureScreen('gst-gstr3b-payment', 'CGST');
  await app.pressChip(/^Checks/);
  await captureScreen('gst-checks', 'Check');
  await app.pressChip('GSTR-2B');
  await captureScreen('gst-gstr2b', 'Details differ');
  await app.pressRow('Details differ');
  await captureScreen('gst-gstr2b-comparison', /GSTR-2B has/);
  await app.openScreen('GstSettings');
  await captureScreen('gst-settings', 'E-way bill needed above');
});

test('portal files of an invoice', async ({app, signInToDemo, captureScreen}) => {
  const api = await signInToDemo('owner');
  const invoices = await api.listRecords('/documents?kind=INVOICE&status=approved');
  const params = {documentId: invoices.find(invoice => invoice.party_gstin).id};
  await app.openScreen('EwayBill', params);
  await captureScreen('portal-eway-bill', /^Add the vehicle number/);
  await app.openScreen('EInvoice', params);
  await app.pressButton('Share JSON');
  await captureScreen('portal-e-invoice', 'Choose signed file');
});
