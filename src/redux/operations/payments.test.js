import {findDependencyIds} from '../../services/sync/pendingOps';
import {toDecimal} from '../../utils/decimal';
import {generateId} from '../../utils/ids';
import {selectDocument} from '../selectors/documents';
import {selectOpenAmount} from '../selectors/openAmounts';
import {selectPartyBalance} from '../selectors/parties';
import {selectPayment, selectRecordAllocations} from '../selectors/payments';
import {allocateOpenAmount, removeAllocation} from './allocations';
import {createPayment, reversePayment} from './payments';

const PARTY = {id: generateId(), type: 'customer', name: 'Sagar Tractors'};
const HEADER = {party_id: PARTY.id, branch_id: generateId(), date: '2026-06-20'};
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

const INITIAL_STATE = {
  entities: {documents: new Map([INVOICE, CREDIT_NOTE].map(document => [document.id, document]))},
  pendingOps: [],
};

const queueOperation = (state, operation) => ({
  ...state,
  pendingOps: [
    ...state.pendingOps,
    {...operation, client_op_id: generateId(), state: 'queued', depends_on: []},
  ],
});

const buildAllocations = amount => [
  {target: selectOpenAmount(INITIAL_STATE, INVOICE.id), amount: toDecimal(amount)},
];

const PAID_STATE = queueOperation(
  INITIAL_STATE,
  createPayment(RECEIPT, PARTY, buildAllocations(1000)),
);

const getOutstanding = (state, record) => selectOpenAmount(state, record.id).outstanding.toFixed();

test('a queued receipt settles the invoice and keeps the excess as an advance', () => {
  expect(selectDocument(PAID_STATE, INVOICE.id).status).toBe('done');
  expect(getOutstanding(PAID_STATE, RECEIPT)).toBe('200');
  expect(selectPartyBalance(PAID_STATE, PARTY.id).net.toFixed()).toBe('-1200');
});

test('a receipt waits for the queued invoice that it settles', () => {
  const {request} = createPayment(RECEIPT, PARTY, buildAllocations(1000));

  expect(findDependencyIds(request, [{client_op_id: 'invoice', record_ids: [INVOICE.id]}])).toEqual(
    ['invoice'],
  );
});

test('oldest first leaves the allocation to the server', () => {
  const {request} = createPayment(
    {...RECEIPT, allocate_oldest_first: true},
    PARTY,
    buildAllocations(1000),
  );

  expect(request.body.allocations).toEqual([]);
});

test('a queued reversal restores the invoice and the balance', () => {
  const body = {date: '2026-06-25', reason: 'Bounced'};

  const state = queueOperation(
    PAID_STATE,
    reversePayment(PAID_STATE, selectPayment(PAID_STATE, RECEIPT.id), body),
  );

  expect([getOutstanding(state, INVOICE), getOutstanding(state, RECEIPT)]).toEqual(['1000', '0']);
  expect(selectPartyBalance(state, PARTY.id).net.toFixed()).toBe('0');
  expect(selectRecordAllocations(state, INVOICE.id)).toEqual([]);
});

test('a removed allocation becomes an advance', () => {
  const [allocation] = selectRecordAllocations(PAID_STATE, INVOICE.id);

  const state = queueOperation(PAID_STATE, removeAllocation(PAID_STATE, allocation));

  expect([getOutstanding(state, INVOICE), getOutstanding(state, RECEIPT)]).toEqual([
    '1000',
    '1200',
  ]);
});

test('a queued set-off settles the credit note and part of the invoice', () => {
  const source = selectOpenAmount(INITIAL_STATE, CREDIT_NOTE.id);

  const state = queueOperation(
    INITIAL_STATE,
    allocateOpenAmount(source, undefined, buildAllocations(300)),
  );

  expect([getOutstanding(state, INVOICE), getOutstanding(state, CREDIT_NOTE)]).toEqual([
    '700',
    '0',
  ]);
});
