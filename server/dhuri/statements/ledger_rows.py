"""Queries for the rows of a party's or an account's ledger. `amount` is positive for a debit."""

from decimal import Decimal
from typing import Any
from uuid import UUID

from sqlalchemy import ColumnElement, Select, exists, func, select
from sqlmodel import col

from dhuri.core.context import ReadContext
from dhuri.core.index_hints import force_index
from dhuri.core.money import ZERO, round_money
from dhuri.core.reports import RecordLink
from dhuri.core.tables import Record
from dhuri.ledger.accounts import get_account
from dhuri.ledger.balances import AmountModel, build_amount_filters, choose_amount_model
from dhuri.ledger.chart import AccountCode
from dhuri.ledger.entities import LEDGER_ENTRIES
from dhuri.ledger.models import ACCOUNT_ENTRY_INDEX, LedgerEntry
from dhuri.ledger.permissions import LEDGER_VIEW, STOCK_VIEW_COST
from dhuri.ledger.restrictions import PERMISSIONS_BY_ACCOUNT, list_withheld_accounts
from dhuri.ledger.vouchers import NARRATION_SEPARATOR
from dhuri.parties.models import Party
from dhuri.statements.schemas import LedgerRow, LedgerRowPage, RecentLedgerQuery

entries = LEDGER_ENTRIES.table.c

POSTING_COLUMNS = tuple(entries["date", "ref_type", "ref_id", "ref_number", "narration"])


def select_account_rows(
    context: ReadContext, code: str, is_descending: bool = False
) -> Select[Any]:
    if permission := PERMISSIONS_BY_ACCOUNT.get(code):
        context.caller.require_permission(permission)
    statement = (
        select(*POSTING_COLUMNS, entries.party_id, (entries.debit - entries.credit).label("amount"))
        .where(entries.account == code, LEDGER_ENTRIES.build_view_filter(context.caller))
        .order_by(*build_sort_keys("id", is_descending))
    )
    return force_index(statement, LEDGER_ENTRIES.table, ACCOUNT_ENTRY_INDEX)


def select_party_rows(
    context: ReadContext, party_id: UUID | None, is_descending: bool = False
) -> Select[Any]:
    """Net each posting, so that an allocation between two branches adds no rows."""
    is_of_party = entries.party_id == party_id
    # A ledger without its hidden purchases would show wrong balances.
    has_purchases = exists().where(is_of_party, entries.account == AccountCode.PAYABLE.value)
    if not context.caller.has_permission(STOCK_VIEW_COST) and context.session.scalar(
        select(has_purchases)
    ):
        context.caller.require_permission(STOCK_VIEW_COST)
    net_debit = func.sum(entries.debit - entries.credit)
    return (
        select(*POSTING_COLUMNS, entries.party_id, net_debit.label("amount"))
        .where(is_of_party, LEDGER_ENTRIES.build_view_filter(context.caller))
        .group_by(entries.posting_id, entries.party_id, *POSTING_COLUMNS)
        .having(net_debit != 0)
        .order_by(*build_sort_keys("posting_id", is_descending))
    )


def build_sort_keys(id_field: str, is_descending: bool) -> list[ColumnElement[Any]]:
    return [column.desc() if is_descending else column for column in entries["date", id_field]]


def list_recent_rows(context: ReadContext, query: RecentLedgerQuery) -> LedgerRowPage:
    if query.party_id:
        party = context.get_row(Party, query.party_id, "party_id")
        statement = select_party_rows(context, party.id, is_descending=True)
        balance = fetch_balance(context, LedgerEntry, entries.party_id == party.id)
    else:
        context.caller.require_permission(LEDGER_VIEW)
        code = get_account(context, query.account or "").code
        statement = select_account_rows(context, code, is_descending=True)
        model = choose_amount_model(context)
        balance = fetch_balance(context, model, col(model.account) == code)

    is_withheld = not query.party_id and code in list_withheld_accounts(context)
    rows = []
    for posting in add_party_names(context, context.fetch_rows(statement.limit(query.limit))):
        description = describe_posting(posting, shows_party=not query.party_id)
        shown_balance = None if is_withheld else balance
        rows.append(LedgerRow(**description, amount=posting["amount"], balance=shown_balance))
        balance -= posting["amount"]
    return LedgerRowPage(items=rows)


def fetch_balance(
    context: ReadContext, model: AmountModel, *conditions: ColumnElement[bool]
) -> Decimal:
    statement = select(func.sum(model.debit - model.credit))
    return fetch_sums(context, statement.where(*build_amount_filters(context, model), *conditions))[
        0
    ]


def fetch_sums(context: ReadContext, statement: Select[Any]) -> list[Decimal]:
    sums = context.session.connection().execute(statement).one()
    return [round_money(total or ZERO) for total in sums]


def add_party_names(context: ReadContext, postings: list[Record]) -> list[Record]:
    """Look up one page's parties. A join would make the ledger's row count read every entry."""
    party_ids = {posting["party_id"] for posting in postings if posting["party_id"]}
    names = {party.id: party.name for party in context.get_rows(Party, party_ids).values()}
    return [posting | {"party_name": names.get(posting["party_id"])} for posting in postings]


def describe_posting(posting: Record, shows_party: bool = True) -> Record:
    """Split the party's name and the narration into a title and details, without repetition."""
    narration = posting["narration"] or posting["ref_type"].replace("_", " ").capitalize()
    party_name = posting["party_name"]
    parts = [part for part in narration.split(NARRATION_SEPARATOR) if part != party_name]
    if party_name and (shows_party or not parts):
        parts.insert(0, party_name)
    return {
        "date": posting["date"],
        "name": parts[0],
        "narration": NARRATION_SEPARATOR.join(parts[1:]),
        "number": posting["ref_number"],
        "link": RecordLink(posting["ref_type"], posting["ref_id"]),
    }
