import {parseContent, readFixture, readSheets} from '../../../dev/testing/importFiles';
import {BANK_FIELDS} from './bankFields';
import {parseBankStatement} from './bankStatement';
import expectedRecords from './fixtures/bankExpected.json';

const HEADER = 'Date,Narration,Debit,Credit,Balance';

const readStatement = content =>
  parseContent({fields: BANK_FIELDS, parseTable: parseBankStatement}, content);

const readLines = (...lines) => readStatement(lines.join('\n'));

const reverseTransactions = text => {
  const transactionLines = text.match(/^\d+ Dec.*/gm);
  return text.replace(/^\d+ Dec.*/gm, () => transactionLines.pop());
};

const CLEAN_RESULT = {records: expectedRecords, problems: [], warnings: []};

test.each(['hdfc.csv', 'axis.csv', 'kotak.csv', 'sbi.xls'])(
  '%s gives the eight rows',
  async name => {
    expect(await readStatement(readFixture(name))).toMatchObject(CLEAN_RESULT);
  },
);

test.each([
  ['semicolons', text => text.replaceAll('\t', ';')],
  ['pipes', text => text.replaceAll('\t', '|')],
  ['lower case', text => text.toLowerCase()],
  ['dotted dates', text => text.replaceAll(' Dec ', '.12.')],
  ['month-first dates', text => text.replace(/(\d+) Dec /g, '12/$1/')],
  ['newest-first order', reverseTransactions],
  ['more title rows', text => `Date, amount and balance\n\n${text}`],
  ['UTF-16', text => Buffer.from(`\uFEFF${text}`, 'utf16le')],
])('a statement with %s gives the same rows', async (_, rewriteText) => {
  expect(await readStatement(rewriteText(String(readFixture('sbi.xls'))))).toMatchObject(
    CLEAN_RESULT,
  );
});

test('a summary whose opening balance resembles a spreadsheet date is no transaction', async () => {
  const text = String(readFixture('hdfc.csv')).replace('250000.00', '46000');

  expect(await readStatement(text)).toMatchObject(CLEAN_RESULT);
});

test.each([
  ['32/12/2026,Fee,5,,', '"32/12/2026" is not a date.'],
  [',Fee,5,,', 'The date is missing.'],
  ['14/12/2026,Fee,,,', 'The amount is missing.'],
  ['14/12/2026,Fee,five,,', '"five" is not a number. Write it like 1,250.50.'],
  ['14/12/2026,Fee,1.234,,', '-1.234 is not an amount in rupees and paise.'],
  ['14/12/2026,Fee,5,6,', 'It has both money in and money out.'],
  [
    '14/12/2026,Fee, SMS,5,,95',
    'It has more columns than the headings. Look for a stray separator.',
  ],
  ['14/12/2026;Fee;5', '"14/12/2026;Fee;5" is not a date.'],
])('the last row %s is named with its line', async (row, message) => {
  const {problems} = await readLines(HEADER, '', '13/12/2026,Cash,,100,100', row);

  expect(problems).toEqual([{line: 4, message}]);
});

test('a missing row breaks the running balance', async () => {
  const {warnings} = await readLines(HEADER, '13/12/2026,A,,100,100', '15/12/2026,B,10,,70');

  expect(warnings).toEqual([
    {line: 3, message: 'The balance is ₹70.00, but the rows before it give ₹90.00.'},
  ]);
});

test.each([
  [
    'swapped columns',
    [HEADER, '13/12/2026,A,100,,100', '14/12/2026,B,50,,150'],
    'Line 3: It reads as money out, but the balance rises by that amount.',
  ],
  [
    'an unmapped Dr/Cr column',
    [
      'Date,Amount,Flag,Balance',
      '13/12/2026,100,C,100',
      '14/12/2026,5,C,105',
      '15/12/2026,10,D,95',
    ],
    'Line 4: It reads as money in, but the balance falls by that amount.',
  ],
])('a statement with %s is refused', async (_, lines, expectedMessage) => {
  await expect(readLines(...lines)).rejects.toThrow(expectedMessage);
});

test('a reordered day gives warnings, and is not refused for its signs', async () => {
  const {warnings} = await readLines(
    HEADER,
    '13/12/2026,A,,100,100',
    '14/12/2026,C,10,,80',
    '14/12/2026,B,10,,90',
  );

  expect(warnings.map(warning => warning.line)).toEqual([3, 4]);
});

test('the balance decides the order of a single day', async () => {
  const {records} = await readLines(HEADER, '13/12/2026,B,10,,90', '13/12/2026,A,,100,100');

  expect(records.map(record => record.narration)).toEqual(['A', 'B']);
});

test('a Dr balance is an overdraft', async () => {
  const {records} = await readLines(`${HEADER},Dr/Cr`, '13/12/2026,A,,100,400,DR');

  expect(records).toMatchObject([{amount: '100.00', balance: '-400.00'}]);
});

test.each([
  ['-10', '-5', ['-10.00', '-5.00']],
  ['10', '-5', ['-10.00', '5.00']],
])('withdrawals of %s and %s are %j', async (first, second, expectedAmounts) => {
  const {records} = await readLines(HEADER, `13/12/2026,A,${first},,`, `14/12/2026,B,${second},,`);

  expect(records.map(record => record.amount)).toEqual(expectedAmounts);
});

test('a narration that wraps onto the next line stays with its row', async () => {
  const {records} = await readLines(HEADER, '13/12/2026,UPI,,100,100', ',633900000103 NAMUNA,,,');

  expect(records).toMatchObject([
    {narration: 'UPI 633900000103 NAMUNA', reference: '633900000103'},
  ]);
});

test('opening and total rows are listed as skipped, but a payee named Total is read', async () => {
  const result = await readLines(
    HEADER,
    '13/12/2026,Opening Balance,,,100',
    '13/12/2026,TOTAL GAS,10,,90',
    ',Total,10,0,',
  );

  expect(result).toMatchObject({records: [{line: 3}], skippedLines: [{line: 2}, {line: 4}]});
});

test.each([
  ['', 'This file is empty.'],
  ['%PDF-1.7', 'This is a PDF.'],
  ['<html><table>', 'This is a web page or XML.'],
  [`${HEADER}\n13/12/2026,"Fee,5,,\n14/12/2026,Fee,5,,`, 'Line 2 has a quotation mark'],
  ['Date,Narration\n13/12/2026,Fee', 'Choose the columns for money out and money in'],
])('the file %j is refused', async (content, message) => {
  await expect(readStatement(content)).rejects.toThrow(message);
});

test('a file above the size limit is refused', async () => {
  await expect(readSheets(HEADER, 21 * 1024 * 1024)).rejects.toThrow('The limit is 20 MB.');
});

test('a file above the row limit is refused', async () => {
  await expect(readStatement('1,2\n'.repeat(51_000))).rejects.toThrow('up to 50,000 rows');
});
