import {act, renderHook} from '@testing-library/react-native';
import {fetchQueryResult} from '../redux/thunks/server';
import {useServerQuery} from './useServerQuery';

const mockDispatch = result => result;

jest.mock('@react-navigation/native', () => ({useIsFocused: () => false}));
jest.mock('react-redux', () => ({useDispatch: () => mockDispatch, useSelector: () => {}}));
jest.mock('../redux/thunks/server', () => ({
  fetchQueryResult: jest.fn(),
  readStoredQueryResult: async () => null,
}));
jest.useFakeTimers();

test('a slow response does not replace that of a later fetch', async () => {
  let resolveSlowFetch;
  fetchQueryResult
    .mockReturnValueOnce(new Promise(resolve => (resolveSlowFetch = resolve)))
    .mockResolvedValueOnce({data: 'current'});
  const {result} = renderHook(() => useServerQuery({path: '/reports/trial-balance'}));
  result.current.refetch();
  jest.advanceTimersByTime(2000);
  await act(result.current.refetch);

  await act(async () => resolveSlowFetch({data: 'stale'}));

  expect(result.current.data).toBe('current');
});
