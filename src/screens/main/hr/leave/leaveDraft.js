import {listDates} from '../../../../utils/dates';
import {countLeaveDays, formatDays, isEmployedOn, validatePeriod} from '../../../../utils/hr';

// These are the server's checks, so that a request made offline is not refused later.

/** Completes the form's values with the `dates` that they take as leave. */
export const buildLeaveDraft = (values, schedule) => {
  const {from, to} = values;
  const period = validatePeriod(from, to) ? [] : listDates(from, to);
  return {
    ...values,
    day_part: from === to ? values.day_part : 'full',
    dates: period.filter(date => !schedule.getDayOffName(date)),
  };
};

export const findDateError = (draft, employee, requests) => {
  if (!isEmployedOn(employee, draft.from) || !isEmployedOn(employee, draft.to)) {
    return 'These days are outside the employment.';
  }
  const overlaps = requests.some(
    other =>
      other.id !== draft.id &&
      other.employee_id === employee.id &&
      ['pending', 'approved'].includes(other.status) &&
      other.from <= draft.to &&
      other.to >= draft.from,
  );
  if (overlaps) {
    return 'There is already a leave request for these days.';
  }
  const hasNoWorkingDay = draft.dates.length === 0 && !validatePeriod(draft.from, draft.to);
  return hasNoWorkingDay ? 'These days are already weekly offs or holidays.' : undefined;
};

/** `balances` are those of the year in which the draft starts. */
export const findBalanceError = (draft, balances = []) => {
  const balance = balances.find(({leaveType}) => leaveType.code === draft.type);
  return balance && countLeaveDays(draft, draft.from.slice(0, 4)) > balance.remainingDays
    ? `${balance.leaveType.name} has ${formatDays(Math.max(balance.remainingDays, 0))} left.`
    : undefined;
};
