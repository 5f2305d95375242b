import {createSelector} from '@reduxjs/toolkit';
import {selectUserBranches} from '../../../../redux/selectors/company';
import {selectUnsortedDocuments} from '../../../../redux/selectors/documents';
import {selectAccess, selectPermissionCheck} from '../../../../redux/selectors/session';
import {isOpen} from '../../../../utils/documents';
import {formatCount} from '../../../../utils/numberFormat';

const buildRow = (document, fields) => ({
  id: document.id,
  branchId: document.branch_id,
  screen: 'DocumentDetail',
  params: {documentId: document.id},
  ...fields,
});

/** Selects the user's own rejected drafts, and the transfers that their branches are to receive. */
export const selectDocumentAttentionRows = createSelector(
  [selectUnsortedDocuments, selectAccess, selectPermissionCheck, selectUserBranches],
  (documents, access, hasPermission, branches) => {
    const rejectedDrafts = documents.filter(
      document =>
        document.status === 'draft' &&
        document.created_by_id === access.user_id &&
        document.events.at(-1)?.action === 'rejected',
    );
    const incomingTransfers = documents.filter(
      document =>
        document.kind === 'TRANSFER' &&
        isOpen(document) &&
        hasPermission('transfer.create') &&
        branches.some(({id}) => id === document.to_branch_id),
    );
    return [
      ...rejectedDrafts.map(draft =>
        buildRow(draft, {
          title: `${draft.number} was rejected`,
          subtitle: draft.events.at(-1).reason,
          icon: 'close-octagon-outline',
          tone: 'danger',
        }),
      ),
      ...incomingTransfers.map(transfer =>
        buildRow(transfer, {
          branchId: transfer.to_branch_id,
          title: `Receive ${transfer.number}`,
          subtitle: `${formatCount(transfer.lines.length, 'item')} on the way to ${transfer.party_name}`,
          icon: 'truck-outline',
          tone: 'info',
        }),
      ),
    ];
  },
);
