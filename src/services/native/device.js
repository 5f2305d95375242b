import {Linking, Vibration} from 'react-native';
import {getBrand, getModel, getUniqueIdSync} from 'react-native-device-info';

const SCAN_VIBRATION_MS = 40;

export const device = {
  getDeviceId: () => getUniqueIdSync(),
  getDeviceName: () => `${getBrand()} ${getModel()}`,
  openSettings: () => Linking.openSettings(),
  vibrateBriefly: () => Vibration.vibrate(SCAN_VIBRATION_MS),
};
