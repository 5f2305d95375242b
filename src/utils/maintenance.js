import {
  WEEKDAY_OPTIONS,
  addDays,
  buildTimestamp,
  countDaysBetween,
  formatRelativeDate,
  getBusinessDate,
  getClockTime,
} from './dates';
import {formatCount} from './numberFormat';
import {MINUTES_PER_DAY, MS_PER_MINUTE} from './timeUnits';

export const DUE_SOON_DAY_COUNT = 7;
export const DOWNTIME_DAY_COUNT = 30;

const ARCHIVED_STATUS = {label: 'Archived', tone: 'neutral'};

export const describeTaskStatus = (task, today = getBusinessDate()) => {
  const dayCount = countDaysBetween(today, task.next_due);
  if (task.archived) {
    return ARCHIVED_STATUS;
  }
  if (dayCount < 0) {
    return {label: `${formatCount(-dayCount, 'day')} overdue`, tone: 'danger'};
  }
  if (dayCount === 0) {
    return {label: 'Due today', tone: 'warning'};
  }
  return dayCount <= DUE_SOON_DAY_COUNT
    ? {label: `In ${formatCount(dayCount, 'day')}`, tone: 'info'}
    : {label: formatRelativeDate(task.next_due), tone: 'neutral'};
};

export const describeMachineStatus = (machine, isDown) => {
  if (machine.archived) {
    return ARCHIVED_STATUS;
  }
  return isDown ? {label: 'Broken down', tone: 'danger'} : {label: 'Working', tone: 'success'};
};

export const formatInterval = dayCount => (dayCount === 1 ? 'Every day' : `Every ${dayCount} days`);

/** [1, 2, 3] becomes "Mon to Wed", and [1, 3] becomes "Mon, Wed". `weekdays` must be sorted. */
export const formatWeekdays = weekdays => {
  const labels = weekdays.map(weekday => WEEKDAY_OPTIONS[weekday - 1].label);
  const isRange = weekdays.length > 2 && weekdays.at(-1) - weekdays[0] === weekdays.length - 1;
  return isRange ? `${labels[0]} to ${labels.at(-1)}` : labels.join(', ');
};

/** Returns the fields of `task` that a completion on `date` changes. Only the latest one counts. */
export const calculateCompletionChanges = (task, date) =>
  task.last_done > date ? {} : {last_done: date, next_due: addDays(date, task.interval_days)};

export const countMinutesBetween = (startTime, endTime) =>
  Math.floor((new Date(endTime) - new Date(startTime)) / MS_PER_MINUTE);

/** Sums the minutes of `breakdowns` that fall in the DOWNTIME_DAY_COUNT days before `now`. */
export const calculateRecentDowntime = (breakdowns, now) => {
  const countMinutesSince = time =>
    Math.min(Math.max(countMinutesBetween(time, now), 0), DOWNTIME_DAY_COUNT * MINUTES_PER_DAY);
  return breakdowns.reduce(
    (total, {started_at, ended_at}) =>
      total + countMinutesSince(started_at) - countMinutesSince(ended_at ?? now),
    0,
  );
};

/** Returns the form values of an event time that starts at `timestamp`. */
export const toEventTimeValues = timestamp => ({
  date: getBusinessDate(timestamp),
  time: getClockTime(timestamp),
  defaultTimestamp: timestamp,
});

/** Unchanged fields keep the seconds, so that two events in one minute stay in order. */
export const toEventTimestamp = ({date, time, defaultTimestamp}) => {
  const defaults = toEventTimeValues(defaultTimestamp);
  return date === defaults.date && time === defaults.time
    ? defaultTimestamp
    : buildTimestamp(date, time);
};
