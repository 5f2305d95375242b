import {StyleSheet, View} from 'react-native';
import {spacing} from '../theme';
import Text from './Text';

/** A label and its value inside a Card. It renders nothing for an empty `value`. */
const DetailLine = ({label, value, valueColor, isTotal}) =>
  value ? (
    <View style={styles.line}>
      <Text variant={isTotal ? 'strong' : 'caption'} style={styles.label}>
        {label}
      </Text>
      <Text
        variant={isTotal ? 'strong' : 'body'}
        color={valueColor}
        align="right"
        selectable
        style={styles.value}>
        {value}
      </Text>
    </View>
  ) : null;

const styles = StyleSheet.create({
  line: {alignItems: 'baseline', flexDirection: 'row', gap: spacing.lg},
  label: {maxWidth: '55%'},
  value: {flex: 1},
});

export default DetailLine;
