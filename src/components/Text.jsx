import {memo} from 'react';
import {Text as NativeText, StyleSheet} from 'react-native';
import {colors, typography} from '../theme';

/** `variant` is a key of `typography`, and `color` a key of `colors`. */
const Text = ({variant = 'body', color, align, isAmount, style, ...props}) => {
  const colorName = color ?? (variant === 'caption' ? 'secondaryText' : 'text');
  return (
    <NativeText
      style={[
        variantStyles[variant],
        colorStyles[colorName],
        alignmentStyles[align],
        isAmount && styles.amount,
        style,
      ]}
      {...props}
    />
  );
};

const variantStyles = StyleSheet.create(typography);

const colorStyles = StyleSheet.create(
  Object.fromEntries(Object.entries(colors).map(([name, color]) => [name, {color}])),
);

const alignmentStyles = StyleSheet.create({
  left: {textAlign: 'left'},
  center: {textAlign: 'center'},
  right: {textAlign: 'right'},
});

const styles = StyleSheet.create({
  amount: {fontVariant: ['tabular-nums']},
});

export default memo(Text);
