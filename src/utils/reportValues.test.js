import {
  findCommonKeyColumn,
  formatCompactValue,
  groupRowColumns,
  omitBlankColumns,
} from './reportValues';

const NAME = {key: 'name', type: 'text'};
const UNIT = {key: 'uom', type: 'code'};
const DEBIT = {key: 'debit', type: 'money', is_key_figure: true};
const CREDIT = {key: 'credit', type: 'money', is_key_figure: true};
const TAX = {key: 'tax', type: 'money'};
const BALANCE = {key: 'balance', type: 'balance'};
const COLUMNS = [NAME, UNIT, DEBIT, CREDIT, TAX, BALANCE];

test('a row of zeros keeps only its key figure and its balance', () => {
  const row = {name: 'Freight', uom: 'NA', debit: '0.00', tax: '0.00', balance: '0.00'};

  expect(groupRowColumns(COLUMNS, row)).toEqual({
    keyColumn: DEBIT,
    detailColumns: [],
    figureColumns: [BALANCE],
  });
});

test.each([
  ['a unit', UNIT, 'pcs'],
  ['an all-digit code', {key: 'uan', type: 'code'}, '100000000002'],
  ['a deadline', {key: 'return_by', label: 'Return by', type: 'date'}, '2027-12-24'],
])('%s is shown with its label', (_, column, value) => {
  const row = {name: 'Bracket', [column.key]: value};

  expect(groupRowColumns([NAME, column], row).figureColumns).toEqual([column]);
});

test.each([
  ['a document number', {key: 'number', type: 'code'}, 'INV/26-27/0001'],
  ["the row's own date", {key: 'date', label: 'Date', type: 'date'}, '2027-01-08'],
])('%s is shown without a label', (_, column, value) => {
  const row = {name: 'Bracket', [column.key]: value};

  expect(groupRowColumns([NAME, column], row).detailColumns).toEqual([column]);
});

test('a column with only a zero total is omitted, unless it is a key figure', () => {
  const rows = [
    {name: 'Freight', debit: '5.00', balance: '0.00'},
    {name: 'Total', debit: '5.00', credit: '0.00', tax: '0.00', style: 'subtotal'},
  ];

  expect(omitBlankColumns(COLUMNS, rows)).toEqual([NAME, DEBIT, CREDIT, BALANCE]);
});

test.each([
  ['23.816', '23.82'],
  ['1840000', '18.4 L'],
  ['21000000', '2.1 Cr'],
])('a chart shows the quantity %s as %s', (value, expected) => {
  expect(formatCompactValue(value, 'quantity')).toBe(expected);
});

test('a subtotal does not affect the common key column', () => {
  expect(findCommonKeyColumn(COLUMNS, [{debit: '5'}, {credit: '5', style: 'subtotal'}])).toBe(
    DEBIT,
  );
});

test('debits mixed with credits have no common key column', () => {
  expect(findCommonKeyColumn(COLUMNS, [{debit: '5'}, {credit: '5'}])).toBeUndefined();
});
