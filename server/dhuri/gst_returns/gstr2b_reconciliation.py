"""Compares a period's GSTR-2B with the books. Nothing is stored, so a correction shows at once."""

from collections import Counter
from collections.abc import Collection, Hashable, Sequence
from datetime import date, timedelta

from sqlalchemy import ColumnElement, FromClause, Subquery, func, or_, select
from sqlmodel import col

from dhuri.core.context import ReadContext
from dhuri.core.dates import get_year_start
from dhuri.core.index_hints import force_index
from dhuri.core.money import round_money, sum_decimals
from dhuri.core.tables import Record
from dhuri.gst_returns.amounts import sum_tax
from dhuri.gst_returns.entities import GSTR2B_ROWS
from dhuri.gst_returns.gstr2b_matching import (
    BILL_TOLERANCE_DAYS,
    NOTE_TOLERANCE_DAYS,
    Match,
    build_number_key,
    build_pan_key,
    match_rows,
)
from dhuri.gst_returns.inward import build_taxed_value_column, select_inward_supplies
from dhuri.gst_returns.models import Gstr2bImport
from dhuri.gst_returns.periods import ReturnPeriod, resolve_period
from dhuri.gst_returns.schemas import Gstr2bStatus, Gstr2bStatusTotal, Gstr2bSummary, ReturnQuery

STATUS_LABELS: dict[str, str] = {
    Gstr2bStatus.MISMATCHED: "Details differ",
    Gstr2bStatus.ONLY_IN_BOOKS: "Not in GSTR-2B",
    Gstr2bStatus.ONLY_IN_GSTR2B: "Not in your books",
    Gstr2bStatus.SUGGESTED: "Likely match",
    Gstr2bStatus.MATCHED: "Matched",
}

MONTH_INDEX = "ix_gstr2b_rows_company_id_gstin_month_start"
UNUSED_FIELDS = {"company_id", "revision", "import_id", "gstin", "party_id", "is_import", "total"}

portal_rows = GSTR2B_ROWS.table.c


def list_imports(context: ReadContext, period: ReturnPeriod) -> Sequence[Gstr2bImport]:
    month_start = col(Gstr2bImport.month_start)
    statement = context.select_rows(Gstr2bImport).where(
        Gstr2bImport.gstin == period.gstin,
        month_start.between(period.start_date.replace(day=1), period.end_date),
    )
    return context.session.exec(statement.order_by(month_start)).all()


def reconcile_period(context: ReadContext, period: ReturnPeriod) -> list[Match]:
    """Return the matches of the period's rows and bills, or none until GSTR-2B is imported."""
    months = [row.month_start for row in list_imports(context, period)]
    if not months:
        return []
    is_in_period = portal_rows.month_start.in_(months)
    rows = list_portal_rows(context, period, is_in_period)
    bills = list_bills(context, select_inward_supplies(context, period))
    entries = rows + bills
    if not entries:
        return []

    # A supplier can report a bill, and the company can enter it, in another period.
    unpaired_pans = find_unpaired_pans(rows, bills)
    is_candidate = build_candidate_filter(GSTR2B_ROWS.table, entries, unpaired_pans)
    is_amendment = portal_rows.original_number != ""
    first_date: date = min(entry["bill_date"] for entry in entries)
    first_date -= timedelta(days=NOTE_TOLERANCE_DAYS)
    # Numbers are compared within a financial year, and no bill is reported before its date.
    is_recent = portal_rows.month_start >= get_year_start(first_date)
    rows += list_portal_rows(
        context, period, ~is_in_period & is_recent & (is_candidate | is_amendment)
    )
    supplies = select_inward_supplies(context, ReturnPeriod(period.gstin, first_date))
    bills += list_bills(
        context,
        supplies,
        ~supplies.c.date.between(period.start_date, period.end_date),
        build_candidate_filter(supplies, entries, unpaired_pans),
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


def build_candidate_filter(
    table: FromClause, entries: Sequence[Record], unpaired_pans: Collection[Hashable]
) -> ColumnElement[bool]:
    """Match the notes of `table`, and its bills with the number or near the date of an entry."""
    offsets = range(-BILL_TOLERANCE_DAYS, BILL_TOLERANCE_DAYS + 1)
    dates = {entry["bill_date"] for entry in entries}
    near_dates = {day + timedelta(days=offset) for day in dates for offset in offsets}
    pan = func.substring(table.c.supplier_gstin, 3, 10)
    return or_(
        table.c.bill_date.in_(near_dates) & pan.in_(unpaired_pans),
        table.c.bill_number.in_({entry["bill_number"] for entry in entries} - {""}),
        table.c.taxable < 0,
    )


def list_portal_rows(
    context: ReadContext, period: ReturnPeriod, condition: ColumnElement[bool]
) -> list[Record]:
    columns = (column for column in portal_rows if column.name not in UNUSED_FIELDS)
    statement = select(*columns).where(
        portal_rows.company_id == context.company.id, portal_rows.gstin == period.gstin, condition
    )
    statement = force_index(statement, GSTR2B_ROWS.table, MONTH_INDEX)
    return context.fetch_rows(statement.order_by(portal_rows.id))


def list_bills(
    context: ReadContext, supplies: Subquery, *conditions: ColumnElement[bool]
) -> list[Record]:
    """List the `supplies` that a supplier has to report: those with a GSTIN and with tax."""
    columns = [column for column in supplies.c if column.name not in {"taxable", *UNUSED_FIELDS}]
    statement = select(*columns, build_taxed_value_column(supplies).label("taxable")).where(
        supplies.c.supplier_gstin.is_not(None), supplies.c.igst + supplies.c.cgst != 0, *conditions
    )
    return context.fetch_rows(statement.order_by(supplies.c.id))


def remove_amended_rows(rows: Sequence[Record]) -> list[Record]:
    """Keep only the latest version of each document."""
    latest_rows = {}
    for row in sorted(rows, key=lambda row: (row["month_start"], row["original_number"])):
        number = row["original_number"] or row["bill_number"]
        bill_date = row["original_date"] or row["bill_date"]
        latest_rows[row["supplier_gstin"], row["kind"], number.upper(), bill_date] = row
    return list(latest_rows.values())


def summarize_reconciliation(context: ReadContext, query: ReturnQuery) -> Gstr2bSummary:
    period = resolve_period(context, query)
    matches = reconcile_period(context, period)
    totals = []
    for status, label in STATUS_LABELS.items():
        taxes = [sum_tax(match.entry) for match in matches if match.status == status]
        tax = round_money(sum_decimals(taxes))
        totals.append(
            Gstr2bStatusTotal(status=status, label=label, document_count=len(taxes), tax=tax)
        )
    imports = [row.model_dump() for row in list_imports(context, period)]
    return Gstr2bSummary(imports=imports, totals=totals)
