import {PENDING_NUMBER} from './documents';
import {formatValue} from './reportValues';

export const ACCOUNT_CATEGORY_LABELS = {
  asset: 'Assets',
  liability: 'Liabilities',
  income: 'Income',
  expense: 'Expenses',
};

/** A control group follows the parties or the stock, so users add no account to it. */
export const ACCOUNT_GROUPS = {
  bank: {label: 'Bank', category: 'asset', icon: 'bank-outline'},
  cash: {label: 'Cash', category: 'asset', icon: 'cash'},
  sundry_debtors: {label: 'Sundry debtors', category: 'asset', icon: 'domain', isControl: true},
  stock_in_hand: {label: 'Stock in hand', category: 'asset', icon: 'warehouse', isControl: true},
  tax_assets: {label: 'Tax assets', category: 'asset', icon: 'percent-outline'},
  current_assets: {label: 'Current assets', category: 'asset', icon: 'wallet-outline'},
  fixed_assets: {label: 'Fixed assets', category: 'asset', icon: 'factory'},
  sundry_creditors: {
    label: 'Sundry creditors',
    category: 'liability',
    icon: 'domain',
    isControl: true,
  },
  duties_and_taxes: {label: 'Duties and taxes', category: 'liability', icon: 'percent-outline'},
  current_liabilities: {label: 'Current liabilities', category: 'liability', icon: 'clock-outline'},
  loans: {label: 'Loans', category: 'liability', icon: 'hand-coin-outline'},
  capital: {label: 'Capital', category: 'liability', icon: 'account-tie-outline'},
  direct_income: {label: 'Direct income', category: 'income', icon: 'trending-up'},
  indirect_income: {label: 'Indirect income', category: 'income', icon: 'cash-plus'},
  direct_expenses: {label: 'Direct expenses', category: 'expense', icon: 'cog-outline'},
  indirect_expenses: {
    label: 'Indirect expenses',
    category: 'expense',
    icon: 'receipt-text-outline',
  },
};

export const MONEY_GROUPS = ['bank', 'cash'];
export const EXPENSE_ENTRY_GROUPS = ['direct_expenses', 'indirect_expenses', 'fixed_assets'];

const PAYROLL_ACCOUNT_CODES = [
  'salaries',
  'employer_contributions',
  'employee_advances',
  'salary_payable',
  'salary_tds_payable',
  'pf_payable',
  'esi_payable',
  'pt_payable',
];

/** The accounts whose entries name a party, with the type of party to offer first. */
export const PARTY_TYPES_BY_ACCOUNT = {receivable: 'customer', payable: 'supplier'};

export const JOURNAL_KINDS = {
  general: {label: 'Journal', icon: 'book-edit-outline'},
  transfer: {label: 'Transfer', icon: 'bank-transfer'},
  opening_balance: {label: 'Opening balance', icon: 'flag-outline'},
};

export const getPartyAccount = party => (party.type === 'customer' ? 'receivable' : 'payable');

/** Stock and branch transfer accounts are posted automatically. */
export const isJournalAccount = account =>
  account.group !== 'stock_in_hand' && account.code !== 'inter_branch';

/** An entry on one of these needs `employee.view_pay`. */
export const isPayrollAccount = account => PAYROLL_ACCOUNT_CODES.includes(account.code);

export const isAddedAccount = account => account.code === account.id;

export const isReversed = voucher => voucher.status === 'reversed';

export const formatVoucherNumber = voucher => voucher.number || PENDING_NUMBER;

/** `amount` is debit minus credit: "-1180" becomes "₹1,180.00 Cr". */
export const formatBalance = amount => formatValue(amount ?? 0, 'balance');

/** A party's opening balance is entered against the party, not against its control account. */
export const acceptsOpeningBalance = account =>
  isJournalAccount(account) &&
  !ACCOUNT_GROUPS[account.group].isControl &&
  account.code !== 'opening_balance';
