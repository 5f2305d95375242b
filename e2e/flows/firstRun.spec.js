const {createLogin} = require('../support/CompanyApi');
const {addLine, startDocument, submitEditor} = require('../support/documents');
const {expect, test} = require('../support/fixtures');
const {confirmSignUp, submitSignUp} = require('../support/registration');

const BARCODE = '8901234567890';
const COMPANY_NAME = 'Shree Siddhivinayak Precision Castings and Forgings Pvt Ltd.';
const CUSTOMER_NAME = 'Deccan Agricultural Pumps and Irrigation Equipment Suppliers';
const ITEM_NAME = 'Horizontal machining centre with twin pallet changer HMC-630';

test.use({viewport: {width: 360, height: 740}});

// The first registration on an empty server skips the one-time code.
test.beforeAll(() => createLogin());

const setUpCompany = async app => {
  await app.pressButton('Set up a company');
  await app.fillField('Company name', COMPANY_NAME);
  await app.fillField('GSTIN', '27AAACT2727Q1ZW');
  await app.pressButton('Create company');
  await expect(app.getText('Fill this in.')).toBeVisible();
  await app.fillField('Address', 'Plot 9, MIDC Bhosari');
  await app.pressButton('Create company');
  await app.expectSyncStatus('Synced');
};

const receiveScannedNewItem = async app => {
  await app.pressButton('Scan');
  await app.scanBarcode(BARCODE);
  await app.pressButton('Create an item with this code');
  await app.fillField('Name', ITEM_NAME);
  await app.fillField('SKU', 'HMC-630');
  await app.fillField('HSN code', '8457');
  await app.pressButton('Save item');
  await app.pressChip('Stock in');
  await app.fillField('Quantity', '12');
  await app.fillField('Cost per unit', '70000000');
  await app.pressButton('Save and scan next');
  await expect(app.getText('Scan an item')).toBeVisible();
  await app.pressButton('Close');
};

const invoiceNewCustomer = async app => {
  await startDocument(app, 'Invoice');
  await app.pressRow('Choose a customer');
  await app.pressButton(/^New /);
  await app.fillField('Name', CUSTOMER_NAME);
  await app.pressButton('Save party');
  await addLine(app, ITEM_NAME, {Quantity: '10', Rate: '84745762.63'});
  await submitEditor(app);
};

test('a new user goes from sign-up to a shared invoice, entering the sale offline', async ({
  app,
  secondApp,
}) => {
  test.slow();
  const email = await submitSignUp(app, 'Asha');
  await confirmSignUp(app, email);
  await setUpCompany(app);
  await secondApp.signIn(email);
  await secondApp.openTab('Inventory');

  await app.setOffline(true);
  await receiveScannedNewItem(app);
  await invoiceNewCustomer(app);
  await expect(app.getText(/^Pending #/)).toBeVisible();
  await app.setOffline(false);
  await expect(app.getText(/^INV\/\d\d-\d\d\/0001/)).toBeVisible();
  await app.pressButton('Share PDF');

  const {html} = await app.takeSharedFile();
  expect(html).toMatch(/Plot 9, MIDC Bhosari.*99,99,99,999/s);
  await expect(secondApp.getRow(ITEM_NAME)).toContainText('2 pcs');
});
