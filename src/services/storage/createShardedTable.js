// Android reads a row through a 2 MB cursor window, and a character takes up to 3 bytes.
const MAX_SHARD_LENGTH = 150_000;
const MAX_SHARD_RECORD_COUNT = 250;

/** Assigns one entity's records to shards, so that a change rewrites only its own shard. */
export const createShardedTable = () => {
  const shards = [];
  const shardIndexById = new Map();
  const dirtyIndexes = new Set();

  const placeRecord = (record, shardIndex) => {
    shards[shardIndex] ??= new Map();
    shards[shardIndex].set(record.id, record);
    shardIndexById.set(record.id, shardIndex);
  };

  const findIndexWithRoom = () => {
    const index = shards.findLastIndex(shard => !shard || shard.size < MAX_SHARD_RECORD_COUNT);
    return index === -1 ? shards.length : index;
  };

  const moveHalfToNewShard = shardIndex => {
    const newIndex = shards.length;
    const records = [...shards[shardIndex].values()];
    for (const record of records.slice(records.length / 2)) {
      shards[shardIndex].delete(record.id);
      placeRecord(record, newIndex);
    }
    dirtyIndexes.add(newIndex);
  };

  const serializeShard = shardIndex => {
    const text = JSON.stringify([...shards[shardIndex].values()]);
    if (text.length <= MAX_SHARD_LENGTH || shards[shardIndex].size === 1) {
      return text;
    }
    moveHalfToNewShard(shardIndex);
    return serializeShard(shardIndex);
  };

  return {
    loadShard(shardIndex, records) {
      records.forEach(record => placeRecord(record, shardIndex));
    },

    listRecords: () => shards.flatMap(shard => [...shard.values()]),

    putRecord(record) {
      const shardIndex = shardIndexById.get(record.id) ?? findIndexWithRoom();
      placeRecord(record, shardIndex);
      dirtyIndexes.add(shardIndex);
    },

    deleteRecord(id) {
      if (shardIndexById.has(id)) {
        shards[shardIndexById.get(id)].delete(id);
        dirtyIndexes.add(shardIndexById.get(id));
        shardIndexById.delete(id);
      }
    },

    /** Returns [shardIndex, json] for each shard that changed since `markSaved`. */
    serializeDirtyShards() {
      const entries = [];
      // A Set's iterator also visits the shards that a split adds during the loop.
      for (const shardIndex of dirtyIndexes) {
        entries.push([shardIndex, serializeShard(shardIndex)]);
      }
      return entries;
    },

    markSaved: () => dirtyIndexes.clear(),
  };
};
