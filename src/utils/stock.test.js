import {toDecimal} from './decimal';
import {calculateStockAging, sortByBin} from './stock';

const LAYERS = [
  {qty_remaining: '10', received_at: '2026-08-01T04:00:00Z'},
  {qty_remaining: '5', received_at: '2026-12-08T04:00:00Z'},
];

const listBucketQuantities = totalQty =>
  calculateStockAging(LAYERS, toDecimal(totalQty), '2027-01-08').map(bucket =>
    bucket.qty.toNumber(),
  );

test('each layer falls in the bucket of its age', () => {
  expect(listBucketQuantities('15')).toEqual([0, 5, 0, 10]);
});

test('a pending receipt counts as new stock', () => {
  expect(listBucketQuantities('18')).toEqual([3, 5, 0, 10]);
});

test('a pending issue reduces the oldest stock', () => {
  expect(listBucketQuantities('9')).toEqual([0, 5, 0, 4]);
});

test('bins sort by their numbers, and rows without a bin come last', () => {
  const rows = ['', 'A-10', 'a-2'].map(binLabel => ({item: {name: 'Bearing'}, binLabel}));

  expect(sortByBin(rows).map(row => row.binLabel)).toEqual(['a-2', 'A-10', '']);
});
