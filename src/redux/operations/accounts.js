import {buildRequest} from '../../services/api/requests';
import {insertRecord, updateRecord} from '../../services/sync/optimisticChanges';
import {formatDate} from '../../utils/dates';

/** @typedef {import('../../services/api/schema').components['schemas']} Schemas */

/** @param {Schemas['AccountCreate']} body */
export const createAccount = body => ({
  request: buildRequest('POST', '/accounts', {body}),
  summary: {title: 'New account', detail: body.name, icon: 'bank-outline'},
  optimistic_changes: [insertRecord('accounts', {...body, code: body.id, archived: false})],
});

/** @param {Schemas['AccountUpdate']} body */
export const updateAccount = (account, body) => ({
  request: buildRequest('PATCH', '/accounts/{account_id}', {
    params: {account_id: account.id},
    body,
  }),
  summary: {title: 'Account changed', detail: account.name, icon: 'bank-outline'},
  optimistic_changes: [updateRecord('accounts', account.id, body)],
});

/** A null `lockDate` unlocks every period. */
export const setLockDate = (company, lockDate) => ({
  request: buildRequest('PUT', '/lock-date', {body: {lock_date: lockDate}}),
  summary: {
    title: lockDate ? 'Books locked' : 'Books unlocked',
    detail: lockDate ? `Up to ${formatDate(lockDate)}` : 'Every date is open',
    icon: 'lock-outline',
  },
  optimistic_changes: [updateRecord('companies', company.id, {lock_date: lockDate})],
});
