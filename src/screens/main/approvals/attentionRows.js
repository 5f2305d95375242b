import {createSelector} from '@reduxjs/toolkit';
import {selectApprovalQueues} from '../../../redux/selectors/approvals';
import {selectBranchFilter} from '../../../redux/selectors/company';
import {filterByBranch, groupRecords} from '../../../utils/collections';
import {getKindNoun} from '../../../utils/documentKinds';
import {formatCount} from '../../../utils/numberFormat';

const buildRow = ([kind, documents]) => ({
  id: `approvals:${kind}`,
  title: `${formatCount(documents.length, getKindNoun(kind))} to approve`,
  subtitle: [...new Set(documents.map(document => document.party_name || document.number))].join(
    ', ',
  ),
  icon: 'stamper',
  tone: 'warning',
  screen: 'ApprovalInbox',
  params: {group: kind},
});

export const selectApprovalAttentionRows = createSelector(
  [selectApprovalQueues, selectBranchFilter],
  ({own}, branch) =>
    [...groupRecords(filterByBranch(own, branch), document => document.kind)].map(buildRow),
);
