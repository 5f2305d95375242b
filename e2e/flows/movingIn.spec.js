const expectedMasters = require('../../src/services/imports/fixtures/masters/expected.json');
const {buildCsvFile, getSamplePath} = require('../support/pickedFiles');
const {expect, test} = require('../support/fixtures');
const {confirmImport, importFile, previewFile} = require('../support/masterImports');
const {readWorkbook} = require('../support/sharedFiles');

const indexByName = records => Object.fromEntries(records.map(record => [record.name, record]));

const getExpectedRecords = (fileName, entity) => {
  const absentFields = expectedMasters.absent_fields[fileName][entity];
  const omitAbsentFields = record =>
    Object.fromEntries(Object.entries(record).filter(([name]) => !absentFields.includes(name)));
  return indexByName(expectedMasters[entity].map(omitAbsentFields));
};

const fetchItems = async owner => {
  const {items, stock_balances} = (await owner.pullRecords()).records;
  const describeItem = item => {
    const balance = stock_balances.find(({item_id}) => item_id === item.id);
    const [pieceUnit] = item.alternate_units;
    return {
      ...item,
      gst_rate: String(Number(item.gst_rate)),
      sale_rate: item.sale_rate?.replace(/00$/, ''),
      reorder_level: String(Number(item.reorder_level)),
      opening_quantity: balance?.qty ?? '0.000',
      opening_value: balance?.value ?? '0.00',
      pieces_per_unit: pieceUnit ? String(1 / pieceUnit.ratio) : null,
    };
  };
  return indexByName(items.map(describeItem));
};

const fetchParties = async owner => {
  const {parties, party_balances} = (await owner.pullRecords()).records;
  const describeParty = party => {
    const {receivable, payable} = party_balances.find(({party_id}) => party_id === party.id);
    return {
      ...party,
      ledger_side: Number(receivable) ? 'debtor' : 'creditor',
      opening_balance: (receivable - payable).toFixed(2),
    };
  };
  return indexByName(parties.map(describeParty));
};

test.beforeEach(({app, owner}) => app.signIn(owner.email));

test('the checklist leads to an import, and counts it as done', async ({app, owner}) => {
  await app.pressRow('Bring in your items');
  await app.pickFile('Choose file', getSamplePath('masters/vyapar_items.xlsx'));
  await confirmImport(app, '5 items');

  expect(await fetchItems(owner)).toMatchObject(getExpectedRecords('vyapar_items.xlsx', 'items'));
  await expect(app.getText(/^2 of 8 done/)).toBeVisible();
});

test('a dismissed checklist stays hidden after a restart', async ({app, owner, page}) => {
  await expect(app.getText('Get started')).toBeVisible();
  await app.pressButton('Hide');
  await expect(app.getText('Get started')).toBeHidden();
  await app.waitUntilPersisted('checklist', owner.companyId);

  await page.reload();

  await app.expectSyncStatus('Synced');
  await expect(app.getText('Get started')).toBeHidden();
});

test.describe('from Admin', () => {
  test.beforeEach(async ({app}) => {
    await app.openScreen('Admin');
    await app.pressRow('Moving in');
  });

  test('Tally masters give the expected values, and a repeat adds nothing', async ({
    app,
    owner,
  }) => {
    await importFile(app, 'Items', 'tally_masters.xml', '5 items');
    await importFile(app, 'Parties', 'tally_masters.xml', '4 parties');
    await previewFile(app, 'Items', 'items_manual.csv');

    await expect(app.getButton('Nothing new to import')).toBeDisabled();
    expect(await fetchItems(owner)).toMatchObject(getExpectedRecords('tally_masters.xml', 'items'));
    expect(await fetchParties(owner)).toMatchObject(
      getExpectedRecords('tally_masters.xml', 'parties'),
    );
  });

  test('unpaid invoices and bills leave the imported balances unchanged', async ({app, owner}) => {
    await importFile(app, 'Parties', 'parties_manual.csv', '4 parties');
    await importFile(app, 'Unpaid invoices', 'invoices.csv', '3 invoices');
    await importFile(app, 'Unpaid bills', 'bills.csv', '2 bills');

    expect(await fetchParties(owner)).toMatchObject(
      getExpectedRecords('parties_manual.csv', 'parties'),
    );
  });

  test('a typed item list is followed by stock, prices, BOMs and employees', async ({
    app,
    owner,
  }) => {
    await importFile(app, 'Items', 'items_manual.csv', '5 items');
    expect(await fetchItems(owner)).toMatchObject(getExpectedRecords('items_manual.csv', 'items'));

    await importFile(app, 'Opening stock', 'stock.csv', '2 stock lines');
    await importFile(app, 'Price lists', 'prices.csv', '3 rates');
    await importFile(app, 'BOMs', 'boms.csv', '2 BOMs');
    await importFile(app, 'Employees', 'employees.csv', '2 employees');
  });

  test('the preview names each invalid row with its line and cause', async ({app, owner}) => {
    await previewFile(
      app,
      'Items',
      buildCsvFile(['Name,HSN,GST', 'Bolt,7318,18', 'Nut,73X8,18', 'Pin,7318,17']),
    );

    await expect(app.getText('Line 3: HSN: An HSN code has 4, 6 or 8 digits.')).toBeVisible();
    await expect(app.getText('Line 4: GST rate: "17" is not a GST rate.')).toBeVisible();
    expect(await owner.listRecords('/items')).toEqual([]);
    await confirmImport(app, '1 item');
  });

  test('an import that loses a response finishes without duplicates', async ({
    app,
    owner,
    page,
  }) => {
    const lines = Array.from({length: 30}, (_, index) => `Dealer ${index},100`);
    await previewFile(app, 'Parties', buildCsvFile(['Name,Balance', ...lines]));
    await expect(app.getButton('Import 30 parties')).toBeVisible();
    const dropResponse = async route => {
      await route.fetch();
      await route.abort();
    };
    await page.route('**/imports/parties', dropResponse, {times: 1});

    await app.pressButton('Import 30 parties');
    await app.pressButton('Try again');

    await expect(app.getText('5 parties imported')).toBeVisible();
    const {party_balances} = (await owner.pullRecords()).records;
    expect(party_balances.map(balance => balance.receivable)).toEqual(Array(30).fill('100.00'));
  });

  test('a template is a workbook of headings', async ({app}) => {
    await app.pressRow('Price lists');
    await app.pressButton('Get a blank template');

    expect(readWorkbook(await app.takeSharedFile())).toEqual({
      'Price lists': [['Item code', 'Item name', 'Unit', 'Rate', 'From quantity']],
    });
  });
});
