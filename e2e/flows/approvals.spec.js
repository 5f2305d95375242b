const {
  addLine,
  chooseParty,
  requireOwnerApproval,
  startDocument,
  submitEditor,
} = require('../support/documents');
const {expect, test} = require('../support/fixtures');

test('acceptance check 9: an order above the threshold waits for an approver', async ({
  app,
  secondApp,
  owner,
}) => {
  test.slow();
  await owner.createItem({gst_rate: 0});
  await owner.createParty({type: 'supplier', name: 'Om Steel'});
  const accountant = await owner.addUser('accountant');
  const listOrders = () => owner.listRecords('/documents');
  await app.signIn(owner.email);
  await app.openTab('More');
  await app.pressButton('Admin');
  await app.pressRow('Approval levels');
  await app.pressButton('New level');
  await app.fillField('When the total is above', '50,000');
  await app.selectOption('Approved by', 'Accountant');
  await app.pressButton('Save level');
  await expect(app.getText('Above ₹50,000')).toBeVisible();
  await app.pressButton('Back');
  await app.pressButton('Back');

  await startDocument(app, 'Purchase order');
  await chooseParty(app, 'Om Steel');
  await addLine(app, 'Bearing 6204', {Quantity: '600', Rate: '100'});
  await submitEditor(app);
  await expect.poll(listOrders).toMatchObject([{status: 'submitted', total: '60000.00'}]);
  await expect(app.getButton('Approve')).toBeHidden();

  await secondApp.signIn(accountant.email);
  await secondApp.pressRow('1 purchase order to approve');
  await secondApp.pressButton('Approve');
  await secondApp.pressButton('Yes, approve');

  await expect.poll(listOrders).toMatchObject([{status: 'approved'}]);
  await expect(app.getButton('Make goods receipt')).toBeVisible();
});

test('a rejection from the inbox returns the draft with its reason', async ({app, owner}) => {
  await requireOwnerApproval(owner, 'QUOTE');
  const party = await owner.createParty();
  await owner.submitDocument({
    kind: 'QUOTE',
    party_id: party.id,
    lines: [{name: 'Tooling', qty: 1, rate: 900}],
  });
  await app.signIn(owner.email);
  await app.openTab('More');
  await app.pressRow('Approvals');

  await app.pressButton('Reject');
  await app.fillField('Reason', 'Too low');
  await app.pressButton('Reject');

  await expect(app.getText('Nothing to approve')).toBeVisible();
  await owner
    .pollRecords('/documents')
    .toMatchObject([{status: 'draft', events: [{}, {reason: 'Too low'}]}]);
});
