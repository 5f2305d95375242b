import {createSelector} from '@reduxjs/toolkit';
import {filterByBranch, sortRecords} from '../../utils/collections';
import {sumDecimals, sumMoney} from '../../utils/decimal';
import {sumOutstandingAmounts} from '../../utils/documents';
import {convertDocument, convertOpenItem, isDebt, isSettleable} from '../../utils/openAmounts';
import {selectBranchFilter} from './company';
import {selectDocument, selectOpenDocuments} from './documents';
import {selectPartyBalanceRows} from './parties';
import {createRecordSelectors} from './records';

const openItems = createRecordSelectors('open_items');

const selectId = (_, id) => id;

const selectUnsettledItems = createSelector([openItems.selectAll], items =>
  items.filter(item => Number(item.open_amount) !== 0),
);

export const selectVoucherOpenItems = createSelector(
  [openItems.selectAll, selectId],
  (items, voucherId) => items.filter(item => item.ref_id === voucherId),
);

/** Selects a document or an open item as an open amount, even when it is fully settled. */
export const selectOpenAmount = createSelector(
  [selectDocument, openItems.selectById],
  (document, openItem) => {
    if (document) {
      return isSettleable(document) ? convertDocument(document) : undefined;
    }
    return openItem && convertOpenItem(openItem);
  },
);

const listOutstanding = (documents, items) =>
  [...documents.filter(isSettleable).map(convertDocument), ...items.map(convertOpenItem)].filter(
    ({outstanding}) => outstanding.gt(0),
  );

/** Selects everything that is outstanding with one party, oldest first. */
export const selectPartyOpenAmounts = createSelector(
  [selectOpenDocuments, selectUnsettledItems, selectId],
  (documents, items, partyId) => {
    const isOfParty = record => record.party_id === partyId;
    return sortRecords(
      listOutstanding(documents.filter(isOfParty), items.filter(isOfParty)),
      ({date, id}) => date + id,
    );
  },
);

/** Selects `{total, overdue}` under `receivable` and `payable`, for the branch chosen on Home. */
export const selectOutstandingTotals = createSelector(
  [
    selectOpenDocuments,
    selectUnsettledItems,
    selectPartyBalanceRows,
    selectBranchFilter,
    (_, today) => today,
  ],
  (documents, items, balanceRows, branch, today) => {
    const listPastDue = records =>
      filterByBranch(records, branch).filter(record => record.due_date < today);
    const pastDueDocuments = listPastDue(documents).filter(isSettleable);
    const pastDueItems = listPastDue(items).map(convertOpenItem).filter(isDebt);
    const sumAccount = (account, kind) => ({
      total: sumMoney(filterByBranch(balanceRows, branch).map(row => row[account])),
      overdue: sumDecimals([
        sumOutstandingAmounts(pastDueDocuments.filter(document => document.kind === kind)),
        ...pastDueItems.filter(item => item.account === account).map(item => item.outstanding),
      ]),
    });
    return {
      receivable: sumAccount('receivable', 'INVOICE'),
      payable: sumAccount('payable', 'PURCHASE_BILL'),
    };
  },
);

/** Selects the ids of the advances, unpaid expenses and unsettled journal lines. */
export const selectUnsettledItemIds = createSelector(
  [selectUnsettledItems],
  items => new Set(items.map(item => item.id)),
);
