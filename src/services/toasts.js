import {AccessibilityInfo} from 'react-native';
import Toast from 'react-native-toast-message';

let lastToast = {hidesAtMs: 0};

/** Each sheet has its own toast host. One that closes passes its toast on to the host below it. */
export const resumeLastToast = () => {
  const {hidesAtMs, ...options} = lastToast;
  const visibilityTime = hidesAtMs - performance.now();
  if (visibilityTime > 0) {
    Toast.show({...options, visibilityTime});
  }
};

const showToast = (type, message, durationMs) => {
  lastToast = {type, text1: message, hidesAtMs: performance.now() + durationMs};
  resumeLastToast();
  AccessibilityInfo.announceForAccessibility(message);
};

export const showSuccessToast = message => showToast('success', message, 2500);

export const showErrorToast = message => showToast('error', message, 6000);
