import {createSelector} from '@reduxjs/toolkit';
import {isReversed} from '../../utils/accounts';
import {groupRecords} from '../../utils/collections';
import {ZERO, sumDecimals, toDecimal} from '../../utils/decimal';
import {createVoucherSelectors} from './vouchers';

const journals = createVoucherSelectors('journals');

export const selectJournal = journals.selectById;
export const selectJournals = journals.selectNewestFirst;

const selectOpeningBalances = createSelector([selectJournals], allJournals => {
  const lines = allJournals
    .filter(journal => journal.kind === 'opening_balance' && !isReversed(journal))
    .flatMap(journal => journal.lines);
  return new Map(
    [...groupRecords(lines, line => line.party_id ?? line.account)].map(([key, keyLines]) => [
      key,
      sumDecimals(keyLines.map(line => toDecimal(line.debit).minus(line.credit))),
    ]),
  );
});

/** Selects debit minus credit. `key` is a party's id or an account's code. */
export const selectOpeningBalance = (state, key) => selectOpeningBalances(state).get(key) ?? ZERO;
