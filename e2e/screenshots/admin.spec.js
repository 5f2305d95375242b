const {test} = require('../support/fixtures');

test('sign-in', async ({app, captureScreen}) => {
  await app.launchApp();
  await app.fillField('Phone or e-mail', '98250 00000');
  await captureScreen('auth-sign-in', 'Get a one-time code');
  for (const [buttonName, name, expectedText] of [
    ['Get a one-time code', 'auth-code', 'Enter your code'],
    ['Forgot your password?', 'auth-reset', 'Send code'],
    ['Join your company', 'auth-join', 'Join'],
    ['Set up your company', 'auth-registration', 'Create your account'],
    ['Change server', 'auth-server', 'Connect'],
  ]) {
    await app.pressButton(buttonName);
    await captureScreen(name, expectedText);
    await app.pressButton('Back');
  }
});

test('my account and companies', async ({app, signInToDemo, captureScreen}) => {
  await signInToDemo();
  await app.openScreen('PasswordChange');
  await captureScreen('auth-password', 'Save password');
  await app.openScreen('MyAccount');
  await captureScreen('auth-my-account', 'Switch or add company');
  await app.pressRow('Switch or add company');
  await captureScreen('auth-company-picker', 'Choose a company');
  await app.pressButton('Join with an invitation code');
  await captureScreen('auth-invitation', 'Join a company');
  await app.pressButton('Back');
  await app.pressButton('Set up a company');
  await app.pressChip('LIFO');
  await captureScreen('auth-company-setup', /do not accept LIFO/);
});

test('users and roles', async ({app, signInToDemo, captureScreen}) => {
  await signInToDemo();
  await app.openScreen('UserList');
  await captureScreen('admin-users', 'Demo Auditor');
  await app.pressRow('Demo Auditor');
  await captureScreen('admin-user', 'Get invitation code');
  await app.pressButton('Get invitation code');
  await captureScreen('admin-user-code', 'Invitation code');
  await app.pressButton('Close');
  await app.pressButton('Edit user');
  await captureScreen('admin-user-form', 'Save user');
  await app.openScreen('RoleList');
  await captureScreen('admin-roles', 'Store keeper');
  await app.pressRow('Store keeper');
  await captureScreen('admin-role', 'See items');
  await app.pressButton('Edit permissions');
  await app.getText('Stock').click();
  await app.getText('Allow all').scrollIntoViewIfNeeded();
  await captureScreen('admin-role-form', 'See items');
});

test('company settings', async ({app, signInToDemo, captureScreen}) => {
  await signInToDemo();
  for (const [screen, name, expectedText] of [
    ['Admin', 'admin-menu', 'Company profile'],
    ['CompanyProfile', 'admin-company', 'Choose logo'],
    ['TaxSettings', 'admin-tax', 'GST registration'],
    ['CompanyQr', 'admin-qr', 'Scan this code'],
    ['BranchForm', 'admin-branch-form', 'Save branch'],
    ['BranchList', 'admin-branches', 'Pune godown'],
  ]) {
    await app.openScreen(screen);
    await captureScreen(name, expectedText);
  }
  await app.pressRow('Pune godown');
  await captureScreen('admin-location-form', 'Save location');
  await app.openScreen('NumberSeriesList');
  await captureScreen('admin-series', /^Next: /);
  await app.pressRow('Next: ');
  await captureScreen('admin-series-form', 'The next number');
});

test('audit log', async ({app, signInToDemo, captureScreen}) => {
  await signInToDemo();
  await app.openScreen('AuditLog');
  await captureScreen('admin-audit', / (added|changed)\s· /);
  await app.pressButton('Filter');
  await app.selectOption('Kind of record', 'Role');
  await captureScreen('admin-audit-filter', 'Apply');
  await app.pressButton('Apply');
  await app.pressRow('Role changed');
  await captureScreen('admin-audit-entry', 'Before');
});
