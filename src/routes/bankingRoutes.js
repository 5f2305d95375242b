import {selectUnmatchedTxnCount} from '../redux/selectors/banking';

const RECONCILE = ['bank.reconcile'];

export default {
  screens: [
    {
      name: 'BankAccountList',
      getComponent: () => require('../screens/main/banking/BankAccountListScreen').default,
      permissions: RECONCILE,
    },
    {
      name: 'BankReconciliation',
      getComponent: () => require('../screens/main/banking/ReconciliationScreen').default,
      permissions: RECONCILE,
    },
    {
      name: 'BankTxnDetail',
      getComponent: () => require('../screens/main/banking/BankTxnDetailScreen').default,
      permissions: RECONCILE,
    },
    {
      name: 'BankStatementImport',
      getComponent: () => require('../screens/main/banking/StatementImportScreen').default,
      permissions: RECONCILE,
    },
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
