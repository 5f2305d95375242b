import {buildTable, detectLayout} from '../layout';
import {addCustomColumns} from './customColumns';
import {ITEM_IMPORTER} from './items';

const {fields, parseTable} = addCustomColumns(ITEM_IMPORTER, [
  {id: 'weight-id', key: 'weight', label: 'Net weight', type: 'number', options: []},
  {id: 'approved-id', key: 'approved', label: 'Approved on', type: 'date', options: []},
  {id: 'coating-id', key: 'coating', label: 'Coating', type: 'select', options: ['Zinc', 'Nil']},
]);

const parseItemRow = cells => {
  const headings = ['Item name', 'NET WEIGHT (kg)', 'Approved on', 'Coating'];
  const sheets = [{rows: [headings, cells].map((row, index) => ({line: index + 1, cells: row}))}];
  return parseTable(buildTable(sheets, fields, detectLayout(sheets, fields)));
};

test('custom cells are read as users type them', () => {
  const {records} = parseItemRow(['Shaft', '1,250.50', '08/01/2027', 'ZINC']);

  expect(records[0].custom).toEqual({weight: '1250.5', approved: '2027-01-08', coating: 'Zinc'});
});

test('an option that looks like a blank cell is kept', () => {
  expect(parseItemRow(['Shaft', '-', '', 'Nil']).records[0].custom).toEqual({coating: 'Nil'});
});

test('an invalid cell is named with its line and field', () => {
  expect(parseItemRow(['Shaft', '', '', 'Gold'])).toMatchObject({
    records: [],
    problems: [{line: 2, message: 'Coating: "Gold" is not one of Zinc, Nil.'}],
  });
});
