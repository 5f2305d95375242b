import {buildRequest} from '../../services/api/requests';
import {insertRecord, updateRecord} from '../../services/sync/optimisticChanges';
import {formatDate} from '../../utils/dates';
import {deriveRosterEntryId} from '../../utils/ids';
import {formatCount} from '../../utils/numberFormat';

/** @typedef {import('../../services/api/schema').components['schemas']} Schemas */

const SHIFT_ICON = 'clock-outline';

/** @param {Schemas['ShiftCreate']} body */
export const createShift = body => ({
  request: buildRequest('POST', '/shifts', {body}),
  summary: {title: 'New shift', detail: body.name, icon: SHIFT_ICON},
  optimistic_changes: [insertRecord('shifts', {...body, archived: false})],
});

/** @param {Schemas['ShiftUpdate']} body */
export const updateShift = (shift, body) => ({
  request: buildRequest('PATCH', '/shifts/{shift_id}', {params: {shift_id: shift.id}, body}),
  summary: {title: 'Shift changed', detail: shift.name, icon: SHIFT_ICON},
  optimistic_changes: [updateRecord('shifts', shift.id, body)],
});

/** @param {Schemas['RosterAssignment']} body */
export const assignRoster = (body, employeesById) => {
  const {employee_ids, ...entry} = body;
  return {
    request: buildRequest('POST', '/roster-entries', {body}),
    summary: {
      title: 'Roster changed',
      detail: `${formatCount(employee_ids.length, 'employee')} from ${formatDate(body.start_date)}`,
      icon: SHIFT_ICON,
    },
    optimistic_changes: employee_ids.map(employeeId =>
      insertRecord('roster_entries', {
        ...entry,
        id: deriveRosterEntryId(body.id, employeeId),
        employee_id: employeeId,
        weekly_offs: body.weekly_offs ?? employeesById.get(employeeId).weekly_offs,
      }),
    ),
  };
};
