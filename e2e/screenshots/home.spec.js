const {users} = require('../../dev/logins.json');
const {test} = require('../support/fixtures');

for (const {role} of users) {
  test(`home of the ${role} role`, async ({app, signInToDemo, captureScreen}) => {
    await signInToDemo(role);
    await captureScreen(`home-${role}`, 'Needs you');
    if (role === 'owner') {
      await app.getText('To receive').scrollIntoViewIfNeeded();
      await captureScreen('home-owner-trend', 'More figures');
    }
  });
}
