import {formatTime, getBusinessDate} from './dates';

test('the business date changes at midnight in India', () => {
  expect(['2027-03-31T18:29:59Z', '2027-03-31T18:30:00Z'].map(getBusinessDate)).toEqual([
    '2027-03-31',
    '2027-04-01',
  ]);
});

test('times are shown in Indian time', () => {
  expect(formatTime('2027-01-08T05:12:00.123456Z')).toBe('10:42\u00a0am');
});
