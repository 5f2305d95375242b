import dayjs from 'dayjs';
import {useState} from 'react';
import {useAdapters} from '../../hooks/useAdapters';
import {getBusinessDate} from '../../utils/dates';
import Button from '../Button';
import Sheet from '../Sheet';
import ChosenValueFrame from './ChosenValueFrame';
import {useField} from './useField';

const MODES = {
  date: {valueFormat: 'YYYY-MM-DD', displayFormat: 'D MMM YYYY', icon: 'calendar-outline'},
  time: {valueFormat: 'HH:mm', displayFormat: 'h:mm a', icon: 'clock-outline'},
};

// The picker works in the device's zone, so values cross as wall-clock fields, never as instants.
const toPickerValue = (value, mode) =>
  mode === 'date'
    ? dayjs(value || getBusinessDate())
    : dayjs(`${getBusinessDate()} ${value || '09:00'}`);

const DatePickerSheet = ({label, mode, value, onSelect, onDismiss}) => {
  const {Picker} = useAdapters().datePicker;
  const [pickedValue, setPickedValue] = useState(value);
  return (
    <Sheet
      title={label}
      onClose={onDismiss}
      footer={<Button label="Done" onPress={() => onSelect(pickedValue)} />}>
      <Picker mode={mode} value={pickedValue} onSelect={setPickedValue} />
    </Sheet>
  );
};

/** The value is "YYYY-MM-DD", or "HH:mm" with `mode="time"`, and "" when empty. */
const DateField = ({
  name,
  label,
  mode = 'date',
  hint,
  placeholder,
  isRequired,
  validate,
  onChange,
}) => {
  const {isDialog, Picker} = useAdapters().datePicker;
  const field = useField({name, isRequired, validate, requiredMessage: `Choose a ${mode}.`});
  const [isOpen, setIsOpen] = useState(false);
  const {valueFormat, displayFormat, icon} = MODES[mode];
  const pickerValue = toPickerValue(field.value, mode);
  const OpenPicker = isDialog ? Picker : DatePickerSheet;

  const handleChange = value => {
    setIsOpen(false);
    field.onChange(value);
    onChange?.(value);
  };

  return (
    <>
      <ChosenValueFrame
        label={label}
        hint={hint}
        placeholder={placeholder}
        icon={icon}
        error={field.error}
        text={field.value && pickerValue.format(displayFormat)}
        onPress={() => setIsOpen(true)}
        onClear={isRequired ? undefined : () => handleChange('')}
      />
      {isOpen && (
        <OpenPicker
          label={label}
          mode={mode}
          value={pickerValue.toDate()}
          onSelect={date => handleChange(dayjs(date).format(valueFormat))}
          onDismiss={() => setIsOpen(false)}
        />
      )}
    </>
  );
};

export default DateField;
