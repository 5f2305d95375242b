import {useIsFocused} from '@react-navigation/native';
import {useCallback, useEffect, useRef, useState} from 'react';
import {useDispatch, useSelector} from 'react-redux';
import {selectIsOffline, selectRevision} from '../redux/selectors/session';
import {fetchQueryResult, readStoredQueryResult} from '../redux/thunks/server';

const MIN_REFETCH_INTERVAL_MS = 2000;

/**
 * Reads something that only the server can compute, such as a report. It shows the last stored
 * result at once, and fetches again when the company's data changes. A null `request` waits.
 * Without `isStored`, as for a preview, the result takes no space from those kept for offline use.
 *
 * Returns `{data, fetchedAt, error, refetch}`. `<QueryResult>` renders each state.
 */
export const useServerQuery = (request, {isStored = true} = {}) => {
  const dispatch = useDispatch();
  const isFocused = useIsFocused();
  const revision = useSelector(selectRevision);
  const isOffline = useSelector(selectIsOffline);
  const requestJson = request && JSON.stringify(request);
  const [statesByRequest, setStatesByRequest] = useState({});
  const lastFetchRef = useRef({});

  const mergeState = useCallback(
    merge => setStatesByRequest(states => ({...states, [requestJson]: merge(states[requestJson])})),
    [requestJson],
  );

  const refetch = useCallback(async () => {
    const startedAt = performance.now();
    lastFetchRef.current = {requestJson, startedAt};
    // A slow response must not replace that of a later fetch.
    const applyResponse = merge =>
      mergeState(state => (state?.startedAt > startedAt ? state : {...merge(state), startedAt}));
    try {
      const result = await dispatch(fetchQueryResult(JSON.parse(requestJson), isStored));
      applyResponse(() => result);
    } catch (fetchError) {
      applyResponse(state => ({...state, error: fetchError}));
    }
  }, [dispatch, isStored, mergeState, requestJson]);

  useEffect(() => {
    if (requestJson) {
      dispatch(readStoredQueryResult(JSON.parse(requestJson))).then(storedResult =>
        mergeState(state => ({...storedResult, ...state})),
      );
    }
  }, [dispatch, mergeState, requestJson]);

  useEffect(() => {
    if (!requestJson || !isFocused) {
      return undefined;
    }
    const lastFetch = lastFetchRef.current;
    const isRepeat = lastFetch.requestJson === requestJson;
    const delayMs = isRepeat
      ? lastFetch.startedAt + MIN_REFETCH_INTERVAL_MS - performance.now()
      : 0;
    const timer = setTimeout(refetch, Math.max(delayMs, 0));
    return () => clearTimeout(timer);
  }, [refetch, requestJson, isFocused, revision, isOffline]);

  const {data, fetchedAt, error} = statesByRequest[requestJson] ?? {};
  return {data, fetchedAt, error, refetch};
};
