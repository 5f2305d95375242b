import {StyleSheet, View} from 'react-native';
import {spacing} from '../theme';
import Text from './Text';

// A value up to this long, such as an amount, stays on one line and makes the label wrap.
const MAX_UNBROKEN_LENGTH = 19;
// A label up to this long reserves only its own width.
const MAX_SHORT_LABEL_LENGTH = 10;

/** A label and its value inside a Card. It renders nothing for an empty `value`. */
const DetailLine = ({label, value, valueColor, isTotal}) => {
  if (!value) {
    return null;
  }
  const isLongValue = value.length > MAX_UNBROKEN_LENGTH;
  const labelStyle = label.length > MAX_SHORT_LABEL_LENGTH && styles.longLabel;
  return (
    <View style={styles.line}>
      <Text
        variant={isTotal ? 'strong' : 'caption'}
        style={isLongValue ? styles.longValueLabel : labelStyle}>
        {label}
      </Text>
      <Text
        variant={isTotal ? 'strong' : 'body'}
        color={valueColor}
        align="right"
        selectable
        style={isLongValue ? styles.longValue : styles.value}>
        {value}
      </Text>
    </View>
  );
};

const styles = StyleSheet.create({
  line: {alignItems: 'baseline', columnGap: spacing.lg, flexDirection: 'row', flexWrap: 'wrap'},
  longLabel: {flexBasis: '38%', flexGrow: 1},
  value: {marginLeft: 'auto', maxWidth: '100%'},
  longValueLabel: {maxWidth: '42%'},
  longValue: {flexBasis: '50%', flexGrow: 1},
});

export default DetailLine;
