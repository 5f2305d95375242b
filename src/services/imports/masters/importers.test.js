import {parseContent, readFixture} from '../../../../dev/testing/importFiles';
import {recogniseColumns} from '../layout';
import {BOM_IMPORTER} from './boms';
import {EMPLOYEE_IMPORTER} from './employees';
import {ITEM_IMPORTER} from './items';
import {BILL_IMPORTER, INVOICE_IMPORTER} from './openingDocuments';
import {STOCK_IMPORTER} from './openingStock';
import {PARTY_IMPORTER} from './parties';
import {PRICE_IMPORTER} from './prices';

const parseLines = (importer, ...lines) => parseContent(importer, lines.join('\n'));

const parseFixture = (importer, name) => parseContent(importer, readFixture(`masters/${name}`));

/** Parses one row with a name and `cellsByHeading`. */
const parseNamedRow = (importer, cellsByHeading) =>
  parseLines(
    importer,
    ['Name', ...Object.keys(cellsByHeading)].join('\t'),
    ['Sample', ...Object.values(cellsByHeading)].join('\t'),
  );

test.each(
  Object.entries({
    ITEM_IMPORTER,
    PARTY_IMPORTER,
    STOCK_IMPORTER,
    INVOICE_IMPORTER,
    BILL_IMPORTER,
    PRICE_IMPORTER,
    BOM_IMPORTER,
    EMPLOYEE_IMPORTER,
  }),
)('%s recognises each heading of its template', (_, {fields}) => {
  const labels = fields.map(field => field.label);

  expect(recogniseColumns(labels, fields)).toEqual(
    Object.fromEntries(fields.map(({key}, index) => [key, index])),
  );
});

describe('items', () => {
  test('a total row is skipped and listed', async () => {
    const {records, problems, skippedLines} = await parseFixture(ITEM_IMPORTER, 'items_manual.csv');

    expect(records.map(item => item.line)).toEqual([5, 6, 7, 9, 10]);
    expect({problems, skippedLines}).toMatchObject({problems: [], skippedLines: [{line: 11}]});
  });

  test.each([
    [{GST: '0.18'}, {gst_rate: '18'}],
    [{GST: '0.25'}, {gst_rate: '0.25'}],
    [{GST: 'Exempted'}, {gst_rate: '0', gst_treatment: 'exempt'}],
    [{UQC: 'KGS-KILOGRAMS'}, {uom: 'KGS'}],
    [{Unit: 'Pcs.'}, {uom: 'NOS'}],
    [{HSN: '8482.10.10'}, {hsn: '84821010'}],
    [{Stock: '12.5 kg'}, {uom: 'KGS', opening_stock: {qty: '12.5'}}],
    [{'Opening stock': '5', 'Closing stock': '8'}, {opening_stock: {qty: '8'}}],
  ])('%j is read as %j', async (cells, expected) => {
    expect((await parseNamedRow(ITEM_IMPORTER, cells)).records).toMatchObject([expected]);
  });

  test.each([
    [{GST: '9'}, 'GST rate: "9" is not a GST rate.'],
    [{Price: '12,5'}, 'Sale rate: "12,5" is not a number.'],
    [{Barcode: '8.90123E+12'}, 'Barcode: "8.90123E+12" has lost digits.'],
    [{Stock: '5 kg', Unit: 'Nos'}, 'The quantity is in KGS, but the unit is NOS.'],
  ])('%j is a problem', async (cells, expectedText) => {
    expect((await parseNamedRow(ITEM_IMPORTER, cells)).problems).toEqual([
      {line: 2, message: expect.stringContaining(expectedText)},
    ]);
  });

  test.each([{Stock: '-4'}, {Unit: 'Box', 'Alt unit': 'Nos'}])(
    '%j is left out with a warning',
    async cells => {
      expect(await parseNamedRow(ITEM_IMPORTER, cells)).toMatchObject({
        records: [{opening_stock: undefined, alternate_units: []}],
        warnings: [{line: 2}],
      });
    },
  );

  test('12 pieces to a box makes the piece the stock unit, at the same stock value', async () => {
    const units = {Unit: 'Box', 'Alt unit': 'Nos', Conversion: '12'};
    const figures = {Stock: '5', Cost: '100', Price: '590', 'Min qty': '2'};

    expect(await parseNamedRow(ITEM_IMPORTER, {...units, ...figures})).toMatchObject({
      records: [
        {
          uom: 'NOS',
          alternate_units: [{uom: 'BOX', ratio: '12'}],
          sale_rate: '49.1667',
          purchase_rate: '8.3333',
          reorder_level: '24',
          opening_stock: {qty: '60', value: '500'},
        },
      ],
      warnings: [{line: 2, message: expect.stringContaining('1 box = 12 pcs')}],
    });
  });

  test('a total is recognised in any column', async () => {
    const {records} = await parseLines(ITEM_IMPORTER, 'Stock,Name', '5,Total oil', '5 Nos,Total');

    expect(records).toMatchObject([{name: 'Total oil'}]);
  });

  test('a name alone among full rows is a heading', async () => {
    const result = await parseLines(ITEM_IMPORTER, 'Name,HSN,GST', 'Fasteners,,', 'Bolt,7318,18');

    expect(result).toMatchObject({records: [{name: 'Bolt'}], warnings: [{line: 2}]});
  });

  test('a name alone in a list of names is an item', async () => {
    const {records} = await parseLines(ITEM_IMPORTER, 'Name,HSN,GST', 'Nut,,', 'Bolt,,');

    expect(records).toMatchObject([{name: 'Nut'}, {name: 'Bolt'}]);
  });

  test('a repeated code names its first line', async () => {
    const {problems} = await parseLines(ITEM_IMPORTER, 'Code,Name', 'A-1,Bolt', 'a-1,Nut');

    expect(problems).toEqual([{line: 3, message: 'This is already on line 2.'}]);
  });
});

describe('parties', () => {
  test.each([
    [{Type: 'Vendor', Balance: '500'}, {opening_balance: '-500.00'}],
    [{Type: 'Sundry Creditors', Balance: '500', 'Dr/Cr': 'Dr'}, {opening_balance: '500.00'}],
    [{Debit: '0', Credit: '75'}, {opening_balance: '-75.00'}],
    [{Debit: '900', Credit: '75', Balance: '10'}, {opening_balance: '10.00'}],
    [{GSTIN: '27ZZZCN0001Z1ZC'}, {state_code: '27', gst_category: 'regular'}],
    [{State: 'Jammu & Kashmir'}, {state_code: '01', gst_category: 'unregistered'}],
    [
      {State: 'Dubai', Country: 'UAE'},
      {state_code: '96', gst_category: 'overseas'},
    ],
    [{'Credit limit': '0.00'}, {credit_limit: undefined}],
    [{Mobile: '9800000001 / 9800000002'}, {phone: '9800000001'}],
  ])('%j is read as %j', async (cells, expected) => {
    expect((await parseNamedRow(PARTY_IMPORTER, cells)).records).toMatchObject([expected]);
  });

  test("a supplier's negative balance is ambiguous", async () => {
    const {problems} = await parseNamedRow(PARTY_IMPORTER, {Type: 'Supplier', Balance: '-500'});

    expect(problems[0].message).toMatch('"-500" can be read two ways.');
  });
});

test('a debit among bills is a debit note, and a credit period gives the due date', async () => {
  const {records} = await parseLines(
    BILL_IMPORTER,
    'Supplier,Number,Date,Due date,Outstanding',
    'Udaharan,7,20260210,30 Days,500.00 Dr',
  );

  expect(records).toMatchObject([{kind: 'DEBIT_NOTE', due_date: '2026-03-12', amount: '500.00'}]);
});

describe('BOMs', () => {
  const parseBomLines = (...lines) => parseLines(BOM_IMPORTER, 'Product,Component,Qty', ...lines);

  test('a row without a product belongs to the product above', async () => {
    const {records} = await parseBomLines('Hub,Body,1', ',Bolt,4', 'Axle,,', ',Bar,2');

    expect(records).toMatchObject([
      {product: 'Hub', components: [{item: 'Body'}, {item: 'Bolt'}]},
      {product: 'Axle', components: [{item: 'Bar'}]},
    ]);
  });

  test.each([',Bolt,four', ',Bolt,'])(
    'the line "%s" leaves out its whole BOM',
    async invalidLine => {
      const {records, problems} = await parseBomLines('Hub,Body,1', invalidLine, 'Axle,Bar,2');

      expect(records).toMatchObject([{product: 'Axle'}]);
      expect(problems.map(problem => problem.line)).toEqual([2, 3]);
    },
  );
});

describe('employees', () => {
  test('allowances become pay components, and a UAN turns on PF', async () => {
    const {records} = await parseFixture(EMPLOYEE_IMPORTER, 'employees.csv');

    expect(records).toMatchObject([
      {
        pf: true,
        pay: {components: [{amount: '12400'}, {amount: '1500.5', is_pf_wage: true}, {name: 'HRA'}]},
      },
      {pf: undefined, pay: {components: [{amount: '15000'}]}},
    ]);
  });

  test('a two-digit birth year is in the past', async () => {
    const {records} = await parseNamedRow(EMPLOYEE_IMPORTER, {
      Code: '1',
      DOJ: '15/4/21',
      DOB: '23/8/68',
    });

    expect(records).toMatchObject([{doj: '2021-04-15', date_of_birth: '1968-08-23'}]);
  });
});
