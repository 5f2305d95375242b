/**
 * Resolves in a later task. Android pauses timers while the app is in the background, but an idle
 * callback runs there too, as soon as no other task is queued. React Native 0.86 uses `timeout` only
 * for `didTimeout`, so it does not bound the wait.
 */
export const waitForTask = () => new Promise(resolve => requestIdleCallback(resolve, {timeout: 1}));
