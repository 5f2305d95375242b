import {describePeriod, listPeriodPresets} from './periods';

const listPeriods = options =>
  listPeriodPresets({financialYearStart: '2020-04-01', ...options}).map(({period}) => period);

test('presets follow the financial year across the calendar year end', () => {
  expect(listPeriods({today: '2027-03-31'})).toEqual([
    {from: '2026-04-01'},
    {from: '2027-01-01'},
    {from: '2027-03-01'},
    {from: '2027-02-01', to: '2027-02-28'},
    {from: '2025-04-01', to: '2026-03-31'},
  ]);
});

test('as-of presets are the ends of the last month and year', () => {
  expect(listPeriods({today: '2027-01-08', isAsOf: true})).toEqual([
    {},
    {to: '2026-12-31'},
    {to: '2026-03-31'},
  ]);
});

test('a period without an end runs to today', () => {
  expect(describePeriod({from: '2026-04-01'})).toBe('1 Apr 2026 to today');
});
