import {createSelector} from '@reduxjs/toolkit';
import {sortDescending, sortRecords} from '../../utils/collections';
import {isInBranch} from '../../utils/stock';
import {selectBranchFilter} from './company';
import {selectMachinesById, selectOpenBreakdownsByMachineId} from './machines';
import {createRecordSelectors} from './records';

const tasks = createRecordSelectors('maintenance_tasks');
const logs = createRecordSelectors('maintenance_logs');

export const selectMaintenanceTask = tasks.selectById;

/** Selects every task, the earliest due first. */
export const selectMaintenanceTasks = createSelector([tasks.selectAll], allTasks =>
  sortRecords(allTasks, task => task.next_due + task.title),
);

/** Selects the newest first. */
export const selectMaintenanceLogs = createSelector([logs.selectAll], allLogs =>
  sortDescending(allLogs, log => log.date + log.id),
);

const joinActiveMachines = (records, machinesById, branch) =>
  records
    .map(record => ({...record, machine: machinesById.get(record.machine_id)}))
    .filter(({machine}) => machine && !machine.archived && isInBranch(machine, branch?.id));

/** Selects the active tasks in the chosen branch, each with its `machine`. */
export const selectScheduledTasks = createSelector(
  [selectMaintenanceTasks, selectMachinesById, selectBranchFilter],
  (allTasks, machinesById, branch) =>
    joinActiveMachines(allTasks, machinesById, branch).filter(task => !task.archived),
);

/** Selects the open breakdowns in the chosen branch, each with its `machine`. */
export const selectCurrentBreakdowns = createSelector(
  [selectOpenBreakdownsByMachineId, selectMachinesById, selectBranchFilter],
  (breakdowns, machinesById, branch) =>
    joinActiveMachines([...breakdowns.values()], machinesById, branch),
);
