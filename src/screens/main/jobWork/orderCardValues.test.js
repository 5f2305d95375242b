import {buildOrderCardValues, getUnsentQty} from './orderCardValues';

jest.useFakeTimers({now: Date.parse('2027-01-08T06:00:00Z')});

const STEEL = {item_id: 'steel', bom_qty: '2', scrap_pct: '10'};

const buildOrder = (firstFields, secondFields) => ({
  qty: '100',
  bom_output_qty: '1',
  operations: [
    {id: 'first', position: 0, status: 'pending', good_qty: '0', lead_time_days: 3, ...firstFields},
    {id: 'second', position: 1, status: 'pending', lead_time_days: 4, ...secondFields},
  ],
});

test.each([
  ['pending', '2027-01-15'],
  ['finished', '2027-01-12'],
])('after a %s operation, a card of 2027-01-08 is due on %s', (status, expectedDate) => {
  const order = buildOrder({status});

  expect(buildOrderCardValues(order, order.operations[1]).due_date).toBe(expectedDate);
});

test('a card is due at the later scheduled end of its operation', () => {
  const order = buildOrder({}, {scheduled_end: '2027-03-01T20:00:00Z'});

  expect(buildOrderCardValues(order, order.operations[1]).due_date).toBe('2027-03-02');
});

test.each([
  ['running', '40', '66'],
  ['finished', '0', '198'],
])(
  'after a %s operation with %s counted, %s kg are still to send',
  (status, good_qty, expected) => {
    const card = {operation_id: 'second', out_lines: [{item_id: 'steel', qty: '22'}]};

    expect(getUnsentQty(buildOrder({status, good_qty}), card, STEEL).toFixed()).toBe(expected);
  },
);
