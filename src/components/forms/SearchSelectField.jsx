import {useEffect, useRef} from 'react';
import {StatusBar, StyleSheet, View, useWindowDimensions} from 'react-native';
import {Dropdown} from 'react-native-element-dropdown';
import {colors, radii, sizes, surfaces, typography} from '../../theme';
import ChosenValueFrame from './ChosenValueFrame';
import {useField} from './useField';

/** A searchable dropdown, for some tens of `{value, label}`. Records use a picker sheet. */
const SearchSelectField = ({
  name,
  label,
  options,
  hint,
  placeholder,
  isRequired,
  validate,
  onChange,
}) => {
  const field = useField({name, isRequired, validate, requiredMessage: 'Choose one.'});
  const dropdownRef = useRef(null);
  const isOpenRef = useRef(false);
  const windowWidth = useWindowDimensions().width;

  // `open` measures the field again. The library misses a rotation that moves it without resizing it.
  useEffect(() => {
    if (isOpenRef.current) {
      dropdownRef.current.open();
    }
  }, [windowWidth]);

  const handleChange = option => {
    field.onChange(option.value);
    onChange?.(option.value);
  };

  // The library's own trigger is one line tall and has no role, so it only anchors the list.
  const dropdown = (
    <View style={StyleSheet.absoluteFill}>
      <Dropdown
        ref={dropdownRef}
        accessibilityLabel="Search"
        data={options}
        value={field.value}
        onChange={handleChange}
        onFocus={() => (isOpenRef.current = true)}
        onBlur={() => (isOpenRef.current = false)}
        labelField="label"
        valueField="value"
        search
        searchPlaceholder="Search"
        searchPlaceholderTextColor={colors.placeholder}
        autoScroll={false}
        maxHeight={320}
        activeColor={colors.divider}
        fontFamily={typography.body.fontFamily}
        style={styles.trigger}
        containerStyle={styles.list}
        inputSearchStyle={styles.search}
        itemTextStyle={styles.optionText}
      />
    </View>
  );

  return (
    <ChosenValueFrame
      label={label}
      hint={hint}
      placeholder={placeholder}
      error={field.error}
      text={options.find(option => option.value === field.value)?.label}
      overlay={dropdown}
      onPress={() => dropdownRef.current.open()}
    />
  );
};

const styles = StyleSheet.create({
  trigger: {height: '100%', opacity: 0},
  // The library adds Android's status bar height, which an edge-to-edge window already includes.
  list: {...surfaces.card, minWidth: 170, overflow: 'hidden', bottom: StatusBar.currentHeight},
  search: {
    ...typography.body,
    borderColor: colors.border,
    borderRadius: radii.field,
    color: colors.text,
    height: sizes.touchTarget,
  },
  optionText: {...typography.body, color: colors.text},
});

export default SearchSelectField;
