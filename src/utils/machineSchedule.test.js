import {buildTimestamp, getBusinessDate, getClockTime} from './dates';
import {
  calculateLoad,
  calculateMove,
  calculateRemainingMinutes,
  markOverloads,
} from './machineSchedule';
import {DEFAULT_HOURS, buildWorkCalendar, toEpochMinutes} from './workCalendar';

/** `text` is a day of January 2030, whose 7th is a Monday, and a clock time. */
const parseTimestamp = text => buildTimestamp(...`2030-01-${text}`.split(' '));

const formatDayTime = timestamp =>
  `${getBusinessDate(timestamp).slice(8)} ${getClockTime(timestamp)}`;

const buildOperation = (id, planned_minutes, start, end) => ({
  id,
  status: 'pending',
  machine_id: 'lathe',
  planned_minutes,
  actual_minutes: '0',
  scheduled_start: parseTimestamp(start),
  scheduled_end: parseTimestamp(end),
});

const ORDER = {
  status: 'released',
  qty: '10',
  planned_start: '2030-01-07',
  operations: [
    buildOperation('turning', '120', '07 09:00', '07 11:00'),
    buildOperation('grinding', '60', '07 11:00', '07 12:00'),
  ],
};

const moveOperation = (operationId, start, fields) =>
  calculateMove(
    ORDER,
    operationId,
    {scheduled_start: parseTimestamp(start), ...fields},
    {
      getCalendar: () => buildWorkCalendar(DEFAULT_HOURS, [], [], '2030-01-07'),
      now: toEpochMinutes(parseTimestamp('07 08:00')),
    },
  );

const listIntervals = ({operations}) =>
  operations.map(operation =>
    [operation.scheduled_start, operation.scheduled_end].map(formatDayTime),
  );

describe('a move to another machine and day', () => {
  const fields = moveOperation('turning', '08 16:00', {machine_id: 'grinder'});

  test('changes the machine', () => {
    expect(fields.operations[0].machine_id).toBe('grinder');
  });

  test('delays the later operations', () => {
    expect(listIntervals(fields)).toEqual([
      ['08 16:00', '09 10:00'],
      ['09 10:00', '09 11:00'],
    ]);
  });

  test("sets the order's planned dates", () => {
    expect(fields).toMatchObject({planned_start: '2030-01-08', planned_end: '2030-01-09'});
  });
});

test('an operation cannot start before its predecessor ends', () => {
  expect(listIntervals(moveOperation('grinding', '07 09:00'))[1]).toEqual(['07 11:00', '07 12:00']);
});

test('counted pieces reduce the remaining time', () => {
  const operation = {planned_minutes: '330', run_minutes: '30', good_qty: '5', rejected_qty: '1'};

  expect(calculateRemainingMinutes(ORDER, operation)).toBe(120);
});

test('overlapping jobs are overloaded, and adjacent jobs are not', () => {
  const jobs = [
    {start: 0, end: 50},
    {start: 10, end: 20},
    {start: 30, end: 40},
    {start: 50, end: 60},
  ];

  expect(markOverloads(jobs).map(job => job.isOverloaded)).toEqual([true, true, true, false]);
});

test('load counts only working minutes inside the period', () => {
  const calendar = {
    windows: [
      {start: 0, end: 480},
      {start: 1440, end: 1920},
    ],
  };

  const load = calculateLoad(calendar, [{start: 0, end: 1500}], {start: 240, end: 1920});

  expect(load).toEqual({capacityMinutes: 720, bookedMinutes: 300});
});
