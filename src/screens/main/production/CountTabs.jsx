import {StyleSheet, View} from 'react-native';
import Text from '../../../components/Text';
import Touchable from '../../../components/Touchable';
import {colors, spacing, surfaces} from '../../../theme';
import {formatNumber} from '../../../utils/numberFormat';

/** A card of figures, one of which filters the list below. An option is `{value, label, count}`. */
const CountTabs = ({label, options, value, onChange}) => (
  <View role="radiogroup" aria-label={label} style={styles.group}>
    {options.map(option => (
      <Touchable
        key={option.value}
        role="radio"
        aria-checked={option.value === value}
        aria-label={`${option.label}: ${option.count}`}
        onPress={() => onChange(option.value)}
        style={[styles.tab, option.value === value && styles.selected]}>
        <Text variant="title">{formatNumber(option.count)}</Text>
        <Text variant="caption">{option.label}</Text>
      </Touchable>
    ))}
  </View>
);

const styles = StyleSheet.create({
  group: {...surfaces.card, flexDirection: 'row', overflow: 'hidden'},
  tab: {
    alignItems: 'center',
    borderBottomColor: colors.transparent,
    borderBottomWidth: 3,
    flex: 1,
    paddingVertical: spacing.sm,
  },
  selected: {backgroundColor: colors.field, borderBottomColor: colors.primary},
});

export default CountTabs;
