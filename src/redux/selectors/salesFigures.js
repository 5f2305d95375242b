import {createSelector} from '@reduxjs/toolkit';
import {filterByBranch, groupRecords} from '../../utils/collections';
import {addDays, getMonthStart} from '../../utils/dates';
import {sumDecimals} from '../../utils/decimal';
import {selectBranchFilter} from './company';
import {createRecordSelectors} from './records';

// These figures follow the branch chosen on Home, and include pending operations.

const dayTotals = createRecordSelectors('sales_day_totals');

const DAYS_PER_WEEK = 7;
const TREND_MONTH_COUNT = 6;

const selectToday = (_, today) => today;

/** Selects the sales of each day from a week before `today` up to `today`. */
export const selectDailySales = createSelector(
  [dayTotals.selectAll, selectBranchFilter, selectToday],
  (rows, branch, today) => {
    const rowsByDate = groupRecords(filterByBranch(rows, branch), row => row.date);
    return Array.from({length: DAYS_PER_WEEK + 1}, (_, index) => {
      const dayRows = rowsByDate.get(addDays(today, index - DAYS_PER_WEEK)) ?? [];
      return sumDecimals(dayRows.map(row => row.total));
    });
  },
);

/** Selects `{month, amount}`, before GST, for the months up to that of `today`. */
export const selectMonthlySales = createSelector(
  [dayTotals.selectAll, selectBranchFilter, selectToday],
  (rows, branch, today) => {
    const rowsByMonth = groupRecords(
      filterByBranch(rows, branch),
      row => `${row.date.slice(0, 7)}-01`,
    );
    return Array.from({length: TREND_MONTH_COUNT}, (_, index) => {
      const month = getMonthStart(today, index + 1 - TREND_MONTH_COUNT);
      return {month, amount: sumDecimals((rowsByMonth.get(month) ?? []).map(row => row.subtotal))};
    });
  },
);
