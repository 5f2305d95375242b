import {selectLeaveAttentionRows, selectLeaveToApprove} from '../screens/main/hr/attentionRows';
import {TEAM_LEAVE_PERMISSIONS} from '../screens/main/hr/permissions';

const MANAGE = ['leave.manage'];

export default {
  screens: [
    {
      name: 'LeaveRequests',
      getComponent: () => require('../screens/main/hr/leave/LeaveRequestListScreen').default,
      permissions: TEAM_LEAVE_PERMISSIONS,
    },
    {
      name: 'EmployeeLeave',
      getComponent: () => require('../screens/main/hr/leave/EmployeeLeaveScreen').default,
    },
    {
      name: 'LeaveRequestForm',
      getComponent: () => require('../screens/main/hr/leave/LeaveRequestFormScreen').default,
      permissions: ['leave.request', 'leave.approve'],
    },
    {
      name: 'LeaveAdjustment',
      getComponent: () => require('../screens/main/hr/leave/LeaveAdjustmentScreen').default,
      permissions: MANAGE,
    },
    {
      name: 'LeaveTypeList',
      getComponent: () => require('../screens/main/hr/leave/LeaveTypeListScreen').default,
      permissions: MANAGE,
    },
    {
      name: 'LeaveTypeForm',
      getComponent: () => require('../screens/main/hr/leave/LeaveTypeFormScreen').default,
      permissions: MANAGE,
    },
  ],
  menus: {
    hrRows: [
      {
        label: 'Leave requests',
        description: 'Approve and enter leave',
        icon: 'calendar-remove-outline',
        screen: 'LeaveRequests',
        selectCount: state => selectLeaveToApprove(state).length,
        permissions: TEAM_LEAVE_PERMISSIONS,
        order: 30,
      },
      {
        label: 'Leave types',
        description: 'Days a year and carry forward',
        icon: 'calendar-edit-outline',
        screen: 'LeaveTypeList',
        permissions: MANAGE,
        order: 75,
      },
    ],
    selfServiceTiles: [
      {
        label: 'Take leave',
        icon: 'calendar-remove-outline',
        screen: 'LeaveRequestForm',
        permissions: ['leave.request'],
        order: 20,
      },
    ],
    attentionRows: [
      {selectRows: selectLeaveAttentionRows, permissions: ['leave.approve'], order: 25},
    ],
  },
};
