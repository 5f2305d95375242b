import {createSelector} from '@reduxjs/toolkit';
import {
  filterByBranch,
  groupRecords,
  sortByName,
  sortDescending,
  sortRecords,
} from '../../utils/collections';
import {createSchedule} from '../../utils/schedules';
import {selectBranchFilter} from './company';
import {selectHolidays} from './holidays';
import {createRecordSelectors} from './records';
import {selectAccess} from './session';

const employees = createRecordSelectors('employees');
const payRevisions = createRecordSelectors('pay_revisions');
const shifts = createRecordSelectors('shifts');
const rosterEntries = createRecordSelectors('roster_entries');

export const selectEmployee = employees.selectById;

export const selectEmployeesById = employees.selectMap;

export const selectAllEmployees = createSelector([employees.selectAll], sortByName);

/** Selects the employees of the branch chosen on Home, including those who have left. */
export const selectBranchEmployees = createSelector(
  [selectAllEmployees, selectBranchFilter],
  filterByBranch,
);

export const selectOwnEmployee = createSelector(
  [employees.selectAll, selectAccess],
  (allEmployees, access) => allEmployees.find(employee => employee.user_id === access.user_id),
);

/** Selects `canDecideFor(employeeId)`: only an owner marks or approves their own days. */
export const selectDecisionCheck = createSelector(
  [selectOwnEmployee, selectAccess],
  (ownEmployee, access) => employeeId => access.is_owner || employeeId !== ownEmployee?.id,
);

/** Selects one employee's revisions, newest first. */
export const selectPayRevisions = createSelector(
  [payRevisions.selectAll, (_, employeeId) => employeeId],
  (revisions, employeeId) =>
    sortDescending(
      revisions.filter(revision => revision.employee_id === employeeId),
      revision => revision.effective_from,
    ),
);

export const selectShift = shifts.selectById;

/** In order of creation, because the oldest is the server's default. */
export const selectAllShifts = createSelector([shifts.selectAll], allShifts =>
  sortRecords(allShifts, shift => shift.id),
);

export const selectDefaultShift = state => selectAllShifts(state).find(shift => !shift.archived);

/** Selects `getSchedule(employee)`. */
export const selectScheduleLookup = createSelector(
  [rosterEntries.selectAll, shifts.selectMap, selectHolidays],
  (entries, shiftsById, holidays) => {
    const entriesByEmployeeId = groupRecords(entries, entry => entry.employee_id);
    return employee =>
      createSchedule({
        employee,
        rosterEntries: entriesByEmployeeId.get(employee.id) ?? [],
        shiftsById,
        holidays,
      });
  },
);
