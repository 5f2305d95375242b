import {buildPaymentPdf} from './paymentReceipt';

const PAYMENT = {
  direction: 'in',
  number: 'RC/26-27/0001',
  date: '2026-06-20',
  status: 'posted',
  mode: 'cheque',
  reference: '004417',
  amount: '1180.00',
  tds: '20.00',
  discount: '0.00',
  allocations: [{number: 'INV/26-27/0007', amount: '1000.00'}],
};

const renderReceipt = (overrides, partyName = 'Sagar Tractors') =>
  buildPaymentPdf({
    payment: {...PAYMENT, ...overrides},
    getReference: () => '',
    party: {name: partyName},
    company: {name: 'Test Engineering', state_code: '24'},
  }).html;

test('the unallocated part of the money and the TDS is shown on account', () => {
  expect(renderReceipt()).toMatch(/On account<\/td>\s*<td class="amount">₹200.00/);
});

test('a payment that has not synced is marked provisional', () => {
  expect(renderReceipt({number: ''})).toContain('Provisional');
});

test('a reversed payment says so', () => {
  const reversal = {status: 'reversed', reversed_on: '2026-06-25', reversal_reason: 'Bounced'};

  expect(renderReceipt(reversal)).toContain('Reversed on 25 Jun 2026: Bounced');
});

test("a party's name stays text", () => {
  expect(renderReceipt({}, '<b>A & B')).toContain('&lt;b&gt;A &amp; B');
});
