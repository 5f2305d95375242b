import {adjustRecord, deleteRecord, updateRecord} from '../../services/sync/optimisticChanges';
import {LazyRecordMap} from '../LazyRecordMap';
import {createRecordSelectors} from './records';

const BALANCES = [
  {id: 'a', item_id: 'bolt', qty: '1'},
  {id: 'b', item_id: 'bolt', qty: '2'},
  {id: 'c', item_id: 'nut', qty: '3'},
];

const selectBalanceLookup = createRecordSelectors('balances').createGroupSelector('item_id');

const buildLookup = (...changes) =>
  selectBalanceLookup({
    entities: {balances: new LazyRecordMap(BALANCES)},
    pendingOps: [{client_op_id: 'op', depends_on: [], optimistic_changes: changes}],
  });

test('a group shows its pending changes, in its confirmed order', () => {
  const getGroup = buildLookup(
    adjustRecord('balances', {id: 'a'}, {qty: '4'}),
    deleteRecord('balances', 'c'),
  );

  expect(getGroup('bolt').map(balance => balance.qty)).toEqual(['5', '2']);
  expect(getGroup('nut')).toEqual([]);
});

test('a change without the grouping field reaches a record that is itself pending', () => {
  const getGroup = buildLookup(
    adjustRecord('balances', {id: 'd', item_id: 'pin'}, {qty: '4'}),
    updateRecord('balances', 'd', {needs_recount: false}),
  );

  expect(getGroup('pin')).toEqual([{id: 'd', item_id: 'pin', qty: '4', needs_recount: false}]);
});
