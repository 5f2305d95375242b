import {listApproverRoleIds} from '../../utils/approvals';
import {getCurrentTimestamp} from '../../utils/clock';
import {findMinimum} from '../../utils/decimal';
import {NOTE_KINDS, POSTING_KINDS} from '../../utils/documentKinds';
import {
  PENDING_NUMBER,
  applyProgressStatus,
  getOutstandingAmount,
  hasAmounts,
} from '../../utils/documents';
import {generateId} from '../../utils/ids';
import {selectDocument} from '../selectors/documents';
import {selectAccess} from '../selectors/session';
import {selectWorkflows} from '../selectors/workflows';

// Each function returns a document as the server will leave it.

/** `event` is `{action}`, optionally with `reason` and `role_id`. */
export const appendEvent = (state, document, event) => ({
  ...document,
  events: [
    ...document.events,
    {
      id: generateId(),
      user_id: selectAccess(state).user_id,
      at: getCurrentTimestamp(),
      ...event,
    },
  ],
});

export const clearApprovers = document => ({
  ...document,
  approver_role_id: null,
  next_approver_role_ids: [],
});

const applyIssue = (state, document) => {
  const issuedDocument = clearApprovers(document);
  if (POSTING_KINDS.has(document.kind) && !document.is_opening) {
    issuedDocument.number = PENDING_NUMBER;
  }
  if (document.to_branch_id === document.branch_id) {
    issuedDocument.lines = document.lines.map(line => ({...line, delivered_qty: line.base_qty}));
  }
  const source = NOTE_KINDS.has(document.kind) && selectDocument(state, document.source_doc_id);
  if (source && hasAmounts(document)) {
    const amount = findMinimum(
      getOutstandingAmount(document),
      getOutstandingAmount(source),
    ).toFixed(2);
    issuedDocument.applied_amount = amount;
    issuedDocument.settled_amount = amount;
  }
  return applyProgressStatus(issuedDocument);
};

/** Passes `document` to the first of `roleIds`, or issues it when no approval remains. */
export const applyApprovers = (state, document, [roleId, ...nextRoleIds]) =>
  roleId
    ? {
        ...document,
        status: 'submitted',
        approver_role_id: roleId,
        next_approver_role_ids: nextRoleIds,
      }
    : applyIssue(state, document);

export const selectApproverRoleIds = (state, document) =>
  listApproverRoleIds(selectWorkflows(state), document.kind, document.total ?? '0');

export const applySubmission = (state, document) =>
  applyApprovers(
    state,
    appendEvent(state, document, {action: 'submitted'}),
    selectApproverRoleIds(state, document),
  );
