const {createEmployee, requestUnpaidLeave, signInAsEmployee} = require('../support/employees');
const {expect, test} = require('../support/fixtures');
const {takeSharedText} = require('../support/sharedFiles');

const createRun = owner => owner.post('/payroll-runs', {month: '2025-12'});

const createFinalisedRun = async owner =>
  owner.post(`/payroll-runs/${(await createRun(owner)).id}/finalise`);

const openRun = async (app, owner, run) => {
  await app.signIn(owner.email);
  await app.openScreen('PayrollRun', {runId: run.id});
};

/** Pays Ravi Patel, holds back Meena Joshi, and resolves to the run. */
const queuePartialPayment = async (app, owner) => {
  await createEmployee(owner);
  await createEmployee(owner, {code: 'E-002', name: 'Meena Joshi', basic: 20000});
  const run = await createFinalisedRun(owner);
  await openRun(app, owner, run);
  await app.setOffline(true);
  await app.pressButton('Record payment');
  await app.toggleSwitch('Hold back some salaries');
  await app.pressField('Hold back');
  await app.pressRow('Meena Joshi');
  await app.pressButton('Done');
  await app.submitForm('Save payment');
  return run;
};

test('acceptance check 11: a finalised payslip shows PF 1,800 and the run is locked', async ({
  app,
  owner,
}) => {
  await createEmployee(owner, {pf: true});
  await app.signIn((await owner.addUser('accountant')).email);
  await app.openTab('More');
  await app.pressButton('HR');
  await app.pressRow('Salaries, payslips, PF and ESI');
  await app.pressButton('New payroll');
  await app.pressButton('Calculate salaries');

  await app.pressButton('Finalise');
  await app.pressButton('Finalise and lock');

  await expect(app.getText(/^Locked/)).toBeVisible();
  await app.pressRow('Calculated');
  await app.pressRow('Ravi Patel');
  await expect(app.getLabelledValue('PF')).toContainText('₹1,800.00');
  await expect(app.getButton('Adjust')).toBeHidden();
  const [run] = await owner.listRecords('/payroll-runs');
  await expect(owner.post(`/payroll-runs/${run.id}/recalculate`)).rejects.toThrow('409');
});

test('leave approved from the exceptions makes the draft ask for recalculation', async ({
  app,
  owner,
}) => {
  const employee = await createEmployee(owner, {basic: 31000});
  await requestUnpaidLeave(owner, employee, '2025-12-02');
  await openRun(app, owner, await createRun(owner));
  await app.pressRow('Leave waiting for approval');
  await app.pressRow('Ravi Patel');
  await app.pressButton('Approve');
  await app.pressButton('Yes, approve');
  await app.pressButton('Back');
  await app.pressButton('Back');

  await app.pressButton('Recalculate');

  await expect(app.getLabelledValue('Net pay')).toContainText('₹29,800');
  await expect(app.getButton('Finalise')).toBeEnabled();
});

test('a manual TDS amount changes the net pay', async ({app, owner}) => {
  await createEmployee(owner);
  await openRun(app, owner, await createRun(owner));
  await app.pressRow('Calculated');
  await app.pressRow('Ravi Patel');
  await app.pressButton('Adjust');

  await app.fillField('TDS this month', '500');
  await app.pressButton('Save and recalculate');

  await expect(app.getLabelledValue('Net pay')).toContainText('₹14,300.00');
});

test('a payment made offline leaves out a held salary', async ({app, owner}) => {
  await queuePartialPayment(app, owner);
  await expect(app.getText('Paid ₹14,800 of ₹34,600')).toBeVisible();

  await app.setOffline(false);

  await owner.pollRecords('/payroll-runs').toMatchObject([{paid_amount: '14800.00'}]);
});

test('a queued payment marks only the payslips that it pays', async ({app, owner}) => {
  const run = await queuePartialPayment(app, owner);

  await app.openScreen('RunPayslips', {runId: run.id});

  await expect(app.getRow('Ravi Patel')).toContainText('Waiting to sync');
  await expect(app.getRow('Meena Joshi')).not.toContainText('Waiting to sync');
});

test('deposits that failed to load are listed after a retry', async ({app, owner, page}) => {
  await createEmployee(owner);
  await page.route('**/account-balances', route => route.abort());
  await openRun(app, owner, await createFinalisedRun(owner));
  await expect(app.getText('Balances need a connection.')).toBeVisible();
  await page.unroute('**/account-balances');

  await app.pressText('Try again');

  await expect(app.getText('Deposit PT')).toBeVisible();
});

test('the ECR is shared as a text file', async ({app, owner}) => {
  await createEmployee(owner, {pf: true, uan: '100000000001'});
  await openRun(app, owner, await createFinalisedRun(owner));

  await app.pressRow('PF ECR file');

  expect((await takeSharedText(app)).replaceAll('#~#', '|')).toBe(
    '100000000001|RAVI PATEL|15000|15000|15000|15000|1800|1250|550|0|0',
  );
});

test('an employee shares their payslip from Home while offline', async ({app, owner}) => {
  await signInAsEmployee(app, owner);
  await createFinalisedRun(owner);
  await app.pressButton('Payslips');
  await app.pressRow('December 2025');
  await app.setOffline(true);

  await app.pressButton('Share PDF');

  expect((await app.takeSharedFile()).html).toContain('₹14,800.00');
});

test('an advance is saved with its instalment', async ({app, owner}) => {
  await createEmployee(owner);
  await app.signIn(owner.email);
  await app.openScreen('EmployeeAdvanceList');
  await app.pressButton('Give advance');
  await app.pressRow('Ravi Patel');
  await app.fillField('Amount', '6,000');
  await app.fillField('Recover each month', '1500');

  await app.pressButton('Save advance');

  await expect(app.getRow('Ravi Patel')).toContainText('₹6,000 left');
  await owner.pollRecords('/employee-advances').toMatchObject([{instalment: '1500.00'}]);
});

test('revised PT slabs apply from their date', async ({app, owner}) => {
  await createEmployee(owner);
  await app.signIn(owner.email);
  await app.openScreen('PayrollRates');
  await app.pressChip('PT');
  await app.pressRow('Gujarat');
  await app.pressRow('Has the law changed?');
  await app.pickDate('In force from', '2025-12-01');
  await app.fillField('Tax', '250');

  await app.pressButton('Save rate');

  await owner
    .pollRecords('/payroll-rates')
    .toContainEqual(expect.objectContaining({effective_from: '2025-12-01'}));
  expect((await createRun(owner)).pt).toBe('250.00');
});
