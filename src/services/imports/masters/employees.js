import {toDecimal} from '../../../utils/decimal';
import {buildRequest} from '../../api/requests';
import {parseDate} from '../dateCells';
import {
  createChoiceParser,
  parseCode,
  parseContact,
  parseDigits,
  parseMoney,
  parseYesNo,
} from './cells';
import {
  POSTED_BATCH_SIZE,
  combineWords,
  defineField,
  parseMasterRows,
  requireValue,
} from './masterRows';
import {PAN_FIELD, PHONE_FIELD} from './partyFields';

const ALLOWANCE_FIELDS = [
  defineField('da', 'Dearness allowance', ['DA'], {isPfWage: true}),
  defineField('hra', 'HRA', ['House rent allowance']),
  defineField('conveyance', 'Conveyance', ['Conveyance allowance']),
  defineField('special', 'Special allowance'),
  defineField('allowances', 'Other allowances', ['Other allowance', 'Allowances', 'Allowance']),
];

const FIELDS = [
  defineField(
    'code',
    'Employee code',
    [...combineWords(['Employee', 'Emp', 'Staff'], ['code', 'no', 'number', 'ID']), 'Code'],
    {isRequired: true},
  ),
  defineField(
    'name',
    'Employee name',
    ['Emp name', 'Name of employee', 'Full name', 'Name', 'Employee'],
    {isRequired: true},
  ),
  defineField('doj', 'Date of joining', ['DOJ', 'Joining date', 'Joined on'], {
    isRequired: true,
    isDate: true,
  }),
  defineField('department', 'Department', ['Dept']),
  defineField('designation', 'Designation', ['Job title', 'Post']),
  defineField('gender', 'Gender', ['Sex', 'M/F']),
  PHONE_FIELD,
  defineField('date_of_birth', 'Date of birth', ['DOB', 'Birth date'], {isDate: true}),
  defineField('device_user_id', 'Biometric ID', ['Device ID', 'Device user ID', 'Punch ID']),
  defineField('pay_basis', 'Pay basis', ['Wage type', 'Salary type']),
  defineField('pay', 'Basic', ['Basic pay', 'Basic salary', 'Basic + DA', 'Salary', 'Wage']),
  ...ALLOWANCE_FIELDS,
  defineField('pf', 'PF', ['PF applicable', 'EPF']),
  defineField('uan', 'UAN', ['UAN no', 'UAN number']),
  defineField('esi', 'ESI', ['ESI applicable', 'ESIC']),
  defineField('esi_number', 'ESI number', ['ESI no', 'ESIC no', 'ESIC number', 'IP number']),
  PAN_FIELD,
  defineField('bank_name', 'Bank', ['Bank name']),
  defineField(
    'bank_account_number',
    'Account number',
    combineWords(['Account', 'A/c', 'Bank account', 'Bank A/c'], ['no', 'number', '']),
  ),
  defineField('bank_ifsc', 'IFSC', ['IFSC code']),
];

const parseGender = createChoiceParser(
  {female: ['F'], male: ['M'], other: ['O']},
  'Female, Male or Other',
);

const parsePayBasis = createChoiceParser(
  {monthly: ['Month'], daily: ['Day', 'Daily wage'], piece_rate: ['Piece']},
  'Monthly, Daily or Piece rate',
);

const readPay = readCell => {
  const basic = readCell('pay', parseMoney);
  const allowances = ALLOWANCE_FIELDS.map(({key, label, isPfWage}) => ({
    name: label,
    amount: readCell(key, parseMoney),
    is_pf_wage: isPfWage,
  })).filter(({amount}) => !toDecimal(amount).eq(0));
  if (basic === undefined && allowances.length === 0) {
    return undefined;
  }
  return {
    pay_basis: readCell('pay_basis', parsePayBasis),
    components: [{name: 'Basic', amount: requireValue(basic, 'basic pay')}, ...allowances],
  };
};

/** A two-digit year such as 68 is read as 2068, which for a birth must be 1968. */
const parseBirthDate = (text, dateOrder, doj) => {
  const date = parseDate(text, dateOrder);
  return date > doj && !text.includes(date.slice(0, 4)) ? `19${date.slice(2)}` : date;
};

const parseEmployee = (readCell, dateOrder) => {
  const doj = requireValue(
    readCell('doj', text => parseDate(text, dateOrder)),
    'date of joining',
  );
  return {
    code: requireValue(readCell('code', parseCode), 'employee code'),
    name: requireValue(readCell('name'), 'name'),
    doj,
    department: readCell('department'),
    designation: readCell('designation'),
    gender: readCell('gender', parseGender),
    phone: readCell('phone', parseContact),
    date_of_birth: readCell('date_of_birth', text => parseBirthDate(text, dateOrder, doj)),
    device_user_id: readCell('device_user_id', parseCode),
    pay: readPay(readCell),
    pf: readCell('pf', parseYesNo) ?? readCell('uan', Boolean),
    uan: readCell('uan', parseDigits),
    esi: readCell('esi', parseYesNo) ?? readCell('esi_number', Boolean),
    esi_number: readCell('esi_number', parseDigits),
    pan: readCell('pan'),
    bank_name: readCell('bank_name'),
    bank_account_number: readCell('bank_account_number', parseDigits),
    bank_ifsc: readCell('bank_ifsc'),
  };
};

/** @type {import('./masterRows').Importer} */
export const EMPLOYEE_IMPORTER = {
  fields: FIELDS,
  batchSize: POSTED_BATCH_SIZE,
  buildImportRequest: options => buildRequest('POST', '/imports/employees', options),
  parseTable: table =>
    parseMasterRows(table, {
      fields: FIELDS,
      parseRecord: readCell => parseEmployee(readCell, table.dateOrder),
      getKeyParts: employee => [employee.code],
    }),
};
