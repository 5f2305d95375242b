import {sortDescending} from '../../../../utils/collections';
import {SUNDAY} from '../../../../utils/hr';
import {formatPhone, normalizePhone} from '../../../../utils/text';
import {toPayBody} from './payFormValues';

const CODE_PATTERN = /^(.*?)(\d{1,9})$/;

/** Continues the numbering of the highest code: "E-019" gives "E-020". */
export const suggestEmployeeCode = employees => {
  const matches = employees.map(employee => employee.code.match(CODE_PATTERN)).filter(Boolean);
  const [, prefix, digits] = sortDescending(matches, match => Number(match[2]))[0] ?? [];
  return digits ? prefix + String(Number(digits) + 1).padStart(digits.length, '0') : 'E-001';
};

export const toEmployeeFormValues = employee => ({
  name: employee.name ?? '',
  code: employee.code,
  doj: employee.doj,
  branch_id: employee.branch_id,
  department: employee.department ?? '',
  designation: employee.designation ?? '',
  phone: formatPhone(employee.phone),
  gender: employee.gender ?? null,
  shift_id: employee.shift_id,
  weekly_offs: employee.weekly_offs ?? [SUNDAY],
  device_user_id: employee.device_user_id ?? '',
  user_id: employee.user_id ?? '',
  pf: employee.pf ?? false,
  esi: employee.esi ?? false,
  pt_state: employee.pt_state ?? '',
  date_of_birth: employee.date_of_birth ?? '',
  uan: employee.uan ?? '',
  esi_number: employee.esi_number ?? '',
  pan: employee.pan ?? '',
  bank_name: employee.bank_name ?? '',
  bank_account_number: employee.bank_account_number ?? '',
  bank_ifsc: employee.bank_ifsc ?? '',
});

const toConfidentialFields = values => ({
  user_id: values.user_id || null,
  pay: values.pay && toPayBody(values.pay),
  pf: values.pf,
  esi: values.esi,
  pt_state: values.pt_state || null,
  date_of_birth: values.date_of_birth || null,
  uan: values.uan.trim(),
  esi_number: values.esi_number.trim(),
  pan: values.pan.trim().toUpperCase() || null,
  bank_name: values.bank_name.trim(),
  bank_account_number: values.bank_account_number.trim(),
  bank_ifsc: values.bank_ifsc.trim().toUpperCase(),
});

export const toEmployeeBody = (values, canViewPay) => ({
  name: values.name.trim(),
  code: values.code.trim(),
  doj: values.doj,
  branch_id: values.branch_id,
  department: values.department.trim(),
  designation: values.designation.trim(),
  phone: normalizePhone(values.phone),
  gender: values.gender,
  shift_id: values.shift_id,
  weekly_offs: values.weekly_offs,
  device_user_id: values.device_user_id.trim() || null,
  ...(canViewPay && toConfidentialFields(values)),
});
