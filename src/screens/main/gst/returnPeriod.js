import {formatDate, getMonthStart} from '../../../utils/dates';

/** Returns the month or quarter that contains `month` ("YYYY-MM"). */
export const resolveReturnPeriod = (month, isQuarterly) => {
  const monthCount = isQuarterly ? 3 : 1;
  const startDate = getMonthStart(`${month}-01`, -((Number(month.slice(5)) - 1) % monthCount));
  const lastMonthStart = getMonthStart(startDate, monthCount - 1);
  return {
    label: isQuarterly
      ? `${formatDate(startDate, 'MMM')} to ${formatDate(lastMonthStart, 'MMM YYYY')}`
      : formatDate(startDate, 'MMMM YYYY'),
    getAdjacentMonth: step => getMonthStart(startDate, step * monthCount).slice(0, 7),
  };
};
