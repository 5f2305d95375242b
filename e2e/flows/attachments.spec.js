const {API_URL} = require('../support/config');
const {expect, test} = require('../support/fixtures');

const DRAWING = {name: 'Drawing.pdf', mimeType: 'application/pdf', buffer: Buffer.from('%PDF-1.4')};

const countCachedUploads = page =>
  page.evaluate(async () => (await (await window.caches.open('dhuri-uploads')).keys()).length);

const openNewItem = async (app, owner) => {
  const item = await owner.createItem();
  await app.signIn(owner.email);
  await app.openScreen('ItemDetail', {itemId: item.id});
  return item;
};

test('a photo of a record made offline survives a restart and uploads once', async ({
  app,
  secondApp,
  owner,
  page,
}) => {
  await app.signIn(owner.email);
  await app.blockApi();
  await app.openScreen('MachineForm');
  await app.fillField('Name', 'Power press');
  await app.pressButton('Save machine');
  await app.pressButton('Take photo');
  await app.pressButton('Capture');
  await expect(app.getText('Waiting')).toBeVisible();
  await page.reload();
  await app.expectSyncStatus('Offline · 2');

  await app.unblockApi();
  await app.expectSyncStatus('Synced');

  const files = await owner.listRecords('/document-files');
  expect(files).toMatchObject([{ref_type: 'machine', mime: 'image/jpeg'}]);
  await expect.poll(() => countCachedUploads(page)).toBe(0);
  await secondApp.signIn(owner.email);
  await secondApp.openScreen('FileDetail', {fileId: files[0].id});
  await expect(secondApp.page.locator('img')).toHaveJSProperty('naturalWidth', 640);
});

test('the library finds a file by its record, and shares it', async ({app, owner}) => {
  await openNewItem(app, owner);
  await app.pickFile('Attach file', DRAWING);
  await expect(app.getRow('Drawing.pdf')).toContainText('1 KB');
  await app.pressButton('Back');
  await app.openTab('More');
  await app.pressRow('Documents');
  await app.pickFile('Add file', {...DRAWING, name: 'Lease.pdf'});
  await expect(app.getText('2 files')).toBeVisible();

  await app.fillSearch('bearing');
  await expect(app.getText('1 file')).toBeVisible();
  await app.pressRow('Drawing.pdf');
  await app.pressButton('Share');

  expect(await app.takeSharedFile()).toMatchObject({name: 'Drawing.pdf', size: 8});
});

test('a file is renamed and then deleted', async ({app, owner}) => {
  await openNewItem(app, owner);
  await app.pickFile('Attach file', DRAWING);
  await app.pressRow('Drawing.pdf');

  await app.pressMenuAction('Rename');
  await app.fillField('File name', 'Revision B');
  await app.pressButton('Save');
  await owner.pollRecords('/document-files').toMatchObject([{name: 'Revision B.pdf'}]);
  await app.pressMenuAction('Delete file');
  await app.pressButton('Delete');

  await owner.pollRecords('/document-files').toEqual([]);
});

test('a file deleted before its upload leaves nothing on the phone', async ({app, owner, page}) => {
  await openNewItem(app, owner);
  await app.setOffline(true);
  await app.pickFile('Attach file', DRAWING);
  await app.pressRow('Drawing.pdf');

  await app.pressMenuAction('Delete file');
  await app.pressButton('Delete');

  await expect.poll(() => countCachedUploads(page)).toBe(0);
});

test('an oversized file is refused before it is queued', async ({app, owner, page}) => {
  await openNewItem(app, owner);

  await app.pickFile('Attach file', {...DRAWING, buffer: Buffer.alloc(21 * 1024 * 1024)});

  await expect(app.getText('This file is 21 MB. The limit is 20 MB.')).toBeVisible();
  expect(await countCachedUploads(page)).toBe(0);
});

test('a refused upload shows on its record, and Retry sends it', async ({app, owner, page}) => {
  await openNewItem(app, owner);
  const json = {code: 'permission_denied', message: 'Not allowed.', field_errors: {}};
  await page.route(`${API_URL}/document-files`, route => route.fulfill({status: 403, json}), {
    times: 1,
  });

  await app.pickFile('Attach file', DRAWING);
  await app.pressRow('Drawing.pdf was not uploaded. Not allowed.');
  await app.pressButton('Retry');

  await owner.pollRecords('/document-files').toMatchObject([{size_bytes: 8}]);
});
