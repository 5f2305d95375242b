import {getIdTimestamp} from '../../utils/ids';
import {joinDetails} from '../../utils/text';
import {OperationState, isFailed} from './pendingOps';
import {salvageSummary} from './salvageOperation';

const CORRUPT_ENTRY_CODE = 'corrupt_entry';

/** A corrupt operation has no request, so it can only be discarded. */
export const isCorrupt = operation => operation.error?.code === CORRUPT_ENTRY_CODE;

const buildCorruptSummary = text => {
  const {title, detail} = salvageSummary(text);
  return {title: 'Damaged change', detail: joinDetails(title, detail), icon: 'file-alert-outline'};
};

const buildCorruptOperation = (id, text) => ({
  client_op_id: id,
  created_at: getIdTimestamp(id),
  sequence: 0,
  state: OperationState.FAILED,
  error: {
    code: CORRUPT_ENTRY_CODE,
    message:
      "The phone's storage damaged this change, so it cannot be sent. If it is still here after a sync, enter it again from its details, then discard it.",
    field_errors: {},
  },
  optimistic_changes: [],
  record_ids: [],
  depends_on: [],
  summary: buildCorruptSummary(text),
  stored_text: text,
});

const isWellFormed = (operation, id) =>
  operation.client_op_id === id &&
  Number.isInteger(operation.sequence) &&
  Object.values(OperationState).includes(operation.state) &&
  [operation.method, operation.path, operation.summary.title].every(Boolean) &&
  [operation.optimistic_changes, operation.record_ids, operation.depends_on].every(Array.isArray) &&
  (!isFailed(operation) || Boolean(operation.error.field_errors));

/** Release 0.1.0's custom field form kept `label` as `name`. A request's body must never change. */
const upgradeEditor = operation => {
  const {editor} = operation;
  return editor?.screen === 'CustomFieldForm'
    ? {...operation, editor: {...editor, values: {label: editor.values.name, ...editor.values}}}
    : operation;
};

/**
 * Returns the PendingOp that is stored as `text`. A corrupt entry becomes a failed operation, so
 * that the user sees it, it holds back its dependants, and the rest of the queue is still sent.
 * It is never written back, so storage keeps `text` until the operation leaves the queue.
 */
export const parseStoredOperation = (id, text) => {
  try {
    const operation = JSON.parse(text);
    return isWellFormed(operation, id) ? upgradeEditor(operation) : buildCorruptOperation(id, text);
  } catch {
    return buildCorruptOperation(id, text ?? '');
  }
};
