import DateTimePicker from '@react-native-community/datetimepicker';
import {Platform} from 'react-native';

const IOS_DISPLAYS = {date: 'inline', time: 'spinner'};

/** `value` and the argument of `onSelect` are Dates in the device's own zone. */
const Picker = ({mode, value, onSelect, onDismiss}) => (
  <DateTimePicker
    mode={mode}
    value={value}
    display={Platform.OS === 'ios' ? IOS_DISPLAYS[mode] : 'default'}
    themeVariant="light"
    onValueChange={(_, selectedDate) => onSelect(selectedDate)}
    onDismiss={onDismiss}
  />
);

/** On Android the picker is a dialog of its own. Elsewhere the caller shows it in a sheet. */
export const datePicker = {isDialog: Platform.OS === 'android', Picker};
