import {useCallback, useState} from 'react';
import {useDispatch} from 'react-redux';
import {requestSync} from '../redux/thunks/queue';

/** Returns the `refreshing` and `onRefresh` props that make pull to refresh run a sync. */
export const useSyncRefresh = () => {
  const dispatch = useDispatch();
  const [isRefreshing, setIsRefreshing] = useState(false);

  const handleRefresh = useCallback(async () => {
    setIsRefreshing(true);
    await dispatch(requestSync());
    setIsRefreshing(false);
  }, [dispatch]);

  return {refreshing: isRefreshing, onRefresh: handleRefresh};
};
