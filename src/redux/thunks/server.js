import {getCurrentTimestamp} from '../../utils/clock';
import {olderRecordsFetched} from '../entitiesSlice';

/**
 * Returns `sendRequest(request)` for the current user and company. Work that awaits anything before
 * a request calls this first, because the user can open another company meanwhile.
 */
export const bindServerRequests =
  () =>
  (_, getState, {apiClient}) => {
    const {companyId} = getState().session;
    return request => apiClient.sendRequest(request, companyId);
  };

/** Calls the server now, for work that cannot be queued. Rejects with an ApiError. */
export const sendServerRequest = request => dispatch => {
  const sendRequest = dispatch(bindServerRequests());
  return sendRequest(request);
};

const getQueryKey = request => JSON.stringify([request.path, request.query, request.body]);

let fetchCount = 0;
const storedFetchNumberByKey = new Map();

/** Resolves to `{data, fetchedAt}`, and with `isStored` keeps that as the result to show offline. */
export const fetchQueryResult =
  (request, isStored = true) =>
  async (dispatch, _, services) => {
    const {syncEngine} = services;
    const queryKey = getQueryKey(request);
    const fetchNumber = ++fetchCount;
    const data = await dispatch(sendServerRequest(request));
    const result = {data, fetchedAt: getCurrentTimestamp()};
    const isSuperseded = storedFetchNumberByKey.get(queryKey) > fetchNumber;
    // A response that outlives its sync engine must not refill a cache that sign-out deleted.
    if (isStored && !isSuperseded && services.syncEngine === syncEngine) {
      storedFetchNumberByKey.set(queryKey, fetchNumber);
      // Full storage must not hide a result that has arrived.
      await syncEngine.cache.saveQueryResult(queryKey, result).catch(() => {});
    }
    return result;
  };

/** Resolves to the last `{data, fetchedAt}` of `request`, or to null. */
export const readStoredQueryResult =
  request =>
  (_, __, {syncEngine}) =>
    syncEngine.cache.readQueryResult(getQueryKey(request)).catch(() => null);

/** Fetches a page or one record from an entity route into the store, and returns the response. */
export const fetchOlderRecords = (entity, request) => async (dispatch, _, services) => {
  const {syncEngine} = services;
  const response = await dispatch(sendServerRequest(request));
  if (services.syncEngine === syncEngine) {
    dispatch(olderRecordsFetched({entity, records: response.id ? [response] : response.items}));
  }
  return response;
};
