import {addDays, getBusinessDate} from '../../../utils/dates';
import {sumDecimals, toDecimal, toFieldText} from '../../../utils/decimal';
import {getFormulaQty, getInspectedQty, isOrderActive} from '../../../utils/workOrders';

/** An operation is counted on the shop floor or by job cards, never by both. */
export const canAddJobCard = (order, operation) => {
  const countedQty = sumDecimals([operation.good_qty, operation.rejected_qty]);
  const hasUnitsLeft = operation.has_job_card
    ? countedQty.lt(order.qty)
    : countedQty.plus(getInspectedQty(order)).eq(0);
  return isOrderActive(order) && operation.is_subcontracted && hasUnitsLeft;
};

/** Returns the operation's scheduled end, unless the lead times up to it now take longer. */
const estimateReturnDate = (order, operation) => {
  const dayCount = order.operations
    .filter(({position, status}) => position < operation.position && status !== 'finished')
    .reduce((sum, {lead_time_days}) => sum + lead_time_days, operation.lead_time_days);
  const earliestDate = addDays(getBusinessDate(), dayCount);
  const scheduledDate = operation.scheduled_end ? getBusinessDate(operation.scheduled_end) : '';
  return scheduledDate > earliestDate ? scheduledDate : earliestDate;
};

/** Returns the `initialValues` of the job card form for a subcontracted operation. */
export const buildOrderCardValues = (order, operation) => ({
  work_order_id: order.id,
  operation_id: operation.id,
  location_id: order.location_id,
  party_id: operation.subcontractor_id,
  process: operation.process,
  rate_per_unit: toFieldText(operation.rate),
  due_date: operation.lead_time_days ? estimateReturnDate(order, operation) : '',
});

/** Returns the units that are ready for the card's operation: those that the one before has made. */
export const getReadyUnitQty = (order, card) => {
  const index = order.operations.findIndex(({id}) => id === card.operation_id);
  const previous = order.operations[index - 1];
  const isUncounted = previous?.status === 'finished' && !Number(previous.good_qty);
  return toDecimal(!previous || isUncounted ? order.qty : previous.good_qty);
};

/** Returns how much of `material` is ready for the order's `card` and is not sent yet. */
export const getUnsentQty = (order, card, material) => {
  const lines = card.out_lines.filter(line => line.item_id === material.item_id);
  const readyQty = getFormulaQty(order, material, getReadyUnitQty(order, card));
  return readyQty.minus(sumDecimals(lines.map(line => line.qty)));
};
