import {useStore} from 'react-redux';
import {getServerTimestamp} from '../redux/selectors/session';

/** Returns `getTimestamp()`: the device time corrected by its known offset from the server. */
export const useServerClock = () => {
  const store = useStore();
  return () => getServerTimestamp(store.getState());
};
