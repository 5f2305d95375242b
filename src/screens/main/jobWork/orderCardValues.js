import {addDays, getBusinessDate} from '../../../utils/dates';
import {sumDecimals, toFieldText} from '../../../utils/decimal';
import {getInspectedQty, isOrderActive} from '../../../utils/workOrders';

/** An operation is counted on the shop floor or by job cards, never by both. */
export const canAddJobCard = (order, operation) => {
  const countedQty = sumDecimals([operation.good_qty, operation.rejected_qty]);
  const hasUnitsLeft = operation.has_job_card
    ? countedQty.lt(order.qty)
    : countedQty.plus(getInspectedQty(order)).eq(0);
  return isOrderActive(order) && operation.is_subcontracted && hasUnitsLeft;
};

/** Returns the `initialValues` of the job card form for a subcontracted operation. */
export const buildOrderCardValues = (order, operation) => ({
  work_order_id: order.id,
  operation_id: operation.id,
  location_id: order.location_id,
  party_id: operation.subcontractor_id,
  process: operation.process,
  rate_per_unit: toFieldText(operation.rate),
  due_date: operation.lead_time_days ? addDays(getBusinessDate(), operation.lead_time_days) : '',
});
