import {buildRequest} from '../../services/api/requests';
import {insertRecord} from '../../services/sync/optimisticChanges';
import {addDeltas} from '../../utils/decimal';
import {generateId} from '../../utils/ids';
import {getRunningMinutes} from '../../utils/workOrders';
import {buildOrderChange, buildOrderSummary, buildStartFields} from './workOrders';

// Each function takes a `job`, which is `{order, operation, userId}`, and the request body.

const getJobParams = job => ({work_order_id: job.order.id, operation_id: job.operation.id});

const insertEntry = (entity, operation, fields) =>
  insertRecord(entity, {id: generateId(), operation_id: operation.id, ...fields});

/** Without `status`, the operation keeps its status and only takes the counts in `body`. */
const buildJobChanges = ({order, operation, userId}, body, status) => {
  const {at, reason = '', good_qty = '0', rejected_qty = '0'} = body;
  const isRunEnding = Boolean(status) && operation.status === 'running';
  const minutes = isRunEnding ? getRunningMinutes(operation, at).toFixed(3) : '0';
  const changedOperation = {
    ...addDeltas(operation, {actual_minutes: minutes, good_qty, rejected_qty}),
    ...(status && {status, status_changed_at: at, pause_reason: reason}),
    ...(status === 'running' && {operator_id: userId}),
  };
  const operations = order.operations.map(other =>
    other.id === operation.id ? changedOperation : other,
  );

  const changes = [buildOrderChange(order, {operations, ...buildStartFields(order)})];
  if (isRunEnding) {
    changes.push(
      insertEntry('operation_time_logs', operation, {
        user_id: operation.operator_id,
        started_at: operation.status_changed_at,
        ended_at: at,
        minutes,
        pause_reason: reason,
      }),
    );
  }
  if (Number(good_qty) || Number(rejected_qty)) {
    const count = {user_id: userId, good_qty, rejected_qty, at};
    changes.push(insertEntry('operation_counts', operation, count));
  }
  return changes;
};

export const startOperation = (job, body) => ({
  request: buildRequest('POST', '/work-orders/{work_order_id}/operations/{operation_id}/start', {
    params: getJobParams(job),
    body,
  }),
  summary: buildOrderSummary(`${job.operation.process} started`, job.order),
  optimistic_changes: buildJobChanges(job, body, 'running'),
});

export const pauseOperation = (job, body) => ({
  request: buildRequest('POST', '/work-orders/{work_order_id}/operations/{operation_id}/pause', {
    params: getJobParams(job),
    body,
  }),
  summary: buildOrderSummary(`${job.operation.process} paused`, job.order),
  optimistic_changes: buildJobChanges(job, body, 'paused'),
});

export const finishOperation = (job, body) => ({
  request: buildRequest('POST', '/work-orders/{work_order_id}/operations/{operation_id}/finish', {
    params: getJobParams(job),
    body,
  }),
  summary: buildOrderSummary(`${job.operation.process} finished`, job.order),
  optimistic_changes: buildJobChanges(job, body, 'finished'),
});

export const recordOperationCount = (job, body) => ({
  request: buildRequest(
    'POST',
    '/work-orders/{work_order_id}/operations/{operation_id}/record-count',
    {params: getJobParams(job), body},
  ),
  summary: buildOrderSummary(`${job.operation.process} counted`, job.order),
  optimistic_changes: buildJobChanges(job, body),
});
