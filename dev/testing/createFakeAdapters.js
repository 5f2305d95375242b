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

const createMemoryFiles = () => {
  const keptFiles = new Map();
  return {
    keepFile: async (key, file) => keptFiles.set(key, file),
    listKeptKeys: async () => [...keptFiles.keys()],
    removeKeptFile: async key => keptFiles.delete(key),
    clearCachedFiles: async () => {},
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
  files: createMemoryFiles(),
  network: createFakeNetwork(),
  notifications: {clearNotifications: async () => {}},
  storage: createMemoryStorage(),
  tokenStore: createMemoryTokenStore(),
});
