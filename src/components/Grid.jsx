import {StyleSheet, View} from 'react-native';
import {spacing} from '../theme';

/** Wraps children that set their own `flexBasis`. */
const Grid = ({children}) => <View style={styles.grid}>{children}</View>;

const styles = StyleSheet.create({
  grid: {flexDirection: 'row', flexWrap: 'wrap', gap: spacing.md},
});

export default Grid;
