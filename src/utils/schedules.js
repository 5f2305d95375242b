import dayjs from 'dayjs';
import {sortDescending} from './collections';
import {addDays, buildTimestamp, getBusinessDate, getIsoWeekday} from './dates';
import {MS_PER_DAY, MS_PER_HOUR} from './timeUnits';

// The server has the same rules in hr/schedules.py. The app needs them to punch and mark offline.

const MAX_EARLY_ARRIVAL_MS = 8 * MS_PER_HOUR;
const MIN_OUT_PUNCH_WINDOW_MS = 2 * MS_PER_HOUR;

const toEpochMs = (date, time) => Date.parse(buildTimestamp(date, time));

/** Returns the first moment from `startMs` at which the clock shows `time`. */
const findNextOccurrence = (startMs, time) => {
  const sameDayMs = toEpochMs(getBusinessDate(startMs), time);
  return sameDayMs < startMs ? sameDayMs + MS_PER_DAY : sameDayMs;
};

export const calculateShiftMinutes = ({start_time, end_time}) => {
  const startMs = toEpochMs(getBusinessDate(), start_time);
  return dayjs(findNextOccurrence(startMs, end_time)).diff(startMs, 'minute');
};

export const createSchedule = ({employee, rosterEntries, shiftsById, holidays}) => {
  // An entry that has not synced has no priority yet, and is the newest.
  const entries = sortDescending(rosterEntries, entry => entry.priority ?? Infinity);

  const getAssignment = date =>
    entries.find(entry => entry.start_date <= date && date <= entry.end_date) ?? employee;

  const getShift = date => shiftsById.get(getAssignment(date).shift_id);

  const getShiftStartMs = date => toEpochMs(date, getShift(date).start_time);

  /** Punches count for `date` until midway to the next day's shift. */
  const getWindowEndMs = date => {
    const shiftEndMs = findNextOccurrence(getShiftStartMs(date), getShift(date).end_time);
    const gapMs = getShiftStartMs(addDays(date, 1)) - shiftEndMs;
    return shiftEndMs + Math.max(gapMs / 2, MIN_OUT_PUNCH_WINDOW_MS);
  };

  return {
    getShift,

    /** Returns the holiday's name, "Weekly off", or undefined on a working day. */
    getDayOffName(date) {
      const holiday = holidays.find(
        candidate =>
          candidate.date === date &&
          (!candidate.branch_id || candidate.branch_id === employee.branch_id),
      );
      const isWeeklyOff = getAssignment(date).weekly_offs.includes(getIsoWeekday(date));
      return holiday?.name ?? (isWeeklyOff ? 'Weekly off' : undefined);
    },

    getWorkDate(timestamp) {
      let date = addDays(getBusinessDate(timestamp), -1);
      while (Date.parse(timestamp) >= getWindowEndMs(date)) {
        date = addDays(date, 1);
      }
      return date;
    },

    /** Converts a form's "HH:mm" times to timestamps. On a night shift either may be a day later. */
    resolvePunchTimes(date, {in_time, out_time}) {
      const inMs =
        in_time && findNextOccurrence(getShiftStartMs(date) - MAX_EARLY_ARRIVAL_MS, in_time);
      const outMs = inMs && out_time && findNextOccurrence(inMs, out_time);
      return {
        in_time: inMs ? new Date(inMs).toISOString() : null,
        out_time: outMs ? new Date(outMs).toISOString() : null,
      };
    },
  };
};
