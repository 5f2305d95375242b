import {BRANCH, ITEM, PARTY, STORE, createOfflineDevice} from '../../../dev/testing/offlineDevice';
import {deriveStockBalanceId, generateId} from '../../utils/ids';
import {findDueBadge, findExpiringLine, getDirectionTerms} from '../../utils/jobCards';
import {selectHeldValue, selectJobCard, selectUnbilledQty} from '../selectors/jobCards';
import {selectItemStock} from '../selectors/stock';
import {cancelDocument} from './documents';
import {createJobBill, createJobCard} from './jobCards';
import {recordJobMaterial} from './jobMaterials';
import {cancelJobCard, recordJobReturn} from './jobReturns';

/** Returns an offline device whose store has 1,000 of ITEM at ₹209.10. */
const createJobDevice = () => {
  const device = createOfflineDevice({
    stock_balances: [
      {
        id: deriveStockBalanceId(ITEM.id, STORE.id),
        item_id: ITEM.id,
        location_id: STORE.id,
        branch_id: BRANCH.id,
        holder_id: null,
        qty: '1000',
        value: '209100',
      },
    ],
    return_limits: [
      {id: generateId(), goods_type: 'inputs', month_count: 12, effective_from: '2017-07-01'},
    ],
  });
  const getCard = ({id}) => selectJobCard(device.state, id);

  const addCard = fields => {
    const body = {
      id: generateId(),
      direction: 'outward',
      location_id: STORE.id,
      goods_type: 'inputs',
      process: 'Machining',
      rate_per_unit: '3',
      gst_rate: '5',
      ...fields,
    };
    device.queueOperation(createJobCard, {...body, [getDirectionTerms(body).partyField]: PARTY.id});
    return getCard(body);
  };

  const addChallan = (buildOperation, card, line, header) => {
    device.queueOperation(buildOperation, getCard(card), {
      id: generateId(),
      date: '2026-06-01',
      at: '2026-06-01T06:00:00Z',
      lines: [{id: generateId(), item_id: ITEM.id, ...line}],
      ...header,
    });
    return getCard(card);
  };

  const getStoreStock = () => {
    const {qty, value} = selectItemStock(device.state, ITEM.id);
    return {qty: qty.toFixed(), value: value.toFixed()};
  };

  return {device, getCard, addCard, addChallan, getStoreStock};
};

test('a full return completes the card with its cost', () => {
  const {addCard, addChallan} = createJobDevice();
  const card = addChallan(recordJobMaterial, addCard(), {qty: '100'});

  expect(addChallan(recordJobReturn, card, {qty: '100'})).toMatchObject({
    status: 'completed',
    cost: '300',
  });
});

describe('material that is sent onward and returns', () => {
  const {device, getCard, addCard, addChallan, getStoreStock} = createJobDevice();
  const machining = addChallan(recordJobMaterial, addCard({rate_per_unit: '18'}), {qty: '1000'});
  const plating = addCard({rate_per_unit: '6'});
  const onward = {next_job_card_id: plating.id, next_challan_id: generateId(), date: '2026-07-01'};
  addChallan(recordJobReturn, machining, {qty: '600'}, onward);
  addChallan(recordJobReturn, plating, {qty: '600'});

  test('carries the cost of both processes', () => {
    expect(getStoreStock()).toEqual({qty: '600', value: '139860'});
  });

  test('leaves the rest with the first job worker at its original cost', () => {
    expect(selectHeldValue(device.state, [machining])).toBe('83640');
  });

  test('keeps its first time limit', () => {
    expect(getCard(plating).out_lines[0].return_by).toBe('2027-06-01');
  });
});

test('a return settles the oldest challan first', () => {
  const {addCard, addChallan} = createJobDevice();
  const card = addChallan(recordJobMaterial, addCard(), {qty: '70'});
  addChallan(recordJobMaterial, card, {qty: '30'}, {date: '2026-05-01'});

  const {out_lines} = addChallan(recordJobReturn, card, {qty: '45', loss_qty: '5'});

  expect(out_lines.map(line => line.settled_qty)).toEqual(['20', '30']);
});

test('cancellation returns the balance to the store', () => {
  const {addCard, addChallan, getStoreStock} = createJobDevice();
  const card = addChallan(recordJobMaterial, addCard(), {qty: '100'});

  expect(addChallan(cancelJobCard, card).status).toBe('cancelled');
  expect(getStoreStock()).toEqual({qty: '1000', value: '209100'});
});

test("a customer's material is never part of the available stock", () => {
  const {addCard, addChallan, getStoreStock} = createJobDevice();

  addChallan(recordJobMaterial, addCard({direction: 'inward'}), {qty: '500'});

  expect(getStoreStock()).toEqual({qty: '1000', value: '209100'});
});

describe('a queued invoice for 960 delivered pieces at ₹12', () => {
  const queueInvoice = () => {
    const {device, getCard, addCard, addChallan} = createJobDevice();
    const card = addCard({direction: 'inward', rate_per_unit: '12'});
    addChallan(recordJobMaterial, card, {qty: '1000'});
    addChallan(recordJobReturn, card, {qty: '960', loss_qty: '40'});
    const body = {
      id: generateId(),
      lines: [{id: generateId(), job_card_id: card.id, qty: '960', rate: '12'}],
    };
    device.queueOperation(createJobBill, body);
    const getUnbilledQty = () => selectUnbilledQty(device.state, getCard(card));
    return {device, invoice: device.getDocument(body), getUnbilledQty};
  };

  test("adds the card's GST", () => {
    expect(queueInvoice().invoice.total).toBe('12096.00');
  });

  test('leaves nothing to bill', () => {
    expect(queueInvoice().getUnbilledQty()).toBe('0');
  });

  test('makes the card billable again when it is cancelled', () => {
    const {device, invoice, getUnbilledQty} = queueInvoice();

    device.queueOperation(cancelDocument, invoice, '');

    expect(getUnbilledQty()).toBe('960');
  });
});

describe('material sent on 2026-06-01 and due on 2027-05-04', () => {
  const {addCard, addChallan} = createJobDevice();
  const card = addChallan(recordJobMaterial, addCard({due_date: '2027-05-04'}), {qty: '1'});

  test.each([
    ['2027-05-01', undefined],
    ['2027-05-02', 'Due in 2 days'],
    ['2027-06-05', '32 days overdue'],
  ])('on %s has the due warning %s', (today, expectedLabel) => {
    expect(findDueBadge(card, today)?.label).toBe(expectedLabel);
  });

  test.each([
    ['2027-05-01', undefined],
    ['2027-05-02', '2027-06-01'],
    ['2027-06-05', '2027-06-01'],
  ])('on %s has the time limit warning %s', (today, expectedDate) => {
    expect(findExpiringLine(card, today)?.return_by).toBe(expectedDate);
  });
});
