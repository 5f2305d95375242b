import {synchronizeClock} from '../../utils/clock';
import {buildRequest} from '../api/requests';
import {REQUEST_TIMEOUT_MS} from '../api/sendRequest';

/** @typedef {import('../api/schema').components['schemas']['SyncPage']} SyncPage */

// server/benchmarks/full_pull.py has the same two values.
const PARALLEL_PAGE_COUNT = 4;
const LOOKAHEAD = 30;
// Parallel downloads share the bandwidth.
const PARALLEL_TIMEOUT_MS = PARALLEL_PAGE_COUNT * REQUEST_TIMEOUT_MS;

/** @returns {Promise<SyncPage>} */
export const fetchPage = async (sendRequest, cursor) => {
  const startedAtMs = performance.now();
  const page = await sendRequest(buildRequest('GET', '/sync', {query: {since: cursor}}));
  synchronizeClock(Date.parse(page.server_time), performance.now() - startedAtMs);
  return page;
};

/** Its round trip includes the wait for other downloads, so it is too long to measure the clock. */
const fetchColumnarPage = (sendRequest, cursor, lookahead) => {
  const query = {since: cursor, format: 'columnar', lookahead};
  return sendRequest(buildRequest('GET', '/sync', {query, timeoutMs: PARALLEL_TIMEOUT_MS}));
};

/**
 * Returns `fetchPageAfter(page)`, which resolves to the next page in columnar format, and also
 * requests the pages of the cursors that the server has predicted. Such a page is used only if its
 * predecessor returns that cursor, so a wrong prediction cannot skip a row.
 */
export const createPagePrefetcher = sendRequest => {
  /** @type {{cursor: string, response?: Promise<SyncPage>}[]} */
  let upcomingPages = [];

  const startRequest = upcomingPage => {
    const lookahead = upcomingPage === upcomingPages.at(-1) ? LOOKAHEAD : 0;
    upcomingPage.response = fetchColumnarPage(sendRequest, upcomingPage.cursor, lookahead);
    // Nothing awaits the response to a wrong prediction.
    upcomingPage.response.catch(() => {});
  };

  return ({cursor: nextCursor, predicted_cursors = []}) => {
    if (upcomingPages[0]?.cursor !== nextCursor) {
      upcomingPages = [nextCursor, ...predicted_cursors].map(cursor => ({cursor}));
    }
    upcomingPages
      .slice(0, PARALLEL_PAGE_COUNT)
      .filter(({response}) => !response)
      .forEach(startRequest);
    return upcomingPages.shift().response;
  };
};
