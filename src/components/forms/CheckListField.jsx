import {StyleSheet} from 'react-native';
import {colors, sizes, spacing} from '../../theme';
import Icon from '../Icon';
import RowGroup from '../RowGroup';
import Stack from '../Stack';
import Text from '../Text';
import Touchable from '../Touchable';
import FieldMessage from './FieldMessage';
import {useField} from './useField';

/** Any number of `options`, each `{value, label, isDisabled}`. The value is an array. */
const CheckListField = ({name, label, options, hint, isRequired}) => {
  const field = useField({name, isRequired, requiredMessage: 'Choose at least one.'});

  const renderOption = option => {
    const isChecked = field.value.includes(option.value);
    const otherValues = field.value.filter(value => value !== option.value);
    return (
      <Touchable
        key={option.value}
        role="checkbox"
        aria-checked={isChecked}
        disabled={option.isDisabled}
        onPress={() => field.onChange(isChecked ? otherValues : [...otherValues, option.value])}
        style={styles.option}>
        <Icon
          name={isChecked ? 'checkbox-marked' : 'checkbox-blank-outline'}
          size={24}
          color={isChecked ? colors.text : colors.secondaryText}
        />
        <Text style={styles.label}>{option.label}</Text>
      </Touchable>
    );
  };

  return (
    <Stack gap="xs" role="group" aria-label={label}>
      {label ? <Text variant="caption">{label}</Text> : null}
      <RowGroup>{options.map(renderOption)}</RowGroup>
      <FieldMessage error={field.error} hint={hint} />
    </Stack>
  );
};

const styles = StyleSheet.create({
  option: {
    alignItems: 'center',
    flexDirection: 'row',
    gap: spacing.md,
    minHeight: sizes.touchTarget,
    paddingHorizontal: spacing.md,
    paddingVertical: spacing.sm,
  },
  label: {flex: 1},
});

export default CheckListField;
