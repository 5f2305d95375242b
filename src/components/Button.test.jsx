import {act, fireEvent, render, screen} from '@testing-library/react-native';
import Button from './Button';

const renderPressedButton = durationMs => {
  const onPress = jest.fn(() => new Promise(resolve => setTimeout(resolve, durationMs)));
  render(<Button label="Save" onPress={onPress} />);
  fireEvent.press(screen.getByLabelText('Save'));
  return onPress;
};

const advanceTime = durationMs => act(() => jest.advanceTimersByTimeAsync(durationMs));

beforeEach(() => jest.useFakeTimers());

afterEach(() => jest.useRealTimers());

test.each([
  ['early in a slow action', 1000, 100, false],
  ['later in a slow action', 1000, 500, true],
  ['after a slow action', 1000, 1500, false],
  ['after a fast action', 50, 500, false],
])('the busy state %s', async (_, durationMs, elapsedMs, isBusy) => {
  renderPressedButton(durationMs);

  await advanceTime(elapsedMs);

  expect(screen.getByRole('button', {busy: isBusy})).toBeOnTheScreen();
});

test('a second press before the spinner shows is ignored', () => {
  const onPress = renderPressedButton(1000);

  fireEvent.press(screen.getByLabelText('Save'));

  expect(onPress).toHaveBeenCalledTimes(1);
});
