import {parseDelimitedText} from './delimitedText';
import {buildTable, detectLayout} from './layout';

const FIELDS = [
  {key: 'code', names: ['E. Code']},
  {key: 'name', names: ['Name']},
];

const readTable = (texts, savedMappings) => {
  const sheets = texts.map(text => ({rows: parseDelimitedText(text)}));
  return buildTable(sheets, FIELDS, detectLayout(sheets, FIELDS, savedMappings));
};

const listValues = table => table.rows.map(row => row.values);

test('the sheet that names the most fields is read', () => {
  const table = readTable(['Name,Notes\nA,B', 'Staff\nNAME*,e code (old)\nAsha,0007']);

  expect(listValues(table)).toEqual([{code: '0007', name: 'Asha'}]);
});

test('a repeated header is left out', () => {
  const table = readTable(['E. Code,Name\n1,Asha\nE. Code,Name\n2,Ravi']);

  expect(listValues(table).map(values => values.name)).toEqual(['Asha', 'Ravi']);
});

test('line numbers count the line breaks inside cells', () => {
  const table = readTable(['E. Code,Name\n1,"Asha\nPatel"\n2,Ravi']);

  expect(table.rows.map(row => row.line)).toEqual([2, 4]);
});

test('a saved mapping applies to the same headings under other title rows', () => {
  const saved = {...readTable(['Naam,Ank\nAsha,1']).mapping, columns: {name: 0, code: 1}};

  const table = readTable(['Staff list\nNAAM,ANK\nRavi,2'], [saved]);

  expect(listValues(table)).toEqual([{code: '2', name: 'Ravi'}]);
});

test('a file without headings keeps its first row', () => {
  const table = readTable(['0007\tAsha'], [{header: '', columns: {code: 0}}]);

  expect(listValues(table)).toEqual([{code: '0007', name: ''}]);
});
