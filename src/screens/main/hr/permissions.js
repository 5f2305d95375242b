export const TEAM_LEAVE_PERMISSIONS = ['leave.approve', 'leave.manage'];

/** With any of these, the server sends the employees and attendance of the user's branches. */
export const TEAM_PERMISSIONS = [
  'employee.view',
  'employee.manage',
  'employee.view_pay',
  'shift.manage',
  'attendance.mark',
  'attendance.import',
  ...TEAM_LEAVE_PERMISSIONS,
];
