import {device} from './device';

jest.mock('react-native-device-info', () => ({
  getBrand: () => 'Apple',
  getModel: () => 'iPhone 15',
  getUniqueIdSync: () => 'dd96dec43fb81c97',
}));

test('the device name is the brand and model', () => {
  expect(device.getDeviceName()).toBe('Apple iPhone 15');
});

test("the device id is the platform's unique id", () => {
  expect(device.getDeviceId()).toBe('dd96dec43fb81c97');
});
