"""The accounts whose entries need a permission besides LEDGER_VIEW."""

from dhuri.core.caller import Caller
from dhuri.core.permissions import Permission
from dhuri.hr.permissions import EMPLOYEE_VIEW_PAY
from dhuri.ledger.chart import PAYROLL_ACCOUNTS, STOCK_COST_ACCOUNTS
from dhuri.ledger.permissions import STOCK_VIEW_COST

PERMISSIONS_BY_ACCOUNT: dict[str, Permission] = {
    **dict.fromkeys(STOCK_COST_ACCOUNTS, STOCK_VIEW_COST),
    **dict.fromkeys(PAYROLL_ACCOUNTS, EMPLOYEE_VIEW_PAY),
}


def list_hidden_accounts(caller: Caller) -> list[str]:
    return [
        code
        for code, permission in PERMISSIONS_BY_ACCOUNT.items()
        if not caller.has_permission(permission)
    ]
