from dhuri.core.permissions import PermissionSection, RoleKey

SECTION = PermissionSection("Accounts")

LEDGER_VIEW = SECTION.define_permission(
    "ledger.view", "See the books of account", [RoleKey.ACCOUNTANT]
)
PARTY_BALANCE_VIEW = SECTION.define_permission(
    "party.view_balance", "See party balances and ledgers", [RoleKey.SALES, RoleKey.ACCOUNTANT]
)

# Defined below the inventory package, because it also hides the ledger's stock postings.
STOCK_VIEW_COST = PermissionSection("Stock").define_permission(
    "stock.view_cost",
    "See stock cost and value",
    [RoleKey.SALES, RoleKey.SUPERVISOR, RoleKey.ACCOUNTANT],
)
