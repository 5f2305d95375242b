import {useNavigation} from '@react-navigation/native';
import {StyleSheet, View} from 'react-native';
import {useBreakpoint} from '../hooks/useBreakpoint';
import {radii, spacing, surfaces} from '../theme';
import Icon from './Icon';
import Text from './Text';
import Touchable from './Touchable';

/**
 * Icon tiles for menu `entries` of `{label, icon, screen, params}`. Fewer than `columnCount` widen
 * to fill their row, except with `hasFixedColumns`.
 */
const MenuTiles = ({entries, columnCount = 3, hasFixedColumns, isCompact, onOpen}) => {
  const navigation = useNavigation();
  const maxColumnCount = useBreakpoint().isLargeText ? Math.ceil(columnCount / 2) : columnCount;
  const usedColumnCount = hasFixedColumns
    ? maxColumnCount
    : Math.min(maxColumnCount, entries.length);
  const width = `${100 / usedColumnCount}%`;

  const handleOpen = (screen, params) => {
    onOpen?.();
    navigation.navigate(screen, params);
  };

  return entries.length > 0 ? (
    <View style={styles.grid}>
      {entries.map(({label, icon, screen, params}) => (
        <View key={label} style={[styles.cell, {width}]}>
          <Touchable
            onPress={() => handleOpen(screen, params)}
            style={[styles.tile, isCompact && styles.compactTile]}>
            <Icon name={icon} size={30} />
            <Text variant="label" align="center">
              {label}
            </Text>
          </Touchable>
        </View>
      ))}
    </View>
  ) : null;
};

const styles = StyleSheet.create({
  grid: {flexDirection: 'row', flexWrap: 'wrap', margin: -spacing.md / 2},
  cell: {padding: spacing.md / 2},
  tile: {
    ...surfaces.card,
    alignItems: 'center',
    borderRadius: radii.tile,
    flexGrow: 1,
    gap: spacing.sm,
    paddingHorizontal: spacing.xs,
    paddingVertical: spacing.xl,
  },
  compactTile: {gap: spacing.xs, paddingVertical: 10},
});

export default MenuTiles;
