import dayjs from 'dayjs';
import relativeTime from 'dayjs/plugin/relativeTime';
import utc from 'dayjs/plugin/utc';

dayjs.extend(relativeTime);
dayjs.extend(utc);

// A business date is "YYYY-MM-DD" in Asia/Kolkata, whatever the device's zone. That zone has no
// daylight saving, so a fixed offset is exact. A timestamp is an ISO string in UTC.

const BUSINESS_OFFSET_MINUTES = 330;
const DATE_FORMAT = 'YYYY-MM-DD';

const toBusinessClock = timestamp => dayjs.utc(timestamp).add(BUSINESS_OFFSET_MINUTES, 'minute');

/** Returns the business date of `timestamp`, or today's. */
export const getBusinessDate = timestamp => toBusinessClock(timestamp).format(DATE_FORMAT);

export const addDays = (date, dayCount) => dayjs.utc(date).add(dayCount, 'day').format(DATE_FORMAT);

export const countDaysBetween = (startDate, endDate) =>
  dayjs.utc(endDate).diff(dayjs.utc(startDate), 'day');

export const formatDate = (date, format = 'D MMM YYYY') => dayjs.utc(date).format(format);

/** Returns "Today", "Yesterday", "Tomorrow", "6 Jan", or "6 Dec 2026" for another year. */
export const formatRelativeDate = date => {
  const today = getBusinessDate();
  const dayName = ['Yesterday', 'Today', 'Tomorrow'][countDaysBetween(today, date) + 1];
  const isThisYear = date.slice(0, 4) === today.slice(0, 4);
  return dayName ?? formatDate(date, isThisYear ? 'D MMM' : undefined);
};

export const formatTime = timestamp => toBusinessClock(timestamp).format('h:mm a');

/** Returns "Today, 10:42 am". */
export const formatTimestamp = timestamp =>
  `${formatRelativeDate(getBusinessDate(timestamp))}, ${formatTime(timestamp)}`;

/** Returns "2 minutes ago". */
export const formatTimeAgo = timestamp => dayjs(timestamp).fromNow();
