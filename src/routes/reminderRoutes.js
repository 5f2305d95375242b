import {selectDeliveryProblemCount, selectPartyMessages} from '../redux/selectors/reminders';
import DeliveryLogScreen from '../screens/main/reminders/DeliveryLogScreen';
import InboxButton from '../screens/main/reminders/InboxButton';
import InboxScreen from '../screens/main/reminders/InboxScreen';
import LocalNotificationTask from '../screens/main/reminders/LocalNotificationTask';
import MessageDetailScreen from '../screens/main/reminders/MessageDetailScreen';
import NotificationRuleFormScreen from '../screens/main/reminders/NotificationRuleFormScreen';
import NotificationRuleListScreen from '../screens/main/reminders/NotificationRuleListScreen';
import NotificationSettingsScreen from '../screens/main/reminders/NotificationSettingsScreen';
import PartyReminderRow from '../screens/main/reminders/PartyReminderRow';
import PaymentReminderFormScreen from '../screens/main/reminders/PaymentReminderFormScreen';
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
    {name: 'Inbox', component: InboxScreen},
    {name: 'NotificationSettings', component: NotificationSettingsScreen},
    {
      name: 'NotificationRuleList',
      component: NotificationRuleListScreen,
      permissions: MANAGE_RULES,
    },
    {
      name: 'NotificationRuleForm',
      component: NotificationRuleFormScreen,
      permissions: MANAGE_RULES,
    },
    {name: 'DeliveryLog', component: DeliveryLogScreen, permissions: VIEW},
    {name: 'MessageDetail', component: MessageDetailScreen, permissions: VIEW},
    {name: 'PaymentReminderForm', component: PaymentReminderFormScreen, permissions: SEND},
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
