import {
  BRANCH,
  COMPANY,
  ITEM,
  PARTY,
  STORE,
  createOfflineDevice,
} from '../../../../dev/testing/offlineDevice';
import {toDecimal} from '../../../utils/decimal';
import {ALL_KINDS} from '../../../utils/documentKinds';
import {listCopyLabels, renderDocumentPdf} from './renderDocumentPdf';
import {buildUpiLink} from './summary';

const renderPdf = document =>
  renderDocumentPdf(
    {
      document,
      company: COMPANY,
      branch: BRANCH,
      fromLocation: STORE,
      toLocation: STORE,
      sources: [],
    },
    listCopyLabels(document).slice(0, 1),
  );

const extractText = page =>
  page
    .split('<body>')[1]
    .replace(/<[^>]*>/g, ' ')
    .replace(/\s+/g, ' ');

const buildInvoice = (records, fields) => ({
  ...createOfflineDevice(records).addDocument('INVOICE', {date: '2027-01-08', ...fields}),
  number: 'INV/26-27/0001',
});

test.each([
  'Test Engineering Plot 4, GIDC, Rajkot 360003 GSTIN 24AAACT2727Q1Z2',
  'Tax invoice INV/26-27/0001 8 Jan 2027 Original for recipient',
  'Sagar Tractors 12 Mill Road, Morbi 363641 Gujarat (24) GSTIN 24AABCS1111A1Z5',
  'Place of supply Gujarat (24) Reverse charge No',
  'Bearing 8482 10 pcs ₹100 18% ₹1,000.00',
  'CGST 9% ₹90.00 SGST 9% ₹90.00 Total ₹1,180.00',
  'Rupees One Thousand One Hundred Eighty Only',
  '8482 ₹1,000.00 9% ₹90.00 9% ₹90.00',
  'Account 001122334455 IFSC TEST0001234 UPI test@bank Scan to pay ₹1,180.00',
  'Authorised signatory',
])('a tax invoice shows "%s"', expected => {
  expect(extractText(renderPdf(buildInvoice()))).toContain(expected);
});

describe.each(ALL_KINDS)('a %s without a number', kind => {
  const text = extractText(renderPdf(createOfflineDevice().addDocument(kind)));

  test('is marked as a draft', () => {
    expect(text).toContain('Draft: not yet issued');
  });

  test('asks for no payment', () => {
    expect(text).not.toContain('Scan to pay');
  });

  test('shows no raw value for an absent field', () => {
    expect(text).not.toMatch(/undefined|NaN/);
  });
});

test('a cancelled invoice is marked', () => {
  expect(renderPdf({...buildInvoice(), status: 'cancelled'})).toContain(
    'Cancelled: this document has no effect',
  );
});

test('a cancelled invoice names no account to pay to', () => {
  expect(renderPdf({...buildInvoice(), status: 'cancelled'})).not.toContain('Pay to');
});

test("a delivery challan has room for the receiver's signature", () => {
  expect(renderPdf(createOfflineDevice().addDocument('DELIVERY_CHALLAN'))).toContain(
    'Received the goods above',
  );
});

test.each([
  [
    'overseas',
    true,
    'Supply meant for export under bond or letter of undertaking without payment of integrated tax',
  ],
  ['sez', false, 'SEZ developer for authorised operations on payment of integrated tax'],
])(
  'an invoice to a party of category %s carries its endorsement',
  (gst_category, is_under_lut, expected) => {
    const invoice = buildInvoice({parties: [{...PARTY, gst_category}]}, {is_under_lut});

    expect(extractText(renderPdf(invoice))).toContain(expected);
  },
);

test('a sale of exempt goods only is a bill of supply', () => {
  const invoice = buildInvoice({items: [{...ITEM, gst_rate: '0', gst_treatment: 'exempt'}]});

  expect(extractText(renderPdf(invoice))).toContain('Bill of supply');
});

test('a stored IRN adds its QR code beside the UPI one', () => {
  const page = renderPdf({
    ...buildInvoice(),
    irn: 'a'.repeat(64),
    signed_qr: 'signed.'.repeat(130),
  });

  expect(page.match(/<svg/g)).toHaveLength(2);
});

test('a goods receipt shows no amount to a user who may not see cost', () => {
  expect(
    renderPdf(createOfflineDevice({permissions: []}).addDocument('GOODS_RECEIPT')),
  ).not.toContain('₹');
});

test('markup in a name stays text', () => {
  expect(renderPdf(buildInvoice({items: [{...ITEM, name: '<img src=x>'}]}))).toContain(
    '&lt;img src=x&gt;',
  );
});

test('buildUpiLink encodes each value', () => {
  expect(buildUpiLink({name: 'A & B', upi_id: 'ab@bank'}, toDecimal(1180), 'INV/1')).toBe(
    'upi://pay?pa=ab@bank&pn=A%20%26%20B&am=1180.00&cu=INR&tn=INV%2F1',
  );
});

test('markup in the number of an opening invoice cannot end the style sheet', () => {
  const page = renderPdf({...buildInvoice(), number: "'}</style><b>"});

  expect(page.match(/<\/style>/g)).toHaveLength(1);
});

test('an export invoice names the country of destination', () => {
  const parties = [{...PARTY, gstin: null, gst_category: 'overseas', state_code: '96'}];

  const page = renderPdf(buildInvoice({parties}, {destination_country: 'Kenya'}));

  expect(extractText(page)).toContain('Country of destination Kenya');
});

test('an invoice of a branch without a GSTIN shows no tax', () => {
  const text = extractText(renderPdf(buildInvoice({branches: [{...BRANCH, gstin: null}]})));

  expect(text).toContain('Total ₹1,000.00');
  expect(text).not.toMatch(/Tax invoice|CGST/);
});

describe('a transfer to another GSTIN', () => {
  const transfer = {...buildInvoice(), kind: 'TRANSFER', party_name: 'Pune depot'};

  test("is billed to the company's own name", () => {
    expect(extractText(renderPdf(transfer))).toContain('Bill to Test Engineering, Pune depot');
  });

  test('is a packing list for a user who may not see its amounts', () => {
    expect(extractText(renderPdf({...transfer, total: undefined}))).toContain('Packing list');
  });
});

test('a charge by weight shows its unit', () => {
  const line = {name: 'Plating', hsn: '9988', qty: '40', uom: 'KGS', rate: '5', gst_rate: '18'};

  expect(extractText(renderPdf(buildInvoice({}, {lines: [line]})))).toContain('9988 40 kg');
});
