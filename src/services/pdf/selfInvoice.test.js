import {BRANCH, COMPANY, PARTY} from '../../../dev/testing/offlineDevice';
import {buildSelfInvoicePdf, convertExpenseToBill} from './selfInvoice';

const EXPENSE = {
  number: 'EX/26-27/0001',
  self_invoice_number: 'SI/26-27/0001',
  date: '2027-01-08',
  place_of_supply: '24',
  gst_rate: '5',
  taxable: '25000.00',
  cgst: '625.00',
  sgst: '625.00',
  igst: '0.00',
};

test("an expense's self-invoice lists its account as the only line", () => {
  const bill = convertExpenseToBill(EXPENSE, 'Freight', PARTY);

  const {html} = buildSelfInvoicePdf({bill, company: COMPANY, branch: BRANCH});

  expect(html).toMatch(/Freight.*₹25,000\.00/s);
});
