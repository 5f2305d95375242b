"""Compares a period's GSTR-2B with the books. Each view matches the rows without a stored pair."""

from collections import Counter
from collections.abc import Collection, Hashable, Sequence
from dataclasses import dataclass
from datetime import date, timedelta

from sqlalchemy import ColumnElement, Date, String, false, or_
from sqlmodel import col

from dhuri.core.columns import BinaryUuid
from dhuri.core.context import ReadContext
from dhuri.core.dates import ONE_DAY, get_year_start
from dhuri.core.tables import Record
from dhuri.gst_returns.gstr2b_matching import (
    BILL_TOLERANCE_DAYS,
    NOTE_TOLERANCE_DAYS,
    Match,
    build_number_key,
    build_pan_key,
    match_rows,
)
from dhuri.gst_returns.gstr2b_near_pairs import build_valid_filter, near_pairs, select_near_values
from dhuri.gst_returns.gstr2b_open_entries import (
    bind_list,
    build_pan_column,
    build_row_filter,
    create_supplier_filter,
    list_open_bills,
    list_portal_rows,
    portal_rows,
)
from dhuri.gst_returns.gstr2b_pairs import list_void_book_ids
from dhuri.gst_returns.gstr2b_versions import remove_amended_rows
from dhuri.gst_returns.inward import Columns, FilterBuilder
from dhuri.gst_returns.models import Gstr2bImport
from dhuri.gst_returns.periods import ReturnPeriod


@dataclass(frozen=True)
class Reconciliation:
    """Each row and bill of `period` is in `matches`, is in a stored pair, or is unreported."""

    period: ReturnPeriod
    matches: list[Match]
    is_identical_pair: ColumnElement[bool]
    """A condition on `portal_rows`."""
    is_near_pair: ColumnElement[bool]
    """A condition on `near_pairs`."""
    build_unreported_filter: FilterBuilder
    """Matches the open bills that are in no near pair and not in `matches`."""


def list_imports(context: ReadContext, period: ReturnPeriod) -> Sequence[Gstr2bImport]:
    month_start = col(Gstr2bImport.month_start)
    statement = context.select_rows(Gstr2bImport).where(
        Gstr2bImport.gstin == period.gstin,
        month_start.between(period.start_date.replace(day=1), period.end_date),
    )
    return context.session.exec(statement.order_by(month_start)).all()


def reconcile_period(context: ReadContext, period: ReturnPeriod) -> Reconciliation:
    """The result has no entries until a GSTR-2B of `period` is imported."""
    months = [row.month_start for row in list_imports(context, period)]
    if not months:
        return Reconciliation(period, [], false(), false(), lambda _: false())
    is_own_row = build_row_filter(context, period.gstin)
    is_in_period = portal_rows.month_start.between(months[0], months[-1])
    is_void = portal_rows.book_id.in_(list_void_book_ids(context, period.gstin))
    is_valid = build_valid_filter(context, period.gstin, is_own_row & is_void)
    is_open = portal_rows.book_id.is_(None) | is_void
    is_unpaired = (
        is_own_row & is_open & portal_rows.id.not_in(select_near_values("row_id", is_valid))
    )
    near_bill_ids = select_near_values("id", is_valid)
    has_unpaired_rows = create_supplier_filter(context, is_unpaired)

    def build_bill_filter(supplies: Columns) -> ColumnElement[bool]:
        return has_unpaired_rows(supplies) & supplies["id"].not_in(near_bill_ids)

    matches = match_open_rows(context, period, is_unpaired, is_in_period, build_bill_filter)
    matched_ids = bind_list({match.bill["id"] for match in matches if match.bill}, BinaryUuid())

    def build_period_filter(
        month_start: ColumnElement[date], book_date: ColumnElement[date]
    ) -> ColumnElement[bool]:
        has_period_bill = book_date.between(period.start_date, period.end_date)
        return month_start.between(months[0], months[-1]) | has_period_bill

    return Reconciliation(
        period,
        matches,
        is_own_row & ~is_open & build_period_filter(portal_rows.month_start, portal_rows.book_date),
        is_valid & build_period_filter(near_pairs.month_start, near_pairs.date),
        lambda supplies: supplies["id"].not_in(matched_ids) & supplies["id"].not_in(near_bill_ids),
    )


def build_note_filter(columns: Columns) -> ColumnElement[bool]:
    return columns["igst"] + columns["cgst"] < 0


def match_open_rows(
    context: ReadContext,
    period: ReturnPeriod,
    is_open: ColumnElement[bool],
    is_in_period: ColumnElement[bool],
    build_bill_filter: FilterBuilder,
) -> list[Match]:
    """Return the matches of the `is_open` rows that are in `period`, or whose bill is."""
    rows = list_portal_rows(context, is_open & is_in_period)
    bills = list_open_bills(context, period, build_bill_filter)
    entries = rows + bills
    if not entries:
        return []

    # A supplier can report a bill, and the company can enter it, in another period.
    build_candidate_filter = create_candidate_filter(entries, find_unpaired_pans(rows, bills))
    is_candidate = build_candidate_filter(dict(portal_rows.items()))
    is_amendment = portal_rows.original_number != ""
    first_date: date = min(entry["bill_date"] for entry in entries)
    first_date -= timedelta(days=NOTE_TOLERANCE_DAYS)
    # Numbers are compared within a financial year, and no bill is reported before its date.
    is_recent = portal_rows.month_start >= get_year_start(first_date)
    rows += list_portal_rows(
        context, is_open & ~is_in_period & is_recent & (is_candidate | is_amendment)
    )
    for other_period in (
        ReturnPeriod(period.gstin, first_date, period.start_date - ONE_DAY),
        ReturnPeriod(period.gstin, max(first_date, period.end_date + ONE_DAY)),
    ):
        bills += list_open_bills(
            context,
            other_period,
            lambda supplies: build_bill_filter(supplies) & build_candidate_filter(supplies),
        )

    entry_ids = {entry["id"] for entry in entries}
    return [
        match
        for match in match_rows(remove_amended_rows(rows), bills)
        if any(entry and entry["id"] in entry_ids for entry in (match.portal_row, match.bill))
    ]


def find_unpaired_pans(rows: Sequence[Record], bills: Sequence[Record]) -> set[Hashable]:
    """Return the suppliers that have an entry which the first pass may leave to a later one."""
    row_counts, bill_counts = (
        Counter(
            (build_pan_key(entry), build_number_key(entry), entry["taxable"] < 0) for entry in side
        )
        for side in (rows, bills)
    )
    return {
        key[0]
        for key in row_counts | bill_counts
        if not key[1] or (row_counts[key], bill_counts[key]) != (1, 1)
    }


def create_candidate_filter(
    entries: Sequence[Record], unpaired_pans: Collection[Hashable]
) -> FilterBuilder:
    """Match the notes, and the bills with the number or near the date of one of `entries`."""
    offsets = range(-BILL_TOLERANCE_DAYS, BILL_TOLERANCE_DAYS + 1)
    dates = {entry["bill_date"] for entry in entries}
    near_dates = bind_list(
        {day + timedelta(days=offset) for day in dates for offset in offsets}, Date()
    )
    numbers = bind_list({entry["bill_number"] for entry in entries} - {""}, String())
    pans = bind_list(unpaired_pans, String())
    return lambda columns: or_(
        columns["bill_date"].in_(near_dates)
        & build_pan_column(columns["supplier_gstin"]).in_(pans),
        columns["bill_number"].in_(numbers),
        build_note_filter(columns),
    )
