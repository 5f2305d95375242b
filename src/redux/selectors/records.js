import {createSelector, weakMapMemoize} from '@reduxjs/toolkit';
import {CLOSED_RECORD_LIMIT} from '../../services/storage/createShardStore';
import {applyChanges} from '../../services/sync/optimisticChanges';
import {groupRecords} from '../../utils/collections';
import {KEEP_EQUAL_RESULT, selectChangesByEntity} from './queue';

const NO_RECORDS = new Map();
const EMPTY_GROUP = [];

/** Applies pending changes only to the groups that are read, so a save does not copy the table. */
const createGroupLookup = (field, recordsById, groups, changes) => {
  const keyById = new Map();
  for (const {id, fields} of changes) {
    keyById.set(id, keyById.get(id) ?? fields?.[field] ?? recordsById.get(id)?.[field]);
  }
  const changesByKey = groupRecords(changes, change => keyById.get(change.id));
  const getConfirmedGroup = key => groups.get(key) ?? EMPTY_GROUP;
  const getChangedGroup = weakMapMemoize(key => {
    const entries = getConfirmedGroup(key).map(record => [record.id, record]);
    return [...applyChanges(entries, changesByKey.get(key)).values()];
  });
  return key => (changesByKey.has(key) ? getChangedGroup(key) : getConfirmedGroup(key));
};

/**
 * Returns the selectors of one entity: its confirmed records with pending operations applied.
 * Call it once per entity, in that entity's selector module.
 */
export const createRecordSelectors = entity => {
  const selectChanges = createSelector(
    [selectChangesByEntity],
    changesByEntity => changesByEntity.get(entity) ?? [],
    KEEP_EQUAL_RESULT,
  );
  const selectConfirmedMap = state => state.entities[entity] ?? NO_RECORDS;
  const selectMap = createSelector([selectConfirmedMap, selectChanges], (recordsById, changes) =>
    changes.length > 0 ? applyChanges(recordsById, changes) : recordsById,
  );
  return {
    /** Selects a Map from id to record. */
    selectMap,
    selectAll: createSelector([selectMap], recordsById => [...recordsById.values()]),
    selectById: (state, id) => (id ? selectMap(state).get(id) : undefined),

    /** Returns a selector of `getGroup(value)`, the records by a `field` that never changes. */
    createGroupSelector(field) {
      const selectGroups = createSelector([selectConfirmedMap], recordsById =>
        groupRecords(recordsById.values(), record => record[field]),
      );
      return createSelector(
        [() => field, selectConfirmedMap, selectGroups, selectChanges],
        createGroupLookup,
      );
    },
  };
};

/** Returns whether the server may hold closed records of `entity` that the cache lacks. */
export const selectHasPartialHistory = (state, entity) =>
  (state.entities[entity] ?? NO_RECORDS).size >= CLOSED_RECORD_LIMIT;
