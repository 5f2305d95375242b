import {useMemo, useState} from 'react';
import {useDispatch} from 'react-redux';
import {useServerQuery} from '../../../hooks/useServerQuery';
import {sendServerRequest} from '../../../redux/thunks/server';
import {showErrorToast} from '../../../services/toasts';

// The first page must fit the cache, which keeps it for offline use.
const PAGE_SIZE = 200;
const EXPORT_TIMEOUT_MS = 120_000;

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
  const firstPageQuery = useServerQuery(request && buildReportRequest());
  const firstPageJson = useMemo(() => JSON.stringify(firstPageQuery.data), [firstPageQuery.data]);
  const resultKey = JSON.stringify(request) + firstPageJson;
  const [extended, setExtended] = useState(null);
  const table = extended?.resultKey === resultKey ? extended.table : firstPageQuery.data;

  const loadMore = async () => {
    try {
      const page = await dispatch(
        sendServerRequest(buildReportRequest({cursor: table.next_cursor})),
      );
      setExtended({
        resultKey,
        table: {...page, chart: table.chart, rows: [...table.rows, ...page.rows]},
      });
    } catch (error) {
      showErrorToast(error.message);
    }
  };

  const fetchAllRows = async () =>
    table.next_cursor
      ? dispatch(sendServerRequest(buildReportRequest({all_rows: true}, EXPORT_TIMEOUT_MS)))
      : table;

  return {
    ...firstPageQuery,
    data: table,
    loadMore: table?.next_cursor ? loadMore : undefined,
    fetchAllRows,
  };
};
