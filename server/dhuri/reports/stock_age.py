"""Inventory aging on any date, and today's slow movers."""

from dataclasses import replace
from datetime import timedelta
from typing import Any

from sqlalchemy import CTE, ColumnElement, case, func, select

from dhuri.core.context import ReadContext
from dhuri.core.dates import get_business_date
from dhuri.core.reports import (
    AS_OF_FILTER,
    BRANCH_FILTER,
    ITEM_FILTER,
    Chart,
    ChartPoint,
    Column,
    ColumnType,
    Filter,
    Report,
    ReportLink,
    ReportParams,
    ReportResult,
)
from dhuri.core.tenancy import ValuationMethod
from dhuri.inventory.aged_moves import MIN_AGE_DAYS
from dhuri.inventory.entities import STOCK_BALANCES, STOCK_LAYERS
from dhuri.inventory.permissions import STOCK_VIEW
from dhuri.ledger.permissions import STOCK_VIEW_COST
from dhuri.reports.aggregates import add_parts
from dhuri.reports.dated_stock_age import Cutoffs, select_dated_ages, sum_layers
from dhuri.reports.item_rows import ITEM_COLUMNS, fetch_item_page
from dhuri.reports.pages import build_share_chart
from dhuri.reports.stock import QTY_COLUMN, VALUE_COLUMN, build_value_headline
from dhuri.reports.stock_queries import LOCATION_FILTER, StockQueries

# Labels by minimum age in days.
AGE_BUCKETS = {0: "0–30 days", MIN_AGE_DAYS: "31–60 days", 61: "61–90 days", 91: "Over 90 days"}
AGE_LIMITS = list(AGE_BUCKETS)[1:]
AGE_FILTER = Filter("choice", "age", "Age", {str(age): label for age, label in AGE_BUCKETS.items()})
SLOW_COVER_DAY_COUNT = 180
WINDOW_FILTER = Filter(
    "choice",
    "days",
    "Usage over",
    {str(days): f"Last {days} days" for days in (90, 30, 180, 365)},
    is_required=True,
)

balances, layers = STOCK_BALANCES.table.c, STOCK_LAYERS.table.c


def select_cumulative_ages(context: ReadContext, params: ReportParams) -> CTE:
    queries, method = StockQueries(context, params), context.company.valuation
    cutoffs = {age: params.end_date - timedelta(days=age - 1) for age in AGE_LIMITS}
    if queries.latest_move_date <= params.end_date:
        return select_current_ages(queries, cutoffs, method)
    return select_dated_ages(queries, params.end_date, cutoffs, method)


def select_current_ages(queries: StockQueries, cutoffs: Cutoffs, method: ValuationMethod) -> CTE:
    """Select by item `qty_from_N` and `value_from_N`: the stock that is at least N days old."""
    layer_sums = [amount.label(key) for key, amount in sum_layers(cutoffs).items()]
    if method != ValuationMethod.WAVG:
        totals = (
            func.sum(layers[f"{name}_remaining"]).label(f"{name}_from_0")
            for name in ("qty", "value")
        )
        return queries.select_item_groups(layers).add_columns(*totals, *layer_sums).cte()

    # The layers hold no value, so each balance's value is split by their quantities.
    pools = (
        select(layers.balance_id, *layer_sums)
        .where(*queries.build_conditions(layers))
        .group_by(layers.balance_id)
        .subquery()
    )

    amounts: dict[str, ColumnElement[Any]] = {
        "qty_from_0": balances.qty,
        "value_from_0": balances.value,
    }
    for age in AGE_LIMITS:
        qty = amounts[f"qty_from_{age}"] = pools.c[f"qty_from_{age}"]
        amounts[f"value_from_{age}"] = func.round(balances.value * qty / balances.qty, 2)
    return (
        select(balances.item_id, *(func.sum(amount).label(key) for key, amount in amounts.items()))
        .join_from(pools, STOCK_BALANCES.table, balances.id == pools.c.balance_id)
        .group_by(balances.item_id)
        .cte()
    )


def build_inventory_aging(context: ReadContext, params: ReportParams) -> ReportResult:
    """Buckets are differences of cumulative amounts, so they sum to the stock value exactly."""
    stock = select_cumulative_ages(context, params).c
    buckets = {
        f"{name}_{age}": stock[f"{name}_from_{age}"]
        - (stock[f"{name}_from_{limit}"] if limit else 0)
        for age, limit in zip(AGE_BUCKETS, [*AGE_LIMITS, None], strict=True)
        for name in ("qty", "value")
    }
    statement = (
        select(stock.item_id, stock.qty_from_0.label("qty"), stock.value_from_0.label("value"))
        .add_columns(*(func.nullif(amount, 0).label(key) for key, amount in buckets.items()))
        .where((stock.qty_from_0 != 0) | (stock.value_from_0 != 0))
    )
    # Items with the oldest stock come first.
    rank = case(*((stock[f"qty_from_{age}"] > 0, age) for age in reversed(AGE_LIMITS)), else_=0)
    if age_choice := params.choices.get(AGE_FILTER.key):
        statement = statement.where(buckets[f"qty_{age_choice}"] > 0)
    total_keys = ["value", *(f"value_{age}" for age in AGE_BUCKETS)]
    result = fetch_item_page(context, params, statement, total_keys, rank=rank)
    points = [
        ChartPoint(
            label, [result.totals[f"value_{age}"]], ReportLink("inventory-aging", {"age": str(age)})
        )
        for age, label in AGE_BUCKETS.items()
    ]
    return replace(
        result,
        totals={key: result.totals[key] for key in ("value", "value_91")},
        headline=build_value_headline("Stock value", result),
        chart=Chart("donut", "Value by age", ["Value"], points, permission=STOCK_VIEW_COST),
    )


def build_slow_movers(context: ReadContext, params: ReportParams) -> ReportResult:
    """An item with no stock at the start of the window is too new to judge."""
    today, day_count = get_business_date(), int(params.choices[WINDOW_FILTER.key])
    start_date = today - timedelta(days=day_count - 1)
    queries = StockQueries(context, params)
    register = add_parts(
        queries.list_closing_parts(today) + queries.list_flow_parts(start_date, today)
    )
    stock = register.c
    cover_days = func.round(stock.qty * day_count / func.nullif(stock.out_qty, 0))
    statement = select(register, cover_days.label("cover_days")).where(
        stock.qty - stock.in_qty + stock.out_qty > 0,
        stock.qty * day_count > stock.out_qty * SLOW_COVER_DAY_COUNT,
    )
    # An order by value would reveal relative costs.
    rank = stock.value if context.caller.has_permission(STOCK_VIEW_COST) else None
    result = fetch_item_page(context, params, statement, ["value"], rank=rank)
    return replace(
        result,
        headline=build_value_headline("Tied up in slow stock", result),
        chart=build_share_chart("Value by item", result, params, "item", VALUE_COLUMN),
    )


STOCK_AGE_REPORTS = (
    Report(
        name="inventory-aging",
        title="Inventory ageing",
        section="Stock",
        description="How long the stock has been with you",
        icon="timer-sand",
        permissions=[STOCK_VIEW],
        filters=[AS_OF_FILTER, BRANCH_FILTER, LOCATION_FILTER, ITEM_FILTER, AGE_FILTER],
        columns=[
            *ITEM_COLUMNS,
            *(
                Column(f"qty_{age}", label, ColumnType.QUANTITY)
                for age, label in AGE_BUCKETS.items()
            ),
            QTY_COLUMN,
            VALUE_COLUMN,
            replace(VALUE_COLUMN, key="value_91", label="Value over 90 days"),
        ],
        build=build_inventory_aging,
    ),
    Report(
        name="slow-movers",
        title="Slow movers",
        section="Stock",
        description="Stock that is idle, or would last over six months",
        icon="speedometer-slow",
        permissions=[STOCK_VIEW],
        filters=[WINDOW_FILTER, BRANCH_FILTER, LOCATION_FILTER],
        columns=[
            *ITEM_COLUMNS,
            replace(QTY_COLUMN, label="In stock"),
            Column("out_qty", "Used or sold", ColumnType.QUANTITY),
            Column("cover_days", "Days of stock", ColumnType.QUANTITY),
            replace(VALUE_COLUMN, is_key_figure=True),
        ],
        build=build_slow_movers,
    ),
)
