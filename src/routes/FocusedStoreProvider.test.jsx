import {configureStore} from '@reduxjs/toolkit';
import {act, renderHook} from '@testing-library/react-native';
import {Provider, useSelector} from 'react-redux';
import FocusedStoreProvider from './FocusedStoreProvider';

test('a screen receives the changes that it missed when it regains focus', () => {
  const store = configureStore({reducer: (count = 0, {type}) => count + Number(type === 'add')});
  const navigation = {isFocused: jest.fn(() => true), addListener: jest.fn(() => () => {})};
  const wrapper = ({children}) => (
    <Provider store={store}>
      <FocusedStoreProvider navigation={navigation}>{children}</FocusedStoreProvider>
    </Provider>
  );
  const {result} = renderHook(() => useSelector(count => `Count ${count}`), {wrapper});
  const incrementCount = () =>
    act(() => {
      store.dispatch({type: 'add'});
    });
  incrementCount();
  navigation.isFocused.mockReturnValue(false);
  incrementCount();
  expect(result.current).toBe('Count 1');

  navigation.isFocused.mockReturnValue(true);
  const [, handleFocus] = navigation.addListener.mock.lastCall;
  act(handleFocus);

  expect(result.current).toBe('Count 2');
});
