import {createOfflineDevice} from '../../../../../dev/testing/offlineDevice';
import {selectPendingStepRows} from './pendingStepRows';

test.each([
  ['invoice.create', ['1 delivery challan to invoice']],
  ['delivery_challan.create', []],
])('with %s, an unbilled challan gives the rows %j', (permission, expectedTitles) => {
  const device = createOfflineDevice({permissions: [permission]});

  device.addDocument('DELIVERY_CHALLAN');

  expect(selectPendingStepRows(device.state).map(row => row.title)).toEqual(expectedTitles);
});
