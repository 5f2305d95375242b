import {isClockSyncStale} from '../../utils/clock';
import {createEventStream} from './createEventStream';
import {pullChanges} from './pullChanges';
import {pushOperations} from './pushOperations';
import {SyncStatus, getStatusAfterError} from './syncStatus';

const FIRST_RETRY_DELAY_MS = 1000;
const MAX_RETRY_DELAY_MS = 60_000;
const RECONNECT_DELAY_MS = 5000;

/** Decides when to push and pull: on request, on a server event, and with backoff after an error. */
export const createSyncLoop = (context, eventStreamOptions) => {
  let status = SyncStatus.CONNECTING;
  // No cycle runs before `setConnected`, which the engine calls once the whole cache is loaded.
  let isConnected = false;
  let isCycleRequested = false;
  let announcedRevision = 0;
  let failureCount = 0;
  let activeRun = null;
  let retryTimer;

  const setStatus = nextStatus => {
    status = nextStatus;
    context.saveClockState();
    context.listener.onStatusChanged(status);
  };

  const scheduleSync = delayMs => {
    clearTimeout(retryTimer);
    if (!context.isStopped) {
      retryTimer = setTimeout(requestSync, delayMs);
    }
  };

  const resetBackoff = () => {
    failureCount = 0;
  };

  const isBehindServer = () => announcedRevision > context.cache.getCheckpoint().revision;

  const eventStream = createEventStream({
    ...eventStreamOptions,
    onRevision: revision => {
      announcedRevision = revision;
      if (isBehindServer() || isClockSyncStale()) {
        startRun();
      }
    },
    // The next cycle refreshes an expired token before it reopens the stream.
    onClosed: () => scheduleSync(RECONNECT_DELAY_MS),
  });

  const runCycle = async () => {
    isCycleRequested = false;
    announcedRevision = 0;
    // Until a pull proves that the server is reachable, operations stay unsent and editable.
    const hasUnsentOperations =
      status === SyncStatus.ONLINE
        ? await pushOperations(context, resetBackoff)
        : context.queue.getOperations().length > 0;
    isCycleRequested ||= hasUnsentOperations;
    if (context.cache.isCorrupt()) {
      await context.cache.clearCache();
    }
    await pullChanges(context, resetBackoff);
    if (isConnected && !context.isStopped) {
      setStatus(SyncStatus.ONLINE);
      eventStream.ensureOpen();
    }
  };

  const runCycles = async () => {
    try {
      do {
        await runCycle();
      } while ((isCycleRequested || isBehindServer()) && isConnected && !context.isStopped);
      // A pull alone must not reset the backoff, because the push that follows it can fail again.
      resetBackoff();
    } catch (error) {
      eventStream.closeStream();
      setStatus(getStatusAfterError(error));
      if (status === SyncStatus.ACCESS_DENIED) {
        // The next attempt repeats a deletion that storage refuses.
        await Promise.allSettled([context.cache.clearCache(), context.files.clearCachedFiles()]);
      }
      scheduleSync(Math.min(FIRST_RETRY_DELAY_MS * 2 ** failureCount, MAX_RETRY_DELAY_MS));
      failureCount += 1;
    } finally {
      activeRun = null;
    }
  };

  const startRun = async () => {
    if (isConnected && !context.isStopped) {
      activeRun ??= runCycles();
      await activeRun;
    }
  };

  /** Resolves when the attempt ends. A failure shows in the status and never rejects. */
  const requestSync = () => {
    isCycleRequested = true;
    return startRun();
  };

  return {
    requestSync,

    setConnected(nextIsConnected) {
      isConnected = nextIsConnected;
      eventStream.closeStream();
      if (isConnected) {
        requestSync();
      } else {
        setStatus(SyncStatus.OFFLINE);
      }
    },

    stopLoop() {
      context.isStopped = true;
      clearTimeout(retryTimer);
      eventStream.closeStream();
    },
  };
};
