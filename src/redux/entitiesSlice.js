import {createAction} from '@reduxjs/toolkit';
import {LazyRecordMap} from './LazyRecordMap';
import {cacheReplaced, changesPulled, companyClosed, deferredRecordsLoaded} from './syncActions';

// Confirmed records: `{[entity]: Map<id, record>}`. This is a plain reducer, because Immer would
// traverse and freeze tens of thousands of records on each change.

/** Adds records from an entity route that the cache does not hold. They last until a restart. */
export const olderRecordsFetched = createAction('entities/olderRecordsFetched');

const applyPages = (state, pages) => {
  const changedTables = {};
  const getChangedTable = entity => (changedTables[entity] ??= new Map(state[entity]));
  for (const {changes, deletions} of pages) {
    for (const [entity, records] of Object.entries(changes)) {
      records.forEach(record => getChangedTable(entity).set(record.id, record));
    }
    for (const [entity, ids] of Object.entries(deletions)) {
      ids.forEach(id => getChangedTable(entity).delete(id));
    }
  }
  return {...state, ...changedTables};
};

const addMissingRecords = (table = new Map(), records) => {
  const missingRecords = records.filter(record => !table.has(record.id));
  return missingRecords.length > 0
    ? new LazyRecordMap([...table.values(), ...missingRecords])
    : table;
};

const reduceEntities = (state = {}, {type, payload}) => {
  switch (type) {
    case cacheReplaced.type:
      return Object.fromEntries(
        Object.entries(payload.recordsByEntity).map(([entity, records]) => [
          entity,
          new LazyRecordMap(records),
        ]),
      );
    case deferredRecordsLoaded.type:
      return {
        ...state,
        ...Object.fromEntries(
          Object.entries(payload.recordsByEntity).map(([entity, records]) => [
            entity,
            addMissingRecords(state[entity], records),
          ]),
        ),
      };
    case changesPulled.type:
      return applyPages(state, payload.pages);
    case olderRecordsFetched.type: {
      const {entity, records} = payload;
      return {...state, [entity]: addMissingRecords(state[entity], records)};
    }
    case companyClosed.type:
      return {};
    default:
      return state;
  }
};

export default reduceEntities;
