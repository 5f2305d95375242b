// Importing this gives each test the real store and sync engine, signed in to a stand-in server.
import {createStockMove} from '../../src/redux/operations/stock';
import {selectPendingOps} from '../../src/redux/selectors/queue';
import {selectIsCacheReady, selectSyncStatus} from '../../src/redux/selectors/session';
import {selectStockBalance} from '../../src/redux/selectors/stock';
import {createStore} from '../../src/redux/store';
import {closeCompany} from '../../src/redux/thunks/company';
import {enqueueOperation, requestSync} from '../../src/redux/thunks/queue';
import {signIn} from '../../src/redux/thunks/session';
import {buildRequest} from '../../src/services/api/requests';
import {deriveStockBalanceId, generateId} from '../../src/utils/ids';
import {createFakeAdapters} from './createFakeAdapters';
import {startStandInServer} from './startStandInServer';
import {waitForState} from './waitForState';

// The real module needs React Native.
jest.mock('../../src/services/toasts', () => ({showErrorToast: jest.fn()}));

export const ITEM = {id: generateId(), sku: 'BO-6204', name: 'Bearing', uom: 'NOS'};
export const LOCATION = {id: generateId(), name: 'Main store', branch_id: generateId()};

export let server;
export let adapters;
export let store;
export let persistor;

export const getShownQty = (itemId = ITEM.id) =>
  selectStockBalance(store.getState(), itemId, LOCATION.id)?.qty;
export const getPendingOps = () => selectPendingOps(store.getState());
export const listAppliedQuantities = () => server.appliedOps.map(operation => operation.body.qty);

export const getSyncStatus = () => selectSyncStatus(store.getState());

export const listStoredKeys = prefix =>
  [...adapters.storage.values.keys()].filter(key => key.startsWith(prefix));

export const setServerStock = (itemId, qty) => {
  const id = deriveStockBalanceId(itemId, LOCATION.id);
  server.balances.set(id, {id, item_id: itemId, location_id: LOCATION.id, holder_id: null, qty});
};

export const queueMove = qty =>
  store.dispatch(
    enqueueOperation(
      createStockMove({item: ITEM, location: LOCATION, qty, at: '2027-01-08T04:00:00Z'}),
    ),
  );

export const waitForQueueLength = length =>
  waitForState(store, state => selectPendingOps(state).length === length);

export const syncUntilFaultsEnd = async () => {
  while (server.opFaults.length > 0) {
    await store.dispatch(requestSync());
  }
  await store.dispatch(requestSync());
};

export const signInAs = async identifier => {
  await store.dispatch(signIn(buildRequest('POST', '/auth/login', {body: {identifier}})));
  await store.dispatch(requestSync());
};

export const restartApp = (isStarted = selectIsCacheReady) => {
  store.dispatch(closeCompany());
  ({store, persistor} = createStore(adapters, server.url));
  return waitForState(store, isStarted);
};

beforeEach(async () => {
  server = await startStandInServer();
  adapters = createFakeAdapters();
  ({store, persistor} = createStore(adapters, server.url));
  await waitForState(persistor, state => state.bootstrapped);
  await signInAs('keeper');
  await persistor.flush();
});

afterEach(() => {
  jest.restoreAllMocks();
  store.dispatch(closeCompany());
  server.stopServer();
});
