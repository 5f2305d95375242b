import {
  ITEM,
  adapters,
  getPendingOps,
  getShownQty,
  getSyncStatus,
  listAppliedQuantities,
  listStoredKeys,
  queueMove,
  restartApp,
  server,
  store,
  waitForQueueLength,
} from '../../dev/testing/signedInStore';
import {waitForState} from '../../dev/testing/waitForState';
import {CorruptCacheError} from '../services/storage/CorruptCacheError';
import {createItem} from './operations/items';
import {selectPendingOps} from './selectors/queue';
import {
  selectIsCacheReady,
  selectIsOffline,
  selectSync,
  selectSyncStatus,
} from './selectors/session';
import {discardOperation, enqueueOperation, requestSync} from './thunks/queue';

test('a save that storage refuses is reported and not shown', async () => {
  adapters.storage.isFull = true;

  await expect(queueMove('5')).rejects.toThrow('SQLITE_FULL');

  expect(getShownQty()).toBeUndefined();
});

test('full storage pauses syncing, which resumes with the whole queue', async () => {
  adapters.network.setConnected(false);
  await queueMove('5');
  adapters.storage.isFull = true;
  adapters.network.setConnected(true);
  await store.dispatch(requestSync());
  expect(getSyncStatus()).toBe('storage_failed');

  adapters.storage.isFull = false;
  await store.dispatch(requestSync());

  expect(listAppliedQuantities()).toEqual(['5']);
});

test('an applied operation whose deletion failed does not return after a restart', async () => {
  jest.spyOn(adapters.storage, 'removeMany').mockRejectedValueOnce(new Error('SQLITE_FULL'));
  await queueMove('5');
  await waitForState(store, state => selectSyncStatus(state) === 'storage_failed');
  await store.dispatch(requestSync());
  adapters.network.setConnected(false);

  await restartApp();

  expect(getShownQty()).toBe('5');
});

describe.each([
  ['a truncated shard', 'shard|', '[{"id":'],
  ['an emptied shard', 'shard|', '[]'],
  ['a missing shard', 'shard|', undefined],
  ['an emptied checkpoint', 'checkpoint', '{}'],
])('%s', (_, keyPart, corruptText) => {
  beforeEach(async () => {
    await queueMove('5');
    await store.dispatch(requestSync());
    adapters.network.setConnected(false);
    await queueMove('2');
    const key = listStoredKeys('cache').find(cacheKey => cacheKey.includes(keyPart));
    await (corruptText
      ? adapters.storage.setItem(key, corruptText)
      : adapters.storage.removeItem(key));
    await restartApp(state => selectPendingOps(state).length === 1);
  });

  test('is reported', () => {
    expect(selectSync(store.getState())).toMatchObject({
      isCacheReady: false,
      wasCacheCorrupt: true,
    });
  });

  test('is downloaded again, and the queue is kept', async () => {
    adapters.network.setConnected(true);
    await waitForQueueLength(0);

    expect(getShownQty()).toBe('7');
  });
});

test('a garbled shard closes the cache even if storage cannot delete it', async () => {
  await queueMove('5');
  await store.dispatch(requestSync());
  const key = listStoredKeys('cache').find(cacheKey => cacheKey.includes('shard|'));
  await adapters.storage.setItem(key, adapters.storage.values.get(key).replace('{', '?'));
  jest.spyOn(adapters.storage, 'removeMany').mockRejectedValueOnce(new Error('SQLITE_FULL'));

  await restartApp(state => selectSyncStatus(state) === 'storage_failed');

  expect(selectSync(store.getState())).toMatchObject({isCacheReady: false, wasCacheCorrupt: true});
});

describe('garbled child rows', () => {
  const BOM = {id: 'bom', lines: [{qty: '1'}]};

  const readLines = () => store.getState().entities.boms.get(BOM.id).lines;
  const waitForWithdrawal = () => waitForState(store, state => selectSync(state).wasCacheCorrupt);

  beforeEach(async () => {
    server.recordsByEntity = {boms: [BOM]};
    await store.dispatch(requestSync());
    server.recordsByEntity = {};
    const key = listStoredKeys('cache').find(cacheKey => cacheKey.includes('shard|boms'));
    adapters.storage.values.set(key, adapters.storage.values.get(key).replace(/}$/, '?'));
    await restartApp(state => selectSyncStatus(state) === 'online');
  });

  test('withdraw the cache once they are read, also offline', async () => {
    adapters.network.setConnected(false);

    expect(readLines).toThrow(CorruptCacheError);
    await waitForWithdrawal();

    expect(selectIsCacheReady(store.getState())).toBe(false);
  });

  test('are downloaded again without a restart', async () => {
    server.recordsByEntity = {boms: [BOM]};

    expect(readLines).toThrow(CorruptCacheError);
    await waitForWithdrawal();
    await waitForState(store, selectIsCacheReady);

    expect(readLines()).toEqual([{qty: '1'}]);
  });

  test('that a pull finds are not reported as full storage', async () => {
    server.recordsByEntity = {boms: [{...BOM, id: 'another'}]};

    await store.dispatch(requestSync());

    expect(selectSync(store.getState())).toMatchObject({
      status: 'connecting',
      wasCacheCorrupt: true,
    });
  });
});

describe('a corrupt queue entry', () => {
  const corruptFirstEntry = text => {
    adapters.storage.values.set(listStoredKeys('queue')[0], text);
    return restartApp();
  };

  test.each(['{"method":"PO', '', 'null', '{}'])('%j fails, and the rest is sent', async text => {
    adapters.network.setConnected(false);
    await queueMove('5');
    await queueMove('2');

    await corruptFirstEntry(text);
    adapters.network.setConnected(true);
    await waitForQueueLength(1);

    expect(listAppliedQuantities()).toEqual(['2']);
    expect(getPendingOps()).toMatchObject([{state: 'failed', error: {code: 'corrupt_entry'}}]);
  });

  test('keeps its text through a sync and a restart', async () => {
    const text = '{"method":"POST","body":{"qty":"5",';
    adapters.network.setConnected(false);
    await queueMove('5');
    await queueMove('2');
    await corruptFirstEntry(text);

    adapters.network.setConnected(true);
    await waitForQueueLength(1);
    await restartApp();

    expect(getPendingOps()).toMatchObject([{stored_text: text}]);
  });

  test('holds back its dependants, which outlive its discard', async () => {
    adapters.network.setConnected(false);
    await store.dispatch(enqueueOperation(createItem(ITEM)));
    await queueMove('5');
    await corruptFirstEntry('');
    adapters.network.setConnected(true);
    await store.dispatch(requestSync());
    expect(server.appliedOps).toEqual([]);

    await store.dispatch(discardOperation(getPendingOps()[0].client_op_id));
    await waitForQueueLength(0);

    expect(listAppliedQuantities()).toEqual(['5']);
  });

  test('leaves the queue by itself if the server had applied it', async () => {
    server.faultByPath['/sync'] = 'droppedRequest';
    await queueMove('5');
    await waitForState(store, selectIsOffline);
    server.faultByPath = {};

    await corruptFirstEntry('');
    await waitForQueueLength(0);

    expect(getShownQty()).toBe('5');
  });
});
