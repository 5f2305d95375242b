import vectors from '../../server/tests/fixtures/work_calendar.json';
import {buildTimestamp} from './dates';
import {buildWorkCalendar, findWorkInterval, toEpochMinutes} from './workCalendar';

const parseTime = text => toEpochMinutes(buildTimestamp(...text.split(' ')));

test.each(vectors.cases)(
  '$name',
  ({machine, tasks = [], holidays = [], start, minutes, expected}) => {
    const calendar = buildWorkCalendar(
      {...vectors.default_machine, ...machine},
      tasks,
      holidays,
      vectors.today,
    );

    const interval = findWorkInterval(calendar, parseTime(start), minutes);

    expect([interval.start, interval.end]).toEqual(expected.map(parseTime));
  },
);

test('work past the horizon has no interval', () => {
  const calendar = buildWorkCalendar(vectors.default_machine, [], [], vectors.today);

  expect(findWorkInterval(calendar, parseTime('2033-01-03 09:00'), 60)).toBeNull();
});
