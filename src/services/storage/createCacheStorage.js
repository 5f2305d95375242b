import {isCardOpen} from '../../utils/jobCards';
import {listKeys, removeKeys, writeEntries} from './batches';
import {createShardStore} from './createShardStore';
import {CACHE_KEY_PREFIX} from './keys';

const CHECKPOINT_NAME = 'checkpoint';
const MAX_QUERY_RESULT_LENGTH = 150_000;

/** `is_complete` turns true when the first full pull ends. */
const EMPTY_CHECKPOINT = {cursor: undefined, revision: 0, applied_op_ids: [], is_complete: false};

const isClosed = record => Boolean(record.history_group);

/** By entity, matches records that Home does not read. They are stored apart and loaded after it. */
const DEFERRAL_PREDICATES = {
  activities: () => true,
  breakdowns: isClosed,
  documents: isClosed,
  expenses: isClosed,
  job_cards: card => !isCardOpen(card),
  journals: isClosed,
  maintenance_logs: isClosed,
  open_items: isClosed,
  operation_counts: isClosed,
  operation_time_logs: isClosed,
  payments: isClosed,
  qc_inspections: isClosed,
  stock_layers: layer => !layer.batch_number,
  stock_moves: isClosed,
  work_orders: isClosed,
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
  const queryPrefix = `${prefix}query|`;
  const initial = createShardStore(storage, `${prefix}shard|`);
  const deferred = createShardStore(storage, `${prefix}deferred|`);
  let checkpoint = EMPTY_CHECKPOINT;

  const clearCache = async () => {
    initial.clearTables();
    deferred.clearTables();
    checkpoint = EMPTY_CHECKPOINT;
    await deleteCacheKeys(storage, prefix);
  };

  const loadOrDiscard = async loadShards => {
    try {
      await loadShards();
      return true;
    } catch {
      await clearCache();
      return false;
    }
  };

  const listStores = entity => (entity in DEFERRAL_PREDICATES ? [initial, deferred] : [initial]);

  const putRecord = (entity, record) => {
    const stores = listStores(entity);
    const [store, previousStore] = DEFERRAL_PREDICATES[entity]?.(record)
      ? stores.reverse()
      : stores;
    store.getTable(entity).putRecord(record);
    previousStore?.getTable(entity).deleteRecord(record.id);
  };

  const deleteRecord = (entity, id) =>
    listStores(entity).forEach(store => store.getTable(entity).deleteRecord(id));

  return {
    clearCache,

    // Each load resolves to false after discarding a corrupt cache, which the next pull rebuilds.
    // Both must have ended before `savePages` is called.

    loadInitialRecords: () =>
      loadOrDiscard(async () => {
        checkpoint = JSON.parse(await storage.getItem(checkpointKey)) ?? EMPTY_CHECKPOINT;
        if (!checkpoint.applied_op_ids) {
          throw new Error('the checkpoint has no applied_op_ids');
        }
        await initial.loadShards(checkpoint.shard_length);
      }),

    loadDeferredRecords: () => loadOrDiscard(() => deferred.loadShards(checkpoint.deferred_length)),

    getCheckpoint: () => checkpoint,

    getDeferredRecordsByEntity: deferred.getRecordsByEntity,

    getRecordsByEntity() {
      const recordsByEntity = initial.getRecordsByEntity();
      for (const [entity, records] of Object.entries(deferred.getRecordsByEntity())) {
        recordsByEntity[entity] = records.concat(recordsByEntity[entity] ?? []);
      }
      return recordsByEntity;
    },

    /** Writes the changed shards and `nextCheckpoint` together, with the checkpoint last. */
    async savePages(pages, nextCheckpoint) {
      for (const {changes, deletions} of pages) {
        for (const [entity, records] of Object.entries(changes)) {
          records.forEach(record => putRecord(entity, record));
        }
        for (const [entity, ids] of Object.entries(deletions)) {
          ids.forEach(id => deleteRecord(entity, id));
        }
      }
      const shardEntries = [...initial.serializeDirtyShards(), ...deferred.serializeDirtyShards()];
      const lengths = {
        shard_length: initial.sumShardLengths(),
        deferred_length: deferred.sumShardLengths(),
      };
      await writeEntries(storage, [
        ...shardEntries,
        [checkpointKey, JSON.stringify({...nextCheckpoint, ...lengths})],
      ]);
      initial.markSaved();
      deferred.markSaved();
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
