import {
  adapters,
  getShownQty,
  getSyncStatus,
  listAppliedQuantities,
  listStoredKeys,
  persistor,
  queueMove,
  restartApp,
  server,
  setServerStock,
  signInAs,
  store,
  syncUntilFaultsEnd,
  waitForQueueLength,
} from '../../dev/testing/signedInStore';
import {waitForState} from '../../dev/testing/waitForState';
import {generateId} from '../utils/ids';
import {selectIsCacheReady, selectSession} from './selectors/session';
import {profileLoaded} from './sessionSlice';
import {openCompany} from './thunks/company';
import {requestSync} from './thunks/queue';
import {signOut} from './thunks/session';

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

test('a token that expires again right after its refresh does not end the session', async () => {
  server.opFaults.push('expiredToken', 'expiredToken');
  await queueMove('5');

  await syncUntilFaultsEnd();

  expect(listAppliedQuantities()).toEqual(['5']);
});

test('the queue outlives an expired session and is sent after the next sign-in', async () => {
  await expireSession();

  await signInAs('keeper');

  expect(listAppliedQuantities()).toEqual(['5']);
});

test('a server restored from a backup rebuilds the cache and receives the queue', async () => {
  const lostItemId = generateId();
  setServerStock(lostItemId, '9');
  await queueMove('1');
  await queueMove('2');
  await waitForQueueLength(0);
  expect(getShownQty(lostItemId)).toBe('9');
  await expireSession();
  Object.assign(server, {appliedOps: [], balances: new Map()});

  await signInAs('keeper');
  await waitForQueueLength(0);

  expect(getShownQty()).toBe('5');
  expect(getShownQty(lostItemId)).toBeUndefined();
});

test('the queue is never sent as another user', async () => {
  await expireSession();

  await signInAs('accountant');

  expect(getSyncStatus()).toBe('online');
  expect(server.appliedOps).toEqual([]);
});

test('signing out removes the cache of every company', async () => {
  await store.dispatch(openCompany(generateId()));
  await store.dispatch(requestSync());

  await store.dispatch(signOut());

  expect(listStoredKeys('cache')).toEqual([]);
});

test('signing out removes downloaded files', async () => {
  const clearCachedFiles = jest.spyOn(adapters.files, 'clearCachedFiles');

  await store.dispatch(signOut());

  expect(clearCachedFiles).toHaveBeenCalledTimes(1);
});

test('a session that the server ends removes the cache', async () => {
  server.tokenGeneration += 1;
  server.isRefreshAllowed = false;

  await store.dispatch(requestSync());
  await new Promise(setImmediate);

  expect(listStoredKeys('cache')).toEqual([]);
});

test('a deactivated user does not regain the cache by going offline', async () => {
  server.isAccessDenied = true;
  await store.dispatch(requestSync());

  adapters.network.setConnected(false);

  expect(selectIsCacheReady(store.getState())).toBe(false);
  expect(listStoredKeys('cache')).toEqual([]);
});

test('deactivation removes downloaded files', async () => {
  const clearCachedFiles = jest.spyOn(adapters.files, 'clearCachedFiles');
  server.isAccessDenied = true;

  await store.dispatch(requestSync());

  expect(clearCachedFiles).toHaveBeenCalled();
});

test('a start removes the cache and files of a lost company that is not open', async () => {
  const {profile, companyId} = selectSession(store.getState());
  const lostId = generateId();
  const memberships = [...profile.memberships, {company_id: lostId}];
  store.dispatch(profileLoaded({...profile, memberships}));
  await store.dispatch(openCompany(lostId));
  await store.dispatch(requestSync());
  await store.dispatch(openCompany(companyId));
  await persistor.flush();
  const fileDeletion = new Promise(resolve =>
    jest.spyOn(adapters.files, 'clearCachedFiles').mockImplementation(resolve),
  );

  await restartApp();
  await fileDeletion;

  const hasCache = id => listStoredKeys('cache').some(key => key.includes(id));
  expect([companyId, lostId].map(hasCache)).toEqual([true, false]);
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

test('a refresh token that could not be stored is never used', async () => {
  jest.spyOn(adapters.tokenStore, 'writeTokens').mockRejectedValue(new Error('ENOSPC'));

  for (const generation of [1, 2]) {
    server.tokenGeneration = generation;
    await store.dispatch(requestSync());
  }

  const refreshes = server.requests.filter(({path}) => path === '/auth/refresh');
  expect(refreshes.map(({body}) => body.refresh_token)).toEqual(['keeper:0', 'keeper:0']);
  expect(getSyncStatus()).toBe('online');
});

test("a profile left by full storage is not opened with the next user's tokens", async () => {
  adapters.network.setConnected(false);
  await queueMove('5');
  adapters.storage.isFull = true;
  jest.spyOn(console, 'error').mockImplementation(() => {});
  await store.dispatch(signOut());
  await signInAs('accountant');
  await persistor.flush();
  adapters.storage.isFull = false;

  await restartApp(state => selectIsCacheReady(state) || selectSession(state).isSessionExpired);

  expect(selectSession(store.getState()).profile).toBeNull();
  expect(listStoredKeys('queue')).toHaveLength(1);
});
