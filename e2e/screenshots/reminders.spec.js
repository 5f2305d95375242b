const {test} = require('../support/fixtures');

test('reminders', async ({app, signInToDemo, captureScreen}) => {
  const owner = await signInToDemo();
  const [sentMessage] = await owner.listRecords('/outbox-messages?status=sent&channel=email');
  await captureScreen('reminders-bell', 'Low stock');
  await app.pressButton(/^Notifications/);
  await captureScreen('reminders-inbox', 'Unread');
  await app.pressButton('Notification settings');
  await captureScreen('reminders-settings', 'Send me copies');
  await app.openScreen('NotificationRuleList');
  await captureScreen('reminders-rules', 'To your team');
  await app.pressRow('Payment reminders');
  await captureScreen('reminders-rule-form', 'Days before due');
  await app.getText('Example').scrollIntoViewIfNeeded();
  await captureScreen('reminders-rule-wording', 'Example');
  await app.openScreen('PaymentReminderForm', {partyId: sentMessage.party_id});
  await captureScreen('reminders-remind-now', 'The reminder lists');
  await app.openScreen('DeliveryLog');
  await captureScreen('reminders-log', 'Recent messages');
  await app.pressRow('Failed');
  await captureScreen('reminders-message', 'Asked for by');
});
