import {buildRequest} from '../../services/api/requests';
import {insertRecord, updateRecord} from '../../services/sync/optimisticChanges';
import {calculateCompletionChanges, countMinutesBetween} from '../../utils/maintenance';

/** @typedef {import('../../services/api/schema').components['schemas']} Schemas */

/** @param {Schemas['MachineCreate']} body */
export const createMachine = (body, location) => ({
  request: buildRequest('POST', '/machines', {body}),
  summary: {title: 'New machine', detail: body.name, icon: 'engine-outline'},
  optimistic_changes: [
    insertRecord('machines', {...body, branch_id: location.branch_id, archived: false}),
  ],
});

/** @param {Schemas['MachineUpdate']} body */
export const updateMachine = (machine, body) => ({
  request: buildRequest('PATCH', '/machines/{machine_id}', {
    params: {machine_id: machine.id},
    body,
  }),
  summary: {title: 'Machine changed', detail: machine.name, icon: 'engine-outline'},
  optimistic_changes: [updateRecord('machines', machine.id, body)],
});

/** @param {Schemas['MaintenanceTaskCreate']} body */
export const createMaintenanceTask = (body, machine) => ({
  request: buildRequest('POST', '/maintenance-tasks', {body}),
  summary: {title: `New task: ${body.title}`, detail: machine.name, icon: 'wrench-outline'},
  optimistic_changes: [
    insertRecord('maintenance_tasks', {
      ...body,
      branch_id: machine.branch_id,
      last_done: null,
      archived: false,
    }),
  ],
});

/** @param {Schemas['MaintenanceTaskUpdate']} body */
export const updateMaintenanceTask = (task, body) => ({
  request: buildRequest('PATCH', '/maintenance-tasks/{task_id}', {
    params: {task_id: task.id},
    body,
  }),
  summary: {title: 'Maintenance task changed', detail: task.title, icon: 'wrench-outline'},
  optimistic_changes: [updateRecord('maintenance_tasks', task.id, body)],
});

/** @param {Schemas['MaintenanceCompletion']} body */
export const completeMaintenanceTask = (task, body) => ({
  request: buildRequest('POST', '/maintenance-tasks/{task_id}/complete', {
    params: {task_id: task.id},
    body,
  }),
  summary: {title: 'Maintenance done', detail: task.title, icon: 'wrench-check-outline'},
  optimistic_changes: [
    insertRecord('maintenance_logs', {
      ...body,
      task_id: task.id,
      machine_id: task.machine_id,
      branch_id: task.branch_id,
      title: task.title,
      due_date: task.next_due,
    }),
    updateRecord('maintenance_tasks', task.id, calculateCompletionChanges(task, body.date)),
  ],
});

/** @param {Schemas['BreakdownCreate']} body */
export const reportBreakdown = (machine, body) => ({
  request: buildRequest('POST', '/breakdowns', {body}),
  summary: {title: 'Breakdown reported', detail: machine.name, icon: 'engine-off-outline'},
  optimistic_changes: [
    insertRecord('breakdowns', {
      ...body,
      branch_id: machine.branch_id,
      ended_at: null,
      downtime_minutes: null,
      repair_notes: '',
    }),
  ],
});

/** @param {Schemas['BreakdownResolution']} body */
export const resolveBreakdown = (breakdown, machine, body) => ({
  request: buildRequest('POST', '/breakdowns/{breakdown_id}/resolve', {
    params: {breakdown_id: breakdown.id},
    body,
  }),
  summary: {title: 'Machine repaired', detail: machine.name, icon: 'wrench-check-outline'},
  optimistic_changes: [
    updateRecord('breakdowns', breakdown.id, {
      ...body,
      downtime_minutes: countMinutesBetween(breakdown.started_at, body.ended_at),
    }),
  ],
});
