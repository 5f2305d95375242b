import {configureStore} from '@reduxjs/toolkit';
import {createMemoryStorage} from '../../../dev/testing/createMemoryStorage';
import {createCacheStorage} from '../../services/storage/createCacheStorage';
import {fetchQueryResult, readStoredQueryResult} from './server';

const REQUEST = {method: 'GET', path: '/reports/trial-balance'};

test.each([
  ['after', ['newer', 'older']],
  ['before', ['older', 'newer']],
])('the newer result stays stored when the older one arrives %s it', async (_, arrivals) => {
  const resolvers = [];
  const extraArgument = {
    apiClient: {sendRequest: () => new Promise(resolve => resolvers.push(resolve))},
    syncEngine: {cache: createCacheStorage(createMemoryStorage(), 'cache|')},
  };
  const {dispatch} = configureStore({
    reducer: () => ({session: {}}),
    middleware: getDefaultMiddleware => getDefaultMiddleware({thunk: {extraArgument}}),
  });
  const startFetch = () => ({
    result: dispatch(fetchQueryResult(REQUEST)),
    resolve: resolvers.pop(),
  });
  const fetches = {older: startFetch(), newer: startFetch()};

  for (const name of arrivals) {
    fetches[name].resolve(name);
    await fetches[name].result;
  }

  expect((await dispatch(readStoredQueryResult(REQUEST))).data).toBe('newer');
});
