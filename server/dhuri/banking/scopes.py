"""A statement row has no branch, and shows the receipts, payments and salaries of any of them."""

from sqlalchemy import ColumnElement, SQLColumnExpression, and_

from dhuri.companies.scopes import build_all_branches_scope, require_all_branches
from dhuri.core.caller import Caller
from dhuri.core.context import ReadContext
from dhuri.core.errors import PermissionDeniedError
from dhuri.ledger.accounts import get_account
from dhuri.ledger.models import Account
from dhuri.ledger.restrictions import build_visible_balance_filter, list_withheld_accounts


def build_statement_scope(
    account_column: SQLColumnExpression[str], caller: Caller
) -> ColumnElement[bool]:
    return and_(
        build_all_branches_scope(caller), build_visible_balance_filter(caller, account_column)
    )


def get_statement_account(context: ReadContext, code: str) -> Account:
    """Resolve an account whose statements the caller may see."""
    require_all_branches(context, "A bank statement")
    account = get_account(context, code)
    if account.code in list_withheld_accounts(context):
        raise PermissionDeniedError(
            f"Staff are paid from {account.name}, so you need permission to see pay."
        )
    return account
