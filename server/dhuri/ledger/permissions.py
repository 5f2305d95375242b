from dhuri.core.permissions import PermissionSection, RoleKey

SECTION = PermissionSection("Accounts")

LEDGER_VIEW = SECTION.define_permission(
    "ledger.view", "See the books of account", [RoleKey.ACCOUNTANT]
)
PARTY_BALANCE_VIEW = SECTION.define_permission(
    "party.view_balance", "See party balances and ledgers", [RoleKey.SALES, RoleKey.ACCOUNTANT]
)
ACCOUNT_MANAGE = SECTION.define_permission(
    "account.manage", "Add and edit accounts", [RoleKey.ACCOUNTANT]
)
JOURNAL_CREATE = SECTION.define_permission(
    "journal.create",
    "Enter and reverse journals, transfers and opening balances",
    [RoleKey.ACCOUNTANT],
)
LEDGER_LOCK = SECTION.define_permission(
    "ledger.lock", "Lock and unlock the books", [RoleKey.ACCOUNTANT]
)

# Defined below the payments package, because their holders also choose among accounts.
PAYMENT_CREATE = SECTION.define_permission(
    "payment.create", "Record and allocate payments", [RoleKey.ACCOUNTANT]
)
EXPENSE_CREATE = SECTION.define_permission(
    "expense.create", "Record and reverse expenses", [RoleKey.ACCOUNTANT]
)

# Defined below the inventory package, because it also hides the ledger's stock postings.
STOCK_VIEW_COST = PermissionSection("Stock").define_permission(
    "stock.view_cost",
    "See stock cost and value",
    [RoleKey.SALES, RoleKey.SUPERVISOR, RoleKey.ACCOUNTANT],
)
