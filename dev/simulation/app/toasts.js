// Replaces src/services/toasts.js, which needs React Native.

export const showErrorToast = () => {};
