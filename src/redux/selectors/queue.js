import {createSelector, lruMemoize, weakMapMemoize} from '@reduxjs/toolkit';
import {shallowEqual} from 'react-redux';
import {collectBlockedIds, collectWithDependants, isFailed} from '../../services/sync/pendingOps';
import {groupRecords} from '../../utils/collections';

/** Makes a selector return its previous array when the new one has the same elements. */
export const KEEP_EQUAL_RESULT = {
  memoize: lruMemoize,
  memoizeOptions: {resultEqualityCheck: shallowEqual},
};

export const selectPendingOps = state => state.pendingOps;

export const selectFailedOps = createSelector(
  [selectPendingOps],
  operations => operations.filter(isFailed),
  KEEP_EQUAL_RESULT,
);

export const selectBlockedOpIds = createSelector([selectPendingOps], collectBlockedIds);

// Stable while operations only move from queued to sending, so a replay recomputes no figures.
export const selectActiveChangeLists = createSelector(
  [selectPendingOps, selectBlockedOpIds],
  (operations, blockedIds) =>
    operations
      .filter(operation => !blockedIds.has(operation.client_op_id))
      .map(operation => operation.optimistic_changes),
  KEEP_EQUAL_RESULT,
);

export const selectChangesByEntity = createSelector([selectActiveChangeLists], changeLists =>
  groupRecords(changeLists.flat(), change => change.entity),
);

const selectWaitingRecordIds = createSelector(
  [selectActiveChangeLists],
  changeLists => new Set(changeLists.flat().map(change => change.id)),
);

/** Returns whether a queued operation affects the record. */
export const selectIsWaitingToSync = (state, recordId) =>
  selectWaitingRecordIds(state).has(recordId);

const selectFailedRecordIds = createSelector(
  [selectFailedOps],
  operations =>
    new Set(operations.flatMap(operation => operation.optimistic_changes).map(change => change.id)),
);

/** Returns whether a failed operation would have affected the record. */
export const selectHasFailedToSync = (state, recordId) =>
  selectFailedRecordIds(state).has(recordId);

/** Returns the first failed operation that would have affected the record, or undefined. */
export const selectFailedOpOfRecord = (state, recordId) =>
  selectFailedOps(state).find(operation =>
    operation.optimistic_changes.some(change => change.id === recordId),
  );

/** Returns `state` without `operation` and its dependants, to build that operation's replacement. */
export const omitPendingOp = (state, operation) => {
  if (!operation) {
    return state;
  }
  const omittedIds = collectWithDependants(state.pendingOps, [operation.client_op_id]);
  return {
    ...state,
    pendingOps: state.pendingOps.filter(({client_op_id}) => !omittedIds.has(client_op_id)),
  };
};

export const selectPendingOp = (state, operationId) =>
  selectPendingOps(state).find(({client_op_id}) => client_op_id === operationId);

/** A form that edits a queued operation must see the records as they are without that operation. */
export const selectBaseState = weakMapMemoize((state, editedOperationId) =>
  omitPendingOp(state, selectPendingOp(state, editedOperationId)),
);
