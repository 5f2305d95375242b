import DateTimePicker from '@react-native-community/datetimepicker';
import {useEffect, useRef, useState} from 'react';
import {Platform} from 'react-native';

const IOS_DISPLAYS = {date: 'inline', time: 'spinner'};

/** `value` and the argument of `onSelect` are Dates in the device's own zone. */
const Picker = ({mode, value, onSelect, onDismiss}) => {
  const callbacksRef = useRef(null);
  useEffect(() => {
    callbacksRef.current = {onSelect, onDismiss};
  });
  // Android resets the open dialog to `value` whenever a handler's identity changes.
  const [handlers] = useState({
    onValueChange: (_, selectedDate) => callbacksRef.current.onSelect(selectedDate),
    onDismiss: () => callbacksRef.current.onDismiss?.(),
  });

  return (
    <DateTimePicker
      mode={mode}
      value={value}
      display={Platform.OS === 'ios' ? IOS_DISPLAYS[mode] : 'default'}
      themeVariant="light"
      {...handlers}
    />
  );
};

/** On Android the picker is a dialog of its own. Elsewhere the caller shows it in a sheet. */
export const datePicker = {isDialog: Platform.OS === 'android', Picker};
