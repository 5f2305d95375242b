import {getClockState, restoreClockState} from '../../utils/clock';
import {removeOrphanedFiles} from '../attachments/keptFiles';
import {createCacheStorage} from '../storage/createCacheStorage';
import {buildKeyPrefixes} from '../storage/keys';
import {createGuardedStorage} from './createGuardedStorage';
import {createOperationQueue} from './createOperationQueue';
import {createSyncLoop} from './createSyncLoop';
import {isCorrupt} from './parseStoredOperation';

const CLOCK_KEY = 'clock.v1';

/**
 * Keeps one user's cache and queue for one company in step with the server.
 *
 * `listener` receives the state to show: `onCacheReplaced`, `onInitialRecordsParsed`,
 * `onDeferredRecordsLoaded`, `onChangesPulled`, `onQueueChanged`, `onDownloadProgress`,
 * `onStatusChanged` and `onClockOffsetMeasured`.
 */
export const createSyncEngine = ({adapters, apiClient, authSubject, companyId, listener}) => {
  const {serverUrl} = apiClient;
  const prefixes = buildKeyPrefixes({serverUrl, authSubject, companyId});
  const storage = createGuardedStorage(adapters.storage, () => !context.isStopped);
  // A render can find a corrupt shard, and must not update the store.
  const cache = createCacheStorage(storage, prefixes.cache, () => queueMicrotask(rebuildCache));
  // The next start repeats a removal that fails, so it must not stop the queue.
  const cleanUpFiles = () => removeOrphanedFiles(adapters).catch(() => {});
  const queue = createOperationQueue(storage, prefixes.queue, deletedOperations => {
    if (deletedOperations.some(operation => operation.upload || isCorrupt(operation))) {
      cleanUpFiles();
    }
  });

  // Every pull measures the clock again, so a failure to load or save it must not stop the queue.
  const loadClockState = () =>
    storage
      .getItem(CLOCK_KEY)
      .then(JSON.parse)
      .then(restoreClockState)
      .catch(() => {});

  const saveClockState = () => {
    const clockState = getClockState();
    listener.onClockOffsetMeasured(clockState.offset_ms);
    storage.setItem(CLOCK_KEY, JSON.stringify(clockState)).catch(() => {});
  };

  const context = {
    cache,
    queue,
    listener,
    saveClockState,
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

  const publishCache = details => {
    const checkpoint = cache.getCheckpoint();
    listener.onCacheReplaced({
      recordsByEntity: checkpoint.is_complete ? cache.getInitialReaders() : {},
      checkpoint,
      operations: queue.getOperations(),
      ...details,
    });
  };

  const withdrawCache = () =>
    publishCache({recordsByEntity: {}, checkpoint: {is_complete: false}, wasCacheCorrupt: true});

  const rebuildCache = () => {
    withdrawCache();
    loop.requestSync();
  };

  /** Withdraws a corrupt cache, also when `loadStep` rejects because storage cannot delete it. */
  const runLoadStep = async loadStep => {
    let isCacheIntact = false;
    try {
      isCacheIntact = await loadStep();
      return isCacheIntact;
    } finally {
      if (!isCacheIntact) {
        withdrawCache();
      }
    }
  };

  const finishLoading = async () => {
    if (!(await runLoadStep(cache.parseInitialRecords))) {
      return;
    }
    listener.onInitialRecordsParsed();
    if ((await runLoadStep(cache.loadDeferredRecords)) && cache.getCheckpoint().is_complete) {
      listener.onDeferredRecordsLoaded({recordsByEntity: cache.getDeferredRecordsByEntity()});
    }
  };

  const startEngine = async () => {
    const [isCacheIntact] = await Promise.all([
      cache.readInitialRecords(),
      queue.loadOperations(),
      loadClockState(),
    ]);
    const {applied_op_ids, deferred_length} = cache.getCheckpoint();
    await queue.removeAppliedOperations(applied_op_ids, () =>
      publishCache({
        wasCacheCorrupt: !isCacheIntact,
        isCachePartial: deferred_length > 0,
        storedFigures: cache.getHomeFigures(),
      }),
    );
    await finishLoading();
    cleanUpFiles();
    if (!context.isStopped) {
      // The adapter reports the current state at once, which starts the first cycle.
      unsubscribe = adapters.network.subscribeToConnection(loop.setConnected);
    }
  };

  /** `onStored` is awaited before the change is shown, so that a confirmation can come first. */
  const changeQueue = async (pendingChange, onStored) => {
    await pendingChange;
    await onStored?.();
    listener.onQueueChanged(queue.getOperations());
    saveClockState();
    loop.requestSync();
  };

  return {
    cache,
    startEngine,
    requestSync: loop.requestSync,
    enqueueOperation: (draft, onStored) => changeQueue(queue.addOperation(draft), onStored),
    replaceOperation: (id, draft, onStored) =>
      changeQueue(queue.replaceOperation(id, draft), onStored),
    retryOperation: id => changeQueue(queue.retryOperation(id)),
    discardOperation: id => changeQueue(queue.discardOperation(id)),
    stopEngine() {
      unsubscribe?.();
      loop.stopLoop();
    },
  };
};
