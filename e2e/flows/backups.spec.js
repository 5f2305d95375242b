const {expect, test} = require('../support/fixtures');

test('an owner backs up, sees what the ZIP holds and shares it', async ({app, owner}) => {
  await owner.createItem();
  await app.signIn(owner.email);
  await app.openTab('More');
  await app.pressRow('Admin');
  await app.pressRow('Nightly copies');

  await app.pressButton('Back up now');
  await expect(app.getLabelledValue('Items')).toHaveText('Items1');
  await app.pressButton('Save or share');

  expect(await app.takeSharedFile()).toMatchObject({
    name: expect.stringMatching(/^Dhuri backup .+\.zip$/),
    mimeType: 'application/zip',
  });
});

test('a damaged download is not offered for sharing, and can be repeated', async ({
  app,
  page,
  owner,
}) => {
  await app.signIn(owner.email);
  await app.openScreen('BackupList');
  await page.route('**/backups/*/content', route => route.fulfill({body: 'PK'}), {times: 1});

  await app.pressButton('Back up now');
  await expect(app.getText(/could not be downloaded/)).toBeVisible();
  await app.pressRow('On request');

  await expect(app.getButton('Save or share')).toBeVisible();
});

test('a user who is not an owner cannot open the backup screen', async ({app, owner}) => {
  await app.signIn((await owner.addUser('accountant')).email);

  await app.openScreen('BackupList');

  await expect(app.getText('Your role does not include this')).toBeVisible();
  await expect(app.getButton('Back up now')).toBeHidden();
});
