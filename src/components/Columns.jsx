import {Children} from 'react';
import {useFormContext} from 'react-hook-form';
import {StyleSheet, View} from 'react-native';
import {useBreakpoint} from '../hooks/useBreakpoint';
import {spacing} from '../theme';
import Button from './Button';

/**
 * Gives each child an equal share of one row: two fields, or a pair of buttons. With large text,
 * a form's fields take a row each on a phone.
 */
const Columns = ({gap = 'md', children}) => {
  const columns = Children.toArray(children);
  const hasFields = Boolean(useFormContext()) && columns.every(child => child.type !== Button);
  const isWrapping = useBreakpoint().isLargeText && hasFields;
  return (
    <View style={[styles.row, isWrapping && styles.wrappingRow, {gap: spacing[gap]}]}>
      {columns.map(child => (
        <View key={child.key} style={isWrapping ? styles.wrappingColumn : styles.column}>
          {child}
        </View>
      ))}
    </View>
  );
};

const styles = StyleSheet.create({
  row: {flexDirection: 'row'},
  column: {flex: 1},
  wrappingRow: {flexWrap: 'wrap'},
  wrappingColumn: {flexBasis: 200, flexGrow: 1, flexShrink: 1},
});

export default Columns;
