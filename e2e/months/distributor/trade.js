const {expect} = require('@playwright/test');
const {
  addLine,
  chooseParty,
  editLine,
  startDocument,
  submitEditor,
} = require('../../support/documents');
const {openMenu, returnToTabs} = require('../steps/navigation');
const {takeSharedJson} = require('../../support/sharedFiles');
const {BULB, FAN, LANTERN} = require('./masters');

const startNewDocument = async (app, label) => {
  await returnToTabs(app);
  await startDocument(app, label);
};

const scanQuantity = async (app, item, qty) => {
  await app.scanBarcode(item.barcode);
  await expect(app.getText(new RegExp(`^${item.name}: `))).toBeVisible();
  await editLine(app, item.name, {Quantity: qty});
};

const winLead = async ({seller}) => {
  await openMenu(seller, 'More', 'CRM');
  await seller.pressButton('New lead');
  await seller.fillFields({'Company or person': 'Mehsana Light House', Phone: '98250 12345'});
  await seller.pressButton('Save lead');
  await seller.pressButton('Make quotation');
  await seller.fillFields({
    GSTIN: '24AAHFM6634B1ZL',
    Address: '3 Rajmahal Road',
    City: 'Mehsana',
    'PIN code': '384001',
  });
  await seller.pressRow('Terms and tax');
  await seller.selectOption('Price list', 'Dealers');
  await seller.pressButton('Save party');
  await addLine(seller, FAN.name, {Quantity: '60'});
  await addLine(seller, BULB.name, {Quantity: '200'});
  await submitEditor(seller);
  await seller.pressButton('Make sales order');
  await submitEditor(seller);

  // 60 × 1,350 at the quantity break, and 200 × 80.
  await expect(seller.getRow('Lead · ')).toContainText(/₹97,000.*Won/);
};

const orderFansWithApproval = async ({owner, seller}) => {
  await startNewDocument(seller, 'Purchase order');
  await chooseParty(seller, 'Vayu Fans');
  await addLine(seller, FAN.name, {Quantity: '100'});
  await submitEditor(seller);

  await openMenu(owner, 'Home', '1 purchase order to approve');
  await owner.pressButton('Reject');
  await owner.fillField('Reason', 'Ask for 1,050');
  await owner.pressButton('Reject');

  await openMenu(seller, 'Home', 'Ask for 1,050');
  await seller.pressButton('Edit');
  await editLine(seller, FAN.name, {Rate: '1050'});
  await submitEditor(seller);

  await owner.pressButton('Approve');
  await owner.pressButton('Yes, approve');
};

const receiveAndPickOffline = async ({keeper}) => {
  await openMenu(keeper, 'Inventory');
  await keeper.pressChip('Receive');
  await keeper.pressRow('Vayu Fans');
  await keeper.setOffline(true);
  await scanQuantity(keeper, FAN, '100');
  await keeper.pressButton('Make goods receipt');
  await expect(keeper.getText(/^Pending #/)).toBeVisible();

  await openMenu(keeper, 'Inventory');
  await keeper.pressChip('Pick');
  await keeper.pressRow('Mehsana Light House');
  await scanQuantity(keeper, FAN, '60');
  await scanQuantity(keeper, BULB, '200');
  await keeper.pressButton('Make delivery challan');
  await keeper.setOffline(false);
  await expect(keeper.getText(/^DC\/.*\/0001/)).toBeVisible();
};

const invoiceChallanWithEwayBill = async ({seller}) => {
  await openMenu(seller, 'Home', '1 delivery challan to invoice');
  await seller.pressButton('Make invoice');
  await seller.pressButton('Add freight or a charge');
  await seller.fillFields({'Charge for': 'Freight', SAC: '996511', Amount: '1000'});
  await seller.pressButton('Add');
  await submitEditor(seller);
  await expect(seller.getText(/^INV\/.*\/0001/)).toBeVisible();

  await seller.pressMenuAction('E-way bill');
  await seller.pressRow('Add the vehicle number');
  await seller.fillField('Vehicle number', 'GJ 01 AB 1234');
  await seller.pressButton('Save');
  await seller.pressButton('Share JSON');
  expect((await takeSharedJson(seller)).billLists).toMatchObject([
    {fromPincode: 380001, toPincode: 384001, totalValue: 98000, totInvValue: 115640},
  ]);
};

const transferFansToPune = async ({depot, seller}) => {
  await startNewDocument(depot, 'Requisition');
  await addLine(depot, FAN.name, {Quantity: '30'});
  await submitEditor(depot);

  await openMenu(seller, 'Home', '1 requisition to arrange');
  await seller.pressMenuAction('Make transfer');
  await expect(seller.getLabelledValue('IGST 18%')).toContainText('₹5,940.00');
  await submitEditor(seller);

  await openMenu(depot, 'Home', 'Receive TR/');
  await depot.pressButton('Receive');
  await depot.submitForm('Receive stock');
};

const sellFromPune = async ({depot}) => {
  await startNewDocument(depot, 'Invoice');
  await chooseParty(depot, 'Deccan Lights');
  await addLine(depot, FAN.name, {Quantity: '20'});
  // 20 × 1,400 from the price list, within Maharashtra.
  await expect(depot.getLabelledValue('CGST 9%')).toContainText('₹2,520.00');
  await submitEditor(depot);
  await expect(depot.getText(/^INV2\/.*\/0001/)).toBeVisible();
};

const correctOversoldOfflineInvoice = async ({seller}) => {
  await seller.setOffline(true);
  await startNewDocument(seller, 'Invoice');
  await chooseParty(seller, 'Patel Electric Stores');
  await addLine(seller, LANTERN.name, {Quantity: '200'});
  await submitEditor(seller);
  await seller.setOffline(false);

  await seller.pressButton('Fix it in the sync queue');
  await seller.pressButton('Edit');
  await editLine(seller, LANTERN.name, {Quantity: '20'});
  await submitEditor(seller);
};

const enterSalesReturn = async ({seller}) => {
  await openMenu(seller, 'Orders', /INV\/.*\/0001/);
  await seller.pressMenuAction('Return or rate difference');
  await expect(seller.getText('Choose items')).toBeVisible();
  await seller.pressText(FAN.name);
  await seller.pressButton('Done');
  await editLine(seller, FAN.name, {Quantity: '2'});
  await expect(seller.getLabelledValue('Total')).toContainText('₹3,186');
  await submitEditor(seller);
};

const countBulbs = async ({keeper}) => {
  await openMenu(keeper, 'Inventory');
  await keeper.pressChip('Counts');
  await keeper.pressButton('New count');
  await scanQuantity(keeper, BULB, '195');
  await expect(keeper.getText('5 short')).toBeVisible();
  await keeper.pressButton('Review');
  await keeper.pressChip('Leave unchanged');
  await keeper.pressButton('Post count');
  await keeper.pressButton('Post');
  await expect(keeper.getText(/^CNT\//)).toBeVisible();
};

const enterSupplierBills = async ({accountant}) => {
  await openMenu(accountant, 'Home', '1 goods receipt to bill');
  await accountant.pressButton('Make purchase bill');
  await accountant.fillField('Bill number', 'VF/2291');
  await submitEditor(accountant);
  await accountant.pressMenuAction('Return or rate difference');
  await editLine(accountant, FAN.name, {Quantity: '2'});
  await submitEditor(accountant);

  await startNewDocument(accountant, 'Purchase bill');
  await chooseParty(accountant, 'Roshni Lamps');
  await accountant.fillField('Bill number', 'RL-604');
  await addLine(accountant, BULB.name, {Quantity: '600'});
  await submitEditor(accountant);
};

module.exports = {
  correctOversoldOfflineInvoice,
  countBulbs,
  enterSalesReturn,
  enterSupplierBills,
  invoiceChallanWithEwayBill,
  orderFansWithApproval,
  receiveAndPickOffline,
  sellFromPune,
  transferFansToPune,
  winLead,
};
