import {useMemo} from 'react';
import {Provider, useStore} from 'react-redux';

const createFocusedStore = (store, navigation) => {
  let state = store.getState();
  return {
    ...store,
    getState: () => state,
    subscribe(listener) {
      const publishState = () => {
        if (navigation.isFocused()) {
          state = store.getState();
          listener();
        }
      };
      const unsubscribeFromStore = store.subscribe(publishState);
      const unsubscribeFromFocus = navigation.addListener('focus', publishState);
      state = store.getState();
      return () => {
        unsubscribeFromStore();
        unsubscribeFromFocus();
      };
    },
  };
};

/**
 * Holds back store updates while the screen of `navigation` is not focused. Tabs stay mounted, so
 * each save and each pulled change would otherwise recompute the figures and lists of all of them.
 */
const FocusedStoreProvider = ({navigation, children}) => {
  const store = useStore();
  const focusedStore = useMemo(() => createFocusedStore(store, navigation), [store, navigation]);
  return <Provider store={focusedStore}>{children}</Provider>;
};

export default FocusedStoreProvider;
