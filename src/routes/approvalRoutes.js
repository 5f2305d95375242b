import {selectApprovalQueues} from '../redux/selectors/approvals';
import ApprovalInboxScreen from '../screens/main/approvals/ApprovalInboxScreen';
import WorkflowFormScreen from '../screens/main/approvals/WorkflowFormScreen';
import WorkflowListScreen from '../screens/main/approvals/WorkflowListScreen';
import {selectApprovalAttentionRows} from '../screens/main/approvals/attentionRows';
import {ALL_KINDS, listViewPermissions} from '../utils/documentKinds';

const MANAGE = ['workflow.manage'];
const VIEW = ALL_KINDS.flatMap(listViewPermissions);

const INBOX_ROW = {
  label: 'Approvals',
  description: 'Documents waiting for a decision',
  icon: 'stamper',
  screen: 'ApprovalInbox',
  selectCount: state => selectApprovalQueues(state).own.length,
  permissions: VIEW,
  order: 5,
};

export default {
  screens: [
    {name: 'ApprovalInbox', component: ApprovalInboxScreen, permissions: VIEW},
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
