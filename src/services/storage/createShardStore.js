import {groupRecords, sortDescending} from '../../utils/collections';
import {readEntries} from './batches';
import {createShardedTable} from './createShardedTable';
import {parseShard} from './shardFormat';

export const CLOSED_RECORD_LIMIT = 2000;

const pruneClosedRecords = table => {
  const closedRecords = table.listRecords().filter(record => record.history_group);
  const groups = [...groupRecords(closedRecords, record => record.history_group).values()];
  for (const group of groups.filter(({length}) => length > CLOSED_RECORD_LIMIT)) {
    sortDescending(group, record => record.revision)
      .slice(CLOSED_RECORD_LIMIT)
      .forEach(record => table.deleteRecord(record.id));
  }
};

/** Holds one sharded table for each entity, under the storage keys that start with `prefix`. */
export const createShardStore = (storage, prefix) => {
  const tables = new Map();
  const shardLengthByKey = new Map();

  const getTable = entity => {
    if (!tables.has(entity)) {
      tables.set(entity, createShardedTable());
    }
    return tables.get(entity);
  };

  const sumShardLengths = () =>
    [...shardLengthByKey.values()].reduce((total, length) => total + length, 0);

  // An empty shard is unreadable, so the next start discards the cache.
  const markCorrupt = shardKey => storage.setItem(shardKey, '').catch(() => {});

  return {
    getTable,
    sumShardLengths,

    /** `expectedLength` finds damage that still parses, such as a missing shard. */
    async loadShards(expectedLength) {
      const shards = await readEntries(storage, prefix, ([key, text]) => ({
        key,
        length: text.length,
        records: parseShard(text, () => markCorrupt(key)),
      }));
      for (const {key, length, records} of shards) {
        shardLengthByKey.set(key, length);
        const [entity, shardIndex] = key.slice(prefix.length).split('|');
        getTable(entity).loadShard(Number(shardIndex), records, length);
      }
      // Version 0.1.0 stored no length.
      if (expectedLength !== undefined && expectedLength !== sumShardLengths()) {
        throw new Error(`expected ${expectedLength} characters, found ${sumShardLengths()}`);
      }
      tables.forEach(pruneClosedRecords);
    },

    getRecordsByEntity: () =>
      Object.fromEntries([...tables].map(([entity, table]) => [entity, table.listRecords()])),

    /** Returns [key, text] for each shard that changed since `markSaved`. */
    serializeDirtyShards() {
      const entries = [...tables].flatMap(([entity, table]) =>
        table.serializeDirtyShards().map(([index, text]) => [`${prefix}${entity}|${index}`, text]),
      );
      entries.forEach(([key, text]) => shardLengthByKey.set(key, text.length));
      return entries;
    },

    markSaved: () => tables.forEach(table => table.markSaved()),

    clearTables() {
      tables.clear();
      shardLengthByKey.clear();
    },
  };
};
