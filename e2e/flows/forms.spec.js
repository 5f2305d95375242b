const {expect, test} = require('../support/fixtures');

test('removing a record from its form returns to the list', async ({app, owner}) => {
  const party = await owner.createParty({type: 'subcontractor'});
  const rate = await owner.post('/process-rates', {
    party_id: party.id,
    process: 'Plating',
    rate: 6,
  });
  await app.signIn(owner.email);
  await app.openScreen('JobWorkerList');
  await app.openScreen('ProcessRateForm', {partyId: party.id, rateId: rate.id});

  await app.pressButton('Remove rate');
  await app.pressButton('Remove');

  await expect(app.getText('Job workers')).toBeVisible();
});

test('a switch toggles once from its label and once from its thumb', async ({app, owner}) => {
  await app.signIn(owner.email);
  await app.openScreen('NotificationSettings');
  const toggle = app.getField('By e-mail');

  await app.getText('By e-mail').click();
  await expect(toggle).toBeChecked();
  await toggle.click();

  await expect(toggle).not.toBeChecked();
});
