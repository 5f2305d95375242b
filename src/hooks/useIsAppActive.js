import {useSyncExternalStore} from 'react';
import {AppState} from 'react-native';

const subscribeToAppState = onChange => {
  const subscription = AppState.addEventListener('change', onChange);
  return () => subscription.remove();
};

export const useIsAppActive = () =>
  useSyncExternalStore(subscribeToAppState, () => AppState.currentState !== 'background');
