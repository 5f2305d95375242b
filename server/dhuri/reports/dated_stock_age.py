"""The ages of the stock on a date, worked back from today's layers through the aged moves."""

from collections.abc import Mapping
from datetime import date
from typing import Any

from sqlalchemy import CTE, ColumnElement, case, func, select

from dhuri.core.dates import ONE_DAY, get_day_start
from dhuri.core.index_hints import force_index
from dhuri.core.tenancy import ValuationMethod
from dhuri.inventory.models import AGED_MOVE_INDEX, AgedStockMove, StockLayer
from dhuri.reports.aggregates import SumPart, Sums, add_parts
from dhuri.reports.stock_queries import StockQueries

Cutoffs = Mapping[int, date]
"""By minimum age in days: the first receipt date that is too recent."""

# One document with a mistyped year can put the latest move decades ahead.
MAX_LISTED_DATE_COUNT = 10 * 366

layers, aged_moves = StockLayer.__table__.c, AgedStockMove.__table__.c


def select_dated_ages(
    queries: StockQueries, end_date: date, cutoffs: Cutoffs, method: ValuationMethod
) -> CTE:
    """Select the columns of `select_current_ages`, as on `end_date`."""
    parts: list[SumPart] = [
        (statement, {f"{name}_from_0": amount for name, amount in sums.items()})
        for statement, sums in queries.list_closing_parts(end_date)
    ]
    is_old = layers.received_at < get_day_start(max(cutoffs.values()))
    parts.append((queries.select_item_groups(layers).where(is_old), sum_layers(cutoffs)))
    parts.append(build_later_moves_part(queries, end_date, cutoffs))
    return average_values(parts, cutoffs) if method == ValuationMethod.WAVG else add_parts(parts)


def sum_layers(cutoffs: Cutoffs) -> Sums:
    return {
        f"{name}_from_{age}": func.sum(
            case((layers.received_at < get_day_start(cutoff), layers[f"{name}_remaining"]), else_=0)
        )
        for age, cutoff in cutoffs.items()
        for name in ("qty", "value")
    }


def build_later_date_filter(queries: StockQueries, end_date: date) -> ColumnElement[bool]:
    """Unlike a range, a list of dates lets the index skip the moves of recent receipts."""
    first_date = max(end_date + ONE_DAY, queries.first_move_date)
    day_count = (queries.latest_move_date - first_date).days + 1
    if day_count > MAX_LISTED_DATE_COUNT:
        return aged_moves.date > end_date
    return aged_moves.date.in_([first_date + index * ONE_DAY for index in range(day_count)])


def build_later_moves_part(queries: StockQueries, end_date: date, cutoffs: Cutoffs) -> SumPart:
    statement = queries.select_item_groups(aged_moves).where(
        build_later_date_filter(queries, end_date), aged_moves.received_on < max(cutoffs.values())
    )
    sums: Sums = {
        f"{name}_from_{age}": -func.sum(
            case((aged_moves.received_on < cutoff, aged_moves[name]), else_=0)
        )
        for age, cutoff in cutoffs.items()
        for name in ("qty", "value")
    }
    return force_index(statement, AgedStockMove.__table__, AGED_MOVE_INDEX), sums


def average_values(parts: list[SumPart], cutoffs: Cutoffs) -> CTE:
    """Split the value at each location by quantity, because layers hold no value under WAVG."""
    location_parts = []
    for statement, sums in parts:
        location_id = statement.columns_clause_froms[0].c.location_id
        location_parts.append((statement.add_columns(location_id).group_by(location_id), sums))
    stock = add_parts(location_parts).c
    amounts: dict[str, ColumnElement[Any]] = {}
    for age in (0, *cutoffs):
        qty = amounts[f"qty_from_{age}"] = stock[f"qty_from_{age}"]
        share = func.round(stock.value_from_0 * qty / func.nullif(stock.qty_from_0, 0), 2)
        amounts[f"value_from_{age}"] = func.coalesce(share, 0) if age else stock.value_from_0
    item_sums = (func.sum(amount).label(key) for key, amount in amounts.items())
    return select(stock.item_id, *item_sums).group_by(stock.item_id).cte()
