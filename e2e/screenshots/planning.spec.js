const {test} = require('../support/fixtures');

test('schedule and plan', async ({app, signInToDemo, captureScreen}) => {
  await signInToDemo('supervisor');
  await app.openTab('Production');
  await app.pressChip('Plan');
  await captureScreen('planning-plan', 'To make');
  await app.pressRow('Buy by');
  await captureScreen('planning-proposal', 'Needed for');
  await app.pressButton('Close');
  await app.pressRow('will arrive too late');
  await captureScreen('planning-late-supplies', /^Arrives/);
  await app.pressButton('Close');

  await app.pressChip('Schedule');
  await captureScreen('planning-schedule', 'CNC Lathe 1');
  await app.pressChip('Week');
  await captureScreen('planning-schedule-week', 'CNC Lathe 1');
  await app.pressButton('Auto-schedule');
  await captureScreen('planning-auto-schedule', 'Schedule now');
  await app.pressButton('Close');
  await app.pressRow('CNC Lathe 2');
  await captureScreen('planning-machine-jobs', 'Planned');
  await app.pressRow('Planned');
  await captureScreen('planning-job', 'Order finishes');
  await app.pressButton('Move to another machine');
  await app.selectOption('Machine', 'CNC Lathe 1');
  await captureScreen('planning-move', 'After the move');
});
