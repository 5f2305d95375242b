import {createFakeAdapters} from '../../../dev/testing/createFakeAdapters';
import {createItem} from '../../redux/operations/items';
import {generateId} from '../../utils/ids';
import {ApiError, ErrorKind, buildUnreachableError} from '../api/ApiError';
import {createSyncEngine} from './createSyncEngine';

const SILENT_LISTENER = new Proxy({}, {get: () => () => {}});

const buildEmptyPage = () => ({
  changes: {},
  deletions: {},
  applied_op_ids: [],
  cursor: 'c',
  server_time: new Date().toISOString(),
});

test('a rejection that outlives its engine does not restore a discarded operation', async () => {
  const adapters = createFakeAdapters();
  const sendRequest = jest.fn(async ({path}) => {
    if (path === '/sync') {
      return buildEmptyPage();
    }
    engine.stopEngine();
    adapters.storage.values.clear();
    throw new ApiError(ErrorKind.REJECTED, 'Another item already has this SKU.');
  });
  const apiClient = {sendRequest, getHeaders: () => ({})};
  const engine = createSyncEngine({adapters, apiClient, listener: SILENT_LISTENER});
  await engine.startEngine();

  await engine.enqueueOperation(createItem({id: generateId(), sku: 'BO-6204', name: 'Bearing'}));
  await engine.requestSync();

  expect(sendRequest.mock.lastCall[0].path).toBe('/ops');
  expect([...adapters.storage.values.keys()]).toEqual([]);
});

test('an operation that an interrupted full pull listed as applied is not sent again', async () => {
  const adapters = createFakeAdapters();
  const sendRequest = jest.fn(async () => buildEmptyPage());
  const apiClient = {sendRequest, getHeaders: () => ({})};
  const engine = createSyncEngine({adapters, apiClient, listener: SILENT_LISTENER});
  adapters.network.setConnected(false);
  await engine.startEngine();
  await engine.enqueueOperation(createItem({id: generateId(), sku: 'BO-6204', name: 'Bearing'}));
  const queueKey = (await adapters.storage.getAllKeys()).find(key => key.startsWith('queue'));
  const appliedIds = [queueKey.split('|').at(-1)];
  sendRequest
    .mockResolvedValueOnce({...buildEmptyPage(), has_more: true, applied_op_ids: appliedIds})
    .mockRejectedValueOnce(buildUnreachableError());

  adapters.network.setConnected(true);
  await engine.requestSync();
  await engine.requestSync();
  engine.stopEngine();

  expect(sendRequest.mock.calls.map(([{path}]) => path)).not.toContain('/ops');
  expect(await adapters.storage.getItem(queueKey)).toBeNull();
});

describe('a full pull of two pages', () => {
  const FIRST_ITEM = {id: 'first'};
  let adapters;
  let sendRequest;
  let engine;

  const runPull = async () => {
    adapters.network.setConnected(true);
    await engine.requestSync();
  };

  const listSentCursors = () => sendRequest.mock.calls.map(([{query}]) => query.since);

  beforeEach(async () => {
    adapters = createFakeAdapters();
    const firstPage = {changes: {items: [FIRST_ITEM]}, cursor: 'second', has_more: true};
    sendRequest = jest.fn(async ({query}) => ({
      ...buildEmptyPage(),
      ...(!query.since && firstPage),
    }));
    const apiClient = {sendRequest, getHeaders: () => ({})};
    engine = createSyncEngine({adapters, apiClient, listener: SILENT_LISTENER});
    adapters.network.setConnected(false);
    await engine.startEngine();
  });

  afterEach(() => engine.stopEngine());

  test('requests the second page before it stores the first', async () => {
    const setMany = jest.spyOn(adapters.storage, 'setMany');

    await runPull();

    expect(sendRequest.mock.invocationCallOrder[1]).toBeLessThan(
      setMany.mock.invocationCallOrder[0],
    );
  });

  test.each([
    ['an incremental pull', false, undefined],
    ['a pull that the server resets', true, 'columnar'],
  ])('is followed by %s in its own format', async (_, is_reset, expectedFormat) => {
    await runPull();
    sendRequest.mockResolvedValueOnce({...buildEmptyPage(), has_more: true, is_reset});

    await engine.requestSync();

    expect(sendRequest.mock.lastCall[0].query.format).toBe(expectedFormat);
  });

  test('requests the first page again after storage refused it', async () => {
    jest.spyOn(adapters.storage, 'setMany').mockRejectedValueOnce(new Error('SQLITE_FULL'));
    await runPull();

    await engine.requestSync();

    expect(listSentCursors()).toEqual([undefined, 'second', undefined, 'second']);
    expect(engine.cache.getRecordsByEntity().items).toEqual([FIRST_ITEM]);
  });
});
