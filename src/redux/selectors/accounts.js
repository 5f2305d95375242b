import {createSelector} from '@reduxjs/toolkit';
import {MONEY_GROUPS} from '../../utils/accounts';
import {sortByName} from '../../utils/collections';
import {createRecordSelectors} from './records';

const accounts = createRecordSelectors('accounts');

export const selectAccount = accounts.selectById;
export const selectAllAccounts = createSelector([accounts.selectAll], sortByName);

export const selectAccounts = createSelector([selectAllAccounts], allAccounts =>
  allAccounts.filter(account => !account.archived),
);

export const selectMoneyAccounts = createSelector([selectAccounts], activeAccounts =>
  activeAccounts.filter(account => MONEY_GROUPS.includes(account.group)),
);

export const selectAccountsByCode = createSelector(
  [accounts.selectAll],
  allAccounts => new Map(allAccounts.map(account => [account.code, account])),
);

export const selectAccountByCode = (state, code) => selectAccountsByCode(state).get(code);
