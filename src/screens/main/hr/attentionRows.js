import {createSelector} from '@reduxjs/toolkit';
import {selectCorrections, selectDayLookup} from '../../../redux/selectors/attendance';
import {
  selectDecisionCheck,
  selectEmployeesById,
  selectOwnEmployee,
} from '../../../redux/selectors/employees';
import {selectLeaveRequests} from '../../../redux/selectors/leave';
import {addDays, formatRelativeDate, getBusinessDate, listDates} from '../../../utils/dates';
import {
  countLeaveDays,
  describeDateRange,
  describePunchTimes,
  formatDays,
  isPending,
} from '../../../utils/hr';
import {joinDetails} from '../../../utils/text';

const CORRECTION_REMINDER_DAY_COUNT = 7;

const listDecidableRequests = (requests, canDecideFor, employeesById) =>
  requests.filter(
    request =>
      isPending(request) &&
      canDecideFor(request.employee_id) &&
      employeesById.has(request.employee_id),
  );

export const selectLeaveToApprove = createSelector(
  [selectLeaveRequests, selectDecisionCheck, selectEmployeesById],
  listDecidableRequests,
);

export const selectCorrectionsToApprove = createSelector(
  [selectCorrections, selectDecisionCheck, selectEmployeesById],
  listDecidableRequests,
);

export const selectLeaveAttentionRows = createSelector(
  [selectLeaveToApprove, selectEmployeesById],
  (requests, employeesById) =>
    requests.map(request => ({
      id: request.id,
      branchId: employeesById.get(request.employee_id).branch_id,
      title: `Approve leave for ${employeesById.get(request.employee_id).name}`,
      subtitle: joinDetails(describeDateRange(request), formatDays(countLeaveDays(request))),
      icon: 'calendar-remove-outline',
      tone: 'warning',
      screen: 'LeaveRequests',
    })),
);

export const selectCorrectionAttentionRows = createSelector(
  [selectCorrectionsToApprove, selectEmployeesById],
  (corrections, employeesById) =>
    corrections.map(correction => ({
      id: correction.id,
      branchId: employeesById.get(correction.employee_id).branch_id,
      title: `Correct attendance for ${employeesById.get(correction.employee_id).name}`,
      subtitle: joinDetails(formatRelativeDate(correction.date), describePunchTimes(correction)),
      icon: 'clock-edit-outline',
      tone: 'warning',
      screen: 'Corrections',
    })),
);

/** Selects the user's own recent days that ended with no out-punch and have no correction. */
export const selectMissedPunchRows = createSelector(
  [selectOwnEmployee, selectDayLookup, selectCorrections],
  (employee, getDay, corrections) => {
    if (!employee) {
      return [];
    }
    const today = getBusinessDate();
    const hasCorrection = date =>
      corrections.some(other => other.employee_id === employee.id && other.date === date);
    return listDates(addDays(today, -CORRECTION_REMINDER_DAY_COUNT), addDays(today, -1))
      .map(date => getDay(employee, date))
      .filter(({hasMissedOut, date}) => hasMissedOut && !hasCorrection(date))
      .map(({id, date}) => ({
        id,
        title: 'You did not punch out',
        subtitle: `${formatRelativeDate(date)} · ask for a correction`,
        icon: 'clock-alert-outline',
        tone: 'warning',
        screen: 'CorrectionForm',
        params: {employeeId: employee.id, date},
      }));
  },
);
