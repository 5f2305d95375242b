const {dragLeadOver} = require('../support/crm');
const {test} = require('../support/fixtures');

test('leads and follow-ups', async ({app, page, signInToDemo, captureScreen}) => {
  await signInToDemo('sales');
  await app.openScreen('Crm');
  await captureScreen('crm-menu', 'Open pipeline');
  await app.pressRow('Leads by stage');
  await captureScreen('crm-board', 'Chambal Trolleys');
  await dragLeadOver(app, 'Chambal Trolleys', app.getText('Lost'));
  await captureScreen('crm-board-drag', 'Drop it on a stage', /phone-390/);
  await page.mouse.up();
  await captureScreen('crm-board-lost', 'Mark as lost');
  await app.pressButton('Close');
  await app.pressButton('New lead');
  await app.fillField('Company or person', 'M/s Deccan Pumps Pvt. Ltd.');
  await captureScreen('crm-lead-form', /Possible duplicate/);
  await app.openScreen('FollowUpList');
  await app.topLayer.getByRole('radio', {name: 'Today'}).click();
  await captureScreen('crm-follow-ups', 'Sagar Tractors');
  await app.pressButton('Done');
  await captureScreen('crm-follow-up-done', 'Finish follow-up');
  await app.pressButton('Back');
  await app.pressRow('Sagar Tractors');
  await captureScreen('crm-lead-detail', 'Contacts');
  await app.getText('Lead added').scrollIntoViewIfNeeded();
  await captureScreen('crm-lead-timeline', 'Lead added');
  await app.pressRow('Customer · Rajkot');
  await app.pressRow('Relationship history');
  await captureScreen('crm-party-history', 'Activities');
});

test('targets and performance', async ({app, signInToDemo, captureScreen}) => {
  await signInToDemo();
  await app.openScreen('TargetList');
  await captureScreen('sales-targets', /%$/);
  await app.pressRow('Demo Salesperson');
  await captureScreen('sales-target-form', 'Set target');
  for (const [name, chartTitle, detailChartTitle] of [
    ['target-achievement', 'Highest sales', 'By month'],
    ['team-performance', 'Most won', 'By source'],
  ]) {
    await app.openScreen('Report', {name});
    await captureScreen(`sales-${name}`, chartTitle);
    await app.topLayer.getByRole('button').filter({hasText: 'Demo Salesperson'}).last().click();
    await captureScreen(`sales-${name}-detail`, detailChartTitle);
  }
});
