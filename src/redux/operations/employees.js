import {buildRequest} from '../../services/api/requests';
import {deleteRecord, insertRecord, updateRecord} from '../../services/sync/optimisticChanges';

/** @typedef {import('../../services/api/schema').components['schemas']} Schemas */

const buildSummary = (title, employee) => ({title, detail: employee.name, icon: 'account-outline'});

/** @param {Schemas['EmployeeCreate']} body */
export const createEmployee = body => {
  const {pay, ...employee} = body;
  const revisions = pay ? [{...pay, employee_id: body.id, effective_from: body.doj}] : [];
  return {
    request: buildRequest('POST', '/employees', {body}),
    summary: buildSummary('New employee', body),
    optimistic_changes: [
      insertRecord('employees', {...employee, exit_date: null, exit_reason: null}),
      ...revisions.map(revision => insertRecord('pay_revisions', revision)),
    ],
  };
};

/** @param {Schemas['EmployeeUpdate']} body */
export const updateEmployee = (employee, body) => ({
  request: buildRequest('PATCH', '/employees/{employee_id}', {
    params: {employee_id: employee.id},
    body,
  }),
  summary: buildSummary(body.exit_date ? 'Exit recorded' : 'Employee changed', employee),
  optimistic_changes: [updateRecord('employees', employee.id, body)],
});

export const unmapDeviceUser = employee => ({
  request: buildRequest('POST', '/employees/{employee_id}/unmap-device', {
    params: {employee_id: employee.id},
  }),
  summary: buildSummary('Device ID removed', employee),
  optimistic_changes: [updateRecord('employees', employee.id, {device_user_id: null})],
});

/** @param {Schemas['PayRevisionCreate']} body Replaces the one of `revisions` with its date. */
export const createPayRevision = (employee, body, revisions) => ({
  request: buildRequest('POST', '/pay-revisions', {body}),
  summary: buildSummary('Pay revised', employee),
  optimistic_changes: [
    ...revisions
      .filter(revision => revision.effective_from === body.effective_from)
      .map(revision => deleteRecord('pay_revisions', revision.id)),
    insertRecord('pay_revisions', body),
  ],
});

export const deletePayRevision = (employee, revision) => ({
  request: buildRequest('DELETE', '/pay-revisions/{revision_id}', {
    params: {revision_id: revision.id},
  }),
  summary: buildSummary('Pay revision removed', employee),
  optimistic_changes: [deleteRecord('pay_revisions', revision.id)],
});
