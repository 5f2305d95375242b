const {readFileSync} = require('node:fs');
const {buildCsvFile, getSamplePath} = require('../support/pickedFiles');
const {test} = require('../support/fixtures');

test('bank reconciliation', async ({app, signInToDemo, captureScreen}) => {
  await signInToDemo('accountant');
  await app.openScreen('Accounts');
  await app.pressRow('Bank reconciliation');
  await captureScreen('bank-accounts', /to match$/);
  await app.pressRow('to match');
  await captureScreen('bank-to-match', 'Find another');
  await app.pressChip('Not in bank');
  await captureScreen('bank-not-in-bank', 'Not in bank');
  await app.pressChip('Balance');
  await captureScreen('bank-balance', 'In the bank');
  await app.pressChip('Matched');
  await captureScreen('bank-matched', /^NEFT/);
  await app.pressRow('NEFT');
  await captureScreen('bank-entry-matched', 'Matched to');
});

test('bank statement import', async ({app, signInToDemo, captureScreen}) => {
  const damagedText = readFileSync(getSamplePath('axis.csv'), 'utf8').replace('7080.00', '7O80');
  await signInToDemo('accountant');
  await app.openScreen('BankReconciliation', {accountCode: 'bank'});
  await app.pressButton('Find another');
  await app.topLayer.getByRole('checkbox').first().click();
  await captureScreen('bank-entry-find', 'The amounts agree');
  await app.openScreen('BankStatementImport', {accountCode: 'bank'});
  await app.pickFile('Choose file', getSamplePath('hdfc.csv'));
  await captureScreen('bank-import-preview', 'The running balance adds up.');
  await app.pickFile(/^hdfc\.csv/, buildCsvFile([damagedText]));
  await captureScreen('bank-import-problems', 'Could not be read');
  await app.pressRow('Columns');
  await captureScreen('bank-import-columns', 'Headings');
});
