"""Stock on any date, from the snapshots, the monthly totals and today's balances."""

from collections.abc import Collection, Iterator
from copy import copy
from datetime import date, timedelta
from typing import Any
from uuid import UUID

from sqlalchemy import (
    CTE,
    ColumnElement,
    CompoundSelect,
    Select,
    Table,
    case,
    func,
    select,
    union_all,
)

from dhuri.companies.entities import LOCATIONS
from dhuri.core.context import ReadContext
from dhuri.core.dates import ONE_DAY, get_business_date
from dhuri.core.identifiers import NIL_ID
from dhuri.core.index_hints import force_index
from dhuri.core.reports import Filter, Options, ReportParams
from dhuri.inventory.entities import (
    STOCK_BALANCES,
    STOCK_MONTH_TOTALS,
    STOCK_MOVES,
    STOCK_SNAPSHOTS,
)
from dhuri.inventory.models import (
    STOCK_BALANCE_INDEX,
    STOCK_MONTH_INDEX,
    STOCK_MOVE_INDEX,
    STOCK_SNAPSHOT_INDEX,
    STOCK_TOTAL_INDEX,
)
from dhuri.inventory.posting import STOCK_ACCOUNTS
from dhuri.inventory.snapshots import list_snapshot_dates
from dhuri.reports.aggregates import SumPart, Sums, add_parts
from dhuri.reports.periods import PeriodPart, split_difference, split_period

# Later than every `BusinessDate`.
MAX_MOVE_DATE = date(2100, 12, 31)
# Summing a snapshot takes about as long as summing the monthly totals of this span.
SNAPSHOT_SCAN_SPAN = timedelta(days=45)
FLOW_KEYS = ("in_qty", "out_qty")

locations, balances = LOCATIONS.table.c, STOCK_BALANCES.table.c
moves, month_totals = STOCK_MOVES.table.c, STOCK_MONTH_TOTALS.table.c
snapshots = STOCK_SNAPSHOTS.table.c

MOVE_AMOUNTS: Sums = {
    "qty": moves.qty,
    "value": moves.value,
    "in_qty": func.greatest(moves.qty, 0),
    "out_qty": func.greatest(-moves.qty, 0),
}
TOTAL_AMOUNTS: Sums = {
    "qty": month_totals.in_qty - month_totals.out_qty,
    **{key: month_totals[key] for key in ("value", "in_qty", "out_qty")},
}
SNAPSHOT_AMOUNTS: Sums = {"qty": snapshots.in_qty - snapshots.out_qty, "value": snapshots.value}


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
        other_locations = select(locations.id).where(
            locations.company_id == self.company_id, locations.id.not_in(self.location_ids)
        )
        self.other_location_ids = context.session.scalars(other_locations).all()
        self.item_ids: Collection[UUID] = [params.item_id] if params.item_id else []
        date_statement = select(func.min(moves.date), func.max(moves.date)).where(
            moves.company_id == self.company_id
        )
        first_date, latest_date = context.session.connection().execute(date_statement).one()
        self.first_move_date: date = first_date or date.min
        self.latest_move_date: date = latest_date or date.min
        # The snapshot of a date before the first move is empty, so it need not be stored.
        empty_date = (first_date or MAX_MOVE_DATE).replace(day=1) - ONE_DAY
        self.snapshot_dates = [empty_date, *list_snapshot_dates(context)]

    def restrict_to_items(self, item_ids: Collection[UUID]) -> "StockQueries":
        """Return a copy in which `item_ids`, which is not empty, replaces the item filter."""
        queries = copy(self)
        queries.item_ids = item_ids
        return queries

    def build_conditions(self, columns: Any) -> list[ColumnElement[bool]]:
        """A scan tests every row, so the locations are given by the shorter of two lists."""
        conditions = [columns.company_id == self.company_id]
        if len(self.location_ids) <= len(self.other_location_ids):
            conditions.append(columns.location_id.in_(self.location_ids))
        elif self.other_location_ids:
            conditions.append(columns.location_id.not_in(self.other_location_ids))
        return [*conditions, columns.item_id.in_(self.item_ids)] if self.item_ids else conditions

    def build_date_conditions(
        self, period: PeriodPart, column: ColumnElement[date]
    ) -> Iterator[ColumnElement[bool]]:
        """Omit a bound of `period` that every move satisfies."""
        if period.start > self.first_move_date.replace(day=1):
            yield column >= period.start
        if period.stop <= self.latest_move_date:
            yield column < period.stop

    def select_closing_stock(self, end_date: date) -> CTE:
        """Select `item_id`, `qty` and `value` at the end of `end_date`."""
        return add_parts(self.list_closing_parts(end_date))

    def select_closing_values(self, end_date: date) -> CompoundSelect[Any]:
        """Select amounts that sum to the value of all items at the end of `end_date`."""
        return union_all(*map(self.select_total_value, self.list_closing_parts(end_date)))

    def select_total_value(self, part: SumPart) -> Select[Any]:
        """A sum over all items has no groups to order, so it reads only its own months."""
        statement, sums = part
        if not self.item_ids:
            statement = force_index(statement, STOCK_MONTH_TOTALS.table, STOCK_MONTH_INDEX)
        return statement.with_only_columns(func.coalesce(sums["value"], 0)).group_by(None)

    def find_nearest_snapshot(self, day: date) -> date:
        return min(self.snapshot_dates, key=lambda snapshot_date: abs(snapshot_date - day))

    def list_closing_parts(self, end_date: date) -> list[SumPart]:
        """Sum `qty` and `value`, starting from a snapshot or the balances, whichever is nearer."""
        snapshot_date, keys = self.find_nearest_snapshot(end_date), ("qty", "value")
        if abs(snapshot_date - end_date) < self.latest_move_date - end_date:
            statement = self.select_snapshot(snapshot_date)
            sums: Sums = {key: func.sum(SNAPSHOT_AMOUNTS[key]) for key in keys}
            periods = split_difference(snapshot_date, end_date, get_business_date())
        else:
            statement = self.select_from_index(STOCK_BALANCES.table, STOCK_BALANCE_INDEX)
            sums = {key: func.sum(balances[key]) for key in keys}
            balance_date = MAX_MOVE_DATE if self.latest_move_date > end_date else end_date
            periods = split_difference(balance_date, end_date, get_business_date())
        changes = ((self.select_movements(period), build_sums(period, keys)) for period in periods)
        return [(statement, sums), *changes]

    def list_flow_parts(self, start_date: date, end_date: date) -> list[SumPart]:
        """Sum the period's `in_qty` and `out_qty`, as a difference of snapshots if that is less."""
        opening_date, today = start_date - ONE_DAY, get_business_date()
        first_date, last_date = map(self.find_nearest_snapshot, (opening_date, end_date))
        edge_span = abs(first_date - opening_date) + abs(end_date - last_date)
        if edge_span + SNAPSHOT_SCAN_SPAN * 2 >= end_date - opening_date:
            return list(map(self.build_flow_part, split_period(start_date, end_date, today)))
        edges = split_difference(opening_date, first_date, today)
        edges += split_difference(last_date, end_date, today)
        return [
            self.build_snapshot_flow_part(last_date, sign=1),
            self.build_snapshot_flow_part(first_date, sign=-1),
            *map(self.build_flow_part, edges),
        ]

    def build_flow_part(self, period: PeriodPart) -> SumPart:
        return self.select_flows(period), build_sums(period, FLOW_KEYS)

    def build_snapshot_flow_part(self, snapshot_date: date, sign: int) -> SumPart:
        is_external = snapshots.counterpart_location_id.not_in(self.location_ids)
        sums: Sums = {key: sign * func.sum(snapshots[key]) for key in FLOW_KEYS}
        return self.select_snapshot(snapshot_date).where(is_external), sums

    def list_change_parts(self, start_date: date, end_date: date) -> list[SumPart]:
        """Sum the period's `in_qty`, `out_qty` and change of `value`."""
        parts: list[SumPart] = []
        for period in split_period(start_date, end_date, get_business_date()):
            is_flow = self.build_external_filter(period)
            flows = build_sums(period, FLOW_KEYS, condition=is_flow)
            parts.append((self.select_movements(period), flows | build_sums(period, ["value"])))
        return parts

    def build_flow_filter(
        self, item_id: ColumnElement[Any], period: PeriodPart
    ) -> ColumnElement[bool]:
        """Match an `item_id` that has an inward or an outward quantity in `period`."""
        flows = self.select_flow_item_ids(period)
        if not period.is_whole_months:
            return item_id.in_(flows)
        flows = force_index(flows, STOCK_MONTH_TOTALS.table, STOCK_TOTAL_INDEX)
        return flows.where(month_totals.item_id == item_id).exists()

    def select_flow_item_ids(self, period: PeriodPart) -> Select[Any]:
        qty = month_totals.in_qty + month_totals.out_qty if period.is_whole_months else moves.qty
        return self.select_flows(period).group_by(None).where(qty != 0)

    def select_item_groups(self, columns: Any) -> Select[Any]:
        statement = select(columns.item_id).where(*self.build_conditions(columns))
        return statement.group_by(columns.item_id)

    def select_from_index(self, table: Table, index_name: str) -> Select[Any]:
        statement = self.select_item_groups(table.c)
        return statement if len(self.item_ids) == 1 else force_index(statement, table, index_name)

    def select_snapshot(self, snapshot_date: date) -> Select[Any]:
        statement = self.select_from_index(STOCK_SNAPSHOTS.table, STOCK_SNAPSHOT_INDEX)
        return statement.where(snapshots.date == snapshot_date)

    def select_movements(self, period: PeriodPart) -> Select[Any]:
        if period.is_whole_months:
            is_by_month = period.is_short(get_business_date()) and not self.item_ids
            index_name = STOCK_MONTH_INDEX if is_by_month else STOCK_TOTAL_INDEX
            statement = self.select_from_index(STOCK_MONTH_TOTALS.table, index_name)
            return statement.where(*self.build_date_conditions(period, month_totals.month))
        statement = self.select_from_index(STOCK_MOVES.table, STOCK_MOVE_INDEX)
        return statement.where(*self.build_date_conditions(period, moves.date))

    def select_flows(self, period: PeriodPart) -> Select[Any]:
        return self.select_movements(period).where(self.build_external_filter(period))

    def build_external_filter(self, period: PeriodPart) -> ColumnElement[bool]:
        """A transfer between two of the chosen locations is neither inward nor outward."""
        counterpart_id = (month_totals if period.is_whole_months else moves).counterpart_location_id
        has_no_counterpart = counterpart_id == (NIL_ID if period.is_whole_months else None)
        return has_no_counterpart | counterpart_id.not_in(self.location_ids)


def build_sums(
    period: PeriodPart,
    keys: Collection[str],
    sign: int = 1,
    condition: ColumnElement[bool] | None = None,
) -> Sums:
    amounts = TOTAL_AMOUNTS if period.is_whole_months else MOVE_AMOUNTS
    if condition is not None:
        amounts = {key: case((condition, amounts[key]), else_=0) for key in keys}
    return {key: sign * period.sign * func.sum(amounts[key]) for key in keys}
