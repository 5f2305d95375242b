import '../../dev/testing/mockNativeModules';
import {act, render, screen} from '@testing-library/react-native';
import {showSuccessToast} from '../services/toasts';
import ToastHost from './ToastHost';

jest.useFakeTimers();

const Hosts = ({hasSheet}) => (
  <>
    <ToastHost />
    {hasSheet && <ToastHost />}
  </>
);

const closeSheetAfterToast = delayMs => {
  render(<Hosts hasSheet />);
  act(() => showSuccessToast('Saved'));
  act(() => jest.advanceTimersByTime(delayMs));
  screen.rerender(<Hosts />);
};

test('a toast stays when the sheet that shows it closes', () => {
  closeSheetAfterToast(500);

  expect(screen.getByText('Saved')).toBeOnTheScreen();
});

test('an expired toast does not return when a sheet closes', () => {
  closeSheetAfterToast(3000);

  expect(screen.queryByText('Saved')).toBeNull();
});
