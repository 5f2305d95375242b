const {expect, test} = require('../support/fixtures');

test('a holiday is added and then removed', async ({app, owner}) => {
  await app.signIn(owner.email);
  await app.openScreen('Admin');
  await app.pressRow('Holidays');

  await app.pressButton('New holiday');
  await app.fillField('Name', 'Republic Day');
  await app.pickDate('Date', '2099-01-26');
  await app.pressButton('Save holiday');
  await owner.pollRecords('/holidays').toMatchObject([{date: '2099-01-26', branch_id: null}]);
  await app.pressRow('Republic Day');
  await app.pressButton('Remove holiday');
  await app.pressButton('Remove');

  await expect(app.getText('No upcoming holidays')).toBeVisible();
  await owner.pollRecords('/holidays').toEqual([]);
});
