import {buildRequest} from '../../services/api/requests';
import {deleteRecord, insertRecord, updateRecord} from '../../services/sync/optimisticChanges';
import {getCurrentTimestamp} from '../../utils/clock';
import {LEAD_STAGES} from '../../utils/leads';
import {selectAccess} from '../selectors/session';
import {NO_FOLLOW_UP, buildStageChanges} from './leadProgress';

/** @typedef {import('../../services/api/schema').components['schemas']} Schemas */

const buildSummary = (title, lead) => ({title, detail: lead.name, icon: 'handshake-outline'});

const buildUpdateRequest = (lead, body) =>
  buildRequest('PATCH', '/leads/{lead_id}', {params: {lead_id: lead.id}, body});

/** The server can find a duplicate that this device has not yet received. */
const addDuplicateFallback = (buildOperation, body) => {
  const canBeRefused = (body.phone || body.email) && !body.allow_duplicate;
  const fallback = {
    label: 'Allow a duplicate',
    operation: buildOperation({...body, allow_duplicate: true}),
  };
  return {...buildOperation(body), ...(canBeRefused && {fallback})};
};

/** @param {Schemas['LeadCreate']} fields */
export const createLead = (state, fields) => {
  const at = getCurrentTimestamp();
  const lead = {...fields, stage: 'new', created_at: at, closed_at: null, order_id: null};
  const buildOperation = body => ({
    request: buildRequest('POST', '/leads', {body}),
    summary: buildSummary('New lead', lead),
    optimistic_changes: [insertRecord('leads', lead)],
  });
  return addDuplicateFallback(buildOperation, {...fields, at});
};

/** @param {Schemas['LeadUpdate']} changedFields A change of stage goes through `moveLead`. */
export const updateLead = (lead, changedFields) => {
  const buildOperation = body => ({
    request: buildUpdateRequest(lead, body),
    summary: buildSummary('Lead changed', lead),
    optimistic_changes: [updateRecord('leads', lead.id, changedFields)],
  });
  return addDuplicateFallback(buildOperation, changedFields);
};

export const moveLead = (state, lead, stage, lostReason) => ({
  request: buildUpdateRequest(lead, {
    stage,
    lost_reason: lostReason,
    at: getCurrentTimestamp(),
  }),
  summary: buildSummary(`Lead moved to ${LEAD_STAGES[stage].label}`, lead),
  optimistic_changes: buildStageChanges(state, lead, stage, lostReason),
});

export const deleteLead = lead => ({
  request: buildRequest('DELETE', '/leads/{lead_id}', {params: {lead_id: lead.id}}),
  summary: buildSummary('Lead removed', lead),
  optimistic_changes: [deleteRecord('leads', lead.id)],
});

/** @param {Schemas['ActivityCreate']} fields */
export const createActivity = (state, lead, fields) => {
  const body = {...fields, lead_id: lead.id, at: getCurrentTimestamp()};
  const {next_follow_up, follow_up_type, follow_up_note, ...activity} = body;
  const followUpChange = updateRecord(
    'leads',
    lead.id,
    next_follow_up ? {next_follow_up, follow_up_type, follow_up_note} : NO_FOLLOW_UP,
  );
  return {
    request: buildRequest('POST', '/activities', {body}),
    summary: buildSummary(body.follow_up_at ? 'Follow-up done' : 'Activity logged', lead),
    optimistic_changes: [
      insertRecord('activities', {...activity, user_id: selectAccess(state).user_id, stage: null}),
      ...(next_follow_up || body.follow_up_at ? [followUpChange] : []),
    ],
  };
};

/** @param {Schemas['ActivityUpdate']} body */
export const updateActivity = (lead, {id}, body) => ({
  request: buildRequest('PATCH', '/activities/{activity_id}', {params: {activity_id: id}, body}),
  summary: buildSummary('Activity changed', lead),
  optimistic_changes: [updateRecord('activities', id, body)],
});

export const deleteActivity = (lead, {id}) => ({
  request: buildRequest('DELETE', '/activities/{activity_id}', {params: {activity_id: id}}),
  summary: buildSummary('Activity removed', lead),
  optimistic_changes: [deleteRecord('activities', id)],
});
