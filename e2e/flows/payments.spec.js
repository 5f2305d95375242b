const {
  addLine,
  chooseParty,
  issueServiceInvoice,
  startDocument,
  submitEditor,
} = require('../support/documents');
const {expect, test} = require('../support/fixtures');

const recordReceipt = (owner, party, amount, overrides) =>
  owner.post('/payments', {
    party_id: party.id,
    direction: 'in',
    amount,
    mode: 'cheque',
    ...overrides,
  });

const getSettledAmount = async (owner, invoice) =>
  (await owner.get(`/documents/${invoice.id}`)).settled_amount;

const openParty = async app => {
  await app.openTab('More');
  await app.pressRow('Parties');
  await app.pressRow('Sagar Tractors');
  await expect(app.getText('Contacts')).toBeVisible();
};

test('acceptance check 10: a user without payment.create sees no payment button on a party', async ({
  app,
  secondApp,
  owner,
}) => {
  const party = await owner.createParty();
  await issueServiceInvoice(owner, party, 1000);
  const salesperson = await owner.addUser('sales');
  await app.signIn(salesperson.email);
  await secondApp.signIn(owner.email);

  await openParty(app);
  await openParty(secondApp);

  await expect(secondApp.getButton('Receive payment')).toBeVisible();
  await expect(app.getButton(/payment/i)).toHaveCount(0);
  await expect(recordReceipt(salesperson, party, 100)).rejects.toThrow('403');
});

test('a receipt from the party settles the oldest invoice first, and is shared as a PDF', async ({
  app,
  owner,
}) => {
  const party = await owner.createParty();
  await issueServiceInvoice(owner, party, 300);
  const newerInvoice = await issueServiceInvoice(owner, party, 1000);
  await app.signIn(owner.email);
  await openParty(app);

  await app.pressButton('Receive payment');
  await app.fillField('Amount', '500');
  await app.pressButton('Save payment');
  await expect(app.getText(/^RC\/.*\/0001\s· /)).toBeVisible();
  await app.pressButton('Share receipt');

  expect(await getSettledAmount(owner, newerInvoice)).toBe('200.00');
  expect((await app.takeSharedFile()).html).toMatch(/five hundred/i);
});

test('an offline payment that conflicts with another device’s fails, and Edit corrects it', async ({
  app,
  owner,
}) => {
  const party = await owner.createParty();
  const invoice = await issueServiceInvoice(owner, party, 1000);
  await app.signIn(owner.email);
  await app.setOffline(true);
  await app.openScreen('PaymentForm', {targetId: invoice.id});
  await app.pressButton('Save payment');
  await recordReceipt(owner, party, 400, {allocate_oldest_first: true});

  await app.setOffline(false);
  await expect(app.getText(/has only ₹600.00 outstanding/)).toBeVisible();
  await app.pressButton('Fix it in the sync queue');
  await app.pressButton('Edit');
  await expect(app.getText(/₹400.00 stays on account/)).toBeVisible();
  await app.pressButton('Save payment');

  await expect.poll(() => getSettledAmount(owner, invoice)).toBe('1000.00');
});

test('an advance is applied to a later invoice, and the allocation can be removed', async ({
  app,
  owner,
}) => {
  const party = await owner.createParty();
  const advance = await recordReceipt(owner, party, 250);
  const invoice = await issueServiceInvoice(owner, party, 1000);
  await app.signIn(owner.email);
  await app.openScreen('PaymentDetail', {paymentId: advance.id});

  await app.pressRow('Set the remaining ₹250.00');
  await app.pressButton('Save allocation');
  await expect.poll(() => getSettledAmount(owner, invoice)).toBe('250.00');
  await app.pressButton(`Remove allocation ${invoice.number}`);
  await app.pressButton('Remove');

  await expect.poll(() => getSettledAmount(owner, invoice)).toBe('0.00');
});

test('a bounced cheque makes the invoice outstanding again', async ({app, owner}) => {
  const party = await owner.createParty();
  const invoice = await issueServiceInvoice(owner, party, 1000);
  const cheque = await recordReceipt(owner, party, 1000, {allocate_oldest_first: true});
  await app.signIn(owner.email);
  await app.openScreen('PaymentDetail', {paymentId: cheque.id});

  await app.pressMenuAction('Bounced or wrong');
  await app.fillField('Reason', 'Insufficient funds');
  await app.pressButton('Reverse');

  await expect.poll(() => getSettledAmount(owner, invoice)).toBe('0.00');
});

test('an invoice that has not synced is paid offline', async ({app, owner}) => {
  await owner.createParty();
  await owner.moveStock(await owner.createItem({sale_rate: 100}), 10, 50);
  await app.signIn(owner.email);
  await app.setOffline(true);
  await startDocument(app, 'Invoice');
  await chooseParty(app, 'Sagar Tractors');
  await addLine(app, 'Bearing 6204', {Quantity: '10'});
  await submitEditor(app);

  await app.pressButton('Receive payment');
  await app.pressButton('Save payment');
  await expect(app.getButton('Remove allocation Pending #')).toBeVisible();
  await app.setOffline(false);

  await owner
    .pollRecords('/documents')
    .toMatchObject([{status: 'done', settled_amount: '1180.00'}]);
});

test('an amount allocated manually cannot exceed the invoice or the payment', async ({
  app,
  owner,
}) => {
  const party = await owner.createParty();
  await issueServiceInvoice(owner, party, 300);
  const invoice = await issueServiceInvoice(owner, party, 1000);
  await app.signIn(owner.email);
  await app.openScreen('PaymentForm', {initialValues: {party_id: party.id, amount: '500'}});
  await app.pressChip('Choose');
  await app.pressText(invoice.number);

  await app.fillField(`Amount for ${invoice.number}`, '1001');
  await app.pressButton('Save payment');
  await expect(app.getText('Only ₹1,000.00 is outstanding.')).toBeVisible();
  await app.fillField(`Amount for ${invoice.number}`, '501');
  await expect(app.getText('Only ₹500.00 can be allocated in all.')).toBeVisible();
  await app.fillField(`Amount for ${invoice.number}`, '450');
  await app.pressButton('Save payment');

  await expect.poll(() => getSettledAmount(owner, invoice)).toBe('450.00');
});
