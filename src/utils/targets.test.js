import {buildTargetRows, getTargetPeriod} from './targets';

test.each([
  [1, '2027-02-01', '2027-02-28'],
  [3, '2027-01-01', '2027-03-31'],
  [12, '2026-04-01', '2027-03-31'],
])('a period of %i months follows the financial year', (monthCount, startDate, endDate) => {
  expect(getTargetPeriod('2027-02-10', monthCount, '2025-04-01')).toMatchObject({
    startDate,
    endDate,
  });
});

test("a row sums its user's targets of the period's months", () => {
  const [row] = buildTargetRows({
    users: [{id: 'a', name: 'A'}],
    targets: [
      {user_id: 'a', period: '2026-12', amount: '1'},
      {user_id: 'a', period: '2027-01', amount: '10'},
      {user_id: 'a', period: '2027-02', amount: '100'},
      {user_id: 'b', period: '2027-01', amount: '1000'},
    ],
    achievements: [{user_id: 'a', amount: '55.50'}],
    months: ['2027-01', '2027-02'],
  });

  expect(row.target.toFixed()).toBe('110');
  expect(row.achieved.toFixed()).toBe('55.5');
});
