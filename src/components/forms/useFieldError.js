import {useCallback, useSyncExternalStore} from 'react';
import {useFormContext} from 'react-hook-form';

/**
 * Returns the error of the field `name`. With `useController`'s `fieldState.error`, every submit
 * would render every field again before the save is confirmed.
 */
export const useFieldError = name => {
  const {subscribe, getFieldState} = useFormContext();
  const subscribeToErrors = useCallback(
    callback => subscribe({formState: {errors: true}, callback}),
    [subscribe],
  );
  return useSyncExternalStore(subscribeToErrors, () => getFieldState(name).error);
};
