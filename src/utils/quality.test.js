import {
  describeInspectionResult,
  evaluateMeasurement,
  formatLimits,
  getUninspectedLineQty,
} from './quality';

const DIAMETER = {min_value: '31.95', max_value: '32.05', unit: 'mm'};

test.each([
  ['31.9499', 'fail'],
  ['31.95', 'pass'],
  ['32.05', 'pass'],
  ['32.0501', 'fail'],
  ['0', 'fail'],
  ['', undefined],
])('a diameter of "%s" gives %s', (measured_value, expectedResult) => {
  expect(evaluateMeasurement({...DIAMETER, measured_value})).toBe(expectedResult);
});

test('zero is a limit', () => {
  expect(evaluateMeasurement({min_value: '0', max_value: '', measured_value: '-0.1'})).toBe('fail');
});

test.each([
  [DIAMETER, '31.95 to 32.05 mm'],
  [{min_value: '40', max_value: null, unit: 'HRC'}, 'At least 40 HRC'],
  [{min_value: null, max_value: '0', unit: ''}, 'At most 0'],
])('the limits %j read "%s"', (parameter, expectedText) => {
  expect(formatLimits(parameter)).toBe(expectedText);
});

test.each([
  ['10', '0', true, 'Passed'],
  ['10', '0', false, 'Deviation'],
  ['8', '2.000', false, '2 rejected'],
  ['0', '10', false, 'All rejected'],
  ['0', '0', false, 'Failed'],
])(
  '%s accepted and %s rejected with pass=%s is "%s"',
  (accepted_qty, rejected_qty, pass, expectedLabel) => {
    expect(describeInspectionResult({accepted_qty, rejected_qty, params: [{pass}]}).label).toBe(
      expectedLabel,
    );
  },
);

test('only inspections of a line reduce its uninspected quantity', () => {
  const inspections = [
    {ref_line_id: 'a', accepted_qty: '55', rejected_qty: '5'},
    {ref_line_id: 'b', accepted_qty: '7', rejected_qty: '0'},
  ];

  expect(getUninspectedLineQty({id: 'a', base_qty: '100'}, inspections).toFixed()).toBe('40');
});
