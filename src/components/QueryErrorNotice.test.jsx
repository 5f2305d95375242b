import '../../dev/testing/mockNativeModules';
import {render, screen} from '@testing-library/react-native';
import {ApiError, ErrorKind} from '../services/api/ApiError';
import QueryErrorNotice from './QueryErrorNotice';

test.each([
  [ErrorKind.UNREACHABLE, 'Leave balances need a connection.'],
  [ErrorKind.TRANSIENT, 'Leave balances could not be loaded.'],
  [ErrorKind.REJECTED, 'Choose a later year.'],
])('describes an error of kind %s as "%s"', (kind, expectedMessage) => {
  const error = new ApiError(kind, 'Choose a later year.');

  render(<QueryErrorNotice error={error} subject="Leave balances" />);

  expect(screen.getByText(expectedMessage)).toBeOnTheScreen();
});
