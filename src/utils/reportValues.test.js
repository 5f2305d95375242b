import {findCommonKeyColumn, groupRowColumns} from './reportValues';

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

test('a subtotal does not affect the common key column', () => {
  expect(findCommonKeyColumn(COLUMNS, [{debit: '5'}, {credit: '5', style: 'subtotal'}])).toBe(
    DEBIT,
  );
});

test('debits mixed with credits have no common key column', () => {
  expect(findCommonKeyColumn(COLUMNS, [{debit: '5'}, {credit: '5'}])).toBeUndefined();
});
