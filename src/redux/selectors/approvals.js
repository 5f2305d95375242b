import {createSelector} from '@reduxjs/toolkit';
import {sortRecords} from '../../utils/collections';
import {selectUnsortedDocuments} from './documents';
import {selectAccess} from './session';

const selectSubmittedDocuments = createSelector([selectUnsortedDocuments], documents =>
  sortRecords(
    documents.filter(document => document.status === 'submitted'),
    ({date, id}) => date + id,
  ),
);

/** Selects the submitted documents, oldest first: `own` wait for one of the user's roles. */
export const selectApprovalQueues = createSelector(
  [selectSubmittedDocuments, selectAccess],
  (documents, {role_ids}) => {
    const isOwn = document => role_ids.includes(document.approver_role_id);
    return {own: documents.filter(isOwn), others: documents.filter(document => !isOwn(document))};
  },
);
