import {buildRequest} from '../../services/api/requests';
import {insertRecord, updateRecord} from '../../services/sync/optimisticChanges';
import {groupRecords} from '../../utils/collections';
import {sumDecimals} from '../../utils/decimal';
import {deriveOutboxMessageId} from '../../utils/ids';
import {formatCount} from '../../utils/numberFormat';
import {getChannelAddress} from '../../utils/reminders';

/** @typedef {import('../../services/api/schema').components['schemas']} Schemas */

const buildSummary = (title, detail) => ({title, detail, icon: 'bell-outline'});

export const markNotificationsRead = ids => ({
  request: buildRequest('POST', '/notifications/mark-read', {body: {ids}}),
  summary: buildSummary('Marked as read', formatCount(ids.length, 'notification')),
  optimistic_changes: ids.map(id => updateRecord('notifications', id, {is_read: true})),
});

/** @param {Schemas['NotificationPreferenceUpdate']} body */
export const updateNotificationPreference = (preference, body) => ({
  request: buildRequest('PATCH', '/notification-preferences', {body}),
  summary: buildSummary('Notification settings changed', 'E-mail and SMS copies'),
  optimistic_changes: [insertRecord('notification_preferences', {...preference, ...body})],
});

/** @param {Schemas['NotificationRuleUpdate']} body */
export const updateNotificationRule = (rule, body) => ({
  request: buildRequest('PATCH', '/notification-rules/{rule_id}', {
    params: {rule_id: rule.id},
    body,
  }),
  summary: buildSummary('Notification rule changed', rule.name),
  optimistic_changes: [updateRecord('notification_rules', rule.id, body)],
});

/** @param {Schemas['PaymentReminderCreate']} body */
export const sendPaymentReminder = (body, {party, debts, userId, timestamp}) => {
  const buildMessage = (branchId, branchDebts, channel) => ({
    id: deriveOutboxMessageId(body.id, branchId, channel),
    kind: 'payment',
    channel,
    party_id: party.id,
    branch_id: branchId,
    ref_type: body.document_id ? 'document' : 'party',
    ref_id: body.document_id ?? party.id,
    requested_by_id: userId,
    recipient_name: party.name,
    address: getChannelAddress(party, channel),
    amount: sumDecimals(branchDebts.map(debt => debt.outstanding)).toFixed(2),
    subject: '',
    body: '',
    status: 'queued',
    status_detail: '',
    attempt_count: 0,
    created_at: timestamp,
    finished_at: null,
  });
  return {
    request: buildRequest('POST', '/payment-reminders', {body}),
    summary: buildSummary('Payment reminder', party.name),
    optimistic_changes: [...groupRecords(debts, debt => debt.branch_id)].flatMap(
      ([branchId, branchDebts]) =>
        body.channels.map(channel =>
          insertRecord('outbox_messages', buildMessage(branchId, branchDebts, channel)),
        ),
    ),
  };
};

export const retryOutboxMessage = message => ({
  request: buildRequest('POST', '/outbox-messages/{message_id}/retry', {
    params: {message_id: message.id},
  }),
  summary: buildSummary('Reminder tried again', message.recipient_name),
  optimistic_changes: [
    updateRecord('outbox_messages', message.id, {
      status: 'queued',
      status_detail: '',
      finished_at: null,
    }),
  ],
});

export const cancelOutboxMessage = (message, timestamp) => ({
  request: buildRequest('POST', '/outbox-messages/{message_id}/cancel', {
    params: {message_id: message.id},
  }),
  summary: buildSummary('Reminder cancelled', message.recipient_name),
  optimistic_changes: [
    updateRecord('outbox_messages', message.id, {
      status: 'cancelled',
      status_detail: '',
      finished_at: timestamp,
    }),
  ],
});
