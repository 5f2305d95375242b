import {Text as NativeText, StyleSheet} from 'react-native';
import {colors, typography} from '../theme';

/** `variant` is a key of `typography`, and `color` a key of `colors`. */
const Text = ({variant = 'body', color, align, isAmount, style, ...props}) => {
  const colorName = color ?? (variant === 'caption' ? 'secondaryText' : 'text');
  return (
    <NativeText
      style={[
        typography[variant],
        {color: colors[colorName], textAlign: align},
        isAmount && styles.amount,
        style,
      ]}
      {...props}
    />
  );
};

const styles = StyleSheet.create({
  amount: {fontVariant: ['tabular-nums']},
});

export default Text;
