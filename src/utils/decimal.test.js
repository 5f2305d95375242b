import {sumMoney} from './decimal';

test('sumMoney is exact where a floating-point sum is not', () => {
  const amounts = ['0.10', '0.20', '-1.15', '9999999999999.99', null, undefined];

  expect(sumMoney(amounts).toFixed()).toBe('9999999999999.14');
});
