import {
  adapters,
  getPendingOps,
  listStoredKeys,
  restartApp,
  server,
  signInAs,
  store,
  waitForQueueLength,
} from '../../dev/testing/signedInStore';
import {waitForTask} from '../utils/waitForTask';
import {uploadFile} from './operations/attachments';
import {selectSyncStatus} from './selectors/session';
import {enqueueUpload} from './thunks/attachments';
import {discardOperation} from './thunks/queue';
import {signOut} from './thunks/session';

const DRAWING = {uri: 'file:///a.pdf', name: 'Drawing.pdf', mimeType: 'application/pdf', size: 7};

/** Resolves to the key of the kept file. */
const queueUpload = async () => {
  const draft = uploadFile({file: DRAWING, at: '2027-01-08T04:00:00Z'});
  await store.dispatch(enqueueUpload(draft, DRAWING));
  return draft.upload.key;
};

const discardFirstOperation = () =>
  store.dispatch(discardOperation(getPendingOps()[0].client_op_id));

const restartOffline = () => restartApp(state => selectSyncStatus(state) === 'offline');

// The engine does not await a removal.
const listKeptKeys = () => waitForTask().then(adapters.files.listKeptKeys);

beforeEach(() => adapters.network.setConnected(false));

test('discarding an upload removes only its file', async () => {
  await queueUpload();
  const secondKey = await queueUpload();

  await discardFirstOperation();

  expect(await listKeptKeys()).toEqual([secondKey]);
});

test('the file of an applied upload is removed', async () => {
  await queueUpload();
  server.appliedOps.push(getPendingOps()[0]);

  adapters.network.setConnected(true);
  await waitForQueueLength(0);

  expect(await listKeptKeys()).toEqual([]);
});

describe('a corrupt entry that still names its file', () => {
  beforeEach(async () => {
    await queueUpload();
    const [queueKey] = listStoredKeys('queue');
    adapters.storage.values.set(queueKey, adapters.storage.values.get(queueKey).slice(0, -1));
    await restartOffline();
  });

  test('keeps the file', async () => {
    expect(await listKeptKeys()).toHaveLength(1);
  });

  test('loses the file when it is discarded', async () => {
    await discardFirstOperation();

    expect(await listKeptKeys()).toEqual([]);
  });
});

test('a start removes the file of an entry that is wholly unreadable', async () => {
  await queueUpload();
  adapters.storage.values.set(listStoredKeys('queue')[0], '');

  await restartOffline();

  expect(await listKeptKeys()).toEqual([]);
});

test('a start removes a file whose removal failed', async () => {
  await queueUpload();
  jest.spyOn(adapters.files, 'removeKeptFile').mockRejectedValueOnce(new Error('EIO'));
  await discardFirstOperation();
  expect(await listKeptKeys()).toHaveLength(1);

  await restartOffline();

  expect(await listKeptKeys()).toEqual([]);
});

test("a start keeps the file of another user's upload", async () => {
  const key = await queueUpload();
  await store.dispatch(signOut());

  await signInAs('accountant');

  expect(getPendingOps()).toEqual([]);
  expect(await listKeptKeys()).toEqual([key]);
});

test('no file is removed when the queues cannot be read', async () => {
  const keys = [await queueUpload(), await queueUpload()];
  jest.spyOn(adapters.storage, 'getMany').mockRejectedValue(new Error('SQLITE_IOERR'));

  await discardFirstOperation();

  expect(await listKeptKeys()).toEqual(keys);
});

test('a file is not removed while its operation waits to be stored', async () => {
  await queueUpload();
  const {keepFile} = adapters.files;
  jest.spyOn(adapters.files, 'keepFile').mockImplementationOnce(async (key, file) => {
    await keepFile(key, file);
    await discardFirstOperation();
    await waitForTask();
  });

  const secondKey = await queueUpload();

  expect(await listKeptKeys()).toEqual([secondKey]);
});

test('an upload that storage refuses leaves no file', async () => {
  adapters.storage.isFull = true;

  await expect(queueUpload()).rejects.toThrow('SQLITE_FULL');

  expect(await listKeptKeys()).toEqual([]);
});
