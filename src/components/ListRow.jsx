import {StyleSheet, View} from 'react-native';
import {colors, sizes, spacing} from '../theme';
import Icon from './Icon';
import IconBox from './IconBox';
import StatusBadge from './StatusBadge';
import Text from './Text';
import Touchable from './Touchable';

/**
 * A name and a line of context, with the key figure or status at the right. `badge` is the props
 * of a StatusBadge, and takes the place of `valueDetail`.
 */
const ListRow = ({
  title,
  subtitle,
  icon,
  iconTone,
  value,
  valueColor,
  valueDetail,
  badge,
  accessory,
  isSelected,
  onPress,
}) => {
  const hasFigures = Boolean(value || valueDetail || badge);
  return (
    <Touchable onPress={onPress} style={[styles.row, isSelected && styles.selected]}>
      {icon && <IconBox name={icon} tone={iconTone} />}
      <View style={styles.text}>
        <Text variant="strong" numberOfLines={2}>
          {title}
        </Text>
        {subtitle ? (
          <Text variant="caption" numberOfLines={2}>
            {subtitle}
          </Text>
        ) : null}
      </View>
      {hasFigures && (
        <View style={styles.figures}>
          {value ? (
            <Text variant="strong" color={valueColor} align="right" isAmount>
              {value}
            </Text>
          ) : null}
          {badge && <StatusBadge {...badge} />}
          {valueDetail && !badge ? (
            <Text variant="caption" align="right" isAmount>
              {valueDetail}
            </Text>
          ) : null}
        </View>
      )}
      {accessory}
      {onPress && !hasFigures && !accessory && <Icon name="chevron-right" />}
    </Touchable>
  );
};

const styles = StyleSheet.create({
  row: {
    alignItems: 'center',
    flexDirection: 'row',
    gap: spacing.md,
    minHeight: sizes.touchTarget,
    paddingHorizontal: spacing.lg,
    paddingVertical: spacing.md,
  },
  selected: {backgroundColor: colors.divider},
  text: {flex: 1},
  figures: {alignItems: 'flex-end', gap: 2, maxWidth: '55%'},
});

export default ListRow;
