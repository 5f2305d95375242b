import {createCacheStorage} from '../storage/createCacheStorage';
import {buildKeyPrefixes} from '../storage/keys';
import {createOperationQueue} from './createOperationQueue';
import {createSyncLoop} from './createSyncLoop';

/**
 * Keeps one user's cache and queue for one company in step with the server.
 *
 * `listener` receives the state to show: `onCacheReplaced`, `onChangesPulled`, `onQueueChanged`,
 * `onDownloadProgress` and `onStatusChanged`.
 */
export const createSyncEngine = ({adapters, apiClient, authSubject, companyId, listener}) => {
  const {serverUrl} = apiClient;
  const prefixes = buildKeyPrefixes({serverUrl, authSubject, companyId});
  const cache = createCacheStorage(adapters.storage, prefixes.cache);
  // A copy that cannot be removed wastes only storage, so it must not stop the queue.
  const releaseUpload = ({upload}) =>
    upload && adapters.files.removeKeptFile(upload.key).catch(() => {});
  const queue = createOperationQueue(adapters.storage, prefixes.queue, releaseUpload);

  const context = {
    cache,
    queue,
    listener,
    files: adapters.files,
    sendRequest: request => apiClient.sendRequest(request, companyId),
    // Operations that the server has accepted, and whose rows no pull has brought yet.
    acknowledgedIds: new Set(),
    serverErrorCountById: new Map(),
    isStopped: false,
  };
  const loop = createSyncLoop(context, {
    eventSource: adapters.eventSource,
    url: `${serverUrl}/events`,
    getHeaders: () => apiClient.getHeaders(companyId),
  });
  let unsubscribe;

  const startEngine = async () => {
    await Promise.all([cache.loadCache(), queue.loadOperations()]);
    const checkpoint = cache.getCheckpoint();
    await queue.removeAppliedOperations(checkpoint.applied_op_ids, () =>
      listener.onCacheReplaced({
        recordsByEntity: checkpoint.is_complete ? cache.getRecordsByEntity() : {},
        checkpoint,
        operations: queue.getOperations(),
      }),
    );
    if (!context.isStopped) {
      // The adapter reports the current state at once, which starts the first cycle.
      unsubscribe = adapters.network.subscribeToConnection(loop.setConnected);
    }
  };

  const changeQueue = async pendingChange => {
    await pendingChange;
    listener.onQueueChanged(queue.getOperations());
    loop.requestSync();
  };

  return {
    cache,
    startEngine,
    requestSync: loop.requestSync,
    enqueueOperation: draft => changeQueue(queue.addOperation(draft)),
    replaceOperation: (id, draft) => changeQueue(queue.replaceOperation(id, draft)),
    retryOperation: id => changeQueue(queue.retryOperation(id)),
    discardOperation: id => changeQueue(queue.discardOperation(id)),
    stopEngine() {
      unsubscribe?.();
      loop.stopLoop();
    },
  };
};
