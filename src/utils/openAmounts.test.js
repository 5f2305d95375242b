import {toDecimal} from './decimal';
import {planAllocations} from './openAmounts';

const TARGETS = [
  {id: 'older', outstanding: toDecimal(300)},
  {id: 'newer', outstanding: toDecimal(1000)},
];

const planAmounts = (availableAmount, allocation_mode, allocations = []) =>
  planAllocations(toDecimal(availableAmount), TARGETS, {allocation_mode, allocations}).map(
    ({target, amount}) => [target.id, amount.toFixed()],
  );

test('oldest first settles each target in full before the next', () => {
  expect(planAmounts('500.50', 'oldest_first')).toEqual([
    ['older', '300'],
    ['newer', '200.5'],
  ]);
});

test('oldest first allocates no more than is outstanding', () => {
  expect(planAmounts(2000, 'oldest_first')).toEqual([
    ['older', '300'],
    ['newer', '1000'],
  ]);
});

test('an advance allocates nothing, even with chosen targets', () => {
  expect(planAmounts(500, 'advance', [{target_id: 'older', amount: ''}])).toEqual([]);
});

test('a chosen target with no amount takes what the typed amounts leave', () => {
  const allocations = [
    {target_id: 'older', amount: ''},
    {target_id: 'newer', amount: '450'},
  ];

  expect(planAmounts(500, 'manual', allocations)).toEqual([
    ['newer', '450'],
    ['older', '50'],
  ]);
});
