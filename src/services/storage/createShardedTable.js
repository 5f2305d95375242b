import {splitIntoBatches} from '../../utils/collections';
import {serializeShard} from './shardFormat';

// Android reads a row through a 2 MB cursor window, and a character takes up to 3 bytes.
export const MAX_SHARD_LENGTH = 150_000;
// A shard takes no new records past this length, so that its records can grow without a split.
const TARGET_SHARD_LENGTH = 100_000;
const MAX_SHARD_RECORD_COUNT = 250;

const calculateCapacity = (recordCount, textLength) => {
  const fittingCount = Math.ceil((TARGET_SHARD_LENGTH * Math.max(recordCount, 1)) / textLength);
  return Math.min(fittingCount, MAX_SHARD_RECORD_COUNT);
};

/** Assigns one entity's records to shards, so that a change rewrites only its own shard. */
export const createShardedTable = () => {
  /** @type {{index: number, records: object[], capacity: number}[]} */
  const shards = [];
  const dirtyShards = new Set();
  // The text of each shard that `addParsedShard` added, until the shard changes or is saved.
  const sourceTextByShard = new Map();
  let shardById;

  const markChanged = shard => {
    dirtyShards.add(shard);
    sourceTextByShard.delete(shard);
  };

  const spliceRecord = (shard, id, ...replacements) => {
    const recordIndex = shard.records.findIndex(record => record.id === id);
    shard.records.splice(recordIndex, 1, ...replacements);
    markChanged(shard);
  };

  const indexShard = shard => {
    for (const {id} of shard.records) {
      shardById.set(id, shard);
    }
  };

  // Built on the first change, because most tables are only read during a start.
  const getShardById = () => {
    if (!shardById) {
      shardById = new Map();
      shards.forEach(indexShard);
    }
    return shardById;
  };

  const addShard = capacity => {
    shards.push({index: shards.length, records: [], capacity});
    return shards.at(-1);
  };

  const appendRecord = (shard, record) => {
    getShardById().set(record.id, shard);
    shard.records.push(record);
    markChanged(shard);
  };

  const findShardWithCapacity = () =>
    shards.findLast(shard => shard && shard.records.length < shard.capacity) ??
    addShard(MAX_SHARD_RECORD_COUNT);

  /** Moves the records that do not fit to new shards. */
  const serializeWithinLimit = shard => {
    const text = serializeShard(shard.records);
    const recordCount = shard.records.length;
    shard.capacity = calculateCapacity(recordCount, text.length);
    if (text.length <= MAX_SHARD_LENGTH || recordCount === 1) {
      return text;
    }
    const keptCount = Math.min(shard.capacity, recordCount - 1);
    for (const records of splitIntoBatches(shard.records.splice(keptCount), keptCount)) {
      const newShard = addShard(keptCount);
      records.forEach(record => appendRecord(newShard, record));
    }
    return serializeWithinLimit(shard);
  };

  return {
    /** If the shard is already loaded, `records` must have the same ids as its current ones. */
    loadShard(index, records, textLength) {
      const shard = (shards[index] ??= {index});
      shard.records = records;
      shard.capacity = calculateCapacity(records.length, textLength);
    },

    /** Adds `records`, which were parsed from `text` and whose ids are new, as one shard. */
    addParsedShard(records, text) {
      const shard = addShard(calculateCapacity(records.length, text.length));
      shard.records = records;
      if (shardById) {
        indexShard(shard);
      }
      dirtyShards.add(shard);
      sourceTextByShard.set(shard, text);
    },

    hasSourceText: index => sourceTextByShard.has(shards[index]),

    hasAnyRecord(records) {
      const index = getShardById();
      return records.some(record => index.has(record.id));
    },

    listRecords: () => [].concat(...shards.filter(Boolean).map(shard => shard.records)),

    putRecord(record) {
      const shard = getShardById().get(record.id);
      if (shard) {
        spliceRecord(shard, record.id, record);
      } else {
        appendRecord(findShardWithCapacity(), record);
      }
    },

    deleteRecord(id) {
      const shard = getShardById().get(id);
      if (shard) {
        spliceRecord(shard, id);
        shardById.delete(id);
      }
    },

    /** Returns [shardIndex, text] for each shard that changed since `markSaved`. */
    serializeDirtyShards() {
      const entries = [];
      // A Set's iterator also visits the shards that a split adds during the loop.
      for (const shard of dirtyShards) {
        entries.push([shard.index, sourceTextByShard.get(shard) ?? serializeWithinLimit(shard)]);
      }
      return entries;
    },

    markSaved() {
      dirtyShards.clear();
      sourceTextByShard.clear();
    },
  };
};
