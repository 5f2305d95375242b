import {sortRecords} from './collections';
import {formatDate, getMonthEnd, getMonthStart} from './dates';
import {sumDecimals, toDecimal} from './decimal';
import {countElapsedMonths} from './periods';
import {MONTHS_PER_YEAR} from './timeUnits';

export const TARGET_SPANS = {
  month: {label: 'Month', monthCount: 1},
  quarter: {label: 'Quarter', monthCount: 3},
  year: {label: 'Year', monthCount: MONTHS_PER_YEAR},
};

/** Returns `monthCount` months as "YYYY-MM", starting with `firstMonth`. */
export const listMonths = (firstMonth, monthCount) =>
  Array.from({length: monthCount}, (_, offset) =>
    formatDate(getMonthStart(firstMonth, offset), 'YYYY-MM'),
  );

/** Returns "January 2027" or "Jan 2027 to Mar 2027". */
export const describeMonths = months =>
  months.length === 1
    ? formatDate(months[0], 'MMMM YYYY')
    : `${formatDate(months[0], 'MMM YYYY')} to ${formatDate(months.at(-1), 'MMM YYYY')}`;

/** Returns the month, financial quarter or financial year that contains `date`. */
export const getTargetPeriod = (date, monthCount, financialYearStart) => {
  const elapsedMonthCount = countElapsedMonths(date, financialYearStart);
  const startDate = getMonthStart(date, -(elapsedMonthCount % monthCount));
  return {
    startDate,
    endDate: getMonthEnd(startDate, monthCount - 1),
    months: listMonths(startDate, monthCount),
  };
};

/** Returns `{id, name, target, achieved}` for each of `users`, highest achievement first. */
export const buildTargetRows = ({users, targets, achievements, months}) => {
  const periodTargets = targets.filter(target => months.includes(target.period));
  const rows = users.map(({id, name}) => ({
    id,
    name,
    target: sumDecimals(
      periodTargets.filter(({user_id}) => user_id === id).map(({amount}) => amount),
    ),
    achieved: toDecimal(achievements.find(({user_id}) => user_id === id)?.amount),
  }));
  return sortRecords(rows, row => -row.achieved.toNumber());
};
