import {createContext, useContext, useEffect} from 'react';
import {useController} from 'react-hook-form';
import useLatestCallback from 'use-latest-callback';
import {useFieldError} from './useFieldError';

/** Inside a collapsed section, holds the function that opens it. */
export const RevealSectionContext = createContext(null);

export const useIsCollapsed = () => useContext(RevealSectionContext) !== null;

const isBlank = value => String(value ?? '').trim() === '';

/**
 * Binds a field to its form. `validate(value, formValues)` runs only on a non-blank value, and
 * returns a user-facing message or undefined.
 */
export const useField = ({name, isRequired, requiredMessage = 'Fill this in.', validate}) => {
  const validateValue = (value, formValues) => {
    if (isBlank(value)) {
      return isRequired ? requiredMessage : undefined;
    }
    return validate?.(value, formValues);
  };
  const {field} = useController({name, rules: {validate: validateValue}});
  const error = useFieldError(name);
  const revealSection = useContext(RevealSectionContext);
  const handleError = useLatestCallback(() => revealSection?.());

  useEffect(() => {
    if (error) {
      handleError();
    }
  }, [error, handleError]);

  return {...field, error: error?.message};
};
