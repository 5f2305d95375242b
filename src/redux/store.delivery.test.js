import axios from 'axios';
import {
  ITEM,
  adapters,
  getPendingOps,
  getShownQty,
  listAppliedQuantities,
  queueMove,
  restartApp,
  server,
  setServerStock,
  store,
  syncUntilFaultsEnd,
  waitForQueueLength,
} from '../../dev/testing/signedInStore';
import {waitForState} from '../../dev/testing/waitForState';
import {MAX_BATCH_OPERATION_COUNT} from '../services/sync/selectBatch';
import {generateId} from '../utils/ids';
import {selectSyncStatus} from './selectors/session';
import {requestSync} from './thunks/queue';

const listDelays = setTimeoutSpy => setTimeoutSpy.mock.calls.map(([, delayMs]) => delayMs);

test.each([
  'droppedRequest',
  'droppedResponse',
  'serverError',
  'rateLimit',
  'captivePortal',
  'jsonCaptivePortal',
  'proxyRefusal',
  'superseded',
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
  server.serverErrorQty = '5';
  await queueMove('5');
  await queueMove('2');

  for (let attemptCount = 0; attemptCount < 7; attemptCount += 1) {
    await store.dispatch(requestSync());
  }

  expect(listAppliedQuantities()).toEqual(['2']);
  expect(getPendingOps()).toMatchObject([{state: 'failed', body: {qty: '5'}}]);
});

test('the retry delay doubles while pulls succeed and pushes fail', async () => {
  const setTimeoutSpy = jest.spyOn(global, 'setTimeout');
  server.opFaults.push(...Array(4).fill('rateLimit'));
  await queueMove('5');

  await syncUntilFaultsEnd();

  expect(listDelays(setTimeoutSpy)).toEqual(expect.arrayContaining([1000, 2000, 4000, 8000]));
});

test('the retry delay starts again after each request that succeeds', async () => {
  adapters.network.setConnected(false);
  for (const qty of ['1', '2', '3']) {
    await Promise.all(Array(MAX_BATCH_OPERATION_COUNT).fill(qty).map(queueMove));
    server.opFaults.push('droppedRequest', 'none');
  }
  const setTimeoutSpy = jest.spyOn(global, 'setTimeout');

  adapters.network.setConnected(true);
  await syncUntilFaultsEnd();

  expect(listDelays(setTimeoutSpy)).toContain(1000);
  expect(listDelays(setTimeoutSpy)).not.toContain(2000);
});

test('a request has a timeout of 15 s', async () => {
  const requestSpy = jest.spyOn(axios, 'request');

  await queueMove('5');
  await waitForQueueLength(0);

  expect(requestSpy).toHaveBeenCalledWith(expect.objectContaining({url: '/ops', timeout: 15_000}));
});

test('an operation whose request times out is applied exactly once', async () => {
  const {request} = axios;
  jest.spyOn(axios, 'request').mockImplementationOnce(config => request({...config, timeout: 500}));
  server.opFaults.push('noResponse');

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
  setServerStock(ITEM.id, '7');
  server.appliedOps.push({client_op_id: generateId()});

  adapters.eventSource.announceRevision(1);
  await waitForState(store, state => state.sync.revision === 1);

  expect(getShownQty()).toBe('7');
});
