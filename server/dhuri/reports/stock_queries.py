"""Stock on any date, worked back from today's balances through the monthly totals."""

from dataclasses import replace
from datetime import date
from typing import Any
from uuid import UUID

from sqlalchemy import CTE, ColumnElement, Select, Table, case, func, select

from dhuri.companies.entities import LOCATIONS
from dhuri.core.context import ReadContext
from dhuri.core.dates import ONE_DAY, get_business_date
from dhuri.core.index_hints import force_index
from dhuri.core.reports import Filter, Options, ReportParams
from dhuri.inventory.entities import STOCK_BALANCES, STOCK_MONTH_TOTALS, STOCK_MOVES
from dhuri.inventory.models import (
    STOCK_BALANCE_INDEX,
    STOCK_MONTH_INDEX,
    STOCK_MOVE_INDEX,
    STOCK_TOTAL_INDEX,
)
from dhuri.inventory.posting import STOCK_ACCOUNTS
from dhuri.reports.aggregates import SumPart, Sums, add_parts
from dhuri.reports.periods import PeriodPart, split_period

# Later than every `BusinessDate`.
MAX_MOVE_DATE = date(2100, 12, 31)

locations, balances = LOCATIONS.table.c, STOCK_BALANCES.table.c
moves, month_totals = STOCK_MOVES.table.c, STOCK_MONTH_TOTALS.table.c


def select_own_locations(context: ReadContext) -> Select[Any]:
    """Select the caller's locations that hold the company's stock, as opposed to customers'."""
    return select(locations.id, locations.name).where(
        locations.company_id == context.company.id,
        locations.type.in_(STOCK_ACCOUNTS),
        context.caller.build_branch_filter(locations.branch_id),
    )


def list_location_options(context: ReadContext) -> Options:
    rows = context.fetch_rows(select_own_locations(context).order_by(locations.name))
    return {str(row["id"]): row["name"] for row in rows}


LOCATION_FILTER = Filter("choice", "location_id", "Location", list_location_options)


class StockQueries:
    """Builds queries over the locations and the item that a report's filters choose."""

    def __init__(self, context: ReadContext, params: ReportParams) -> None:
        statement = select_own_locations(context).where(
            params.build_branch_filter(context, locations.branch_id)
        )
        if location_id := params.choices.get("location_id"):
            statement = statement.where(locations.id == UUID(location_id))
        self.location_ids = [row["id"] for row in context.fetch_rows(statement)]
        self.company_id = context.company.id
        self.item_id = params.item_id
        date_statement = select(func.max(moves.date)).where(moves.company_id == self.company_id)
        self.latest_move_date: date = context.session.scalar(date_statement) or date.min

    def build_conditions(self, columns: Any) -> list[ColumnElement[bool]]:
        conditions = [
            columns.company_id == self.company_id,
            columns.location_id.in_(self.location_ids),
        ]
        return [*conditions, columns.item_id == self.item_id] if self.item_id else conditions

    def select_closing_stock(self, end_date: date) -> CTE:
        """Select `item_id`, `qty` and `value` at the end of `end_date`."""
        return add_parts(self.list_parts(end_date))

    def select_register(self, start_date: date, end_date: date) -> CTE:
        """Select the closing stock, and the period's `in_qty`, `out_qty` and `net_value`."""
        return add_parts(self.list_parts(end_date, start_date))

    def select_item_groups(self, columns: Any) -> Select[Any]:
        statement = select(columns.item_id).where(*self.build_conditions(columns))
        return statement.group_by(columns.item_id)

    def list_parts(self, end_date: date, start_date: date | None = None) -> list[SumPart]:
        """Dates that both the closing stock and the period need are read once."""
        today = get_business_date()
        sums_by_period: dict[PeriodPart, Sums] = {}

        def add_sums(start: date, end: date, keys: dict[str, str], sign: int) -> None:
            for period in split_period(start, end, today):
                amounts = self.build_amounts(period)
                sums = sums_by_period.setdefault(replace(period, sign=1), {})
                for label, key in keys.items():
                    sums[label] = sign * period.sign * func.sum(amounts[key])

        if self.latest_move_date > end_date:
            later_keys = {"qty": "net_qty", "value": "net_value"}
            add_sums(end_date + ONE_DAY, MAX_MOVE_DATE, later_keys, sign=-1)
        if start_date:
            period_keys = {key: key for key in ("in_qty", "out_qty", "net_value")}
            add_sums(start_date, end_date, period_keys, sign=1)

        current_sums: Sums = {key: func.sum(balances[key]) for key in ("qty", "value")}
        return [
            (self.select_from_index(STOCK_BALANCES.table, STOCK_BALANCE_INDEX), current_sums),
            *((self.select_movements(period), sums) for period, sums in sums_by_period.items()),
        ]

    def select_from_index(self, table: Table, index_name: str) -> Select[Any]:
        statement = self.select_item_groups(table.c)
        return statement if self.item_id else force_index(statement, table, index_name)

    def select_movements(self, period: PeriodPart) -> Select[Any]:
        if period.is_whole_months:
            is_short = period.is_short(get_business_date())
            index_name = STOCK_MONTH_INDEX if is_short else STOCK_TOTAL_INDEX
            statement = self.select_from_index(STOCK_MONTH_TOTALS.table, index_name)
            return statement.where(period.build_condition(month_totals.month))
        statement = self.select_from_index(STOCK_MOVES.table, STOCK_MOVE_INDEX)
        return statement.where(period.build_condition(moves.date))

    def build_amounts(self, period: PeriodPart) -> Sums:
        """Return `in_qty`, `out_qty`, `net_qty` and `net_value` of a move or a monthly total."""
        columns = month_totals if period.is_whole_months else moves
        amounts: Sums = {"net_value": columns.value}
        if period.is_whole_months:
            amounts |= {"in_qty": columns.in_qty, "out_qty": columns.out_qty}
            amounts["net_qty"] = columns.in_qty - columns.out_qty
        else:
            amounts |= {"in_qty": func.greatest(columns.qty, 0), "net_qty": columns.qty}
            amounts["out_qty"] = func.greatest(-columns.qty, 0)
        # A transfer between two of the chosen locations is neither inward nor outward.
        is_internal = columns.counterpart_location_id.in_(self.location_ids)
        for key in ("in_qty", "out_qty"):
            amounts[key] = case((is_internal, 0), else_=amounts[key])
        return amounts
