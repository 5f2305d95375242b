import {createOfflineDevice} from '../../../dev/testing/offlineDevice';
import {selectMachineQueues, selectStartWarning} from './shopFloor';

const buildOrder = (id, operation, status = 'released') => ({
  id,
  status,
  item_name: 'Shaft',
  planned_end: '2027-01-10',
  operations: [{process: 'Turning', machine_id: 'lathe', status: 'pending', ...operation}],
});

const buildState = (...orders) =>
  createOfflineDevice({machines: [{id: 'lathe', name: 'Lathe'}], work_orders: orders}).state;

const listOrderIds = jobs => jobs.map(job => job.order.id);

test('a queue holds running, paused, scheduled and unscheduled jobs in that order', () => {
  const state = buildState(
    buildOrder('unscheduled'),
    buildOrder('later', {scheduled_start: '2027-01-09T04:00:00Z'}),
    buildOrder('earlier', {scheduled_start: '2027-01-08T04:00:00Z'}),
    buildOrder('paused', {status: 'paused'}),
    buildOrder('running', {status: 'running'}),
  );

  const [queue] = selectMachineQueues(state);

  expect(listOrderIds(queue.currentJobs)).toEqual(['running']);
  expect(listOrderIds(queue.nextJobs)).toEqual(['paused', 'earlier', 'later', 'unscheduled']);
});

test('unreleased, finished and subcontracted work is in no queue', () => {
  const state = buildState(
    buildOrder('unreleased', {}, 'planned'),
    buildOrder('finished', {status: 'finished'}),
    buildOrder('subcontracted', {is_subcontracted: true, machine_id: null}),
  );

  expect(selectMachineQueues(state)).toMatchObject([
    {name: 'Lathe', currentJobs: [], nextJobs: []},
  ]);
});

test('starting on a busy machine names the running job', () => {
  const state = buildState(buildOrder('running', {status: 'running'}));

  expect(selectStartWarning(state, 'lathe')).toBe(
    'This machine is already running Turning of Shaft.',
  );
});
