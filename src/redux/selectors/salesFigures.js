import {createSelector} from '@reduxjs/toolkit';
import {groupRecords} from '../../utils/collections';
import {addDays} from '../../utils/dates';
import {findMinimum, sumDecimals} from '../../utils/decimal';
import {getOutstandingAmount, isOverdue} from '../../utils/documents';
import {selectBranchFilter} from './company';
import {selectOpenDocuments} from './documents';
import {selectPartyBalanceRows} from './parties';
import {createRecordSelectors} from './records';

// These figures follow the branch chosen on Home, and include pending operations.

const dayTotals = createRecordSelectors('sales_day_totals');

const DAYS_PER_WEEK = 7;

const selectToday = (_, today) => today;

const filterByBranch = (records, branch) =>
  branch ? records.filter(record => record.branch_id === branch.id) : records;

/** Selects the sales of each day from a week before `today` up to `today`. */
export const selectDailySales = createSelector(
  [dayTotals.selectAll, selectBranchFilter, selectToday],
  (rows, branch, today) => {
    const rowsByDate = groupRecords(filterByBranch(rows, branch), row => row.date);
    return Array.from({length: DAYS_PER_WEEK + 1}, (_, index) => {
      const dayRows = rowsByDate.get(addDays(today, index - DAYS_PER_WEEK)) ?? [];
      return sumDecimals(dayRows.map(row => row.total));
    });
  },
);

/** Selects `{total, overdue}`. A party's unallocated payments reduce both, as far as it owes. */
export const selectReceivables = createSelector(
  [selectPartyBalanceRows, selectOpenDocuments, selectBranchFilter, selectToday],
  (balanceRows, openDocuments, branch, today) => {
    const groupByPartyId = records =>
      groupRecords(filterByBranch(records, branch), record => record.party_id);
    const overdueInvoicesByPartyId = groupByPartyId(
      openDocuments.filter(document => document.kind === 'INVOICE' && isOverdue(document, today)),
    );
    const debts = [...groupByPartyId(balanceRows)]
      .map(([partyId, rows]) => {
        const total = sumDecimals(rows.map(row => row.receivable));
        const invoices = overdueInvoicesByPartyId.get(partyId) ?? [];
        return {
          total,
          overdue: findMinimum(total, sumDecimals(invoices.map(getOutstandingAmount))),
        };
      })
      .filter(debt => debt.total.gt(0));
    return {
      total: sumDecimals(debts.map(debt => debt.total)),
      overdue: sumDecimals(debts.map(debt => debt.overdue)),
    };
  },
);
