import {countDaysBetween, formatClockTime, formatRelativeDate, formatTime} from './dates';
import {formatNumber} from './numberFormat';
import {createSearch} from './search';
import {joinDetails} from './text';

const MAX_PERIOD_DAY_COUNT = 366;

export const SUNDAY = 7;

export const GENDER_LABELS = {female: 'Female', male: 'Male', other: 'Other'};

export const EXIT_REASON_LABELS = {
  resigned: 'Resigned',
  contract_ended: 'Contract ended',
  dismissed: 'Dismissed',
  retired: 'Retired',
  died: 'Died',
};

export const PAY_UNITS = {monthly: 'a month', daily: 'a day', piece_rate: 'a piece'};

export const DAY_PART_LABELS = {
  full: 'Full day',
  first_half: 'First half',
  second_half: 'Second half',
};

/** The badge of each attendance status, and of a day without a row. */
export const DAY_BADGES = {
  present: {label: 'Present', tone: 'success'},
  half: {label: 'Half day', tone: 'warning'},
  absent: {label: 'Absent', tone: 'danger'},
  leave: {label: 'Leave', tone: 'info'},
  off: {label: 'Day off', tone: 'neutral'},
  unmarked: {label: 'Not marked', tone: 'neutral'},
};

export const isEmployedOn = (employee, date) =>
  employee.doj <= date && date <= (employee.exit_date ?? date);

export const hasLeft = (employee, today) => (employee.exit_date ?? today) < today;

export const isPending = request => request.status === 'pending';

export const isWorkedDay = row => row.status === 'present' || row.status === 'half';

export const hasNoOutTime = row => isWorkedDay(row) && Boolean(row.in_time) && !row.out_time;

export const isNightShift = shift => shift.end_time < shift.start_time;

export const validatePeriod = (startDate, endDate) => {
  if (endDate < startDate) {
    return 'The last day cannot be before the first.';
  }
  return countDaysBetween(startDate, endDate) < MAX_PERIOD_DAY_COUNT
    ? undefined
    : 'Choose a period of at most one year.';
};

export const EMPLOYEE_SEARCH_HINT = 'Name, code or department';

export const searchEmployees = createSearch(employee => [
  employee.name,
  employee.code,
  employee.department,
  employee.designation,
]);

export const describeEmployee = employee =>
  joinDetails(employee.code, employee.designation, employee.department);

/** "22:00" becomes "10 pm", and "17:30" becomes "5:30 pm". */
export const formatShiftTime = clockTime => formatClockTime(clockTime).replace(':00', '');

/** Returns "9 am to 5:30 pm". */
export const describeShiftHours = shift =>
  `${formatShiftTime(shift.start_time)} to ${formatShiftTime(shift.end_time)}`;

export const describePunchTimes = ({in_time, out_time}) =>
  in_time &&
  (out_time ? `${formatTime(in_time)} to ${formatTime(out_time)}` : `In at ${formatTime(in_time)}`);

/** 0.5 becomes "0.5 day", and 2 becomes "2 days". */
export const formatDays = days => `${formatNumber(days)} ${days > 0 && days <= 1 ? 'day' : 'days'}`;

/** Half days are exact in floating point, so leave is counted in plain numbers. */
export const countLeaveDays = ({dates, day_part}, year = '') =>
  dates.filter(date => date.startsWith(year)).length * (day_part === 'full' ? 1 : 0.5);

export const describeDateRange = ({from, to}) =>
  [...new Set([from, to])].map(formatRelativeDate).join(' – ');
