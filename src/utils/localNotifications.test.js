import {buildFollowUpNotification, buildMaintenanceNotifications} from './localNotifications';

const COMPANY = {id: 'company-1', name: 'Test Engineering'};
const TASK = {id: 'task-1', title: 'Oil', next_due: '2026-06-15', machine: {name: 'Lathe'}};

const listTimestamps = (schedule, today) => {
  const rule = {subject_template: '', body_template: '', send_time: '09:00:00', ...schedule};
  return buildMaintenanceNotifications(COMPANY, rule, TASK, today).map(({timestampMs}) =>
    new Date(timestampMs).toISOString().slice(5, 16),
  );
};

test("a follow-up fires at its time, in the rule's words, and names its lead", () => {
  const rule = {subject_template: 'See {lead}', body_template: '{activity} {due_time}. {note}'};
  const lead = {
    id: 'lead-1',
    name: 'Sagar Tractors',
    next_follow_up: '2026-06-15T06:00:00Z',
    follow_up_type: 'call',
    follow_up_note: '',
  };

  expect(buildFollowUpNotification(COMPANY, rule, lead)).toMatchObject({
    timestampMs: Date.parse('2026-06-15T06:00:00Z'),
    title: 'See Sagar Tractors',
    body: 'Call 15 Jun 2026, 11:30\u00a0am.',
    data: {companyId: 'company-1', refType: 'lead', refId: 'lead-1'},
  });
});

test('maintenance fires at the send time of each remaining step', () => {
  expect(listTimestamps({day_offsets: [-7, -1, 0], repeat_days: 0}, '2026-06-10')).toEqual([
    '06-14T03:30',
    '06-15T03:30',
  ]);
});

test('overdue maintenance fires at its next repetitions', () => {
  expect(listTimestamps({day_offsets: [0], repeat_days: 3}, '2026-06-22')).toEqual([
    '06-24T03:30',
    '06-27T03:30',
  ]);
});
