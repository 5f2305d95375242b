import {calculateShiftMinutes, createSchedule} from './schedules';

const GENERAL = {id: 'general', start_time: '09:00:00', end_time: '18:00:00'};
const NIGHT = {id: 'night', start_time: '22:00', end_time: '06:00'};

const buildSchedule = (shift, overrides) =>
  createSchedule({
    employee: {shift_id: shift.id, weekly_offs: [7], branch_id: 'rajkot'},
    shiftsById: new Map([GENERAL, NIGHT].map(record => [record.id, record])),
    rosterEntries: [],
    holidays: [],
    ...overrides,
  });

test.each([
  [NIGHT, '2027-01-01T06:05:00+05:30', '2026-12-31'],
  [NIGHT, '2027-01-01T21:55:00+05:30', '2027-01-01'],
  [GENERAL, '2027-01-01T01:29:00+05:30', '2026-12-31'],
  [GENERAL, '2027-01-01T01:30:00+05:30', '2027-01-01'],
])('on shift %j a punch at %s belongs to %s', (shift, timestamp, expectedDate) => {
  expect(buildSchedule(shift).getWorkDate(timestamp)).toBe(expectedDate);
});

test('typed times after midnight on a night shift fall on the next day', () => {
  const times = {in_time: '00:10', out_time: '06:05'};

  expect(buildSchedule(NIGHT).resolvePunchTimes('2026-12-31', times)).toEqual({
    in_time: '2026-12-31T18:40:00.000Z',
    out_time: '2027-01-01T00:35:00.000Z',
  });
});

test('a roster entry that has not synced overrides a synced one', () => {
  const period = {start_date: '2027-01-04', end_date: '2027-01-10', weekly_offs: []};
  const rosterEntries = [
    {...period, shift_id: 'night'},
    {...period, shift_id: 'general', priority: 9},
  ];

  expect(buildSchedule(GENERAL, {rosterEntries}).getShift('2027-01-05')).toBe(NIGHT);
});

test("days off are weekly offs and the holidays of the employee's branch", () => {
  const holidays = [
    {date: '2027-01-14', name: 'Uttarayan', branch_id: 'rajkot'},
    {date: '2027-01-15', name: 'Depot closed', branch_id: 'pune'},
  ];
  const {getDayOffName} = buildSchedule(GENERAL, {holidays});

  expect(['2027-01-14', '2027-01-15', '2027-01-17'].map(getDayOffName)).toEqual([
    'Uttarayan',
    undefined,
    'Weekly off',
  ]);
});

test('a night shift lasts into the next day', () => {
  expect(calculateShiftMinutes(NIGHT)).toBe(480);
});
