const path = require('node:path');
const {ROOT_DIRECTORY} = require('../support/config');
const {test} = require('../support/fixtures');

test('employees', async ({app, signInToDemo, captureScreen}) => {
  await signInToDemo();
  await app.openTab('More');
  await captureScreen('hr-punch-card', /General shift/);
  await app.pressButton('HR');
  await captureScreen('hr-menu', 'Day sheet');
  await app.pressRow('People, joining and exit');
  await captureScreen('hr-employees', 'Arjun Solanki');
  await app.pressRow('Arjun Solanki');
  await captureScreen('hr-employee', 'Casual leave');
  await app.getText('Joined').scrollIntoViewIfNeeded();
  await captureScreen('hr-employee-details', 'Joined');
  await app.pressButton('Revise pay');
  await captureScreen('hr-pay-form', 'How pay is counted');
  await app.pressButton('Back');
  await app.pressMenuAction('Record exit');
  await captureScreen('hr-exit-form', 'Resigned');
  await app.openScreen('EmployeeForm');
  await captureScreen('hr-employee-form', 'Gender');
});

test('shifts and attendance', async ({app, signInToDemo, captureScreen}) => {
  await signInToDemo('supervisor');
  await app.openScreen('ShiftList');
  await captureScreen('hr-shifts', 'Night shift');
  await app.pressRow('Night shift');
  await captureScreen('hr-shift-form', 'Edit shift');
  await app.openScreen('Roster');
  await captureScreen('hr-roster', 'Arjun Solanki');
  await app.pressRow('Arjun Solanki');
  await captureScreen('hr-roster-form', 'Different weekly off');
  await app.openScreen('Corrections');
  await captureScreen('hr-corrections', 'Approve');
  await app.openScreen('DaySheet');
  await captureScreen('hr-day-sheet', 'Arjun Solanki');
  await app.pressButton('Previous day');
  await app.pressRow('Demo Employee');
  await captureScreen('hr-calendar', 'Mon');
  await app.pressButton(/this day/);
  await captureScreen('hr-attendance-form', 'Save attendance');
});

test('biometric import and register', async ({app, signInToDemo, captureScreen}) => {
  await signInToDemo();
  await app.openScreen('PunchImport');
  await captureScreen('hr-import', 'Choose file');
  await app.pickFile(
    'Choose file',
    path.join(ROOT_DIRECTORY, 'src/services/imports/fixtures/biometric/essl_daily_report.csv'),
  );
  await captureScreen('hr-import-preview', 'Import punches');
  await app.openScreen('UnmatchedDeviceIds');
  await captureScreen('hr-import-unmatched', 'Device ID 31');
  await app.openScreen('Report', {name: 'attendance-register'});
  await captureScreen('hr-register', 'Working days');
});

test('leave', async ({app, signInToDemo, captureScreen}) => {
  await signInToDemo();
  await app.openScreen('LeaveRequests');
  await captureScreen('hr-leave-requests', 'Approve');
  await app.openScreen('LeaveTypeList');
  await captureScreen('hr-leave-types', 'Earned leave');
  await app.pressRow('Earned leave');
  await captureScreen('hr-leave-type-form', 'Edit leave type');
  await app.openScreen('LeaveAdjustment');
  await captureScreen('hr-leave-adjustment', 'Sick leave');
});

test("an employee's own app", async ({app, signInToDemo, captureScreen}) => {
  await signInToDemo('employee');
  await captureScreen('hr-own-home', 'Casual leave');
  await app.pressButton('Calendar');
  await app.pressButton('Ask for a correction');
  await captureScreen('hr-own-correction-form', 'Send for approval');
  await app.openScreen('SelfService');
  await captureScreen('hr-own-work', 'Casual leave');
  await app.pressButton('See leave');
  await captureScreen('hr-own-leave', 'Earned leave');
  await app.pressButton('Apply for leave');
  await captureScreen('hr-own-leave-form', 'Earned leave');
});
