import {useSelector} from 'react-redux';
import {selectHasFailedToSync, selectIsWaitingToSync} from '../redux/selectors/queue';

export const WAITING_TO_SYNC_BADGE = {label: 'Waiting to sync', tone: 'info'};
const FAILED_TO_SYNC_BADGE = {label: 'Did not sync', tone: 'danger'};

/** Returns StatusBadge props while an operation on the record has failed or is queued. */
export const useSyncBadge = (recordId, selectIsWaiting = selectIsWaitingToSync) =>
  useSelector(state => {
    if (selectHasFailedToSync(state, recordId)) {
      return FAILED_TO_SYNC_BADGE;
    }
    return selectIsWaiting(state, recordId) ? WAITING_TO_SYNC_BADGE : undefined;
  });
