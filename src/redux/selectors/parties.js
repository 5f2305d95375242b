import {createSelector, weakMapMemoize} from '@reduxjs/toolkit';
import {sortByName} from '../../utils/collections';
import {sumDecimals} from '../../utils/decimal';
import {createRecordSelectors} from './records';

const parties = createRecordSelectors('parties');
const balances = createRecordSelectors('party_balances');

export const selectParty = parties.selectById;

export const selectPartiesById = parties.selectMap;

export const selectAllParties = createSelector([parties.selectAll], sortByName);

export const selectActiveParties = createSelector([selectAllParties], allParties =>
  allParties.filter(party => !party.archived),
);

/** Selects one row per party and branch: `{party_id, branch_id, receivable, payable}`. */
export const selectPartyBalanceRows = balances.selectAll;

const selectBalanceRowLookup = balances.createGroupSelector('party_id');

// Memoized on the rows, so one posting repeats the arithmetic of one party.
const sumBalanceRows = weakMapMemoize((...rows) => {
  const receivable = sumDecimals(rows.map(row => row.receivable));
  const payable = sumDecimals(rows.map(row => row.payable));
  return {receivable, payable, net: receivable.minus(payable)};
});

/** Selects `{receivable, payable, net}`. A positive `net` is owed to the company. */
export const selectPartyBalance = (state, partyId) =>
  sumBalanceRows(...selectBalanceRowLookup(state)(partyId));
