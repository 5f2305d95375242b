import {AccessibilityInfo} from 'react-native';
import Toast from 'react-native-toast-message';

const SHEET_CLOSE_DELAY_MS = 80;

let hostCount = 0;

/** The app has one toast host, and each open sheet another. Returns the function that unregisters. */
export const registerToastHost = () => {
  hostCount += 1;
  return () => {
    hostCount -= 1;
  };
};

const showToast = (type, message, visibilityTime) => {
  const showInTopHost = () => Toast.show({type, text1: message, visibilityTime});
  if (hostCount > 1) {
    // A sheet that closes after a save takes its toast host with it, so wait for that render.
    setTimeout(showInTopHost, SHEET_CLOSE_DELAY_MS);
  } else {
    showInTopHost();
  }
  AccessibilityInfo.announceForAccessibility(message);
};

export const showSuccessToast = message => showToast('success', message, 2500);

export const showErrorToast = message => showToast('error', message, 6000);
