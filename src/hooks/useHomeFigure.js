import {useEffect} from 'react';
import {useDispatch, useSelector} from 'react-redux';
import {selectBranchFilter} from '../redux/selectors/company';
import {selectAccess, selectStoredFigures} from '../redux/selectors/session';
import {saveHomeFigure} from '../redux/thunks/company';
import {isJsonEqual} from '../utils/collections';

/**
 * Returns `selectFigure(state)`, a small JSON value, and stores it under `name`. While a start parses
 * the cache, it returns the stored value, so that Home opens without waiting for the large tables.
 */
export const useHomeFigure = (name, selectFigure) => {
  const dispatch = useDispatch();
  const key = `${name}|${useSelector(selectBranchFilter)?.id ?? 'all'}`;
  const figure = useSelector(
    state => selectStoredFigures(state)?.[key] ?? selectFigure(state),
    isJsonEqual,
  );
  // A rebuild of the cache deletes the stored figures, and replaces this object.
  const access = useSelector(selectAccess);

  useEffect(() => {
    dispatch(saveHomeFigure(key, figure));
  }, [dispatch, key, figure, access]);

  return figure;
};
