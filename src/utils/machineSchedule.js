import {buildTimestamp, countDaysBetween, formatTimestamp, getBusinessDate} from './dates';
import {toDecimal} from './decimal';
import {formatCount} from './numberFormat';
import {MINUTES_PER_DAY} from './timeUnits';
import {
  findWorkInterval,
  isOverlapping,
  measureOverlap,
  toEpochMinutes,
  toTimestamp,
} from './workCalendar';
import {
  OPERATION_STATUS_BADGES,
  getCountedQty,
  getOrderDeadline,
  getOrderStatusBadge,
  isOrderLate,
} from './workOrders';

const MIN_JOB_MINUTES = 5;
const UNTIMED_JOB_MINUTES = 60;

export const HORIZON_MESSAGE = 'This work would not finish within two years.';

/** Returns the operations of `order` that still need time. */
export const listOpenOperations = order =>
  ['planned', 'released', 'in_progress'].includes(order.status)
    ? order.operations.filter(operation => operation.status !== 'finished')
    : [];

export const isOperationMovable = operation => operation.status !== 'running';

/** Uses the pieces left once any are counted, and otherwise the time left. */
export const calculateRemainingMinutes = (order, operation) => {
  if (!Number(operation.planned_minutes)) {
    return UNTIMED_JOB_MINUTES;
  }
  const countedQty = getCountedQty(operation);
  const minutes = countedQty.gt(0)
    ? toDecimal(order.qty).minus(countedQty).times(operation.run_minutes)
    : toDecimal(operation.planned_minutes).minus(operation.actual_minutes);
  return Math.max(Math.ceil(minutes.toNumber()), MIN_JOB_MINUTES);
};

const calculateSubcontractMinutes = (operation, now) => {
  const isSent = operation.status !== 'pending' && operation.status_changed_at;
  const elapsedMinutes = isSent ? now - toEpochMinutes(operation.status_changed_at) : 0;
  const minutes = operation.lead_time_days * MINUTES_PER_DAY - elapsedMinutes;
  return Math.max(Math.ceil(minutes), MIN_JOB_MINUTES);
};

const findOperationInterval = (order, operation, start, {getCalendar, now}) =>
  operation.is_subcontracted
    ? {start, end: start + calculateSubcontractMinutes(operation, now)}
    : findWorkInterval(
        getCalendar(operation.machine_id),
        start,
        calculateRemainingMinutes(order, operation),
      );

/** Returns null for an operation that is not scheduled. */
export const getScheduledInterval = ({scheduled_start, scheduled_end}) =>
  scheduled_start
    ? {start: toEpochMinutes(scheduled_start), end: toEpochMinutes(scheduled_end)}
    : null;

const calculatePlannedDates = order => {
  const intervals = listOpenOperations(order).map(getScheduledInterval);
  const times = intervals.flatMap(interval => (interval ? [interval.start, interval.end] : []));
  const startDate = getBusinessDate(toTimestamp(Math.min(...times)));
  const hasEarlierWork = order.status === 'in_progress' || !intervals[0];
  return {
    planned_start:
      hasEarlierWork && order.planned_start < startDate ? order.planned_start : startDate,
    // Work that ends at midnight belongs to the day before.
    planned_end: getBusinessDate(toTimestamp(Math.max(...times) - 1)),
  };
};

/**
 * Returns the fields of `order` after a move, as the server calculates them, or null past the
 * horizon. `timing` is `{getCalendar(machineId), now}`.
 */
export const calculateMove = (order, operationId, body, timing) => {
  const openOperations = listOpenOperations(order);
  const movedIndex = openOperations.findIndex(operation => operation.id === operationId);
  const moved = openOperations[movedIndex];
  const machine_id = body.machine_id ?? moved.machine_id;
  openOperations[movedIndex] = {...moved, machine_id, scheduled_start: null};

  const changedOperations = new Map();
  let earliestStart = Math.max(toEpochMinutes(body.scheduled_start), timing.now);
  for (const [index, operation] of openOperations.entries()) {
    let interval = getScheduledInterval(operation);
    const isMovable = index >= movedIndex && isOperationMovable(operation);
    if (isMovable && (!interval || interval.start < earliestStart)) {
      interval = findOperationInterval(order, operation, earliestStart, timing);
      if (!interval) {
        return null;
      }
      changedOperations.set(operation.id, {
        ...operation,
        scheduled_start: toTimestamp(interval.start),
        scheduled_end: toTimestamp(interval.end),
      });
    }
    earliestStart = Math.max(earliestStart, interval?.end ?? 0);
  }
  const operations = order.operations.map(
    operation => changedOperations.get(operation.id) ?? operation,
  );
  return {operations, ...calculatePlannedDates({...order, operations})};
};

const listWaitingOperations = order => listOpenOperations(order).filter(isOperationMovable);

export const hasScheduledWork = order =>
  listWaitingOperations(order).some(operation => operation.scheduled_start);

/** As `calculateMove`, for all waiting operations of a scheduled `order` from `planned_start`. */
export const calculateOrderMove = (order, timing) => {
  const waitingOperations = listWaitingOperations(order);
  const operations = order.operations.map(operation =>
    waitingOperations.includes(operation) ? {...operation, scheduled_start: null} : operation,
  );
  const body = {scheduled_start: buildTimestamp(order.planned_start, '00:00')};
  return calculateMove({...order, operations}, waitingOperations[0].id, body, timing);
};

/** Adds `isOverloaded` to one machine's `jobs`, which are intervals sorted by start. */
export const markOverloads = jobs => {
  let latestEnd = 0;
  return jobs.map((job, index) => {
    const isOverloaded = job.start < latestEnd || jobs[index + 1]?.start < job.end;
    latestEnd = Math.max(latestEnd, job.end);
    return {...job, isOverloaded};
  });
};

/** Returns the working minutes of `calendar` in `period`, and the minutes that `jobs` take. */
export const calculateLoad = (calendar, jobs, period) => {
  const load = {capacityMinutes: 0, bookedMinutes: 0};
  for (const workWindow of calendar.windows.filter(other => isOverlapping(other, period))) {
    load.capacityMinutes += measureOverlap(workWindow, period);
    for (const job of jobs) {
      load.bookedMinutes += measureOverlap(workWindow, period, job);
    }
  }
  return load;
};

export const describeLateness = order => {
  const today = getBusinessDate();
  const endDate = order.planned_end > today ? order.planned_end : today;
  return `Late by ${formatCount(countDaysBetween(getOrderDeadline(order), endDate), 'day')}`;
};

export const describeScheduledTime = ({scheduled_start, scheduled_end}) =>
  scheduled_start
    ? `${formatTimestamp(scheduled_start)} to ${formatTimestamp(scheduled_end)}`
    : 'Not scheduled';

export const getJobBadge = ({order, operation, isOverloaded}) => {
  if (isOverloaded) {
    return {label: 'Overlaps', tone: 'danger'};
  }
  if (isOrderLate(order)) {
    return {label: describeLateness(order), tone: 'danger'};
  }
  if (operation.status !== 'pending') {
    return OPERATION_STATUS_BADGES[operation.status];
  }
  return getOrderStatusBadge({status: order.status === 'planned' ? 'planned' : 'released'});
};
