import {formatSeriesNumber} from './numberSeries';

test.each([
  ['INV', 418, 'INV/26-27/0418'],
  ['INV2', 100_000, 'INV2/2627/100000'],
])('prefix %s and sequence %d give %s', (prefix, sequence, expectedNumber) => {
  expect(formatSeriesNumber(prefix, 2026, sequence)).toBe(expectedNumber);
});
