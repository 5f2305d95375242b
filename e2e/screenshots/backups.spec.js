const {test} = require('../support/fixtures');

test('backups', async ({app, signInToDemo, captureScreen}) => {
  await signInToDemo();
  await app.openScreen('BackupList');
  await app.pressButton('Back up now');
  await captureScreen('backup-contents', 'What it holds');
  await app.page.keyboard.press('Escape');
  await captureScreen('backup-list', 'On the server');
});

test('no backups yet', async ({app, owner, captureScreen}) => {
  await app.signIn(owner.email);
  await app.openScreen('BackupList');
  await captureScreen('backup-empty', 'No backups yet');
});
