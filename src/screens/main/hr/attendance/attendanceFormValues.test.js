import {createSchedule} from '../../../../utils/schedules';
import {toAttendanceFormValues, toManualEntry} from './attendanceFormValues';

const ROW = {status: 'present', in_time: '2026-12-01T03:40:00Z', out_time: null};

const buildEntry = changes =>
  toManualEntry(
    {...toAttendanceFormValues(ROW), ...changes},
    {date: '2026-12-01', row: ROW},
    createSchedule({
      employee: {shift_id: 'general'},
      shiftsById: new Map([['general', {start_time: '09:00', end_time: '18:00'}]]),
      rosterEntries: [],
    }),
  );

test('unedited punch times are not sent as manual times', () => {
  expect(buildEntry({status: 'half'})).toMatchObject({in_time: null, out_time: null});
});

test('a typed out time is sent with the in time', () => {
  expect(buildEntry({out_time: '18:00'})).toMatchObject({
    in_time: '2026-12-01T03:40:00.000Z',
    out_time: '2026-12-01T12:30:00.000Z',
  });
});

test('an absence drops the hidden times and overtime', () => {
  expect(buildEntry({status: 'absent', overtime_minutes: '60'})).toEqual({
    status: 'absent',
    note: '',
  });
});
