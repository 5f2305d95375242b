import {getRunStageIndex, listUnpaidPayslips} from './payroll';

test('listUnpaidPayslips skips paid and zero payslips, and ignores a reversed payment', () => {
  const payslips = [
    {employee_id: 'paid', net: '100.00'},
    {employee_id: 'reversed', net: '200.00'},
    {employee_id: 'zero', net: '0.00'},
  ];
  const payments = [
    {status: 'posted', employee_ids: ['paid']},
    {status: 'reversed', employee_ids: ['reversed']},
  ];

  expect(listUnpaidPayslips(payslips, payments)).toEqual([
    {employee_id: 'reversed', net: '200.00'},
  ]);
});

test.each([
  ['draft', '0.00', 0],
  ['finalised', '999.99', 1],
  ['finalised', '1000.00', 2],
])('a %s run with %s of 1000 paid is at stage %i', (status, paid_amount, expected) => {
  expect(getRunStageIndex({status, paid_amount, net: '1000.00'})).toBe(expected);
});
