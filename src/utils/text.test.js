import {preventBreaksInDetails, splitDetails} from './text';

test('splitDetails keeps each separator with the part before it', () => {
  expect(splitDetails('JC/26-27/0003 · due 9 Jan')).toEqual(['JC/26-27/0003\u00a0· ', 'due 9 Jan']);
});

test('preventBreaksInDetails joins the words of a short part only', () => {
  expect(preventBreaksInDetails('Pending # · Rajkot plant · Kaveri Farm Machines Limited')).toBe(
    'Pending # · Rajkot\u00a0plant · Kaveri Farm Machines Limited',
  );
});
