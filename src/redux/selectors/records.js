import {createSelector} from '@reduxjs/toolkit';
import {CLOSED_RECORD_LIMIT} from '../../services/storage/createCacheStorage';
import {applyChanges} from '../../services/sync/optimisticChanges';
import {KEEP_EQUAL_RESULT, selectChangesByEntity} from './queue';

const NO_RECORDS = new Map();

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
  const selectMap = createSelector(
    [state => state.entities[entity] ?? NO_RECORDS, selectChanges],
    (recordsById, changes) =>
      changes.length > 0 ? applyChanges(recordsById, changes) : recordsById,
  );
  return {
    /** Selects a Map from id to record. */
    selectMap,
    selectAll: createSelector([selectMap], recordsById => [...recordsById.values()]),
    selectById: (state, id) => selectMap(state).get(id),
  };
};

/** Returns whether the server may hold closed records of `entity` that the cache lacks. */
export const selectHasPartialHistory = (state, entity) =>
  (state.entities[entity] ?? NO_RECORDS).size >= CLOSED_RECORD_LIMIT;
