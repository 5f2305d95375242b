import DateTimePicker from '@react-native-community/datetimepicker';
import {render} from '@testing-library/react-native';
import {datePicker} from './datePicker';

jest.mock('@react-native-community/datetimepicker', () => jest.fn(() => null));

test('the picker reports the chosen date without its event', () => {
  const onSelect = jest.fn();
  const chosenDate = new Date(2027, 0, 8);
  render(<datePicker.Picker mode="date" value={new Date(2027, 0, 1)} onSelect={onSelect} />);

  DateTimePicker.mock.lastCall[0].onValueChange({nativeEvent: {}}, chosenDate);

  expect(onSelect).toHaveBeenCalledWith(chosenDate);
});

test('a new render keeps the handlers that Android reopens its dialog on', () => {
  const value = new Date(2027, 0, 1);
  const buildPicker = () => (
    <datePicker.Picker mode="date" value={value} onSelect={jest.fn()} onDismiss={jest.fn()} />
  );
  const {rerender} = render(buildPicker());
  const [firstProps] = DateTimePicker.mock.lastCall;

  rerender(buildPicker());

  expect(DateTimePicker.mock.lastCall[0]).toEqual(firstProps);
});
