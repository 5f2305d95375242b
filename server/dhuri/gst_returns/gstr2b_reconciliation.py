"""Compares a period's GSTR-2B with the books. Each view matches the rows without a stored pair."""

from collections.abc import Sequence
from dataclasses import dataclass
from datetime import date, timedelta
from math import ceil, floor

from sqlalchemy import ColumnElement, Date, Integer, String, and_, false, func, or_
from sqlmodel import col

from dhuri.core.columns import BinaryUuid
from dhuri.core.context import ReadContext
from dhuri.core.tables import Record
from dhuri.gst_returns.gstr2b_matching import (
    AMOUNT_TOLERANCE,
    BILL_TOLERANCE_DAYS,
    Match,
    build_pan_key,
    match_rows,
)
from dhuri.gst_returns.gstr2b_near_pairs import build_valid_filter, near_pairs, select_near_values
from dhuri.gst_returns.gstr2b_open_entries import (
    bind_list,
    build_pan_column,
    build_row_filter,
    create_supplier_filter,
    filter_sources,
    list_bills,
    list_open_sources,
    list_portal_rows,
    portal_rows,
)
from dhuri.gst_returns.gstr2b_pairs import list_void_book_ids
from dhuri.gst_returns.gstr2b_versions import remove_amended_rows
from dhuri.gst_returns.inward import FilterBuilder, InwardSource
from dhuri.gst_returns.models import Gstr2bImport
from dhuri.gst_returns.periods import ReturnPeriod

# In whole rupees, for the sum of `igst` and `cgst`.
TAX_SUM_TOLERANCE = ceil(2 * AMOUNT_TOLERANCE)


@dataclass(frozen=True)
class Reconciliation:
    """Each row and bill of a period is in `matches`, is in a stored pair, or is unreported."""

    matches: list[Match]
    is_identical_pair: ColumnElement[bool]
    """A condition on `portal_rows`."""
    is_near_pair: ColumnElement[bool]
    """A condition on `near_pairs`."""
    unreported_sources: list[InwardSource]
    """The open bills that are in no near pair and not in `matches`."""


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
        no_bills = filter_sources(list_open_sources(context, period), lambda _: false())
        return Reconciliation([], false(), false(), no_bills)
    is_own_row = build_row_filter(context, period.gstin)
    is_in_period = portal_rows.month_start.between(months[0], months[-1])
    void_ids = list_void_book_ids(context, period.gstin)
    is_void = portal_rows.book_id.in_(void_ids)
    is_valid = build_valid_filter(context, period.gstin, is_own_row & is_void)
    is_open = portal_rows.book_id.is_(None) | is_void
    is_unpaired = (
        is_own_row & is_open & portal_rows.id.not_in(select_near_values("row_id", is_valid))
    )
    near_bill_ids = select_near_values("id", is_valid)
    sources = filter_sources(
        list_open_sources(context, ReturnPeriod(period.gstin), void_ids),
        lambda supplies: supplies["id"].not_in(near_bill_ids),
    )
    matches = match_open_rows(context, period, is_unpaired, is_in_period, sources)
    matched_ids = bind_list({match.bill["id"] for match in matches if match.bill}, BinaryUuid())

    def build_period_filter(
        month_start: ColumnElement[date], book_date: ColumnElement[date]
    ) -> ColumnElement[bool]:
        return month_start.between(months[0], months[-1]) | build_date_filter(period, book_date)

    return Reconciliation(
        matches,
        is_own_row & ~is_open & build_period_filter(portal_rows.month_start, portal_rows.book_date),
        is_valid & build_period_filter(near_pairs.month_start, near_pairs.date),
        filter_sources(
            sources,
            lambda bills: (
                build_date_filter(period, bills["date"]) & bills["id"].not_in(matched_ids)
            ),
        ),
    )


def build_date_filter(period: ReturnPeriod, book_date: ColumnElement[date]) -> ColumnElement[bool]:
    return book_date.between(period.start_date, period.end_date)


def match_open_rows(
    context: ReadContext,
    period: ReturnPeriod,
    is_open: ColumnElement[bool],
    is_in_period: ColumnElement[bool],
    sources: Sequence[InwardSource],
) -> list[Match]:
    """Return the matches of the `is_open` rows that are in `period`, or whose bill is."""
    rows = list_portal_rows(context, is_open & is_in_period)
    sources = filter_sources(sources, create_supplier_filter(context, is_open))
    bills = list_bills(
        context, filter_sources(sources, lambda bills: build_date_filter(period, bills["date"]))
    )
    entries = rows + bills
    if not entries:
        return []

    # A supplier can report a bill, and the company can enter it, in any other period. Those
    # entries compete with each other too, so every possible pair of the supplier takes part.
    pans = bind_list(set(map(build_pan_key, entries)), String())
    has_pan = build_pan_column(portal_rows.supplier_gstin).in_(pans)
    rows += list_portal_rows(context, is_open & ~is_in_period & has_pan)
    build_candidate_filter = create_candidate_filter(rows)
    other_sources = filter_sources(
        sources,
        lambda supplies: and_(
            ~build_date_filter(period, supplies["date"]),
            build_pan_column(supplies["supplier_gstin"]).in_(pans),
            build_candidate_filter(supplies),
        ),
    )
    bills += list_bills(context, other_sources)

    entry_ids = {entry["id"] for entry in entries}
    return [
        match
        for match in match_rows(remove_amended_rows(rows), bills)
        if any(entry and entry["id"] in entry_ids for entry in (match.portal_row, match.bill))
    ]


def create_candidate_filter(rows: Sequence[Record]) -> FilterBuilder:
    """Each of MATCH_PASSES needs an equal number, close dates or close amounts."""
    day_offsets = range(-BILL_TOLERANCE_DAYS, BILL_TOLERANCE_DAYS + 1)
    dates = {row["bill_date"] for row in rows}
    close_dates = bind_list(
        {day + timedelta(days=offset) for day in dates for offset in day_offsets}, Date()
    )
    tax_offsets = range(-TAX_SUM_TOLERANCE, TAX_SUM_TOLERANCE + 1)
    tax_sums = {floor(row["igst"] + row["cgst"]) for row in rows}
    close_tax_sums = bind_list(
        {tax_sum + offset for tax_sum in tax_sums for offset in tax_offsets}, Integer()
    )
    numbers = bind_list({row["bill_number"] for row in rows}, String())
    return lambda supplies: or_(
        supplies["bill_date"].in_(close_dates),
        func.floor(supplies["igst"] + supplies["cgst"]).in_(close_tax_sums),
        supplies["bill_number"].in_(numbers),
    )
