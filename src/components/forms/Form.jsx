import {useState} from 'react';
import {FormProvider} from 'react-hook-form';
import {FormInputsContext} from './focusChain';

/**
 * Connects the fields inside it, by `name`, to a react-hook-form `form`. They read its state with
 * `useFormState`, because `formState` in the context would render every field when it changes.
 */
const Form = ({form, children}) => {
  const [inputs] = useState(() => new Set());
  return (
    <FormProvider {...form} formState={undefined}>
      <FormInputsContext value={inputs}>{children}</FormInputsContext>
    </FormProvider>
  );
};

export default Form;
