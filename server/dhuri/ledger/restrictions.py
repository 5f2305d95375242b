"""The accounts and entries that need a permission besides LEDGER_VIEW."""

from sqlalchemy import ColumnElement, SQLColumnExpression, and_, select, true
from sqlmodel import col

from dhuri.core.caller import Caller
from dhuri.core.context import ReadContext
from dhuri.core.entities import ENTITIES
from dhuri.core.permissions import Permission
from dhuri.hr.permissions import EMPLOYEE_VIEW_PAY
from dhuri.ledger.chart import PAYROLL_ACCOUNTS, STOCK_COST_ACCOUNTS
from dhuri.ledger.models import MONEY_GROUPS, Account
from dhuri.ledger.permissions import STOCK_VIEW_COST

PERMISSIONS_BY_ACCOUNT: dict[str, Permission] = {
    **dict.fromkeys(STOCK_COST_ACCOUNTS, STOCK_VIEW_COST),
    **dict.fromkeys(PAYROLL_ACCOUNTS, EMPLOYEE_VIEW_PAY),
}
PAY_VOUCHER_ENTITY_NAMES = {
    "salary_payment": "salary_payments",
    "employee_advance": "employee_advances",
}
"""By `ref_type`. The cash or bank entry of such a voucher can be one employee's amount."""


def list_hidden_accounts(caller: Caller) -> list[str]:
    return [
        code
        for code, permission in PERMISSIONS_BY_ACCOUNT.items()
        if not caller.has_permission(permission)
    ]


def build_visible_balance_filter(
    caller: Caller, account_column: SQLColumnExpression[str]
) -> ColumnElement[bool]:
    """Leave out an account with a hidden pay entry, which a change of its balance would reveal."""
    if caller.has_permission(EMPLOYEE_VIEW_PAY):
        return true()
    conditions = []
    for entity_name in PAY_VOUCHER_ENTITY_NAMES.values():
        vouchers = ENTITIES[entity_name].table.c
        paying_accounts = select(vouchers.account).where(vouchers.company_id == caller.company_id)
        conditions.append(account_column.not_in(paying_accounts.correlate(None)))
    return and_(*conditions)


def list_withheld_accounts(context: ReadContext) -> list[str]:
    """Return the codes of the cash and bank accounts whose balance the caller may not see."""
    if context.caller.has_permission(EMPLOYEE_VIEW_PAY):
        return []
    statement = select(col(Account.code)).where(
        col(Account.company_id) == context.company.id,
        col(Account.group).in_(MONEY_GROUPS),
        ~build_visible_balance_filter(context.caller, col(Account.code)),
    )
    return list(context.session.scalars(statement.order_by(col(Account.code))))
