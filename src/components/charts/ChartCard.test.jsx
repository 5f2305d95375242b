import '../../../dev/testing/mockNativeModules';
import {fireEvent, render, screen} from '@testing-library/react-native';
import ChartCard from './ChartCard';

const renderChart = (kind, values) => {
  const points = values.map((value, index) => ({label: `Point ${index}`, values: [value]}));
  render(<ChartCard chart={{kind, title: 'Trend', series: ['Sales'], type: 'money', points}} />);
  const [plot] = screen.UNSAFE_root.findAll(node => node.props.onLayout);
  if (plot) {
    fireEvent(plot, 'layout', {nativeEvent: {layout: {width: 320}}});
  }
};

describe.each(['bar', 'line', 'donut'])('a %s chart', kind => {
  test.each([[[]], [['0.00', '0.00']]])('says that %j has nothing to chart', values => {
    renderChart(kind, values);

    expect(screen.getByText('Nothing to chart for this period.')).toBeOnTheScreen();
  });

  test.each([
    ['one point', ['870.00']],
    ['only negative values', ['-30.00', '-5.00']],
    ['mixed signs in crores', ['-12000000.00', '410000000.00']],
  ])('draws %s with finite coordinates', (_, values) => {
    renderChart(kind, values);

    const shapes = screen.UNSAFE_root.findAll(({props}) => props.d || props.rx || props.cx);
    const coordinates = shapes.map(({props}) => [props.d, props.x, props.y, props.cx, props.cy]);
    expect(shapes).not.toHaveLength(0);
    expect(coordinates.join()).not.toMatch(/NaN|Infinity/);
  });
});

test('a donut abbreviates crores, and counts a negative point in its total', () => {
  renderChart('donut', ['410000000.00', '-12000000.00']);

  expect(screen.getByText(/^₹39\.80? Cr$/)).toBeOnTheScreen();
});

test('a bar chart shows the exact amount of its last point', () => {
  renderChart('bar', ['5.00', '412345678.90']);

  expect(screen.getByText('Sales ₹41,23,45,678.90')).toBeOnTheScreen();
});
