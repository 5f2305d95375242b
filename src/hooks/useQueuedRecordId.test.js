import {renderHook} from '@testing-library/react-native';
import {useSelector} from 'react-redux';
import {deleteRecord, insertRecord} from '../services/sync/optimisticChanges';
import {useQueuedRecordId} from './useQueuedRecordId';

jest.mock('react-redux', () => ({...jest.requireActual('react-redux'), useSelector: jest.fn()}));

const ENTITIES = {targets: new Map([['january', {id: 'january', user_id: 'asha'}]])};

const buildOperation = (state, change) => ({
  client_op_id: `${state}-${change.id}`,
  state,
  depends_on: [],
  optimistic_changes: [change],
});

const buildInsert = (entity, user_id) =>
  buildOperation('queued', insertRecord(entity, {id: 'february', user_id}));

const buildDeletion = state => buildOperation(state, deleteRecord('targets', 'january'));

test.each([
  ['matches an inserted record by its fields', [buildInsert('targets', 'asha')], 'february'],
  ['matches a deleted record by its cached fields', [buildDeletion('queued')], 'january'],
  [
    'prefers a failed operation',
    [buildInsert('targets', 'asha'), buildDeletion('failed')],
    'january',
  ],
  ['ignores a record that the predicate rejects', [buildInsert('targets', 'ravi')], undefined],
  ['ignores an entity without a predicate', [buildInsert('leads', 'asha')], undefined],
])('%s', (_, pendingOps, expectedId) => {
  useSelector.mockImplementation(selector => selector({entities: ENTITIES, pendingOps}));

  const {result} = renderHook(() =>
    useQueuedRecordId({targets: target => target.user_id === 'asha'}),
  );

  expect(result.current).toBe(expectedId);
});
