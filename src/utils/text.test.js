import {preventDateWrapping} from './text';

test('only the spaces inside a date or a time become no-break spaces', () => {
  expect(preventDateWrapping('2 Bearings · 8 Jan 2027, 8:54 am')).toBe(
    '2 Bearings · 8\u00A0Jan\u00A02027, 8:54\u00A0am',
  );
});
