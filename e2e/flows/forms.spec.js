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

  await app.pressText('By e-mail');
  await expect(toggle).toBeChecked();
  await toggle.click();

  await expect(toggle).not.toBeChecked();
});

test('an amount is grouped once its field loses focus', async ({app, owner}) => {
  await app.signIn(owner.email);
  await app.openScreen('PaymentForm');
  await app.fillField('Amount', '900000');

  await app.getField('Amount').blur();

  await expect(app.getField('Amount')).toHaveValue('9,00,000');
});

test('leaving a form with typed text asks first', async ({app, owner}) => {
  await app.signIn(owner.email);
  await app.openScreen('ItemForm');
  await app.fillField('Name', 'Oil seal');

  await app.pressButton('Back');
  await app.pressButton('Keep editing');

  await expect(app.getField('Name')).toHaveValue('Oil seal');
});
