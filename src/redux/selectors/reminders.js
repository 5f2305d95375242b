import {createSelector} from '@reduxjs/toolkit';
import {sortDescending, sortRecords} from '../../utils/collections';
import {deriveNotificationPreferenceId} from '../../utils/ids';
import {REMINDER_KINDS, hasDeliveryProblem, listUnpaidDebts} from '../../utils/reminders';
import {selectPartyOpenAmounts} from './openAmounts';
import {createRecordSelectors} from './records';
import {selectAccess, selectSession} from './session';

const messages = createRecordSelectors('outbox_messages');
const notifications = createRecordSelectors('notifications');
const preferences = createRecordSelectors('notification_preferences');
const rules = createRecordSelectors('notification_rules');

const sortNewestFirst = records => sortDescending(records, record => Date.parse(record.created_at));

export const selectNotifications = createSelector([notifications.selectAll], sortNewestFirst);

export const selectUnreadNotifications = createSelector([notifications.selectAll], records =>
  sortNewestFirst(records.filter(notification => !notification.is_read)),
);

export const selectNotificationPreference = createSelector(
  [preferences.selectAll, state => selectSession(state).companyId, selectAccess],
  ([preference], companyId, {user_id}) =>
    preference ?? {
      id: deriveNotificationPreferenceId(companyId, user_id),
      user_id,
      email_opt_in: false,
      sms_opt_in: false,
    },
);

export const selectOutboxMessage = messages.selectById;

export const selectOutboxMessages = createSelector([messages.selectAll], sortNewestFirst);

export const selectDeliveryProblemCount = createSelector(
  [messages.selectAll],
  records => records.filter(hasDeliveryProblem).length,
);

export const selectPartyMessages = createSelector(
  [messages.selectAll, (_, partyId) => partyId],
  (records, partyId) => records.filter(message => message.party_id === partyId),
);

export const selectPartyDebts = createSelector([selectPartyOpenAmounts], listUnpaidDebts);

export const selectNotificationRule = rules.selectById;

export const selectNotificationRules = createSelector([rules.selectAll], records =>
  sortRecords(records, rule => Object.keys(REMINDER_KINDS).indexOf(rule.kind)),
);
