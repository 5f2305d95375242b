import {BRANCH, PARTY, createOfflineDevice} from '../../../dev/testing/offlineDevice';
import {findDependencyIds} from '../../services/sync/pendingOps';
import {toDecimal} from '../../utils/decimal';
import {generateId} from '../../utils/ids';
import {selectOpenAmount} from '../selectors/openAmounts';
import {selectPartyBalance} from '../selectors/parties';
import {selectPayment, selectRecordAllocations} from '../selectors/payments';
import {allocateOpenAmount, removeAllocation} from './allocations';
import {createPayment, reversePayment} from './payments';

const HEADER = {party_id: PARTY.id, branch_id: BRANCH.id, date: '2026-06-20'};
const INVOICE = {
  ...HEADER,
  id: generateId(),
  kind: 'INVOICE',
  status: 'approved',
  total: '1000',
  settled_amount: '0',
};
const CREDIT_NOTE = {...INVOICE, id: generateId(), kind: 'CREDIT_NOTE', total: '300'};
const RECEIPT = {
  ...HEADER,
  id: generateId(),
  direction: 'in',
  amount: '1180',
  tds: '20',
  discount: '0',
};

let device;

const buildAllocations = amount => [
  {target: selectOpenAmount(device.state, INVOICE.id), amount: toDecimal(amount)},
];

/** Queues RECEIPT with 1,000 allocated to INVOICE. */
const queueReceipt = fields =>
  device.queueOperation(() =>
    createPayment({...RECEIPT, ...fields}, PARTY, buildAllocations(1000)),
  );

const getOutstanding = record => selectOpenAmount(device.state, record.id).outstanding.toFixed();

const getPartyBalance = () => selectPartyBalance(device.state, PARTY.id).net.toFixed();

beforeEach(() => {
  device = createOfflineDevice({documents: [INVOICE, CREDIT_NOTE]});
});

test('a queued receipt settles its invoice', () => {
  queueReceipt();

  expect(device.getDocument(INVOICE).status).toBe('done');
});

test('a queued receipt keeps its excess as an advance', () => {
  queueReceipt();

  expect(getOutstanding(RECEIPT)).toBe('200');
});

test('a queued receipt credits its party with the amount and the TDS', () => {
  queueReceipt();

  expect(getPartyBalance()).toBe('-1200');
});

test('a receipt waits for the queued invoice that it settles', () => {
  const invoiceOperation = {client_op_id: 'invoice', record_ids: [INVOICE.id]};

  const {request} = queueReceipt();

  expect(findDependencyIds(request, [invoiceOperation])).toEqual(['invoice']);
});

test('oldest first leaves the allocation to the server', () => {
  const {request} = queueReceipt({allocate_oldest_first: true});

  expect(request.body.allocations).toEqual([]);
});

test('a queued reversal undoes every effect of the receipt', () => {
  queueReceipt();

  device.queueOperation(reversePayment, selectPayment(device.state, RECEIPT.id), {
    date: '2026-06-25',
    reason: 'Bounced',
  });

  expect(getOutstanding(INVOICE)).toBe('1000');
  expect(getOutstanding(RECEIPT)).toBe('0');
  expect(getPartyBalance()).toBe('0');
  expect(selectRecordAllocations(device.state, INVOICE.id)).toEqual([]);
});

test('a removed allocation becomes an advance', () => {
  queueReceipt();
  const [allocation] = selectRecordAllocations(device.state, INVOICE.id);

  device.queueOperation(removeAllocation, allocation);

  expect(getOutstanding(INVOICE)).toBe('1000');
  expect(getOutstanding(RECEIPT)).toBe('1200');
});

test('a queued set-off settles the credit note and part of the invoice', () => {
  const source = selectOpenAmount(device.state, CREDIT_NOTE.id);

  device.queueOperation(() => allocateOpenAmount(source, undefined, buildAllocations(300)));

  expect(getOutstanding(INVOICE)).toBe('700');
  expect(getOutstanding(CREDIT_NOTE)).toBe('0');
});
