import {createMemoryStorage} from '../../../dev/testing/createMemoryStorage';
import {waitForTask} from '../../utils/waitForTask';
import {CorruptCacheError} from './CorruptCacheError';
import {createCacheStorage} from './createCacheStorage';

const CHECKPOINT = {cursor: 'c', applied_op_ids: [], is_complete: true};
const OPEN_DOCUMENT = {id: 'a', history_group: null};
const CLOSED_DOCUMENT = {id: 'a', history_group: 'INVOICE'};

let storage;
let cache;

const buildRecords = (count, fields) =>
  Array.from({length: count}, (_, index) => ({id: `id-${index}`, revision: index, ...fields}));

const saveItems = (items, deletedIds = []) =>
  cache.savePages([{changes: {items}, deletions: {items: deletedIds}}], CHECKPOINT);

const saveDocuments = (documents, deletedIds = []) =>
  cache.savePages([{changes: {documents}, deletions: {documents: deletedIds}}], CHECKPOINT);

const reopenCache = async () => {
  const reopenedCache = createCacheStorage(storage, 'cache|');
  await reopenedCache.readInitialRecords();
  return reopenedCache;
};

const reloadRecords = async () => {
  const reloadedCache = await reopenCache();
  await reloadedCache.parseInitialRecords();
  await reloadedCache.loadDeferredRecords();
  return reloadedCache.getRecordsByEntity();
};

const reloadItems = async () => (await reloadRecords()).items;

beforeEach(() => {
  storage = createMemoryStorage();
  cache = createCacheStorage(storage, 'cache|');
});

test('a change writes its own shard and the checkpoint in one call', async () => {
  await saveItems(buildRecords(1000));
  const setMany = jest.spyOn(storage, 'setMany');

  await saveItems([{id: 'id-0', name: 'Renamed'}]);

  expect(setMany.mock.calls.map(([entries]) => Object.keys(entries))).toEqual([
    ['cache|shard|items|0', 'cache|checkpoint'],
  ]);
});

test('large records are split over shards that storage accepts', async () => {
  await saveItems(buildRecords(250, {terms: 'x'.repeat(20_000)}));

  expect(await reloadItems()).toHaveLength(250);
});

test('a deleted record stays deleted after a reload', async () => {
  await saveItems(buildRecords(2));

  await saveItems([], ['id-0']);

  expect(await reloadItems()).toEqual([{id: 'id-1', revision: 1}]);
});

test('a reload drops the oldest closed records and keeps open ones', async () => {
  await saveItems([{id: 'open', revision: 0}, ...buildRecords(2001, {history_group: 'items'})]);

  const ids = (await reloadItems()).map(item => item.id);

  expect(ids).toHaveLength(2001);
  expect(ids).toContain('open');
  expect(ids).not.toContain('id-0');
});

test('records of a failed write are stored by the next one', async () => {
  storage.isFull = true;
  await expect(saveItems(buildRecords(300))).rejects.toThrow();
  storage.isFull = false;

  await saveItems([]);

  expect(await reloadItems()).toHaveLength(300);
});

test('child rows that prove corrupt when read discard the cache at the next load', async () => {
  await saveItems([{id: 'a', lines: [{qty: 1}]}]);
  const shardKey = 'cache|shard|items|0';
  storage.values.set(shardKey, storage.values.get(shardKey).replace(/}$/, '?'));
  const [item] = await reloadItems();

  expect(() => item.lines).toThrow(CorruptCacheError);

  expect(await reloadItems()).toBeUndefined();
});

test('shards that were written without their checkpoint are discarded', async () => {
  await saveItems(buildRecords(1));
  const checkpointText = await storage.getItem('cache|checkpoint');
  await saveItems(buildRecords(2));

  await storage.setItem('cache|checkpoint', checkpointText);

  expect(await reloadItems()).toBeUndefined();
});

test('the initial records leave out closed documents', async () => {
  await saveDocuments([OPEN_DOCUMENT, {...CLOSED_DOCUMENT, id: 'b'}]);

  const readers = (await reopenCache()).getInitialReaders();

  expect(readers.documents()).toEqual([OPEN_DOCUMENT]);
});

test.each([
  ['closes', OPEN_DOCUMENT, CLOSED_DOCUMENT],
  ['reopens', CLOSED_DOCUMENT, OPEN_DOCUMENT],
])('a document that %s is stored once', async (_, earlierVersion, laterVersion) => {
  await saveDocuments([earlierVersion]);

  await saveDocuments([laterVersion]);

  expect((await reloadRecords()).documents).toEqual([laterVersion]);
});

test('a deleted closed document stays deleted after a reload', async () => {
  await saveDocuments([CLOSED_DOCUMENT]);

  await saveDocuments([], [CLOSED_DOCUMENT.id]);

  expect((await reloadRecords()).documents).toEqual([]);
});

test('a missing deferred shard discards the whole cache', async () => {
  await saveDocuments([OPEN_DOCUMENT, {...CLOSED_DOCUMENT, id: 'b'}]);

  await storage.removeItem('cache|deferred|documents|0');

  expect(await reloadRecords()).toEqual({});
});

test('a table of more shards than one task parses is loaded whole and in order', async () => {
  const items = buildRecords(6000);
  await saveItems(items);

  expect(await reloadItems()).toEqual(items);
});

test('a reader that runs between two parsing tasks returns the whole table', async () => {
  await saveItems(buildRecords(6000));
  cache = await reopenCache();
  const parsing = cache.parseInitialRecords();
  await waitForTask();

  expect(cache.getInitialReaders().items()).toHaveLength(6000);
  expect(await parsing).toBe(true);
});

test('a reader does not return records that were saved after the start', async () => {
  await saveItems(buildRecords(1));
  cache = await reopenCache();
  await cache.parseInitialRecords();

  await saveItems(buildRecords(2));

  expect(cache.getInitialReaders().items()).toHaveLength(1);
});

describe('a corrupt shard of the expected length', () => {
  beforeEach(async () => {
    await saveDocuments([OPEN_DOCUMENT]);
    await saveItems(buildRecords(1));
    const shardKey = 'cache|shard|items|0';
    storage.values.set(shardKey, storage.values.get(shardKey).replace('{', '?'));
  });

  test('is not parsed by the reader of another entity', async () => {
    const readers = (await reopenCache()).getInitialReaders();

    expect(readers.documents()).toEqual([OPEN_DOCUMENT]);
  });

  test('discards the cache, also after its reader has thrown', async () => {
    cache = await reopenCache();
    expect(cache.getInitialReaders().items).toThrow(CorruptCacheError);

    expect(await cache.parseInitialRecords()).toBe(false);
    expect(await storage.getAllKeys()).toEqual([]);
  });
});

describe('a Home figure', () => {
  const reloadFigures = async () => (await reopenCache()).getHomeFigures();

  beforeEach(async () => {
    await saveItems(buildRecords(1));
    await cache.saveHomeFigure('stock', {value: '1'});
  });

  test('is kept with the other figures after a reload', async () => {
    await cache.saveHomeFigure('sales', {value: '2'});

    expect(await reloadFigures()).toEqual({stock: {value: '1'}, sales: {value: '2'}});
  });

  test('does not outlive a rebuild of the cache', async () => {
    await cache.clearCache();
    await saveItems(buildRecords(1));

    await cache.saveHomeFigure('sales', {value: '2'});

    expect(await reloadFigures()).toEqual({sales: {value: '2'}});
  });

  test('is not stored during a rebuild', async () => {
    await cache.clearCache();

    await cache.saveHomeFigure('sales', {value: '2'});

    expect(await reloadFigures()).toEqual({});
  });

  test('that is corrupt does not discard the records', async () => {
    await storage.setItem('cache|figures', '{"stock":');

    expect(await reloadItems()).toHaveLength(1);
  });
});

describe('during a full pull', () => {
  const savePage = items =>
    cache.savePages([{changes: {items}, deletions: {}}], {...CHECKPOINT, is_complete: false});

  test('records in memory share their equal values', async () => {
    await savePage([
      {id: 'a', custom: {}},
      {id: 'b', custom: {}},
    ]);

    const [first, second] = cache.getRecordsByEntity().items;
    expect(first.custom).toBe(second.custom);
  });

  test('a later page changes and extends the shard of an earlier one', async () => {
    const [first, second, third] = buildRecords(3, {lines: [{qty: '1'}]});
    const changedSecond = {...second, lines: [{qty: '2'}]};
    await savePage([first, second]);

    await savePage([changedSecond, third]);

    expect(await reloadItems()).toEqual([first, changedSecond, third]);
  });
});

describe('a block', () => {
  const buildBlock = records => {
    const names = Object.keys(records[0]);
    const columns = names.map(name => [name, {values: records.map(record => record[name])}]);
    const table = {
      row_count: records.length,
      template: records[0],
      columns: Object.fromEntries(columns),
    };
    return {table, children: {}};
  };

  const saveBlocks = (recordLists, deletedIds = []) => {
    const blocks = {documents: recordLists.map(buildBlock)};
    const page = {changes: {}, blocks, deletions: {documents: deletedIds}};
    return cache.savePages([page], {...CHECKPOINT, is_complete: false});
  };

  const reloadDocuments = async () => (await reloadRecords()).documents;

  test('of new records is stored as one shard', async () => {
    await saveBlocks([
      [OPEN_DOCUMENT],
      [{...OPEN_DOCUMENT, id: 'b'}],
      [{...CLOSED_DOCUMENT, id: 'c'}],
    ]);

    expect(await storage.getAllKeys()).toEqual([
      'cache|shard|documents|0',
      'cache|shard|documents|1',
      'cache|deferred|documents|0',
      'cache|checkpoint',
    ]);
  });

  test.each([
    ['changes', {...OPEN_DOCUMENT, notes: 'Urgent'}],
    ['closes', CLOSED_DOCUMENT],
  ])('that %s a stored record replaces it', async (_, laterVersion) => {
    await saveBlocks([[OPEN_DOCUMENT]]);

    await saveBlocks([[laterVersion]]);

    expect(await reloadDocuments()).toEqual([laterVersion]);
  });

  test('of initial and deferred records is divided between them', async () => {
    await saveBlocks([[{...CLOSED_DOCUMENT, id: 'b'}, OPEN_DOCUMENT]]);

    expect((await reopenCache()).getInitialReaders().documents()).toEqual([OPEN_DOCUMENT]);
  });

  test('of large records is split over shards that storage accepts', async () => {
    await saveBlocks([buildRecords(250).map(({id}) => ({id, terms: id.repeat(4000)}))]);

    expect(await reloadDocuments()).toHaveLength(250);
  });

  test('loses a record that the same page deletes', async () => {
    await saveBlocks([buildRecords(2)], ['id-0']);

    expect(await reloadDocuments()).toEqual([{id: 'id-1', revision: 1}]);
  });

  test('that is pulled again after a failed write is stored once', async () => {
    storage.isFull = true;
    await expect(saveBlocks([[OPEN_DOCUMENT]])).rejects.toThrow();
    storage.isFull = false;

    await saveBlocks([[OPEN_DOCUMENT]]);

    expect(await reloadDocuments()).toEqual([OPEN_DOCUMENT]);
  });
});

test('an incremental pull keeps the identity of the other records of a shard', async () => {
  await saveItems(buildRecords(2));
  const [first] = cache.getRecordsByEntity().items;

  await saveItems([{id: 'id-1', name: 'Renamed'}]);

  expect(cache.getRecordsByEntity().items[0]).toBe(first);
});
