import {ITEM, createOfflineDevice} from '../../../../../dev/testing/offlineDevice';
import {findStockWarning} from './lineRules';

test('findStockWarning subtracts the preceding lines of the same item from its stock', () => {
  const device = createOfflineDevice({permissions: ['stock.view', 'stock.view_cost']});
  device.addDocument('GOODS_RECEIPT');
  const lines = ['6', '6', '3'].map(qty => ({item_id: ITEM.id, qty}));
  const document = device.addDocument('INVOICE', {lines, submit: false});

  const warnings = document.lines.map(line =>
    findStockWarning({state: device.state, document}, line),
  );

  expect(warnings).toEqual([undefined, 'Short by 2 pcs', 'Short by 3 pcs']);
});
