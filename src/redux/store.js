import {configureStore} from '@reduxjs/toolkit';
import {persistReducer, persistStore} from 'redux-persist';
import {showErrorToast} from '../services/toasts';
import checklistReducer from './checklistSlice';
import reduceEntities from './entitiesSlice';
import pendingOpsReducer from './pendingOpsSlice';
import scanDraftsReducer from './scanDraftsSlice';
import sessionReducer, {initialSession} from './sessionSlice';
import syncReducer from './syncSlice';
import {restoreSession} from './thunks/session';

/** Builds the store, and reopens the stored session as soon as it is rehydrated. */
export const createStore = (adapters, defaultServerUrl = '') => {
  // Thunks receive this as their third argument, and fill it in on sign-in.
  const services = {adapters, apiClient: null, syncEngine: null, syncListener: null};
  // With its default timeout, redux-persist overwrites a row that it reads too slowly.
  const persistConfig = {key: 'session', version: 1, storage: adapters.storage, timeout: 0};
  const scanDraftsConfig = {
    ...persistConfig,
    key: 'scanDrafts',
    writeFailHandler: () =>
      showErrorToast('The last scan could not be saved. Free up some storage on the phone.'),
  };

  const store = configureStore({
    reducer: {
      checklist: persistReducer({...persistConfig, key: 'checklist'}, checklistReducer),
      entities: reduceEntities,
      pendingOps: pendingOpsReducer,
      scanDrafts: persistReducer(scanDraftsConfig, scanDraftsReducer),
      session: persistReducer(persistConfig, sessionReducer),
      sync: syncReducer,
    },
    preloadedState: {session: {...initialSession, serverUrl: defaultServerUrl}},
    // Both development checks traverse the whole cache after every action.
    middleware: getDefaultMiddleware =>
      getDefaultMiddleware({
        immutableCheck: false,
        serializableCheck: false,
        thunk: {extraArgument: services},
      }),
  });
  const persistor = persistStore(store, null, () => store.dispatch(restoreSession()));
  return {store, persistor};
};
