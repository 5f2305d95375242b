import dayjs from 'dayjs';
import {addDays, formatDate, getMonthStart} from './dates';
import {MONTHS_PER_YEAR} from './timeUnits';

// A period is `{from, to}` in business dates. An absent `to` means today, so that the request of a
// running period, and with it the result stored for offline use, stays the same from day to day.

const MONTHS_PER_QUARTER = 3;

/** Returns how many months of the financial year precede the month of `date`. */
export const countElapsedMonths = (date, financialYearStart) =>
  (dayjs(date).month() - dayjs(financialYearStart).month() + MONTHS_PER_YEAR) % MONTHS_PER_YEAR;

/** Returns `{label, period}` for each chip. With `isAsOf`, each period has only `to`. */
export const listPeriodPresets = ({today, financialYearStart, isAsOf}) => {
  const getPastMonthStart = monthsAgo => getMonthStart(today, -monthsAgo);
  const elapsedMonthCount = countElapsedMonths(today, financialYearStart);
  const lastMonthEnd = addDays(getPastMonthStart(0), -1);
  const lastYearEnd = addDays(getPastMonthStart(elapsedMonthCount), -1);

  if (isAsOf) {
    return [
      {label: 'Today', period: {}},
      {label: 'Last month', period: {to: lastMonthEnd}},
      {label: 'Last year', period: {to: lastYearEnd}},
    ];
  }
  return [
    {label: 'This year', period: {from: getPastMonthStart(elapsedMonthCount)}},
    {label: 'Quarter', period: {from: getPastMonthStart(elapsedMonthCount % MONTHS_PER_QUARTER)}},
    {label: 'Month', period: {from: getPastMonthStart(0)}},
    {
      label: 'Last month',
      isLastMonth: true,
      period: {from: getPastMonthStart(1), to: lastMonthEnd},
    },
    {
      label: 'Last year',
      period: {from: getPastMonthStart(elapsedMonthCount + MONTHS_PER_YEAR), to: lastYearEnd},
    },
  ];
};

/** Returns "1 Apr 2026 to today", or "as on 31 Dec 2026" without `from`. */
export const describePeriod = ({from, to}) => {
  const endText = to ? formatDate(to) : 'today';
  return from ? `${formatDate(from)} to ${endText}` : `as on ${endText}`;
};
