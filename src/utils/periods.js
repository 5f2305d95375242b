import dayjs from 'dayjs';
import {addDays, formatDate} from './dates';

// A period is `{from, to}` in business dates. An absent `to` means today, so that the request of a
// running period, and with it the result stored for offline use, stays the same from day to day.

const MONTHS_PER_YEAR = 12;
const MONTHS_PER_QUARTER = 3;

/** Returns `{label, period}` for each chip. With `isAsOf`, each period has only `to`. */
export const listPeriodPresets = ({today, financialYearStart, isAsOf}) => {
  const getMonthStart = monthsAgo =>
    dayjs(today).subtract(monthsAgo, 'month').format('YYYY-MM-[01]');
  const elapsedMonthCount =
    (dayjs(today).month() - dayjs(financialYearStart).month() + MONTHS_PER_YEAR) % MONTHS_PER_YEAR;
  const lastMonthEnd = addDays(getMonthStart(0), -1);
  const lastYearEnd = addDays(getMonthStart(elapsedMonthCount), -1);

  if (isAsOf) {
    return [
      {label: 'Today', period: {}},
      {label: 'Last month', period: {to: lastMonthEnd}},
      {label: 'Last year', period: {to: lastYearEnd}},
    ];
  }
  return [
    {label: 'This year', period: {from: getMonthStart(elapsedMonthCount)}},
    {label: 'Quarter', period: {from: getMonthStart(elapsedMonthCount % MONTHS_PER_QUARTER)}},
    {label: 'Month', period: {from: getMonthStart(0)}},
    {label: 'Last month', isLastMonth: true, period: {from: getMonthStart(1), to: lastMonthEnd}},
    {
      label: 'Last year',
      period: {from: getMonthStart(elapsedMonthCount + MONTHS_PER_YEAR), to: lastYearEnd},
    },
  ];
};

/** Returns "1 Apr 2026 to today", or "as on 31 Dec 2026" without `from`. */
export const describePeriod = ({from, to}) => {
  const endText = to ? formatDate(to) : 'today';
  return from ? `${formatDate(from)} to ${endText}` : `as on ${endText}`;
};
