"""Lists and totals a period's matches by status. Stored pairs and unreported bills stay in SQL."""

from collections.abc import Sequence
from dataclasses import dataclass
from operator import itemgetter

from sqlalchemy import CTE, ColumnElement, func, select, true

from dhuri.core.context import ReadContext
from dhuri.core.index_hints import force_index
from dhuri.core.money import ZERO, round_money, sum_decimals
from dhuri.core.reports import PageRange, RecordLink, ReportResult, require_exportable_row_count
from dhuri.core.tables import Record
from dhuri.gst_returns.amounts import TAX_FIELDS, sum_tax
from dhuri.gst_returns.entities import GSTR2B_ROWS
from dhuri.gst_returns.gstr2b_matching import Match
from dhuri.gst_returns.gstr2b_pairs import BOOK_FIELDS, portal_rows
from dhuri.gst_returns.gstr2b_reconciliation import Reconciliation, list_imports, reconcile_period
from dhuri.gst_returns.inward import select_matching_supplies
from dhuri.gst_returns.models import BINARY_COLLATION, GSTR2B_PAIR_INDEX
from dhuri.gst_returns.periods import ReturnPeriod, resolve_period
from dhuri.gst_returns.schemas import Gstr2bStatus, Gstr2bStatusTotal, Gstr2bSummary, ReturnQuery

STATUS_LABELS: dict[str, str] = {
    Gstr2bStatus.MISMATCHED: "Details differ",
    Gstr2bStatus.ONLY_IN_BOOKS: "Not in GSTR-2B",
    Gstr2bStatus.ONLY_IN_GSTR2B: "Not in your books",
    Gstr2bStatus.SUGGESTED: "Likely match",
    Gstr2bStatus.MATCHED: "Matched",
}
ORDER_FIELDS = ("supplier_name", "bill_date", "id")
ENTRY_FIELDS = (*ORDER_FIELDS, "ref_type", "supplier_gstin", "bill_number", *TAX_FIELDS)
TOTAL_FIELDS = ("portal_tax", "book_tax")


@dataclass(frozen=True)
class StatusPage:
    """`row_count` and `totals` cover every entry of the status."""

    rows: list[Record]
    row_count: int
    totals: Record


def fetch_comparison_page(
    context: ReadContext, period: ReturnPeriod, chosen_status: str | None, page: PageRange
) -> ReportResult:
    """Order by status, then by ORDER_FIELDS."""
    reconciliation = reconcile_period(context, period)
    statuses = [chosen_status] if chosen_status else list(STATUS_LABELS)
    limit = page.limit
    if limit is None:
        limit = sum(fetch_status_page(context, reconciliation, key).row_count for key in statuses)
        require_exportable_row_count(limit)

    rows: list[Record] = []
    row_count, totals = 0, []
    for status in statuses:
        offset = max(page.offset - row_count, 0)
        status_page = fetch_status_page(context, reconciliation, status, offset, limit - len(rows))
        rows += (describe_entry(entry, status) for entry in status_page.rows)
        row_count += status_page.row_count
        totals.append(status_page.totals)
    return ReportResult(rows, sum_totals(totals), row_count=row_count)


def summarize_reconciliation(context: ReadContext, query: ReturnQuery) -> Gstr2bSummary:
    period = resolve_period(context, query)
    reconciliation = reconcile_period(context, period)
    totals = []
    for status, label in STATUS_LABELS.items():
        page = fetch_status_page(context, reconciliation, status)
        tax = page.totals["portal_tax" if status == Gstr2bStatus.ONLY_IN_GSTR2B else "book_tax"]
        totals.append(
            Gstr2bStatusTotal(
                status=status, label=label, document_count=page.row_count, tax=round_money(tax)
            )
        )
    imports = [row.model_dump() for row in list_imports(context, period)]
    return Gstr2bSummary(imports=imports, totals=totals)


def fetch_status_page(
    context: ReadContext,
    reconciliation: Reconciliation,
    status: str,
    offset: int = 0,
    limit: int = 0,
) -> StatusPage:
    """Merge the computed matches of `status` with the entries that SQL selects for it."""
    entries = [build_entry(match) for match in reconciliation.matches if match.status == status]
    # Whatever the order of `entries`, this many selected entries come before the page.
    skipped_count = max(offset - len(entries), 0)
    selected_range = PageRange(offset=skipped_count, limit=offset + limit - skipped_count)
    selected = StatusPage([], 0, sum_totals([]))
    if status == Gstr2bStatus.ONLY_IN_BOOKS:
        selected = fetch_unreported_bills(context, reconciliation, selected_range)
    if status == Gstr2bStatus.MATCHED:
        selected = fetch_stored_pairs(context, reconciliation, selected_range)
    rows = sorted(entries + selected.rows, key=itemgetter(*ORDER_FIELDS))
    return StatusPage(
        rows[offset - skipped_count :][:limit],
        len(entries) + selected.row_count,
        sum_totals([*entries, selected.totals]),
    )


def fetch_unreported_bills(
    context: ReadContext, reconciliation: Reconciliation, page: PageRange
) -> StatusPage:
    bills = select_matching_supplies(
        context, reconciliation.period, ENTRY_FIELDS, reconciliation.build_unreported_filter
    ).cte()
    name = bills.c.supplier_name.collate(BINARY_COLLATION)
    return fetch_entry_page(context, bills, name, ["book_tax"], page)


def fetch_stored_pairs(
    context: ReadContext, reconciliation: Reconciliation, page: PageRange
) -> StatusPage:
    columns = (
        portal_rows[f"book_{name}" if name in BOOK_FIELDS else name].label(name)
        for name in ENTRY_FIELDS
    )
    statement = select(*columns).where(reconciliation.is_stored_pair)
    pairs = force_index(statement, GSTR2B_ROWS.table, GSTR2B_PAIR_INDEX).cte()
    return fetch_entry_page(context, pairs, pairs.c.supplier_name, TOTAL_FIELDS, page)


def fetch_entry_page(
    context: ReadContext,
    entries: CTE,
    name_column: ColumnElement[str],
    tax_keys: Sequence[str],
    page: PageRange,
) -> StatusPage:
    """`name_column` has BINARY_COLLATION. Each of `tax_keys` gets the entry's tax.

    The page and the totals share one query, so that MySQL materialises a union once.
    """
    tax = entries.c.igst + entries.c.cgst + entries.c.sgst
    summary = select(func.count().label("row_count"), func.sum(tax).label("total")).subquery()
    statement = select(entries, *(tax.label(key) for key in tax_keys))
    statement = statement.order_by(name_column, *entries.c["bill_date", "id"])
    page_rows = statement.offset(page.offset).limit(page.limit).subquery()
    rows = context.fetch_rows(select(summary, page_rows).outerjoin_from(summary, page_rows, true()))
    totals = dict.fromkeys(tax_keys, rows[0]["total"])
    return StatusPage([row for row in rows if row["id"]], rows[0]["row_count"], totals)


def build_entry(match: Match) -> Record:
    return match.entry | {
        "remark": match.remark,
        "book_tax": match.bill and sum_tax(match.bill),
        "portal_tax": sum_tax(match.portal_row),
    }


def describe_entry(entry: Record, status: str) -> Record:
    link = RecordLink(entry["ref_type"], entry["id"]) if "ref_type" in entry else None
    return {
        "remark": "",
        "portal_tax": None,
        **entry,
        "status": STATUS_LABELS[status],
        "link": link,
    }


def sum_totals(entries: Sequence[Record]) -> Record:
    return {
        name: sum_decimals(entry.get(name) or ZERO for entry in entries) for name in TOTAL_FIELDS
    }
