import {renderHook} from '@testing-library/react-native';
import {useFocusedInputReveal} from './useFocusedInputReveal';

const buildElement = bottom => ({getBoundingClientRect: () => ({bottom})});

test.each([
  ['below the visible area is scrolled into view', 460, [[{y: 176}]]],
  ['inside the visible area causes no scroll', 380, []],
])('a focused input %s', (_, inputBottom, expectedCalls) => {
  const props = renderHook(useFocusedInputReveal).result.current;
  const scrollView = {...buildElement(400), scrollTop: 100, scrollTo: jest.fn()};
  props.ref.current = scrollView;
  props.onFocus({target: buildElement(inputBottom), stopPropagation: () => {}});

  props.onLayout();

  expect(scrollView.scrollTo.mock.calls).toEqual(expectedCalls);
});
