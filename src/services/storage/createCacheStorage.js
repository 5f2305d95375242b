import {isJsonEqual} from '../../utils/collections';
import {isCardOpen} from '../../utils/jobCards';
import {waitForTask} from '../../utils/waitForTask';
import {listKeys, removeKeys, writeEntries} from './batches';
import {createShardStore} from './createShardStore';
import {MAX_SHARD_LENGTH} from './createShardedTable';
import {CACHE_KEY_PREFIX} from './keys';
import {parseShard, serializeBlock} from './shardFormat';

const CHECKPOINT_NAME = 'checkpoint';
const MAX_RESULT_LENGTH = 150_000;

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

const mapEntities = (store, getValue) =>
  Object.fromEntries(store.listEntities().map(entity => [entity, getValue(entity)]));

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

/**
 * Persists confirmed records with the checkpoint (cursor and applied operations) they match.
 * Shards are parsed on demand, so `onCorrupt` can run inside any read of a record.
 */
export const createCacheStorage = (storage, prefix, onCorrupt = () => {}) => {
  const checkpointKey = prefix + CHECKPOINT_NAME;
  const figuresKey = `${prefix}figures`;
  const queryPrefix = `${prefix}query|`;
  let checkpoint = EMPTY_CHECKPOINT;
  let homeFigures = {};
  let initialReaders = {};
  let isCorrupt = false;

  const markCorrupt = shardKey => {
    if (!isCorrupt) {
      isCorrupt = true;
      // An empty shard fails the length check, so a start before the rebuild discards the cache too.
      storage.setItem(shardKey, '').catch(() => {});
      onCorrupt();
    }
  };

  const initial = createShardStore(storage, `${prefix}shard|`, markCorrupt);
  const deferred = createShardStore(storage, `${prefix}deferred|`, markCorrupt);

  const clearCache = async () => {
    initial.clearTables();
    deferred.clearTables();
    checkpoint = EMPTY_CHECKPOINT;
    homeFigures = {};
    initialReaders = {};
    await deleteCacheKeys(storage, prefix);
    isCorrupt = false;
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

  const selectStore = (entity, record) =>
    DEFERRAL_PREDICATES[entity]?.(record) ? deferred : initial;

  const putRecord = (entity, record) => {
    const store = selectStore(entity, record);
    const otherStore = listStores(entity).find(candidate => candidate !== store);
    store.getTable(entity).putRecord(record);
    otherStore?.getTable(entity).deleteRecord(record.id);
  };

  /** A block that can be a shard is stored as it is, so its child rows are never built. */
  const putBlock = (entity, block) => {
    const text = serializeBlock(block);
    const records = parseShard(text);
    const store = selectStore(entity, records[0]);
    const isValidShard =
      text.length <= MAX_SHARD_LENGTH &&
      records.every(record => selectStore(entity, record) === store) &&
      !listStores(entity).some(({getTable}) => getTable(entity).hasAnyRecord(records));
    if (isValidShard) {
      store.getTable(entity).addParsedShard(records, text);
    } else {
      records.forEach(record => putRecord(entity, record));
    }
  };

  const deleteRecord = (entity, id) =>
    listStores(entity).forEach(store => store.getTable(entity).deleteRecord(id));

  const serializeChanges = store => {
    const entries = store.serializeDirtyShards();
    // As received, the records of a full pull take twice the memory of their parsed shards.
    if (!checkpoint.is_complete) {
      store.reloadShards(entries);
    }
    return entries;
  };

  const createInitialReader = entity => {
    let records;
    return () => (records ??= initial.listRecords(entity));
  };

  const readJson = async key => JSON.parse(await storage.getItem(key));

  /** A result too large for one row is not kept, and neither is its outdated predecessor. */
  const saveResult = (key, result) => {
    const text = JSON.stringify(result);
    return text.length <= MAX_RESULT_LENGTH ? storage.setItem(key, text) : storage.removeItem(key);
  };

  return {
    clearCache,

    isCorrupt: () => isCorrupt,

    // A start runs these three steps in order, and before `savePages`. Each resolves to false after
    // discarding a corrupt cache, which the next pull rebuilds.

    readInitialRecords: () =>
      loadOrDiscard(async () => {
        const [storedCheckpoint, storedFigures] = await Promise.all([
          readJson(checkpointKey),
          readJson(figuresKey).catch(() => null),
        ]);
        checkpoint = storedCheckpoint ?? EMPTY_CHECKPOINT;
        homeFigures = {...storedFigures};
        if (!checkpoint.applied_op_ids) {
          throw new Error('the checkpoint has no applied_op_ids');
        }
        await initial.readShards(checkpoint.shard_length);
        initialReaders = mapEntities(initial, createInitialReader);
      }),

    parseInitialRecords: () =>
      loadOrDiscard(async () => {
        // Home renders in the current task, and the first shards would delay its frame.
        await waitForTask();
        await initial.parseShards();
        // A reader that first ran after `savePages` would return rows that are not yet published.
        Object.values(initialReaders).forEach(readRecords => readRecords());
      }),

    loadDeferredRecords: () =>
      loadOrDiscard(async () => {
        await deferred.readShards(checkpoint.deferred_length);
        await deferred.parseShards();
      }),

    getCheckpoint: () => checkpoint,

    /** Returns, by entity, a function that returns its initial records and parses them if needed. */
    getInitialReaders: () => initialReaders,

    getDeferredRecordsByEntity: () => mapEntities(deferred, deferred.listRecords),

    getRecordsByEntity: () => ({
      ...mapEntities(initial, initial.listRecords),
      ...mapEntities(deferred, entity =>
        deferred.listRecords(entity).concat(initial.listRecords(entity)),
      ),
    }),

    /** Writes the changed shards and `nextCheckpoint` together, with the checkpoint last. */
    async savePages(pages, nextCheckpoint) {
      for (const {changes, blocks = {}, deletions} of pages) {
        for (const [entity, entityBlocks] of Object.entries(blocks)) {
          entityBlocks.forEach(block => putBlock(entity, block));
        }
        for (const [entity, records] of Object.entries(changes)) {
          records.forEach(record => putRecord(entity, record));
        }
        for (const [entity, ids] of Object.entries(deletions)) {
          ids.forEach(id => deleteRecord(entity, id));
        }
      }
      const shardEntries = [initial, deferred].flatMap(serializeChanges);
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

    readQueryResult: queryKey => readJson(queryPrefix + queryKey),

    saveQueryResult: (queryKey, result) => saveResult(queryPrefix + queryKey, result),

    getHomeFigures: () => homeFigures,

    async saveHomeFigure(key, figure) {
      // During a rebuild, Home still shows the records of the user's previous access.
      if (checkpoint.is_complete && !isJsonEqual(homeFigures[key], figure)) {
        homeFigures = {...homeFigures, [key]: figure};
        await saveResult(figuresKey, homeFigures);
      }
    },
  };
};
