"""Compares a period's GSTR-2B with the books. Each view matches the rows without a stored pair."""

from collections import Counter
from collections.abc import Collection, Hashable, Iterable, Sequence
from dataclasses import dataclass
from datetime import date, timedelta
from typing import Any

from sqlalchemy import (
    BindParameter,
    ColumnElement,
    Date,
    String,
    bindparam,
    case,
    false,
    func,
    or_,
    select,
    true,
)
from sqlalchemy.types import TypeEngine
from sqlmodel import col

from dhuri.core.columns import BinaryUuid
from dhuri.core.context import ReadContext
from dhuri.core.dates import ONE_DAY, get_year_start
from dhuri.core.tables import Record
from dhuri.gst_returns.gstr2b_matching import (
    AMOUNT_TOLERANCE,
    BILL_TOLERANCE_DAYS,
    NOTE_TOLERANCE_DAYS,
    Match,
    build_number_key,
    build_pan_key,
    match_rows,
)
from dhuri.gst_returns.gstr2b_pairs import (
    EQUAL_FIELDS,
    build_open_bill_filter,
    build_reportable_filter,
    build_row_filter,
    list_void_book_ids,
    portal_rows,
    select_by_book_id,
    select_paired_ids,
)
from dhuri.gst_returns.inward import Columns, FilterBuilder, select_matching_supplies
from dhuri.gst_returns.models import BINARY_COLLATION, Gstr2bImport
from dhuri.gst_returns.periods import ReturnPeriod

SHARED_FIELDS = ("id", "supplier_name", "place_of_supply", "has_input_credit", *EQUAL_FIELDS)
ROW_FIELDS = (*SHARED_FIELDS, "taxable", "month_start", "kind", "original_number", "original_date")
BILL_FIELDS = (*SHARED_FIELDS, "ref_type", "number", "date")


@dataclass(frozen=True)
class Reconciliation:
    """Each row and bill of `period` is in `matches`, is in a stored pair, or is unreported."""

    period: ReturnPeriod
    matches: list[Match]
    is_stored_pair: ColumnElement[bool]
    """A condition on `portal_rows`."""
    build_unmatched_filter: FilterBuilder
    """Matches the reportable supplies that are not in `matches`."""
    build_unreported_filter: FilterBuilder
    """Matches those of them that are in no stored pair."""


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
        return Reconciliation(period, [], false(), lambda _: false(), lambda _: false())
    is_own_row = build_row_filter(context, period.gstin)
    is_in_period = portal_rows.month_start.between(months[0], months[-1])
    is_void = portal_rows.book_id.in_(list_void_book_ids(context, period.gstin))
    is_open = portal_rows.book_id.is_(None) | is_void
    has_open_rows = create_supplier_filter(context, is_own_row & is_open)
    bills = list_open_bills(context, period, has_open_rows)
    matches = match_open_rows(
        context, period, is_own_row & is_open, is_in_period, bills, has_open_rows
    )
    matched_ids = {match.bill["id"] for match in matches if match.bill}
    matched_id_list = bind_list(matched_ids, BinaryUuid())
    unmatched_id_list = bind_list({bill["id"] for bill in bills} - matched_ids, BinaryUuid())

    def build_unreported_filter(supplies: Columns) -> ColumnElement[bool]:
        # `bills` has every open bill that `has_open_rows` matches, so their pairs need no lookup.
        return case(
            (has_open_rows(supplies), supplies["id"].in_(unmatched_id_list)),
            else_=build_open_bill_filter(context, supplies),
        )

    has_period_bill = portal_rows.book_date.between(period.start_date, period.end_date)
    return Reconciliation(
        period,
        matches,
        is_own_row & ~is_open & (is_in_period | has_period_bill),
        lambda supplies: supplies["id"].not_in(matched_id_list) & build_reportable_filter(supplies),
        build_unreported_filter,
    )


def bind_list(values: Iterable[object], value_type: TypeEngine[Any]) -> BindParameter[Any]:
    """Each source of a union repeats the list, and a shared parameter is encoded only once."""
    return bindparam(None, list(values), value_type, expanding=True)


def create_supplier_filter(context: ReadContext, is_open: ColumnElement[bool]) -> FilterBuilder:
    """Match the supplies whose supplier has an `is_open` row that their sign can pair with."""
    statement = select_by_book_id(
        build_pan_column(portal_rows.supplier_gstin), portal_rows.taxable <= AMOUNT_TOLERANCE
    )
    rows = context.execute_query(statement.where(is_open).distinct()).all()
    pans = bind_list({pan for pan, _ in rows}, String())
    note_pans = bind_list({pan for pan, can_pair_note in rows if can_pair_note}, String())

    def build_filter(supplies: Columns) -> ColumnElement[bool]:
        pan = build_pan_column(supplies["supplier_gstin"])
        return case((build_note_filter(supplies), pan.in_(note_pans)), else_=pan.in_(pans))

    return build_filter


def build_note_filter(columns: Columns) -> ColumnElement[bool]:
    return columns["igst"] + columns["cgst"] < 0


def match_open_rows(
    context: ReadContext,
    period: ReturnPeriod,
    is_open: ColumnElement[bool],
    is_in_period: ColumnElement[bool],
    period_bills: Sequence[Record],
    has_open_rows: FilterBuilder,
) -> list[Match]:
    """Return the matches of the `is_open` rows that are in `period`, or whose bill is."""
    rows, bills = list_portal_rows(context, is_open & is_in_period), list(period_bills)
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
            lambda supplies: has_open_rows(supplies) & build_candidate_filter(supplies),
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


def build_pan_column(gstin: ColumnElement[str]) -> ColumnElement[str]:
    return func.substring(gstin, 3, 10).collate(BINARY_COLLATION)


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


def list_portal_rows(context: ReadContext, condition: ColumnElement[bool]) -> list[Record]:
    statement = select_by_book_id(*portal_rows[ROW_FIELDS]).where(condition)
    return context.fetch_rows(statement.order_by(portal_rows.id))


def list_open_bills(
    context: ReadContext, period: ReturnPeriod, build_filter: FilterBuilder = lambda _: true()
) -> list[Record]:
    paired_ids = select_paired_ids(context, period)

    def build_open_filter(supplies: Columns) -> ColumnElement[bool]:
        is_unpaired = supplies["id"].not_in(paired_ids)
        return build_filter(supplies) & is_unpaired & build_reportable_filter(supplies)

    field_names = (*BILL_FIELDS, "taxed_value")
    bills = select_matching_supplies(context, period, field_names, build_open_filter).subquery().c
    statement = select(*bills[BILL_FIELDS], bills.taxed_value.label("taxable"))
    return context.fetch_rows(statement.order_by(bills.id))


def remove_amended_rows(rows: Sequence[Record]) -> list[Record]:
    """Keep only the latest version of each document."""
    latest_rows = {}
    for row in sorted(rows, key=lambda row: (row["month_start"], row["original_number"])):
        number = row["original_number"] or row["bill_number"]
        bill_date = row["original_date"] or row["bill_date"]
        latest_rows[row["supplier_gstin"], row["kind"], number.upper(), bill_date] = row
    return list(latest_rows.values())
