import {createSlice} from '@reduxjs/toolkit';
import {SyncStatus} from '../services/sync/syncStatus';
import {cacheReplaced, changesPulled, companyClosed, deferredRecordsLoaded} from './syncActions';

const initialState = {
  status: SyncStatus.CONNECTING,
  isCacheReady: false,
  isCachePartial: false,
  // Home's figures as it last showed them, by key. It is null once the initial records are parsed.
  storedFigures: null,
  wasCacheCorrupt: false,
  downloadedRecordCount: 0,
  revision: 0,
  syncedAt: null,
  clockOffsetMs: 0,
  access: {user_id: null, is_owner: false, role_ids: [], permissions: [], branch_ids: []},
};

const applyCheckpoint = (state, checkpoint) => {
  state.revision = checkpoint.revision;
  state.syncedAt = checkpoint.synced_at;
};

const syncSlice = createSlice({
  name: 'sync',
  initialState,
  reducers: {
    statusChanged(state, {payload}) {
      state.status = payload;
      if (payload === SyncStatus.ACCESS_DENIED) {
        state.isCacheReady = false;
      }
    },
    clockOffsetMeasured(state, {payload}) {
      state.clockOffsetMs = payload;
    },
    initialRecordsParsed(state) {
      state.storedFigures = null;
    },
    recordsDownloaded(state, {payload}) {
      state.downloadedRecordCount += payload;
    },
  },
  extraReducers: builder =>
    builder
      .addCase(companyClosed, () => initialState)
      .addCase(changesPulled, (state, {payload}) => applyCheckpoint(state, payload.checkpoint))
      .addCase(deferredRecordsLoaded, state => {
        state.isCachePartial = false;
      })
      .addCase(cacheReplaced, (state, {payload}) => {
        const {checkpoint, isCachePartial = false, wasCacheCorrupt = false} = payload;
        state.isCacheReady = checkpoint.is_complete;
        state.isCachePartial = isCachePartial;
        state.storedFigures = payload.storedFigures ?? null;
        state.wasCacheCorrupt = wasCacheCorrupt;
        // A change of access always rebuilds the cache, so only this action carries a new one.
        if (checkpoint.is_complete) {
          applyCheckpoint(state, checkpoint);
          state.access = checkpoint.access;
        }
      }),
});

export const {statusChanged, clockOffsetMeasured, initialRecordsParsed, recordsDownloaded} =
  syncSlice.actions;
export default syncSlice.reducer;
