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
  const rowStyle = [styles.row, isSelected && styles.selected];
  const valueText = value ? (
    <Text variant="strong" color={valueColor} align="right" isAmount style={styles.value}>
      {value}
    </Text>
  ) : null;

  const content = (
    <>
      <View style={[styles.text, isLargeText && needsWideText(title, subtitle) && styles.wideText]}>
        <Text variant="strong" numberOfLines={3}>
          {isLargeText ? preventBreaksInCodes(title) : title}
        </Text>
        {subtitle ? <DetailText text={subtitle} /> : null}
      </View>
      {badge || valueDetail ? (
        <View style={styles.figures}>
          {valueText}
          {badge ? (
            <StatusBadge {...badge} />
          ) : (
            <Text variant="caption" align="right" isAmount>
              {valueDetail}
            </Text>
          )}
        </View>
      ) : (
        valueText
      )}
    </>
  );
  const chevron = onPress && !hasFigures && !accessory && <Icon name="chevron-right" />;

  // `content` needs a view of its own only to wrap beside an icon or an accessory.
  return hasIcon || accessory ? (
    <Touchable onPress={onPress} style={rowStyle}>
      {hasIcon && <IconBox name={icon} tone={iconTone} />}
      <View style={[styles.content, styles.wrapping]}>{content}</View>
      {accessory}
      {chevron}
    </Touchable>
  ) : (
    <Touchable onPress={onPress} style={[rowStyle, styles.wrapping]}>
      {content}
      {chevron}
    </Touchable>
  );
};

const styles = StyleSheet.create({
  row: {
    alignItems: 'center',
    columnGap: spacing.md,
    flexDirection: 'row',
    minHeight: sizes.touchTarget,
    paddingHorizontal: spacing.lg,
    paddingVertical: spacing.md,
  },
  selected: {backgroundColor: colors.selection},
  content: {alignItems: 'center', columnGap: spacing.md, flex: 1, flexDirection: 'row'},
  wrapping: {alignContent: 'center', flexWrap: 'wrap', justifyContent: 'flex-end'},
  text: {flexBasis: 104, flexGrow: 1, flexShrink: 1},
  // Wide enough for a GSTIN.
  wideText: {flexBasis: 168},
  value: {maxWidth: '100%'},
  figures: {alignItems: 'flex-end', gap: 2, maxWidth: '100%'},
});

// Most callers build `badge` on each render.
const arePropsEqual = ({badge, ...props}, {badge: nextBadge, ...nextProps}) =>
  shallowEqual(props, nextProps) && shallowEqual(badge, nextBadge);

export default memoizePressable(ListRow, arePropsEqual);
