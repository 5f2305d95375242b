import {selectLeaveAttentionRows, selectLeaveToApprove} from '../screens/main/hr/attentionRows';
import EmployeeLeaveScreen from '../screens/main/hr/leave/EmployeeLeaveScreen';
import LeaveAdjustmentScreen from '../screens/main/hr/leave/LeaveAdjustmentScreen';
import LeaveRequestFormScreen from '../screens/main/hr/leave/LeaveRequestFormScreen';
import LeaveRequestListScreen from '../screens/main/hr/leave/LeaveRequestListScreen';
import LeaveTypeFormScreen from '../screens/main/hr/leave/LeaveTypeFormScreen';
import LeaveTypeListScreen from '../screens/main/hr/leave/LeaveTypeListScreen';
import {TEAM_LEAVE_PERMISSIONS} from '../screens/main/hr/permissions';

const MANAGE = ['leave.manage'];

export default {
  screens: [
    {name: 'LeaveRequests', component: LeaveRequestListScreen, permissions: TEAM_LEAVE_PERMISSIONS},
    {name: 'EmployeeLeave', component: EmployeeLeaveScreen},
    {
      name: 'LeaveRequestForm',
      component: LeaveRequestFormScreen,
      permissions: ['leave.request', 'leave.approve'],
    },
    {name: 'LeaveAdjustment', component: LeaveAdjustmentScreen, permissions: MANAGE},
    {name: 'LeaveTypeList', component: LeaveTypeListScreen, permissions: MANAGE},
    {name: 'LeaveTypeForm', component: LeaveTypeFormScreen, permissions: MANAGE},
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
