import {useEffect, useRef} from 'react';
import {useFormContext} from 'react-hook-form';

/** Keeps the field `name` equal to `suggestion` until the user types another value. */
export const useSuggestedValue = (name, suggestion) => {
  const {getValues, setValue} = useFormContext();
  const lastSuggestionRef = useRef(suggestion);

  useEffect(() => {
    if (['', lastSuggestionRef.current].includes(getValues(name))) {
      setValue(name, suggestion);
      lastSuggestionRef.current = suggestion;
    }
  }, [getValues, setValue, name, suggestion]);
};
