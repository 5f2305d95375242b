const {generateEmail} = require('../support/CompanyApi');
const {issueServiceInvoice} = require('../support/documents');
const {expect, test} = require('../support/fixtures');
const {listSentMessages} = require('../support/messages');

const runReminderPass = api => api.post(`/dev/reminder-passes?company_id=${api.companyId}`);

const createUnpaidInvoice = async (api, email_opt_in) => {
  const party = await api.createParty({email: generateEmail(), email_opt_in});
  const invoice = await issueServiceInvoice(api, party, 1000, 18);
  return {party, invoice};
};

const listLocalNotifications = page =>
  page.evaluate(() => window.dhuriPreview.notificationCenter.scheduled);

test('a reminder requested offline is sent once after reconnecting', async ({app, owner}) => {
  const {party, invoice} = await createUnpaidInvoice(owner, true);
  await app.signIn(owner.email);
  await app.setOffline(true);
  await app.openScreen('DocumentDetail', {documentId: invoice.id});

  await app.pressMenuAction('Remind now');
  await app.submitForm('Send reminder');
  await app.openScreen('PartyHistory', {partyId: party.id});
  await expect(app.getRow('Payment reminder')).toContainText('Waiting');
  await app.setOffline(false);
  await owner.pollRecords('/outbox-messages').toHaveLength(1);
  await runReminderPass(owner);

  await expect(app.getRow('Payment reminder')).toContainText('Sent');
  expect(await listSentMessages(party.email)).toMatchObject([
    {subject: 'Payment reminder from Test Engineering: ₹1,180.00'},
  ]);
});

test('a party that has not agreed cannot be reminded', async ({app, owner}) => {
  const {party} = await createUnpaidInvoice(owner, false);
  await app.signIn(owner.email);
  await app.openScreen('PartyDetail', {partyId: party.id});

  await app.pressMenuAction('Remind now');

  await expect(app.getText('Reminders are off for this party')).toBeVisible();
  await expect(app.getButton('Send reminder')).toBeHidden();
});

test('a rule refuses an unknown placeholder, then saves its days and text', async ({
  app,
  owner,
}) => {
  await app.signIn(owner.email);
  await app.openScreen('Admin');
  await app.pressRow('Notification rules');
  await app.pressRow('Payment reminders');

  await app.fillField('Days after due', '10, 5');
  await app.fillField('Subject', 'Please pay {amont}');
  await app.pressButton('Save rule');
  await expect(app.getText(/amont} cannot be filled in/)).toBeVisible();
  await app.fillField('Subject', 'Please pay {amount}');
  await app.pressButton('Save rule');

  await expect(app.getRow('Payment reminders')).toContainText('5, 10 days after');
  await owner.pollRecords('/notification-rules').toContainEqual(
    expect.objectContaining({
      day_offsets: [-3, 0, 5, 10],
      subject_template: 'Please pay {amount}',
    }),
  );
});

test('the bell counts due work, and a notification opens its subject', async ({app, owner}) => {
  await owner.post('/leads', {name: 'Deccan Pumps', next_follow_up: '2026-01-05T05:00:00Z'});
  await owner.createItem({reorder_level: 5});
  await runReminderPass(owner);
  await app.signIn(owner.email);

  await app.pressButton('Notifications, 2 unread');
  await app.pressRow('Low stock: 1 item');
  await expect(app.getText('Bearing 6204')).toBeVisible();
  await app.openTab('Home');
  await app.pressButton('Notifications, 1 unread');
  await app.pressRow('Follow up with Deccan Pumps');

  await expect(app.getText('Deccan Pumps')).toBeVisible();
  await owner.pollRecords('/notifications?is_read=false').toEqual([]);
});

test('a user who turns on copies gets a follow-up by e-mail', async ({app, owner}) => {
  await app.signIn(owner.email);
  await app.pressButton('Notifications');
  await app.pressButton('Notification settings');

  await app.toggleSwitch('By e-mail');
  await app.pressButton('Save settings');
  await owner.pollRecords('/notification-preferences').toHaveLength(1);
  await owner.post('/leads', {name: 'Deccan Pumps', next_follow_up: '2026-01-05T05:00:00Z'});
  await runReminderPass(owner);

  await expect
    .poll(() => listSentMessages(owner.email))
    .toMatchObject([{subject: 'Follow up with Deccan Pumps'}]);
});

test.describe('the local notification of a maintenance task', () => {
  const signInWithTask = async (app, owner) => {
    const task = await owner.post('/maintenance-tasks', {
      machine_id: (await owner.createMachine()).id,
      title: 'Change the oil',
      interval_days: 30,
      next_due: '2090-01-05',
    });
    await app.signIn(owner.email);
    await expect
      .poll(() => listLocalNotifications(app.page))
      .toContainEqual(expect.objectContaining({title: 'Maintenance due on Lathe'}));
    await app.setOffline(true);
    return task;
  };

  test('opens the task', async ({app, owner, page}) => {
    await signInWithTask(app, owner);

    await page.evaluate(() => {
      const {pressListener, scheduled} = window.dhuriPreview.notificationCenter;
      pressListener(scheduled[0].data);
    });

    await expect(app.getButton('Mark done')).toBeVisible();
  });

  test('follows an offline change of the due date', async ({app, owner, page}) => {
    const task = await signInWithTask(app, owner);

    await app.openScreen('MaintenanceTaskForm', {taskId: task.id});
    await app.pickDate('Next due', '2090-02-01');
    await app.pressButton('Save task');

    await expect
      .poll(async () => (await listLocalNotifications(page))[0].timestampMs)
      .toBe(Date.parse('2090-02-01T03:30:00Z'));
  });
});

test('signing out clears the local notifications', async ({app, owner, page}) => {
  await owner.post('/leads', {name: 'Deccan Pumps', next_follow_up: '2090-01-05T05:00:00Z'});
  await app.signIn(owner.email);
  await expect
    .poll(() => listLocalNotifications(page))
    .toMatchObject([{title: 'Follow up with Deccan Pumps'}]);

  await app.openScreen('MyAccount');
  await app.signOut();

  await expect.poll(() => listLocalNotifications(page)).toEqual([]);
});
