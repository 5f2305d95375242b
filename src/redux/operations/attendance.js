import dayjs from 'dayjs';
import {buildRequest} from '../../services/api/requests';
import {deleteRecord, insertRecord, updateRecord} from '../../services/sync/optimisticChanges';
import {formatDate, formatTime} from '../../utils/dates';
import {DAY_BADGES} from '../../utils/hr';
import {deriveAttendanceId} from '../../utils/ids';
import {formatCount} from '../../utils/numberFormat';
import {joinDetails} from '../../utils/text';

// A `day` comes from selectDayLookup. Late marks and overtime follow when the server pairs it.

/** @typedef {import('../../services/api/schema').components['schemas']} Schemas */

const ATTENDANCE_ICON = 'calendar-check-outline';

const EMPTY_ROW = {
  status: 'present',
  source: 'manual',
  in_time: null,
  out_time: null,
  late_minutes: 0,
  overtime_minutes: 0,
  piece_qty: '0',
  note: '',
};

const buildSummary = (title, {employee, date}) => ({
  title,
  detail: joinDetails(employee.name, formatDate(date)),
  icon: ATTENDANCE_ICON,
});

/** Returns the optimistic change that sets `fields` on the day's row. */
export const buildDayChange = ({employee, date, row}, fields) => {
  const record = {...EMPTY_ROW, ...row, ...fields, employee_id: employee.id, date};
  const {in_time, out_time, status, leave_part} = record;
  return insertRecord('attendance', {
    ...record,
    id: deriveAttendanceId(employee.id, date),
    status: leave_part && status === 'present' ? 'half' : status,
    worked_minutes: out_time && dayjs(out_time).diff(dayjs(in_time).startOf('minute'), 'minute'),
  });
};

export const recordPunch = (day, at) => {
  const isOut = Boolean(day.row?.in_time);
  return {
    request: buildRequest('POST', '/punches', {body: {at}}),
    summary: buildSummary(`Punch ${isOut ? 'out' : 'in'} at ${formatTime(at)}`, day),
    optimistic_changes: [
      buildDayChange(day, isOut ? {out_time: at} : {in_time: at, source: 'phone'}),
    ],
  };
};

/** @param {Schemas['AttendanceMark']} entry Without `employee_id` and `date`. Empty clears it. */
export const markAttendance = (day, entry) => {
  const {row} = day;
  const getTime = name =>
    entry.status === 'absent'
      ? null
      : (entry[name] ?? (row?.[`manual_${name}`] ? null : row?.[name]));
  const isMarked = entry.status || getTime('in_time') || row?.leave_part;
  const fields = {
    status: entry.status ?? 'present',
    source: 'manual',
    in_time: getTime('in_time'),
    out_time: getTime('out_time'),
    overtime_minutes: entry.overtime_minutes ?? 0,
    manual_status: entry.status,
    manual_in_time: entry.in_time,
    manual_out_time: entry.out_time,
    manual_overtime_minutes: entry.overtime_minutes,
    piece_qty: entry.piece_qty ?? '0',
    note: entry.note ?? '',
  };
  return {
    request: buildRequest('POST', '/attendance', {
      body: {employee_id: day.employee.id, date: day.date, ...entry},
    }),
    summary: buildSummary(entry.status ? 'Attendance marked' : 'Manual entry cleared', day),
    optimistic_changes: [
      isMarked ? buildDayChange(day, fields) : deleteRecord('attendance', row.id),
    ],
  };
};

/** `days` are unmarked days of one date. */
export const markUnmarkedDays = (days, status) => {
  const {date} = days[0];
  return {
    request: buildRequest('POST', '/attendance/bulk', {
      body: {date, status, employee_ids: days.map(day => day.employee.id)},
    }),
    summary: {
      title: `Marked ${DAY_BADGES[status].label.toLowerCase()}`,
      detail: joinDetails(formatCount(days.length, 'employee'), formatDate(date)),
      icon: ATTENDANCE_ICON,
    },
    optimistic_changes: days.map(day => buildDayChange(day, {status, manual_status: status})),
  };
};

/** @param {Schemas['CorrectionCreate']} body */
export const createCorrection = (day, body) => ({
  request: buildRequest('POST', '/attendance-corrections', {body}),
  summary: buildSummary('Correction requested', day),
  optimistic_changes: [
    insertRecord('attendance_corrections', {
      ...body,
      employee_id: day.employee.id,
      status: 'pending',
    }),
  ],
});

export const approveCorrection = (day, {id, in_time, out_time}) => ({
  request: buildRequest('POST', '/attendance-corrections/{request_id}/approve', {
    params: {request_id: id},
  }),
  summary: buildSummary('Correction approved', day),
  optimistic_changes: [
    updateRecord('attendance_corrections', id, {status: 'approved'}),
    buildDayChange(day, {
      status: 'present',
      source: 'manual',
      in_time,
      out_time,
      manual_in_time: in_time,
      manual_out_time: out_time,
    }),
  ],
});

export const rejectCorrection = (day, {id}, reason) => ({
  request: buildRequest('POST', '/attendance-corrections/{request_id}/reject', {
    params: {request_id: id},
    body: {reason},
  }),
  summary: buildSummary('Correction rejected', day),
  optimistic_changes: [
    updateRecord('attendance_corrections', id, {status: 'rejected', decision_note: reason}),
  ],
});

export const cancelCorrection = (day, {id}) => ({
  request: buildRequest('POST', '/attendance-corrections/{request_id}/cancel', {
    params: {request_id: id},
  }),
  summary: buildSummary('Correction cancelled', day),
  optimistic_changes: [updateRecord('attendance_corrections', id, {status: 'cancelled'})],
});
