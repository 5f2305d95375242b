import {device} from './device';

jest.mock('react-native-device-info', () => ({getUniqueIdSync: () => 'dd96dec43fb81c97'}));

test("the device id is the platform's unique id", () => {
  expect(device.getDeviceId()).toBe('dd96dec43fb81c97');
});
