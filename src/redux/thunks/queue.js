// Each of these resolves once the queue's change is in storage.

/** @param {import('../../services/sync/pendingOps').OperationDraft} draft */
export const enqueueOperation =
  (draft, onStored) =>
  (_, __, {syncEngine}) =>
    syncEngine.enqueueOperation(draft, onStored);

export const replaceOperation =
  (operationId, draft, onStored) =>
  (_, __, {syncEngine}) =>
    syncEngine.replaceOperation(operationId, draft, onStored);

export const retryOperation =
  operationId =>
  (_, __, {syncEngine}) =>
    syncEngine.retryOperation(operationId);

/** Also discards the operations that cannot be sent without it. */
export const discardOperation =
  operationId =>
  (_, __, {syncEngine}) =>
    syncEngine.discardOperation(operationId);

/** Resolves when one attempt to push and pull has ended. */
export const requestSync =
  () =>
  async (_, __, {syncEngine}) =>
    syncEngine?.requestSync();
