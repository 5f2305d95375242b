const {test} = require('../support/fixtures');

test('payroll runs', async ({app, signInToDemo, captureScreen}) => {
  const accountant = await signInToDemo('accountant');
  const [, paidRun] = await accountant.listRecords('/payroll-runs');
  await app.openScreen('PayrollList');
  await captureScreen('payroll-list', 'Paid');
  await app.pressRow('Draft');
  await captureScreen('payroll-draft', 'TDS is an estimate');
  await app.pressRow('TDS is an estimate');
  await captureScreen('payroll-exceptions', 'Demo Owner');
  await app.pressButton('Back');
  await app.pressRow('Calculated');
  await captureScreen('payroll-payslips', 'Arjun Solanki');
  await app.pressRow('Chetan Rathod');
  await captureScreen('payroll-payslip', 'Earnings');
  await app.pressButton('Adjust');
  await captureScreen('payroll-adjustment', 'Save and recalculate');
  await app.openScreen('PayrollRun', {runId: paidRun.id});
  await captureScreen('payroll-paid', 'Bank transfer sheet');
  await app.pressRow(/\d+ salaries/);
  await captureScreen('payroll-payment', 'Paid from');
  await app.openScreen('SalaryPaymentForm', {runId: paidRun.id});
  await captureScreen('payroll-payment-form', 'Everyone is paid');
  await app.openScreen('Report', {name: 'salary-register'});
  await captureScreen('payroll-register', 'Gross pay by department');
});

test('advances, rates and finalising', async ({app, signInToDemo, captureScreen}) => {
  await signInToDemo('accountant');
  await app.openScreen('EmployeeAdvanceList');
  await captureScreen('payroll-advances', 'Chetan Rathod');
  await app.pressButton('Give advance');
  await app.pressRow('Chetan Rathod');
  await captureScreen('payroll-advance-form', 'Save advance');
  await app.pressButton('Back');
  await app.pressRow('Demo Employee');
  await captureScreen('payroll-advance', 'Each month');
  await app.openScreen('PayrollRates');
  await captureScreen('payroll-rates', 'Replaced');
  await app.pressChip('PT');
  await app.pressRow('Karnataka');
  await captureScreen('payroll-rate-form', 'Save rate');
  await app.openScreen('PayrollList');
  await app.pressRow('Draft');
  await app.pressButton('Finalise');
  await captureScreen('payroll-finalise', 'Finalise and lock');
});

test('own payslip', async ({app, signInToDemo, captureScreen}) => {
  await signInToDemo('employee');
  await app.getText('Goals and reviews').scrollIntoViewIfNeeded();
  await captureScreen('payroll-employee-home', 'All payslips');
});

test('performance', async ({app, signInToDemo, captureScreen}) => {
  await signInToDemo();
  await app.openScreen('TeamPerformance');
  await captureScreen('performance-team', 'Arjun Solanki');
  await app.pressRow('Demo Supervisor');
  await captureScreen('performance-employee', 'On machines');
  await app.pressRow('Keep rejection low');
  await captureScreen('performance-goal-form', 'Measured by');
  await app.pressButton('Back');
  await app.pressButton('New review');
  await captureScreen('performance-review-form', 'On machines');
  await app.pressButton('Back');
  await app.pressRow(/\d{4} to /);
  await captureScreen('performance-review', 'On machines');
});
