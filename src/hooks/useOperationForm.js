import {useNavigation, useRoute} from '@react-navigation/native';
import {useEffect, useState} from 'react';
import {useForm} from 'react-hook-form';
import {useStore} from 'react-redux';
import {selectPendingOps} from '../redux/selectors/queue';
import {showErrorToast} from '../services/toasts';
import {useSaveOperation} from './useSaveOperation';
import {useUnsavedChangesGuard} from './useUnsavedChangesGuard';

/** Shows each server error at its field, and returns whether any of them has a field in `form`. */
export const showFieldErrors = (form, fieldErrors = {}) => {
  const entries = Object.entries(fieldErrors).filter(
    ([name]) => form.getValues(name) !== undefined,
  );
  entries.forEach(([name, message]) => form.setError(name, {type: 'server', message}));
  return entries.length > 0;
};

export const showInvalidFormToast = () => showErrorToast('Check the fields marked in red.');

/**
 * A form that saves by queueing an operation. The operation keeps the form's values, so Edit in the
 * sync queue reopens the form as it was typed, with the server's errors at their fields.
 *
 * @param {object} options
 * @param {() => object} options.getDefaultValues Called once. Generate a new record's id here.
 * @param {(values: object) => object} options.buildOperation Returns the OperationDraft. It may be
 *   async, and returns nothing to stay on the form.
 * @param {string} options.successMessage
 * @param {(values: object) => void} [options.onSaved] The default goes back.
 * @param {{screen: string, params: object}} [options.editorRoute] The default is this route.
 */
export const useOperationForm = options => {
  const navigation = useNavigation();
  const route = useRoute();
  const store = useStore();
  const {editedOperationId, ...params} = route.params ?? {};
  const [editedOperation] = useState(() =>
    selectPendingOps(store.getState()).find(({client_op_id}) => client_op_id === editedOperationId),
  );
  const [defaultValues] = useState(() => ({
    ...options.getDefaultValues(),
    ...editedOperation?.editor.values,
  }));
  const form = useForm({defaultValues});
  const saveOperation = useSaveOperation(editedOperationId);
  const markSaved = useUnsavedChangesGuard(form.formState.isDirty);

  useEffect(() => {
    showFieldErrors(form, editedOperation?.error?.field_errors);
  }, [form, editedOperation]);

  /** Returns a press handler. A form with a second button passes that button's own options. */
  const createSaveHandler = overrides => {
    const {buildOperation, successMessage, onSaved, editorRoute} = {...options, ...overrides};
    return form.handleSubmit(async values => {
      const draft = await buildOperation(values);
      const editor = {screen: route.name, params, ...editorRoute, values};
      if (!draft || !(await saveOperation({...draft, editor}, successMessage))) {
        return;
      }
      markSaved();
      if (onSaved && !editedOperationId) {
        onSaved(values);
      } else {
        navigation.goBack();
      }
    }, showInvalidFormToast);
  };

  return {form, handleSave: createSaveHandler(), createSaveHandler, editedOperation};
};
