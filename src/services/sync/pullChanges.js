import {waitForTask} from '../../utils/waitForTask';
import {createPagePrefetcher, fetchPage} from './pageRequests';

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

/** @param {SyncPage} page */
const countRecords = ({changes, blocks = {}}) =>
  Object.values(blocks)
    .flat()
    .reduce((total, block) => total + block.table.row_count, Object.values(changes).flat().length);

/**
 * Pulls every change since the stored cursor, then reports the rows and the operations that they
 * replace in one call, so that nothing counts twice.
 *
 * A full pull stores each page while later ones download, and resumes after an interruption.
 * The pages of an incremental pull are stored together, because one operation's rows can span pages.
 */
export const pullChanges = async (context, onPageSaved) => {
  const {sendRequest, cache, queue, acknowledgedIds, listener} = context;
  // The server lists an id only once, so each checkpoint keeps it until it has left storage.
  const coveredIds = new Set([...acknowledgedIds, ...cache.getCheckpoint().applied_op_ids]);
  const listAppliedIds = () => queue.listStoredIds().filter(id => coveredIds.has(id));
  const fetchPageAfter = createPagePrefetcher(sendRequest);
  let nextPage = fetchPage(sendRequest, cache.getCheckpoint().cursor);
  let isFullPull = !cache.getCheckpoint().is_complete;
  let unsavedPages = [];
  let page;

  do {
    page = await nextPage;
    isFullPull ||= page.is_reset;
    if (page.has_more) {
      nextPage = isFullPull ? fetchPageAfter(page) : fetchPage(sendRequest, page.cursor);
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
    if (page.has_more && isFullPull) {
      await cache.savePages([page], buildCheckpoint(page, listAppliedIds()));
      onPageSaved();
      listener.onDownloadProgress(countRecords(page));
    } else {
      unsavedPages.push(page);
    }
  } while (page.has_more);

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
