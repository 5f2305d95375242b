import {buildRequest} from '../../services/api/requests';
import {deleteRecord, insertRecord, updateRecord} from '../../services/sync/optimisticChanges';
import {DOCUMENT_KINDS} from '../../utils/documentKinds';

/** @typedef {import('../../services/api/schema').components['schemas']} Schemas */

const buildSummary = (title, {doc_kind}) => ({
  title,
  detail: DOCUMENT_KINDS[doc_kind].label,
  icon: 'stamper',
});

/** @param {Schemas['WorkflowCreate']} body */
export const createWorkflow = body => ({
  request: buildRequest('POST', '/workflows', {body}),
  summary: buildSummary('New approval level', body),
  optimistic_changes: [insertRecord('workflows', body)],
});

/** @param {Schemas['WorkflowUpdate']} body */
export const updateWorkflow = (workflow, body) => ({
  request: buildRequest('PATCH', '/workflows/{workflow_id}', {
    params: {workflow_id: workflow.id},
    body,
  }),
  summary: buildSummary('Approval level changed', workflow),
  optimistic_changes: [updateRecord('workflows', workflow.id, body)],
});

export const deleteWorkflow = workflow => ({
  request: buildRequest('DELETE', '/workflows/{workflow_id}', {params: {workflow_id: workflow.id}}),
  summary: buildSummary('Approval level removed', workflow),
  optimistic_changes: [deleteRecord('workflows', workflow.id)],
});
