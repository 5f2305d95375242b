import {configureStore} from '@reduxjs/toolkit';
import {act, renderHook} from '@testing-library/react-native';
import {Provider} from 'react-redux';
import reduceEntities from '../redux/entitiesSlice';
import pendingOpsReducer from '../redux/pendingOpsSlice';
import {cacheReplaced} from '../redux/syncActions';
import syncReducer, {initialRecordsParsed} from '../redux/syncSlice';
import {useHomeFigure} from './useHomeFigure';

const BRANCH = {id: 'depot', name: 'Depot'};

const replaceCache = (store, storedFigures) =>
  store.dispatch(
    cacheReplaced({
      recordsByEntity: {branches: [BRANCH]},
      checkpoint: {is_complete: true, access: {branch_ids: null}},
      operations: [],
      storedFigures,
    }),
  );

const renderFigure = (storedFigures, branchId) => {
  const saveHomeFigure = jest.fn(async () => {});
  const selectFigure = jest.fn(() => ({value: 'current'}));
  const session = {branchId};
  const store = configureStore({
    reducer: {
      entities: reduceEntities,
      pendingOps: pendingOpsReducer,
      session: () => session,
      sync: syncReducer,
    },
    middleware: getDefaultMiddleware =>
      getDefaultMiddleware({
        immutableCheck: false,
        serializableCheck: false,
        thunk: {extraArgument: {syncEngine: {cache: {saveHomeFigure}}}},
      }),
  });
  replaceCache(store, storedFigures);
  const wrapper = ({children}) => <Provider store={store}>{children}</Provider>;
  const {result} = renderHook(() => useHomeFigure('stock', selectFigure), {wrapper});
  return {result, store, selectFigure, saveHomeFigure};
};

test('a stored figure is returned without reading the records', () => {
  const {result, selectFigure} = renderFigure({'stock|all': {value: 'stored'}});

  expect(result.current).toEqual({value: 'stored'});
  expect(selectFigure).not.toHaveBeenCalled();
});

test('the figure is recalculated once the cache is parsed', () => {
  const {result, store} = renderFigure({'stock|all': {value: 'stored'}});

  act(() => store.dispatch(initialRecordsParsed()));

  expect(result.current).toEqual({value: 'current'});
});

test('a figure that was stored for other branches is not returned', () => {
  const {result} = renderFigure({'stock|all': {value: 'stored'}}, BRANCH.id);

  expect(result.current).toEqual({value: 'current'});
});

test('a calculated figure is stored under its branch', () => {
  const {saveHomeFigure} = renderFigure({}, BRANCH.id);

  expect(saveHomeFigure.mock.calls).toEqual([['stock|depot', {value: 'current'}]]);
});

test('an unchanged figure is stored again after a rebuild of the cache', () => {
  const {store, saveHomeFigure} = renderFigure({});

  act(() => replaceCache(store));

  expect(saveHomeFigure).toHaveBeenCalledTimes(2);
});
