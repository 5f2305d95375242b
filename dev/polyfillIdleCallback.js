// React Native has `requestIdleCallback`, and Node and Safari do not. As on a phone, it keeps
// working when a test pauses the timers.
const startTimer = setTimeout;

global.requestIdleCallback ??= callback => startTimer(callback);
