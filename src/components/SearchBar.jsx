import {StyleSheet, TextInput, View} from 'react-native';
import {chartColors, colors, radii, sizes, spacing, typography} from '../theme';
import Icon from './Icon';
import IconButton from './IconButton';

/** Sits in a screen's header, or on a light surface with `isOnLight`. */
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

  return (
    <View style={[styles.bar, isOnLight && styles.light]}>
      <Icon name="magnify" color={colors[hintColor]} />
      <TextInput
        role="searchbox"
        aria-label={`Search: ${placeholder}`}
        value={value}
        onChangeText={onChangeText}
        placeholder={placeholder}
        placeholderTextColor={colors[hintColor]}
        autoCapitalize="none"
        autoCorrect={false}
        enterKeyHint="search"
        style={[styles.input, {color: colors[textColor]}]}
      />
      {value ? (
        <IconButton
          icon="close"
          label="Clear search"
          color={hintColor}
          onPress={() => onChangeText('')}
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
