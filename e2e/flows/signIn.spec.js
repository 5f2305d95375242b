const {password} = require('../../dev/logins.json');
const {API_URL} = require('../support/config');
const {expect, test} = require('../support/fixtures');
const {readOneTimeCode} = require('../support/messages');

const NEW_PASSWORD = 'another-password';

test('a one-time code signs in', async ({app, owner}) => {
  await app.launchApp();

  await app.fillField('Phone or e-mail', owner.email);
  await app.pressButton('Get a one-time code');
  await app.fillField('One-time code', await readOneTimeCode(owner.email));
  await app.pressButton('Sign in');

  await app.expectSyncStatus('Synced');
});

test('a forgotten password is reset with a code', async ({app, owner}) => {
  await app.launchApp();

  await app.fillField('Phone or e-mail', owner.email);
  await app.pressButton('Forgot your password?');
  await app.pressButton('Send code');
  await app.fillField('One-time code', await readOneTimeCode(owner.email));
  await app.fillField('New password', NEW_PASSWORD);
  await app.pressButton('Set password');

  await app.expectSyncStatus('Synced');
});

test('a changed password signs in after signing out', async ({app, owner}) => {
  await app.signIn(owner.email);
  await app.openTab('More');
  await app.pressRow('My account');

  await app.pressRow('Change password');
  await app.fillField('Current password', password);
  await app.fillField('New password', NEW_PASSWORD);
  await app.pressButton('Save password');
  await app.signOut();
  await app.submitSignIn(owner.email, NEW_PASSWORD);

  await app.expectSyncStatus('Synced');
});

test('a new e-mail address is confirmed with a code', async ({app, owner}) => {
  const email = `new-${owner.email}`;
  await app.signIn(owner.email);

  await app.openScreen('ContactChange');
  await app.fillFields({'New phone or e-mail': email, 'Current password': password});
  await app.pressButton('Continue');
  await app.fillField('One-time code', await readOneTimeCode(email));
  await app.pressButton('Save');

  await owner.pollRecord('/auth/profile').toMatchObject({email});
});

test('another device is signed out from My account', async ({app, owner}) => {
  await app.signIn(owner.email);

  await app.openScreen('DeviceList');
  await app.pressButton('Sign out');
  await expect(app.getText('Sign out Unnamed device?')).toBeVisible();
  await app.pressButton('Sign out');

  await expect.poll(() => owner.get('/items').catch(error => error.message)).toMatch(/401/);
});

test('the picker switches to a company that was added elsewhere', async ({app, owner}) => {
  await app.signIn(owner.email);
  await owner.post('/companies', {name: 'Second Works', state_code: '24'});

  await app.openScreen('MyAccount');
  await app.pressRow('Switch or add company');
  await app.pressRow('Second Works');

  await app.expectSyncStatus('Synced');
  await expect(app.getText('Second Works')).toBeVisible();
});

test('an ended session keeps the queue, and the next sign-in sends it', async ({app, owner}) => {
  const item = await owner.createItem({purchase_rate: 10});
  const keeper = await owner.addUser('store_keeper');
  await app.signIn(keeper.email);
  await app.setOffline(true);
  await app.openScreen('StockEntry', {itemId: item.id, initialValues: {qty: '40'}});
  await app.pressButton('Save');
  await app.expectSyncStatus('Offline · 1');

  await owner.post(`/users/${keeper.userId}/sign-out`);
  await app.setOffline(false);
  await expect(app.getText(/Your session has ended/)).toBeVisible();
  await app.submitSignIn(keeper.email);

  await owner.pollStockQty(item).toBe(40);
});

test('the company QR code changes the server, after a question about http', async ({
  app,
  owner,
}) => {
  const serverUrl = API_URL.replace('127.0.0.1', 'localhost');
  await app.launchApp();

  await app.pressButton('Change server');
  await app.pressButton('Scan the company QR code');
  await app.scanBarcode(JSON.stringify({api_base_url: serverUrl, deployment: 'onprem'}));
  await app.pressButton('Connect');
  await app.pressButton('Continue');

  await expect(app.getText(`${serverUrl} ·`)).toBeVisible();
  await app.submitSignIn(owner.email);
  await app.expectSyncStatus('Synced');
});

test('an address without a Dhuri server is refused at the field', async ({app}) => {
  await app.launchApp();

  await app.pressButton('Change server');
  await app.fillField('Server address', `${API_URL}/other`);
  await app.pressButton('Connect');
  await app.pressButton('Continue');

  await expect(app.getText(/No Dhuri server answers/)).toBeVisible();
});

test('a build without an address asks for one before sign-in', async ({app, page}) => {
  await page.addInitScript(() => (window.dhuriServerUrl = ''));
  await app.launchApp();

  await app.fillField('Server address', API_URL);
  await app.pressButton('Connect');
  await app.pressButton('Continue');

  await expect(app.getButton('Sign in')).toBeVisible();
});

test('the company picker signs out', async ({app, owner}) => {
  await owner.post('/companies', {name: 'Second Works', state_code: '24'});
  await app.launchApp();
  await app.submitSignIn(owner.email);

  await app.pressButton('Sign out');

  await expect(app.getButton('Sign in')).toBeVisible();
});
