const {expect, test} = require('../support/fixtures');

test('a machine and its task are added offline', async ({app, owner}) => {
  await app.signIn(owner.email);
  await app.setOffline(true);
  await app.openTab('Production');
  await app.pressChip('Maintenance');

  await app.pressButton('New machine');
  await app.fillField('Name', 'Power press');
  await app.getCheckbox(/^Wed/).click();
  await app.pressButton('Save machine');
  await app.pressButton('Add task');
  await app.fillField('Task', 'Change the oil');
  await app.pressButton('Save task');
  await expect(app.getRow('Change the oil')).toContainText('Due today');
  await app.setOffline(false);

  await owner.pollRecords('/maintenance-tasks').toMatchObject([{interval_days: 30}]);
  expect(await owner.listRecords('/machines')).toMatchObject([{working_weekdays: [1, 2, 4, 5, 6]}]);
});

test('an overdue task is marked done from Home', async ({app, owner}) => {
  const machine = await owner.createMachine();
  await owner.post('/maintenance-tasks', {
    machine_id: machine.id,
    title: 'Change the oil',
    interval_days: 30,
    next_due: '2025-01-01',
  });
  await app.signIn(owner.email);

  await app.pressRow('Change the oil');
  await app.pressButton('Mark done');
  await app.fillField('Notes', '5 litres');
  await app.pressButton('Save');

  await owner.pollRecords('/maintenance-logs').toMatchObject([{notes: '5 litres'}]);
  await app.pressButton('Back');
  await expect(app.getText('Needs you')).toBeVisible();
  await expect(app.getRow('Change the oil')).toBeHidden();
});

test('a repaired breakdown shows its downtime', async ({app, owner}) => {
  const machine = await owner.createMachine();
  await app.signIn(owner.email);
  await app.openScreen('MachineDetail', {machineId: machine.id});

  await app.pressButton('Report breakdown');
  await app.fillField('What went wrong', 'Belt snapped');
  await app.pickDate('Stopped on', '2025-01-06');
  await app.pickDate('Stopped at', '10:00');
  await app.pressButton('Save');
  await app.pressButton('Mark repaired');
  await app.pickDate('Repaired on', '2025-01-06');
  await app.pickDate('Repaired at', '12:30');
  await app.pressButton('Save');

  await expect(app.getText('2 h 30 min')).toBeVisible();
  await owner.pollRecords('/breakdowns').toMatchObject([{downtime_minutes: 150}]);
});
