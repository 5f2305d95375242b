import {StyleSheet, View} from 'react-native';
import {colors, radii, spacing} from '../../theme';
import Text from '../Text';
import FieldMessage from './FieldMessage';
import {useIsCollapsed} from './useField';

/** The box, label and message that every field shares. `overlay` covers the box. */
const FieldFrame = ({label, error, hint, isFocused, accessory, overlay, children}) =>
  useIsCollapsed() ? null : (
    <View>
      <View style={[styles.box, isFocused && styles.focused, error && styles.invalid]}>
        <View style={styles.content} aria-hidden={Boolean(overlay)}>
          <Text variant="caption" aria-hidden>
            {label}
          </Text>
          {children}
        </View>
        {accessory}
        {overlay}
      </View>
      <FieldMessage error={error} hint={hint} />
    </View>
  );

const styles = StyleSheet.create({
  box: {
    alignItems: 'center',
    backgroundColor: colors.field,
    borderColor: colors.strongBorder,
    borderRadius: radii.field,
    borderWidth: 1,
    flexDirection: 'row',
    minHeight: 56,
    paddingHorizontal: 14,
  },
  focused: {backgroundColor: colors.card, borderColor: colors.primary},
  invalid: {borderColor: colors.danger},
  content: {flex: 1, paddingVertical: spacing.sm},
});

export default FieldFrame;
