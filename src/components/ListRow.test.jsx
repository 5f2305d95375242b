import {render, screen} from '@testing-library/react-native';
import ListRow from './ListRow';
import Touchable from './Touchable';

jest.mock('./Touchable', () => jest.fn(({children}) => children));

test('an equal badge does not render the row again', () => {
  render(<ListRow title="Lathe" badge={{label: 'Running'}} />);
  Touchable.mockClear();

  screen.rerender(<ListRow title="Lathe" badge={{label: 'Running'}} />);

  expect(Touchable).not.toHaveBeenCalled();
});

test('a changed badge is shown', () => {
  render(<ListRow title="Lathe" badge={{label: 'Running'}} />);

  screen.rerender(<ListRow title="Lathe" badge={{label: 'Down'}} />);

  expect(screen.getByText('Down')).toBeOnTheScreen();
});
