import {renderHook} from '@testing-library/react-native';
import {useSelector} from 'react-redux';
import {updateRecord} from '../services/sync/optimisticChanges';
import {useSyncBadge} from './useSyncBadge';

jest.mock('react-redux', () => ({...jest.requireActual('react-redux'), useSelector: jest.fn()}));

const buildOperation = (state, recordId = 'lathe') => ({
  client_op_id: `${state}-${recordId}`,
  state,
  depends_on: [],
  optimistic_changes: [updateRecord('machines', recordId, {name: 'Lathe 2'})],
});

test.each([
  ['a queued operation', [buildOperation('queued')], 'Waiting to sync'],
  ['a failed operation', [buildOperation('failed')], 'Did not sync'],
  ['both', [buildOperation('queued'), buildOperation('failed')], 'Did not sync'],
  ['no operation of its own', [buildOperation('failed', 'press')], undefined],
])('returns the badge of a record with %s', (_, pendingOps, expectedLabel) => {
  useSelector.mockImplementation(selector => selector({pendingOps}));

  const {result} = renderHook(() => useSyncBadge('lathe'));

  expect(result.current?.label).toBe(expectedLabel);
});
