import {splitDetails} from './text';

test('splitDetails keeps each separator with the part before it', () => {
  expect(splitDetails('JC/26-27/0003 · due 9 Jan')).toEqual(['JC/26-27/0003 · ', 'due 9 Jan']);
});
