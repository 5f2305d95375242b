import throttle from 'lodash/throttle';
import {ErrorKind} from '../api/ApiError';
import {buildRequest} from '../api/requests';
import {sendUpload} from '../attachments/sendUpload';
import {getOperationId, isFailed} from './pendingOps';

// The queue pauses for a pull after this many operations, or one upload, so that progress shows.
const PUSH_BATCH_SIZE = 100;
const PUBLISH_INTERVAL_MS = 250;
const MAX_SERVER_ERROR_COUNT = 7;

const findNextOperation = (operations, acknowledgedIds) => {
  const unsettledOperations = operations.filter(
    operation => !acknowledgedIds.has(operation.client_op_id),
  );
  const unsettledIds = new Set(unsettledOperations.map(getOperationId));
  const isSendable = operation =>
    !isFailed(operation) && !operation.depends_on.some(id => unsettledIds.has(id));
  // Uploads go last, so that a large file does not delay stock moves and invoices.
  return (
    unsettledOperations.find(operation => !operation.upload && isSendable(operation)) ??
    unsettledOperations.find(isSendable)
  );
};

/**
 * Counts a 500 from the operation's own route, and returns whether that used its last attempt.
 * Without a limit, one such operation would block the queue forever. An outage has no limit.
 */
const countServerError = ({serverErrorCountById}, id, error) => {
  if (error.code !== 'server_error') {
    return false;
  }
  const errorCount = (serverErrorCountById.get(id) ?? 0) + 1;
  serverErrorCountById.set(id, errorCount);
  return errorCount >= MAX_SERVER_ERROR_COUNT;
};

const sendOperation = async (context, operation) => {
  const {sendRequest, queue, acknowledgedIds, listener} = context;
  const {client_op_id, attempt, method, path, body} = operation;
  try {
    await (operation.upload
      ? sendUpload(context, operation)
      : sendRequest(
          buildRequest('POST', '/ops', {body: {client_op_id, attempt, method, path, body}}),
        ));
    acknowledgedIds.add(client_op_id);
  } catch (error) {
    const isLastAttempt = countServerError(context, client_op_id, error);
    if (error.kind !== ErrorKind.REJECTED && !isLastAttempt) {
      throw error;
    }
    const details = {message: error.message, code: error.code, field_errors: error.fieldErrors};
    await queue.failOperation(client_op_id, details);
    context.serverErrorCountById.delete(client_op_id);
    listener.onQueueChanged(queue.getOperations());
  }
};

const sendBatch = async (context, publishQueue, onAnswered) => {
  const {queue, acknowledgedIds} = context;
  for (let sentCount = 0; sentCount < PUSH_BATCH_SIZE; sentCount += 1) {
    const nextOperation = findNextOperation(queue.getOperations(), acknowledgedIds);
    if (!nextOperation || context.isStopped) {
      return false;
    }
    const operation = await queue.beginAttempt(nextOperation.client_op_id);
    if (operation) {
      publishQueue();
      await sendOperation(context, operation);
      onAnswered();
    }
    if (operation?.upload) {
      break;
    }
  }
  return true;
};

/**
 * Sends queued operations in order, skipping those that a failed operation holds back. An accepted
 * operation stays in the queue until a pull brings its rows. Resolves to whether more may remain.
 */
export const pushOperations = (context, onAnswered = () => {}) => {
  const {queue, listener} = context;
  // Rendering a long queue takes longer than sending one of its operations.
  const publishQueue = throttle(
    () => listener.onQueueChanged(queue.getOperations()),
    PUBLISH_INTERVAL_MS,
  );
  return sendBatch(context, publishQueue, onAnswered).finally(publishQueue.flush);
};
