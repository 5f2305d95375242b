import {createSelector} from '@reduxjs/toolkit';
import {sortDescending, sortRecords} from '../../utils/collections';
import {selectAccounts} from './accounts';
import {createRecordSelectors} from './records';

const txns = createRecordSelectors('bank_txns');
const imports = createRecordSelectors('bank_imports');

export const selectBankTxn = txns.selectById;

export const selectBankAccounts = createSelector([selectAccounts], accounts =>
  accounts.filter(account => account.group === 'bank'),
);

/** Selects the cached statement rows of the account with `accountCode`, in statement order. */
export const selectAccountTxns = createSelector(
  [txns.selectAll, (_, accountCode) => accountCode],
  (allTxns, accountCode) => {
    const accountTxns = allTxns.filter(txn => txn.account === accountCode);
    return sortRecords(
      sortRecords(accountTxns, txn => txn.sequence),
      txn => txn.date,
    );
  },
);

export const selectUnmatchedTxnCount = createSelector(
  [txns.selectAll],
  allTxns => allTxns.filter(txn => !txn.is_matched).length,
);

/** Newest first. */
export const selectBankImports = createSelector([imports.selectAll], allImports =>
  sortDescending(allImports, bankImport => bankImport.imported_at),
);

export const selectBankColumnMappings = createSelector([selectBankImports], allImports =>
  allImports.map(bankImport => bankImport.column_mapping).filter(Boolean),
);
