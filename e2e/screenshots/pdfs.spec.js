// Every kind of PDF that the app shares, printed by Chromium.
const path = require('node:path');
const {ROOT_DIRECTORY} = require('../support/config');
const fixtures = require('../support/fixtures');
const {signInWithExtremeValues} = require('../support/screens/extremeValues');
const {openRoute} = require('../support/screens/routes');

const OUTPUT_DIRECTORY = path.join(ROOT_DIRECTORY, 'out/screenshots/pdf');
const REPORT_NAMES = [
  'account-ledger',
  'gst-purchase-register',
  'itc-04-table-5a',
  'profit-loss',
  'salary-register',
];

const test = fixtures.test.extend({
  /**
   * Opens `screen`, presses each of `actions`, on the screen or in its menu, and writes the shared
   * file to out/screenshots/pdf/<name>.pdf.
   */
  capturePdf: ({app, page, context, inspector}, provide) =>
    provide(async (name, {screen, params, actions = ['Share PDF']}) => {
      await openRoute(page, {screen, params});
      for (const action of actions) {
        await inspector.waitUntilStable();
        const button = app.topLayer.getByRole('button', {name: action}).first();
        await button.or(app.getButton('More actions')).first().waitFor();
        await ((await button.isVisible()) ? button.click() : app.pressMenuAction(action));
      }
      const {html, isLandscape} = await app.takeSharedFile();
      const printPage = await context.newPage();
      await printPage.setContent(html);
      await printPage.pdf({
        path: path.join(OUTPUT_DIRECTORY, `${name}.pdf`),
        format: 'A4',
        landscape: isLandscape,
      });
      await printPage.close();
    }),
});

const toDocumentSource = ({id}, actions) => ({
  screen: 'DocumentDetail',
  params: {documentId: id},
  actions,
});

/** Returns `[name, source]` pairs for `capturePdf`, from the demo company's records by entity. */
const listDemoSources = ({documents, items, job_cards, payments, payslips, work_orders}) => {
  const issuedDocuments = documents.filter(
    ({status}) => !['draft', 'submitted', 'rejected', 'cancelled'].includes(status),
  );
  const buildStatusSource = status =>
    toDocumentSource(documents.find(document => document.status === status));
  const buildPaymentSource = direction => ({
    screen: 'PaymentDetail',
    params: {paymentId: payments.find(payment => payment.direction === direction).id},
    actions: ['Share'],
  });
  const buildChallanSource = (process, rowText) => ({
    screen: 'JobCardDetail',
    params: {jobCardId: job_cards.find(card => card.process === process).id},
    actions: [rowText, 'Share PDF'],
  });
  return Object.entries({
    ...Object.fromEntries(
      issuedDocuments.map(document => [
        document.kind.toLowerCase().replace('_', '-'),
        toDocumentSource(document),
      ]),
    ),
    draft: buildStatusSource('draft'),
    cancelled: buildStatusSource('cancelled'),
    'payment-receipt': buildPaymentSource('in'),
    'payment-advice': buildPaymentSource('out'),
    'job-work-challan': buildChallanSource('Machining', /Sent.*JW/),
    'job-work-receipt': buildChallanSource('Grinding', /Received.*J[A-Z]/),
    'job-work-delivery': buildChallanSource('Grinding', '2 lost'),
    payslip: {
      screen: 'Payslip',
      params: {payslipId: payslips.find(({status}) => status !== 'draft').id},
    },
    'work-order-sheet': {
      screen: 'WorkOrderDetail',
      params: {workOrderId: work_orders.find(({status}) => status === 'in_progress').id},
      actions: ['Share work order sheet'],
    },
    labels: {screen: 'LabelSheet', params: {lines: items.map(({id}) => ({item_id: id}))}},
    ...Object.fromEntries(
      REPORT_NAMES.map(name => [
        `report-${name}`,
        {screen: 'Report', params: {name}, actions: ['Export', 'PDF']},
      ]),
    ),
  });
};

test('the demo company', async ({signInToDemo, capturePdf}) => {
  const {records} = await (await signInToDemo()).pullRecords();
  for (const [name, source] of listDemoSources(records)) {
    await capturePdf(name, source);
  }
});

test('long names and large amounts', async ({app, page, signInToDemo, capturePdf}) => {
  const api = await signInToDemo();
  await signInWithExtremeValues(app, api);
  for (const [name, source] of listDemoSources((await api.pullRecords()).records)) {
    await capturePdf(`long-${name}`, source);
  }
  await page.unrouteAll({behavior: 'ignoreErrors'});
});

test('self-invoice', async ({app, owner, capturePdf}) => {
  const supplier = await owner.createParty({type: 'supplier', name: 'Om Steel Traders'});
  const item = await owner.createItem();
  const bill = await owner.post('/documents', {
    kind: 'PURCHASE_BILL',
    party_id: supplier.id,
    supplier_bill_number: 'OS-1',
    is_reverse_charge: true,
    lines: [{item_id: item.id, qty: 40, rate: 62}],
    submit: true,
  });
  await app.signIn(owner.email);
  await capturePdf('self-invoice', toDocumentSource(bill, ['Share self-invoice']));
});

for (const lineCount of [1, 60]) {
  test(`tax invoice PDF with a line count of ${lineCount}`, async ({app, owner, capturePdf}) => {
    const address = {
      address: 'Plot 14, Sample Industrial Estate',
      city: 'Rajkot',
      pincode: '360003',
    };
    await owner.patch('/company', {
      ...address,
      bank_name: 'Sample Bank, Rajkot',
      bank_account_number: '001122334455',
      bank_ifsc: 'SMPL0001234',
      upi_id: 'test@sample',
    });
    const party = await owner.createParty({...address, gstin: '24AABCS1111A1Z5', credit_days: 30});
    const items = [
      await owner.createItem(),
      await owner.createItem({name: 'Carton 5-ply, large', hsn: '4819', gst_rate: 5}),
    ];
    for (const item of items) {
      await owner.moveStock(item, 5000, 20);
    }
    const invoice = await owner.post('/documents', {
      kind: 'INVOICE',
      party_id: party.id,
      order_reference: 'PO-4471',
      terms: 'Payment within 30 days.\nSubject to Rajkot jurisdiction.',
      shipping_address: {
        label: 'Unit 2',
        address: '7, Sample Road',
        city: 'Morbi',
        state_code: '24',
      },
      lines: Array.from({length: lineCount}, (_, index) => ({
        item_id: items[index % 2].id,
        qty: 10 + index,
        rate: 92.5,
        discount_pct: index % 3,
      })),
      submit: true,
    });
    await owner.patch(`/documents/${invoice.id}/references`, {
      transport: {vehicle_number: 'GJ03AB1234', distance_km: 65},
      eway_bill_number: '101000000001',
      irn: 'a1b2c3d4'.repeat(8),
      signed_qr: 'fictional.signed.payload.'.repeat(38),
    });
    await app.signIn(owner.email);
    await capturePdf(`invoice-${lineCount}`, toDocumentSource(invoice));
  });
}
