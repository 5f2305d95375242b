import {ITEM, STORE, createOfflineDevice} from '../../../dev/testing/offlineDevice';
import {generateId} from '../../utils/ids';
import {selectItemBatches} from '../selectors/batches';
import {listCountedRows, listUncountedRows} from '../selectors/counts';
import {selectItemStock} from '../selectors/stock';
import {createStockMove, createStockTransfer} from './stock';
import {convertScannedOrder, createLocationCount} from './warehouse';

const MORNING = '2026-12-01T04:00:00.000Z';
const NOON = '2026-12-01T06:30:00.000Z';
const EVENING = '2026-12-01T12:00:00.000Z';
const GREASE = {...ITEM, id: generateId(), name: 'Grease', is_batch_tracked: true};
const FLOOR = {...STORE, id: generateId(), name: 'Shop floor'};

const createDevice = records =>
  createOfflineDevice({items: [ITEM, GREASE], locations: [STORE, FLOOR], ...records});

const buildScanLine = (item, qty, fields) => ({
  item_id: item.id,
  batch_number: null,
  qty,
  at: NOON,
  ...fields,
});

const moveStock = (device, item, qty, fields) =>
  device.queueOperation(() =>
    createStockMove({item, location: STORE, qty, at: MORNING, ...fields}),
  );

const receiveOrder = (device, order, scanLines) =>
  device.getDocument(
    device.queueOperation(convertScannedOrder, device.getDocument(order), scanLines, {
      kind: 'GOODS_RECEIPT',
    }).request.body,
  );

const describeLines = document =>
  document.lines.map(line => `${line.qty} ${line.uom} ${line.batch_number || line.name}`);

const receiveTwoBatches = device => {
  moveStock(device, GREASE, '10', {details: {batch_number: 'B', expiry_date: '2031-01-01'}});
  moveStock(device, GREASE, '10', {details: {batch_number: 'A', expiry_date: '2030-01-01'}});
};

test('a receipt omits an excess and an item that was not ordered', () => {
  const device = createDevice();
  const order = device.addDocument('PO');

  const receipt = receiveOrder(device, order, [
    buildScanLine(ITEM, '12'),
    buildScanLine(GREASE, '1'),
  ]);

  expect(describeLines(receipt)).toEqual(['10 NOS Bearing']);
});

test('batches fill two order lines of one item in the order of scanning', () => {
  const device = createDevice();
  const order = device.addDocument('PO', {
    lines: [
      {item_id: GREASE.id, qty: '1', uom: 'BOX'},
      {item_id: GREASE.id, qty: '1', uom: 'BOX'},
    ],
  });

  const receipt = receiveOrder(device, order, [
    buildScanLine(GREASE, '2', {batch_number: 'B'}),
    buildScanLine(GREASE, '13', {batch_number: 'A'}),
  ]);

  expect(describeLines(receipt)).toEqual(['1 BOX A', '4 NOS A', '2 NOS B']);
});

test('a charge goes with the receipt that completes the goods', () => {
  const device = createDevice();
  const order = device.addDocument('PO', {
    lines: [
      {item_id: ITEM.id, qty: '10'},
      {name: 'Freight', rate: '500'},
    ],
  });

  const receipts = ['4', '6'].map(qty => receiveOrder(device, order, [buildScanLine(ITEM, qty)]));

  expect(receipts.map(describeLines)).toEqual([
    ['4 NOS Bearing'],
    ['6 NOS Bearing', '1 OTH Freight'],
  ]);
});

test('a count keeps an issue that was entered after the scan', () => {
  const device = createDevice();
  moveStock(device, ITEM, '100');
  moveStock(device, ITEM, '-10', {at: EVENING});

  const rows = listCountedRows(device.state, STORE.id, [buildScanLine(ITEM, '98')]);
  device.queueOperation(createLocationCount, STORE, rows);

  expect(selectItemStock(device.state, ITEM.id).qty.toFixed()).toBe('88');
});

test('uncounted stock lists each batch that was not scanned', () => {
  const device = createDevice();
  receiveTwoBatches(device);

  const rows = listUncountedRows(device.state, STORE.id, [
    buildScanLine(GREASE, '10', {batch_number: 'A'}),
  ]);

  expect(rows.map(row => [row.line.batch_number, row.difference.toFixed()])).toEqual([
    ['B', '-10'],
  ]);
});

test('uncounted stock omits what arrived during the count', () => {
  const device = createDevice();
  moveStock(device, ITEM, '5', {at: EVENING});

  expect(listUncountedRows(device.state, STORE.id, [buildScanLine(GREASE, '10')])).toEqual([]);
});

test('a pending transfer carries the batches with the earliest expiry', () => {
  const device = createDevice();
  receiveTwoBatches(device);

  device.queueOperation(() =>
    createStockTransfer({item: GREASE, location: STORE, destination: FLOOR, qty: '12', at: NOON}),
  );

  const batches = selectItemBatches(device.state, GREASE.id);
  expect(
    batches.map(batch => [batch.batch_number, batch.location_id, batch.qty.toFixed()]),
  ).toEqual([
    ['A', FLOOR.id, '10'],
    ['B', STORE.id, '8'],
    ['B', FLOOR.id, '2'],
  ]);
});
