import {searchByName} from './search';

const RECORDS = ['Bearing 6204', 'Bearing 6305', 'Bolt M6'].map(name => ({name}));

const listMatches = query => searchByName(RECORDS, query).map(record => record.name);

test('every word must match, in any order and case', () => {
  expect(listMatches(' 62  BEAR')).toEqual(['Bearing 6204']);
});

test('a record with the words in sequence comes first', () => {
  const records = [{name: '13 mm flange'}, {name: 'Flange 13'}];

  expect(searchByName(records, 'flange 13')).toEqual([records[1], records[0]]);
});

test('matches follow a query that grows, shrinks and changes', () => {
  const matchCounts = ['b', 'be', 'be 63', 'be', 'bo', ''].map(query => listMatches(query).length);

  expect(matchCounts).toEqual([3, 2, 1, 2, 1, 3]);
});

test('a key that changes no match returns the same array', () => {
  expect(searchByName(RECORDS, 'bea')).toBe(searchByName(RECORDS, 'bear'));
});

test('a search finds records that a partial index has not reached', () => {
  const records = [...RECORDS];
  searchByName.extendIndex(records, 1);

  expect(searchByName(records, 'bolt')).toEqual([RECORDS[2]]);
});
