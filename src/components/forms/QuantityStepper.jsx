import {StyleSheet, TextInput, View} from 'react-native';
import {colors, radii, sizes, typography} from '../../theme';
import {ZERO, clampToZero, parseDecimal} from '../../utils/decimal';
import {DECIMAL_FORMATS, validateDecimal} from '../../utils/validation';
import IconButton from '../IconButton';
import Stack from '../Stack';
import Text from '../Text';
import {useField} from './useField';

/** A large quantity between minus and plus buttons, for use with one hand or with gloves. */
const QuantityStepper = ({name, label = 'Quantity', caption, isPositive = true, validate}) => {
  const field = useField({
    name,
    isRequired: true,
    requiredMessage: 'Enter a quantity.',
    validate: (text, formValues) =>
      validateDecimal(text, {...DECIMAL_FORMATS.quantity, isPositive}) ??
      validate?.(text, formValues),
  });

  const handleStep = step => {
    const qty = (parseDecimal(field.value) ?? ZERO).plus(step);
    field.onChange(clampToZero(qty).toFixed());
  };

  return (
    <Stack isRow>
      <IconButton
        icon="minus"
        label={`Decrease ${label.toLowerCase()}`}
        onPress={() => handleStep(-1)}
        style={styles.stepButton}
      />
      <View style={styles.center}>
        <TextInput
          ref={field.ref}
          aria-label={label}
          value={field.value}
          onChangeText={field.onChange}
          placeholder="0"
          placeholderTextColor={colors.placeholder}
          inputMode="decimal"
          selectTextOnFocus
          style={styles.input}
        />
        <Text
          variant="caption"
          align="center"
          color={field.error ? 'danger' : undefined}
          role={field.error ? 'alert' : undefined}>
          {field.error ?? caption}
        </Text>
      </View>
      <IconButton
        icon="plus"
        label={`Increase ${label.toLowerCase()}`}
        onPress={() => handleStep(1)}
        style={styles.stepButton}
      />
    </Stack>
  );
};

const styles = StyleSheet.create({
  stepButton: {backgroundColor: colors.border, borderRadius: radii.field, height: 56, width: 56},
  center: {flex: 1},
  input: {
    ...typography.display,
    color: colors.text,
    minHeight: sizes.touchTarget,
    padding: 0,
    textAlign: 'center',
    width: '100%',
  },
});

export default QuantityStepper;
