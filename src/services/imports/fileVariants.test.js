import Papa from 'papaparse';
import {parseContent, readFixture, readSheets} from '../../../dev/testing/importFiles';
import {BANK_FIELDS} from './bankFields';
import {parseBankStatement} from './bankStatement';
import {BOM_IMPORTER} from './masters/boms';
import {EMPLOYEE_IMPORTER} from './masters/employees';
import {ITEM_IMPORTER} from './masters/items';
import {BILL_IMPORTER, INVOICE_IMPORTER} from './masters/openingDocuments';
import {STOCK_IMPORTER} from './masters/openingStock';
import {PARTY_IMPORTER} from './masters/parties';
import {PRICE_IMPORTER} from './masters/prices';
import {PUNCH_FIELDS} from './punchFields';
import {parsePunchTable} from './punchFile';

const BANK_IMPORTER = {fields: BANK_FIELDS, parseTable: parseBankStatement};
const PUNCH_IMPORTER = {fields: PUNCH_FIELDS, parseTable: parsePunchTable};

const IMPORTERS_BY_FILE_NAME = {
  'axis.csv': BANK_IMPORTER,
  'hdfc.csv': BANK_IMPORTER,
  'kotak.csv': BANK_IMPORTER,
  'biometric/essl_daily_report.csv': PUNCH_IMPORTER,
  'biometric/zkteco_report.csv': PUNCH_IMPORTER,
  'masters/bills.csv': BILL_IMPORTER,
  'masters/boms.csv': BOM_IMPORTER,
  'masters/employees.csv': EMPLOYEE_IMPORTER,
  'masters/invoices.csv': INVOICE_IMPORTER,
  'masters/items_manual.csv': ITEM_IMPORTER,
  'masters/parties_manual.csv': PARTY_IMPORTER,
  'masters/prices.csv': PRICE_IMPORTER,
  'masters/stock.csv': STOCK_IMPORTER,
};

const reverseColumns = rows => {
  const width = Math.max(...rows.map(cells => cells.length));
  return rows.map(cells => Array.from({length: width}, (_, index) => cells[width - 1 - index]));
};

const VARIANT_WRITERS = {
  semicolons: rows => Papa.unparse(rows, {delimiter: ';'}),
  tabs: rows => Papa.unparse(rows, {delimiter: '\t'}),
  'every cell quoted': rows => Papa.unparse(rows, {quotes: true}),
  'carriage returns alone': rows => Papa.unparse(rows, {newline: '\r'}),
  'a byte order mark': rows => `\uFEFF${Papa.unparse(rows)}`,
  'UTF-16': rows => Buffer.from(`\uFEFF${Papa.unparse(rows)}`, 'utf16le'),
  'title rows': rows => Papa.unparse([['Kalpit Auto Parts'], [''], ...rows]),
  'empty rows': rows => Papa.unparse(rows.flatMap(cells => [cells, cells.map(() => '')])),
  'empty outer columns': rows => Papa.unparse(rows.map(cells => ['', ...cells, ''])),
  'padded cells': rows => Papa.unparse(rows.map(cells => cells.map(cell => ` ${cell}\u00A0`))),
  'reversed columns': rows => Papa.unparse(reverseColumns(rows)),
};

/** Resolves to what the importer would send and report, without line numbers. */
const summarizeImport = async (importer, content) => {
  const {records, problems} = await parseContent(importer, content);
  return {
    records: records.map(record => ({...record, line: undefined})),
    problemCount: problems.length,
  };
};

describe.each(Object.entries(IMPORTERS_BY_FILE_NAME))('%s', (fileName, importer) => {
  const content = readFixture(fileName);

  test('has records', async () => {
    expect((await parseContent(importer, content)).records).not.toEqual([]);
  });

  test.each(Object.keys(VARIANT_WRITERS))('gives the same records with %s', async variantName => {
    const [{rows}] = await readSheets(content);
    const expected = await summarizeImport(importer, content);

    const variant = VARIANT_WRITERS[variantName](rows.map(row => row.cells));

    expect(await summarizeImport(importer, variant)).toEqual(expected);
  });
});
