import {ITEM, PARTY, STORE, createOfflineDevice} from '../../../dev/testing/offlineDevice';
import {generateId} from '../../utils/ids';
import {selectDocumentChainIds} from '../selectors/documents';
import {selectPartyBalance} from '../selectors/parties';
import {selectItemStock} from '../selectors/stock';
import {buildSourceLineInput, toLineInput} from './documentLines';
import {approveDocument, cancelDocument, createDocument, updateDocument} from './documents';

const WORKFLOW = {
  id: generateId(),
  doc_kind: 'INVOICE',
  approve_above: '1180',
  approver_role_id: generateId(),
};

const getStockQty = (device, locationId) =>
  selectItemStock(device.state, ITEM.id, locationId).qty.toFixed();

const getReceivable = device => selectPartyBalance(device.state, PARTY.id).receivable.toFixed();

const convertLine = (source, fields) => ({
  ...buildSourceLineInput(source, source.lines[0]),
  ...fields,
});

test('a pending invoice has its defaults and its total', () => {
  const device = createOfflineDevice();

  const invoice = device.addDocument('INVOICE', {date: '2027-01-08'});

  expect(invoice).toMatchObject({
    number: 'Pending #',
    status: 'approved',
    party_name: 'Sagar Tractors',
    place_of_supply: '24',
    due_date: '2027-02-07',
    total: '1180.00',
  });
});

test('a pending invoice issues its stock and debits its party', () => {
  const device = createOfflineDevice();

  device.addDocument('INVOICE');

  expect(getStockQty(device)).toBe('-10');
  expect(getReceivable(device)).toBe('1180');
});

test('the fallback of a submission saves the same document as a draft, without postings', () => {
  const body = {kind: 'INVOICE', party_id: PARTY.id, lines: [{item_id: ITEM.id}], submit: true};

  const {request, fallback} = createDocument(createOfflineDevice().state, body);

  expect(fallback.operation.request.body).toEqual({
    ...request.body,
    submit: undefined,
    at: undefined,
  });
  expect(fallback.operation.optimistic_changes).toMatchObject([{fields: {status: 'draft'}}]);
});

test('a total equal to the threshold needs no approval', () => {
  expect(createOfflineDevice({workflows: [WORKFLOW]}).addDocument('INVOICE').status).toBe(
    'approved',
  );
});

test('a total above the threshold posts only when it is approved', () => {
  const device = createOfflineDevice({workflows: [WORKFLOW]});
  const invoice = device.addDocument('INVOICE', {lines: [{item_id: ITEM.id, qty: '11'}]});
  expect(invoice.status).toBe('submitted');
  expect(getStockQty(device)).toBe('0');

  device.queueOperation(approveDocument, invoice);

  expect(getStockQty(device)).toBe('-11');
});

describe('an order with two challans and their invoice', () => {
  const device = createOfflineDevice();
  const order = device.addDocument('SO');
  const challans = [{qty: '4'}, {}].map(fields =>
    device.addDocument('DELIVERY_CHALLAN', {lines: [convertLine(order, fields)]}),
  );
  const invoice = device.addDocument('INVOICE', {
    lines: challans.map(challan => convertLine(challan)),
  });

  test('moves the stock once', () => {
    expect(getStockQty(device)).toBe('-10');
  });

  test('is delivered and billed in full', () => {
    expect(device.getDocument(order)).toMatchObject({
      status: 'done',
      lines: [{converted_qty: '10', delivered_qty: '10', billed_qty: '10'}],
    });
  });

  test('forms one chain', () => {
    expect(selectDocumentChainIds(device.state, invoice.id)).toEqual(
      [order, ...challans, invoice].map(({id}) => id),
    );
  });
});

test('editing a draft replaces its reservation on the source', () => {
  const device = createOfflineDevice();
  const order = device.addDocument('SO');
  const draft = device.addDocument('DELIVERY_CHALLAN', {
    lines: [convertLine(order)],
    submit: false,
  });

  device.queueOperation(updateDocument, draft, {
    lines: [{...toLineInput(draft.lines[0]), qty: '3'}],
  });

  expect(device.getDocument(order)).toMatchObject({
    status: 'partially_done',
    lines: [{converted_qty: '3', delivered_qty: '0'}],
  });
});

test('cancelling an invoice reverses its postings and reopens its order', () => {
  const device = createOfflineDevice();
  const order = device.addDocument('SO');
  const invoice = device.addDocument('INVOICE', {lines: [convertLine(order)]});

  device.queueOperation(cancelDocument, invoice, 'Wrong party');

  expect(getStockQty(device)).toBe('0');
  expect(getReceivable(device)).toBe('0');
  expect(device.getDocument(order)).toMatchObject({status: 'approved', lines: [{billed_qty: '0'}]});
});

test('a return restores stock and settles part of its invoice', () => {
  const device = createOfflineDevice();
  const invoice = device.addDocument('INVOICE');

  const note = device.addDocument('CREDIT_NOTE', {
    is_stock_return: true,
    lines: [convertLine(invoice, {qty: '2'})],
  });

  expect(note.status).toBe('done');
  expect(getStockQty(device)).toBe('-8');
  expect(getReceivable(device)).toBe('944');
  expect(device.getDocument(invoice)).toMatchObject({
    status: 'partially_done',
    settled_amount: '236',
  });
});

test('a rate difference moves no stock and leaves the quantity returnable', () => {
  const device = createOfflineDevice();
  const invoice = device.addDocument('INVOICE');

  device.addDocument('CREDIT_NOTE', {lines: [convertLine(invoice, {rate: '5'})]});

  expect(getStockQty(device)).toBe('-10');
  expect(getReceivable(device)).toBe('1121');
  expect(device.getDocument(invoice).lines[0].converted_qty).toBe('0');
});

test('a box takes nine times the rate and the stock of a piece', () => {
  const device = createOfflineDevice();

  const invoice = device.addDocument('INVOICE', {
    lines: [{item_id: ITEM.id, qty: '2', uom: 'BOX'}],
  });

  expect(invoice.lines[0].rate).toBe('900.0000');
  expect(getStockQty(device)).toBe('-18');
});

test('a remainder that is not a whole box converts in pieces', () => {
  const device = createOfflineDevice();
  const order = device.addDocument('SO', {lines: [{item_id: ITEM.id, qty: '1', uom: 'BOX'}]});
  device.addDocument('INVOICE', {lines: [convertLine(order, {qty: '5', uom: 'NOS'})]});

  const invoice = device.addDocument('INVOICE', {lines: [convertLine(order)]});

  expect(invoice.lines).toMatchObject([{qty: '4', uom: 'NOS', rate: '100.0000'}]);
});

test('a list rate gains its GST on a tax-inclusive document', () => {
  const invoice = createOfflineDevice().addDocument('INVOICE', {is_tax_inclusive: true});

  expect(invoice).toMatchObject({total: '1180.00', lines: [{rate: '118.0000'}]});
});

test('a user who may not see cost leaves the rate of a goods receipt to the server', () => {
  const device = createOfflineDevice({permissions: []});

  const receipt = device.addDocument('GOODS_RECEIPT');

  expect(receipt.total).toBeUndefined();
  expect(getStockQty(device)).toBe('10');
  expect(device.state.pendingOps[0].request.body.lines[0].rate).toBeUndefined();
});

test('a transfer within a branch is done at once', () => {
  const floor = {...STORE, id: generateId(), name: 'Shop floor'};
  const device = createOfflineDevice({locations: [STORE, floor]});

  const transfer = device.addDocument('TRANSFER', {party_id: null, to_location_id: floor.id});

  expect(transfer.status).toBe('done');
  expect(getStockQty(device, floor.id)).toBe('10');
  expect(getStockQty(device)).toBe('0');
});
