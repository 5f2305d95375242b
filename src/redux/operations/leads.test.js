import {PARTY, createOfflineDevice} from '../../../dev/testing/offlineDevice';
import {generateId} from '../../utils/ids';
import {selectLead} from '../selectors/leads';
import {buildSourceLineInput} from './documentLines';
import {approveDocument, cancelDocument, submitDocument} from './documents';
import {createActivity, createLead} from './leads';

const FOLLOW_UP_TIME = '2027-01-09T04:30:00Z';

const addQuotedLead = device => {
  const id = generateId();
  device.queueOperation(createLead, {
    id,
    name: 'Chambal',
    value: '0',
    next_follow_up: FOLLOW_UP_TIME,
  });
  return {
    getLead: () => selectLead(device.state, id),
    quotation: device.addDocument('QUOTE', {lead_id: id}),
  };
};

const addOrder = (device, quotations, fields) =>
  device.addDocument('SO', {
    lines: quotations.map(source => ({...buildSourceLineInput(source, source.lines[0]), qty: '5'})),
    ...fields,
  });

test('a quotation moves its lead to proposal, and fills its party and value', () => {
  const {getLead} = addQuotedLead(createOfflineDevice());

  expect(getLead()).toMatchObject({stage: 'proposal', party_id: PARTY.id, value: '1000.00'});
});

test('a draft order wins the lead only when it is submitted', () => {
  const device = createOfflineDevice();
  const {getLead, quotation} = addQuotedLead(device);
  const order = addOrder(device, [quotation], {submit: false});
  expect(getLead().stage).toBe('proposal');

  device.queueOperation(submitDocument, order);

  expect(getLead()).toMatchObject({stage: 'won', order_id: order.id, next_follow_up: null});
});

test('an order above an approval level wins the lead only when it is approved', () => {
  const workflow = {
    id: generateId(),
    doc_kind: 'SO',
    approve_above: '1',
    approver_role_id: generateId(),
  };
  const device = createOfflineDevice({workflows: [workflow]});
  const {getLead, quotation} = addQuotedLead(device);
  const order = addOrder(device, [quotation]);
  expect(getLead().stage).toBe('proposal');

  device.queueOperation(approveDocument, order);

  expect(getLead().stage).toBe('won');
});

test('an order that joins two quotations wins both leads', () => {
  const device = createOfflineDevice();
  const [first, second] = [addQuotedLead(device), addQuotedLead(device)];

  addOrder(device, [first.quotation, second.quotation]);

  expect(first.getLead().stage).toBe('won');
  expect(second.getLead().stage).toBe('won');
});

test('the lead stays won while another order remains', () => {
  const device = createOfflineDevice();
  const {getLead, quotation} = addQuotedLead(device);
  const [first, second] = [addOrder(device, [quotation]), addOrder(device, [quotation])];

  device.queueOperation(cancelDocument, first);

  expect(getLead()).toMatchObject({stage: 'won', order_id: second.id});
});

test('the lead reopens when its last order is cancelled', () => {
  const device = createOfflineDevice();
  const {getLead, quotation} = addQuotedLead(device);
  const [first, second] = [addOrder(device, [quotation]), addOrder(device, [quotation])];
  device.queueOperation(cancelDocument, first);

  device.queueOperation(cancelDocument, second);

  expect(getLead()).toMatchObject({stage: 'proposal', order_id: null, closed_at: null});
});

test.each([
  [undefined, FOLLOW_UP_TIME],
  [FOLLOW_UP_TIME, null],
])('an activity with follow_up_at %s leaves next_follow_up %s', (follow_up_at, expected) => {
  const device = createOfflineDevice();
  const {getLead} = addQuotedLead(device);

  device.queueOperation(createActivity, getLead(), {id: generateId(), type: 'call', follow_up_at});

  expect(getLead().next_follow_up).toBe(expected);
});
