import {fireEvent, render, screen} from '@testing-library/react-native';
import {Text} from 'react-native';
import {memoizePressable} from './memoizePressable';

const renderWithReplacedHandler = handlePress => {
  const renderLink = jest.fn(({onPress}) => <Text onPress={onPress}>Open</Text>);
  const Link = memoizePressable(renderLink);
  render(<Link onPress={() => {}} />);
  screen.rerender(<Link onPress={handlePress} />);
  return renderLink;
};

test('a new onPress does not render the component again', () => {
  const renderLink = renderWithReplacedHandler(() => {});

  expect(renderLink).toHaveBeenCalledTimes(1);
});

test('a press calls the latest onPress', () => {
  const handlePress = jest.fn();
  renderWithReplacedHandler(handlePress);

  fireEvent.press(screen.getByText('Open'));

  expect(handlePress).toHaveBeenCalledTimes(1);
});
