import {toDecimal} from './decimal';
import {scaleRate} from './units';

test.each([
  ['49.1667', '12', '590'],
  ['6.9444', '144', '1000'],
  ['8.2917', '12', '99.5'],
  ['0.1234', '12', '1.4808'],
  ['0.1234', '1', '0.1234'],
  ['0.01', '1001', '10.01'],
])('a rate of %s scales by %s to %s', (baseRate, unitRatio, expectedRate) => {
  expect(scaleRate(toDecimal(baseRate), unitRatio).toFixed()).toBe(expectedRate);
});
