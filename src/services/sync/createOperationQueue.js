import {getCurrentTimestamp} from '../../utils/clock';
import {sortRecords} from '../../utils/collections';
import {generateId} from '../../utils/ids';
import {readEntries, removeKeys, writeEntries} from '../storage/batches';
import {listWrittenIds} from './optimisticChanges';
import {
  OperationState,
  collectDiscardedIds,
  collectWithDependants,
  findDependencyIds,
  getOperationId,
} from './pendingOps';
import {parseStoredOperation} from './parseStoredOperation';

export class OperationAlreadySentError extends Error {}

const buildNextAttempt = operation => ({
  ...operation,
  state: OperationState.SENDING,
  attempt: (operation.attempt ?? 0) + 1,
});

/**
 * The durable, ordered queue. Each operation has its own storage key, and `operations` changes
 * only after the write succeeds. `onDeleted(operations)` runs once they have left storage.
 */
export const createOperationQueue = (storage, prefix, onDeleted) => {
  /** @type {import('./pendingOps').PendingOp[]} */
  let operations = [];
  // Applied operations that are still in storage, because their deletion has not succeeded yet.
  let undeletedOperations = [];
  let lastTask = Promise.resolve();

  // Changes run one at a time, so that Discard cannot interleave with the start of a send.
  const runExclusively = task => {
    const result = lastTask.then(task);
    lastTask = result.catch(() => {});
    return result;
  };

  const findOperation = id => operations.find(operation => operation.client_op_id === id);

  const requireUnsent = id => {
    const operation = findOperation(id);
    if (!operation || operation.state === OperationState.SENDING) {
      throw new OperationAlreadySentError(`operation ${id} has been sent`);
    }
    return operation;
  };

  const toStorageEntry = operation => [prefix + operation.client_op_id, JSON.stringify(operation)];

  const putOperation = operation => {
    const index = operations.indexOf(findOperation(operation.client_op_id));
    operations = index === -1 ? [...operations, operation] : operations.with(index, operation);
  };

  const saveOperation = async operation => {
    await storage.setItem(...toStorageEntry(operation));
    putOperation(operation);
    return operation;
  };

  const buildOperation = (
    {request, optimistic_changes = [], ...details},
    dependencyCandidates,
  ) => ({
    ...request,
    ...details,
    created_at: getCurrentTimestamp(),
    state: OperationState.QUEUED,
    optimistic_changes,
    record_ids: listWrittenIds(optimistic_changes),
    depends_on: findDependencyIds(request, dependencyCandidates),
  });

  const excludeOperations = ids => operations.filter(operation => !ids.has(operation.client_op_id));

  const deleteStoredOperations = async deletedOperations => {
    const keys = deletedOperations.map(operation => prefix + operation.client_op_id);
    // Dependants go first, so that an interruption between batches releases none of them.
    await removeKeys(storage, keys.reverse());
    onDeleted(deletedOperations);
  };

  return {
    getOperations: () => operations,

    listStoredIds: () => [...undeletedOperations, ...operations].map(getOperationId),

    loadOperations: () =>
      runExclusively(async () => {
        const entries = await readEntries(storage, prefix);
        const storedOperations = entries.map(([key, text]) =>
          parseStoredOperation(key.slice(prefix.length), text),
        );
        operations = sortRecords(storedOperations, operation => operation.sequence);
      }),

    addOperation: draft =>
      runExclusively(() =>
        saveOperation({
          ...buildOperation(draft, operations),
          client_op_id: generateId(),
          sequence: (operations.at(-1)?.sequence ?? 0) + 1,
        }),
      ),

    /** Keeps the id and the position, so that its dependants still wait for it. */
    replaceOperation: (id, draft) =>
      runExclusively(() => {
        const {sequence, attempt} = requireUnsent(id);
        const candidates = excludeOperations(collectWithDependants(operations, [id]));
        return saveOperation({
          ...buildOperation(draft, candidates),
          client_op_id: id,
          sequence,
          attempt,
        });
      }),

    /** Marks the result of `selectOperations(operations)` as sent, and resolves to it. */
    beginAttempts: selectOperations =>
      runExclusively(async () => {
        const attempts = selectOperations(operations).map(buildNextAttempt);
        await writeEntries(storage, attempts.map(toStorageEntry));
        attempts.forEach(putOperation);
        return attempts;
      }),

    failOperation: (id, error) =>
      runExclusively(() => {
        const operation = findOperation(id);
        return operation && saveOperation({...operation, state: OperationState.FAILED, error});
      }),

    retryOperation: id =>
      runExclusively(() =>
        saveOperation({...requireUnsent(id), state: OperationState.QUEUED, error: undefined}),
      ),

    discardOperation: id =>
      runExclusively(async () => {
        const ids = collectDiscardedIds(operations, id);
        await deleteStoredOperations([...ids].map(requireUnsent));
        operations = excludeOperations(ids);
      }),

    /** `onRemoved` runs before storage is touched: the cache's checkpoint already lists `ids`. */
    removeAppliedOperations: (ids, onRemoved) =>
      runExclusively(async () => {
        const appliedIds = new Set(ids);
        const appliedOperations = operations.filter(({client_op_id}) =>
          appliedIds.has(client_op_id),
        );
        operations = appliedOperations.length > 0 ? excludeOperations(appliedIds) : operations;
        undeletedOperations = [...undeletedOperations, ...appliedOperations];
        onRemoved();
        await deleteStoredOperations(undeletedOperations);
        undeletedOperations = [];
      }),
  };
};
