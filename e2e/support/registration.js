const {password} = require('../../dev/logins.json');
const {generateEmail} = require('./CompanyApi');
const {readOneTimeCode} = require('./messages');

/** Submits the sign-up form with a new e-mail address, and returns that address. */
const submitSignUp = async (app, name) => {
  const email = generateEmail();
  await app.launchApp();
  await app.pressButton('Set up your company');
  await app.fillFields({'Your name': name, 'Phone or e-mail': email, 'New password': password});
  await app.pressButton('Continue');
  return email;
};

const confirmSignUp = async (app, email) => {
  await app.fillField('One-time code', await readOneTimeCode(email));
  await app.pressButton('Create account');
};

/**
 * Starts on the user list, and resolves to `{email, code}`. `roles` and `branches` hold names.
 * Without `branches`, the user gets every branch.
 */
const inviteUser = async (app, {name, roles, branches}) => {
  const email = generateEmail();
  await app.pressButton('Invite user');
  await app.fillFields({Name: name, 'Phone or e-mail': email});
  if (branches) {
    await app.toggleSwitch('All branches');
  }
  for (const option of [...roles, ...(branches ?? [])]) {
    await app.pressText(option);
  }
  await app.pressButton('Save user');
  await app.pressButton('Get invitation code');
  const code = await app.getText(/^\w{5}-\w{5}$/).textContent();
  await app.pressButton('Close');
  return {email, code};
};

const joinCompany = async (app, {email, code}) => {
  await app.launchApp();
  await app.pressButton('Join your company');
  await app.fillFields({
    'Code from your admin': code,
    'Phone or e-mail': email,
    Password: password,
  });
  await app.pressButton('Join');
  await app.expectSyncStatus('Synced');
};

module.exports = {confirmSignUp, inviteUser, joinCompany, submitSignUp};
