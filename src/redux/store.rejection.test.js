import {
  ITEM,
  adapters,
  getPendingOps,
  getShownQty,
  listAppliedQuantities,
  queueMove,
  restartApp,
  server,
  store,
  waitForQueueLength,
} from '../../dev/testing/signedInStore';
import {waitForState} from '../../dev/testing/waitForState';
import {OperationAlreadySentError} from '../services/sync/createOperationQueue';
import {createItem, updateItem} from './operations/items';
import {selectFailedOps} from './selectors/queue';
import {selectIsOffline} from './selectors/session';
import {
  discardOperation,
  enqueueOperation,
  replaceOperation,
  requestSync,
  retryOperation,
} from './thunks/queue';

/** Queues a new item that the server refuses, and a move of that item. */
const queueFailedItemWithDependant = async () => {
  server.duplicateSku = ITEM.sku;
  await store.dispatch(enqueueOperation(createItem(ITEM)));
  await queueMove('5');
  await store.dispatch(requestSync());
  return selectFailedOps(store.getState())[0].client_op_id;
};

test('a failed operation does not block an unrelated one', async () => {
  await queueMove('-5');
  await queueMove('2');

  await store.dispatch(requestSync());

  expect(listAppliedQuantities()).toEqual(['2']);
  expect(getPendingOps()).toMatchObject([{state: 'failed', error: {message: 'Not enough stock.'}}]);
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
  server.duplicateSku = null;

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

test('each send has a higher attempt number, also after an edit and a restart', async () => {
  const failedId = await queueFailedItemWithDependant();
  await restartApp();

  await store.dispatch(replaceOperation(failedId, createItem({...ITEM, sku: 'BO-6205'})));
  await waitForQueueLength(0);

  const requests = server.requests.filter(({body}) => body?.client_op_id === failedId);
  expect(requests.map(({body}) => body.attempt)).toEqual([1, 2]);
});
