const {test} = require('../support/fixtures');

test('parties', async ({app, signInToDemo, captureScreen}) => {
  await signInToDemo();
  await app.openScreen('PartyList');
  await captureScreen('party-list', 'Deccan Pumps');
  await app.pressRow('Deccan Pumps');
  await captureScreen('party-detail', 'Contacts');
  await app.pressMenuAction('Edit party');
  await captureScreen('party-form', 'Edit party');
  await app.pressField('State');
  await captureScreen('party-form-state', /Andaman/);
});
