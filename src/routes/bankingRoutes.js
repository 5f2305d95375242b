import {selectUnmatchedTxnCount} from '../redux/selectors/banking';
import BankAccountListScreen from '../screens/main/banking/BankAccountListScreen';
import BankTxnDetailScreen from '../screens/main/banking/BankTxnDetailScreen';
import ReconciliationScreen from '../screens/main/banking/ReconciliationScreen';
import StatementImportScreen from '../screens/main/banking/StatementImportScreen';

const RECONCILE = ['bank.reconcile'];

export default {
  screens: [
    {name: 'BankAccountList', component: BankAccountListScreen, permissions: RECONCILE},
    {name: 'BankReconciliation', component: ReconciliationScreen, permissions: RECONCILE},
    {name: 'BankTxnDetail', component: BankTxnDetailScreen, permissions: RECONCILE},
    {name: 'BankStatementImport', component: StatementImportScreen, permissions: RECONCILE},
  ],
  menus: {
    accountRows: [
      {
        label: 'Bank reconciliation',
        description: 'Import a statement and match it',
        icon: 'bank-check',
        screen: 'BankAccountList',
        selectCount: selectUnmatchedTxnCount,
        permissions: RECONCILE,
        order: 30,
      },
    ],
    recordLinks: [
      {
        refType: 'bank_txn',
        entity: 'bank_txns',
        screen: 'BankTxnDetail',
        idParam: 'txnId',
        permissions: RECONCILE,
      },
    ],
  },
};
