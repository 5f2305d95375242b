import {createSelector} from '@reduxjs/toolkit';
import {selectApprovalQueues} from '../../../redux/selectors/approvals';
import {groupRecords} from '../../../utils/collections';
import {getKindNoun} from '../../../utils/documentKinds';
import {formatCount} from '../../../utils/numberFormat';

export const selectApprovalAttentionRows = createSelector([selectApprovalQueues], ({own}) =>
  [...groupRecords(own, document => document.kind)].map(([kind, documents]) => ({
    id: `approvals:${kind}`,
    title: `${formatCount(documents.length, getKindNoun(kind))} to approve`,
    subtitle: [...new Set(documents.map(document => document.party_name || document.number))].join(
      ', ',
    ),
    icon: 'stamper',
    tone: 'warning',
    screen: 'ApprovalInbox',
    params: {group: kind},
  })),
);
