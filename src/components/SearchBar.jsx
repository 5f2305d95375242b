import {startTransition, useOptimistic} from 'react';
import {StyleSheet, TextInput, View} from 'react-native';
import {chartColors, colors, radii, sizes, spacing, typography} from '../theme';
import Icon from './Icon';
import IconButton from './IconButton';

/**
 * Sits in a screen's header, or on a light surface with `isOnLight`. It shows a typed character at
 * once, and calls `onChangeText` in a transition, so that the next key interrupts a slow list.
 */
const SearchBar = ({
  value,
  onChangeText,
  placeholder,
  onFilterPress,
  hasActiveFilter,
  isOnLight,
}) => {
  const hintColor = isOnLight ? 'secondaryText' : 'onDarkSecondary';
  const textColor = isOnLight ? 'text' : 'onDark';
  const [text, setText] = useOptimistic(value);

  const handleChangeText = nextText =>
    startTransition(() => {
      setText(nextText);
      onChangeText(nextText);
    });

  return (
    <View style={[styles.bar, isOnLight && styles.light]}>
      <Icon name="magnify" color={colors[hintColor]} />
      <TextInput
        role="searchbox"
        aria-label={`Search: ${placeholder}`}
        value={text}
        onChangeText={handleChangeText}
        placeholder={placeholder}
        placeholderTextColor={colors[hintColor]}
        autoCapitalize="none"
        autoCorrect={false}
        enterKeyHint="search"
        style={[styles.input, {color: colors[textColor]}]}
      />
      {text ? (
        <IconButton
          icon="close"
          label="Clear search"
          color={hintColor}
          onPress={() => handleChangeText('')}
        />
      ) : null}
      {onFilterPress && (
        <IconButton icon="tune-variant" label="Filter" color={textColor} onPress={onFilterPress} />
      )}
      {hasActiveFilter && <View style={styles.filterDot} />}
    </View>
  );
};

const styles = StyleSheet.create({
  bar: {
    alignItems: 'center',
    backgroundColor: colors.onDarkSurface,
    borderRadius: radii.field,
    flexDirection: 'row',
    paddingLeft: spacing.md,
  },
  light: {backgroundColor: colors.page},
  input: {
    ...typography.body,
    flex: 1,
    minHeight: sizes.touchTarget,
    minWidth: 0,
    paddingHorizontal: spacing.md,
  },
  filterDot: {
    backgroundColor: chartColors.green,
    borderRadius: radii.pill,
    height: 9,
    pointerEvents: 'none',
    position: 'absolute',
    right: 8,
    top: 8,
    width: 9,
  },
});

export default SearchBar;
