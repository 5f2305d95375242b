"""Account and party ledgers, with a running balance."""

from dataclasses import replace
from decimal import Decimal
from typing import Any

from sqlalchemy import ColumnElement, Select, func, select
from sqlmodel import col

from dhuri.core.context import ReadContext
from dhuri.core.money import ZERO, round_money
from dhuri.core.reports import (
    BRANCH_FILTER,
    PARTY_FILTER,
    PERIOD_FILTER,
    Column,
    ColumnType,
    Filter,
    Headline,
    Options,
    RecordLink,
    Report,
    ReportParams,
    ReportResult,
    fetch_report_page,
)
from dhuri.core.tables import Record
from dhuri.ledger.balances import AmountModel, build_amount_filters, choose_amount_model
from dhuri.ledger.chart import STOCK_COST_ACCOUNTS
from dhuri.ledger.entities import LEDGER_ENTRIES
from dhuri.ledger.models import MONEY_GROUPS, Account, LedgerEntry
from dhuri.ledger.permissions import LEDGER_VIEW, PARTY_BALANCE_VIEW, STOCK_VIEW_COST
from dhuri.parties.entities import PARTIES
from dhuri.statements.books import ONE_DAY, SECTION, build_subtotal_row

entries, parties = LEDGER_ENTRIES.table.c, PARTIES.table.c

POSTING_COLUMNS = (
    entries.date,
    entries.ref_type,
    entries.ref_id,
    entries.ref_number,
    entries.narration,
)


def build_account_ledger(context: ReadContext, params: ReportParams) -> ReportResult:
    code = params.choices["account"]
    party_name = select(parties.name).where(parties.id == entries.party_id).label("party_name")
    statement = (
        select(*POSTING_COLUMNS, party_name, (entries.debit - entries.credit).label("amount"))
        .where(entries.account == code, *build_period_filters(context, params, LedgerEntry))
        .order_by(entries.date, entries.id)
    )
    model = choose_amount_model(context)
    is_in_account = col(model.account) == code
    turnover_statement = select(func.sum(model.debit), func.sum(model.credit)).where(
        is_in_account, *build_period_filters(context, params, model)
    )
    opening = fetch_opening_balance(context, params, model, is_in_account)
    return build_ledger(context, params, statement, turnover_statement, opening)


def build_party_ledger(context: ReadContext, params: ReportParams) -> ReportResult:
    """Nets each posting, so that an allocation between two branches adds no rows."""
    is_of_party = entries.party_id == params.party_id
    net_debit = func.sum(entries.debit - entries.credit)
    statement = (
        select(*POSTING_COLUMNS, net_debit.label("amount"))
        .where(is_of_party, *build_period_filters(context, params, LedgerEntry))
        .group_by(entries.posting_id, *POSTING_COLUMNS)
        .having(net_debit != 0)
        .order_by(entries.date, entries.posting_id)
    )
    amount = statement.subquery().c.amount
    turnover_statement = select(
        func.sum(func.greatest(amount, 0)), func.sum(func.greatest(-amount, 0))
    )
    opening = fetch_opening_balance(context, params, LedgerEntry, is_of_party)
    return build_ledger(context, params, statement, turnover_statement, opening)


def build_ledger(
    context: ReadContext,
    params: ReportParams,
    statement: Select[Any],
    turnover_statement: Select[Any],
    opening: Decimal,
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
    for posting in postings:
        balance += posting["amount"]
        side = "debit" if posting["amount"] > 0 else "credit"
        rows.append(describe_posting(posting) | {side: abs(posting["amount"]), "balance": balance})

    debit, credit = fetch_sums(context, turnover_statement)
    closing = opening + debit - credit
    return ReportResult(
        rows,
        {"opening": opening, "debit": debit, "credit": credit, "balance": closing},
        Headline("Closing balance", closing, ColumnType.BALANCE),
        row_count=posting_count + 1,
    )


def build_period_filters(
    context: ReadContext, params: ReportParams, model: AmountModel
) -> list[ColumnElement[bool]]:
    return build_amount_filters(
        context, model, params.branch_id, params.start_date, params.end_date
    )


def fetch_opening_balance(
    context: ReadContext, params: ReportParams, model: AmountModel, condition: ColumnElement[bool]
) -> Decimal:
    conditions = build_amount_filters(
        context, model, params.branch_id, end_date=params.start_date - ONE_DAY
    )
    statement = select(func.sum(model.debit - model.credit)).where(condition, *conditions)
    return fetch_sums(context, statement)[0]


def fetch_sums(context: ReadContext, statement: Select[Any]) -> list[Decimal]:
    sums = context.session.connection().execute(statement).one()
    return [round_money(total or ZERO) for total in sums]


def describe_posting(posting: Record) -> Record:
    narration = posting["narration"] or posting["ref_type"].replace("_", " ").capitalize()
    party_name = posting.get("party_name")
    return {
        "date": posting["date"],
        "name": party_name or narration,
        "narration": narration if party_name else "",
        "number": posting["ref_number"],
        "link": RecordLink(posting["ref_type"], posting["ref_id"]),
    }


def list_account_options(context: ReadContext) -> Options:
    """Cash and bank accounts come first, because the first option is the default."""
    statement = context.select_rows(Account).order_by(
        col(Account.group).not_in(MONEY_GROUPS), Account.name
    )
    if not context.caller.has_permission(STOCK_VIEW_COST):
        statement = statement.where(col(Account.code).not_in(STOCK_COST_ACCOUNTS))
    return {account.code: account.name for account in context.session.exec(statement)}


POSTING_REPORT_COLUMNS = (
    Column("date", "Date", ColumnType.DATE),
    Column("name", "Particulars"),
    Column("number", "Number", ColumnType.CODE),
)
NARRATION_COLUMN = Column("narration", "Details")
AMOUNT_COLUMNS = (
    Column("debit", "Debit", ColumnType.MONEY),
    Column("credit", "Credit", ColumnType.MONEY),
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
    columns=[*POSTING_REPORT_COLUMNS, NARRATION_COLUMN, *AMOUNT_COLUMNS],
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
