import {toDecimal} from './decimal';
import {
  buildPurchaseOrderBodies,
  buildReorderSuggestion,
  sumUndeliveredQuantities,
} from './reorder';

const ITEM = {id: 'bearing', reorder_level: '100'};

const buildOrders = kind =>
  [
    {status: 'partially_done'},
    {status: 'draft'},
    {status: 'cancelled'},
    {status: 'done', is_closed_short: true},
  ].map(fields => ({
    kind,
    lines: [{item_id: ITEM.id, base_qty: '10', delivered_qty: '4'}],
    ...fields,
  }));

test.each([
  ['SO', '6'],
  ['PO', '12'],
])('the undelivered %s quantity is %s, because only purchase drafts count', (kind, expected) => {
  const documents = [...buildOrders('SO'), ...buildOrders('PO')];

  expect(sumUndeliveredQuantities(documents, kind).get(ITEM.id).toFixed()).toBe(expected);
});

test.each([
  ['40', '65'],
  ['500', '0'],
])('with a stock of %s the suggestion is %s', (stockQty, expected) => {
  const quantities = {
    stockQty: toDecimal(stockQty),
    demandQty: toDecimal('30'),
    supplyQty: toDecimal('25'),
  };

  expect(buildReorderSuggestion({item: ITEM, ...quantities}).qty.toFixed()).toBe(expected);
});

test('suggestions beyond the line limit go on a second order', () => {
  const suggestions = Array(501).fill({item: ITEM, qty: toDecimal('1')});

  expect(buildPurchaseOrderBodies('supplier', suggestions).map(body => body.lines.length)).toEqual([
    500, 1,
  ]);
});
