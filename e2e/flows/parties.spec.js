const {expect, test} = require('../support/fixtures');

const saveNewParty = async (app, gstin, address = 'Plot 9, MIDC') => {
  await app.openTab('More');
  await app.pressRow('Parties');
  await app.pressButton('New party');
  await app.fillField('Name', 'Deccan Pumps');
  await app.fillField('GSTIN', gstin);
  await app.fillField('Address', address);
  await app.pressButton('Save party');
};

test.beforeEach(({app, owner}) => app.signIn(owner.email));

test('a new party takes its state from its GSTIN', async ({app, owner}) => {
  await saveNewParty(app, '27aaact2727q1zw');

  await owner.pollRecords('/parties').toMatchObject([{gstin: '27AAACT2727Q1ZW', state_code: '27'}]);
});

test('a registered party needs the address that its invoices must show', async ({app}) => {
  await saveNewParty(app, '27AAACT2727Q1ZW', '');

  await expect(app.getText('Fill this in.')).toBeVisible();
});

test('a malformed GSTIN is reported at its field', async ({app}) => {
  await saveNewParty(app, '27AAACT');

  await expect(app.getText('A GSTIN has 15 letters and digits.')).toBeVisible();
});

test('a GSTIN with a wrong check character asks before saving', async ({app}) => {
  await saveNewParty(app, '27AAACT2727Q1ZA');

  await expect(app.getText('Is this GSTIN correct?')).toBeVisible();
});

test('a party without a GSTIN is unregistered, in the chosen state', async ({app, owner}) => {
  await app.openScreen('PartyForm');
  await app.fillField('Name', 'Counter sales');

  await app.searchOption('State', '29 Karnataka');
  await app.pressButton('Save party');

  await owner
    .pollRecords('/parties')
    .toMatchObject([{gst_category: 'unregistered', state_code: '29'}]);
});
