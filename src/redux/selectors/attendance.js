import {createSelector} from '@reduxjs/toolkit';
import {getCurrentTimestamp} from '../../utils/clock';
import {sortDescending} from '../../utils/collections';
import {hasNoOutTime, isEmployedOn} from '../../utils/hr';
import {selectBranchEmployees, selectScheduleLookup} from './employees';
import {createRecordSelectors} from './records';

const attendance = createRecordSelectors('attendance');
const corrections = createRecordSelectors('attendance_corrections');
const locks = createRecordSelectors('attendance_locks');

/**
 * Selects `getDay(employee, date)`, which returns `{id, employee, date, row, shift, dayOffName,
 * state, hasMissedOut}`. `state` is a key of DAY_BADGES. `hasMissedOut` stays false while an
 * out-punch can still count for the date.
 */
export const selectDayLookup = createSelector(
  [attendance.selectAll, selectScheduleLookup],
  (rows, getSchedule) => {
    const rowsByKey = new Map(rows.map(row => [`${row.employee_id}:${row.date}`, row]));
    return (employee, date) => {
      const id = `${employee.id}:${date}`;
      const row = rowsByKey.get(id);
      const schedule = getSchedule(employee);
      const dayOffName = schedule.getDayOffName(date);
      const state = row?.status ?? (dayOffName ? 'off' : 'unmarked');
      const hasMissedOut =
        Boolean(row) && hasNoOutTime(row) && date < schedule.getWorkDate(getCurrentTimestamp());
      return {
        id,
        employee,
        date,
        row,
        shift: schedule.getShift(date),
        dayOffName,
        state,
        hasMissedOut,
      };
    };
  },
);

export const selectTeamDays = createSelector(
  [selectBranchEmployees, selectDayLookup, (_, date) => date],
  (employees, getDay, date) =>
    employees
      .filter(employee => isEmployedOn(employee, date))
      .map(employee => getDay(employee, date)),
);

export const selectIsMonthLocked = (state, date) =>
  locks.selectAll(state).some(lock => date.startsWith(lock.month));

export const selectCorrections = createSelector([corrections.selectAll], allCorrections =>
  sortDescending(allCorrections, correction => correction.date),
);
