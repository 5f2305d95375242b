import {Pressable, StyleSheet, View} from 'react-native';

/** A button that shows when it is pressed. Without `onPress` it is a plain view. */
const Touchable = ({onPress, style, children, disabled, ...props}) =>
  onPress ? (
    <Pressable
      role="button"
      onPress={() => onPress()}
      disabled={disabled}
      style={({pressed}) => [style, pressed && styles.pressed, disabled && styles.disabled]}
      {...props}>
      {children}
    </Pressable>
  ) : (
    <View style={style}>{children}</View>
  );

const styles = StyleSheet.create({
  pressed: {opacity: 0.65},
  disabled: {opacity: 0.5},
});

export default Touchable;
