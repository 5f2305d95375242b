import {buildRequest} from '../../services/api/requests';
import {calculateMove} from '../../utils/machineSchedule';
import {selectMoveTiming} from '../selectors/moveTiming';
import {buildOrderChange, buildOrderSummary} from './workOrders';

/** Returns the fields of the job's order after the move, or null past the calendar's horizon. */
export const previewMove = (state, {order, operation}, body) =>
  calculateMove(order, operation.id, body, selectMoveTiming(state, order.branch_id));

/**
 * Returns null where `previewMove` does.
 *
 * @param {import('../../services/api/schema').components['schemas']['OperationMove']} body
 */
export const moveOperation = (state, job, body) => {
  const fields = previewMove(state, job, body);
  return (
    fields && {
      request: buildRequest('POST', '/work-orders/{work_order_id}/operations/{operation_id}/move', {
        params: {work_order_id: job.order.id, operation_id: job.operation.id},
        body,
      }),
      summary: buildOrderSummary(`${job.operation.process} moved`, job.order),
      optimistic_changes: [buildOrderChange(job.order, fields)],
    }
  );
};
