import {groupRecords, sortDescending} from '../../utils/collections';
import {waitForTask} from '../../utils/waitForTask';
import {readEntries} from './batches';
import {createShardedTable} from './createShardedTable';
import {parseShard} from './shardFormat';

export const CLOSED_RECORD_LIMIT = 2000;
const SHARDS_PER_TASK = 20;

const pruneClosedRecords = table => {
  const closedRecords = table.listRecords().filter(record => record.history_group);
  const groups = [...groupRecords(closedRecords, record => record.history_group).values()];
  for (const group of groups.filter(({length}) => length > CLOSED_RECORD_LIMIT)) {
    sortDescending(group, record => record.revision)
      .slice(CLOSED_RECORD_LIMIT)
      .forEach(record => table.deleteRecord(record.id));
  }
};

/**
 * Holds one sharded table for each entity, under the storage keys that start with `prefix`.
 * `onCorrupt(shardKey)` runs whenever a shard fails to parse.
 */
export const createShardStore = (storage, prefix, onCorrupt) => {
  const tables = new Map();
  const shardLengthByKey = new Map();
  let unparsedShardsByEntity = new Map();

  const getTable = entity => {
    if (!tables.has(entity)) {
      tables.set(entity, createShardedTable());
    }
    return tables.get(entity);
  };

  const sumShardLengths = () =>
    [...shardLengthByKey.values()].reduce((total, length) => total + length, 0);

  const toStoredShard = ([key, text]) => {
    const [entity, shardIndex] = key.slice(prefix.length).split('|');
    return {key, text, entity, index: Number(shardIndex)};
  };

  const loadShard = ({key, text, entity, index}) => {
    const records = parseShard(text, () => onCorrupt(key));
    getTable(entity).loadShard(index, records, text.length);
  };

  /** Moves the last of one entity's `unparsedShards` into its table. Throws if it is corrupt. */
  const parseLastShard = unparsedShards => {
    loadShard(unparsedShards.at(-1));
    const {entity} = unparsedShards.pop();
    if (unparsedShards.length === 0) {
      pruneClosedRecords(getTable(entity));
    }
  };

  return {
    getTable,
    sumShardLengths,

    /** Reads the shards without parsing them. `expectedLength` finds a missing or truncated one. */
    async readShards(expectedLength) {
      const shards = (await readEntries(storage, prefix)).map(toStoredShard);
      shards.forEach(({key, text}) => shardLengthByKey.set(key, text.length));
      // Version 0.1.0 stored no length.
      if (expectedLength !== undefined && expectedLength !== sumShardLengths()) {
        throw new Error(`expected ${expectedLength} characters, found ${sumShardLengths()}`);
      }
      unparsedShardsByEntity = groupRecords(shards, shard => shard.entity);
    },

    /** Parses the remaining shards in short tasks, so that the screen stays responsive. */
    async parseShards() {
      let parsedCount = 0;
      for (const unparsedShards of unparsedShardsByEntity.values()) {
        while (unparsedShards.length > 0) {
          parseLastShard(unparsedShards);
          parsedCount += 1;
          if (parsedCount % SHARDS_PER_TASK === 0) {
            await waitForTask();
          }
        }
      }
    },

    listEntities: () => [...new Set([...tables.keys(), ...unparsedShardsByEntity.keys()])],

    /** Parses the remaining shards of `entity` first. */
    listRecords(entity) {
      const unparsedShards = unparsedShardsByEntity.get(entity) ?? [];
      while (unparsedShards.length > 0) {
        parseLastShard(unparsedShards);
      }
      return tables.get(entity)?.listRecords() ?? [];
    },

    /** Returns [key, text] for each shard that changed since `markSaved`. */
    serializeDirtyShards() {
      const entries = [...tables].flatMap(([entity, table]) =>
        table.serializeDirtyShards().map(([index, text]) => [`${prefix}${entity}|${index}`, text]),
      );
      entries.forEach(([key, text]) => shardLengthByKey.set(key, text.length));
      return entries;
    },

    /** Replaces records with their parsed `entries`, which take a fraction of the memory. */
    reloadShards: entries =>
      entries
        .map(toStoredShard)
        .filter(({entity, index}) => !getTable(entity).hasSourceText(index))
        .forEach(loadShard),

    markSaved: () => tables.forEach(table => table.markSaved()),

    clearTables() {
      tables.clear();
      shardLengthByKey.clear();
      unparsedShardsByEntity.clear();
    },
  };
};
