import {createSelector} from '@reduxjs/toolkit';
import {selectFailedOps} from '../../../redux/selectors/queue';
import {formatCount} from '../../../utils/numberFormat';

export const selectSyncAttentionRows = createSelector([selectFailedOps], failedOps =>
  failedOps.length === 0
    ? []
    : [
        {
          id: 'failedOps',
          title: `${formatCount(failedOps.length, 'change')} did not sync`,
          subtitle: failedOps[0].summary.title,
          icon: 'alert-circle-outline',
          tone: 'danger',
          screen: 'SyncQueue',
        },
      ],
);
