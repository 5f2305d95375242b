import {
  selectCorrectionAttentionRows,
  selectCorrectionsToApprove,
  selectMissedPunchRows,
} from '../screens/main/hr/attentionRows';
import {TEAM_PERMISSIONS} from '../screens/main/hr/permissions';
import PunchCard from '../screens/main/hr/selfService/PunchCard';

const IMPORT = ['attendance.import'];
const MARK = ['attendance.mark'];
const PUNCH = ['attendance.punch'];

export default {
  screens: [
    {
      name: 'DaySheet',
      getComponent: () => require('../screens/main/hr/attendance/DaySheetScreen').default,
      permissions: TEAM_PERMISSIONS,
    },
    {
      name: 'AttendanceCalendar',
      getComponent: () => require('../screens/main/hr/attendance/AttendanceCalendarScreen').default,
    },
    {
      name: 'AttendanceForm',
      getComponent: () => require('../screens/main/hr/attendance/AttendanceFormScreen').default,
      permissions: MARK,
    },
    {
      name: 'Corrections',
      getComponent: () => require('../screens/main/hr/attendance/CorrectionListScreen').default,
      permissions: MARK,
    },
    {
      name: 'CorrectionForm',
      getComponent: () => require('../screens/main/hr/attendance/CorrectionFormScreen').default,
      permissions: PUNCH,
    },
    {
      name: 'PunchImport',
      getComponent: () => require('../screens/main/hr/biometric/PunchImportScreen').default,
      permissions: IMPORT,
    },
    {
      name: 'UnmatchedDeviceIds',
      getComponent: () => require('../screens/main/hr/biometric/UnmatchedDeviceIdsScreen').default,
      permissions: IMPORT,
    },
  ],
  menus: {
    hrRows: [
      {
        label: 'Day sheet',
        description: "Mark the team's attendance",
        icon: 'calendar-check-outline',
        screen: 'DaySheet',
        permissions: TEAM_PERMISSIONS,
        order: 20,
      },
      {
        label: 'Corrections',
        description: 'Missed punches to approve',
        icon: 'clock-edit-outline',
        screen: 'Corrections',
        selectCount: state => selectCorrectionsToApprove(state).length,
        permissions: MARK,
        order: 35,
      },
      {
        label: 'Biometric import',
        description: "Punches from the device's file",
        icon: 'fingerprint',
        screen: 'PunchImport',
        permissions: IMPORT,
        order: 50,
      },
      {
        label: 'Device IDs to match',
        description: 'Punches that have no employee',
        icon: 'account-question-outline',
        screen: 'UnmatchedDeviceIds',
        permissions: IMPORT,
        order: 52,
      },
      {
        label: 'Attendance register',
        description: 'A month, employee by employee',
        icon: 'file-chart-outline',
        screen: 'Report',
        params: {name: 'attendance-register'},
        permissions: ['employee.view'],
        order: 55,
      },
    ],
    moreSections: [{key: 'punch', component: PunchCard, order: 10}],
    selfServiceTiles: [
      {label: 'Calendar', icon: 'calendar-month-outline', screen: 'AttendanceCalendar', order: 10},
    ],
    attentionRows: [
      {selectRows: selectCorrectionAttentionRows, permissions: MARK, order: 45},
      {selectRows: selectMissedPunchRows, permissions: PUNCH, order: 46},
    ],
  },
};
