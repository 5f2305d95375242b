import {createSyncEngine} from '../../services/sync/createSyncEngine';
import {SyncStatus} from '../../services/sync/syncStatus';
import {queueChanged} from '../pendingOpsSlice';
import {companySelected} from '../sessionSlice';
import {cacheReplaced, changesPulled, companyClosed, deferredRecordsLoaded} from '../syncActions';
import {
  clockOffsetMeasured,
  initialRecordsParsed,
  recordsDownloaded,
  statusChanged,
} from '../syncSlice';

/** A listener that has been replaced dispatches nothing, so a late reply cannot cross companies. */
const createSyncListener = (dispatch, services) => {
  const createDispatcher = createAction => payload => {
    if (services.syncListener === listener) {
      dispatch(createAction(payload));
    }
  };
  const listener = {
    onCacheReplaced: createDispatcher(cacheReplaced),
    onChangesPulled: createDispatcher(changesPulled),
    onClockOffsetMeasured: createDispatcher(clockOffsetMeasured),
    onDownloadProgress: createDispatcher(recordsDownloaded),
    onDeferredRecordsLoaded: createDispatcher(deferredRecordsLoaded),
    onInitialRecordsParsed: createDispatcher(initialRecordsParsed),
    onQueueChanged: createDispatcher(queueChanged),
    onStatusChanged: createDispatcher(statusChanged),
  };
  return listener;
};

/** Stops syncing and empties the store. The cache and the queue stay in storage. */
export const closeCompany = () => (dispatch, _, services) => {
  services.syncEngine?.stopEngine();
  services.syncEngine = null;
  services.syncListener = null;
  dispatch(companyClosed());
};

export const openCompany = companyId => async (dispatch, getState, services) => {
  dispatch(closeCompany());
  dispatch(companySelected(companyId));
  const listener = createSyncListener(dispatch, services);
  const {adapters, apiClient} = services;
  const authSubject = getState().session.profile.auth_subject;
  services.syncListener = listener;
  services.syncEngine = createSyncEngine({adapters, apiClient, authSubject, companyId, listener});
  try {
    await services.syncEngine.startEngine();
  } catch {
    listener.onStatusChanged(SyncStatus.STORAGE_FAILED);
  }
};

/** If storage refuses the figure, the next start shows an older one until it has recalculated. */
export const saveHomeFigure =
  (key, figure) =>
  (_, __, {syncEngine}) =>
    syncEngine?.cache.saveHomeFigure(key, figure).catch(() => {});

/** Returns to the company picker. */
export const leaveCompany = () => dispatch => {
  dispatch(companySelected(null));
  dispatch(closeCompany());
};
