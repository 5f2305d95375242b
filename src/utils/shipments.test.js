import {toDecimal} from './decimal';
import {planShipments} from './shipments';

const GOODS = {item_id: 'bearing', base_qty: '10', converted_qty: '0', delivered_qty: '0'};
const FREIGHT = {...GOODS, item_id: null, base_qty: '1', is_service: true};

const buildOrder = (id, fields) => ({
  id,
  kind: 'SO',
  status: 'approved',
  date: '2027-01-01',
  lines: [GOODS, FREIGHT],
  ...fields,
});

const summarizePlan = (orders, stockQty) =>
  planShipments(orders, () => toDecimal(stockQty)).map(({id, isComplete, entries}) => [
    id,
    isComplete,
    entries.map(({qty}) => qty.toFixed()),
  ]);

test('the earliest promise gets the stock', () => {
  const orders = [
    buildOrder('undated', {lines: [GOODS]}),
    buildOrder('later', {lines: [GOODS], promised_date: '2027-02-01'}),
    buildOrder('earlier', {lines: [GOODS], promised_date: '2027-01-15'}),
  ];

  expect(summarizePlan(orders, '14')).toEqual([
    ['earlier', true, ['10']],
    ['later', false, ['4']],
  ]);
});

test.each([
  ['10', true, ['10', '1']],
  ['4', false, ['4']],
])(
  'charges go only with a complete shipment, at a stock of %s',
  (stockQty, isComplete, quantities) => {
    expect(summarizePlan([buildOrder('open')], stockQty)).toEqual([
      ['open', isComplete, quantities],
    ]);
  },
);

test('stock on a draft challan is not offered again', () => {
  const draftedOrder = buildOrder('drafted', {
    status: 'done',
    lines: [{...GOODS, converted_qty: '10'}],
  });

  expect(summarizePlan([buildOrder('open'), draftedOrder], '12')).toEqual([['open', false, ['2']]]);
});

test('an order that awaits approval does not ship', () => {
  expect(summarizePlan([buildOrder('waiting', {status: 'submitted'})], '10')).toEqual([]);
});
