const monthEnd = require('./distributor/monthEnd');
const setup = require('./distributor/setup');
const trade = require('./distributor/trade');
const {test} = require('../support/fixtures');

const STEPS = {
  'the owner signs up and adds a branch in Maharashtra': setup.createCompanyAndBranch,
  'the staff join': setup.inviteStaff,
  'the owner imports items, parties, stock and an unpaid invoice': setup.importMasters,
  'the accountant enters the bank balance and a TDS section': setup.enterBankBalanceAndTdsSection,
  'the owner requires approval of large purchase orders': setup.addApprovalLevel,
  'the seller makes a price list': setup.createPriceList,
  'a lead becomes a quotation and an order': trade.winLead,
  'a purchase order is rejected, corrected and approved': trade.orderFansWithApproval,
  'the store keeper receives and picks offline': trade.receiveAndPickOffline,
  'the challan is invoiced, with an e-way bill': trade.invoiceChallanWithEwayBill,
  'the depot asks for fans and receives them': trade.transferFansToPune,
  'the depot sells under its own GSTIN': trade.sellFromPune,
  'an offline invoice for more than the stock is corrected': trade.correctOversoldOfflineInvoice,
  'a customer returns two fans': trade.enterSalesReturn,
  'the store keeper counts the bulbs': trade.countBulbs,
  'the accountant enters bills and a purchase return': trade.enterSupplierBills,
  'the accountant records receipts and payments': monthEnd.recordPayments,
  'freight is paid with an advance, TDS and reverse charge': monthEnd.settleFreightWithTds,
  'the bank statement is reconciled': monthEnd.reconcileBank,
  'the TDS is deposited': monthEnd.depositTds,
  'GSTR-2B is matched with the bills': monthEnd.matchGstr2b,
  'the returns of Gujarat are prepared': monthEnd.fileGujaratReturns,
  'the returns of Maharashtra are prepared': monthEnd.fileMaharashtraReturns,
  'a customer gets a statement of account': monthEnd.shareCustomerStatement,
  'the owner reads the profit and the balance sheet': monthEnd.readStatements,
  'the owner takes a backup': monthEnd.shareBackup,
};

test('a distributor with branches in two states works a month', async ({app, openDevice}) => {
  const devices = {
    owner: app,
    accountant: await openDevice(),
    seller: await openDevice(),
    keeper: await openDevice(),
    depot: await openDevice(),
  };

  for (const [title, runStep] of Object.entries(STEPS)) {
    await test.step(title, () => runStep(devices));
  }
});
