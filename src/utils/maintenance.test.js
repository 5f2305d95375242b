import {
  calculateCompletionChanges,
  calculateRecentDowntime,
  describeTaskStatus,
  formatWeekdays,
  toEventTimeValues,
  toEventTimestamp,
} from './maintenance';

test.each([
  ['2027-01-07', '1 day overdue'],
  ['2027-01-08', 'Due today'],
  ['2027-01-15', 'In 7 days'],
])('on 8 January, a task due on %s reads "%s"', (next_due, expectedLabel) => {
  expect(describeTaskStatus({next_due}, '2027-01-08').label).toBe(expectedLabel);
});

test.each([
  [null, {last_done: '2027-02-03', next_due: '2027-03-05'}],
  ['2027-02-04', {}],
])('a completion on 3 February, after one on %s, changes %j', (last_done, expectedChanges) => {
  expect(calculateCompletionChanges({interval_days: 30, last_done}, '2027-02-03')).toEqual(
    expectedChanges,
  );
});

test('downtime counts only the last 30 days, and an open breakdown up to now', () => {
  const breakdowns = [
    {started_at: '2026-12-01T00:00:00Z', ended_at: '2026-12-02T00:00:00Z'},
    {started_at: '2026-12-31T20:00:00Z', ended_at: '2027-01-01T01:00:00Z'},
    {started_at: '2027-01-30T23:30:00Z', ended_at: null},
  ];

  expect(calculateRecentDowntime(breakdowns, '2027-01-31T00:00:00Z')).toBe(90);
});

test('only consecutive weekdays read as a range', () => {
  expect(
    [
      [1, 2, 3, 4, 5, 6],
      [1, 2, 7],
    ].map(formatWeekdays),
  ).toEqual(['Mon to Sat', 'Mon, Tue, Sun']);
});

test.each([
  [{}, '2027-01-08T20:00:45.000Z'],
  [{time: '01:00'}, '2027-01-08T19:30:00.000Z'],
])('an event time with the edits %j is %s', (edits, expectedTimestamp) => {
  expect(toEventTimestamp({...toEventTimeValues('2027-01-08T20:00:45.000Z'), ...edits})).toBe(
    expectedTimestamp,
  );
});
