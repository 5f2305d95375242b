import {LazyRecordMap} from './LazyRecordMap';

test('a source that throws does not leave an empty index', () => {
  const recordsById = new LazyRecordMap(() => {
    throw new Error('corrupt shard');
  });
  expect(() => recordsById.get('first')).toThrow('corrupt shard');

  expect(() => recordsById.get('second')).toThrow('corrupt shard');
});
