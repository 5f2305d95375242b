import {useEffect, useId, useSyncExternalStore} from 'react';

const listeners = new Set();
let mountedIds = [];

const setMountedIds = ids => {
  mountedIds = ids;
  listeners.forEach(listener => listener());
};

const subscribeToMounts = listener => {
  listeners.add(listener);
  return () => listeners.delete(listener);
};

/**
 * Renders `children` only in the most recently mounted instance. On Android, configuring or closing
 * a camera session unbinds every other session, and only a remount binds one again.
 */
const ExclusiveCamera = ({children}) => {
  const id = useId();
  const isLastMounted = useSyncExternalStore(subscribeToMounts, () => mountedIds.at(-1) === id);

  useEffect(() => {
    setMountedIds([...mountedIds, id]);
    return () => setMountedIds(mountedIds.filter(mountedId => mountedId !== id));
  }, [id]);

  return isLastMounted ? children : null;
};

export default ExclusiveCamera;
