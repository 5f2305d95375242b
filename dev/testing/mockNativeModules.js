// Import this first. It replaces only the libraries that need native code.
import '@shopify/flash-list/jestSetup';
import 'react-native-gesture-handler/jestSetup';

jest.mock('@notifee/react-native', () => ({
  __esModule: true,
  ...jest.requireActual('@notifee/react-native/dist/types/Notification'),
  ...jest.requireActual('@notifee/react-native/dist/types/NotificationAndroid'),
  default: {
    cancelAllNotifications: async () => {},
    getInitialNotification: async () => null,
    getNotificationSettings: async () => ({}),
    getTriggerNotificationIds: async () => [],
    onBackgroundEvent: () => {},
    onForegroundEvent: () => {},
  },
}));
jest.mock('@react-native-async-storage/async-storage', () => ({
  createAsyncStorage: () => require('./createMemoryStorage').createMemoryStorage(),
}));
jest.mock('@react-native-community/datetimepicker', () => () => null);
jest.mock('@react-native-community/netinfo', () => ({
  configure: () => {},
  addEventListener: jest.fn(listener => {
    listener({type: 'wifi', isConnected: true});
    return () => {};
  }),
}));
jest.mock('@react-native-documents/picker', () => ({}));
jest.mock('react-native-blob-util', () => ({
  fs: {dirs: {}, ls: async () => [], lstat: async () => []},
}));
jest.mock('react-native-device-info', () => ({
  getBrand: () => 'Test',
  getModel: () => 'phone',
  getUniqueIdSync: () => 'test-device',
}));
jest.mock('react-native-html-to-pdf', () => ({}));
jest.mock('react-native-keychain', () => {
  let credentials = false;
  return {
    ACCESSIBLE: {},
    STORAGE_TYPE: {},
    getGenericPassword: async () => credentials,
    async setGenericPassword(username, password) {
      credentials = {username, password};
    },
    async resetGenericPassword() {
      credentials = false;
    },
  };
});
jest.mock(
  'react-native-safe-area-context',
  () => require('react-native-safe-area-context/jest/mock').default,
);
jest.mock('react-native-share', () => ({}));
// It needs React Native's XMLHttpRequest.
jest.mock('react-native-sse');
jest.mock('react-native-vision-camera', () => ({
  CommonResolutions: {},
  useCameraDevice: () => undefined,
  useCameraPermission: () => ({hasPermission: true}),
}));
jest.mock('react-native-vision-camera-barcode-scanner', () => ({}));
