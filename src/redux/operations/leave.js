import {buildRequest} from '../../services/api/requests';
import {deleteRecord, insertRecord, updateRecord} from '../../services/sync/optimisticChanges';
import {formatDate} from '../../utils/dates';
import {joinDetails} from '../../utils/text';
import {buildDayChange} from './attendance';

/** @typedef {import('../../services/api/schema').components['schemas']} Schemas */

const LEAVE_ICON = 'calendar-remove-outline';

const buildSummary = (title, employee, request) => ({
  title,
  detail: joinDetails(employee.name, formatDate(request.from)),
  icon: LEAVE_ICON,
});

/** @param {Schemas['LeaveTypeCreate']} body */
export const createLeaveType = body => ({
  request: buildRequest('POST', '/leave-types', {body}),
  summary: {title: 'New leave type', detail: body.name, icon: LEAVE_ICON},
  optimistic_changes: [insertRecord('leave_types', {...body, code: body.id, archived: false})],
});

/** @param {Schemas['LeaveTypeUpdate']} body */
export const updateLeaveType = (leaveType, body) => ({
  request: buildRequest('PATCH', '/leave-types/{type_id}', {params: {type_id: leaveType.id}, body}),
  summary: {title: 'Leave type changed', detail: leaveType.name, icon: LEAVE_ICON},
  optimistic_changes: [updateRecord('leave_types', leaveType.id, body)],
});

/** @param {Schemas['LeaveAdjustmentCreate']} body */
export const createLeaveAdjustment = (employee, body) => ({
  request: buildRequest('POST', '/leave-adjustments', {body}),
  summary: {title: 'Leave balance adjusted', detail: employee.name, icon: LEAVE_ICON},
  optimistic_changes: [insertRecord('leave_adjustments', body)],
});

/**
 * @param {Schemas['LeaveRequestCreate']} body
 * @param {string[]} dates The working days of the period.
 */
export const createLeaveRequest = (employee, body, dates) => ({
  request: buildRequest('POST', '/leave-requests', {body}),
  summary: buildSummary('Leave requested', employee, body),
  optimistic_changes: [insertRecord('leave_requests', {...body, dates, status: 'pending'})],
});

/** `days` are the request's dates, from selectDayLookup. */
export const approveLeaveRequest = (employee, request, days) => ({
  request: buildRequest('POST', '/leave-requests/{request_id}/approve', {
    params: {request_id: request.id},
  }),
  summary: buildSummary('Leave approved', employee, request),
  optimistic_changes: [
    updateRecord('leave_requests', request.id, {status: 'approved'}),
    ...days.map(day =>
      buildDayChange(day, {
        status: request.day_part === 'full' ? 'leave' : 'half',
        leave_part: request.day_part,
      }),
    ),
  ],
});

export const rejectLeaveRequest = (employee, request, reason) => ({
  request: buildRequest('POST', '/leave-requests/{request_id}/reject', {
    params: {request_id: request.id},
    body: {reason},
  }),
  summary: buildSummary('Leave rejected', employee, request),
  optimistic_changes: [
    updateRecord('leave_requests', request.id, {status: 'rejected', decision_note: reason}),
  ],
});

const buildLeaveRemoval = day =>
  day.row.manual_status || day.row.in_time
    ? buildDayChange(day, {status: day.row.manual_status ?? 'present', leave_part: null})
    : deleteRecord('attendance', day.row.id);

export const cancelLeaveRequest = (employee, request, days) => ({
  request: buildRequest('POST', '/leave-requests/{request_id}/cancel', {
    params: {request_id: request.id},
  }),
  summary: buildSummary('Leave cancelled', employee, request),
  optimistic_changes: [
    updateRecord('leave_requests', request.id, {status: 'cancelled'}),
    ...days.filter(day => day.row?.leave_part).map(buildLeaveRemoval),
  ],
});
