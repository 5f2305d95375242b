import {buildRequest} from '../../services/api/requests';
import {deleteRecord, insertRecord, updateRecord} from '../../services/sync/optimisticChanges';

/** @typedef {import('../../services/api/schema').components['schemas']} Schemas */

const buildSummary = (title, {name}) => ({title, detail: name, icon: 'table-cog'});

/** @param {Schemas['ReportDefCreate']} body */
export const createReportDef = (body, userId) => ({
  request: buildRequest('POST', '/report-defs', {body}),
  summary: buildSummary('New custom report', body),
  optimistic_changes: [insertRecord('report_defs', {...body, owner_user_id: userId})],
});

/** @param {Schemas['ReportDefUpdate']} body */
export const updateReportDef = (reportDef, body) => ({
  request: buildRequest('PATCH', '/report-defs/{report_def_id}', {
    params: {report_def_id: reportDef.id},
    body,
  }),
  summary: buildSummary('Custom report changed', reportDef),
  optimistic_changes: [updateRecord('report_defs', reportDef.id, body)],
});

export const deleteReportDef = reportDef => ({
  request: buildRequest('DELETE', '/report-defs/{report_def_id}', {
    params: {report_def_id: reportDef.id},
  }),
  summary: buildSummary('Custom report removed', reportDef),
  optimistic_changes: [deleteRecord('report_defs', reportDef.id)],
});
