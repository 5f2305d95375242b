// AsyncStorage puts every key of a call into one SQL statement, and SQLite before 3.32 allows
// 999 variables.
const MAX_KEYS_PER_CALL = 500;

export const splitIntoBatches = (values, batchSize = MAX_KEYS_PER_CALL) => {
  const batches = [];
  for (let start = 0; start < values.length; start += batchSize) {
    batches.push(values.slice(start, start + batchSize));
  }
  return batches;
};

export const listKeys = async (storage, prefix) =>
  (await storage.getAllKeys()).filter(key => key.startsWith(prefix));

/** Resolves to the [key, value] pairs whose key starts with `prefix`. */
export const readEntries = async (storage, prefix) => {
  const entries = [];
  for (const keys of splitIntoBatches(await listKeys(storage, prefix))) {
    entries.push(...Object.entries(await storage.getMany(keys)));
  }
  return entries;
};

/** Writes [key, value] pairs in order. Up to MAX_KEYS_PER_CALL of them are one transaction. */
export const writeEntries = async (storage, entries) => {
  for (const batch of splitIntoBatches(entries)) {
    await storage.setMany(Object.fromEntries(batch));
  }
};

export const removeKeys = async (storage, keys) => {
  for (const batch of splitIntoBatches(keys)) {
    await storage.removeMany(batch);
  }
};
