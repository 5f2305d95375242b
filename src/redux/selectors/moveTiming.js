import {getCurrentTimestamp} from '../../utils/clock';
import {getBusinessDate} from '../../utils/dates';
import {toEpochMinutes} from '../../utils/workCalendar';
import {selectCalendarLookup} from './machineSchedule';

/** Selects the `timing` argument of `calculateMove`, at the current server time. */
export const selectMoveTiming = (state, branchId) => {
  const timestamp = getCurrentTimestamp();
  return {
    getCalendar: selectCalendarLookup(state, branchId, getBusinessDate(timestamp)),
    now: toEpochMinutes(timestamp),
  };
};
