import {synchronizeClock} from '../../utils/clock';
import {waitForTask} from '../../utils/waitForTask';
import {buildRequest} from '../api/requests';

/** @typedef {import('../api/schema').components['schemas']['SyncPage']} SyncPage */

/** @param {SyncPage} page */
const buildCheckpoint = (page, appliedOpIds) => ({
  cursor: page.cursor,
  revision: page.revision,
  access: page.access,
  applied_op_ids: appliedOpIds,
  is_complete: !page.has_more,
  synced_at: page.server_time,
});

/** @returns {Promise<SyncPage>} */
const fetchPage = async (sendRequest, cursor) => {
  const startedAtMs = performance.now();
  const page = await sendRequest(buildRequest('GET', '/sync', {query: {since: cursor}}));
  synchronizeClock(Date.parse(page.server_time), performance.now() - startedAtMs);
  return page;
};

/**
 * Pulls every change since the stored cursor, then reports the rows and the operations that they
 * replace in one call, so that nothing counts twice.
 *
 * A full pull stores each page while the next downloads, and resumes after an interruption. The
 * pages of an incremental pull are stored together, because one operation's rows can span pages.
 */
export const pullChanges = async (context, onPageSaved) => {
  const {sendRequest, cache, queue, acknowledgedIds, listener} = context;
  // The server lists an id only once, so each checkpoint keeps it until it has left storage.
  const coveredIds = new Set([...acknowledgedIds, ...cache.getCheckpoint().applied_op_ids]);
  const listAppliedIds = () => queue.listStoredIds().filter(id => coveredIds.has(id));
  let nextPage = fetchPage(sendRequest, cache.getCheckpoint().cursor);
  let unsavedPages = [];
  let page;

  do {
    page = await nextPage;
    if (page.has_more) {
      nextPage = fetchPage(sendRequest, page.cursor);
      // After a storage error, nothing awaits `nextPage`.
      nextPage.catch(() => {});
      // The request must leave before storing `page` blocks the thread.
      await waitForTask();
    }
    if (page.is_reset) {
      await cache.clearCache();
      unsavedPages = [];
    }
    page.applied_op_ids.forEach(id => coveredIds.add(id));
    if (page.has_more && !cache.getCheckpoint().is_complete) {
      await cache.savePages([page], buildCheckpoint(page, listAppliedIds()));
      onPageSaved();
      listener.onDownloadProgress(Object.values(page.changes).flat().length);
    } else {
      unsavedPages.push(page);
    }
  } while (page.has_more);

  const isFullPull = !cache.getCheckpoint().is_complete;
  const appliedIds = listAppliedIds();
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
