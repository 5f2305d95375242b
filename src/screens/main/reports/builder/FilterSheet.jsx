import {useForm, useWatch} from 'react-hook-form';
import Button from '../../../../components/Button';
import Sheet from '../../../../components/Sheet';
import ChoiceField from '../../../../components/forms/ChoiceField';
import DateField from '../../../../components/forms/DateField';
import DecimalField from '../../../../components/forms/DecimalField';
import Form from '../../../../components/forms/Form';
import SelectField from '../../../../components/forms/SelectField';
import TextField from '../../../../components/forms/TextField';
import {toRequestDecimal} from '../../../../utils/decimal';
import {isNumericColumn} from '../../../../utils/reportValues';
import {findField, getOperatorLabel, listFilterOptions} from './definitions';

const getBlankValue = operator => (operator === 'one_of' ? [] : '');

const ValueField = ({field, operator}) => {
  const value = useWatch({name: 'value'});
  if (operator === 'is_empty' || operator === 'is_not_empty') {
    return null;
  }
  const props = {name: 'value', label: field.label, isRequired: true};
  if (operator === 'one_of' || operator === 'in_period') {
    return <ChoiceField {...props} options={listFilterOptions(field, value)} />;
  }
  if (isNumericColumn(field)) {
    return <DecimalField {...props} format={field.type} isSigned />;
  }
  return field.type === 'date' ? <DateField {...props} /> : <TextField {...props} />;
};

/** Edits `filter`, or makes a new one. The conditions and the value suit the chosen field. */
const FilterSheet = ({dataset, filter, onSave, onClose}) => {
  const form = useForm({defaultValues: filter ?? {field: '', operator: '', value: ''}});
  const [key, operator] = useWatch({control: form.control, name: ['field', 'operator']});
  const field = findField(dataset, key);

  const handleOperatorChange = nextOperator =>
    form.reset({
      field: form.getValues('field'),
      operator: nextOperator,
      value: getBlankValue(nextOperator),
    });

  const handleApply = form.handleSubmit(values =>
    onSave(
      isNumericColumn(field) ? {...values, value: toRequestDecimal(values.value) ?? ''} : values,
    ),
  );

  return (
    <Sheet title="Filter" onClose={onClose} footer={<Button label="Apply" onPress={handleApply} />}>
      <Form form={form}>
        <SelectField
          name="field"
          label="Field"
          options={dataset.fields.map(option => ({value: option.key, label: option.label}))}
          onChange={nextKey => handleOperatorChange(findField(dataset, nextKey)?.operators[0])}
          isRequired
        />
        {field && operator ? (
          <>
            <ChoiceField
              name="operator"
              label="Condition"
              options={field.operators.map(value => ({
                value,
                label: getOperatorLabel(field, value),
              }))}
              onChange={handleOperatorChange}
            />
            <ValueField field={field} operator={operator} />
          </>
        ) : null}
      </Form>
    </Sheet>
  );
};

export default FilterSheet;
