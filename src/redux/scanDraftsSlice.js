import {createSlice} from '@reduxjs/toolkit';

/** Holds the scan lines of each unfinished count, receipt and pick, by `selectScanDraftKey`. */
const scanDraftsSlice = createSlice({
  name: 'scanDrafts',
  initialState: {},
  reducers: {
    scanDraftChanged(state, {payload: {key, lines}}) {
      if (lines.length > 0) {
        state[key] = lines;
      } else {
        delete state[key];
      }
    },
  },
});

export const {scanDraftChanged} = scanDraftsSlice.actions;
export default scanDraftsSlice.reducer;
