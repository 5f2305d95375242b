import {configureStore} from '@reduxjs/toolkit';
import {act, render, screen} from '@testing-library/react-native';
import {Text} from 'react-native';
import {Provider, useSelector} from 'react-redux';
import {selectStoredFigures} from '../redux/selectors/session';
import {cacheReplaced} from '../redux/syncActions';
import syncReducer, {initialRecordsParsed} from '../redux/syncSlice';
import ScreenGuard from './ScreenGuard';

jest.mock('../components/Screen', () => require('react-native').View);

const RowCount = () => {
  const {rows} = useSelector(selectStoredFigures)?.attention ?? {rows: []};
  return <Text>{rows.length} rows</Text>;
};

test('a screen that throws on a stored figure is shown once the cache is parsed', () => {
  const logError = jest.spyOn(console, 'error').mockImplementation(() => {});
  const store = configureStore({reducer: {sync: syncReducer}});
  store.dispatch(cacheReplaced({checkpoint: {}, storedFigures: {attention: {}}}));
  render(
    <Provider store={store}>
      <ScreenGuard>
        <RowCount />
      </ScreenGuard>
    </Provider>,
  );
  logError.mockRestore();
  expect(screen.getByText('This screen could not be shown')).toBeTruthy();

  act(() => store.dispatch(initialRecordsParsed()));

  expect(screen.getByText('0 rows')).toBeTruthy();
});
