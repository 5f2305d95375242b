import {useEffect, useReducer} from 'react';

/** Renders the component every `intervalMs` while `isEnabled`, for text that follows the clock. */
export const usePeriodicRender = (intervalMs, isEnabled) => {
  const [, forceRender] = useReducer(renderCount => renderCount + 1, 0);

  useEffect(() => {
    const intervalId = isEnabled ? setInterval(forceRender, intervalMs) : undefined;
    return () => clearInterval(intervalId);
  }, [intervalMs, isEnabled]);
};
