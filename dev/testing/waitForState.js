/** Resolves as soon as `isExpected(state)` is truthy. */
export const waitForState = (store, isExpected) =>
  new Promise(resolve => {
    const checkState = () => {
      if (isExpected(store.getState())) {
        unsubscribe();
        resolve();
      }
    };
    const unsubscribe = store.subscribe(checkState);
    checkState();
  });
