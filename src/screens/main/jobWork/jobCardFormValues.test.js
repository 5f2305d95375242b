import {toJobCardBody, toJobCardFormValues} from './jobCardFormValues';

test.each([
  ['outward', true, '12'],
  ['outward', false, null],
  ['inward', false, '12'],
])('an %s card with canViewCost %s sends the rate %s', (direction, canViewCost, expected) => {
  const values = {...toJobCardFormValues(), direction, rate_per_unit: '12'};

  expect(toJobCardBody(values, canViewCost).rate_per_unit).toBe(expected);
});
