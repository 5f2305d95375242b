import {createSelector} from '@reduxjs/toolkit';
import {selectStoreBatches} from '../../../../redux/selectors/batches';
import {EXPIRY_WARNING_DAY_COUNT, isExpired, isExpiringSoon} from '../../../../utils/batches';
import {getBusinessDate} from '../../../../utils/dates';
import {formatCount} from '../../../../utils/numberFormat';

const EXPIRY_GROUPS = [
  {id: 'expiredBatches', includesBatch: isExpired, description: 'expired', tone: 'danger'},
  {
    id: 'expiringBatches',
    includesBatch: isExpiringSoon,
    description: `expiring in ${EXPIRY_WARNING_DAY_COUNT} days`,
    tone: 'warning',
  },
];

// The date is an input so that the rows are recomputed on a new day.
export const selectExpiryAttentionRows = createSelector(
  [selectStoreBatches, () => getBusinessDate()],
  allBatches =>
    EXPIRY_GROUPS.map(group => ({...group, batches: allBatches.filter(group.includesBatch)}))
      .filter(({batches}) => batches.length > 0)
      .map(({id, description, tone, batches}) => ({
        id,
        title: `${formatCount(batches.length, 'batch', 'batches')} ${description}`,
        subtitle: [...new Set(batches.map(batch => batch.item.name))].join(', '),
        icon: 'calendar-alert',
        tone,
        screen: 'Inventory',
        params: {section: 'batches'},
      })),
);
