import {
  adapters,
  getPendingOps,
  getSyncStatus,
  listAppliedQuantities,
  queueMove,
  restartApp,
  server,
  store,
  waitForQueueLength,
} from '../../dev/testing/signedInStore';
import {waitForState} from '../../dev/testing/waitForState';
import {selectIsOffline} from './selectors/session';
import {requestSync} from './thunks/queue';

test.each([
  ['captivePortal', '/ops', 'captive_portal'],
  ['captivePortal', '/sync', 'captive_portal'],
  ['captivePortal', '/auth/refresh', 'captive_portal'],
  ['networkAuthentication', '/ops', 'captive_portal'],
  ['unavailable', '/ops', 'server_unavailable'],
  ['unavailable', '/auth/refresh', 'server_unavailable'],
  ['badGateway', '/ops', 'server_unavailable'],
  ['droppedResponse', '/auth/refresh', 'offline'],
])('%s at %s gives the status %s and keeps the queue', async (fault, path, expectedStatus) => {
  server.tokenGeneration += 1;
  server.faultByPath[path] = fault;
  await queueMove('5');
  await waitForState(store, selectIsOffline);
  expect(getSyncStatus()).toBe(expectedStatus);
  expect(getPendingOps()).toHaveLength(1);

  server.faultByPath = {};
  await store.dispatch(requestSync());

  expect(listAppliedQuantities()).toEqual(['5']);
  expect(getPendingOps()).toEqual([]);
});

test('a start sends the queue while timers are paused, as in the background on Android', async () => {
  adapters.network.setConnected(false);
  await queueMove('5');
  jest.spyOn(global, 'setTimeout').mockImplementation(() => {});

  await restartApp();
  adapters.network.setConnected(true);
  await waitForQueueLength(0);

  expect(listAppliedQuantities()).toEqual(['5']);
});
