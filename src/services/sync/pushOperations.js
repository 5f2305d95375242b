import throttle from 'lodash/throttle';
import {ErrorKind} from '../api/ApiError';
import {buildRequest} from '../api/requests';
import {sendUpload} from '../attachments/sendUpload';
import {selectBatch} from './selectBatch';

// The queue pauses for a pull after this many operations, or one upload, so that progress shows.
const OPERATIONS_PER_PULL = 100;
const PUBLISH_INTERVAL_MS = 250;
const MAX_SERVER_ERROR_COUNT = 7;

const toRequestBody = ({client_op_id, attempt, method, path, body}) => ({
  client_op_id,
  attempt,
  method,
  path,
  body,
});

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
  const {client_op_id} = operation;
  try {
    await (operation.upload
      ? sendUpload(context, operation)
      : sendRequest(buildRequest('POST', '/ops', {body: toRequestBody(operation)})));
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

/** Resolves to whether the next operation must be sent alone, which yields its own error. */
const sendBatch = async ({sendRequest, acknowledgedIds}, operations) => {
  const body = {operations: operations.map(toRequestBody)};
  try {
    const result = await sendRequest(buildRequest('POST', '/ops/batch', {body}));
    operations
      .slice(0, result.applied_count)
      .forEach(operation => acknowledgedIds.add(operation.client_op_id));
    return result.has_failed;
  } catch (error) {
    // One malformed operation makes the server refuse its whole batch.
    if (error.kind === ErrorKind.REJECTED || error.code === 'server_error') {
      return true;
    }
    throw error;
  }
};

const sendUntilPull = async (context, publishQueue, onAnswered) => {
  const {queue, acknowledgedIds} = context;
  let sentCount = 0;
  let sendsAlone = false;
  const selectOperations = queuedOperations => {
    const batch = selectBatch(queuedOperations, acknowledgedIds);
    return sendsAlone ? batch.slice(0, 1) : batch;
  };

  while (sentCount < OPERATIONS_PER_PULL || sendsAlone) {
    const operations = context.isStopped ? [] : await queue.beginAttempts(selectOperations);
    if (operations.length === 0) {
      return false;
    }
    publishQueue();
    sentCount += operations.length;
    if (operations.length > 1) {
      sendsAlone = await sendBatch(context, operations);
    } else {
      await sendOperation(context, operations[0]);
      sendsAlone = false;
    }
    if (!sendsAlone) {
      onAnswered();
    }
    if (operations[0].upload) {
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
  return sendUntilPull(context, publishQueue, onAnswered).finally(publishQueue.flush);
};
