import {BRANCH, ITEM, STORE, createOfflineDevice} from '../../../dev/testing/offlineDevice';
import {selectOrderShortages} from './machineSchedule';

const buildOrder = (id, required_qty) => ({
  id,
  status: 'planned',
  branch_id: BRANCH.id,
  location_id: STORE.id,
  bom_output_qty: '1',
  materials: [{item_id: ITEM.id, required_qty, issued_qty: '0'}],
});

const buildRequisition = base_qty => ({
  id: 'requisition',
  kind: 'REQUISITION',
  status: 'approved',
  branch_id: BRANCH.id,
  lines: [{item_id: ITEM.id, base_qty, converted_qty: '0'}],
});

const getUnorderedQty = records => {
  const {state} = createOfflineDevice(records);
  return selectOrderShortages(state, records.work_orders[0])[0].unorderedQty.toFixed();
};

test('an open requisition reduces the quantity to order', () => {
  const records = {work_orders: [buildOrder('a', '20')], documents: [buildRequisition('15')]};

  expect(getUnorderedQty(records)).toBe('5');
});

test('a requisition that another order needs does not cover this one', () => {
  const work_orders = [buildOrder('a', '20'), buildOrder('b', '40')];

  expect(getUnorderedQty({work_orders, documents: [buildRequisition('30')]})).toBe('20');
});
