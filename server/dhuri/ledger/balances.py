import datetime
from collections import defaultdict
from decimal import Decimal
from typing import Any
from uuid import UUID

from sqlalchemy import ColumnElement, Select
from sqlmodel import col, func, select

from dhuri.core.context import ReadContext
from dhuri.core.dates import get_business_date
from dhuri.core.entities import ENTITIES_BY_MODEL
from dhuri.core.index_hints import force_index
from dhuri.ledger.models import DAY_TOTAL_INDEX, AccountDayTotal, LedgerEntry
from dhuri.ledger.restrictions import list_hidden_accounts, list_withheld_accounts
from dhuri.ledger.schemas import AccountBalances

AmountModel = type[LedgerEntry | AccountDayTotal]


def sum_account_balances(
    context: ReadContext, model: AmountModel = AccountDayTotal, *conditions: ColumnElement[bool]
) -> defaultdict[str, Decimal]:
    """Return debit minus credit for each account, by default over every branch and date."""
    statement: Select[Any] = (
        select(model.account, func.sum(model.debit - model.credit))
        .where(model.company_id == context.company.id, *conditions)
        .group_by(model.account)
    )
    if model is AccountDayTotal:
        statement = force_index(statement, model.__table__, DAY_TOTAL_INDEX)
    return defaultdict(Decimal, context.execute_query(statement).tuples().all())


def choose_amount_model(context: ReadContext) -> AmountModel:
    """Day totals include stock cost and pay, so a restricted caller sums visible entries."""
    return LedgerEntry if list_hidden_accounts(context.caller) else AccountDayTotal


def build_amount_filters(
    context: ReadContext,
    model: AmountModel,
    branch_id: UUID | None = None,
    start_date: datetime.date | None = None,
    end_date: datetime.date | None = None,
) -> list[ColumnElement[bool]]:
    """Match the rows in the caller's scope. Both dates are inclusive."""
    conditions = [ENTITIES_BY_MODEL[model].build_view_filter(context.caller)]
    if branch_id:
        conditions.append(col(model.branch_id) == branch_id)
    if start_date:
        conditions.append(col(model.date) >= start_date)
    if end_date:
        conditions.append(col(model.date) <= end_date)
    return conditions


def get_visible_balances(context: ReadContext) -> AccountBalances:
    """Return the balances as of today, so that a post-dated cheque does not count yet."""
    model = choose_amount_model(context)
    conditions = build_amount_filters(context, model, end_date=get_business_date())
    withheld_accounts = list_withheld_accounts(context)
    if withheld_accounts:
        conditions.append(col(model.account).not_in(withheld_accounts))
    balances = sum_account_balances(context, model, *conditions)
    return AccountBalances(balances=balances, withheld_accounts=withheld_accounts)
