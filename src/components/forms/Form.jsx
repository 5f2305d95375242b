import {useState} from 'react';
import {FormProvider} from 'react-hook-form';
import {FormInputsContext} from './focusChain';

/** Connects the fields inside it, by `name`, to a react-hook-form `form`. */
const Form = ({form, children}) => {
  const [inputs] = useState(() => new Set());
  return (
    <FormProvider {...form}>
      <FormInputsContext value={inputs}>{children}</FormInputsContext>
    </FormProvider>
  );
};

export default Form;
