/** @type {import('./layout').ImportField[]} */
export const PUNCH_FIELDS = [
  {
    key: 'deviceUserId',
    label: 'Device ID',
    // "Device ID" and "No." come last: beside a better name they are the machine's and the row's.
    names: [
      ...['Device user ID', 'User ID', 'Enroll No', 'Enroll ID', 'Enroll number', 'EnNo', 'AC-No.'],
      ...['Biometric ID', 'Person ID', 'E. Code', 'Emp code', 'Employee code', 'Emp ID'],
      ...['Employee ID', 'Emp No', 'Employee No', 'Pay code', 'PIN', 'Device ID', 'ID', 'No.'],
    ],
    isRequired: true,
  },
  {
    key: 'date',
    label: 'Date, or date and time',
    names: [
      ...['Date/Time', 'Date and time', 'Timestamp', 'Log date', 'Punch date time', 'Date'],
      ...['Punch date', 'Attendance date', 'Att. date', 'Check time'],
    ],
    isDate: true,
  },
  {
    key: 'punchTimes',
    label: 'Punch times',
    names: [
      'Punch records',
      'Punch times',
      'Punches',
      'Punch time',
      'Log time',
      'Times',
      'Time',
      'Punch 1',
      'Time 1',
    ],
    isDate: true,
  },
  {
    key: 'inTime',
    label: 'In time',
    names: [
      'A. InTime',
      'In time',
      'Punch in',
      'Check in',
      'Clock in',
      'Time in',
      'First in',
      'First punch',
      'In',
      'In 1',
    ],
  },
  {
    key: 'outTime',
    label: 'Out time',
    names: [
      'A. OutTime',
      'Out time',
      'Punch out',
      'Check out',
      'Clock out',
      'Time out',
      'Last out',
      'Last punch',
      'Out',
      'Out 1',
    ],
  },
];

/** A device log, such as ZKTeco's attlog.dat, has no headings and starts with these columns. */
export const DEVICE_LOG_MAPPINGS = [{header: '', columns: {deviceUserId: 0, date: 1}}];
