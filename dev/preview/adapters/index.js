import {createAsyncStorage} from '@react-native-async-storage/async-storage';
import {camera} from './camera';
import {datePicker} from './datePicker';
import {eventSource} from './eventSource';
import {files} from './files';
import {network} from './network';
import {notifications} from './notifications';

const TOKENS_KEY = 'dhuri.tokens';

/** Browser stand-ins for `src/services/native`. */
export const browserAdapters = {
  camera,
  datePicker,
  device: {
    getDeviceId: () => 'browser-preview',
    getDeviceName: () => 'Browser preview',
    openSettings() {},
    vibrateBriefly() {},
  },
  eventSource,
  files,
  network,
  notifications,
  storage: createAsyncStorage('dhuri'),
  tokenStore: {
    readTokens: async () => JSON.parse(localStorage.getItem(TOKENS_KEY)),
    writeTokens: async tokens => localStorage.setItem(TOKENS_KEY, JSON.stringify(tokens)),
    clearTokens: async () => localStorage.removeItem(TOKENS_KEY),
  },
};
