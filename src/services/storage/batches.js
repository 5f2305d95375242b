import {splitIntoBatches} from '../../utils/collections';

// AsyncStorage puts every key of a call into one SQL statement, and SQLite before 3.32 allows
// 999 variables.
const MAX_KEYS_PER_CALL = 500;
const KEYS_PER_READ = 50;

const splitIntoCalls = values => splitIntoBatches(values, MAX_KEYS_PER_CALL);

export const listKeys = async (storage, prefix) =>
  (await storage.getAllKeys()).filter(key => key.startsWith(prefix));

/** Resolves to [key, value] for each key that starts with `prefix`. */
export const readEntries = async (storage, prefix) => {
  const readBatch = async keys => Object.entries(await storage.getMany(keys));
  const batches = splitIntoBatches(await listKeys(storage, prefix), KEYS_PER_READ);
  return (await Promise.all(batches.map(readBatch))).flat();
};

/** Writes [key, value] pairs in order. Up to MAX_KEYS_PER_CALL of them are one transaction. */
export const writeEntries = async (storage, entries) => {
  for (const batch of splitIntoCalls(entries)) {
    await storage.setMany(Object.fromEntries(batch));
  }
};

export const removeKeys = async (storage, keys) => {
  for (const batch of splitIntoCalls(keys)) {
    await storage.removeMany(batch);
  }
};
