import {useEffect, useRef, useState} from 'react';
import {useDispatch, useSelector} from 'react-redux';
import {selectHasPartialHistory} from '../redux/selectors/records';
import {selectIsOffline} from '../redux/selectors/session';
import {fetchOlderRecords} from '../redux/thunks/server';
import {ErrorKind} from '../services/api/ApiError';

const PAGE_SIZE = 1000;
const STATUS_BY_ERROR_KIND = {[ErrorKind.REJECTED]: 'gone', [ErrorKind.UNREACHABLE]: 'offline'};

/**
 * The cache holds only the newest closed records. This pages the rest from an entity's list route
 * into the store. Pass the result to `<RecordList olderRecords>`.
 */
export const useOlderRecords = (entity, request) => {
  const dispatch = useDispatch();
  const requestJson = JSON.stringify(request);
  const [pagingByRequest, setPagingByRequest] = useState({});
  const isLoadingRef = useRef(false);
  const {cursor, status = 'idle'} = pagingByRequest[requestJson] ?? {};

  const setPaging = paging => setPagingByRequest(all => ({...all, [requestJson]: paging}));

  const loadMore = async () => {
    if (isLoadingRef.current || status === 'complete') {
      return;
    }
    isLoadingRef.current = true;
    try {
      const query = {...request.query, cursor, limit: PAGE_SIZE};
      const page = await dispatch(fetchOlderRecords(entity, {...request, query}));
      setPaging({cursor: page.next_cursor, status: page.next_cursor ? 'idle' : 'complete'});
    } catch {
      setPaging({cursor, status: 'failed'});
    } finally {
      isLoadingRef.current = false;
    }
  };

  const hasOlderRecords = useSelector(state => selectHasPartialHistory(state, entity));
  return {status: hasOlderRecords ? status : 'complete', loadMore};
};

/**
 * Fetches one closed record into the store when `isCached` is false. Returns the `status` prop of
 * `<MissingRecordScreen>`: 'loading', 'offline', 'failed' or 'gone'.
 */
export const useOlderRecord = (entity, request, isCached) => {
  const dispatch = useDispatch();
  const isOffline = useSelector(selectIsOffline);
  const [status, setStatus] = useState('loading');
  const {method, path} = request;

  useEffect(() => {
    if (!isCached) {
      dispatch(fetchOlderRecords(entity, {method, path})).catch(error =>
        setStatus(STATUS_BY_ERROR_KIND[error.kind] ?? 'failed'),
      );
    }
  }, [dispatch, entity, method, path, isCached, isOffline]);

  return status;
};
