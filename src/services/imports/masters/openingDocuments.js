import {addDays} from '../../../utils/dates';
import {buildRequest} from '../../api/requests';
import {parseDate} from '../dateCells';
import {parseCode, parseDayCount} from './cells';
import {parseGstin} from './gstCells';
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
  PARTY_NAMES,
  SIDE_FIELD,
  SUPPLIER_NAMES,
  readSignedAmount,
} from './partyFields';

const DOCUMENT_WORDS = ['Invoice', 'Inv', 'Bill', 'Ref', 'Voucher', 'Vch', 'Document'];
const DAY_COUNT_PATTERN = /^\d{1,3}\s*(days?)?$/i;

const SHARED_FIELDS = [
  GSTIN_FIELD,
  defineField('number', 'Number', combineWords(DOCUMENT_WORDS, ['no', 'number', '']), {
    isRequired: true,
  }),
  defineField('date', 'Date', combineWords(DOCUMENT_WORDS, ['date', 'dt']), {
    isRequired: true,
    isDate: true,
  }),
  defineField('due_date', 'Due date', ['Due on', 'Due dt', 'Credit days'], {isDate: true}),
  defineField(
    'amount',
    'Outstanding',
    [
      ...combineWords(['Outstanding', 'Pending', 'Balance', 'Unpaid'], ['amount', 'amt', '']),
      'Balance due',
      'Amount due',
      'Due amount',
      'Amount',
    ],
    {isRequired: true},
  ),
  SIDE_FIELD,
];

const parseDocument = (readCell, dateOrder, {defaultSide, debitKind, creditKind}) => {
  requireValue(readCell('amount'), 'outstanding amount');
  const amount = readSignedAmount(readCell, 'amount', defaultSide).round(2);
  if (amount.eq(0)) {
    return null;
  }
  const date = requireValue(
    readCell('date', text => parseDate(text, dateOrder)),
    'date',
  );
  const parseDueDate = text =>
    DAY_COUNT_PATTERN.test(text) ? addDays(date, parseDayCount(text)) : parseDate(text, dateOrder);
  return {
    kind: amount.gt(0) ? debitKind : creditKind,
    party: requireValue(readCell('party'), 'party name'),
    gstin: readCell('gstin', parseGstin),
    number: requireValue(readCell('number', parseCode), 'number'),
    date,
    due_date: readCell('due_date', parseDueDate),
    amount: amount.abs().toFixed(2),
  };
};

/** @returns {import('./masterRows').Importer} */
const createDocumentImporter = ({partyLabel, partyNames, ...kindRules}) => {
  const fields = [
    defineField('party', partyLabel, [...partyNames, ...PARTY_NAMES], {isRequired: true}),
    ...SHARED_FIELDS,
  ];
  return {
    fields,
    batchSize: POSTED_BATCH_SIZE,
    buildImportRequest: options => buildRequest('POST', '/imports/opening-documents', options),
    parseTable: table =>
      parseMasterRows(table, {
        fields,
        parseRecord: readCell => parseDocument(readCell, table.dateOrder, kindRules),
        getKeyParts: ({kind, party, gstin, number, date}) => [kind, party, gstin, number, date],
      }),
  };
};

export const INVOICE_IMPORTER = createDocumentImporter({
  partyLabel: 'Customer',
  partyNames: CUSTOMER_NAMES,
  defaultSide: 'debit',
  debitKind: 'INVOICE',
  creditKind: 'CREDIT_NOTE',
});

export const BILL_IMPORTER = createDocumentImporter({
  partyLabel: 'Supplier',
  partyNames: SUPPLIER_NAMES,
  defaultSide: 'credit',
  debitKind: 'DEBIT_NOTE',
  creditKind: 'PURCHASE_BILL',
});
