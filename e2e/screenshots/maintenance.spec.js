const {test} = require('../support/fixtures');

test('maintenance and holidays', async ({app, signInToDemo, captureScreen}) => {
  await signInToDemo('supervisor');
  await app.openTab('Production');
  await app.pressChip('Maintenance');
  await captureScreen('maintenance-schedule', 'Next 7 days');
  await app.pressRow('Change the coolant');
  await captureScreen('maintenance-task', 'Repeats');
  await app.pressButton('Mark done');
  await captureScreen('maintenance-done', 'Done on');
  await app.openScreen('MaintenanceTaskForm');
  await captureScreen('maintenance-task-form', 'Repeat every');
  await app.openScreen('HolidayList');
  await captureScreen('holidays-list', 'Republic Day');
  await app.pressRow('Republic Day');
  await captureScreen('holidays-form', 'Edit holiday');
});

test('machines', async ({app, signInToDemo, captureScreen}) => {
  const supervisor = await signInToDemo('supervisor');
  const [openBreakdown] = await supervisor.listRecords('/breakdowns');
  await app.openTab('Production');
  await app.pressChip('Machines');
  await captureScreen('machines-list', 'Assembly Bench');
  await app.pressRow('CNC Lathe 2');
  await captureScreen('machines-detail', 'Working time');
  await app.pressButton('Report breakdown');
  await captureScreen('machines-breakdown', 'What went wrong');
  await app.pressButton('Back');
  await app.pressButton('See all');
  await captureScreen('machines-history', 'Machine history');
  await app.pressButton('Back');
  await app.pressMenuAction('Edit machine');
  await captureScreen('machines-form', 'Working days');
  await app.openScreen('RepairForm', {breakdownId: openBreakdown.id});
  await captureScreen('machines-repair', 'What was done');
});
