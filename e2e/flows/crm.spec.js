const {dragLeadOver, getStageTab} = require('../support/crm');
const {addLine, issueServiceInvoice, submitEditor} = require('../support/documents');
const {expect, test} = require('../support/fixtures');

const DAY_MS = 24 * 60 * 60 * 1000;
const LEAD_NAME = 'Chambal Trolleys';

const createLead = (api, overrides) =>
  api.post('/leads', {name: LEAD_NAME, value: 50000, ...overrides});

const fetchLead = (api, lead) => api.get(`/leads/${lead.id}`);

test('a lead moved offline appears on a second device after reconnecting', async ({
  app,
  secondApp,
  page,
  owner,
}) => {
  await createLead(owner);
  for (const device of [app, secondApp]) {
    await device.signIn(owner.email);
    await device.openScreen('LeadBoard');
  }
  await app.setOffline(true);

  await dragLeadOver(app, LEAD_NAME, getStageTab(app, 'Qualified'));
  await page.mouse.up();

  await expect(getStageTab(app, 'Qualified')).toHaveAccessibleName('Qualified: 1 lead, ₹50,000');
  await expect(getStageTab(secondApp, 'Qualified')).toHaveAccessibleName('Qualified: 0 leads, ₹0');
  await app.setOffline(false);
  await expect(getStageTab(secondApp, 'Qualified')).toHaveAccessibleName(
    'Qualified: 1 lead, ₹50,000',
  );
});

test('the Move menu marks a lead as lost only with a reason', async ({app, owner}) => {
  const lead = await createLead(owner);
  await app.signIn(owner.email);
  await app.openTab('More');
  await app.pressButton('CRM');
  await app.pressRow('Leads by stage');

  await app.pressButton(`Move ${LEAD_NAME}`);
  await app.pressButton('Lost');
  await app.pressButton('Mark as lost');
  await expect(app.getText('Fill this in.')).toBeVisible();
  await app.fillField('Reason', 'Price too high');
  await app.pressButton('Mark as lost');

  await expect
    .poll(() => fetchLead(owner, lead))
    .toMatchObject({stage: 'lost', lost_reason: 'Price too high'});
});

test('offline, a new lead becomes a party and a quotation, and the order wins it', async ({
  app,
  owner,
}) => {
  await owner.createItem();
  await app.signIn(owner.email);
  await app.setOffline(true);
  await app.openScreen('LeadForm');
  await app.fillField('Company or person', LEAD_NAME);
  await app.fillField('Phone', '98250 12345');
  await app.pressButton('Save lead');

  await app.pressButton('Make quotation');
  await app.pressButton('Save party');
  await addLine(app, 'Bearing 6204', {Quantity: '10', Rate: '100'});
  await submitEditor(app);
  await app.pressButton(/sales order/i);
  await submitEditor(app);

  await expect(app.getRow('Lead · Today')).toContainText('Won');
  await app.setOffline(false);
  await owner
    .pollRecords('/leads')
    .toMatchObject([{stage: 'won', value: '1000.00', next_follow_up: null}]);
  expect(await owner.listRecords('/parties')).toMatchObject([
    {name: LEAD_NAME, phone: '+919825012345'},
  ]);
});

test('a known duplicate is saved after a confirmation', async ({app, owner}) => {
  await createLead(owner, {phone: '9825012345'});
  await app.signIn(owner.email);
  await app.openScreen('LeadForm');

  await app.fillField('Company or person', 'Chambal Agro');
  await app.fillField('Phone', '098250-12345');
  await expect(app.getText(/Possible duplicate: Chambal Trolleys/)).toBeVisible();
  await app.pressButton('Save lead');
  await app.pressButton('Keep both');

  await owner.pollRecords('/leads').toHaveLength(2);
});

test('a duplicate that only the server knows fails, and can then be allowed', async ({
  app,
  owner,
}) => {
  await app.signIn(owner.email);
  await app.setOffline(true);
  await app.openScreen('LeadForm');
  await app.fillField('Company or person', 'Chambal Agro');
  await app.fillField('Phone', '9825012345');
  await app.pressChip('None');
  await app.pressButton('Save lead');
  await createLead(owner, {phone: '9825012345'});
  await app.setOffline(false);

  await expect(
    app.getText('The open lead Chambal Trolleys has the same phone number.'),
  ).toBeVisible();
  await app.pressButton('Fix it in the sync queue');
  await app.pressButton('Allow a duplicate');

  await owner.pollRecords('/leads').toHaveLength(2);
});

test('finishing an overdue follow-up from Home logs it and plans the next', async ({
  app,
  owner,
}) => {
  const salesperson = await owner.addUser('sales');
  const lead = await createLead(salesperson, {next_follow_up: new Date(Date.now() - 2 * DAY_MS)});
  await app.signIn(salesperson.email);

  await app.pressRow(`Follow up with ${LEAD_NAME}`);
  await app.pressButton('Done');
  await app.fillField('What happened', 'They want samples');
  await app.pressChip('1 week');
  await app.fillField('What to do', 'Deliver samples');
  await app.pressButton('Save');

  await expect(app.getText('Call · follow-up')).toBeVisible();
  await expect
    .poll(() => fetchLead(owner, lead))
    .toMatchObject({follow_up_note: 'Deliver samples'});
  await app.openScreen('FollowUpList');
  await expect(app.getText('Overdue · 0')).toBeVisible();
  await expect(app.getText('Upcoming · 1')).toBeVisible();
});

test("a party's history joins its leads, activities, documents and payments", async ({
  app,
  owner,
}) => {
  const party = await owner.createParty();
  const lead = await createLead(owner, {party_id: party.id, requirement: 'Trailer hubs'});
  await owner.post('/activities', {lead_id: lead.id, note: 'Sent the catalogue'});
  await issueServiceInvoice(owner, party, 1000, 18);
  await owner.post('/payments', {party_id: party.id, direction: 'in', amount: 500, mode: 'cash'});
  await app.signIn(owner.email);

  await app.openScreen('PartyDetail', {partyId: party.id});
  await app.pressRow('Relationship history');

  await expect(app.getText('Sent the catalogue')).toBeVisible();
  await expect(app.getRow('Trailer hubs')).toContainText('₹50,000');
  await expect(app.getRow('Invoice')).toContainText('₹1,180');
  await expect(app.getRow('Payment received')).toContainText('₹500');
});

test('a target shows its achievement before GST', async ({app, owner}) => {
  await issueServiceInvoice(owner, await owner.createParty(), 25000, 18);
  await app.signIn(owner.email);
  await app.openScreen('TargetList');

  await app.pressRow('Not set');
  await app.fillField('Target for each month', '100000');
  await app.pressChip('3 months');
  await app.pressButton('Save target');

  await expect(app.getRow('25%')).toContainText('₹75,000 to go');
  await owner.pollRecords('/targets').toHaveLength(3);
});

test('a queued target is marked only in its own month', async ({app, owner}) => {
  await app.signIn(owner.email);
  await app.setOffline(true);
  await app.openScreen('TargetList');

  await app.pressRow('Not set');
  await app.fillField('Target for each month', '100000');
  await app.submitForm('Save target');

  await expect(app.getRow('₹1,00,000')).toContainText('Waiting to sync');
  await app.pressButton('Next month');
  await expect(app.getRow('Not set')).not.toContainText('Waiting to sync');
});
