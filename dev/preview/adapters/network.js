export const network = {
  subscribeToConnection(listener) {
    const controller = new AbortController();
    const reportState = () => listener(navigator.onLine);
    window.addEventListener('online', reportState, {signal: controller.signal});
    window.addEventListener('offline', reportState, {signal: controller.signal});
    reportState();
    return () => controller.abort();
  },
};
