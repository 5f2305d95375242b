import {buildChartScale} from './chartScale';

test.each([
  ['only zeros', [0, 0], [0, 1]],
  ['one point', [870], [0, 500, 1000]],
  ['only negative values', [-30, -5], [-30, -20, -10, 0]],
  ['mixed signs in crores', [-1.2e7, 4.1e7], [-2e7, 0, 2e7, 4e7, 6e7]],
])('round ticks cover %s', (_, values, expectedTicks) => {
  expect(buildChartScale(values, 100).ticks).toEqual(expectedTicks);
});

test('offsets run from the highest tick down to the lowest', () => {
  const {getOffset} = buildChartScale([-10, 30], 100);

  expect([30, 0, -10].map(getOffset)).toEqual([0, 75, 100]);
});
