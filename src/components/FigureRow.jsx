import {StyleSheet, View} from 'react-native';
import {spacing} from '../theme';
import Text from './Text';

/** Key figures side by side. `figures` holds `{label, value}`; a falsy entry is skipped. */
const FigureRow = ({figures, isOnDark}) => (
  <View style={[styles.row, isOnDark && styles.headerRow]}>
    {figures.filter(Boolean).map(({label, value}) => (
      <View key={label} accessible style={[styles.figure, !isOnDark && styles.valueFirst]}>
        <Text variant="caption" color={isOnDark ? 'onDarkSecondary' : undefined}>
          {label}
        </Text>
        <Text variant={isOnDark ? 'title' : 'strong'} color={isOnDark ? 'onDark' : undefined}>
          {value}
        </Text>
      </View>
    ))}
  </View>
);

const styles = StyleSheet.create({
  row: {columnGap: spacing.md, flexDirection: 'row', flexWrap: 'wrap', rowGap: spacing.sm},
  headerRow: {columnGap: spacing.lg},
  figure: {flexGrow: 1, maxWidth: '100%'},
  valueFirst: {flexDirection: 'column-reverse'},
});

export default FigureRow;
