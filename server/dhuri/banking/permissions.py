from dhuri.core.permissions import RoleKey
from dhuri.ledger.permissions import SECTION

BANK_RECONCILE = SECTION.define_permission(
    "bank.reconcile", "Import and match bank statements", [RoleKey.ACCOUNTANT]
)
