import {AppState} from 'react-native';
import {waitForTask} from '../utils/waitForTask';

const waitForFrameOrAppStateChange = async () => {
  let subscription;
  await new Promise(resolve => {
    requestAnimationFrame(resolve);
    subscription = AppState.addEventListener('change', resolve);
  });
  subscription.remove();
};

/**
 * Resolves once React has rendered its pending updates, and a frame has shown them. In the
 * background it waits for no frame, because Android runs none there.
 */
export const waitForPaint = async () => {
  await waitForTask();
  if (AppState.currentState !== 'background') {
    await waitForFrameOrAppStateChange();
  }
  await waitForTask();
};
