import {preventBreaksInCodes, preventBreaksInDetails, splitDetails} from './text';

test('splitDetails keeps each separator with the part before it', () => {
  expect(splitDetails('JC/26-27/0003 · due 9 Jan')).toEqual(['JC/26-27/0003\u00a0· ', 'due 9 Jan']);
});

test('preventBreaksInDetails joins the words of a short part only', () => {
  expect(preventBreaksInDetails('Pending # · Rajkot plant · Kaveri Farm Machines Limited')).toBe(
    'Pending # · Rajkot\u00a0plant · Kaveri Farm Machines Limited',
  );
});

test('preventBreaksInCodes joins the parts of a document number', () => {
  expect(preventBreaksInCodes('for SO/26-27/0003')).toBe('for SO/\u206026-\u206027/\u20600003');
});

test.each(['Sub-assembly', 'NEFT-N0045311145-OM-STEEL'])(
  'preventBreaksInCodes lets %s wrap',
  text => {
    expect(preventBreaksInCodes(text)).toBe(text);
  },
);
