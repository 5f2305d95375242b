import {memo, useCallback, useEffect, useRef} from 'react';
import {ScrollView, StyleSheet, View} from 'react-native';
import {shallowEqual} from 'react-redux';
import useLatestCallback from 'use-latest-callback';
import {colors, radii, sizes, spacing} from '../theme';
import Text from './Text';
import Touchable from './Touchable';
import {memoizePressable} from './memoizePressable';

const SELECTED_CHIP_INSET = 160;
const MAX_CHIP_WIDTH = 280;

const Chip = memoizePressable(({label, value, role, isSelected, onPress, onOffsetChange}) => (
  <Touchable
    role={role}
    aria-checked={isSelected}
    onPress={onPress}
    onLayout={onOffsetChange && (({nativeEvent}) => onOffsetChange(value, nativeEvent.layout.x))}
    style={styles.target}>
    <View style={[styles.chip, isSelected && styles.selected]}>
      <Text variant="label" color={isSelected ? 'onDark' : 'text'} numberOfLines={1}>
        {label}
      </Text>
    </View>
  </Touchable>
));

const Chips = ({options, value, onChange, label, isScrollable}) => {
  const isMultiple = Array.isArray(value);

  const stripRef = useRef(null);
  const chipOffsetsRef = useRef(new Map());

  // A link can select a chip that lies beyond the edge of the screen.
  const scrollToSelection = useCallback(
    ({animated}) => {
      const offset = chipOffsetsRef.current.get(value);
      if (offset !== undefined) {
        stripRef.current?.scrollTo({x: Math.max(offset - SELECTED_CHIP_INSET, 0), animated});
      }
    },
    [value],
  );
  useEffect(() => scrollToSelection({animated: true}), [scrollToSelection]);

  const handleStripLayout = () => scrollToSelection({animated: false});
  const handleOffsetChange = useLatestCallback((chipValue, offset) => {
    chipOffsetsRef.current.set(chipValue, offset);
    if (chipValue === value) {
      handleStripLayout();
    }
  });
  const toggleValue = optionValue =>
    value.includes(optionValue)
      ? value.filter(other => other !== optionValue)
      : [...value, optionValue];

  const chips = (
    <View
      role={isMultiple ? 'group' : 'radiogroup'}
      aria-label={label}
      style={[styles.group, !isScrollable && styles.wrapping]}>
      {options.map(option => (
        <Chip
          key={String(option.value)}
          label={option.label}
          value={option.value}
          role={isMultiple ? 'checkbox' : 'radio'}
          isSelected={isMultiple ? value.includes(option.value) : option.value === value}
          onPress={() => onChange(isMultiple ? toggleValue(option.value) : option.value)}
          onOffsetChange={isScrollable ? handleOffsetChange : undefined}
        />
      ))}
    </View>
  );

  return isScrollable ? (
    <ScrollView
      ref={stripRef}
      horizontal
      onLayout={handleStripLayout}
      onContentSizeChange={handleStripLayout}
      showsHorizontalScrollIndicator={false}
      keyboardShouldPersistTaps="handled"
      style={styles.strip}
      contentContainerStyle={styles.stripContent}>
      {chips}
    </ScrollView>
  ) : (
    chips
  );
};

// Most callers build `options` on each render.
const arePropsEqual = ({options, ...props}, {options: nextOptions, ...nextProps}) =>
  shallowEqual(props, nextProps) &&
  options.length === nextOptions.length &&
  options.every((option, index) => shallowEqual(option, nextOptions[index]));

const MemoizedChips = memo(Chips, arePropsEqual);

/**
 * One choice among `options`, or several when `value` is an array. The chips wrap, or scroll across
 * the page with `isScrollable`.
 */
const ChipGroup = ({onChange, ...props}) => (
  <MemoizedChips {...props} onChange={useLatestCallback(onChange)} />
);

const styles = StyleSheet.create({
  strip: {flexGrow: 0, flexShrink: 0, marginBottom: -spacing.sm, marginTop: 10, zIndex: 1},
  stripContent: {
    backgroundColor: colors.page,
    flexGrow: 1,
    paddingHorizontal: spacing.lg,
  },
  group: {columnGap: spacing.sm, flexDirection: 'row'},
  wrapping: {columnGap: 6, flexWrap: 'wrap', marginVertical: -spacing.xs},
  target: {justifyContent: 'center', maxWidth: MAX_CHIP_WIDTH, minHeight: sizes.touchTarget},
  chip: {
    alignItems: 'center',
    backgroundColor: colors.card,
    borderColor: colors.border,
    borderRadius: radii.pill,
    borderWidth: 1,
    minWidth: sizes.touchTarget,
    paddingHorizontal: spacing.md,
    paddingVertical: spacing.sm,
  },
  selected: {backgroundColor: colors.primary, borderColor: colors.primary},
});

export default ChipGroup;
