import {findDropStage} from './dropTarget';

const AREA = {x: 20, y: 100, width: 500, height: 80};

test.each([
  [20, 100, 'new'],
  [270, 140, 'proposal'],
  [519, 180, 'lost'],
  [19, 140, null],
  [520, 140, null],
  [270, 181, null],
])('the point (%i, %i) drops on %s', (x, y, expected) => {
  expect(findDropStage(AREA, {x, y})).toBe(expected);
});
