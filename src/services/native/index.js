import {createAsyncStorage} from '@react-native-async-storage/async-storage';
import {camera} from './camera';
import {datePicker} from './datePicker';
import {device} from './device';
import {eventSource} from './eventSource';
import {files} from './files';
import {network} from './network';
import {notifications} from './notifications';
import {tokenStore} from './tokenStore';

/** Everything that the app needs from the phone. Code under `src/` gets it from `useAdapters`. */
export const nativeAdapters = {
  camera,
  datePicker,
  device,
  eventSource,
  files,
  network,
  notifications,
  storage: createAsyncStorage('dhuri'),
  tokenStore,
};
