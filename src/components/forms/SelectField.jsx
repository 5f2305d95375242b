import {Picker} from '@react-native-picker/picker';
import {useState} from 'react';
import {Platform, StyleSheet, View} from 'react-native';
import Button from '../Button';
import Sheet from '../Sheet';
import ChosenValueFrame from './ChosenValueFrame';
import {useField} from './useField';

/** The platform's own picker, for a short list of `{value, label}` with string values. */
const SelectField = ({
  name,
  label,
  options,
  hint,
  placeholder = 'Choose',
  isRequired,
  validate,
  onChange,
}) => {
  const field = useField({name, isRequired, validate, requiredMessage: 'Choose one.'});
  const [isSheetOpen, setIsSheetOpen] = useState(false);
  const selectedOption = options.find(option => option.value === field.value);
  const frameProps = {label, hint, placeholder, error: field.error, text: selectedOption?.label};

  const handleChange = value => {
    field.onChange(value);
    onChange?.(value);
  };

  const renderPicker = style => (
    <Picker
      accessibilityLabel={label}
      prompt={label}
      selectedValue={selectedOption?.value ?? ''}
      onValueChange={handleChange}
      style={style}>
      {!selectedOption && <Picker.Item label={placeholder} value="" />}
      {options.map(option => (
        <Picker.Item key={option.value} label={option.label} value={option.value} />
      ))}
    </Picker>
  );

  // The iOS picker is a tall wheel, so it opens in a sheet. Android's opens a dialog when touched.
  if (Platform.OS !== 'ios') {
    return (
      <ChosenValueFrame
        {...frameProps}
        overlay={
          <View style={[StyleSheet.absoluteFill, styles.invisible]}>
            {renderPicker(styles.picker)}
          </View>
        }
      />
    );
  }
  const handleClose = () => setIsSheetOpen(false);
  return (
    <>
      <ChosenValueFrame {...frameProps} onPress={() => setIsSheetOpen(true)} />
      {isSheetOpen && (
        <Sheet
          title={label}
          onClose={handleClose}
          footer={<Button label="Done" onPress={handleClose} />}>
          {renderPicker()}
        </Sheet>
      )}
    </>
  );
};

const styles = StyleSheet.create({
  invisible: {opacity: 0},
  picker: {height: '100%', width: '100%'},
});

export default SelectField;
