/**
 * Resolves in a later task. Android pauses timers while the app is in the background, but still runs
 * idle callbacks. `timeout` keeps a thread that is never idle from starving the caller.
 */
export const waitForTask = () => new Promise(resolve => requestIdleCallback(resolve, {timeout: 1}));
