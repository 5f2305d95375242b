"""Pages an aggregate in SQL, so that a report of 20,000 items sends one page to Python."""

from collections.abc import Callable, Sequence
from typing import Any

from sqlalchemy import Select, func, select, true

from dhuri.core.context import ReadContext
from dhuri.core.money import ZERO, sum_decimals
from dhuri.core.reports import (
    Chart,
    ChartPoint,
    Column,
    PageRange,
    ReportResult,
    fetch_summarised_page,
)
from dhuri.reports.tables import MAX_DONUT_POINT_COUNT


def fetch_totalled_page(
    context: ReadContext,
    page: PageRange,
    statement: Select[Any],
    total_keys: Sequence[str],
    order_rows: Callable[[Select[Any]], Select[Any]] = lambda statement: statement,
) -> ReportResult:
    """Return a page of the ordered `statement`, with totals over all its rows.

    `order_rows` adds the joins and the order that the page needs, and the totals do not.

    The query contains `statement` twice, so a costly part of it should be a CTE, which MySQL
    materialises once. A window function would buffer every row again for each total.
    """
    columns = statement.order_by(None).subquery().c
    sums = (func.sum(columns[key]).label(f"total_{key}") for key in total_keys)
    summary = select(func.count().label("row_count"), *sums).subquery()
    source = statement.columns_clause_froms[0]
    statement = statement.select_from(source.join(summary, true())).add_columns(*summary.c)
    rows, summary_row = fetch_summarised_page(context, page, order_rows(statement))
    totals = {key: summary_row.get(f"total_{key}") or ZERO for key in total_keys}
    return ReportResult(rows, totals, row_count=summary_row.get("row_count", 0))


def build_share_chart(
    title: str, result: ReportResult, page: PageRange, label_key: str, value_column: Column
) -> Chart | None:
    """Chart the first page of a result that is ordered by `value_column`, largest first."""
    if page.offset:
        return None
    key = value_column.key
    rows = result.rows[: MAX_DONUT_POINT_COUNT - 1]
    points = [ChartPoint(row[label_key], [row[key]], row.get("link")) for row in rows]
    if remainder := result.totals[key] - sum_decimals(row[key] for row in rows):
        points.append(ChartPoint("Others", [remainder]))
    return Chart(
        "donut", title, [value_column.label], points, value_column.type, value_column.permission
    )
