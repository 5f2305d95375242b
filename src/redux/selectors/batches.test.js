import {BRANCH, ITEM, PARTY, STORE, createOfflineDevice} from '../../../dev/testing/offlineDevice';
import {toDecimal} from '../../utils/decimal';
import {generateId} from '../../utils/ids';
import {cancelDocument} from '../operations/documents';
import {createJobCard} from '../operations/jobCards';
import {recordJobMaterial} from '../operations/jobMaterials';
import {recordJobReturn} from '../operations/jobReturns';
import {createInspection} from '../operations/quality';
import {createLocationCount} from '../operations/warehouse';
import {
  createWorkOrder,
  issueMaterial,
  recordOutput,
  returnMaterial,
} from '../operations/workOrders';
import {listLocationBatches} from './batches';
import {selectJobCard} from './jobCards';
import {selectInspectionLot} from './quality';
import {selectWorkOrder} from './workOrders';

const AT = '2026-06-01T06:00:00Z';
const RESIN = {...ITEM, name: 'Resin', is_batch_tracked: true};
const PAINT = {...RESIN, id: generateId(), name: 'Paint'};
const SHOP = {...STORE, id: generateId(), name: 'Shop'};
const BOM = {
  id: generateId(),
  item_id: PAINT.id,
  output_qty: '1',
  lines: [{item_id: RESIN.id, qty: '1', scrap_pct: '0'}],
  by_products: [],
  operations: [],
};

let device;

const buildLayer = (batch_number, expiry_date) => ({
  id: generateId(),
  item_id: RESIN.id,
  location_id: STORE.id,
  branch_id: BRANCH.id,
  holder_id: null,
  batch_number,
  expiry_date,
  qty_remaining: '10',
});

const getQtyByBatch = item =>
  Object.fromEntries(
    listLocationBatches(device.state, item.id, STORE.id).map(batch => [
      batch.batch_number,
      batch.qty.toNumber(),
    ]),
  );

const addWorkOrder = fields => {
  const id = generateId();
  device.queueOperation(createWorkOrder, {
    id,
    bom_id: BOM.id,
    qty: '4',
    location_id: STORE.id,
    ...fields,
  });
  return () => selectWorkOrder(device.state, id);
};

const addJobCard = () => {
  const id = generateId();
  device.queueOperation(createJobCard, {
    id,
    direction: 'outward',
    subcontractor_id: PARTY.id,
    location_id: STORE.id,
  });
  return () => selectJobCard(device.state, id);
};

const queueResinLine = (buildOperation, record, line) =>
  device.queueOperation(buildOperation, record, {
    id: generateId(),
    date: '2026-06-01',
    at: AT,
    lines: [{id: generateId(), item_id: RESIN.id, ...line}],
  });

const queueInspection = (refType, refId, quantities) =>
  device.queueOperation(createInspection, selectInspectionLot(device.state, {refType, refId}), {
    id: generateId(),
    ref_type: refType,
    ref_id: refId,
    at: AT,
    ...quantities,
  });

beforeEach(() => {
  device = createOfflineDevice({
    items: [RESIN, PAINT],
    locations: [STORE, SHOP],
    boms: [BOM],
    stock_layers: [buildLayer('EARLY', '2099-01-01'), buildLayer('LATE', '2099-12-01')],
  });
});

test('a pending material issue takes the batch that it names in lower case', () => {
  const getOrder = addWorkOrder();

  queueResinLine(issueMaterial, getOrder(), {qty: '4', batch_number: 'late'});

  expect(getQtyByBatch(RESIN)).toEqual({EARLY: 10, LATE: 6});
});

test('a pending material return restores the batch that was issued', () => {
  const getOrder = addWorkOrder();
  queueResinLine(issueMaterial, getOrder(), {qty: '4', batch_number: 'LATE'});

  queueResinLine(returnMaterial, getOrder(), {qty: '3'});

  expect(getQtyByBatch(RESIN)).toEqual({EARLY: 10, LATE: 9});
});

test("pending output has its work order's batch", () => {
  const getOrder = addWorkOrder({batch_number: 'P-7'});
  device.queueOperation(() => recordOutput(getOrder(), {qty: '4', consumption: [], at: AT}));

  queueInspection('work_order', getOrder().id, {accepted_qty: '4', rejected_qty: '0'});

  expect(getQtyByBatch(PAINT)).toEqual({'P-7': 4});
});

test("a pending QC rejection takes the goods receipt's batch", () => {
  const lines = [{item_id: RESIN.id, qty: '5', batch_number: 'NEW'}];
  const receipt = device.addDocument('GOODS_RECEIPT', {lines});

  queueInspection('document', receipt.id, {accepted_qty: '3', rejected_qty: '2'});

  expect(getQtyByBatch(RESIN)).toEqual({EARLY: 10, LATE: 10, NEW: 3});
});

test('a pending QC rejection of a line without a batch takes no batch', () => {
  const receipt = device.addDocument('GOODS_RECEIPT', {lines: [{item_id: RESIN.id, qty: '5'}]});

  queueInspection('document', receipt.id, {accepted_qty: '3', rejected_qty: '2'});

  expect(getQtyByBatch(RESIN)).toEqual({EARLY: 10, LATE: 10, '': 3});
});

test('a pending job work challan takes the batch that it names', () => {
  const getCard = addJobCard();

  queueResinLine(recordJobMaterial, getCard(), {qty: '4', batch_number: 'LATE'});

  expect(getQtyByBatch(RESIN)).toEqual({EARLY: 10, LATE: 6});
});

test('a pending job work return restores the batches that were sent', () => {
  const getCard = addJobCard();
  queueResinLine(recordJobMaterial, getCard(), {qty: '14'});

  queueResinLine(recordJobReturn, getCard(), {qty: '11', unprocessed_qty: '1'});

  expect(getQtyByBatch(RESIN)).toEqual({EARLY: 10, LATE: 8});
});

test('a pending cancellation of a transfer restores its batches', () => {
  const transfer = device.addDocument('TRANSFER', {
    party_id: null,
    from_location_id: STORE.id,
    to_location_id: SHOP.id,
    lines: [{item_id: RESIN.id, qty: '14'}],
  });

  device.queueOperation(cancelDocument, transfer, 'Entered twice');

  expect(getQtyByBatch(RESIN)).toEqual({EARLY: 10, LATE: 10});
});

test('a pending count keeps stock without a batch apart from the batches', () => {
  device = createOfflineDevice({
    items: [RESIN],
    stock_layers: [buildLayer('EARLY', '2099-01-01'), buildLayer('', null)],
  });
  const buildRow = (batch_number, difference) => ({
    item: RESIN,
    difference: toDecimal(difference),
    line: {item_id: RESIN.id, batch_number, at: AT},
  });

  device.queueOperation(createLocationCount, STORE, [buildRow('', -3), buildRow('EARLY', 1)]);

  expect(getQtyByBatch(RESIN)).toEqual({EARLY: 11, '': 7});
});
