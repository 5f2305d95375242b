import {ITEM, createOfflineDevice} from '../../../../dev/testing/offlineDevice';
import {createShift} from '../../../redux/operations/shifts';
import {generateId} from '../../../utils/ids';
import {listSalvagedFields} from './salvagedFields';

const listBodyFields = (body, device = createOfflineDevice()) =>
  listSalvagedFields(device.state, JSON.stringify({body}));

test.each([
  [{item_id: ITEM.id}, 'Item', 'Bearing'],
  [{counted_qty: 0}, 'Counted quantity', '0'],
  [{gst_rate: '18'}, 'GST rate', '18'],
  [{due_date: '2027-01-08'}, 'Due date', '8 Jan 2027'],
  [{kind: 'SO'}, 'Kind', 'Sales order'],
  [{kind: 'opening_balance'}, 'Kind', 'Opening balance'],
  [{discount_pct: '2.5000'}, 'Discount %', '2.5'],
  [{at: '2027-01-08T04:00:00Z'}, 'Time', '8 Jan 2027, 9:30\u00a0am'],
  [{is_service: false}, 'Service', 'No'],
])('describes field %# as its label and value', (body, label, value) => {
  expect(listBodyFields(body)).toEqual([{label, value}]);
});

test('names a record that a queued operation creates', () => {
  const device = createOfflineDevice();
  const shift = {id: generateId(), name: 'Night'};
  device.queueOperation(() => createShift(shift));

  expect(listBodyFields({shift_id: shift.id}, device)).toEqual([{label: 'Shift', value: 'Night'}]);
});

test('omits empty values and ids that name no record', () => {
  expect(listBodyFields({id: ITEM.id, party_id: generateId(), notes: ''})).toEqual([]);
});
