import {Children} from 'react';
import {StyleSheet, View} from 'react-native';
import {spacing} from '../theme';

/** Gives each child an equal share of one row: two fields, or a pair of buttons. */
const Columns = ({gap = 'md', children}) => (
  <View style={[styles.row, {gap: spacing[gap]}]}>
    {Children.toArray(children).map(child => (
      <View key={child.key} style={styles.column}>
        {child}
      </View>
    ))}
  </View>
);

const styles = StyleSheet.create({
  row: {flexDirection: 'row'},
  column: {flex: 1},
});

export default Columns;
