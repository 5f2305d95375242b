import {groupRecords, sortDescending} from '../../utils/collections';
import {listKeys, readEntries, removeKeys, writeEntries} from './batches';
import {createShardedTable} from './createShardedTable';
import {CACHE_KEY_PREFIX} from './keys';
import {parseShard} from './shardFormat';

export const CLOSED_RECORD_LIMIT = 2000;
const CHECKPOINT_NAME = 'checkpoint';
const MAX_QUERY_RESULT_LENGTH = 150_000;

/** `is_complete` turns true when the first full pull ends. */
const EMPTY_CHECKPOINT = {cursor: undefined, revision: 0, applied_op_ids: [], is_complete: false};

const pruneClosedRecords = table => {
  const closedRecords = table.listRecords().filter(record => record.history_group);
  const groups = [...groupRecords(closedRecords, record => record.history_group).values()];
  for (const group of groups.filter(({length}) => length > CLOSED_RECORD_LIMIT)) {
    sortDescending(group, record => record.revision)
      .slice(CLOSED_RECORD_LIMIT)
      .forEach(record => table.deleteRecord(record.id));
  }
};

export const deleteCacheKeys = async (storage, prefix) => {
  const keys = await listKeys(storage, prefix);
  // Checkpoints go first, so that an interruption cannot leave a cursor without its rows.
  await removeKeys(
    storage,
    keys.filter(key => key.endsWith(CHECKPOINT_NAME)),
  );
  await removeKeys(storage, keys);
};

/** Deletes the cache of every server, user and company. Queues stay. */
export const clearAllCaches = storage => deleteCacheKeys(storage, CACHE_KEY_PREFIX);

/** Persists confirmed records with the checkpoint (cursor and applied operations) they match. */
export const createCacheStorage = (storage, prefix) => {
  const checkpointKey = prefix + CHECKPOINT_NAME;
  const shardPrefix = `${prefix}shard|`;
  const queryPrefix = `${prefix}query|`;
  const tables = new Map();
  const shardLengthByKey = new Map();
  let checkpoint = EMPTY_CHECKPOINT;

  const getTable = entity => {
    if (!tables.has(entity)) {
      tables.set(entity, createShardedTable());
    }
    return tables.get(entity);
  };

  const clearCache = async () => {
    tables.clear();
    shardLengthByKey.clear();
    checkpoint = EMPTY_CHECKPOINT;
    await deleteCacheKeys(storage, prefix);
  };

  // An empty shard is unreadable, so the next start discards the cache.
  const markCorrupt = shardKey => storage.setItem(shardKey, '').catch(() => {});

  const sumShardLengths = () =>
    [...shardLengthByKey.values()].reduce((total, length) => total + length, 0);

  /** Finds damage that still parses, such as a missing shard. Version 0.1.0 stored no length. */
  const verifyCheckpoint = () => {
    const length = sumShardLengths();
    if (!checkpoint.applied_op_ids || (checkpoint.shard_length ?? length) !== length) {
      throw new Error(`the checkpoint does not match shards of ${length} characters`);
    }
  };

  const readStoredCache = async () => {
    checkpoint = JSON.parse(await storage.getItem(checkpointKey)) ?? EMPTY_CHECKPOINT;
    const shards = await readEntries(storage, shardPrefix, ([key, text]) => ({
      key,
      length: text.length,
      records: parseShard(text, () => markCorrupt(key)),
    }));
    for (const {key, length, records} of shards) {
      shardLengthByKey.set(key, length);
      const [entity, shardIndex] = key.slice(shardPrefix.length).split('|');
      getTable(entity).loadShard(Number(shardIndex), records, length);
    }
    verifyCheckpoint();
    tables.forEach(pruneClosedRecords);
  };

  return {
    clearCache,

    /** Resolves to false after discarding a corrupt cache, which the next pull rebuilds. */
    async loadCache() {
      try {
        await readStoredCache();
        return true;
      } catch {
        await clearCache();
        return false;
      }
    },

    getCheckpoint: () => checkpoint,

    getRecordsByEntity: () =>
      Object.fromEntries([...tables].map(([entity, table]) => [entity, table.listRecords()])),

    /** Writes the changed shards and `nextCheckpoint` together, with the checkpoint last. */
    async savePages(pages, nextCheckpoint) {
      for (const {changes, deletions} of pages) {
        for (const [entity, records] of Object.entries(changes)) {
          records.forEach(getTable(entity).putRecord);
        }
        for (const [entity, ids] of Object.entries(deletions)) {
          ids.forEach(getTable(entity).deleteRecord);
        }
      }
      const shardEntries = [...tables].flatMap(([entity, table]) =>
        table
          .serializeDirtyShards()
          .map(([index, text]) => [`${shardPrefix}${entity}|${index}`, text]),
      );
      shardEntries.forEach(([key, text]) => shardLengthByKey.set(key, text.length));
      await writeEntries(storage, [
        ...shardEntries,
        [checkpointKey, JSON.stringify({...nextCheckpoint, shard_length: sumShardLengths()})],
      ]);
      tables.forEach(table => table.markSaved());
      checkpoint = nextCheckpoint;
    },

    readQueryResult: async queryKey => JSON.parse(await storage.getItem(queryPrefix + queryKey)),

    /** A result too large for one row is not kept, and neither is its outdated predecessor. */
    saveQueryResult(queryKey, result) {
      const text = JSON.stringify(result);
      return text.length <= MAX_QUERY_RESULT_LENGTH
        ? storage.setItem(queryPrefix + queryKey, text)
        : storage.removeItem(queryPrefix + queryKey);
    },
  };
};
