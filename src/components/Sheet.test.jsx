import '../../dev/testing/mockNativeModules';
import {NavigationContainer} from '@react-navigation/native';
import {fireEvent, render, screen, waitFor} from '@testing-library/react-native';
import {Modal} from 'react-native';
import Sheet from './Sheet';

jest.useFakeTimers();

const requestSheetClose = async ({hasUnsavedChanges}) => {
  const onClose = jest.fn();
  render(<Sheet title="Count" hasUnsavedChanges={hasUnsavedChanges} onClose={onClose} />, {
    wrapper: NavigationContainer,
  });
  await screen.findByText('Count');
  fireEvent(screen.UNSAFE_getByType(Modal), 'requestClose');
  return onClose;
};

test('Back closes a sheet without unsaved changes', async () => {
  const onClose = await requestSheetClose({hasUnsavedChanges: false});

  expect(onClose).toHaveBeenCalledTimes(1);
});

test('Back closes a sheet with unsaved changes only after confirmation', async () => {
  const onClose = await requestSheetClose({hasUnsavedChanges: true});
  const discardButton = await screen.findByLabelText('Discard');
  expect(onClose).not.toHaveBeenCalled();

  fireEvent.press(discardButton);

  await waitFor(() => expect(onClose).toHaveBeenCalledTimes(1));
});
