/**
 * The real store and sync engine against a stand-in HTTP server.
 *
 * @jest-environment node
 */
import {createFakeAdapters} from '../../dev/testing/createFakeAdapters';
import {startStandInServer} from '../../dev/testing/startStandInServer';
import {waitForState} from '../../dev/testing/waitForState';
import {buildRequest} from '../services/api/requests';
import {OperationAlreadySentError} from '../services/sync/createOperationQueue';
import {deriveStockBalanceId, generateId} from '../utils/ids';
import {createItem, updateItem} from './operations/items';
import {createStockMove} from './operations/stock';
import {selectFailedOps, selectPendingOps} from './selectors/queue';
import {
  selectClockOffsetMs,
  selectIsCacheReady,
  selectIsOffline,
  selectSession,
  selectSyncStatus,
} from './selectors/session';
import {selectStockBalance} from './selectors/stock';
import {createStore} from './store';
import {closeCompany, openCompany} from './thunks/company';
import {discardOperation, enqueueOperation, requestSync, retryOperation} from './thunks/queue';
import {signIn, signOut} from './thunks/session';

const ITEM = {id: generateId(), sku: 'BO-6204', name: 'Bearing', uom: 'NOS'};
const LOCATION = {id: generateId(), name: 'Main store', branch_id: generateId()};

let server;
let adapters;
let store;

const getShownQty = () => selectStockBalance(store.getState(), ITEM.id, LOCATION.id)?.qty;
const getPendingOps = () => selectPendingOps(store.getState());
const listAppliedQuantities = () => server.appliedOps.map(operation => operation.body.qty);

const listCacheKeys = () =>
  [...adapters.storage.values.keys()].filter(key => key.startsWith('cache'));

const queueMove = qty =>
  store.dispatch(
    enqueueOperation(
      createStockMove({item: ITEM, location: LOCATION, qty, at: '2027-01-08T04:00:00Z'}),
    ),
  );

const waitForQueueLength = length =>
  waitForState(store, state => selectPendingOps(state).length === length);

const syncUntilFaultsEnd = async () => {
  while (server.opFaults.length > 0) {
    await store.dispatch(requestSync());
  }
  await store.dispatch(requestSync());
};

const signInAs = async identifier => {
  await store.dispatch(signIn(buildRequest('POST', '/auth/login', {body: {identifier}})));
  await store.dispatch(requestSync());
};

const restartApp = () => {
  store.dispatch(closeCompany());
  ({store} = createStore(adapters, server.url));
  return waitForState(store, selectIsCacheReady);
};

/** Queues a new item that the server refuses, and a move of that item. */
const queueFailedItemWithDependant = async () => {
  server.takenSku = ITEM.sku;
  await store.dispatch(enqueueOperation(createItem(ITEM)));
  await queueMove('5');
  await store.dispatch(requestSync());
  return selectFailedOps(store.getState())[0].client_op_id;
};

beforeEach(async () => {
  server = await startStandInServer();
  adapters = createFakeAdapters();
  const created = createStore(adapters, server.url);
  store = created.store;
  await waitForState(created.persistor, state => state.bootstrapped);
  await signInAs('keeper');
  await created.persistor.flush();
});

afterEach(() => {
  store.dispatch(closeCompany());
  server.stopServer();
});

describe('delivery', () => {
  test.each([
    'droppedRequest',
    'droppedResponse',
    'serverError',
    'rateLimit',
    'captivePortal',
    'proxyRefusal',
  ])('an operation is applied exactly once after the fault %s', async fault => {
    server.opFaults.push(fault);

    await queueMove('5');
    await waitForQueueLength(0);

    expect(listAppliedQuantities()).toEqual(['5']);
  });

  test('an outage of any length fails no operation', async () => {
    server.opFaults.push(...Array(10).fill('unavailable'));
    await queueMove('5');

    await syncUntilFaultsEnd();

    expect(listAppliedQuantities()).toEqual(['5']);
  });

  test('an operation that always gets a 500 fails and stops blocking the queue', async () => {
    server.opFaults.push(...Array(7).fill('serverError'));
    await queueMove('5');
    await queueMove('2');

    await syncUntilFaultsEnd();

    expect(listAppliedQuantities()).toEqual(['2']);
    expect(getPendingOps()).toMatchObject([{state: 'failed', body: {qty: '5'}}]);
  });

  test('the retry delay doubles while pulls succeed and pushes fail', async () => {
    const setTimeoutSpy = jest.spyOn(global, 'setTimeout');
    server.opFaults.push(...Array(4).fill('rateLimit'));
    await queueMove('5');

    await syncUntilFaultsEnd();

    const delays = setTimeoutSpy.mock.calls.map(([, delayMs]) => delayMs);
    setTimeoutSpy.mockRestore();
    expect(delays).toEqual(expect.arrayContaining([1000, 2000, 4000, 8000]));
  });

  test('a request with no answer times out after 15 s and is not applied twice', async () => {
    server.opFaults.push('endlessDelay');

    await queueMove('5');
    await waitForQueueLength(0);

    expect(listAppliedQuantities()).toEqual(['5']);
  });

  test('the shown stock neither doubles nor flickers after a lost response', async () => {
    server.opFaults.push('droppedResponse');
    await queueMove('5');
    const shownQuantities = new Set();
    store.subscribe(() => shownQuantities.add(getShownQty()));

    await waitForQueueLength(0);

    expect([...shownQuantities]).toEqual(['5']);
  });

  test('offline work is sent in order after a restart', async () => {
    adapters.network.setConnected(false);
    await queueMove('5');
    await queueMove('-3');
    await restartApp();

    adapters.network.setConnected(true);
    await waitForQueueLength(0);

    expect(listAppliedQuantities()).toEqual(['5', '-3']);
  });

  test('a restart between storing a pull and removing its operation counts it once', async () => {
    jest.spyOn(adapters.storage, 'removeMany').mockRejectedValueOnce(new Error('process killed'));
    await queueMove('5');
    await waitForState(store, state => selectSyncStatus(state) === 'storage_failed');
    adapters.network.setConnected(false);

    await restartApp();

    expect(getShownQty()).toBe('5');
  });

  test('an announced revision triggers a pull', async () => {
    server.balances.set('b', {
      id: 'b',
      item_id: ITEM.id,
      location_id: LOCATION.id,
      holder_id: null,
      qty: '7',
    });
    server.appliedOps.push({client_op_id: generateId()});

    adapters.eventSource.announceRevision(1);
    await waitForState(store, state => state.sync.revision === 1);

    expect(getShownQty()).toBe('7');
  });
});

describe('rejection', () => {
  test('a failed operation does not block an unrelated one', async () => {
    await queueMove('-5');
    await queueMove('2');

    await store.dispatch(requestSync());

    expect(listAppliedQuantities()).toEqual(['2']);
    expect(getPendingOps()).toMatchObject([
      {state: 'failed', error: {message: 'Not enough stock.'}},
    ]);
  });

  test('a failed operation has no effect on figures', async () => {
    await queueMove('2');
    await queueMove('-5');

    await store.dispatch(requestSync());

    expect(getShownQty()).toBe('2');
  });

  test('a failed operation holds back the operations that use its record', async () => {
    await queueFailedItemWithDependant();

    expect(getPendingOps().map(operation => operation.state)).toEqual(['failed', 'queued']);
  });

  test('a successful retry releases the dependants', async () => {
    const failedId = await queueFailedItemWithDependant();
    server.takenSku = null;

    await store.dispatch(retryOperation(failedId));
    await waitForQueueLength(0);

    expect(server.appliedOps.map(operation => operation.path)).toEqual(['/items', '/stock-moves']);
  });

  test('discarding an operation discards its dependants', async () => {
    const failedId = await queueFailedItemWithDependant();

    await store.dispatch(discardOperation(failedId));

    expect(getPendingOps()).toEqual([]);
  });

  test('discarding an edit keeps the operations that only use the edited record', async () => {
    adapters.network.setConnected(false);
    await store.dispatch(enqueueOperation(updateItem(ITEM, {name: 'Ball bearing'})));
    await queueMove('5');

    await store.dispatch(discardOperation(getPendingOps()[0].client_op_id));
    adapters.network.setConnected(true);
    await waitForQueueLength(0);

    expect(server.appliedOps.map(operation => operation.path)).toEqual(['/stock-moves']);
  });

  test('discarding an edit discards later changes of the same record', async () => {
    adapters.network.setConnected(false);
    await store.dispatch(enqueueOperation(updateItem(ITEM, {uom: 'KGS'})));
    await store.dispatch(enqueueOperation(updateItem(ITEM, {sale_rate: '90'})));

    await store.dispatch(discardOperation(getPendingOps()[0].client_op_id));

    expect(getPendingOps()).toEqual([]);
  });

  test('an operation that may have reached the server cannot be discarded', async () => {
    server.opFaults.push('droppedResponse');
    await queueMove('5');
    await waitForState(store, selectIsOffline);

    const discard = store.dispatch(discardOperation(getPendingOps()[0].client_op_id));

    await expect(discard).rejects.toThrow(OperationAlreadySentError);
  });
});

describe('session', () => {
  const expireSession = async () => {
    server.tokenGeneration += 1;
    server.isRefreshAllowed = false;
    await queueMove('5');
    await waitForState(store, state => selectSession(state).isSessionExpired);
  };

  test('a 401 refreshes the token and sends the operation once', async () => {
    server.tokenGeneration += 1;

    await queueMove('5');
    await waitForQueueLength(0);

    expect(listAppliedQuantities()).toEqual(['5']);
  });

  test('the queue outlives an expired session and is sent after the next sign-in', async () => {
    await expireSession();

    await signInAs('keeper');

    expect(listAppliedQuantities()).toEqual(['5']);
  });

  test('a server restored from a backup rebuilds the cache and receives the queue', async () => {
    const itemId = generateId();
    const id = deriveStockBalanceId(itemId, LOCATION.id);
    const getLostQty = () => selectStockBalance(store.getState(), itemId, LOCATION.id)?.qty;
    server.balances.set(id, {
      id,
      item_id: itemId,
      location_id: LOCATION.id,
      holder_id: null,
      qty: '9',
    });
    await queueMove('1');
    await queueMove('2');
    await waitForQueueLength(0);
    expect(getLostQty()).toBe('9');
    await expireSession();
    Object.assign(server, {appliedOps: [], balances: new Map()});

    await signInAs('keeper');
    await waitForQueueLength(0);

    expect(getShownQty()).toBe('5');
    expect(getLostQty()).toBeUndefined();
  });

  test('the queue is never sent as another user', async () => {
    await expireSession();

    await signInAs('accountant');

    expect(server.appliedOps).toEqual([]);
  });

  test('signing out removes the cache of every company', async () => {
    await store.dispatch(openCompany(generateId()));
    await store.dispatch(requestSync());

    await store.dispatch(signOut());

    expect(listCacheKeys()).toEqual([]);
  });

  test('a session that the server ends removes the cache', async () => {
    server.tokenGeneration += 1;
    server.isRefreshAllowed = false;

    await store.dispatch(requestSync());
    await new Promise(setImmediate);

    expect(listCacheKeys()).toEqual([]);
  });

  test('a deactivated user does not regain the cache by going offline', async () => {
    server.isAccessDenied = true;
    await store.dispatch(requestSync());

    adapters.network.setConnected(false);

    expect(selectIsCacheReady(store.getState())).toBe(false);
    expect(listCacheKeys()).toEqual([]);
  });

  test('a reactivated user gets the cache back and sends the queue', async () => {
    server.isAccessDenied = true;
    await queueMove('5');
    await store.dispatch(requestSync());
    server.isAccessDenied = false;

    await store.dispatch(requestSync());

    expect(selectIsCacheReady(store.getState())).toBe(true);
    expect(listAppliedQuantities()).toEqual(['5']);
  });
});

describe('device faults', () => {
  test('a save that storage refuses is reported and not shown', async () => {
    adapters.storage.isFull = true;

    await expect(queueMove('5')).rejects.toThrow('SQLITE_FULL');

    expect(getShownQty()).toBeUndefined();
  });

  test('a corrupt shard rebuilds the cache and keeps the queue', async () => {
    await queueMove('5');
    await store.dispatch(requestSync());
    adapters.network.setConnected(false);
    await queueMove('2');
    const shardKey = [...adapters.storage.values.keys()].find(key => key.includes('shard|'));
    adapters.storage.values.set(shardKey, '[{"id":');

    const restart = restartApp();
    adapters.network.setConnected(true);
    await restart;
    await waitForQueueLength(0);

    expect(getShownQty()).toBe('7');
  });

  test("a wrong phone clock is measured against the server's", async () => {
    server.clockOffsetMs = 3_600_000;

    await store.dispatch(requestSync());

    expect(Math.round(selectClockOffsetMs(store.getState()) / 60_000)).toBe(60);
  });
});
