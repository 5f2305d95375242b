import {useSyncExternalStore} from 'react';
import {useStore} from 'react-redux';
import {selectBaseState} from '../redux/selectors/queue';

/**
 * Returns the whole state, for a screen whose operations read many entities. A form that edits a
 * queued operation passes its id, and gets the state without that operation.
 */
export const useStoreState = editedOperationId => {
  const store = useStore();
  const state = useSyncExternalStore(store.subscribe, store.getState);
  return selectBaseState(state, editedOperationId);
};
