import AccountFormScreen from '../screens/main/accounts/AccountFormScreen';
import AccountsScreen from '../screens/main/accounts/AccountsScreen';
import ChartOfAccountsScreen from '../screens/main/accounts/ChartOfAccountsScreen';
import LedgerAccountDetailScreen from '../screens/main/accounts/LedgerAccountDetailScreen';
import LockDateScreen from '../screens/main/accounts/LockDateScreen';
import PartyLedgerSection from '../screens/main/accounts/PartyLedgerSection';
import JournalDetailScreen from '../screens/main/accounts/journals/JournalDetailScreen';
import JournalFormScreen from '../screens/main/accounts/journals/JournalFormScreen';
import JournalListScreen from '../screens/main/accounts/journals/JournalListScreen';
import MoneyTransferFormScreen from '../screens/main/accounts/journals/MoneyTransferFormScreen';
import OpeningBalanceFormScreen from '../screens/main/accounts/journals/OpeningBalanceFormScreen';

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
    {name: 'Accounts', component: AccountsScreen},
    {name: 'ChartOfAccounts', component: ChartOfAccountsScreen, permissions: VIEW_ACCOUNTS},
    {name: 'LedgerAccountDetail', component: LedgerAccountDetailScreen, permissions: VIEW_ACCOUNTS},
    {name: 'AccountForm', component: AccountFormScreen, permissions: ['account.manage']},
    {name: 'JournalList', component: JournalListScreen, permissions: VIEW_JOURNALS},
    {name: 'JournalDetail', component: JournalDetailScreen, permissions: VIEW_JOURNALS},
    {name: 'JournalForm', component: JournalFormScreen, permissions: CREATE_JOURNAL},
    {name: 'MoneyTransferForm', component: MoneyTransferFormScreen, permissions: CREATE_JOURNAL},
    {name: 'OpeningBalanceForm', component: OpeningBalanceFormScreen, permissions: CREATE_JOURNAL},
    {name: 'LockDate', component: LockDateScreen, permissions: LOCK_BOOKS},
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
