import ChipGroup from '../ChipGroup';
import Stack from '../Stack';
import Text from '../Text';
import FieldMessage from './FieldMessage';
import {useField} from './useField';

/** Two to five options as chips. */
const ChoiceField = ({
  name,
  label,
  options,
  hint,
  isLabelHidden,
  isRequired,
  validate,
  onChange,
}) => {
  const field = useField({name, isRequired, validate, requiredMessage: 'Choose one.'});

  const handleChange = value => {
    field.onChange(value);
    onChange?.(value);
  };

  return (
    <Stack gap="xs">
      {!isLabelHidden && <Text variant="caption">{label}</Text>}
      <ChipGroup label={label} options={options} value={field.value} onChange={handleChange} />
      <FieldMessage error={field.error} hint={hint} />
    </Stack>
  );
};

export default ChoiceField;
