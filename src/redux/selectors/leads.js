import {createSelector} from '@reduxjs/toolkit';
import {filterByBranch, groupRecords, sortDescending} from '../../utils/collections';
import {getBusinessDate} from '../../utils/dates';
import {listSourceIds} from '../../utils/documents';
import {
  LEAD_VIEW_PERMISSIONS,
  buildStageColumns,
  createFollowUpClassifier,
  listBoardLeads,
  sortByFollowUp,
} from '../../utils/leads';
import {selectBranchFilter, selectRoles, selectUsers} from './company';
import {listSourceDocuments, selectUnsortedDocuments} from './documents';
import {KEEP_EQUAL_RESULT} from './queue';
import {createRecordSelectors} from './records';
import {selectAccess} from './session';

const leads = createRecordSelectors('leads');
const activities = createRecordSelectors('activities');

export const selectToday = () => getBusinessDate();

export const selectLead = leads.selectById;

export const selectLeads = leads.selectAll;

/** Selects the leads of the branch that is chosen on Home. */
export const selectBranchLeads = createSelector([selectLeads, selectBranchFilter], filterByBranch);

export const selectBoardLeads = createSelector([selectBranchLeads, selectToday], listBoardLeads);

export const selectStageColumns = createSelector([selectBoardLeads], buildStageColumns);

const selectFollowUpLeads = createSelector([selectLeads], records =>
  sortByFollowUp(records.filter(lead => lead.next_follow_up)),
);

/** Selects the signed-in user's leads that have a `next_follow_up`, earliest first. */
export const selectOwnFollowUpLeads = createSelector(
  [selectFollowUpLeads, state => selectAccess(state).user_id],
  (records, userId) => records.filter(lead => lead.owner_user_id === userId),
  KEEP_EQUAL_RESULT,
);

const groupFollowUps = (followUpLeads, today) => ({
  overdue: [],
  today: [],
  upcoming: [],
  ...Object.fromEntries(groupRecords(followUpLeads, createFollowUpClassifier(today))),
});

/** Selects `{overdue, today, upcoming}`, each a list of leads. */
export const selectOwnFollowUps = createSelector(
  [selectOwnFollowUpLeads, selectToday],
  groupFollowUps,
);

export const selectTeamFollowUps = createSelector(
  [selectFollowUpLeads, selectToday],
  groupFollowUps,
);

export const selectDueFollowUpLeads = createSelector([selectOwnFollowUps], ({overdue, today}) => [
  ...overdue,
  ...today,
]);

export const selectPartyLeads = createSelector(
  [selectLeads, (_, partyId) => partyId],
  (records, partyId) => sortByFollowUp(records.filter(lead => lead.party_id === partyId)),
);

/** An order that joins several quotations belongs to the lead of each. */
export const listDocumentLeadIds = (state, document) => {
  const leadIds = [document, ...listSourceDocuments(state, document)].map(({lead_id}) => lead_id);
  return [...new Set(leadIds.filter(Boolean))];
};

/** Selects the documents that name the lead and those converted from them, newest first. */
export const selectLeadDocuments = createSelector(
  [selectUnsortedDocuments, (_, leadId) => leadId],
  (documents, leadId) => {
    const ids = new Set(documents.filter(({lead_id}) => lead_id === leadId).map(({id}) => id));
    const isLinked = document =>
      ids.has(document.id) ||
      (document.source_doc_id && listSourceIds(document).some(id => ids.has(id)));
    return sortDescending(documents.filter(isLinked), ({date, id}) => date + id);
  },
);

export const selectActivity = activities.selectById;

/** Selects a lead's timeline, newest first. */
export const selectLeadActivities = createSelector(
  [activities.selectAll, (_, leadId) => leadId],
  (records, leadId) =>
    sortDescending(
      records.filter(activity => activity.lead_id === leadId),
      activity => Date.parse(activity.at),
    ),
);

export const selectPartyActivities = createSelector(
  [activities.selectAll, selectPartyLeads],
  (records, partyLeads) => {
    const leadIds = new Set(partyLeads.map(lead => lead.id));
    return records.filter(activity => leadIds.has(activity.lead_id));
  },
);

/** Selects the active users who can see leads, and so can own one. */
export const selectSalespeople = createSelector([selectUsers, selectRoles], (users, roles) => {
  const roleIds = roles
    .filter(
      ({key, permissions}) =>
        key === 'owner' || LEAD_VIEW_PERMISSIONS.some(name => permissions.includes(name)),
    )
    .map(role => role.id);
  return users.filter(user => user.active && user.role_ids.some(id => roleIds.includes(id)));
});
