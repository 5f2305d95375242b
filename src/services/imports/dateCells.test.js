import {detectDateOrder, findDate, parseTime} from './dateCells';

test.each([
  '03/12/2026',
  '3-12-26',
  '03.12.2026',
  '2026-12-03',
  '2026-12-03T08:58:04',
  '20261203',
  '03122026',
  '3 Dec 2026',
  '03-DEC-26',
  '03Dec2026',
  'Dec 03 2026',
  'Thursday, December 3rd, 2026',
  '03-12-2026 2:20:00 PM',
  '46359',
])('%s is 3 December 2026', text => {
  expect(findDate(text)).toBe('2026-12-03');
});

test.each(['', '31/11/2026', '29/02/2027', '3 Dez 2026', '03/12', '250000.00', '1/2/202'])(
  '"%s" is not a date',
  text => {
    expect(findDate(text)).toBeNull();
  },
);

test.each([
  ['8:58', '08:58:00'],
  ['12:05 am', '00:05:00'],
  ['12:05 PM', '12:05:00'],
  ['6.30 p.m.', '18:30:00'],
  ['01/12/2026 21:55:10', '21:55:10'],
  ['46359.75', '18:00:00'],
])('the time of %s is %s', (text, expected) => {
  expect(parseTime(text)).toBe(expected);
});

test.each(['24:00', '9:60', '13:00 pm', '01/12/2026'])('%s is not a time', text => {
  expect(() => parseTime(text)).toThrow(`"${text}" is not a time.`);
});

test.each([
  [['01/12/2026', '18/12/2026'], 'day_first', false],
  [['12/01/2026', '12/18/2026', '12/31/2026'], 'month_first', false],
  [['01/12/2026', '03/12/2026'], 'day_first', true],
  [['01/12/2026', '03/21/2026'], 'day_first', true],
  [['2026-12-01', '3 Dec 2026'], 'day_first', false],
])('the order of %j is %s', (texts, dateOrder, isAmbiguous) => {
  expect(detectDateOrder(texts)).toEqual({dateOrder, isAmbiguous});
});
