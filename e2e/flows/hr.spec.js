const {createEmployee, requestUnpaidLeave, signInAsEmployee} = require('../support/employees');
const {expect, test} = require('../support/fixtures');

test('an employee added offline can be marked before syncing', async ({app, owner}) => {
  await app.signIn(owner.email);
  await app.setOffline(true);
  await app.openTab('More');
  await app.pressButton('HR');
  await app.pressRow('People, joining and exit');
  await app.pressButton('New employee');
  await app.fillField('Name', 'Meena Joshi');
  await app.fillField('Basic', '12,400');
  await app.pressButton('Add an allowance');
  await app.fillField('Allowance', 'HRA');
  await app.fillField('Amount a month', '18600');
  await app.pressRow('Shift, weekly off');
  await app.getCheckbox('Sun').uncheck();
  await app.pressButton('Save employee');
  await expect(app.getText('₹31,000 a month')).toBeVisible();
  await app.openScreen('DaySheet');
  await app.pressButton('Mark Meena Joshi present');

  await app.setOffline(false);

  await owner.pollRecords('/attendance').toMatchObject([{status: 'present'}]);
  expect(await owner.listRecords('/employees')).toMatchObject([{basic: '12400.00'}]);
});

test('punches made offline reach the server as one day', async ({app, owner}) => {
  await signInAsEmployee(app, owner);
  await app.setOffline(true);
  await app.pressButton('Punch in');
  await expect(app.getText(/^In since/)).toBeVisible();
  await app.pressButton('Punch out');
  await expect(app.getText(/^Out at/)).toBeVisible();

  await app.setOffline(false);

  await owner
    .pollRecords('/attendance')
    .toMatchObject([{source: 'phone', out_time: expect.any(String)}]);
});

test("approved leave reaches the employee's balance and attendance", async ({
  app,
  secondApp,
  owner,
}) => {
  await signInAsEmployee(app, owner);
  await app.pressButton('Take leave');
  await app.pressChip('First half');
  await app.pressButton('Send for approval');
  await secondApp.signIn(owner.email);

  await secondApp.pressRow('Approve leave for Ravi Patel');
  await secondApp.pressButton('Approve');
  await secondApp.pressButton('Yes, approve');

  await owner.pollRecords('/attendance').toMatchObject([{status: 'half', is_leave_paid: true}]);
  await expect(app.getLabelledValue('Casual leave')).toContainText('6.5 of 7');
});

test('an approved correction sets the times of the day', async ({app, secondApp, owner}) => {
  await signInAsEmployee(app, owner);
  await app.pressButton('Calendar');
  await app.pressButton('Previous month');
  await app.pressButton('Ask for a correction');
  await app.pickDate('In', '09:05');
  await app.pickDate('Out', '19:05');
  await app.fillField('Reason', 'The device was off');
  await app.pressButton('Send for approval');
  await secondApp.signIn(owner.email);

  await secondApp.pressRow('Correct attendance for Ravi Patel');
  await secondApp.pressButton('Approve');
  await secondApp.pressButton('Yes, approve');

  await expect(app.getLabelledValue('Overtime')).toContainText('1 h');
});

test('a supervisor marks one absence and the rest present', async ({app, owner}) => {
  await createEmployee(owner);
  await createEmployee(owner, {code: 'E-002', name: 'Meena Joshi'});
  await app.signIn((await owner.addUser('supervisor')).email);
  await app.openScreen('DaySheet');

  await app.pressButton('Mark Ravi Patel absent');
  await app.pressButton('Mark 1 remaining');
  await app.pressButton('All present');

  await owner.pollRecords('/attendance').toHaveLength(2);
  await expect(app.getRow('Ravi Patel')).toContainText('Absent');
  await expect(app.getRow('Meena Joshi')).toContainText('Present');
});

test('a new night shift is assigned in the roster', async ({app, owner}) => {
  await createEmployee(owner);
  await app.signIn(owner.email);
  await app.openScreen('ShiftForm');
  await app.fillField('Name', 'Night');
  await app.pickDate('Starts', '22:00');
  await app.pickDate('Ends', '06:00');
  await app.submitForm('Save shift');
  await app.expectSyncStatus('Synced');

  await app.openScreen('Roster');
  await app.pressButton('Assign shift');
  await app.pressField('Employees');
  await app.pressButton('Choose all');
  await app.pressButton('Done');
  await app.selectOption('Shift', 'Night · 10 pm to 6 am');
  await app.pressButton('Save roster');

  await expect(app.getRow('Ravi Patel')).toContainText('10 pm');
  await owner.pollRecords('/roster-entries').toHaveLength(1);
});

test('a queued roster change is marked only in its own week', async ({app, owner}) => {
  await createEmployee(owner);
  await app.signIn(owner.email);
  await app.setOffline(true);
  await app.openScreen('Roster');

  await app.pressRow('Ravi Patel');
  await app.getField('Shift').selectOption({index: 1});
  await app.submitForm('Save roster');

  await expect(app.getRow('Ravi Patel')).toContainText('Waiting to sync');
  await app.pressButton('Next week');
  await expect(app.getRow('Ravi Patel')).not.toContainText('Waiting to sync');
});

test('leave is approved from the Approvals inbox', async ({app, owner}) => {
  const employee = await createEmployee(owner);
  await requestUnpaidLeave(owner, employee, '2025-12-02');
  await app.signIn((await owner.addUser('supervisor')).email);
  await app.openTab('More');
  await app.pressRow('Orders and leave');

  await app.pressButton('Approve');
  await app.pressButton('Yes, approve');

  await expect(app.getText('Nothing to approve')).toBeVisible();
  await owner.pollRecords('/attendance').toMatchObject([{status: 'leave'}]);
});
