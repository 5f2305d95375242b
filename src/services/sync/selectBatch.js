import {getOperationId, isFailed} from './pendingOps';

export const MAX_BATCH_OPERATION_COUNT = 50;
// A slow mobile link sends this many characters well within the request timeout.
const MAX_BATCH_BODY_LENGTH = 30_000;

const findNextOperation = unsettledOperations => {
  const unsettledIds = new Set(unsettledOperations.map(getOperationId));
  const isSendable = operation =>
    !isFailed(operation) && !operation.depends_on.some(id => unsettledIds.has(id));
  // Uploads go last, so that a large file does not delay stock moves and invoices.
  return (
    unsettledOperations.find(operation => !operation.upload && isSendable(operation)) ??
    unsettledOperations.find(isSendable)
  );
};

/** A dependant stays unsent until its dependency is accepted, so that both can be discarded. */
const canJoinBatch = (operation, batch) => {
  const extendedBatch = [...batch, operation];
  return (
    extendedBatch.length <= MAX_BATCH_OPERATION_COUNT &&
    !extendedBatch.some(({upload}) => upload) &&
    !batch.some(({client_op_id}) => operation.depends_on.includes(client_op_id)) &&
    JSON.stringify(extendedBatch.map(({body}) => body)).length <= MAX_BATCH_BODY_LENGTH
  );
};

/** Returns the operations of the next request, skipping those that a failed one holds back. */
export const selectBatch = (operations, acknowledgedIds) => {
  const remainingOperations = operations.filter(
    operation => !acknowledgedIds.has(operation.client_op_id),
  );
  const batch = [];
  let operation = findNextOperation(remainingOperations);
  while (operation && (batch.length === 0 || canJoinBatch(operation, batch))) {
    batch.push(operation);
    remainingOperations.splice(remainingOperations.indexOf(operation), 1);
    operation = findNextOperation(remainingOperations);
  }
  return batch;
};
