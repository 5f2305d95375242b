import {StyleSheet, View} from 'react-native';
import {shallowEqual} from 'react-redux';
import {useBreakpoint} from '../hooks/useBreakpoint';
import {colors, sizes, spacing} from '../theme';
import {preventBreaksInCodes} from '../utils/text';
import DetailText from './DetailText';
import Icon from './Icon';
import IconBox from './IconBox';
import StatusBadge from './StatusBadge';
import Text from './Text';
import Touchable from './Touchable';
import {memoizePressable} from './memoizePressable';

const MAX_SHORT_TITLE_LENGTH = 16;
const LONG_WORD_PATTERN = /[^ ]{9}/;

const needsWideText = (title, subtitle) =>
  title?.length > MAX_SHORT_TITLE_LENGTH || LONG_WORD_PATTERN.test([title, subtitle].join(' '));

/**
 * A name and a line of context, with the key figure or status at the right. `badge` is the props
 * of a StatusBadge, and takes the place of `valueDetail`. Figures that would leave the name too
 * little width wrap below it.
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
  const {isLargeText} = useBreakpoint();
  const hasFigures = Boolean(value || valueDetail || badge);
  const hasIcon = Boolean(icon) && !(isLargeText && hasFigures);
  return (
    <Touchable onPress={onPress} style={[styles.row, isSelected && styles.selected]}>
      {hasIcon && <IconBox name={icon} tone={iconTone} />}
      <View style={styles.content}>
        <View
          style={[styles.text, isLargeText && needsWideText(title, subtitle) && styles.wideText]}>
          <Text variant="strong" numberOfLines={3}>
            {isLargeText ? preventBreaksInCodes(title) : title}
          </Text>
          {subtitle ? <DetailText text={subtitle} /> : null}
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
      </View>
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
  selected: {backgroundColor: colors.selection},
  content: {
    alignItems: 'center',
    columnGap: spacing.md,
    flex: 1,
    flexDirection: 'row',
    flexWrap: 'wrap',
    justifyContent: 'flex-end',
  },
  text: {flexBasis: 104, flexGrow: 1, flexShrink: 1},
  // Wide enough for a GSTIN.
  wideText: {flexBasis: 168},
  figures: {alignItems: 'flex-end', gap: 2, maxWidth: '100%'},
});

// Most callers build `badge` on each render.
const arePropsEqual = ({badge, ...props}, {badge: nextBadge, ...nextProps}) =>
  shallowEqual(props, nextProps) && shallowEqual(badge, nextBadge);

export default memoizePressable(ListRow, arePropsEqual);
