"""Pages and searches unmatched ledger entries that are too many for a device to hold."""

import datetime
from decimal import Decimal
from typing import Annotated, Any
from uuid import UUID

from pydantic import AfterValidator, BaseModel, Field
from sqlalchemy import ColumnElement, Select, case, func, literal, tuple_

from dhuri.banking.models import BankTxn
from dhuri.banking.open_entries import (
    ENTRY_AMOUNT,
    fetch_entries,
    ledger,
    select_unmatched_entries,
)
from dhuri.banking.reconciliation import find_statement_range, list_unmatched_rows
from dhuri.banking.schemas import BookEntryPage, BookEntryQuery
from dhuri.banking.suggestions import collect_entry_ids, suggest_matches
from dhuri.core.context import ReadContext
from dhuri.core.cursors import decode_cursor, encode_cursor
from dhuri.core.money import round_money

SEARCH_FIELDS = ("party_name", "narration", "ref_number", "reference", "amount")


class EntryCursor(BaseModel):
    """The last entry of the previous page."""

    # Without rounding, a zero can have an exponent that is too long to write in a query.
    amount: Annotated[Decimal, Field(max_digits=18, decimal_places=2), AfterValidator(round_money)]
    date: datetime.date
    id: UUID


def list_entry_page(context: ReadContext, query: BookEntryQuery) -> BookEntryPage:
    statement_range = find_statement_range(context, query.account)
    txn = context.get_row(BankTxn, query.txn_id, "txn_id") if query.txn_id else None
    cursor = decode_cursor(EntryCursor, query.cursor) if query.cursor else None
    if statement_range is None:
        return BookEntryPage(items=[], next_cursor=None)

    unmatched = select_unmatched_entries(context, query.account, statement_range.first_date)
    statement = filter_by_words(unmatched, query.search)
    if query.is_outstanding:
        statement = statement.where(
            ledger.date >= statement_range.first_date,
            ledger.id.not_in(find_cancelled_or_suggested_ids(context, query.account, unmatched)),
        )
    statement = order_entries(statement.with_only_columns(ledger.id, ledger.ref_id), txn, cursor)
    rows = context.fetch_rows(statement.limit(query.limit + 1))

    # `is_cancelled` depends on the other entries of a source, which can be on another page.
    has_page_source = ledger.ref_id.in_({row["ref_id"] for row in rows})
    entries = {
        entry.id: entry for entry in fetch_entries(context, unmatched.where(has_page_source))
    }
    items = [entries[row["id"]] for row in rows[: query.limit]]
    next_cursor = None
    if len(rows) > query.limit:
        next_cursor = encode_cursor(EntryCursor.model_validate(items[-1], from_attributes=True))
    return BookEntryPage(items=items, next_cursor=next_cursor)


def find_cancelled_or_suggested_ids(
    context: ReadContext, account: str, unmatched: Select[Any]
) -> set[UUID]:
    entries = fetch_entries(context, unmatched)
    suggestions = suggest_matches(list_unmatched_rows(context, account), entries)
    return collect_entry_ids(suggestions) | {entry.id for entry in entries if entry.is_cancelled}


def filter_by_words(statement: Select[Any], search: str) -> Select[Any]:
    """Keep the entries that contain every word of `search`, in any case."""
    text = func.lower(func.concat_ws(" ", *statement.selected_columns[SEARCH_FIELDS]))
    # The columns' own collation is slow to search by, and ignores accents.
    binary_text = text.collate("utf8mb4_bin")
    return statement.where(
        *(func.instr(binary_text, func.lower(word)) > 0 for word in search.split())
    )


def order_entries(
    statement: Select[Any], txn: BankTxn | None, cursor: EntryCursor | None
) -> Select[Any]:
    """Order `statement`, and start it after `cursor`."""
    sort_key = build_sort_key(txn, ENTRY_AMOUNT, ledger.date, ledger.id)
    if cursor:
        cursor_key = build_sort_key(
            txn, literal(cursor.amount), func.date(cursor.date), literal(cursor.id, ledger.id.type)
        )
        statement = statement.where(tuple_(*sort_key) > tuple_(*cursor_key))
    return statement.order_by(*sort_key)


def build_sort_key(
    txn: BankTxn | None,
    amount: ColumnElement[Decimal],
    date: ColumnElement[datetime.date],
    entry_id: ColumnElement[UUID],
) -> list[ColumnElement[Any]]:
    """For `txn`, order by same amount, then same direction, then closeness of date."""
    if txn is None:
        return [date, entry_id]
    has_same_direction = amount > 0 if txn.amount > 0 else amount <= 0
    difference_count = case((amount == txn.amount, 0), (has_same_direction, 1), else_=2)
    return [difference_count, func.abs(func.datediff(date, txn.date)), date, entry_id]
