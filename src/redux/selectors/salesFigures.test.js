import {BRANCH, PARTY, STORE, createOfflineDevice} from '../../../dev/testing/documentState';
import {generateId} from '../../utils/ids';
import {adjustPartyBalance} from '../operations/parties';
import {selectDailySales, selectReceivables} from './salesFigures';

const TODAY = '2027-01-08';

test('daily sales run from the same weekday last week to today', () => {
  const device = createOfflineDevice();
  ['2026-12-31', '2027-01-01', TODAY, TODAY].forEach(date => device.addDocument('INVOICE', {date}));

  expect(selectDailySales(device.state, TODAY).map(Number)).toEqual([1180, 0, 0, 0, 0, 0, 0, 2360]);
});

test('sales and receivables follow the chosen branch', () => {
  const depot = {...BRANCH, id: generateId()};
  const device = createOfflineDevice({
    branches: [BRANCH, depot],
    locations: [STORE, {...STORE, id: generateId(), branch_id: depot.id}],
  });
  [BRANCH, BRANCH, depot].forEach(branch =>
    device.addDocument('INVOICE', {date: TODAY, branch_id: branch.id}),
  );

  const state = {...device.state, session: {branchId: depot.id}};

  expect(
    [selectDailySales(state, TODAY).at(-1), selectReceivables(state, TODAY).total].map(Number),
  ).toEqual([1180, 1180]);
});

test('an unallocated payment caps the overdue amount at what the party owes', () => {
  const device = createOfflineDevice();
  device.addDocument('INVOICE', {date: '2026-11-01'});
  device.queueOperation(() => ({
    optimistic_changes: [adjustPartyBalance(PARTY.id, BRANCH.id, {receivable: '-1000'})],
  }));

  expect(Number(selectReceivables(device.state, TODAY).overdue)).toBe(180);
});
