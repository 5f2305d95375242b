import {useForm} from 'react-hook-form';
import {showErrorToast} from '../services/toasts';
import {showFieldErrors} from './useOperationForm';

/** A form whose `onSubmit(values)` needs the server now. An ApiError shows at its field. */
export const useRequestForm = ({defaultValues, onSubmit}) => {
  const form = useForm({defaultValues});

  const handleSubmit = form.handleSubmit(async values => {
    try {
      await onSubmit(values);
    } catch (error) {
      if (!showFieldErrors(form, error.fieldErrors)) {
        showErrorToast(error.message);
      }
    }
  });

  return {form, handleSubmit};
};
