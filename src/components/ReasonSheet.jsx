import {useForm} from 'react-hook-form';
import {MAX_LENGTHS} from '../utils/validation';
import Button from './Button';
import Sheet from './Sheet';
import Text from './Text';
import Form from './forms/Form';
import TextField from './forms/TextField';

/**
 * Asks why, before a rejection or cancellation. `message` names the consequence. The sheet closes
 * after `onConfirm(reason)`, unless that resolves to false, as a failed `saveOperation` does.
 */
const ReasonSheet = ({
  title,
  message,
  confirmLabel,
  isDestructive,
  isRequired = true,
  onConfirm,
  onClose,
}) => {
  const form = useForm({defaultValues: {reason: ''}});

  const handleConfirm = form.handleSubmit(async ({reason}) => {
    if ((await onConfirm(reason.trim())) !== false) {
      onClose();
    }
  });

  const footer = (
    <Button
      variant={isDestructive ? 'danger' : 'primary'}
      label={confirmLabel}
      onPress={handleConfirm}
    />
  );

  return (
    <Sheet
      title={title}
      footer={footer}
      hasUnsavedChanges={form.formState.isDirty}
      onClose={onClose}>
      {message ? <Text color="secondaryText">{message}</Text> : null}
      <Form form={form}>
        <TextField
          name="reason"
          label="Reason"
          maxLength={MAX_LENGTHS.note}
          isRequired={isRequired}
          multiline
        />
      </Form>
    </Sheet>
  );
};

export default ReasonSheet;
