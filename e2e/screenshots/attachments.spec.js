const {expect, test} = require('../support/fixtures');

test('attachments', async ({app, page, signInToDemo, captureScreen}) => {
  await signInToDemo();
  await app.openScreen('FileLibrary');
  await captureScreen('attachments-library', 'Flange drawing.png');
  await app.pressRow('Flange drawing.png');
  await expect(page.locator('img')).toBeAttached();
  await captureScreen('attachments-detail', 'Added by');
  await app.pressRow(/Flange FC-12Item/);
  await app.pickFile('Attach file', {
    name: 'Control plan.pdf',
    mimeType: 'application/pdf',
    buffer: Buffer.alloc(90_000),
  });
  await app.getRow('Control plan.pdf').scrollIntoViewIfNeeded();
  await captureScreen('attachments-section', 'Control plan.pdf');
  await app.pressButton('Take photo');
  await captureScreen('attachments-camera', 'Capture');
  await app.pressButton('Close');
  await app.pressRow('Control plan.pdf');
  await captureScreen('attachments-pdf', 'Added by');
  await app.pressMenuAction('Delete file');
  await app.pressButton('Delete');
  await app.openScreen('SyncQueue');
  await app.expectSyncStatus('Synced');
});
