import {ITEM, STORE, createOfflineDevice} from '../../../../dev/testing/offlineDevice';
import {buildStockOperation} from './stockEntryValues';

const VALUES = {
  qty: '5',
  uom: ITEM.uom,
  location_id: STORE.id,
  unit_cost: '99',
  expiry_date: '',
  narration: 'Damaged',
  is_opening_stock: true,
};

const buildBody = (device, action) =>
  buildStockOperation(
    device.state,
    {...ITEM, has_default_cost: true},
    {...VALUES, action},
    '2027-01-08T05:00:00Z',
  ).request.body;

test('the first stock at a location can be opening stock', () => {
  expect(buildBody(createOfflineDevice(), 'in').is_opening_stock).toBe(true);
});

test('a location that has had stock takes no opening stock', () => {
  const device = createOfflineDevice();
  device.addDocument('GOODS_RECEIPT');

  expect(buildBody(device, 'in').is_opening_stock).toBe(false);
});

test('a count leaves out the cost that was typed for a stock in', () => {
  expect(buildBody(createOfflineDevice(), 'count').unit_cost).toBeNull();
});

test.each([
  ['out', 'Damaged'],
  ['in', ''],
])('a stock %s has the narration %j', (action, expected) => {
  expect(buildBody(createOfflineDevice(), action).narration).toBe(expected);
});
