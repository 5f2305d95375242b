const {readFileSync} = require('node:fs');
const expectedRows = require('../../src/services/imports/fixtures/bankExpected.json');
const {buildCsvFile, getSamplePath} = require('../support/pickedFiles');
const {expect, test} = require('../support/fixtures');

const ACCOUNT_PARAMS = {accountCode: 'bank'};
const DATE = '2025-12-15';

const listTxns = async owner =>
  (await owner.listRecords('/bank-txns')).sort((first, second) => first.sequence - second.sequence);

const listMatchCounts = async owner => (await listTxns(owner)).map(txn => txn.matches.length);

const openReconciliation = async (app, owner, rows = []) => {
  if (rows.length > 0) {
    await owner.post('/bank-imports', {
      account: 'bank',
      rows: rows.map(row => ({date: DATE, ...row})),
    });
  }
  await app.signIn(owner.email);
  await app.openScreen('BankReconciliation', ACCOUNT_PARAMS);
};

const chooseFile = async (app, file) => {
  await app.pressButton('Import statement');
  await app.pickFile('Choose file', file);
};

const createReceipt = async (owner, name, amount, overrides) => {
  const party = await owner.createParty({name});
  await owner.post('/payments', {
    party_id: party.id,
    direction: 'in',
    amount,
    date: DATE,
    ...overrides,
  });
};

/** Each page holds one entry, in date order: Sagar Tractors, then Deccan Pumps. */
const openPagedReconciliation = async (app, owner) => {
  await app.page.route(/\/bank-reconciliation(\/entries)?\?/, route =>
    route.continue({
      url: route
        .request()
        .url()
        .replace(/limit=\d+/, 'limit=1'),
    }),
  );
  await createReceipt(owner, 'Sagar Tractors', 100);
  await createReceipt(owner, 'Deccan Pumps', 200, {date: '2025-12-16'});
  await openReconciliation(app, owner, [{amount: 300, narration: 'CLEARING'}]);
};

test('each bank sample, unedited, gives the eight expected rows and can be removed', async ({
  app,
  owner,
}) => {
  await openReconciliation(app, owner);

  for (const fileName of ['hdfc.csv', 'axis.csv', 'kotak.csv', 'sbi.xls', 'icici.xlsx']) {
    await test.step(fileName, async () => {
      await chooseFile(app, getSamplePath(fileName));
      await app.pressButton('Import 8 entries');
      await expect.poll(() => listTxns(owner)).toMatchObject(expectedRows);

      await app.pressChip('Balance');
      await app.pressButton(`Remove ${fileName}`);
      await app.pressButton('Remove');
      await expect.poll(() => listTxns(owner)).toEqual([]);
    });
  }
});

test('importing four rows, then eight, then eight again adds 4, 4 and 0', async ({app, owner}) => {
  const lines = readFileSync(getSamplePath('axis.csv'), 'utf8').split('\n');
  await openReconciliation(app, owner);

  for (const [file, expectedMessage] of [
    [buildCsvFile(lines.slice(0, 19)), '4 entries added'],
    [buildCsvFile(lines), '4 entries added, 4 already imported'],
    [buildCsvFile(lines), '0 entries added, 8 already imported'],
  ]) {
    await chooseFile(app, file);
    await app.pressButton(/^Import \d entries/);
    await expect(app.getText(expectedMessage)).toBeVisible();
  }
});

test('unknown headings are mapped once and remembered', async ({app, owner}) => {
  await openReconciliation(app, owner);
  await chooseFile(app, buildCsvFile(['Tarikh,Vigat,Rakam', '15/12/2025,Fee,-5']));
  await app.pressRow('Choose the column for Date.');
  await app.selectOption('Date', '1. Tarikh');
  await app.selectOption('Amount, if in one column', '3. Rakam');
  await app.pressButton('Done');
  await app.pressButton('Import 1 entry');

  await chooseFile(
    app,
    buildCsvFile(['Tarikh,Vigat,Rakam', '16/12/2025,Fee,-7', '17/12/2025,Fee,x']),
  );

  await expect(app.getLabelledValue('Money out').first()).toContainText('₹7.00');
  await expect(app.getText(/^Line 3: "x" is not a number/)).toBeVisible();
});

test('a statement with misread signs imports only after its columns are corrected', async ({
  app,
  owner,
}) => {
  await openReconciliation(app, owner);
  await chooseFile(
    app,
    buildCsvFile(['Date,Amount,Flag,Balance', '15/12/2025,100,C,100', '16/12/2025,10,D,90']),
  );
  await expect(app.getText(/^Line 3: It reads as money in/)).toBeVisible();
  await expect(app.getButton(/^Import \d/)).toBeHidden();

  await app.pressRow('It reads as money in');
  await app.selectOption('Dr or Cr of the amount', '3. Flag');
  await app.pressButton('Done');
  await app.pressButton('Import 2 entries');

  await expect.poll(() => listTxns(owner)).toMatchObject([{amount: '100.00'}, {amount: '-10.00'}]);
});

test('an accountant of one branch is told why there is no statement', async ({app, owner}) => {
  await owner.post('/branches', {name: 'Morbi depot'});
  const accountant = await owner.addUser('accountant');
  await owner.patch(`/users/${accountant.userId}`, {branch_ids: [owner.branchId]});
  await app.signIn(accountant.email);

  await app.openScreen('BankAccountList');

  await expect(app.getText('A bank statement covers every branch')).toBeVisible();
});

test('exact matches are accepted together, and a likely one is left to the user', async ({
  app,
  owner,
}) => {
  await createReceipt(owner, 'Sagar Tractors', 100, {reference: 'N337260011'});
  await createReceipt(owner, 'Deccan Pumps', 200);
  await createReceipt(owner, 'Malwa Spares', 300);
  await openReconciliation(app, owner, [
    {amount: 100, narration: 'NEFT N337260011'},
    {amount: 200, narration: 'UPI DECCAN PUMPS'},
    {amount: 300, narration: 'CLEARING'},
  ]);

  await app.pressButton('Accept 2 exact matches');

  await expect(app.getText('2 of 3 matched')).toBeVisible();
  await expect.poll(() => listMatchCounts(owner)).toEqual([1, 1, 0]);
});

test('one row is matched to several payments, and unmatched', async ({app, owner}) => {
  await createReceipt(owner, 'Sagar Tractors', 100);
  await createReceipt(owner, 'Deccan Pumps', 200);
  await openReconciliation(app, owner, [{amount: 300, narration: 'CLEARING'}]);

  await app.pressButton('Find');
  await app.pressText('Sagar Tractors');
  await expect(app.getText('₹200.00 short')).toBeVisible();
  await app.pressText('Deccan Pumps');
  await app.pressButton('Match 2 entries');
  await expect.poll(() => listMatchCounts(owner)).toEqual([2]);

  await app.pressChip('Matched');
  await app.pressRow('CLEARING');
  await app.pressButton('Unmatch');
  await expect.poll(() => listMatchCounts(owner)).toEqual([0]);
});

test('entries over the limit are paged, searched and matched', async ({app, owner, page}) => {
  await openPagedReconciliation(app, owner);

  await app.pressChip('Not in bank');
  await app.pressButton('Show more');
  await expect(app.getText('Deccan Pumps')).toBeVisible();
  await app.pressChip(/^To match/);
  await app.pressButton('Find');
  await app.pressText('Sagar Tractors');
  await page.getByPlaceholder('Party, number or amount').fill('deccan');
  await app.pressText('Deccan Pumps');
  await app.pressButton('Match 2 entries');

  await expect.poll(() => listMatchCounts(owner)).toEqual([2]);
});

test('a reversed receipt leaves a later page of Not in bank', async ({app, owner}) => {
  await openPagedReconciliation(app, owner);
  await createReceipt(owner, 'Malwa Spares', 400, {date: '2025-12-17'});
  const payments = await owner.listRecords('/payments');
  const receipt = payments.find(({amount}) => amount === '200.00');
  await app.pressChip('Not in bank');
  await app.pressButton('Show more');
  await expect(app.getText('Deccan Pumps')).toBeVisible();

  await owner.post(`/payments/${receipt.id}/reverse`, {reason: 'Cheque bounced'});

  await expect(app.getText('Malwa Spares')).toBeVisible();
  await expect(app.getText('Deccan Pumps')).toBeHidden();
});

test('an entry selected in a search stays listed after the search', async ({app, owner}) => {
  await openPagedReconciliation(app, owner);
  await app.pressButton('Find');
  await app.fillSearch('deccan');
  await app.pressText('Deccan Pumps');

  await app.fillSearch('');

  await expect(app.getText('Sagar Tractors')).toBeVisible();
  await expect(app.getCheckbox(/Deccan Pumps/)).toBeChecked();
});

test('a failed search keeps its text and the bank entry, and can be retried', async ({
  app,
  owner,
  page,
}) => {
  await openPagedReconciliation(app, owner);
  await app.pressButton('Find');
  await page.route(/search=deccan/, route => route.abort());

  await app.fillSearch('deccan');
  await expect(app.getText('Try again')).toBeVisible();
  await expect(page.getByRole('searchbox')).toHaveValue('deccan');
  await expect(app.getText('CLEARING')).toBeVisible();
  await page.unroute(/search=deccan/);
  await app.pressText('Try again');

  await expect(app.getText('Deccan Pumps')).toBeVisible();
});

test('an expense, a receipt and a transfer made offline from rows are matched', async ({
  app,
  owner,
}) => {
  await owner.createParty();
  await openReconciliation(app, owner, [
    {amount: 900, balance: 900, narration: 'NEFT SAGAR TRACTORS'},
    {amount: '-17.70', balance: '882.30', narration: 'SMS CHARGES'},
    {amount: -500, balance: '382.30', narration: 'CASH WDL'},
  ]);
  await expect(app.getButton('Add as expense')).toBeVisible();
  await app.setOffline(true);

  for (const [addLabel, saveLabel] of [
    ['Add as receipt', 'Save payment'],
    ['Add as expense', 'Save expense'],
    ['Add as transfer', 'Save transfer'],
  ]) {
    await app.pressButton(addLabel);
    await app.pressButton(saveLabel);
    await expect(app.getText('Match bank entries')).toBeVisible();
    await expect(app.getButton(addLabel)).toBeHidden();
  }
  await expect(app.getText('Everything is matched')).toBeVisible();
  await app.setOffline(false);

  await expect.poll(() => listMatchCounts(owner)).toEqual([1, 1, 1]);
  await expect(app.getText('Books and bank agree')).toBeVisible();
});
