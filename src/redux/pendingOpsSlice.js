import {createSlice, isAnyOf} from '@reduxjs/toolkit';
import {cacheReplaced, changesPulled, companyClosed} from './syncActions';

/** Mirrors the sync engine's queue. */
const pendingOpsSlice = createSlice({
  name: 'pendingOps',
  initialState: [],
  reducers: {
    queueChanged: (_, {payload}) => payload,
  },
  extraReducers: builder =>
    builder
      .addCase(companyClosed, () => [])
      .addMatcher(isAnyOf(cacheReplaced, changesPulled), (_, {payload}) => payload.operations),
});

export const {queueChanged} = pendingOpsSlice.actions;
export default pendingOpsSlice.reducer;
