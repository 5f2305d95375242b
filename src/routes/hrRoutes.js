import HrScreen from '../screens/main/hr/HrScreen';
import EmployeeDetailScreen from '../screens/main/hr/employees/EmployeeDetailScreen';
import EmployeeExitScreen from '../screens/main/hr/employees/EmployeeExitScreen';
import EmployeeFormScreen from '../screens/main/hr/employees/EmployeeFormScreen';
import EmployeeListScreen from '../screens/main/hr/employees/EmployeeListScreen';
import PayRevisionFormScreen from '../screens/main/hr/employees/PayRevisionFormScreen';
import {TEAM_PERMISSIONS} from '../screens/main/hr/permissions';
import {EmployeeHomeCards, EmployeeHomeHeader} from '../screens/main/hr/selfService/EmployeeHome';
import SelfServiceScreen from '../screens/main/hr/selfService/SelfServiceScreen';
import RosterFormScreen from '../screens/main/hr/shifts/RosterFormScreen';
import RosterScreen from '../screens/main/hr/shifts/RosterScreen';
import ShiftFormScreen from '../screens/main/hr/shifts/ShiftFormScreen';
import ShiftListScreen from '../screens/main/hr/shifts/ShiftListScreen';

const MANAGE_EMPLOYEES = ['employee.manage'];
const MANAGE_SHIFTS = ['shift.manage'];

export default {
  screens: [
    {name: 'Hr', component: HrScreen},
    {name: 'EmployeeList', component: EmployeeListScreen, permissions: TEAM_PERMISSIONS},
    {name: 'EmployeeDetail', component: EmployeeDetailScreen},
    {name: 'EmployeeForm', component: EmployeeFormScreen, permissions: MANAGE_EMPLOYEES},
    {name: 'EmployeeExit', component: EmployeeExitScreen, permissions: MANAGE_EMPLOYEES},
    {name: 'PayRevisionForm', component: PayRevisionFormScreen, permissions: MANAGE_EMPLOYEES},
    {name: 'ShiftList', component: ShiftListScreen, permissions: MANAGE_SHIFTS},
    {name: 'ShiftForm', component: ShiftFormScreen, permissions: MANAGE_SHIFTS},
    {name: 'Roster', component: RosterScreen, permissions: MANAGE_SHIFTS},
    {name: 'RosterForm', component: RosterFormScreen, permissions: MANAGE_SHIFTS},
    {name: 'SelfService', component: SelfServiceScreen},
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
