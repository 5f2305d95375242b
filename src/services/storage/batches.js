import {splitIntoBatches} from '../../utils/collections';

// AsyncStorage puts every key of a call into one SQL statement, and SQLite before 3.32 allows
// 999 variables.
const MAX_KEYS_PER_CALL = 500;

const splitIntoCalls = values => splitIntoBatches(values, MAX_KEYS_PER_CALL);

export const listKeys = async (storage, prefix) =>
  (await storage.getAllKeys()).filter(key => key.startsWith(prefix));

/** Resolves to the [key, value] pairs whose key starts with `prefix`. */
export const readEntries = async (storage, prefix) => {
  const entries = [];
  for (const keys of splitIntoCalls(await listKeys(storage, prefix))) {
    entries.push(...Object.entries(await storage.getMany(keys)));
  }
  return entries;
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
