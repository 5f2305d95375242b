import {selectApprovalQueues} from '../../../redux/selectors/approvals';
import {selectPermissionCheck} from '../../../redux/selectors/session';
import {selectLeaveToApprove} from '../hr/attentionRows';

const NO_REQUESTS = [];

export const selectInboxLeave = state =>
  selectPermissionCheck(state)('leave.approve') ? selectLeaveToApprove(state) : NO_REQUESTS;

export const selectInboxCount = state =>
  selectApprovalQueues(state).own.length + selectInboxLeave(state).length;
