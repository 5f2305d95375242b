import {buildRequest} from '../../services/api/requests';
import {insertRecord, updateRecord} from '../../services/sync/optimisticChanges';

/** @typedef {import('../../services/api/schema').components['schemas']} Schemas */

const buildSummary = (title, field) => ({title, detail: field.label, icon: 'form-textbox'});

/** @param {Schemas['CustomFieldCreate']} body */
export const createCustomField = body => ({
  request: buildRequest('POST', '/custom-fields', {body}),
  summary: buildSummary('New custom field', body),
  optimistic_changes: [insertRecord('custom_fields', body)],
});

/** @param {Schemas['CustomFieldUpdate']} body */
export const updateCustomField = (field, body) => ({
  request: buildRequest('PATCH', '/custom-fields/{custom_field_id}', {
    params: {custom_field_id: field.id},
    body,
  }),
  summary: buildSummary(body.is_retired ? 'Custom field retired' : 'Custom field changed', field),
  optimistic_changes: [updateRecord('custom_fields', field.id, body)],
});
