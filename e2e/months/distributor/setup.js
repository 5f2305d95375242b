const {buildCsvFile} = require('../../support/pickedFiles');
const {confirmImport} = require('../../support/masterImports');
const {addUser, setUpCompany, signUp} = require('../steps/company');
const {openMenu} = require('../steps/navigation');
const masters = require('./masters');

const createCompanyAndBranch = async ({owner}) => {
  await signUp(owner, 'Nilesh Shah');
  await setUpCompany(owner, {
    'Company name': 'Shah Electricals Distributors',
    GSTIN: masters.GUJARAT_GSTIN,
    Address: '14 Relief Road',
    City: 'Ahmedabad',
    'PIN code': '380001',
    'First branch': 'Ahmedabad',
    'First location': 'Aslali godown',
  });
  await openMenu(owner, 'More', 'Admin', 'Branches and locations');
  await owner.pressButton('New branch');
  await owner.fillFields({
    'Branch name': 'Pune',
    GSTIN: masters.MAHARASHTRA_GSTIN,
    Address: 'Gat 212, Wagholi',
    City: 'Pune',
    'PIN code': '412207',
  });
  await owner.pressButton('Save branch');
  await owner.fillField('Location name', 'Wagholi godown');
  await owner.pressButton('Save location');
};

const inviteStaff = async ({owner, accountant, keeper, seller, depot}) => {
  await addUser(owner, accountant, {name: 'Hetal Mehta', roles: ['Accountant']});
  await addUser(owner, seller, {name: 'Kiran Desai', roles: ['Purchase/Sales staff']});
  await addUser(owner, keeper, {
    name: 'Ramesh Solanki',
    roles: ['Store keeper'],
    branches: ['Ahmedabad'],
  });
  await addUser(owner, depot, {
    name: 'Sachin More',
    roles: ['Store keeper', 'Purchase/Sales staff'],
    branches: ['Pune'],
  });
};

const importMasters = async ({owner}) => {
  for (const [checklistStep, lines, countText] of [
    ['Bring in your items', masters.ITEM_LINES, '3 items'],
    ['Bring in your parties', masters.PARTY_LINES, '5 parties'],
    ['Bring in opening stock', masters.STOCK_LINES, '4 stock lines'],
    ['Bring in unpaid invoices', masters.UNPAID_INVOICE_LINES, '1 invoice'],
  ]) {
    await openMenu(owner, 'Home', checklistStep);
    await owner.pickFile('Choose file', buildCsvFile(lines));
    await confirmImport(owner, countText);
  }
};

const enterBankBalanceAndTdsSection = async ({accountant}) => {
  await openMenu(accountant, 'More', 'Accounts', 'Opening balances');
  await accountant.pressChip('Cash, bank or other account');
  await accountant.pressField('Account');
  await accountant.pressText('Bank account');
  await accountant.fillField('Amount', '500000');
  await accountant.pressButton('Save opening balance');

  await openMenu(accountant, 'More', 'Parties', 'Jay Ambe Roadways');
  await accountant.pressMenuAction('Edit');
  await accountant.pressRow('Terms and tax');
  await accountant.selectOption('TDS on their bills', '194C · Contractors and job work');
  await accountant.pressButton('Save party');
};

const addApprovalLevel = async ({owner}) => {
  await openMenu(owner, 'More', 'Admin', 'Approval levels');
  await owner.pressButton('New level');
  await owner.fillField('When the total is above', '100000');
  await owner.selectOption('Approved by', 'Owner/Admin');
  await owner.pressButton('Save level');
};

const createPriceList = async ({seller}) => {
  await openMenu(seller, 'More', 'Price lists');
  await seller.pressButton('New price list');
  await seller.fillField('Name', 'Dealers');
  await seller.pressButton('Save price list');
  await seller.pressButton('Add item');
  await seller.pressField('Item');
  await seller.pressRow(masters.FAN.name);
  await seller.fillField('Rate before GST', '1400');
  await seller.pressButton('Add a quantity break');
  await seller.fillFields({'From quantity': '50', 'Rate before GST': '1350'});
  await seller.pressButton('Save rates');
  await seller.pressRow('Choose who gets these rates');
  await seller.pressText('Deccan Lights');
  await seller.pressButton('Done');
};

module.exports = {
  addApprovalLevel,
  createCompanyAndBranch,
  createPriceList,
  enterBankBalanceAndTdsSection,
  importMasters,
  inviteStaff,
};
