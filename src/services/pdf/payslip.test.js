import {buildPayslipPdf} from './payslip';

const buildPdf = overrides =>
  buildPayslipPdf({
    company: {name: 'Test Engineering', state_code: '24'},
    payslip: {
      status: 'finalised',
      month: '2026-12',
      employee_name: 'Meena Joshi',
      employee_code: 'E-001',
      doj: '2026-12-17',
      month_days: 31,
      paid_days: '15.000',
      unpaid_days: '0.000',
      earnings: [{name: 'Basic', amount: '15000.00'}],
      gross: '15000.00',
      pf: '720.00',
      pt: '200.00',
      net: '14080.00',
      ...overrides,
    },
  });

test.each(['15 of 31', '₹720.00', '₹920.00', '₹14,080.00'])('the payslip shows %s', expected => {
  expect(buildPdf().html).toContain(expected);
});

test('a draft is titled as a draft', () => {
  expect(buildPdf({status: 'draft'}).fileName).toBe('Draft payslip E-001 December 2026');
});

test('a component name is escaped', () => {
  expect(buildPdf({earnings: [{name: '<i>Bonus', amount: '1'}]}).html).toContain('&lt;i&gt;Bonus');
});
