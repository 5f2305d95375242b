"""Maintains the chart of accounts, and resolves the account codes in requests."""

from collections.abc import Collection
from uuid import UUID

from sqlalchemy import bindparam, true
from sqlmodel import col

from dhuri.core.context import ReadContext, WriteContext, build_not_found_error
from dhuri.core.errors import ConflictError, InvalidInputError
from dhuri.core.unique_names import require_unique_name
from dhuri.ledger.balances import sum_account_balances
from dhuri.ledger.chart import DEFAULT_ACCOUNTS
from dhuri.ledger.entities import ACCOUNTS
from dhuri.ledger.models import MONEY_GROUPS, Account, AccountGroup
from dhuri.ledger.schemas import AccountCreate, AccountUpdate

CONTROL_GROUPS = (
    AccountGroup.SUNDRY_DEBTORS,
    AccountGroup.SUNDRY_CREDITORS,
    AccountGroup.STOCK_IN_HAND,
)
"""Their totals must equal the party balances and the stock valuation."""
HAS_CODE = col(Account.code) == bindparam("code")


def load_accounts_by_code(context: ReadContext) -> dict[str, Account]:
    accounts = context.list_company_rows(Account, true())
    return {account.code: account for account in accounts}


def get_account(context: ReadContext, code: str, field: str = "account") -> Account:
    accounts = context.list_rows(Account, HAS_CODE, code=code)
    # The column's collation ignores case, and ledger entries must store the exact code.
    if not accounts or accounts[0].code != code:
        raise build_not_found_error(ACCOUNTS, field)
    return accounts[0]


def require_usable_account(account: Account, groups: Collection[AccountGroup], field: str) -> None:
    if account.archived:
        raise ConflictError(f"{account.name} is archived. Choose another account.", field=field)
    if account.group not in groups:
        raise InvalidInputError(f"{account.name} cannot be used here.", field=field)


def get_money_account(context: ReadContext, code: str, field: str = "account") -> Account:
    """Resolve `code` to an active cash or bank account."""
    account = get_account(context, code, field)
    require_usable_account(account, MONEY_GROUPS, field)
    return account


def create_account(context: WriteContext, body: AccountCreate) -> Account:
    if body.group in CONTROL_GROUPS:
        raise InvalidInputError(
            "This group follows your parties and stock. Choose another.", field="group"
        )
    require_unique_name(context, Account, body.id, body.name)
    return context.add_row(Account(**body.model_dump(), code=str(body.id)))


def update_account(context: WriteContext, account_id: UUID, body: AccountUpdate) -> Account:
    account = context.get_row(Account, account_id)
    if body.name:
        require_unique_name(context, Account, account_id, body.name)
    if body.archived and account.code in DEFAULT_ACCOUNTS:
        raise ConflictError("A standard account cannot be archived.")
    if body.archived and sum_account_balances(context)[account.code]:
        raise ConflictError(f"{account.name} has a balance. Move it to another account first.")
    return account.sqlmodel_update(body.get_changes())
