const {expect} = require('@playwright/test');
const {
  confirmSignUp,
  inviteUser,
  joinCompany,
  submitSignUp,
} = require('../../support/registration');
const {openMenu, returnToTabs} = require('./navigation');

const signUp = async (app, name) => {
  const email = await submitSignUp(app, name);
  // The first registration on an empty server needs no code.
  await expect(app.getButton(/^(Create account|Set up a company)$/)).toBeVisible();
  if (await app.getButton('Create account').isVisible()) {
    await confirmSignUp(app, email);
  }
};

/** Follows `signUp`. `textByLabel` needs at least "Company name", "GSTIN" and "Address". */
const setUpCompany = async (app, textByLabel) => {
  await app.pressButton('Set up a company');
  await app.fillFields(textByLabel);
  await app.pressButton('Create company');
  await app.expectSyncStatus('Synced');
};

/** Invites `user` as `inviteUser` does, and signs them in on `userApp`. */
const addUser = async (ownerApp, userApp, user) => {
  await openMenu(ownerApp, 'More', 'Admin', 'Invite people');
  const invitation = await inviteUser(ownerApp, user);
  await returnToTabs(ownerApp);
  await joinCompany(userApp, invitation);
};

module.exports = {addUser, setUpCompany, signUp};
