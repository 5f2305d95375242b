import {sortRecords} from './collections';
import {toDecimal} from './decimal';

/** Returns the approval levels of `kind` in the server's order: by amount, then by id. */
export const listApprovalLevels = (workflows, kind) => {
  const levels = workflows.filter(workflow => workflow.doc_kind === kind);
  return sortRecords(
    sortRecords(levels, level => level.id),
    level => Number(level.approve_above),
  );
};

/** Returns the roles that must approve a document, in order. Each approves once. */
export const listApproverRoleIds = (workflows, kind, total) => {
  const levels = listApprovalLevels(workflows, kind).filter(level =>
    toDecimal(total).gt(level.approve_above),
  );
  return [...new Set(levels.map(level => level.approver_role_id))];
};
