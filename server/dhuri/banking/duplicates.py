"""Finds the rows of a statement that are not stored yet. Identical rows are counted, not merged."""

from collections import defaultdict
from collections.abc import Callable, Hashable, Sequence

from dhuri.banking.schemas import StatementRow
from dhuri.banking.suggestions import normalize_reference

KeyBuilder = Callable[[StatementRow], Hashable | None]
"""None takes the row out of that comparison."""


def find_new_rows(
    rows: Sequence[StatementRow], stored_rows: Sequence[StatementRow]
) -> Sequence[StatementRow]:
    """Pair `rows` with `stored_rows` of the same date and amount, and return the unpaired rows.

    On its first and last date a file may hold only part of the day, so there a row with another
    balance is another transaction. On the dates between, the bank has only reordered the day.
    """
    edge_dates = {min(row.date for row in rows), max(row.date for row in rows)}
    dates_lacking_balances = {row.date for row in (*rows, *stored_rows) if row.balance is None}
    key_builders: Sequence[KeyBuilder] = (
        lambda row: (normalize_reference(row.reference), row.balance, normalize_narration(row)),
        lambda row: normalize_reference(row.reference) or None,
        lambda row: row.balance,
        lambda row: (
            normalize_narration(row)
            if row.date in dates_lacking_balances and not row.reference
            else None
        ),
        lambda row: None if row.date in edge_dates else row.date,
    )
    for build_key in key_builders:
        rows, stored_rows = (
            remove_paired_rows(rows, stored_rows, build_key),
            remove_paired_rows(stored_rows, rows, build_key),
        )
    return rows


def normalize_narration(row: StatementRow) -> str:
    return "".join(filter(str.isalnum, row.narration.upper()))


def remove_paired_rows(
    rows: Sequence[StatementRow], other_rows: Sequence[StatementRow], build_key: KeyBuilder
) -> Sequence[StatementRow]:
    if not rows or not other_rows:
        return rows
    unpaired_counts: dict[Hashable, int] = defaultdict(int)
    for row in other_rows:
        unpaired_counts[row.date, row.amount, build_key(row)] += 1

    remaining_rows = []
    for row in rows:
        key = build_key(row)
        if key is not None and unpaired_counts[row.date, row.amount, key]:
            unpaired_counts[row.date, row.amount, key] -= 1
        else:
            remaining_rows.append(row)
    return remaining_rows
