import {buildTimestamp} from './dates';
import {toDecimal} from './decimal';
import {MINUTES_PER_DAY, MINUTES_PER_HOUR, MS_PER_MINUTE} from './timeUnits';

// The server has the same calendar, and both test suites read work_calendar.json.
// A time is a count of minutes since the epoch, and an interval is `{start, end}`.

const HORIZON_DAYS = 730;
const EPOCH_ISO_WEEKDAY = 4;

/** The hours of in-house work that needs no machine. */
export const DEFAULT_HOURS = {
  start_time: '09:00',
  working_hours: '8',
  working_weekdays: [1, 2, 3, 4, 5, 6],
};

export const toEpochMinutes = timestamp => Date.parse(timestamp) / MS_PER_MINUTE;

export const toTimestamp = time => new Date(Math.round(time * MS_PER_MINUTE)).toISOString();

const toEpochDay = date => toEpochMinutes(date) / MINUTES_PER_DAY;

export const getShiftStart = (machine, date) =>
  toEpochMinutes(buildTimestamp(date, machine.start_time));

export const getShiftMinutes = machine =>
  Math.floor(toDecimal(machine.working_hours).times(MINUTES_PER_HOUR).toNumber());

/**
 * Returns the intervals in which `machine` can work, and those reserved for a maintenance `task`.
 * Maintenance takes the first working minutes from each due date. Overdue means today.
 */
export const buildWorkCalendar = (machine, tasks, holidayDates, today) => {
  const firstDay = toEpochDay(today);
  const holidayDays = new Set(holidayDates.map(toEpochDay));
  const firstDueDays = tasks.map(task => Math.max(toEpochDay(task.next_due), firstDay));
  const firstShiftStart = getShiftStart(machine, today);
  const shiftMinutes = getShiftMinutes(machine);
  const calendar = {windows: [], reservations: []};
  const backlog = [];

  // Yesterday's shift may run past midnight.
  for (let day = firstDay - 1; day < firstDay + HORIZON_DAYS; day += 1) {
    tasks.forEach((task, index) => {
      if (day >= firstDueDays[index] && (day - firstDueDays[index]) % task.interval_days === 0) {
        backlog.push({task, minutes: task.duration_minutes});
      }
    });
    const weekday = (day + EPOCH_ISO_WEEKDAY) % 7 || 7;
    if (!machine.working_weekdays.includes(weekday) || holidayDays.has(day)) {
      continue;
    }
    let start = firstShiftStart + (day - firstDay) * MINUTES_PER_DAY;
    const end = start + shiftMinutes;
    while (backlog.length > 0 && start < end) {
      const {task, minutes} = backlog.shift();
      const reservedMinutes = Math.min(minutes, end - start);
      if (reservedMinutes < minutes) {
        backlog.unshift({task, minutes: minutes - reservedMinutes});
      }
      calendar.reservations.push({task, start, end: start + reservedMinutes});
      start += reservedMinutes;
    }
    if (start < end) {
      calendar.windows.push({start, end});
    }
  }
  return calendar;
};

/** Returns the interval of `minutes` of work from `earliestStart`, or null past the horizon. */
export const findWorkInterval = (calendar, earliestStart, minutes) => {
  let start;
  let remainingMinutes = minutes;
  for (const workWindow of calendar.windows) {
    const windowStart = Math.max(workWindow.start, Math.ceil(earliestStart));
    if (windowStart < workWindow.end) {
      start ??= windowStart;
      if (windowStart + remainingMinutes <= workWindow.end) {
        return {start, end: windowStart + remainingMinutes};
      }
      remainingMinutes -= workWindow.end - windowStart;
    }
  }
  return null;
};

/** Returns the length of the time that is common to all of `intervals`. */
export const measureOverlap = (...intervals) => {
  const start = Math.max(...intervals.map(interval => interval.start));
  return Math.max(Math.min(...intervals.map(interval => interval.end)) - start, 0);
};

export const isOverlapping = (first, second) =>
  first.start < second.end && second.start < first.end;
