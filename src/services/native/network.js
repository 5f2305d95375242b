import NetInfo from '@react-native-community/netinfo';
import {AppState} from 'react-native';

// The default probe calls a public address, and an on-premise network may have no internet.
NetInfo.configure({reachabilityShouldRun: () => false});

// iOS reports no change of network that happens while the app is in the background.
AppState.addEventListener('change', appState => appState === 'active' && NetInfo.refresh());

export const network = {
  /** Calls `listener(isConnected)` with the current state and on each change. */
  subscribeToConnection(listener) {
    let previousState;
    // NetInfo also reports changes of signal strength, which must not restart a sync.
    return NetInfo.addEventListener(state => {
      if (state.type !== previousState?.type || state.isConnected !== previousState.isConnected) {
        listener(state.isConnected !== false);
      }
      previousState = state;
    });
  },
};
