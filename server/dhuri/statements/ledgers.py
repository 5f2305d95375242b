"""Account and party ledgers, with a running balance."""

from dataclasses import replace
from decimal import Decimal
from typing import Any

from sqlalchemy import ColumnElement, Select, func, select
from sqlmodel import col

from dhuri.core.context import ReadContext
from dhuri.core.dates import ONE_DAY, get_year_start
from dhuri.core.reports import (
    BRANCH_FILTER,
    PARTY_FILTER,
    PERIOD_FILTER,
    Column,
    ColumnType,
    Filter,
    Headline,
    Options,
    Report,
    ReportParams,
    ReportResult,
    fetch_report_page,
)
from dhuri.core.tables import Record
from dhuri.ledger.accounts import get_account
from dhuri.ledger.balances import AmountModel, build_amount_filters, choose_amount_model
from dhuri.ledger.models import MONEY_GROUPS, Account, LedgerEntry
from dhuri.ledger.permissions import LEDGER_VIEW, PARTY_BALANCE_VIEW
from dhuri.ledger.restrictions import list_hidden_accounts, list_withheld_accounts
from dhuri.statements.books import PROFIT_GROUPS, SECTION, build_subtotal_row
from dhuri.statements.ledger_rows import (
    add_party_names,
    describe_posting,
    fetch_balance,
    fetch_sums,
    select_account_rows,
    select_party_rows,
)


def build_account_ledger(context: ReadContext, params: ReportParams) -> ReportResult:
    code = params.choices["account"]
    statement = select_account_rows(context, code).where(
        *build_period_filters(context, params, LedgerEntry)
    )
    model = choose_amount_model(context)
    is_in_account = col(model.account) == code
    turnover_statement = select(func.sum(model.debit), func.sum(model.credit)).where(
        is_in_account, *build_period_filters(context, params, model)
    )
    if code in list_withheld_accounts(context):
        return build_entry_list(context, params, statement, turnover_statement)

    opening_conditions = [is_in_account]
    if get_account(context, code).group in PROFIT_GROUPS:
        # Earlier years are carried forward as profit, as in the trial balance.
        year_start = get_year_start(params.start_date, context.company.fy_start.month)
        opening_conditions.append(col(model.date) >= year_start)
    opening = fetch_opening_balance(context, params, model, *opening_conditions)
    return build_ledger(context, params, statement, turnover_statement, opening)


def build_party_ledger(context: ReadContext, params: ReportParams) -> ReportResult:
    statement = select_party_rows(context, params.party_id).where(
        *build_period_filters(context, params, LedgerEntry)
    )
    amount = statement.subquery().c.amount
    turnover_statement = select(
        func.sum(func.greatest(amount, 0)), func.sum(func.greatest(-amount, 0))
    )
    is_of_party = col(LedgerEntry.party_id) == params.party_id
    opening = fetch_opening_balance(context, params, LedgerEntry, is_of_party)
    return build_ledger(context, params, statement, turnover_statement, opening, shows_party=False)


def build_ledger(
    context: ReadContext,
    params: ReportParams,
    statement: Select[Any],
    turnover_statement: Select[Any],
    opening: Decimal,
    shows_party: bool = True,
) -> ReportResult:
    """Page through `statement`. The opening balance is row 0, so entries are offset by one."""
    balance = opening
    if params.offset:
        rows = []
        entry_params = replace(params, offset=params.offset - 1)
        amounts = statement.with_only_columns(statement.selected_columns.amount)
        earlier_amounts = amounts.limit(entry_params.offset).subquery()
        balance += fetch_sums(context, select(func.sum(earlier_amounts.c.amount)))[0]
    else:
        rows = [build_subtotal_row("Brought forward", balance=opening)]
        entry_params = replace(params, limit=params.limit and params.limit - 1)

    postings, posting_count = fetch_report_page(context, entry_params, statement)
    for posting in add_party_names(context, postings):
        balance += posting["amount"]
        rows.append(build_entry_row(posting, shows_party) | {"balance": balance})

    debit, credit = fetch_sums(context, turnover_statement)
    closing = opening + debit - credit
    return ReportResult(
        rows,
        {"opening": opening, "debit": debit, "credit": credit, "balance": closing},
        Headline("Closing balance", closing, ColumnType.BALANCE),
        row_count=posting_count + 1,
    )


def build_entry_list(
    context: ReadContext,
    params: ReportParams,
    statement: Select[Any],
    turnover_statement: Select[Any],
) -> ReportResult:
    """Page through `statement` without balances."""
    postings, posting_count = fetch_report_page(context, params, statement)
    debit, credit = fetch_sums(context, turnover_statement)
    rows = list(map(build_entry_row, add_party_names(context, postings)))
    return ReportResult(rows, {"debit": debit, "credit": credit}, row_count=posting_count)


def build_entry_row(posting: Record, shows_party: bool = True) -> Record:
    side = "debit" if posting["amount"] > 0 else "credit"
    return describe_posting(posting, shows_party) | {side: abs(posting["amount"])}


def build_period_filters(
    context: ReadContext, params: ReportParams, model: AmountModel
) -> list[ColumnElement[bool]]:
    return build_amount_filters(
        context, model, params.branch_id, params.start_date, params.end_date
    )


def fetch_opening_balance(
    context: ReadContext, params: ReportParams, model: AmountModel, *conditions: ColumnElement[bool]
) -> Decimal:
    before_period = build_amount_filters(
        context, model, params.branch_id, end_date=params.start_date - ONE_DAY
    )
    return fetch_balance(context, model, *before_period, *conditions)


def list_account_options(context: ReadContext) -> Options:
    """Cash and bank accounts come first, because the first option is the default."""
    statement = context.select_rows(Account).order_by(
        col(Account.group).not_in(MONEY_GROUPS), Account.name
    )
    statement = statement.where(col(Account.code).not_in(list_hidden_accounts(context.caller)))
    return {account.code: account.name for account in context.session.exec(statement)}


POSTING_REPORT_COLUMNS = (
    Column("date", "Date", ColumnType.DATE),
    Column("name", "Particulars"),
    Column("number", "Number", ColumnType.CODE),
    Column("narration", "Details"),
)
AMOUNT_COLUMNS = (
    Column("debit", "Debit", ColumnType.MONEY, is_key_figure=True),
    Column("credit", "Credit", ColumnType.MONEY, is_key_figure=True),
    Column("balance", "Balance", ColumnType.BALANCE),
)

ACCOUNT_LEDGER = Report(
    name="account-ledger",
    title="Account ledger",
    section=SECTION,
    description="Cash book, bank book or any other account",
    icon="book-open-outline",
    permissions=[LEDGER_VIEW],
    filters=[
        Filter("choice", "account", "Account", list_account_options, is_required=True),
        PERIOD_FILTER,
        BRANCH_FILTER,
    ],
    columns=[*POSTING_REPORT_COLUMNS, *AMOUNT_COLUMNS],
    build=build_account_ledger,
)
PARTY_LEDGER = Report(
    name="party-ledger",
    title="Party ledger",
    section=SECTION,
    description="A party's statement of account",
    icon="book-account-outline",
    permissions=[PARTY_BALANCE_VIEW],
    filters=[replace(PARTY_FILTER, is_required=True), PERIOD_FILTER, BRANCH_FILTER],
    columns=[*POSTING_REPORT_COLUMNS, *AMOUNT_COLUMNS],
    build=build_party_ledger,
)
