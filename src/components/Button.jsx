import {useRef, useState} from 'react';
import {ActivityIndicator, StyleSheet} from 'react-native';
import {colors, radii, sizes, spacing} from '../theme';
import Gradient from './Gradient';
import Icon from './Icon';
import Text from './Text';
import Touchable from './Touchable';
import {memoizePressable} from './memoizePressable';

// A save to the phone's storage ends sooner, so its label does not shift.
const SPINNER_DELAY_MS = 200;

const LABEL_COLORS = {
  primary: 'onDark',
  secondary: 'text',
  danger: 'onDark',
  plain: 'secondaryText',
};

/** While an async `onPress` runs, the button ignores further presses. A slow one shows a spinner. */
const Button = ({label, onPress, icon, variant = 'primary', disabled, style}) => {
  const [isBusy, setIsBusy] = useState(false);
  const isBusyRef = useRef(false);
  const color = LABEL_COLORS[variant];

  const handlePress = async () => {
    if (isBusyRef.current) {
      return;
    }
    isBusyRef.current = true;
    const spinnerTimer = setTimeout(() => setIsBusy(true), SPINNER_DELAY_MS);
    try {
      await onPress();
    } finally {
      clearTimeout(spinnerTimer);
      isBusyRef.current = false;
      setIsBusy(false);
    }
  };

  return (
    <Touchable
      aria-label={label}
      aria-busy={isBusy}
      disabled={disabled}
      onPress={handlePress}
      style={[styles.button, styles[variant], style]}>
      {variant === 'primary' && <Gradient />}
      {isBusy && <ActivityIndicator color={colors[color]} aria-hidden />}
      {!isBusy && icon && <Icon name={icon} size={20} color={colors[color]} />}
      <Text variant="strong" color={color} align="center" style={styles.label}>
        {label}
      </Text>
    </Touchable>
  );
};

const styles = StyleSheet.create({
  button: {
    alignItems: 'center',
    borderRadius: radii.pill,
    flexDirection: 'row',
    gap: spacing.sm,
    justifyContent: 'center',
    minHeight: sizes.touchTarget,
    minWidth: 64,
    overflow: 'hidden',
    paddingHorizontal: spacing.md,
    paddingVertical: spacing.xs,
  },
  label: {flexShrink: 1},
  primary: {backgroundColor: colors.primary},
  secondary: {backgroundColor: colors.card, borderColor: colors.strongBorder, borderWidth: 1},
  danger: {backgroundColor: colors.danger},
});

export default memoizePressable(Button);
