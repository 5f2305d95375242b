import {measureGoal} from './performance';

test.each([
  ['manual', {}, {text: '3', fraction: 0.75, isMet: false}],
  ['good_qty', {good_qty: '9.000'}, {text: '9', fraction: 1, isMet: true}],
  ['late_count', {late_count: '0'}, {text: '0', fraction: 0, isMet: true}],
  ['rejection_pct', {rejection_pct: '4.50'}, {text: '4.5%', fraction: 1, isMet: false}],
  ['rejection_pct', {rejection_pct: null}, undefined],
])('measureGoal compares %s of %j with a target of 4', (metric, figures, expected) => {
  expect(measureGoal({metric, target: '4', progress: '3'}, figures)).toEqual(expected);
});
