import {AppState} from 'react-native';
import {waitForTask} from '../utils/waitForTask';
import {waitForPaint} from './waitForPaint';

beforeEach(() => {
  AppState.currentState = 'active';
  global.requestAnimationFrame = jest.fn();
});

test('the wait lasts until a frame runs', async () => {
  const onResolved = jest.fn();
  const paint = waitForPaint().then(onResolved);
  await waitForTask().then(waitForTask).then(waitForTask);
  expect(onResolved).not.toHaveBeenCalled();

  const [runFrame] = requestAnimationFrame.mock.lastCall;
  runFrame();
  await paint;

  expect(onResolved).toHaveBeenCalled();
});

test('no frame is requested in the background', async () => {
  AppState.currentState = 'background';

  await waitForPaint();

  expect(requestAnimationFrame).not.toHaveBeenCalled();
});

test('the wait ends without a frame when the app moves to the background', async () => {
  const paint = waitForPaint();
  await waitForTask();

  const [, reportAppState] = AppState.addEventListener.mock.lastCall;
  reportAppState('background');

  await expect(paint).resolves.toBeUndefined();
});
