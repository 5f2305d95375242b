import {BRANCH, STORE, createOfflineDevice} from '../../../dev/testing/offlineDevice';
import {generateId} from '../../utils/ids';
import {selectOutstandingTotals} from './openAmounts';
import {selectDailySales, selectMonthlySales} from './salesFigures';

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

  expect(selectDailySales(state, TODAY).at(-1).toFixed()).toBe('1180');
  expect(selectOutstandingTotals(state, TODAY).receivable.total.toFixed()).toBe('1180');
});

test('monthly sales cover six months, before GST', () => {
  const device = createOfflineDevice();
  ['2026-07-31', '2026-08-01', '2027-01-01', TODAY].forEach(date =>
    device.addDocument('INVOICE', {date}),
  );

  const amounts = selectMonthlySales(device.state, TODAY).map(({amount}) => Number(amount));

  expect(amounts).toEqual([1000, 0, 0, 0, 0, 2000]);
});
