import {AccessibilityInfo} from 'react-native';
import Toast from 'react-native-toast-message';

const SHEET_CLOSE_DELAY_MS = 80;

const showToast = (type, message, visibilityTime) => {
  // A sheet that closes after a save takes its toast host with it, so wait for that render.
  setTimeout(() => Toast.show({type, text1: message, visibilityTime}), SHEET_CLOSE_DELAY_MS);
  AccessibilityInfo.announceForAccessibility(message);
};

export const showSuccessToast = message => showToast('success', message, 2500);

export const showErrorToast = message => showToast('error', message, 6000);
