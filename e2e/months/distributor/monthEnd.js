const {expect} = require('@playwright/test');
const {buildCsvFile, buildJsonFile} = require('../../support/pickedFiles');
const {exportReport, takeSharedJson} = require('../../support/sharedFiles');
const {TODAY} = require('../steps/calendar');
const {openMenu} = require('../steps/navigation');
const {GUJARAT_GSTIN, MAHARASHTRA_GSTIN, VAYU_GSTIN} = require('./masters');

const BACKUP_TIMEOUT_MS = 90_000;
const TODAY_TEXT = TODAY.format('DD-MM-YYYY');

const openAccounts = (app, ...rowTexts) => openMenu(app, 'More', 'Accounts', ...rowTexts);

/** Without `textByLabel`, it settles everything that is outstanding. */
const recordPayment = async (app, partyName, textByLabel) => {
  await openMenu(app, 'More', 'Parties', partyName);
  await app.pressButton(/^(Receive|Make) payment$/);
  await (textByLabel ? app.fillFields(textByLabel) : app.pressRow('Settle in full'));
  await app.pressButton('Save payment');
  await expect(app.getText(/^(RC|PV)\/.*\s· /)).toBeVisible();
};

const expectRowAmounts = async (app, amountByLabel) => {
  for (const [label, amount] of Object.entries(amountByLabel)) {
    await expect(app.getRow(new RegExp(`${label}.*\\.\\d\\d`))).toContainText(amount);
  }
};

const recordPayments = async ({accountant}) => {
  await recordPayment(accountant, 'Patel Electric Stores', {Amount: '35400'});
  await recordPayment(accountant, 'Mehsana Light House', {Amount: '100000'});
  await recordPayment(accountant, 'Deccan Lights');
  await recordPayment(accountant, 'Vayu Fans', {Amount: '150000'});
};

const settleFreightWithTds = async ({accountant}) => {
  const transporter = 'Jay Ambe Roadways';
  await recordPayment(accountant, transporter, {Amount: '9800', 'TDS on the advance': '200'});

  await openAccounts(accountant);
  await accountant.pressButton('Expense');
  await accountant.pressField('Spent on');
  await accountant.fillSearch('Freight');
  await accountant.pressText('Freight and services bought');
  await accountant.fillField('Amount', '25000');
  await accountant.pressChip('Pay later');
  await accountant.pressField('Supplier');
  await accountant.pressRow(transporter);
  await accountant.selectOption('GST rate', '5%');
  await accountant.toggleSwitch('Reverse charge');
  await accountant.pressButton('Save expense');
  // 2% of the 15,000 that the advance did not cover.
  await expect(accountant.getLabelledValue(/TDS/)).toContainText('₹300.00');

  await accountant.pressButton('Share self-invoice');
  expect((await accountant.takeSharedFile()).html).toMatch(
    /SI\/.*\/0001.*Narol Circle.*₹1,250\.00/s,
  );

  await accountant.pressRow('₹10,000.00');
  await accountant.pressButton('Save allocation');
  await accountant.pressButton('Make payment');
  await expect(accountant.getField('Amount')).toHaveValue(/^14,?700/);
  await accountant.pressButton('Save payment');
};

const reconcileBank = async ({accountant}) => {
  const entries = [
    'NEFT PATEL ELECTRIC STORES,,35400,535400',
    'RTGS MEHSANA LIGHT HOUSE,,100000,635400',
    'NEFT DECCAN LIGHTS,,33040,668440',
    'RTGS VAYU FANS,150000,,518440',
    'IMPS JAY AMBE ROADWAYS,9800,,508640',
    'IMPS JAY AMBE ROADWAYS,14700,,493940',
    'SMS ALERT CHARGES,118,,493822',
  ];
  const statement = buildCsvFile([
    'Date,Narration,Withdrawal,Deposit,Balance',
    ...entries.map(entry => `${TODAY_TEXT},${entry}`),
  ]);
  await openAccounts(accountant, 'Bank reconciliation', 'No statement yet');
  await accountant.pressButton('Import statement');
  await accountant.pickFile('Choose file', statement);
  await accountant.pressButton('Import 7 entries');
  await accountant.pressButton('Accept 6 exact matches');
  await expect(accountant.getText('6 of 7 matched')).toBeVisible();
  await accountant.pressButton('Add as expense');
  await accountant.pressButton('Save expense');
  await expect(accountant.getText('Books and bank agree')).toBeVisible();
};

const depositTds = async ({accountant}) => {
  // 2% of 25,000, deducted in two parts.
  await openAccounts(accountant, 'Register, challans', '₹500');
  await accountant.fillFields({'BSR code': '0510308', 'Challan number': '42'});
  await accountant.pressButton('Save deposit');
  await expect(accountant.getText('Nothing to deposit')).toBeVisible();
};

const matchGstr2b = async ({accountant}) => {
  const dt = TODAY_TEXT;
  const supplier = {ctin: VAYU_GSTIN, trdnm: 'VAYU FANS'};
  const docdata = {
    b2b: [{...supplier, inv: [{inum: 'VF/2291', dt, pos: '24', txval: 105000, igst: 18900}]}],
    cdnr: [{...supplier, nt: [{ntnum: 'VF/CN/77', typ: 'C', dt, txval: 2100, igst: 378}]}],
  };
  const data = {gstin: GUJARAT_GSTIN, rtnprd: TODAY.format('MMYYYY'), gendt: dt, docdata};
  await openAccounts(accountant, 'Returns, registers');
  await accountant.pressChip('GSTR-2B');
  await accountant.pickFile('Import GSTR-2B', buildJsonFile({data}));

  await expectRowAmounts(accountant, {
    Matched: '₹18,900.00',
    'Likely match': '−₹378.00',
    'Not in GSTR-2B': '₹5,400.00',
  });
};

const shareGstr1 = async app => {
  await app.pressChip('GSTR-1');
  await app.pressButton('Portal JSON');
  const gstr1 = await takeSharedJson(app);
  const totalsByBuyer = Object.fromEntries(gstr1.b2b.map(({ctin, inv}) => [ctin, inv[0].val]));
  return {gstin: gstr1.gstin, totalsByBuyer};
};

const fileGujaratReturns = async ({accountant}) => {
  await openAccounts(accountant, 'Returns, registers');
  // 17,640 − 486 + 600 on sales, and 5,940 on the transfer.
  await expect(accountant.getLabelledValue('Tax on sales')).toContainText('₹23,694.00');
  // Reverse charge is paid in cash. The credit is 18,900 − 378 + 5,400 + 1,250.
  await expect(accountant.getLabelledValue('To pay in cash')).toContainText('₹1,250.00');
  await expect(accountant.getLabelledValue('Credit left')).toContainText('₹1,478.00');
  await accountant.pressButton('Record set-off and payment');
  await accountant.pressButton('Save journal');
  await expect(accountant.getText(/^JV\//)).toBeVisible();
  await accountant.pressButton('Back');

  expect(await shareGstr1(accountant)).toEqual({
    gstin: GUJARAT_GSTIN,
    totalsByBuyer: {
      '24AAHFM6634B1ZL': 115640,
      '24AAFFP3310K1ZI': 12600,
      [MAHARASHTRA_GSTIN]: 38940,
    },
  });
};

const fileMaharashtraReturns = async ({accountant}) => {
  await openAccounts(accountant, 'Returns, registers');
  await accountant.pressMenuAction(MAHARASHTRA_GSTIN);
  // The transfer's IGST of 5,940 covers the 5,040 on sales.
  await expect(accountant.getLabelledValue('Credit left')).toContainText('₹900.00');
  await expect(accountant.getLabelledValue('To pay in cash')).toContainText('₹0.00');

  expect(await shareGstr1(accountant)).toEqual({
    gstin: MAHARASHTRA_GSTIN,
    totalsByBuyer: {'27AABCD7712L1ZI': 33040},
  });
};

const shareCustomerStatement = async ({accountant}) => {
  await openMenu(accountant, 'More', 'Parties', 'Mehsana Light House');
  await accountant.pressButton('Full ledger and PDF');
  await expect(accountant.getText(/^Closing balance/)).toBeVisible();

  // 1,15,640 − 3,186 − 1,00,000.
  expect((await exportReport(accountant, 'PDF')).html).toContain('12,454.00 Dr');
};

const readStatements = async ({owner}) => {
  await openAccounts(owner, 'Profit and loss');
  await expectRowAmounts(owner, {
    // 98,000 + 28,000 + 12,000 − 2,700.
    Sales: '₹1,35,300.00',
    // Fans: 30 × 1,000 + 50 × 1,050 − 2 × 1,025. Bulbs: 200 × 48. Lanterns: 20 × 400.
    'Cost of goods sold': '₹98,050.00',
  });
  // Less 5 × 48 of missing bulbs, 25,000 of freight and 118 of bank charges.
  await expect(owner.getLabelledValue(/^Net profit, /)).toContainText('₹11,892.00');

  await openAccounts(owner, 'Balance sheet');
  await expectRowAmounts(owner, {
    // 74,000 + 1,05,000 − 2,100 + 30,000 − 98,050 − 240.
    'Stock in hand': '₹1,08,610.00',
    // Mehsana 12,454 and Patel 12,600.
    'Sundry debtors': '₹25,054.00',
    // Vayu 30,422 and Roshni 35,400.
    'Sundry creditors': '₹65,822.00',
    // The statement's 4,93,822, less 500 of TDS and 1,250 of GST.
    'Bank account': '₹4,92,072.00',
  });
};

const shareBackup = async ({owner}) => {
  await openMenu(owner, 'More', 'Admin', 'Nightly copies');
  await owner.pressButton('Back up now');
  await expect(owner.getLabelledValue('Orders, invoices and bills')).toContainText('15', {
    timeout: BACKUP_TIMEOUT_MS,
  });
  await owner.pressButton('Save or share');

  expect(await owner.takeSharedFile()).toMatchObject({mimeType: 'application/zip'});
};

module.exports = {
  depositTds,
  fileGujaratReturns,
  fileMaharashtraReturns,
  matchGstr2b,
  readStatements,
  reconcileBank,
  recordPayments,
  settleFreightWithTds,
  shareBackup,
  shareCustomerStatement,
};
