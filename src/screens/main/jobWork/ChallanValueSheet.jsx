import {useForm} from 'react-hook-form';
import Button from '../../../components/Button';
import Sheet from '../../../components/Sheet';
import Text from '../../../components/Text';
import DecimalField from '../../../components/forms/DecimalField';
import Form from '../../../components/forms/Form';
import {useSaveOperation} from '../../../hooks/useSaveOperation';
import {declareJobValues} from '../../../redux/operations/jobCards';
import {toRequestDecimal} from '../../../utils/decimal';

/** Asks for the taxable value of each of `lines`. */
const ChallanValueSheet = ({card, lines, onClose}) => {
  const saveOperation = useSaveOperation();
  const form = useForm({defaultValues: Object.fromEntries(lines.map(line => [line.id, '']))});

  const handleSave = form.handleSubmit(async values => {
    const body = {
      lines: lines.map(({id}) => ({line_id: id, taxable_value: toRequestDecimal(values[id])})),
    };
    if (await saveOperation(declareJobValues(card, body), 'Challan value added')) {
      onClose();
    }
  });

  return (
    <Sheet
      title="Value of the goods"
      footer={<Button label="Save value" onPress={handleSave} />}
      hasUnsavedChanges={form.formState.isDirty}
      onClose={onClose}>
      <Text color="secondaryText">Enter the value of the whole quantity, without GST.</Text>
      <Form form={form}>
        {lines.map(line => (
          <DecimalField
            key={line.id}
            name={line.id}
            label={line.item_name}
            format="money"
            isPositive
            isRequired
          />
        ))}
      </Form>
    </Sheet>
  );
};

export default ChallanValueSheet;
