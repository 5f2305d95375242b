import NetInfo from '@react-native-community/netinfo';

// The default probe calls a public address, and an on-premise network may have no internet.
NetInfo.configure({reachabilityShouldRun: () => false});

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
