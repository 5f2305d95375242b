"""The rows of the stock register: the items that have closing stock, or a flow in the period."""

from collections.abc import Sequence
from dataclasses import replace
from datetime import timedelta
from decimal import Decimal
from typing import Any
from uuid import UUID

from sqlalchemy import Select, or_, select

from dhuri.core.context import ReadContext
from dhuri.core.dates import ONE_DAY
from dhuri.core.index_hints import force_order_index
from dhuri.core.money import ZERO, sum_decimals
from dhuri.core.reports import ReportParams, ReportResult, fetch_report_page
from dhuri.core.tables import Record
from dhuri.inventory.entities import ITEMS
from dhuri.reports.aggregates import SumPart, add_parts
from dhuri.reports.item_rows import ITEM_FIELDS, describe_item_rows, fetch_item_page, items
from dhuri.reports.periods import partition_period
from dhuri.reports.stock_queries import StockQueries

# With more idle items, one sum over all items is faster than a lookup of each.
MAX_IDLE_ITEM_COUNT = 1000
NO_QTY = Decimal("0.000")
NO_SUMS = {"qty": NO_QTY, "in_qty": NO_QTY, "out_qty": NO_QTY, "value": Decimal("0.00")}


def fetch_register_page(context: ReadContext, params: ReportParams) -> ReportResult:
    queries = StockQueries(context, params)
    idle_item_ids = find_idle_item_ids(context, params, queries)
    if idle_item_ids is None:
        # DISTINCT makes MySQL materialise the CTE, and so run its subqueries once.
        rows = select_listed_stock(params, queries).distinct().cte()
        result = fetch_item_page(context, params, select(rows), ["value"])
    else:
        result = fetch_page_from_items(context, params, queries, idle_item_ids)
    if result.rows:
        add_period_figures(context, params, queries, result.rows)
    opening_values = queries.select_closing_values(params.start_date - ONE_DAY)
    opening_value = sum_decimals(context.session.scalars(opening_values))
    return replace(result, totals={"opening_value": opening_value, **result.totals})


def find_idle_item_ids(
    context: ReadContext, params: ReportParams, queries: StockQueries
) -> Sequence[UUID] | None:
    """Return the items without a flow in the period's whole months, or else in its last 30 days.

    Every other item has a row. Return None if it is faster to sum the stock of all items.
    """
    if params.limit is None or params.item_id:
        return None
    period = partition_period(params.start_date, params.end_date)[0]
    if period.is_whole_months:
        # One scan of a month finds most items, which saves a lookup for each of them.
        last_month = replace(period, start=(period.stop - ONE_DAY).replace(day=1))
        has_flow = or_(
            items.id.in_(queries.select_flow_item_ids(last_month)),
            queries.build_flow_filter(items.id, period),
        )
    else:
        last_days = replace(period, start=max(period.start, period.stop - timedelta(days=30)))
        has_flow = queries.build_flow_filter(items.id, last_days)
    statement = select(items.id).where(items.company_id == context.company.id, ~has_flow)
    item_ids = context.session.scalars(statement.limit(MAX_IDLE_ITEM_COUNT + 1)).all()
    return item_ids if len(item_ids) <= MAX_IDLE_ITEM_COUNT else None


def select_listed_stock(params: ReportParams, queries: StockQueries) -> Select[Any]:
    """Select `item_id`, and the closing `qty` and `value`, of the items that have a row."""
    stock = queries.select_closing_stock(params.end_date).c
    flow_filters = (
        queries.build_flow_filter(stock.item_id, period)
        for period in partition_period(params.start_date, params.end_date)
    )
    return select(*stock).where(or_(stock.qty != 0, stock.value != 0, *flow_filters))


def fetch_page_from_items(
    context: ReadContext, params: ReportParams, queries: StockQueries, idle_item_ids: Sequence[UUID]
) -> ReportResult:
    """Sum the closing stock by item only for `idle_item_ids` and for the items of the page."""
    unlisted_ids = set(idle_item_ids)
    if idle_item_ids:
        idle_stock = select_listed_stock(params, queries.restrict_to_items(idle_item_ids))
        unlisted_ids.difference_update(context.session.scalars(idle_stock))
    statement = (
        select(items.id.label("item_id"), *ITEM_FIELDS)
        .where(items.company_id == context.company.id, items.id.not_in(unlisted_ids))
        .order_by(items.name, items.id)
    )
    statement = force_order_index(statement, ITEMS.table, "name")
    rows, row_count = fetch_report_page(context, params, statement)
    describe_item_rows(rows, "item-ledger")
    if rows:
        page_queries = queries.restrict_to_items([row["item_id"] for row in rows])
        stock_by_item_id = fetch_item_sums(
            context, page_queries.list_closing_parts(params.end_date)
        )
        for row in rows:
            stock = stock_by_item_id.get(row["item_id"], NO_SUMS)
            row["qty"], row["value"] = stock["qty"], stock["value"]
    value = sum_decimals(context.session.scalars(queries.select_closing_values(params.end_date)))
    return ReportResult(rows, {"value": value or ZERO}, row_count=row_count)


def add_period_figures(
    context: ReadContext, params: ReportParams, queries: StockQueries, rows: Sequence[Record]
) -> None:
    """Add the opening, inward and outward figures to `rows`, which have the closing stock."""
    if params.limit:
        queries = queries.restrict_to_items([row["item_id"] for row in rows])
    changes = fetch_item_sums(
        context, queries.list_change_parts(params.start_date, params.end_date)
    )
    for row in rows:
        change = changes.get(row["item_id"], NO_SUMS)
        row["in_qty"], row["out_qty"] = change["in_qty"], change["out_qty"]
        row["opening_qty"] = row["qty"] - row["in_qty"] + row["out_qty"]
        row["opening_value"] = row["value"] - change["value"]


def fetch_item_sums(context: ReadContext, parts: Sequence[SumPart]) -> dict[UUID, Record]:
    return {row["item_id"]: row for row in context.fetch_rows(select(add_parts(parts)))}
