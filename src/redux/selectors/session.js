import {createSelector} from '@reduxjs/toolkit';
import {DISCONNECTED_STATUSES} from '../../services/sync/syncStatus';

export const selectSession = state => state.session;

export const selectSync = state => state.sync;

export const selectSyncStatus = state => state.sync.status;

export const selectIsOffline = state => DISCONNECTED_STATUSES.has(state.sync.status);

export const selectIsCacheReady = state => state.sync.isCacheReady;

export const selectStoredFigures = state => state.sync.storedFigures;

/** Until this is true, the first read of an entity has to parse its records. */
export const selectIsCacheParsed = state => selectStoredFigures(state) === null;

export const selectRevision = state => state.sync.revision;

export const selectClockOffsetMs = state => state.sync.clockOffsetMs;

/** Selects `{user_id, is_owner, role_ids, permissions, branch_ids}` of the signed-in user. */
export const selectAccess = state => state.sync.access;

/** A permission key that owners hold and that no role can be granted. */
export const OWNER_PERMISSION = 'owner';

/** Selects `hasPermission(...keys)`: true if the user holds any of them, or if none is given. */
export const selectPermissionCheck = createSelector([selectAccess], access => {
  const heldKeys = new Set(access.permissions);
  if (access.is_owner) {
    heldKeys.add(OWNER_PERMISSION);
  }
  return (...keys) => keys.length === 0 || keys.some(key => heldKeys.has(key));
});
