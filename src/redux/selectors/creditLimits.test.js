import {ITEM, PARTY, createOfflineDevice} from '../../../dev/testing/offlineDevice';
import {buildSourceLineInput} from '../operations/documentLines';
import {selectCreditExcess} from './creditLimits';

/** Returns a device with one challan of 1,180 for a party whose limit is 1,000. */
const createDeviceWithChallan = () => {
  const device = createOfflineDevice({parties: [{...PARTY, credit_limit: '1000'}]});
  return {device, challan: device.addDocument('DELIVERY_CHALLAN')};
};

test('an unbilled challan uses credit', () => {
  const {device} = createDeviceWithChallan();

  const draft = device.addDocument('SO', {lines: [{item_id: ITEM.id, qty: '1'}], submit: false});

  expect(selectCreditExcess(device.state, draft).toFixed()).toBe('298');
});

test('an invoice that only bills a challan has no excess', () => {
  const {device, challan} = createDeviceWithChallan();
  const lines = [buildSourceLineInput(challan, challan.lines[0])];

  const draft = device.addDocument('INVOICE', {lines, submit: false});

  expect(selectCreditExcess(device.state, draft)).toBeNull();
});
