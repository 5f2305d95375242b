from dhuri.core.permissions import RoleKey
from dhuri.ledger.permissions import SECTION

PAYMENT_VIEW = SECTION.define_permission(
    "payment.view", "See payments", [RoleKey.SALES, RoleKey.ACCOUNTANT]
)
PAYMENT_REVERSE = SECTION.define_permission(
    "payment.reverse", "Reverse payments", [RoleKey.ACCOUNTANT]
)
TDS_DEPOSIT = SECTION.define_permission(
    "tds.deposit", "Record and reverse TDS deposits", [RoleKey.ACCOUNTANT]
)
