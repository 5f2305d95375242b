import PartyLedgerSection from '../screens/main/accounts/PartyLedgerSection';

const VIEW_LEDGER = ['ledger.view'];
const VIEW_ACCOUNTS = ['ledger.view', 'account.manage'];
const VIEW_JOURNALS = ['ledger.view', 'journal.create'];
const CREATE_JOURNAL = ['journal.create'];
const LOCK_BOOKS = ['ledger.lock'];
const OPEN_MENU = [
  ...VIEW_ACCOUNTS,
  ...CREATE_JOURNAL,
  ...LOCK_BOOKS,
  'party.view_balance',
  'payment.view',
  'payment.create',
  'expense.create',
  'tds.view',
  'tds.deposit',
];

const buildStatementTile = (name, label, icon) => ({
  label,
  icon,
  screen: 'Report',
  params: {name},
  permissions: VIEW_LEDGER,
});

export default {
  screens: [
    {
      name: 'Accounts',
      getComponent: () => require('../screens/main/accounts/AccountsScreen').default,
    },
    {
      name: 'ChartOfAccounts',
      getComponent: () => require('../screens/main/accounts/ChartOfAccountsScreen').default,
      permissions: VIEW_ACCOUNTS,
    },
    {
      name: 'LedgerAccountDetail',
      getComponent: () => require('../screens/main/accounts/LedgerAccountDetailScreen').default,
      permissions: VIEW_ACCOUNTS,
    },
    {
      name: 'AccountForm',
      getComponent: () => require('../screens/main/accounts/AccountFormScreen').default,
      permissions: ['account.manage'],
    },
    {
      name: 'JournalList',
      getComponent: () => require('../screens/main/accounts/journals/JournalListScreen').default,
      permissions: VIEW_JOURNALS,
    },
    {
      name: 'JournalDetail',
      getComponent: () => require('../screens/main/accounts/journals/JournalDetailScreen').default,
      permissions: VIEW_JOURNALS,
    },
    {
      name: 'JournalForm',
      getComponent: () => require('../screens/main/accounts/journals/JournalFormScreen').default,
      permissions: CREATE_JOURNAL,
    },
    {
      name: 'MoneyTransferForm',
      getComponent: () =>
        require('../screens/main/accounts/journals/MoneyTransferFormScreen').default,
      permissions: CREATE_JOURNAL,
    },
    {
      name: 'OpeningBalanceForm',
      getComponent: () =>
        require('../screens/main/accounts/journals/OpeningBalanceFormScreen').default,
      permissions: CREATE_JOURNAL,
    },
    {
      name: 'LockDate',
      getComponent: () => require('../screens/main/accounts/LockDateScreen').default,
      permissions: LOCK_BOOKS,
    },
  ],
  menus: {
    moreTiles: [
      {
        label: 'Accounts',
        icon: 'bank-outline',
        screen: 'Accounts',
        permissions: OPEN_MENU,
        order: 10,
      },
    ],
    accountActions: [
      {
        label: 'Transfer',
        icon: 'bank-transfer',
        screen: 'MoneyTransferForm',
        permissions: CREATE_JOURNAL,
        order: 40,
      },
    ],
    statementTiles: [
      buildStatementTile('profit-loss', 'Profit and loss', 'chart-bar'),
      buildStatementTile('balance-sheet', 'Balance sheet', 'bank-outline'),
      buildStatementTile('trial-balance', 'Trial balance', 'scale-balance'),
      buildStatementTile('cash-flow', 'Cash flow', 'swap-vertical'),
      buildStatementTile('cash-forecast', 'Cash forecast', 'chart-timeline-variant'),
      buildStatementTile('day-book', 'Day book', 'calendar-text-outline'),
    ],
    accountRows: [
      {
        label: 'Journals',
        description: 'Adjustments and transfers',
        icon: 'book-edit-outline',
        screen: 'JournalList',
        permissions: VIEW_JOURNALS,
        order: 70,
      },
      {
        label: 'Chart of accounts',
        description: 'Cash, bank and every other ledger',
        icon: 'file-tree-outline',
        screen: 'ChartOfAccounts',
        permissions: VIEW_ACCOUNTS,
        order: 75,
      },
      {
        label: 'Opening balances',
        description: 'Bring in your earlier books',
        icon: 'flag-outline',
        screen: 'OpeningBalanceForm',
        permissions: CREATE_JOURNAL,
        order: 80,
      },
      {
        label: 'Lock the books',
        description: 'Close a period against changes',
        icon: 'lock-outline',
        screen: 'LockDate',
        permissions: LOCK_BOOKS,
        order: 90,
      },
    ],
    partyActions: [
      {
        label: 'Add opening balance',
        icon: 'flag-outline',
        screen: 'OpeningBalanceForm',
        getParams: party => ({partyId: party.id}),
        permissions: CREATE_JOURNAL,
        order: 80,
      },
    ],
    partySections: [
      {key: 'ledger', component: PartyLedgerSection, permissions: ['party.view_balance'], order: 8},
    ],
    recordLinks: [
      {
        refType: 'journal',
        entity: 'journals',
        screen: 'JournalDetail',
        idParam: 'journalId',
        permissions: VIEW_JOURNALS,
      },
      {
        refType: 'account',
        entity: 'accounts',
        screen: 'LedgerAccountDetail',
        idParam: 'accountId',
        permissions: VIEW_ACCOUNTS,
      },
    ],
  },
};
