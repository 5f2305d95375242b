import ApprovalInboxScreen from '../screens/main/approvals/ApprovalInboxScreen';
import WorkflowFormScreen from '../screens/main/approvals/WorkflowFormScreen';
import WorkflowListScreen from '../screens/main/approvals/WorkflowListScreen';
import {selectApprovalAttentionRows} from '../screens/main/approvals/attentionRows';
import {selectInboxCount} from '../screens/main/approvals/inboxSelectors';
import {ALL_KINDS, listViewPermissions} from '../utils/documentKinds';

const MANAGE = ['workflow.manage'];
const VIEW = ALL_KINDS.flatMap(listViewPermissions);
const VIEW_INBOX = [...VIEW, 'leave.approve'];

const INBOX_ROW = {
  label: 'Approvals',
  description: 'Orders and leave',
  icon: 'stamper',
  screen: 'ApprovalInbox',
  selectCount: selectInboxCount,
  permissions: VIEW_INBOX,
  order: 5,
};

export default {
  screens: [
    {name: 'ApprovalInbox', component: ApprovalInboxScreen, permissions: VIEW_INBOX},
    {name: 'WorkflowList', component: WorkflowListScreen, permissions: MANAGE},
    {name: 'WorkflowForm', component: WorkflowFormScreen, permissions: MANAGE},
  ],
  menus: {
    moreRows: [INBOX_ROW],
    orderRows: [INBOX_ROW],
    attentionRows: [{selectRows: selectApprovalAttentionRows, permissions: VIEW, order: 10}],
    adminRows: [
      {
        label: 'Approval levels',
        description: 'Who approves a document, above what amount',
        icon: 'stamper',
        screen: 'WorkflowList',
        permissions: MANAGE,
        order: 45,
      },
    ],
  },
};
