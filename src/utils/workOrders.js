import {scaleBomQty} from './boms';
import {formatDate, getBusinessDate} from './dates';
import {ZERO, clampToZero, findMinimum, sumDecimals, toDecimal} from './decimal';
import {PENDING_NUMBER} from './documents';
import {formatNumber, formatRate} from './numberFormat';
import {joinDetails} from './text';
import {MS_PER_MINUTE} from './timeUnits';

const ORDER_STATUS_BADGES = {
  planned: {label: 'Planned', tone: 'neutral'},
  released: {label: 'Released', tone: 'info'},
  in_progress: {label: 'Running', tone: 'success'},
  qc: {label: 'QC', tone: 'warning'},
  completed: {label: 'Completed', tone: 'success'},
  cancelled: {label: 'Cancelled', tone: 'neutral'},
};

export const OPERATION_STATUS_BADGES = {
  pending: {label: 'Waiting', tone: 'neutral'},
  running: {label: 'Running', tone: 'success'},
  paused: {label: 'Paused', tone: 'warning'},
  finished: {label: 'Finished', tone: 'info'},
};

/** A pause with this reason goes on to report the machine's breakdown. */
export const BREAKDOWN_REASON = 'Breakdown';

export const getOrderStatusBadge = order => ORDER_STATUS_BADGES[order.status];

export const formatOrderNumber = order => order.number || PENDING_NUMBER;

export const isOrderOpen = order => order.status !== 'completed' && order.status !== 'cancelled';

/** An active order has been released and is not closed. */
export const isOrderActive = order => isOrderOpen(order) && order.status !== 'planned';

export const isOrderInProduction = order => isOrderActive(order) && order.status !== 'qc';

export const getOrderDeadline = order => order.due_date ?? order.planned_end;

/** An open order is late once its deadline has passed, or when it is planned to end after it. */
export const isOrderLate = order => {
  const deadline = getOrderDeadline(order);
  return isOrderOpen(order) && (deadline < getBusinessDate() || deadline < order.planned_end);
};

export const getInspectedQty = order => sumDecimals([order.produced_qty, order.rejected_qty]);

export const getUninspectedQty = order =>
  toDecimal(order.recorded_qty).minus(getInspectedQty(order));

/** Returns the accepted output together with the output that awaits QC. */
export const getMadeQty = order => toDecimal(order.recorded_qty).minus(order.rejected_qty);

export const getUnrecordedQty = order => toDecimal(order.qty).minus(order.recorded_qty);

export const getCountedQty = operation => sumDecimals([operation.good_qty, operation.rejected_qty]);

export const getShopFloorRejectedQty = order =>
  sumDecimals(order.operations.map(operation => operation.rejected_qty));

/** Suggests the next lot: what the shop floor has counted out, else the rest of the order. */
export const suggestOutputQty = order => {
  const finishedQty = toDecimal(order.operations.at(-1)?.good_qty);
  const qty = finishedQty.plus(getShopFloorRejectedQty(order)).minus(order.recorded_qty);
  const unrecordedQty = getUnrecordedQty(order);
  return finishedQty.gt(0) && qty.gt(0) && qty.lt(unrecordedQty) ? qty : unrecordedQty;
};

/** Suggests a lot's rejects: those counted at the operations that no inspection has taken yet. */
export const suggestRejectedQty = order =>
  findMinimum(
    clampToZero(getShopFloorRejectedQty(order).minus(order.rejected_qty)),
    getUninspectedQty(order),
  );

/** Returns the quantity of `material` that is in work in progress. */
export const getHeldQty = material => toDecimal(material.issued_qty).minus(material.consumed_qty);

/** Returns how much of `material` the BOM allows for `outputQty` units. */
export const getFormulaQty = (order, material, outputQty) =>
  scaleBomQty(outputQty, material.bom_qty, order.bom_output_qty, material.scrap_pct);

/** Returns what `material` still needs from the store. In QC, that is only for recorded output. */
export const getUnissuedQty = (order, material) => {
  const remainingQty =
    order.status === 'qc'
      ? ZERO
      : toDecimal(material.required_qty).minus(getFormulaQty(order, material, order.recorded_qty));
  const neededQty = sumDecimals([material.consumed_qty, material.pending_qty, remainingQty]);
  return isOrderOpen(order) ? clampToZero(neededQty.minus(material.issued_qty)) : ZERO;
};

/** Returns "6 Jan", "6–11 Jan" or "30 Jan–2 Feb". */
export const formatPlannedDates = ({planned_start, planned_end}) => {
  const end = formatDate(planned_end, 'D MMM');
  const isSameMonth = planned_start.slice(0, 7) === planned_end.slice(0, 7);
  const start = formatDate(planned_start, isSameMonth ? 'D' : 'D MMM');
  return planned_start === planned_end ? end : `${start}–${end}`;
};

/** Returns the length of the operation's current run at `timestamp`, as a number. */
export const getRunningMinutes = ({status, status_changed_at}, timestamp) =>
  status === 'running'
    ? Math.max(Date.parse(timestamp) - Date.parse(status_changed_at), 0) / MS_PER_MINUTE
    : 0;

export const describeOrder = order => joinDetails(order.item_name, formatOrderNumber(order));

export const describeCounts = ({good_qty, rejected_qty}) =>
  joinDetails(
    Number(good_qty) && `${formatNumber(good_qty)} good`,
    Number(rejected_qty) && `${formatNumber(rejected_qty)} rejected`,
  );

export const describeOperationRate = ({rate, rate_basis}) =>
  `${formatRate(rate)}${rate_basis === 'hourly' ? '/h' : ' each'}`;

export const getOperationIcon = operation =>
  operation.is_subcontracted ? 'truck-outline' : 'cog-outline';

export const getShortageBadge = shortQty =>
  shortQty.gt(0)
    ? {label: `Short by ${formatNumber(shortQty)}`, tone: 'danger'}
    : {label: 'In stock', tone: 'success'};

/** `field` is "cost" or "planned_cost". */
export const sumOrderCost = (order, field) =>
  sumDecimals([...order.materials, ...order.operations].map(line => line[field]));

/** Returns why the order cannot close once `cancelledCards` are cancelled, or undefined. */
export const findOpenJobCardError = (order, cancelledCards = []) => {
  const operation = order.operations.find(
    ({id, open_job_card_count}) =>
      open_job_card_count > cancelledCards.filter(card => card.operation_id === id).length,
  );
  return operation && `Complete or cancel the job card for ${operation.process} first.`;
};

/** Returns why an open job card keeps QC from taking a lot of `lotQty`, or undefined. */
export const findSubcontractedLotError = (order, lotQty) => {
  const inspectedQty = getInspectedQty(order).plus(lotQty);
  const operation = order.operations.find(
    ({open_job_card_count, good_qty, rejected_qty}) =>
      open_job_card_count > 0 && inspectedQty.minus(rejected_qty).gt(good_qty),
  );
  if (operation) {
    return `Not all of these are back from ${operation.process}. Record the return on its job card first.`;
  }
  const isLastLot = order.status === 'qc' && inspectedQty.eq(order.recorded_qty);
  return isLastLot ? findOpenJobCardError(order) : undefined;
};
