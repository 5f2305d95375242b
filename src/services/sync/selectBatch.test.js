import {getOperationId} from './pendingOps';
import {MAX_BATCH_OPERATION_COUNT, selectBatch} from './selectBatch';

const buildOperation = (client_op_id, fields) => ({
  client_op_id,
  state: 'queued',
  depends_on: [],
  ...fields,
});

const selectIds = (operations, acknowledgedIds = []) =>
  selectBatch(operations, new Set(acknowledgedIds)).map(getOperationId);

const CHAIN = [
  buildOperation('item'),
  buildOperation('party'),
  buildOperation('receipt', {depends_on: ['item']}),
  buildOperation('issue'),
];

test('a batch ends before an operation that depends on one of its members', () => {
  expect(selectIds(CHAIN)).toEqual(['item', 'party']);
});

test('a dependant joins a batch once its dependency is acknowledged', () => {
  expect(selectIds(CHAIN, ['item', 'party'])).toEqual(['receipt', 'issue']);
});

test('a batch skips a failed operation and its dependants', () => {
  const operations = CHAIN.with(0, buildOperation('item', {state: 'failed'}));

  expect(selectIds(operations)).toEqual(['party', 'issue']);
});

test('an upload is sent alone', () => {
  const uploads = ['photo', 'scan'].map(id => buildOperation(id, {upload: {}}));

  expect(selectIds(uploads)).toEqual(['photo']);
});

test('an operation with a large body is sent alone', () => {
  const largeOperation = buildOperation('count', {body: {note: 'x'.repeat(100_000)}});

  expect(selectIds([largeOperation, buildOperation('issue')])).toEqual(['count']);
});

test('a batch has at most MAX_BATCH_OPERATION_COUNT operations', () => {
  const operations = Array.from({length: 200}, (_, index) => buildOperation(String(index)));

  expect(selectIds(operations)).toHaveLength(MAX_BATCH_OPERATION_COUNT);
});
