"""Pages and searches unmatched ledger entries that are too many for a device to hold."""

from collections.abc import Sequence
from datetime import date

from pydantic import BaseModel, Field

from dhuri.banking.models import BankTxn
from dhuri.banking.open_entries import list_unmatched_entries
from dhuri.banking.reconciliation import find_statement_range, list_unmatched_rows
from dhuri.banking.schemas import BookEntryPage, BookEntryQuery
from dhuri.banking.suggestions import BookEntry, collect_entry_ids, suggest_matches
from dhuri.core.context import ReadContext
from dhuri.core.cursors import decode_cursor, encode_cursor

SortKey = tuple[int, ...]


class EntryCursor(BaseModel):
    last_key: SortKey = Field(max_length=4)


def list_entry_page(context: ReadContext, query: BookEntryQuery) -> BookEntryPage:
    statement_range = find_statement_range(context, query.account)
    txn = context.get_row(BankTxn, query.txn_id, "txn_id") if query.txn_id else None
    last_key = decode_cursor(EntryCursor, query.cursor).last_key if query.cursor else ()
    if statement_range is None:
        return BookEntryPage(items=[], next_cursor=None)

    entries = list_unmatched_entries(context, query.account, statement_range.first_date)
    if query.is_outstanding:
        entries = filter_outstanding(context, query.account, entries, statement_range.first_date)
    if words := query.search.lower().split():
        entries = [entry for entry in entries if contains_words(entry, words)]

    entries_by_key = {build_sort_key(entry, txn): entry for entry in entries}
    keys = sorted(key for key in entries_by_key if key > last_key)
    next_cursor = None
    if len(keys) > query.limit:
        next_cursor = encode_cursor(EntryCursor(last_key=keys[query.limit - 1]))
    items = [entries_by_key[key] for key in keys[: query.limit]]
    return BookEntryPage(items=items, next_cursor=next_cursor)


def filter_outstanding(
    context: ReadContext, account: str, entries: Sequence[BookEntry], first_date: date
) -> list[BookEntry]:
    suggestions = suggest_matches(list_unmatched_rows(context, account), entries)
    suggested_ids = collect_entry_ids(suggestions)
    return [
        entry
        for entry in entries
        if entry.date >= first_date and not entry.is_cancelled and entry.id not in suggested_ids
    ]


def contains_words(entry: BookEntry, words: Sequence[str]) -> bool:
    values = (entry.party_name, entry.narration, entry.ref_number, entry.reference)
    text = f"{' '.join(values)} {entry.amount}".lower()
    return all(word in text for word in words)


def build_sort_key(entry: BookEntry, txn: BankTxn | None) -> SortKey:
    """For `txn`, order by same amount, then same direction, then closeness of date."""
    age_key = (entry.date.toordinal(), entry.id.int)
    if txn is None:
        return age_key
    difference_count = (entry.amount != txn.amount) + ((entry.amount > 0) != (txn.amount > 0))
    return (difference_count, abs((entry.date - txn.date).days), *age_key)
