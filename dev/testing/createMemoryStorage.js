const MAX_KEYS_PER_CALL = 500;
const MAX_VALUE_BYTES = 2 * 1024 * 1024;

const requireKeyCount = keys => {
  if (keys.length > MAX_KEYS_PER_CALL) {
    throw new Error(`${keys.length} keys exceed the limit of ${MAX_KEYS_PER_CALL}`);
  }
  return keys;
};

/** AsyncStorage in memory, with Android's limits. Set `isFull` to make every write fail. */
export const createMemoryStorage = (values = new Map()) => {
  const storage = {
    values,
    isFull: false,
    getAllKeys: async () => [...values.keys()],
    getItem: async key => values.get(key) ?? null,
    getMany: async keys =>
      Object.fromEntries(requireKeyCount(keys).map(key => [key, values.get(key) ?? null])),
    setItem: (key, value) => storage.setMany({[key]: value}),
    async setMany(entries) {
      const keys = requireKeyCount(Object.keys(entries));
      if (storage.isFull) {
        throw new Error('SQLITE_FULL');
      }
      if (keys.some(key => Buffer.byteLength(entries[key]) > MAX_VALUE_BYTES)) {
        throw new Error(`a value exceeds ${MAX_VALUE_BYTES} bytes`);
      }
      keys.forEach(key => values.set(key, entries[key]));
    },
    removeItem: key => storage.removeMany([key]),
    removeMany: async keys => requireKeyCount(keys).forEach(key => values.delete(key)),
  };
  return storage;
};
