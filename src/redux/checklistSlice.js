import {createSlice} from '@reduxjs/toolkit';

const checklistSlice = createSlice({
  name: 'checklist',
  initialState: {dismissedCompanyIds: []},
  reducers: {
    checklistDismissed(state, {payload: companyId}) {
      state.dismissedCompanyIds.push(companyId);
    },
  },
});

export const {checklistDismissed} = checklistSlice.actions;
export default checklistSlice.reducer;
