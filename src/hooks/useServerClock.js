import {useSelector} from 'react-redux';
import {selectClockOffsetMs} from '../redux/selectors/session';

/** Returns `getTimestamp()`: the device time corrected by its known offset from the server. */
export const useServerClock = () => {
  const clockOffsetMs = useSelector(selectClockOffsetMs);
  return () => new Date(Date.now() + clockOffsetMs).toISOString();
};
