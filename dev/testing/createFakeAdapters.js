import {createMemoryStorage} from './createMemoryStorage';

const createFakeNetwork = () => {
  const listeners = new Set();
  let isConnected = true;
  return {
    subscribeToConnection(listener) {
      listeners.add(listener);
      listener(isConnected);
      return () => listeners.delete(listener);
    },
    setConnected(nextIsConnected) {
      isConnected = nextIsConnected;
      listeners.forEach(listener => listener(isConnected));
    },
  };
};

const createFakeEventSource = () => {
  const streams = new Set();
  return {
    openStream(_, handlers) {
      streams.add(handlers);
      return () => streams.delete(handlers);
    },
    announceRevision: revision =>
      streams.forEach(stream => stream.onMessage(JSON.stringify({revision}))),
  };
};

const createMemoryTokenStore = () => {
  let storedTokens = null;
  return {
    readTokens: async () => storedTokens,
    async writeTokens(tokens) {
      storedTokens = tokens;
    },
    async clearTokens() {
      storedTokens = null;
    },
  };
};

/** The adapters that the store needs. Reusing them for a second store models an app restart. */
export const createFakeAdapters = () => ({
  device: {getDeviceId: () => 'test-device', getDeviceName: () => 'Test phone'},
  eventSource: createFakeEventSource(),
  files: {clearCachedFiles: async () => {}},
  network: createFakeNetwork(),
  notifications: {clearNotifications: async () => {}},
  storage: createMemoryStorage(),
  tokenStore: createMemoryTokenStore(),
});
