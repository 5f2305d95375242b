import {selectDeliveryProblemCount, selectPartyMessages} from '../redux/selectors/reminders';
import InboxButton from '../screens/main/reminders/InboxButton';
import LocalNotificationTask from '../screens/main/reminders/LocalNotificationTask';
import PartyReminderRow from '../screens/main/reminders/PartyReminderRow';
import {buildRequest} from '../services/api/requests';
import {isOpen} from '../utils/documents';

const SEND = ['reminder.send'];
const VIEW = ['reminder.view', ...SEND];
const MANAGE_RULES = ['notification_rule.manage'];

const REMIND_ACTION = {
  label: 'Remind now',
  icon: 'bell-ring-outline',
  screen: 'PaymentReminderForm',
  permissions: SEND,
  order: 30,
};

export default {
  screens: [
    {name: 'Inbox', getComponent: () => require('../screens/main/reminders/InboxScreen').default},
    {
      name: 'NotificationSettings',
      getComponent: () => require('../screens/main/reminders/NotificationSettingsScreen').default,
    },
    {
      name: 'NotificationRuleList',
      getComponent: () => require('../screens/main/reminders/NotificationRuleListScreen').default,
      permissions: MANAGE_RULES,
    },
    {
      name: 'NotificationRuleForm',
      getComponent: () => require('../screens/main/reminders/NotificationRuleFormScreen').default,
      permissions: MANAGE_RULES,
    },
    {
      name: 'DeliveryLog',
      getComponent: () => require('../screens/main/reminders/DeliveryLogScreen').default,
      permissions: VIEW,
    },
    {
      name: 'MessageDetail',
      getComponent: () => require('../screens/main/reminders/MessageDetailScreen').default,
      permissions: VIEW,
    },
    {
      name: 'PaymentReminderForm',
      getComponent: () => require('../screens/main/reminders/PaymentReminderFormScreen').default,
      permissions: SEND,
    },
  ],
  menus: {
    homeActions: [{key: 'inbox', component: InboxButton, order: 90}],
    backgroundTasks: [{key: 'localNotifications', component: LocalNotificationTask}],
    adminRows: [
      {
        label: 'Notification rules',
        description: 'Who is reminded, when and how',
        icon: 'bell-cog-outline',
        screen: 'NotificationRuleList',
        permissions: MANAGE_RULES,
        order: 60,
      },
      {
        label: 'Delivery log',
        description: 'Reminders by e-mail and SMS',
        icon: 'email-fast-outline',
        screen: 'DeliveryLog',
        selectCount: selectDeliveryProblemCount,
        permissions: VIEW,
        order: 62,
      },
    ],
    documentActions: [
      {
        ...REMIND_ACTION,
        getParams: document => ({partyId: document.party_id, documentId: document.id}),
        isAvailable: document => document.kind === 'INVOICE' && isOpen(document),
      },
    ],
    partyActions: [{...REMIND_ACTION, getParams: party => ({partyId: party.id})}],
    partyHistorySources: [
      {
        key: 'reminders',
        label: 'Reminders',
        selectRecords: selectPartyMessages,
        getTimestamp: message => message.created_at,
        component: PartyReminderRow,
        entity: 'outbox_messages',
        buildListRequest: partyId =>
          buildRequest('GET', '/outbox-messages', {query: {party_id: partyId}}),
        permissions: VIEW,
        order: 50,
      },
    ],
  },
};
