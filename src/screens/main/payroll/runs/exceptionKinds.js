const CALENDAR = {icon: 'calendar-alert-outline', screen: 'AttendanceCalendar'};
const PAYSLIP = {icon: 'file-document-alert-outline', screen: 'Payslip'};
const EMPLOYEE = {icon: 'card-account-details-outline', screen: 'EmployeeForm'};

/** The wording of each kind of exception, and the `screen` on which it is put right. */
export const EXCEPTION_KINDS = {
  pending_leave: {
    title: 'Leave waiting for approval',
    detail: 'It cannot be approved after finalising',
    icon: 'calendar-remove-outline',
    screen: 'LeaveRequests',
    isUrgent: true,
  },
  pending_correction: {
    title: 'Corrections waiting for approval',
    detail: 'They cannot be approved after finalising',
    icon: 'clock-edit-outline',
    screen: 'Corrections',
    isUrgent: true,
  },
  unmarked_days: {
    title: 'Days not marked',
    detail: 'Paid to monthly staff, and not to others',
    ...CALENDAR,
  },
  missing_out_punch: {
    title: 'No out-punch',
    detail: 'The day is paid, without overtime',
    ...CALENDAR,
  },
  punch_on_leave: {title: 'Punched while on leave', detail: 'The day counts as leave', ...CALENDAR},
  no_pay: {title: 'No pay', detail: 'Nothing was earned this month', ...PAYSLIP},
  only_days_off: {
    title: 'Paid only for days off',
    detail: 'Absent on every working day',
    ...PAYSLIP,
  },
  high_deductions: {
    title: 'High deductions',
    detail: 'More than half of the gross pay',
    ...PAYSLIP,
  },
  advance_at_exit: {
    title: 'Leaving with an advance',
    detail: 'The last salary does not clear it',
    ...PAYSLIP,
  },
  estimated_tds: {
    title: 'TDS is an estimate',
    detail: 'Earlier months without a payslip count as taxed',
    ...PAYSLIP,
  },
  missing_pt_slabs: {
    title: 'No PT slabs for the state',
    detail: 'No professional tax is deducted',
    icon: 'percent-outline',
    screen: 'PayrollRates',
  },
  missing_pan: {title: 'No PAN', detail: 'A higher TDS rate may apply', ...EMPLOYEE},
  missing_uan: {title: 'No UAN', detail: 'The PF ECR file needs it', ...EMPLOYEE},
  missing_esi_number: {title: 'No ESI number', detail: 'The ESI sheet needs it', ...EMPLOYEE},
  missing_bank_account: {
    title: 'No bank account',
    detail: 'Left out of the bank transfer sheet',
    ...EMPLOYEE,
  },
};
