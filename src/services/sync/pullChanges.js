import {buildRequest} from '../api/requests';
import {getOperationId} from './pendingOps';

/** @typedef {import('../api/schema').components['schemas']['SyncPage']} SyncPage */

// Network delay makes a smaller measured offset noise.
const MIN_CLOCK_OFFSET_MS = 2000;

/** @param {SyncPage} page */
const buildCheckpoint = (page, appliedOpIds) => {
  const clockOffsetMs = Date.parse(page.server_time) - Date.now();
  return {
    cursor: page.cursor,
    revision: page.revision,
    access: page.access,
    applied_op_ids: appliedOpIds,
    is_complete: !page.has_more,
    synced_at: new Date().toISOString(),
    clock_offset_ms: Math.abs(clockOffsetMs) < MIN_CLOCK_OFFSET_MS ? 0 : clockOffsetMs,
  };
};

/**
 * Pulls every change since the stored cursor, then reports the rows and the operations that they
 * replace in one call, so that nothing counts twice.
 *
 * A full pull stores each page as it arrives, and resumes after an interruption. The pages of an
 * incremental pull are stored together, because one operation's rows can span pages.
 */
export const pullChanges = async context => {
  const {sendRequest, cache, queue, acknowledgedIds, listener} = context;
  const coveredIds = new Set(acknowledgedIds);
  let cursor = cache.getCheckpoint().cursor;
  let unsavedPages = [];
  let page;

  do {
    page = await sendRequest(buildRequest('GET', '/sync', {query: {since: cursor}}));
    if (context.isStopped) {
      return;
    }
    if (page.is_reset) {
      await cache.clearCache();
      unsavedPages = [];
    }
    cursor = page.cursor;
    page.applied_op_ids.forEach(id => coveredIds.add(id));
    if (page.has_more && !cache.getCheckpoint().is_complete) {
      await cache.savePages([page], buildCheckpoint(page, []));
      listener.onDownloadProgress(Object.values(page.changes).flat().length);
    } else {
      unsavedPages.push(page);
    }
  } while (page.has_more);

  const isFullPull = !cache.getCheckpoint().is_complete;
  const appliedIds = queue
    .getOperations()
    .map(getOperationId)
    .filter(id => coveredIds.has(id));
  const checkpoint = buildCheckpoint(page, appliedIds);
  await cache.savePages(unsavedPages, checkpoint);

  await queue.removeAppliedOperations(appliedIds, () => {
    appliedIds.forEach(id => acknowledgedIds.delete(id));
    const operations = queue.getOperations();
    if (isFullPull) {
      listener.onCacheReplaced({
        recordsByEntity: cache.getRecordsByEntity(),
        checkpoint,
        operations,
      });
    } else {
      listener.onChangesPulled({pages: unsavedPages, checkpoint, operations});
    }
  });
};
