import {suggestEmployeeCode, toEmployeeBody, toEmployeeFormValues} from './employeeFormValues';

test.each([
  [[], 'E-001'],
  [['E-009', 'E-019', 'GUARD'], 'E-020'],
  [['99'], '100'],
])('the code after %j is %s', (codes, expectedCode) => {
  expect(suggestEmployeeCode(codes.map(code => ({code})))).toBe(expectedCode);
});

test('a user without pay access sends no confidential field', () => {
  const body = toEmployeeBody(toEmployeeFormValues({code: 'E-001'}), false);

  expect(['pf', 'pan', 'user_id', 'pay'].filter(name => name in body)).toEqual([]);
});
