import {ITEM, STORE, createOfflineDevice} from '../../../../../dev/testing/offlineDevice';
import {generateId} from '../../../../utils/ids';
import {buildConversionBody} from './initialBodies';

test('a transfer for a requisition starts from the store that has the stock', () => {
  const [emptyStore, stockedStore] = [generateId(), generateId()].map(id => ({...STORE, id}));
  const balance = {item_id: ITEM.id, location_id: stockedStore.id, holder_id: null, qty: '10'};
  const device = createOfflineDevice({
    locations: [STORE, emptyStore, stockedStore],
    stock_balances: [{id: generateId(), ...balance}],
  });
  const requisition = device.addDocument('REQUISITION', {party_id: null, to_location_id: STORE.id});

  const body = buildConversionBody(device.state, requisition, 'TRANSFER');

  expect(body.from_location_id).toBe(stockedStore.id);
});
