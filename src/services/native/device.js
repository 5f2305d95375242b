import {Linking, Vibration} from 'react-native';
import {getUniqueIdSync} from 'react-native-device-info';

const SCAN_VIBRATION_MS = 40;

export const device = {
  getDeviceId: () => getUniqueIdSync(),
  openSettings: () => Linking.openSettings(),
  vibrateBriefly: () => Vibration.vibrate(SCAN_VIBRATION_MS),
};
