const {test} = require('../support/fixtures');

test('payments and expenses', async ({app, signInToDemo, captureScreen}) => {
  await signInToDemo('accountant');
  await app.openScreen('Accounts');
  await captureScreen('accounts-menu', /^₹[\d,]{8,}$/);
  await app.openScreen('ExpenseList');
  await captureScreen('expense-list', /Lorry freight/);
  await app.pressRow('Factory shed rent');
  await captureScreen('expense-detail', 'Bill total');
  await app.pressButton('Make payment');
  await captureScreen('payment-form-bill', 'Set against');
  await app.openScreen('ExpenseForm', {
    initialValues: {account: 'repairs', amount: '5900', gst_rate: '18'},
  });
  await captureScreen('expense-form', 'New expense');

  await app.openScreen('PaymentList');
  await captureScreen('payment-list', 'On account');
  await app.pressRow('On account');
  await captureScreen('payment-detail', 'Share receipt');
  await app.pressMenuAction('Bounced or wrong');
  await captureScreen('payment-reversal', 'Reverse this entry?');
  await app.pressButton('Close');
  await app.pressRow('Set the remaining');
  await captureScreen('payment-allocation', 'Save allocation');
  await app.pressButton('Back');
  await app.pressRow('Hubballi');
  await captureScreen('payment-party-ledger', /^Bal\. /);
  await app.pressButton('Receive payment');
  await app.fillField('Amount', '150000');
  await captureScreen('payment-form', 'Set against');
});

test('books', async ({app, signInToDemo, captureScreen}) => {
  await signInToDemo('accountant');
  await app.openScreen('ChartOfAccounts');
  await captureScreen('books-chart', / Dr$/);
  await app.pressRow('Current account');
  await captureScreen('books-account', /^Bal\. /);
  await app.pressMenuAction('Edit account');
  await captureScreen('books-account-form', 'Save account');
  await app.openScreen('JournalList');
  await captureScreen('books-journal-list', 'Working capital loan');
  await app.pressRow('Working capital loan');
  await captureScreen('books-journal-detail', 'Details');
  await app.openScreen('JournalForm');
  await captureScreen('books-journal-form', 'Line 1');
  await app.openScreen('MoneyTransferForm');
  await captureScreen('books-transfer-form', /^Balance ₹/);
  await app.openScreen('OpeningBalanceForm');
  await captureScreen('books-opening-form', 'Balance of');
  await app.openScreen('LockDate');
  await captureScreen('books-lock-date', 'Lock up to');

  await app.openScreen('TdsDepositList');
  await captureScreen('tds-deposit-list', /^Due /);
  await app.pressRow('Challan');
  await captureScreen('tds-deposit-detail', 'BSR code');
  await app.openScreen('TdsDepositList');
  await app.getText(/^Due /).click();
  await captureScreen('tds-deposit-form', 'Save deposit');
});

test('statements', async ({app, signInToDemo, captureScreen}) => {
  const expectedTexts = {
    'profit-loss': 'By month',
    'balance-sheet': 'What the business owns',
    'trial-balance': 'Debit balances',
    'cash-flow': 'Opening cash and bank',
    'cash-forecast': 'Cash and bank today',
    'receivables-ageing': /^By days overdue/,
    'account-ledger': 'Brought forward',
    'day-book': /Lorry freight/,
    'tds-register': 'By section',
    'tds-quarterly': 'Nyari Estates',
  };
  await signInToDemo('accountant');
  for (const [name, expectedText] of Object.entries(expectedTexts)) {
    await app.openScreen('Report', {name});
    await captureScreen(`statement-${name}`, expectedText);
    await app.pressButton('Back');
  }
});

test('a settled invoice', async ({app, signInToDemo, captureScreen}) => {
  const api = await signInToDemo('accountant');
  const receipts = await api.listRecords('/payments?direction=in');
  const receipt = receipts.find(({allocations}) => allocations.length > 0);
  await app.openScreen('DocumentDetail', {documentId: receipt.allocations[0].document_id});
  await app.getRow(receipt.number).scrollIntoViewIfNeeded();
  await captureScreen('payment-on-invoice', 'Settled by');
});
