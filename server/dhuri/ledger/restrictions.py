"""The accounts and entries that need a permission besides LEDGER_VIEW."""

from typing import Any

from sqlalchemy import ColumnElement, Select, SQLColumnExpression, and_, select, true
from sqlmodel import col

from dhuri.core.caller import Caller
from dhuri.core.context import ReadContext
from dhuri.core.entities import ENTITIES
from dhuri.core.errors import PermissionDeniedError
from dhuri.core.permissions import Permission
from dhuri.hr.permissions import EMPLOYEE_VIEW_PAY
from dhuri.ledger.chart import PAYROLL_ACCOUNTS, STOCK_COST_ACCOUNTS, AccountCode
from dhuri.ledger.models import MONEY_GROUPS, Account, LedgerEntry, Voucher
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
MANUAL_VOUCHER_TYPES = ("journal", "expense")
# An allocation across branches posts to INTER_BRANCH without involving pay.
PAY_ACCOUNTS = [code.value for code in PAYROLL_ACCOUNTS if code != AccountCode.INTER_BRANCH]


def list_hidden_accounts(caller: Caller) -> list[str]:
    return [
        code
        for code, permission in PERMISSIONS_BY_ACCOUNT.items()
        if not caller.has_permission(permission)
    ]


def select_manual_pay_voucher_ids(caller: Caller) -> Select[Any]:
    """Select the ids of the journals and expenses that post to a payroll account."""
    entries = LedgerEntry.__table__.alias().c
    return select(entries.ref_id).where(
        entries.company_id == caller.company_id,
        entries.account.in_(PAY_ACCOUNTS),
        entries.ref_type.in_(MANUAL_VOUCHER_TYPES),
    )


def build_manual_voucher_scope(model: type[Voucher], caller: Caller) -> ColumnElement[bool]:
    in_branches = caller.build_branch_filter(col(model.branch_id))
    if caller.has_permission(EMPLOYEE_VIEW_PAY):
        return in_branches
    return and_(in_branches, col(model.id).not_in(select_manual_pay_voucher_ids(caller)))


def require_pay_account_access(caller: Caller, account: Account, field: str) -> None:
    """Refuse a voucher that `caller` could neither see nor reverse afterwards."""
    if account.code in PAY_ACCOUNTS and not caller.has_permission(EMPLOYEE_VIEW_PAY):
        raise PermissionDeniedError(
            f"You need permission to see pay to use {account.name}.", field=field
        )


def build_visible_balance_filter(
    caller: Caller, account_column: SQLColumnExpression[str]
) -> ColumnElement[bool]:
    """Leave out an account with a hidden pay entry, which a change of its balance would reveal."""
    if caller.has_permission(EMPLOYEE_VIEW_PAY):
        return true()
    entries = LedgerEntry.__table__.alias().c
    manually_paying_accounts = select(entries.account).where(
        entries.ref_id.in_(select_manual_pay_voucher_ids(caller))
    )
    conditions = [account_column.not_in(manually_paying_accounts)]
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
