import {buildRequest} from '../../services/api/requests';
import {deleteRecord, insertRecord, updateRecord} from '../../services/sync/optimisticChanges';

/** @typedef {import('../../services/api/schema').components['schemas']} Schemas */

const buildSummary = (title, {section}) => ({title, detail: section, icon: 'percent-outline'});

/** @param {Schemas['TdsRateCreate']} body */
export const createTdsRate = body => ({
  request: buildRequest('POST', '/tds-rates', {body}),
  summary: buildSummary('New TDS rate', body),
  optimistic_changes: [insertRecord('tds_rates', body)],
});

/** @param {Schemas['TdsRateUpdate']} body */
export const updateTdsRate = (rate, body) => ({
  request: buildRequest('PATCH', '/tds-rates/{rate_id}', {params: {rate_id: rate.id}, body}),
  summary: buildSummary('TDS rate changed', rate),
  optimistic_changes: [updateRecord('tds_rates', rate.id, body)],
});

export const deleteTdsRate = rate => ({
  request: buildRequest('DELETE', '/tds-rates/{rate_id}', {params: {rate_id: rate.id}}),
  summary: buildSummary('TDS rate removed', rate),
  optimistic_changes: [deleteRecord('tds_rates', rate.id)],
});
