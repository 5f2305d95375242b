import {StyleSheet, View} from 'react-native';
import {spacing} from '../theme';

/** Lays children out in a column, or in a centred row, with a `gap` from the spacing scale. */
const Stack = ({isRow, isFlexible, gap = 'md', style, ...props}) => (
  <View
    style={[{gap: spacing[gap]}, isRow && styles.row, isFlexible && styles.flexible, style]}
    {...props}
  />
);

const styles = StyleSheet.create({
  row: {alignItems: 'center', flexDirection: 'row'},
  flexible: {flex: 1},
});

export default Stack;
