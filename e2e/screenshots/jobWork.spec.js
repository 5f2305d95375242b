const {test} = require('../support/fixtures');

const openJobCards = async app => {
  await app.openTab('Production');
  await app.pressChip('Job cards');
};

test('outward job card', async ({app, signInToDemo, captureScreen}) => {
  await signInToDemo();
  await captureScreen('job-work-home', 'At job workers');
  await openJobCards(app);
  await captureScreen('job-work-list', 'To bill');
  await app.pressRow('Machining');
  await captureScreen('job-work-outward', 'Process cost');
  await app.pressRow(/Sent.*JW/);
  await captureScreen('job-work-challan', 'Share PDF');
  await app.pressButton('Close');
  await app.getText('Details').scrollIntoViewIfNeeded();
  await captureScreen('job-work-timeline', 'Job card opened');
  await app.pressButton('Send material');
  await captureScreen('job-work-send', 'Add item');
  await app.pressButton('Back');
  await app.pressButton('Record return');
  await captureScreen('job-work-return', 'Accepted');
  await app.pressButton('Back');
  await app.pressMenuAction('Send onward');
  await captureScreen('job-work-onward', 'Next job card');
  await app.pressButton('Back');
  await app.pressMenuAction('Enter bill');
  await captureScreen('job-work-bill', 'Submit bill');
  await app.pressButton('Back');
  await app.pressMenuAction('Repeat this job');
  await captureScreen('job-work-form', 'Save job card');
});

test('inward job card', async ({app, signInToDemo, captureScreen}) => {
  await signInToDemo();
  await openJobCards(app);
  await app.pressRow('Grinding');
  await captureScreen('job-work-inward', 'Margin');
});

test('job workers and reports', async ({app, signInToDemo, captureScreen}) => {
  await signInToDemo();
  await app.openScreen('JobWorkerList');
  await captureScreen('job-work-workers', 'Material held');
  await app.pressRow('Girnar CNC Works');
  await captureScreen('job-work-worker', '100%');
  await app.pressButton('Add rate');
  await captureScreen('job-work-rate', 'Save rate');
  await app.pressButton('Back');
  await app.pressRow('Material statement');
  await captureScreen('job-work-statement', 'Closing balance');
  await app.openScreen('Itc04');
  await captureScreen('job-work-itc04', 'Table 5B');
  await app.pressRow('Table 5A');
  await captureScreen('job-work-itc04-table', 'Bhadar Heat Treaters');
  await app.openScreen('ReturnLimitList');
  await captureScreen('job-work-limits', '12 months');
  await app.pressButton('New limit');
  await captureScreen('job-work-limit', 'Save limit');
  await app.openScreen('Report', {name: 'process-costs'});
  await captureScreen('job-work-costs', 'By process');
});

test('no job cards', async ({app, owner, captureScreen}) => {
  await app.signIn(owner.email);
  await openJobCards(app);
  await captureScreen('job-work-empty', 'No job cards yet');
});
