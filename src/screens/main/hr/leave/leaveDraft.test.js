import {buildLeaveDraft, findBalanceError, findDateError} from './leaveDraft';

const EMPLOYEE = {id: 'ravi', doj: '2025-04-01'};
const SCHEDULE = {getDayOffName: date => (date === '2027-01-10' ? 'Weekly off' : undefined)};

const buildDraft = (from, to) =>
  buildLeaveDraft({id: 'new', type: 'casual', day_part: 'first_half', from, to}, SCHEDULE);

test('a period of several days skips days off and is not a half day', () => {
  expect(buildDraft('2027-01-09', '2027-01-11')).toMatchObject({
    day_part: 'full',
    dates: ['2027-01-09', '2027-01-11'],
  });
});

test.each([
  ['pending', 'There is already a leave request for these days.'],
  ['rejected', undefined],
])('overlapping a %s request gives the error %s', (status, expectedError) => {
  const other = {id: 'old', employee_id: 'ravi', status, from: '2027-01-11', to: '2027-01-12'};

  expect(findDateError(buildDraft('2027-01-09', '2027-01-11'), EMPLOYEE, [other])).toBe(
    expectedError,
  );
});

test('more days than the balance is an error', () => {
  const balances = [{leaveType: {code: 'casual', name: 'Casual leave'}, remainingDays: 1.5}];

  expect(findBalanceError(buildDraft('2027-01-09', '2027-01-11'), balances)).toBe(
    'Casual leave has 1.5 days left.',
  );
});
