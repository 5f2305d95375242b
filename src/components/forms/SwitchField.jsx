import {Pressable, StyleSheet, Switch, View} from 'react-native';
import {chartColors, colors, sizes, spacing} from '../../theme';
import Stack from '../Stack';
import Text from '../Text';
import FieldMessage from './FieldMessage';
import {useField} from './useField';

const TRACK_COLORS = {false: colors.strongBorder, true: chartColors.green};

const SwitchField = ({name, label, hint, validate, onChange}) => {
  const field = useField({name, validate});

  const handleChange = isOn => {
    field.onChange(isOn);
    onChange?.(isOn);
  };

  return (
    <View>
      <Pressable
        accessible={false}
        tabIndex={-1}
        onPress={() => handleChange(!field.value)}
        style={styles.row}>
        <Stack isFlexible gap="none">
          <Text variant="strong" aria-hidden>
            {label}
          </Text>
          {hint ? <Text variant="caption">{hint}</Text> : null}
        </Stack>
        <Switch
          aria-label={label}
          value={field.value}
          onValueChange={handleChange}
          trackColor={TRACK_COLORS}
          thumbColor={colors.card}
        />
      </Pressable>
      <FieldMessage error={field.error} />
    </View>
  );
};

const styles = StyleSheet.create({
  row: {
    alignItems: 'center',
    flexDirection: 'row',
    gap: spacing.md,
    minHeight: sizes.touchTarget,
    paddingHorizontal: spacing.xs,
  },
});

export default SwitchField;
