"""Lists and totals a period's matches by status. Stored pairs and unreported bills stay in SQL."""

from collections.abc import Sequence
from dataclasses import dataclass
from operator import itemgetter
from typing import Any

from sqlalchemy import Select, func, select, true

from dhuri.core.context import ReadContext
from dhuri.core.index_hints import force_index
from dhuri.core.money import ZERO, round_money, sum_decimals
from dhuri.core.reports import PageRange, RecordLink, ReportResult, require_exportable_row_count
from dhuri.core.tables import Record
from dhuri.gst_returns.amounts import TAX_FIELDS, sum_tax
from dhuri.gst_returns.entities import GSTR2B_ROWS
from dhuri.gst_returns.gstr2b_matching import Match
from dhuri.gst_returns.gstr2b_near_pairs import near_pairs
from dhuri.gst_returns.gstr2b_open_entries import portal_rows, select_bills
from dhuri.gst_returns.gstr2b_pairs import BOOK_FIELDS
from dhuri.gst_returns.gstr2b_reconciliation import Reconciliation, list_imports, reconcile_period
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
ENTRY_FIELDS = (*ORDER_FIELDS, "ref_type", "supplier_gstin", "bill_number")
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
    computed = [build_entry(match) for match in reconciliation.matches if match.status == status]
    near_statement = select(*near_pairs[*ENTRY_FIELDS, *TOTAL_FIELDS, "remark"]).where(
        reconciliation.is_near_pair, near_pairs.status == status
    )
    near = fetch_entry_page(context, near_statement, PageRange(offset=0, limit=offset + limit))
    entries = computed + near.rows
    # Whatever the order of `entries`, this many selected entries come before the page.
    skipped_count = max(offset - len(entries), 0)
    selected_range = PageRange(offset=skipped_count, limit=offset + limit - skipped_count)
    selected = StatusPage([], 0, sum_totals([]))
    if status == Gstr2bStatus.ONLY_IN_BOOKS:
        statement = select_unreported_bills(reconciliation)
        selected = fetch_entry_page(context, statement, selected_range)
    if status == Gstr2bStatus.MATCHED:
        selected = fetch_entry_page(context, select_identical_pairs(reconciliation), selected_range)
    rows = sorted(entries + selected.rows, key=itemgetter(*ORDER_FIELDS))
    return StatusPage(
        rows[offset - skipped_count :][:limit],
        len(computed) + near.row_count + selected.row_count,
        sum_totals([*computed, near.totals, selected.totals]),
    )


def select_unreported_bills(reconciliation: Reconciliation) -> Select[Any]:
    bills = select_bills(reconciliation.unreported_sources, (*ENTRY_FIELDS, *TAX_FIELDS)).cte().c
    return select(*bills[ENTRY_FIELDS], (bills.igst + bills.cgst + bills.sgst).label("book_tax"))


def select_identical_pairs(reconciliation: Reconciliation) -> Select[Any]:
    columns = (
        portal_rows[f"book_{name}" if name in BOOK_FIELDS else name].label(name)
        for name in ENTRY_FIELDS
    )
    tax = portal_rows.igst + portal_rows.cgst + portal_rows.sgst
    statement = select(*columns, *map(tax.label, TOTAL_FIELDS)).where(
        reconciliation.is_identical_pair
    )
    # On statistics that predate an import, MySQL would seek once for each entry of the index.
    statement = statement.prefix_with(f"/*+ NO_SKIP_SCAN({GSTR2B_ROWS.name}) */")
    return force_index(statement, GSTR2B_ROWS.table, GSTR2B_PAIR_INDEX)


def fetch_entry_page(context: ReadContext, statement: Select[Any], page: PageRange) -> StatusPage:
    """`statement` selects ENTRY_FIELDS and some of TOTAL_FIELDS.

    The page and the totals share one query, so that MySQL materialises a union once.
    """
    columns = statement.selected_columns
    sums = {
        key: func.sum(columns[key]).label(f"total_{key}") for key in TOTAL_FIELDS if key in columns
    }
    summary = statement.with_only_columns(
        func.count().label("row_count"), *sums.values()
    ).subquery()
    name = columns.supplier_name
    # A redundant COLLATE would stop an index from giving the order.
    if getattr(name.type, "collation", None) != BINARY_COLLATION:
        name = name.collate(BINARY_COLLATION)
    statement = statement.order_by(name, columns.bill_date, columns.id)
    page_rows = statement.offset(page.offset).limit(page.limit).subquery()
    rows = context.fetch_rows(select(summary, page_rows).outerjoin_from(summary, page_rows, true()))
    totals = {key: rows[0][total.name] for key, total in sums.items()}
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
