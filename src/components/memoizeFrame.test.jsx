import {render, screen} from '@testing-library/react-native';
import {Text, View} from 'react-native';
import {memoizeFrame} from './memoizeFrame';

const renderWithReplacedChildren = nextChildren => {
  const renderFrame = jest.fn(({children}) => <View>{children ?? <Text>Empty</Text>}</View>);
  const Frame = memoizeFrame(renderFrame);
  render(
    <Frame>
      <Text>First</Text>
    </Frame>,
  );
  screen.rerender(<Frame>{nextChildren}</Frame>);
  return renderFrame;
};

test('new children do not render the frame again', () => {
  const renderFrame = renderWithReplacedChildren(<Text>Second</Text>);

  expect(renderFrame).toHaveBeenCalledTimes(1);
});

test('new children are shown', () => {
  renderWithReplacedChildren(<Text>Second</Text>);

  expect(screen.getByText('Second')).toBeOnTheScreen();
});

test('the frame renders again when a slot becomes empty', () => {
  renderWithReplacedChildren(null);

  expect(screen.getByText('Empty')).toBeOnTheScreen();
});
