import {buildStageColumns, createFollowUpClassifier, listBoardLeads} from './leads';

const buildLead = (id, fields) => ({
  id,
  stage: 'new',
  value: '0.10',
  created_at: '2027-01-01T00:00:00Z',
  ...fields,
});

test.each([
  ['2027-01-07T18:29:59Z', 'overdue'],
  ['2027-01-07T18:30:00Z', 'today'],
  ['2027-01-08T18:29:59.999Z', 'today'],
  ['2027-01-08T18:30:00.000Z', 'upcoming'],
])('a follow-up at %s is %s on the business date 2027-01-08', (next_follow_up, expected) => {
  expect(createFollowUpClassifier('2027-01-08')({next_follow_up})).toBe(expected);
});

test('each stage has its own count and exact total', () => {
  const leads = [buildLead('a'), buildLead('b', {value: '0.20'}), buildLead('c', {stage: 'won'})];

  const figures = buildStageColumns(leads).map(column => [
    column.leads.length,
    column.total.toFixed(),
  ]);

  expect(figures).toEqual([
    [2, '0.3'],
    [0, '0'],
    [0, '0'],
    [1, '0.1'],
    [0, '0'],
  ]);
});

test('a column starts with the earliest follow-up, and ends with the oldest lead without one', () => {
  const [column] = buildStageColumns([
    buildLead('old'),
    buildLead('later', {next_follow_up: '2027-02-01T00:00:00Z'}),
    buildLead('new', {created_at: '2027-01-05T00:00:00Z'}),
    buildLead('earlier', {next_follow_up: '2027-01-09T00:00:00Z'}),
  ]);

  expect(column.leads.map(({id}) => id)).toEqual(['earlier', 'later', 'new', 'old']);
});

test('the board leaves out a lead that closed more than 90 days ago', () => {
  const leads = [
    buildLead('open'),
    buildLead('day 90', {closed_at: '2026-10-09T18:30:00Z'}),
    buildLead('day 91', {closed_at: '2026-10-09T18:29:00Z'}),
  ];

  expect(listBoardLeads(leads, '2027-01-08').map(({id}) => id)).toEqual(['open', 'day 90']);
});
