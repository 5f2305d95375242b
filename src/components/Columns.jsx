import {Children} from 'react';
import {useFormContext} from 'react-hook-form';
import {StyleSheet, View} from 'react-native';
import {useBreakpoint} from '../hooks/useBreakpoint';
import {spacing} from '../theme';
import Button from './Button';

/**
 * Gives each child an equal share of one row: two fields, or a pair of buttons. With large text,
 * a form's fields take a row each on a phone, and buttons are as wide as their labels need.
 */
const Columns = ({gap = 'md', children}) => {
  const columns = Children.toArray(children);
  const hasFields = Boolean(useFormContext()) && columns.every(child => child.type !== Button);
  const hasOnlyButtons = columns.every(child => child.type === Button);
  const isWrapping = useBreakpoint().isLargeText && (hasFields || hasOnlyButtons);
  const wrappingStyle = hasFields ? styles.wrappingField : styles.wrappingButton;
  return (
    <View style={[styles.row, isWrapping && styles.wrappingRow, {gap: spacing[gap]}]}>
      {columns.map(child => (
        <View key={child.key} style={isWrapping ? wrappingStyle : styles.column}>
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
  wrappingField: {flexBasis: 200, flexGrow: 1, flexShrink: 1},
  wrappingButton: {flexGrow: 1, maxWidth: '100%'},
});

export default Columns;
