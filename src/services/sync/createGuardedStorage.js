const READ_METHOD_NAMES = ['getAllKeys', 'getItem', 'getMany'];
const WRITE_METHOD_NAMES = ['setItem', 'setMany', 'removeItem', 'removeMany'];

/**
 * Returns `storage` with writes that reject unless `isWritable()`. A response that outlives its sync
 * engine can then neither overwrite the next engine's queue nor refill a deleted cache.
 */
export const createGuardedStorage = (storage, isWritable) => {
  const callMethod = async (name, args) => {
    if (WRITE_METHOD_NAMES.includes(name) && !isWritable()) {
      throw new Error(`${name} was called after the sync engine stopped`);
    }
    return storage[name](...args);
  };
  return Object.fromEntries(
    [...READ_METHOD_NAMES, ...WRITE_METHOD_NAMES].map(name => [
      name,
      (...args) => callMethod(name, args),
    ]),
  );
};
