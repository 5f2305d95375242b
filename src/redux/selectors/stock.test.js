import {BRANCH, ITEM, STORE, createOfflineDevice} from '../../../dev/testing/offlineDevice';
import {generateId} from '../../utils/ids';
import {createStockMove} from '../operations/stock';
import {selectLowStockItems, selectTotalStockValue} from './stock';

const DEPOT = {...BRANCH, id: generateId()};
const DEPOT_STORE = {...STORE, id: generateId(), branch_id: DEPOT.id};
const BEARING = {...ITEM, reorder_level: '5'};
const GREASE = {...BEARING, id: generateId(), name: 'Grease'};

/** The main store has 100 of each item, and the depot has 2 bearings. */
const buildState = branchId => {
  const device = createOfflineDevice({
    items: [BEARING, GREASE],
    branches: [BRANCH, DEPOT],
    locations: [STORE, DEPOT_STORE],
  });
  for (const [item, location, qty] of [
    [BEARING, STORE, '100'],
    [GREASE, STORE, '100'],
    [BEARING, DEPOT_STORE, '2'],
  ]) {
    device.queueOperation(() => createStockMove({item, location, qty, at: '2026-12-01T04:00:00Z'}));
  }
  return {...device.state, session: {...device.state.session, branchId}};
};

test.each([
  ['all branches', undefined, []],
  ['the depot', DEPOT.id, ['Bearing']],
])('low stock is measured against the stock of %s', (_, branchId, expectedNames) => {
  expect(selectLowStockItems(buildState(branchId)).map(item => item.name)).toEqual(expectedNames);
});

test('the stock value follows the chosen branch', () => {
  expect(selectTotalStockValue(buildState(DEPOT.id)).toFixed()).toBe('120');
});
