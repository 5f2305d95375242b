const {signInAsEmployee} = require('../support/employees');
const {expect, test} = require('../support/fixtures');

test('a goal and a review entered offline reach the employee', async ({app, secondApp, owner}) => {
  await signInAsEmployee(secondApp, owner);
  await app.signIn((await owner.addUser('supervisor')).email);
  await app.setOffline(true);
  await app.openScreen('TeamPerformance');
  await app.pressRow('Ravi Patel');
  await app.pressButton('New goal');
  await app.fillField('Goal', 'Train two helpers');
  await app.fillField('Target', '2');
  await app.pressButton('Save goal');
  await app.pressButton('New review');
  for (const [label, rating] of Object.entries({
    'Quality of work': '5',
    Output: '4',
    Punctuality: '4',
    Teamwork: '4',
    Safety: '5',
  })) {
    await app.getField(label).getByRole('radio', {name: rating}).click();
  }
  await app.pressButton('Save draft');
  await app.pressButton('Share with employee');
  await app.pressButton('Share');

  await app.setOffline(false);

  await secondApp.pressRow('Last rated 4.4 of 5');
  await expect(secondApp.getText('Train two helpers')).toBeVisible();
  await expect(secondApp.getButton('New goal')).toBeHidden();
});
