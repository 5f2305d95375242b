import {listWrittenIds} from './optimisticChanges';

/**
 * What a function in `redux/operations/` returns. The queue turns it into a PendingOp.
 *
 * @typedef {object} OperationDraft
 * @property {import('../api/requests').ApiRequest} request
 * @property {PendingOp['summary']} summary
 * @property {PendingOp['optimistic_changes']} [optimistic_changes]
 * @property {PendingOp['fallback']} [fallback]
 * @property {PendingOp['upload']} [upload]
 */

/**
 * @typedef {object} PendingOp
 * @property {string} client_op_id
 * @property {string} method
 * @property {string} path
 * @property {object} [body]
 * @property {string} created_at
 * @property {number} sequence The position in the queue, independent of the device clock.
 * @property {'queued' | 'sending' | 'failed'} state
 * @property {number} [attempt] Counts its sends, so that the server can refuse a delayed earlier one.
 * @property {{message: string, code: string, field_errors: object}} [error]
 * @property {object[]} optimistic_changes See optimisticChanges.js.
 * @property {string[]} record_ids The records that it creates, changes or deletes.
 * @property {string[]} depends_on The queued operations whose records it uses.
 * @property {{title: string, detail: string, icon: string}} summary Its row in the sync queue.
 * @property {{screen: string, params: object, values: object}} [editor] The form that made it.
 * @property {{label: string, operation: object}} [fallback] Offered in its place when it fails.
 * @property {{key: string, size: number}} [upload] The kept file that is sent with `body`.
 * @property {string} [stored_text] The text of a corrupt entry, which has no request.
 */

export const OperationState = {
  QUEUED: 'queued',
  /** The server may have applied it, so it can be neither edited nor discarded. */
  SENDING: 'sending',
  FAILED: 'failed',
};

const UUID_PATTERN = /[0-9a-f]{8}(?:-[0-9a-f]{4}){3}-[0-9a-f]{12}/g;

export const isFailed = operation => operation.state === OperationState.FAILED;

export const getOperationId = operation => operation.client_op_id;

const collectMentionedIds = value => new Set(JSON.stringify(value).match(UUID_PATTERN));

/** Returns the ids of the `candidates` that write a record whose id `request` mentions. */
export const findDependencyIds = (request, candidates) => {
  const usedIds = collectMentionedIds([request.path, request.body]);
  return candidates
    .filter(candidate => candidate.record_ids.some(id => usedIds.has(id)))
    .map(getOperationId);
};

/** Returns `rootIds` and the ids of every operation that depends on them, at any depth. */
export const collectWithDependants = (operations, rootIds) => {
  const ids = new Set(rootIds);
  let previousSize = 0;
  while (ids.size > previousSize) {
    previousSize = ids.size;
    for (const operation of operations) {
      if (operation.depends_on.some(id => ids.has(id))) {
        ids.add(operation.client_op_id);
      }
    }
  }
  return ids;
};

/** Returns whether `operation` uses a record that `dependency` creates, or changes the same one. */
const requiresDependency = (operation, dependency) => {
  const usedIds = collectMentionedIds([operation.path, operation.body]);
  const changedIds = collectMentionedIds([operation.path, operation.record_ids]);
  const inserts = dependency.optimistic_changes.filter(change => change.type === 'insert');
  return (
    listWrittenIds(inserts).some(id => usedIds.has(id)) ||
    dependency.record_ids.some(id => changedIds.has(id))
  );
};

/**
 * Returns `rootId` and the ids of the operations that cannot be sent without it. An invoice that
 * only waits for an edit of its item is not one of them.
 */
export const collectDiscardedIds = (operations, rootId) => {
  const operationsById = new Map(operations.map(operation => [operation.client_op_id, operation]));
  const requiredDependencies = operations.map(operation => ({
    client_op_id: operation.client_op_id,
    depends_on: operation.depends_on.filter(
      id => operationsById.has(id) && requiresDependency(operation, operationsById.get(id)),
    ),
  }));
  return collectWithDependants(requiredDependencies, [rootId]);
};

/** Returns the ids of the failed operations and of those that they hold back. */
export const collectBlockedIds = operations =>
  collectWithDependants(operations, operations.filter(isFailed).map(getOperationId));
