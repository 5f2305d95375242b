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
    {
      name: 'ApprovalInbox',
      getComponent: () => require('../screens/main/approvals/ApprovalInboxScreen').default,
      permissions: VIEW_INBOX,
    },
    {
      name: 'WorkflowList',
      getComponent: () => require('../screens/main/approvals/WorkflowListScreen').default,
      permissions: MANAGE,
    },
    {
      name: 'WorkflowForm',
      getComponent: () => require('../screens/main/approvals/WorkflowFormScreen').default,
      permissions: MANAGE,
    },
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
