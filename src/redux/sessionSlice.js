import {createSlice} from '@reduxjs/toolkit';

export const initialSession = {
  serverUrl: '',
  /** The response of `GET /auth/profile`, or null when signed out. */
  profile: null,
  companyId: null,
  /** The branch that Home and lists are limited to, or null for all of the user's branches. */
  branchId: null,
  isSessionExpired: false,
};

const sessionSlice = createSlice({
  name: 'session',
  initialState: initialSession,
  reducers: {
    serverChanged: (_, {payload}) => ({...initialSession, serverUrl: payload}),
    profileLoaded(state, {payload}) {
      state.profile = payload;
      state.isSessionExpired = false;
    },
    companySelected(state, {payload}) {
      if (state.companyId !== payload) {
        state.companyId = payload;
        state.branchId = null;
      }
    },
    branchSelected(state, {payload}) {
      state.branchId = payload;
    },
    signedOut: ({serverUrl}, {payload}) => ({
      ...initialSession,
      serverUrl,
      isSessionExpired: payload.isSessionExpired,
    }),
  },
});

export const {serverChanged, profileLoaded, companySelected, branchSelected, signedOut} =
  sessionSlice.actions;
export default sessionSlice.reducer;
