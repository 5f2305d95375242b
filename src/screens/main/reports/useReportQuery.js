import {useMemo} from 'react';
import {useDispatch} from 'react-redux';
import {usePages} from '../../../hooks/usePages';
import {useServerQuery} from '../../../hooks/useServerQuery';
import {sendServerRequest} from '../../../redux/thunks/server';

// The first page must fit the cache, which keeps it for offline use.
const PAGE_SIZE = 200;
const EXPORT_TIMEOUT_MS = 120_000;

const mergePages = pages =>
  pages.length > 1
    ? {...pages.at(-1), chart: pages[0].chart, rows: pages.flatMap(page => page.rows)}
    : pages[0];

/**
 * Runs a report as `useServerQuery` does, and adds `loadMore` while rows remain and
 * `fetchAllRows`. A null `request` waits. Later pages are dropped when the first page changes.
 */
export const useReportQuery = request => {
  const dispatch = useDispatch();
  const buildReportRequest = (query, timeoutMs) => ({
    ...request,
    query: {...request.query, limit: PAGE_SIZE, ...query},
    timeoutMs,
  });
  const pageRequest = request && buildReportRequest();
  const firstPageQuery = useServerQuery(pageRequest);
  const resetKey = useMemo(() => JSON.stringify(firstPageQuery.data), [firstPageQuery.data]);
  const {pages, loadMore} = usePages(pageRequest, firstPageQuery.data, {resetKey});
  const table = useMemo(() => mergePages(pages), [pages]);

  const fetchAllRows = async () =>
    table.next_cursor
      ? dispatch(sendServerRequest(buildReportRequest({all_rows: true}, EXPORT_TIMEOUT_MS)))
      : table;

  return {...firstPageQuery, data: table, loadMore, fetchAllRows};
};
