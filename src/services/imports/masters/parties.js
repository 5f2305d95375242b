import {toDecimal} from '../../../utils/decimal';
import {EXPORT_STATE_CODE} from '../../../utils/gstCodes';
import {findGstinError, getGstinStateCode, hasValidCheckCharacter} from '../../../utils/gstin';
import {buildRequest} from '../../api/requests';
import {createChoiceParser, parseContact, parseDayCount, parseDigits, parseMoney} from './cells';
import {parseGstin, parseState} from './gstCells';
import {
  POSTED_BATCH_SIZE,
  combineWords,
  defineField,
  parseMasterRows,
  requireValue,
} from './masterRows';
import {
  CUSTOMER_NAMES,
  GSTIN_FIELD,
  PAN_FIELD,
  PARTY_NAMES,
  PHONE_FIELD,
  SIDE_FIELD,
  SUPPLIER_NAMES,
  readSignedAmount,
} from './partyFields';

const FIELDS = [
  defineField('name', 'Party name', [...CUSTOMER_NAMES, ...SUPPLIER_NAMES, ...PARTY_NAMES], {
    isRequired: true,
  }),
  defineField('type', 'Type', ['Party type', 'Customer/Supplier', 'Under', 'Group']),
  GSTIN_FIELD,
  defineField('gst_category', 'GST registration', [
    'Registration type',
    'GST type',
    'GST treatment',
  ]),
  defineField('address', 'Address', ['Billing address', 'Address 1', 'Address line 1']),
  defineField('city', 'City', ['Billing city', 'Town', 'Place']),
  defineField('state_code', 'State', ['State name', 'Billing state', 'State code']),
  defineField('country', 'Country', ['Billing country']),
  defineField('pincode', 'PIN code', ['PIN', 'Postal code']),
  PHONE_FIELD,
  defineField('email', 'E-mail', ['E-mail ID', 'E-mail address']),
  PAN_FIELD,
  defineField('credit_days', 'Credit days', ['Credit period', 'Payment terms']),
  defineField('credit_limit', 'Credit limit'),
  {
    key: 'opening_balance',
    label: 'Opening balance',
    names: [
      ...combineWords(['Closing', 'Cl', 'Opening', 'Op', ''], ['balance', 'bal']),
      'Outstanding',
    ],
  },
  SIDE_FIELD,
  defineField('debit', 'To receive', ['Receivable', 'Receivable balance', 'Debit', 'Dr'], {
    isOmittedFromTemplate: true,
  }),
  defineField('credit', 'To pay', ['Payable', 'Payable balance', 'Credit', 'Cr'], {
    isOmittedFromTemplate: true,
  }),
];

const parsePartyType = createChoiceParser(
  {
    customer: ['Buyer', 'Client', 'Dealer', 'Debtor', 'Sundry debtor'],
    supplier: ['Vendor', 'Creditor', 'Sundry creditor'],
    subcontractor: ['Job worker', 'Job work'],
  },
  'Customer, Supplier or Job worker',
);

const readGstCategory = (readCell, gstin, stateCode) => {
  if (stateCode === EXPORT_STATE_CODE) {
    return 'overseas';
  }
  const specialCategory = readCell('gst_category')
    ?.toLowerCase()
    .match(/composition|sez/)?.[0];
  return gstin ? (specialCategory ?? 'regular') : 'unregistered';
};

const readStateCode = (readCell, gstin) =>
  readCell('country', text => !/^(in|ind|india|bharat)$/i.test(text))
    ? EXPORT_STATE_CODE
    : (readCell('state_code', parseState) ?? getGstinStateCode(gstin ?? ''));

/** Beside a balance column, Debit and Credit columns hold turnover, so they are then ignored. */
const readBalance = (readCell, type, columns) =>
  'opening_balance' in columns
    ? readSignedAmount(readCell, 'opening_balance', type === 'customer' ? 'debit' : 'credit')
    : toDecimal(readCell('debit', parseMoney)).minus(readCell('credit', parseMoney) ?? 0);

const parseParty = (readCell, addWarning, columns, {partyType, stateCode: defaultStateCode}) => {
  const name = requireValue(readCell('name'), 'party name');
  const type = readCell('type', parsePartyType) ?? partyType;
  const gstin = readCell('gstin', parseGstin);
  const stateCode = readStateCode(readCell, gstin) ?? defaultStateCode;
  const creditLimit = readCell('credit_limit', parseMoney);
  if (gstin && !findGstinError(gstin) && !hasValidCheckCharacter(gstin)) {
    addWarning(`The GSTIN ${gstin} may have a typing mistake.`);
  }
  return {
    name,
    type,
    gstin,
    gst_category: readGstCategory(readCell, gstin, stateCode),
    state_code: stateCode,
    address: readCell('address', text => text.replace(/,?\s*\n\s*/g, ', ')),
    city: readCell('city'),
    pincode: stateCode === EXPORT_STATE_CODE ? undefined : readCell('pincode', parseDigits),
    phone: readCell('phone', parseContact),
    email: readCell('email', parseContact),
    pan: readCell('pan'),
    credit_days: readCell('credit_days', parseDayCount) ?? 0,
    // Other programs write 0 for "no limit", which here would block every sale.
    credit_limit: creditLimit === '0' ? undefined : creditLimit,
    opening_balance: readBalance(readCell, type, columns).toFixed(2),
  };
};

/** @type {import('./masterRows').Importer} */
export const PARTY_IMPORTER = {
  fields: FIELDS,
  batchSize: POSTED_BATCH_SIZE,
  buildImportRequest: options => buildRequest('POST', '/imports/parties', options),
  parseTable: (table, defaults) =>
    parseMasterRows(table, {
      fields: FIELDS,
      parseRecord: (readCell, {addWarning}) =>
        parseParty(readCell, addWarning, table.mapping.columns, defaults),
      getKeyParts: party => [party.name, party.gstin],
    }),
};
