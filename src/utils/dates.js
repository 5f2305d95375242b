import dayjs from 'dayjs';
import relativeTime from 'dayjs/plugin/relativeTime';
import utc from 'dayjs/plugin/utc';
import {getCurrentTimeMs} from './clock';
import {NO_BREAK_SPACE} from './text';
import {MS_PER_DAY, MS_PER_MINUTE} from './timeUnits';

dayjs.extend(relativeTime);
dayjs.extend(utc);

// A business date is "YYYY-MM-DD" in Asia/Kolkata, whatever the device's zone. That zone has no
// daylight saving, so a fixed offset is exact. A timestamp is an ISO string in UTC.

const BUSINESS_OFFSET_MINUTES = 330;
const DATE_FORMAT = 'YYYY-MM-DD';

/** The sort key of an absent deadline, which follows every real date. */
export const MAX_DATE = '9999-12-31';

const toBusinessClock = (timestamp = getCurrentTimeMs()) =>
  dayjs.utc(timestamp).add(BUSINESS_OFFSET_MINUTES, 'minute');

/** Returns the business date of `timestamp`, or today's. Selectors call it for every record. */
export const getBusinessDate = (timestamp = getCurrentTimeMs()) =>
  new Date(new Date(timestamp).getTime() + BUSINESS_OFFSET_MINUTES * MS_PER_MINUTE)
    .toJSON()
    ?.slice(0, 10);

export const addDays = (date, dayCount) => dayjs.utc(date).add(dayCount, 'day').format(DATE_FORMAT);

export const addMonths = (date, monthCount) =>
  dayjs.utc(date).add(monthCount, 'month').format(DATE_FORMAT);

export const countDaysBetween = (startDate, endDate) =>
  (Date.parse(endDate) - Date.parse(startDate)) / MS_PER_DAY;

/** Returns the dates from `startDate` to `endDate` inclusive. */
export const listDates = (startDate, endDate) =>
  Array.from({length: countDaysBetween(startDate, endDate) + 1}, (_, offset) =>
    addDays(startDate, offset),
  );

/** Returns the first day of the month that is `monthOffset` months after that of `date`. */
export const getMonthStart = (date, monthOffset = 0) =>
  dayjs.utc(date).startOf('month').add(monthOffset, 'month').format(DATE_FORMAT);

/** Returns the last day of the month that is `monthOffset` months after that of `date`. */
export const getMonthEnd = (date, monthOffset = 0) =>
  addDays(getMonthStart(date, monthOffset + 1), -1);

/** Monday is 1, and Sunday is 7. */
export const getIsoWeekday = date => dayjs.utc(date).day() || 7;

export const formatDate = (date, format = 'D MMM YYYY') => dayjs.utc(date).format(format);

/** Returns "Today", "Yesterday", "Tomorrow", "6 Jan", or "6 Dec 2026" for another year. */
export const formatRelativeDate = date => {
  const today = getBusinessDate();
  const dayName = ['Yesterday', 'Today', 'Tomorrow'][countDaysBetween(today, date) + 1];
  const isThisYear = date.slice(0, 4) === today.slice(0, 4);
  return dayName ?? formatDate(date, isThisYear ? 'D MMM' : undefined);
};

export const formatTime = timestamp => toBusinessClock(timestamp).format(`h:mm${NO_BREAK_SPACE}a`);

/** Returns "Today, 10:42 am". */
export const formatTimestamp = timestamp =>
  `${formatRelativeDate(getBusinessDate(timestamp))}, ${formatTime(timestamp)}`;

/** Returns "8 Jan 2027, 5:32 pm", for text that can be read on a later day. */
export const formatAbsoluteTimestamp = timestamp =>
  `${formatDate(getBusinessDate(timestamp))}, ${formatTime(timestamp)}`;

/** Returns "2 minutes ago". A timestamp from a clock that runs slightly ahead counts as now. */
export const formatTimeAgo = timestamp => {
  const currentTimeMs = getCurrentTimeMs();
  return dayjs(Math.min(Date.parse(timestamp), currentTimeMs)).from(currentTimeMs);
};

/** Returns "5 hours" or "a year", whatever the sign of `durationMs`. */
export const formatApproximateDuration = durationMs => dayjs(0).from(Math.abs(durationMs), true);

/** Returns the business clock time of `timestamp` as "HH:mm". */
export const getClockTime = timestamp => toBusinessClock(timestamp).format('HH:mm');

/** Returns the timestamp of a business `date` and a `clockTime` such as "09:30". */
export const buildTimestamp = (date, clockTime) =>
  dayjs.utc(`${date} ${clockTime}`).subtract(BUSINESS_OFFSET_MINUTES, 'minute').toISOString();

export const getDayStartMs = date => Date.parse(buildTimestamp(date, '00:00'));

/** "14:30" becomes "2:30 pm". */
export const formatClockTime = clockTime => dayjs.utc(`2000-01-01 ${clockTime}`).format('h:mm a');

/** 45 becomes "45 min", 120 becomes "2 h", and 150 becomes "2 h 30 min". */
export const formatDuration = minuteCount => {
  const minutes = Math.round(minuteCount) % 60;
  const hours = Math.floor(Math.round(minuteCount) / 60);
  return [hours && `${hours} h`, (minutes || !hours) && `${minutes} min`].filter(Boolean).join(' ');
};

/** The values are ISO weekday numbers: 1 is Monday. */
export const WEEKDAY_OPTIONS = ['Mon', 'Tue', 'Wed', 'Thu', 'Fri', 'Sat', 'Sun'].map(
  (label, index) => ({value: index + 1, label}),
);
