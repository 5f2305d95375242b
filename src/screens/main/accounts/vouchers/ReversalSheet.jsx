import {useForm} from 'react-hook-form';
import {useStore} from 'react-redux';
import Button from '../../../../components/Button';
import Sheet from '../../../../components/Sheet';
import Text from '../../../../components/Text';
import Form from '../../../../components/forms/Form';
import TextField from '../../../../components/forms/TextField';
import {useSaveOperation} from '../../../../hooks/useSaveOperation';
import {MAX_LENGTHS} from '../../../../utils/validation';
import PostingDateField from './PostingDateField';

const DEFAULT_MESSAGE =
  'An opposite entry cancels it. Both stay in the books, and this cannot be undone.';

/** `buildOperation(state, voucher, body)` returns the reversal. `message` names the consequence. */
const ReversalSheet = ({
  voucher,
  buildOperation,
  message = DEFAULT_MESSAGE,
  defaultDate = voucher.date,
  isDateFixed,
  onClose,
}) => {
  const store = useStore();
  const saveOperation = useSaveOperation();
  const form = useForm({defaultValues: {date: defaultDate, reason: ''}});

  const handleConfirm = form.handleSubmit(async ({date, reason}) => {
    const operation = buildOperation(store.getState(), voucher, {date, reason: reason.trim()});
    if (await saveOperation(operation, 'Entry reversed')) {
      onClose();
    }
  });

  return (
    <Sheet
      title="Reverse this entry?"
      hasUnsavedChanges={form.formState.isDirty}
      onClose={onClose}
      footer={<Button variant="danger" label="Reverse" onPress={handleConfirm} />}>
      <Text color="secondaryText">{message}</Text>
      <Form form={form}>
        {!isDateFixed && <PostingDateField label="Reverse on" earliestDate={voucher.date} />}
        <TextField name="reason" label="Reason" maxLength={MAX_LENGTHS.note} isRequired />
      </Form>
    </Sheet>
  );
};

export default ReversalSheet;
