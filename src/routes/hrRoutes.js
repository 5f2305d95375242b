import {TEAM_PERMISSIONS} from '../screens/main/hr/permissions';
import {EmployeeHomeCards, EmployeeHomeHeader} from '../screens/main/hr/selfService/EmployeeHome';

const MANAGE_EMPLOYEES = ['employee.manage'];
const MANAGE_SHIFTS = ['shift.manage'];

export default {
  screens: [
    {name: 'Hr', getComponent: () => require('../screens/main/hr/HrScreen').default},
    {
      name: 'EmployeeList',
      getComponent: () => require('../screens/main/hr/employees/EmployeeListScreen').default,
      permissions: TEAM_PERMISSIONS,
    },
    {
      name: 'EmployeeDetail',
      getComponent: () => require('../screens/main/hr/employees/EmployeeDetailScreen').default,
    },
    {
      name: 'EmployeeForm',
      getComponent: () => require('../screens/main/hr/employees/EmployeeFormScreen').default,
      permissions: MANAGE_EMPLOYEES,
    },
    {
      name: 'EmployeeExit',
      getComponent: () => require('../screens/main/hr/employees/EmployeeExitScreen').default,
      permissions: MANAGE_EMPLOYEES,
    },
    {
      name: 'PayRevisionForm',
      getComponent: () => require('../screens/main/hr/employees/PayRevisionFormScreen').default,
      permissions: MANAGE_EMPLOYEES,
    },
    {
      name: 'ShiftList',
      getComponent: () => require('../screens/main/hr/shifts/ShiftListScreen').default,
      permissions: MANAGE_SHIFTS,
    },
    {
      name: 'ShiftForm',
      getComponent: () => require('../screens/main/hr/shifts/ShiftFormScreen').default,
      permissions: MANAGE_SHIFTS,
    },
    {
      name: 'Roster',
      getComponent: () => require('../screens/main/hr/shifts/RosterScreen').default,
      permissions: MANAGE_SHIFTS,
    },
    {
      name: 'RosterForm',
      getComponent: () => require('../screens/main/hr/shifts/RosterFormScreen').default,
      permissions: MANAGE_SHIFTS,
    },
    {
      name: 'SelfService',
      getComponent: () => require('../screens/main/hr/selfService/SelfServiceScreen').default,
    },
  ],
  menus: {
    moreTiles: [
      {
        label: 'HR',
        icon: 'account-group-outline',
        screen: 'Hr',
        permissions: TEAM_PERMISSIONS,
        order: 20,
      },
    ],
    moreRows: [
      {
        label: 'My work',
        description: 'My attendance and leave',
        icon: 'badge-account-outline',
        screen: 'SelfService',
        permissions: ['attendance.punch', 'leave.request'],
        order: 70,
      },
    ],
    hrRows: [
      {
        label: 'Employees',
        description: 'People, joining and exit',
        icon: 'account-group-outline',
        screen: 'EmployeeList',
        permissions: TEAM_PERMISSIONS,
        order: 10,
      },
      {
        label: 'Roster',
        description: 'Who works which shift',
        icon: 'calendar-sync-outline',
        screen: 'Roster',
        permissions: MANAGE_SHIFTS,
        order: 60,
      },
      {
        label: 'Shifts',
        description: 'Hours, grace time and overtime',
        icon: 'clock-outline',
        screen: 'ShiftList',
        permissions: MANAGE_SHIFTS,
        order: 70,
      },
    ],
    homeHeader: [{key: 'employee', component: EmployeeHomeHeader, order: 90}],
    homeCards: [{key: 'employee', component: EmployeeHomeCards, order: 90}],
    selfServiceTiles: [
      {label: 'Profile', icon: 'account-outline', screen: 'EmployeeDetail', order: 40},
    ],
    recordLinks: [
      {refType: 'employee', entity: 'employees', screen: 'EmployeeDetail', idParam: 'employeeId'},
    ],
  },
};
