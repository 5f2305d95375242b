const {createEmployee} = require('../support/employees');
const {test} = require('../support/fixtures');

test('pickers and scanners', async ({app, signInToDemo, captureScreen}) => {
  await signInToDemo();
  await app.pressButton('Invoice');
  await app.pressRow('Choose a customer');
  await captureScreen('sheet-party-picker', 'Deccan Pumps');
  await app.pressRow('Deccan Pumps');
  await app.pressButton('Add item');
  await captureScreen('sheet-item-picker', 'Bearing 6204 ZZ');
  await app.pressButton('Scan');
  await captureScreen('sheet-scanner', 'Point the camera at a code');
  await app.pressButton('Close');
  await app.pressButton('Scan');
  await app.scanBarcode('BO-6204');
  await captureScreen('sheet-line-scanner', 'Scan items');
  await app.pressButton('Done');
  await app.pressButton('Back');
  await captureScreen('dialog-discard', 'Discard');
});

test('branch and period sheets', async ({app, signInToDemo, captureScreen}) => {
  await signInToDemo();
  await app.pressField('Branch');
  await captureScreen('sheet-branch', 'Show figures for');
  await app.pressButton('Close');
  await app.openScreen('Report', {name: 'profit-loss'});
  await app.pressChip('Pick dates');
  await captureScreen('sheet-period', 'Apply');
});

test('warehouse sheets', async ({app, signInToDemo, captureScreen}) => {
  await signInToDemo('store_keeper');
  await app.openTab('Inventory');
  await app.pressRow('Bearing grease 500 g');
  await app.pressButton('Trace a batch');
  await captureScreen('sheet-batch-trace', 'Trace');
  await app.pressButton('Close');
  await app.pressButton('Back');
  await app.pressChip('Counts');
  await app.pressButton('New count');
  await captureScreen('sheet-count-location', 'Choose a location');
});

test('leave decisions', async ({app, signInToDemo, captureScreen}) => {
  await signInToDemo();
  await app.openScreen('LeaveRequests');
  await app.pressButton('Approve');
  await captureScreen('dialog-leave-approval', /takes 1 day of Casual leave/);
  await app.pressButton('Go back');
  await app.pressButton('Reject');
  await captureScreen('sheet-leave-rejection', 'The employee sees your reason.');
  await app.pressButton('Close');
  await app.openScreen('Corrections');
  await app.pressButton('Approve');
  await captureScreen('dialog-correction-approval', /become: 9:00\sam to 7:00\spm/);
});

test('attendance and pay sheets', async ({app, signInToDemo, captureScreen}) => {
  await signInToDemo();
  await app.openScreen('EmployeeList');
  await app.pressRow('Arjun Solanki');
  await app.pressRow(/From \d/);
  await captureScreen('sheet-pay-revision', /^Pay from/);
  await app.pressButton('Close');
  await app.openScreen('EmployeeAdvanceList');
  await app.pressButton('Give advance');
  await captureScreen('sheet-employee-picker', 'Bhavna Parmar');
  await app.pressButton('Close');
  await app.openScreen('PayrollList');
  await app.pressButton('New payroll');
  await captureScreen('sheet-new-payroll', 'Calculate salaries');
});

test('bulk attendance sheet', async ({app, owner, captureScreen}) => {
  await createEmployee(owner);
  await createEmployee(owner, {code: 'E-002', name: 'Meena Joshi'});
  await app.signIn(owner.email);
  await app.openScreen('DaySheet');
  await app.pressButton('Mark 2 remaining');
  await captureScreen('sheet-bulk-attendance', 'All present');
});

test('lead sheets', async ({app, owner, captureScreen}) => {
  await owner.createParty({name: 'Deccan Pumps'});
  const lead = await owner.post('/leads', {name: 'Deccan Pumps Pvt. Ltd.', value: 250000});
  await app.signIn(owner.email);
  await app.openScreen('LeadDetail', {leadId: lead.id});
  await app.pressMenuAction('Move to a stage');
  await captureScreen('sheet-lead-stage', 'Lost');
  await app.pressButton('Close');
  await app.pressMenuAction('Add as a customer');
  await captureScreen('sheet-similar-parties', 'Is it one of these parties?');
});

test('challan value sheet', async ({app, owner, captureScreen}) => {
  const item = await owner.createItem({name: 'Grey cloth'});
  const customer = await owner.createParty();
  const card = await owner.post('/job-cards', {
    direction: 'inward',
    customer_id: customer.id,
    process: 'Dyeing',
  });
  const lines = [{item_id: item.id, qty: 100}];
  await owner.post(`/job-cards/${card.id}/record-material`, {lines});
  await owner.post(`/job-cards/${card.id}/record-return`, {lines});
  await app.signIn(owner.email);
  await app.openScreen('JobCardDetail', {jobCardId: card.id});
  await app.pressRow('JW/');
  await app.pressButton('Add value');
  await captureScreen('sheet-challan-value', 'Value of the goods');
});
