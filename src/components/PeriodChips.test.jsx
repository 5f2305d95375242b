import '../../dev/testing/mockNativeModules';
import {fireEvent, render, screen} from '@testing-library/react-native';
import PeriodChips from './PeriodChips';

jest.mock('../hooks/usePeriodPresets', () => ({
  usePeriodPresets: () =>
    ['Quarter', 'Month'].map(label => ({label, period: {from: '2027-01-01'}})),
}));

test('of two presets with the same period, the pressed one is selected', () => {
  render(<PeriodChips value={{from: '2027-01-01'}} onChange={() => {}} />);

  fireEvent.press(screen.getByText('Month'));

  expect(screen.getByRole('radio', {checked: true})).toHaveTextContent('Month');
});
