import {createSelector} from '@reduxjs/toolkit';
import {filterByBranch, groupRecords, sortDescending, sortRecords} from '../../utils/collections';
import {isOrderActive, isOrderInProduction} from '../../utils/workOrders';
import {selectBranchFilter} from './company';
import {selectMachine, selectMachines, selectOpenBreakdownsByMachineId} from './machines';
import {selectParty} from './parties';
import {createRecordSelectors} from './records';
import {selectOpenWorkOrders} from './workOrders';

const timeLogs = createRecordSelectors('operation_time_logs');
const counts = createRecordSelectors('operation_counts');

const QUEUE_STATUSES = ['running', 'paused', 'pending'];
const NO_MACHINE = {id: 'none', name: 'No machine'};

const isQueued = ({order, operation}) =>
  !operation.is_subcontracted &&
  operation.status !== 'finished' &&
  (operation.status === 'pending' ? isOrderInProduction(order) : isOrderActive(order));

// Unscheduled jobs follow the scheduled ones, and keep their order of deadline.
const getQueueKey = ({operation}) =>
  `${QUEUE_STATUSES.indexOf(operation.status)} ${operation.scheduled_start ?? 'unscheduled'}`;

/**
 * Selects `{id, name, currentJobs, nextJobs}` for each machine, those with work first. A job is
 * `{order, operation}`. The current jobs are the running ones, or else the head of the queue.
 */
export const selectMachineQueues = createSelector(
  [selectMachines, selectOpenWorkOrders, selectBranchFilter],
  (machines, orders, branch) => {
    const machineIds = new Set(machines.map(machine => machine.id));
    const allJobs = orders.flatMap(order =>
      order.operations.map(operation => ({order, operation})),
    );
    const jobsByMachineId = groupRecords(
      sortRecords(allJobs.filter(isQueued), getQueueKey),
      ({operation}) =>
        machineIds.has(operation.machine_id) ? operation.machine_id : NO_MACHINE.id,
    );
    const busyMachines = [...machines, NO_MACHINE].filter(({id}) => jobsByMachineId.has(id));
    const idleMachines = filterByBranch(machines, branch).filter(
      ({id, archived}) => !jobsByMachineId.has(id) && !archived,
    );
    return [...busyMachines, ...idleMachines].map(({id, name}) => {
      const jobs = jobsByMachineId.get(id) ?? [];
      const currentCount = jobs.filter(job => job.operation.status === 'running').length || 1;
      return {
        id,
        name,
        currentJobs: jobs.slice(0, currentCount),
        nextJobs: jobs.slice(currentCount),
      };
    });
  },
);

/** Selects an operation's time logs and counts together, newest first. */
export const selectOperationEntries = createSelector(
  [timeLogs.selectAll, counts.selectAll, (_, operationId) => operationId],
  (allTimeLogs, allCounts, operationId) =>
    sortDescending(
      [...allTimeLogs, ...allCounts].filter(entry => entry.operation_id === operationId),
      entry => Date.parse(entry.at ?? entry.ended_at),
    ),
);

/** Selects the name of an operation's machine or subcontractor. */
export const selectWorkplaceName = (state, operation) =>
  operation.is_subcontracted
    ? (selectParty(state, operation.subcontractor_id)?.name ?? 'Subcontracted')
    : selectMachine(state, operation.machine_id)?.name;

/** Selects why a job should not start on the machine now, or undefined. */
export const selectStartWarning = (state, machineId) => {
  if (selectOpenBreakdownsByMachineId(state).has(machineId)) {
    return 'This machine is marked as broken down.';
  }
  const job = selectMachineQueues(state).find(queue => queue.id === machineId)?.currentJobs[0];
  return job?.operation.status === 'running'
    ? `This machine is already running ${job.operation.process} of ${job.order.item_name}.`
    : undefined;
};
