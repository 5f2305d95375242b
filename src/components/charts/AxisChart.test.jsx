import {fireEvent, render, screen} from '@testing-library/react-native';
import AxisChart from './AxisChart';

const CHART = {
  kind: 'bar',
  type: 'money',
  series: ['Sales'],
  points: [
    {label: 'Nov', values: ['100']},
    {label: 'Dec', values: ['200']},
    {label: 'Jan', values: ['300']},
  ],
};

const renderPlot = () => {
  render(<AxisChart chart={CHART} />);
  fireEvent(screen.getByRole('slider'), 'layout', {nativeEvent: {layout: {width: 330}}});
  return screen.getByRole('slider');
};

test.each([
  [-20, 'Sales ₹100.00'],
  [180, 'Sales ₹200.00'],
  [400, 'Sales ₹300.00'],
])('a touch at x = %d selects the nearest point', (locationX, expectedText) => {
  const plot = renderPlot();

  fireEvent(plot, 'responderMove', {nativeEvent: {locationX}});

  expect(screen.getByText(expectedText)).toBeVisible();
});

test("a screen reader's decrement action selects the previous point", () => {
  const plot = renderPlot();

  fireEvent(plot, 'accessibilityAction', {nativeEvent: {actionName: 'decrement'}});

  expect(plot).toHaveAccessibilityValue({text: 'Dec: ₹200.00'});
});
