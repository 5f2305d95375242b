import {buildRequest} from '../../services/api/requests';
import {deleteRecord, insertRecord, updateRecord} from '../../services/sync/optimisticChanges';

/** @typedef {import('../../services/api/schema').components['schemas']} Schemas */

const USER_ICON = 'account-outline';
const ROLE_ICON = 'shield-key-outline';

/** @param {Schemas['UserCreate']} body */
export const createUser = body => ({
  request: buildRequest('POST', '/users', {body}),
  summary: {title: 'New user', detail: body.name, icon: USER_ICON},
  optimistic_changes: [insertRecord('users', {...body, active: true, auth_subject: null})],
});

/** @param {Schemas['UserUpdate']} body */
export const updateUser = (user, body) => ({
  request: buildRequest('PATCH', '/users/{user_id}', {params: {user_id: user.id}, body}),
  summary: {title: 'User changed', detail: user.name, icon: USER_ICON},
  optimistic_changes: [updateRecord('users', user.id, body)],
});

export const signOutUser = (user, at) => ({
  request: buildRequest('POST', '/users/{user_id}/sign-out', {params: {user_id: user.id}}),
  summary: {title: 'User signed out', detail: user.name, icon: USER_ICON},
  optimistic_changes: [updateRecord('users', user.id, {signed_out_at: at})],
});

/** @param {Schemas['RoleCreate']} body */
export const createRole = body => ({
  request: buildRequest('POST', '/roles', {body}),
  summary: {title: 'New role', detail: body.name, icon: ROLE_ICON},
  optimistic_changes: [insertRecord('roles', {...body, key: null})],
});

/** @param {Schemas['RoleUpdate']} body */
export const updateRole = (role, body) => ({
  request: buildRequest('PATCH', '/roles/{role_id}', {params: {role_id: role.id}, body}),
  summary: {title: 'Role changed', detail: role.name, icon: ROLE_ICON},
  optimistic_changes: [updateRecord('roles', role.id, body)],
});

export const deleteRole = role => ({
  request: buildRequest('DELETE', '/roles/{role_id}', {params: {role_id: role.id}}),
  summary: {title: 'Role deleted', detail: role.name, icon: ROLE_ICON},
  optimistic_changes: [deleteRecord('roles', role.id)],
});
