const {expect, test} = require('../support/fixtures');
const {exportReport} = require('../support/sharedFiles');

const getBalances = async owner => (await owner.get('/account-balances')).balances;

const openAccounts = async app => {
  await app.openTab('More');
  await app.pressButton('Accounts');
};

const chooseAccount = async (app, label, accountName) => {
  await app.pressButton(`${label}: Choose`);
  await app.fillSearch(accountName);
  await app.pressText(accountName);
};

test('an expense entered offline shows its GST at once, and posts after reconnecting', async ({
  app,
  owner,
}) => {
  await app.signIn(owner.email);
  await app.setOffline(true);
  await openAccounts(app);
  await app.pressButton('Expense');
  await chooseAccount(app, 'Spent on', 'Bank charges');
  await app.fillField('Amount', '590');
  await app.selectOption('GST rate', '18%');
  await app.fillField("Supplier's GSTIN", '27AAACT2727Q1ZW');

  await app.pressButton('Save expense');
  await expect(app.getText(/^Pending #/)).toBeVisible();
  await expect(app.getLabelledValue('IGST')).toContainText('₹90.00');
  await app.setOffline(false);

  await expect
    .poll(() => getBalances(owner))
    .toEqual({bank_charges: '500.00', input_igst: '90.00', cash: '-590.00'});
});

test('a journal saves only when it balances', async ({app, owner}) => {
  await app.signIn(owner.email);
  await app.openScreen('JournalForm');
  await chooseAccount(app, 'Account', 'Bank account');
  await chooseAccount(app, 'Account', 'Capital');
  await app.topLayer.getByLabel('Amount', {exact: true}).first().fill('5000');
  await app.fillField('Amount', '4000');
  await app.pressButton('Save journal');
  await expect(app.getText('Debits and credits differ by ₹1,000.00.')).toBeVisible();

  await app.pressButton('Add a line');
  await chooseAccount(app, 'Account', 'Loans');
  await app.pressButton('Save journal');

  await expect
    .poll(() => getBalances(owner))
    .toEqual({bank: '5000.00', capital: '-4000.00', loans: '-1000.00'});
});

test("a party's opening balance appears in its ledger and in the shared PDF", async ({
  app,
  owner,
}) => {
  const party = await owner.createParty({type: 'supplier', name: 'Om Steel'});
  await app.signIn(owner.email);
  await app.openScreen('PartyDetail', {partyId: party.id});
  await app.pressRow('Add an opening balance');
  await app.fillField('Amount', '1,200');
  await app.pressButton('Save opening balance');
  await expect(app.getText('Bal. ₹1,200.00 Cr')).toBeVisible();

  await app.pressButton('Full ledger and PDF');
  const {html} = await exportReport(app, 'PDF');

  expect(html).toContain('1,200.00 Cr');
});

test('a party with an opening invoice takes no opening balance', async ({app, owner}) => {
  const party = await owner.createParty();
  await owner.submitDocument({
    kind: 'INVOICE',
    party_id: party.id,
    number: 'OLD-9',
    is_opening: true,
    lines: [{name: 'Opening balance', qty: 1, rate: 7000}],
  });
  await app.signIn(owner.email);
  await app.openScreen('OpeningBalanceForm', {partyId: party.id});
  await expect(app.getText(/are imported already/)).toBeVisible();

  await app.fillField('Amount', '7000');
  await app.pressButton('Save opening balance');

  await expect(app.getText('This balance would count twice.')).toBeVisible();
});

test('a profit and loss figure leads to its entry, and the entry to its expense', async ({
  app,
  owner,
}) => {
  const expense = await owner.post('/expenses', {account: 'rent', amount: 900});
  await app.signIn(owner.email);
  await openAccounts(app);

  await app.pressButton('Profit and loss');
  await app.pressText('Rent');
  await app.pressRow(expense.number);

  await expect(app.getLabelledValue('Bill total')).toContainText('₹900.00');
});

test('a transfer dated in the locked period is refused at its date', async ({app, owner}) => {
  await app.signIn(owner.email);
  await openAccounts(app);
  await app.pressRow('Lock the books');
  await app.pressButton('Save lock date');

  await app.pressButton('Transfer');
  await app.fillField('Amount', '100');
  await app.pickDate('Date', '2026-04-10');
  await app.pressButton('Save transfer');

  await expect(app.getText(/^The books are locked up to/)).toBeVisible();
});

test('recording a challan clears the TDS that is due', async ({app, owner}) => {
  const party = await owner.createParty({type: 'supplier', pan: 'AAAFA5555E', tds_section: '194C'});
  await owner.post('/expenses', {account: 'repairs', amount: 40000, party_id: party.id});
  await app.signIn(owner.email);
  await app.openScreen('TdsDepositList');

  await app.pressRow('₹800');
  await app.fillField('BSR code', '0510308');
  await app.fillField('Challan number', '42');
  await app.pressButton('Save deposit');

  await expect(app.getText('Nothing to deposit')).toBeVisible();
});

test('the Unpaid chip of the expense list keeps what is still owed', async ({app, owner}) => {
  const party = await owner.createParty({type: 'supplier'});
  await owner.post('/expenses', {account: 'rent', amount: 900, payment_account: 'cash'});
  await owner.post('/expenses', {
    account: 'repairs',
    amount: 400,
    party_id: party.id,
    payment_account: null,
  });
  await app.signIn(owner.email);
  await app.openScreen('ExpenseList');
  await expect(app.getRow('₹900')).toBeVisible();

  await app.pressChip('Unpaid');

  await expect(app.getRow('₹400')).toContainText('Unpaid');
  await expect(app.getRow('₹900')).toBeHidden();
});

for (const screenName of ['Accounts', 'ChartOfAccounts', 'MoneyTransferForm']) {
  test(`${screenName} retries balances that failed to load`, async ({app, owner, page}) => {
    await page.route('**/account-balances', route => route.abort());
    await app.signIn(owner.email);
    await app.openScreen(screenName);
    await expect(app.getText('Balances need a connection.')).toBeVisible();
    await page.unroute('**/account-balances');

    await app.pressText('Try again');

    await expect(app.getText('Balances need a connection.')).toBeHidden();
  });
}
