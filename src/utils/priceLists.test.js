import {calculateChangedRate, findRate} from './priceLists';

const ITEM = {id: 'bearing', sale_rate: '120', purchase_rate: null, latest_cost: '60'};
const PRICE_LIST = {
  name: 'Dealers',
  side: 'sales',
  lines: [
    {item_id: 'bearing', min_qty: '100', rate: '92.5'},
    {item_id: 'bearing', min_qty: '10', rate: '100'},
  ],
};

test.each([
  ['sales', '9', {rate: '120', priceListName: null}],
  ['sales', '99', {rate: '100', priceListName: 'Dealers'}],
  ['sales', '100', {rate: '92.5', priceListName: 'Dealers'}],
  ['purchase', '100', {rate: '60', priceListName: null}],
])('the %s rate for %s comes from the list and then the item', (side, baseQty, expected) => {
  expect(findRate({side, priceList: PRICE_LIST, item: ITEM, baseQty})).toEqual(expected);
});

test('an archived list supplies no rate', () => {
  const query = {
    side: 'sales',
    priceList: {...PRICE_LIST, archived: true},
    item: ITEM,
    baseQty: '100',
  };

  expect(findRate(query).rate).toBe('120');
});

test.each([
  [{change_pct: '5'}, '97.13'],
  [{change_pct: '-10', is_rounded_to_rupee: true}, '83'],
])('the bulk change %j rounds as the server does', (change, expected) => {
  expect(calculateChangedRate('92.5', change)).toBe(expected);
});
