import {act, render, screen} from '@testing-library/react-native';
import {Text} from 'react-native';
import VirtualList from './VirtualList';

// FlashList updates its state a frame after it mounts.
jest.useFakeTimers();

const buildRecords = recordCount =>
  Array.from({length: recordCount}, (_, index) => ({id: `${index}`, name: `Item ${index}`}));

const renderRow = record => <Text>{record.name}</Text>;

test('a layout event that arrives after the list has shrunk does not throw', () => {
  const records = buildRecords(3);
  render(<VirtualList records={records} renderRow={renderRow} />);
  const lastCell = screen.root.find(({type, props}) => type === 'View' && props.index === 2);
  const {onLayout} = lastCell.props;
  screen.rerender(<VirtualList records={records.slice(2)} renderRow={renderRow} />);

  act(() => onLayout({nativeEvent: {layout: {width: 100, height: 100}}}));

  expect(screen.getByText('Item 2')).toBeOnTheScreen();
});

test('a new renderRow renders the same records again', () => {
  const records = buildRecords(1);
  render(<VirtualList records={records} renderRow={renderRow} />);

  screen.rerender(<VirtualList records={records} renderRow={() => <Text>Selected</Text>} />);

  expect(screen.getByText('Selected')).toBeOnTheScreen();
});

test('the footer is absent while later records are not in the list', () => {
  render(
    <VirtualList records={buildRecords(5000)} renderRow={renderRow} footer={<Text>End</Text>} />,
  );

  expect(screen.queryByText('End')).not.toBeOnTheScreen();
});
