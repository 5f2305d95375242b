const {randomUUID} = require('node:crypto');
const {expect} = require('@playwright/test');
const {password} = require('../../../dev/logins.json');
const {readOneTimeCode} = require('../../support/messages');
const {openMenu, returnToTabs} = require('./navigation');

const generateEmail = () => `${randomUUID()}@dhuri.test`;

/** Creates an account on `app`, and returns its e-mail address. */
const signUp = async (app, name) => {
  const email = generateEmail();
  await app.launchApp();
  await app.pressButton('Set up your company');
  await app.fillField('Your name', name);
  await app.fillField('Phone or e-mail', email);
  await app.fillField('New password', password);
  await app.pressButton('Continue');
  // The first registration on an empty server needs no code.
  await expect(app.getButton(/^(Create account|Set up a company)$/)).toBeVisible();
  if (await app.getButton('Create account').isVisible()) {
    await app.fillField('One-time code', await readOneTimeCode(email));
    await app.pressButton('Create account');
  }
  return email;
};

/** Follows `signUp`. `textByLabel` needs at least "Company name", "GSTIN" and "Address". */
const setUpCompany = async (app, textByLabel) => {
  await app.pressButton('Set up a company');
  await app.fillFields(textByLabel);
  await app.pressButton('Create company');
  await app.expectSyncStatus('Synced');
};

/** `roles` and `branches` hold names. Without `branches`, the user gets every branch. */
const inviteUser = async (ownerApp, {name, roles, branches}) => {
  const email = generateEmail();
  await openMenu(ownerApp, 'More', 'Admin', 'Invite people');
  await ownerApp.pressButton('Invite user');
  await ownerApp.fillFields({Name: name, 'Phone or e-mail': email});
  if (branches) {
    await ownerApp.getField('All branches').click();
  }
  for (const option of [...roles, ...(branches ?? [])]) {
    await ownerApp.getText(option).click();
  }
  await ownerApp.pressButton('Save user');
  await ownerApp.pressButton('Get invitation code');
  const code = await ownerApp.getText(/^\w{5}-\w{5}$/).textContent();
  await ownerApp.pressButton('Close');
  await returnToTabs(ownerApp);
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

/** Invites `user` as `inviteUser` does, and signs them in on `userApp`. */
const addUser = async (ownerApp, userApp, user) =>
  joinCompany(userApp, await inviteUser(ownerApp, user));

module.exports = {addUser, setUpCompany, signUp};
