"""Sums sales or purchases: whole months from the totals, and other dates from trade entries."""

from collections import defaultdict
from collections.abc import Sequence
from dataclasses import dataclass, replace
from typing import Any, Literal

from sqlalchemy import CTE, ColumnElement, Select, and_, case, func, literal, select

from dhuri.core.context import ReadContext
from dhuri.core.dates import ONE_DAY, get_business_date
from dhuri.core.identifiers import NIL_ID
from dhuri.core.index_hints import force_index
from dhuri.core.months import build_month_start
from dhuri.core.reports import ReportParams
from dhuri.core.tables import Record
from dhuri.documents.derived_models import TRADE_MONTH_INDEX, TRADE_TOTAL_INDEX, TradeDimension
from dhuri.documents.entities import TRADE_ENTRIES, TRADE_MONTH_TOTALS
from dhuri.pricing.models import TradeSide
from dhuri.reports.aggregates import SumPart, Sums, add_parts
from dhuri.reports.periods import PeriodPart, split_period

Grouping = Literal["month", "item", "party"]

entries, month_totals = TRADE_ENTRIES.table.c, TRADE_MONTH_TOTALS.table.c


@dataclass(frozen=True)
class TradeQueries:
    context: ReadContext
    side: TradeSide

    def build_conditions(self, params: ReportParams, columns: Any) -> list[ColumnElement[bool]]:
        """`columns` are those of the entries or of the monthly totals."""
        conditions = [
            columns.company_id == self.context.company.id,
            columns.side == self.side,
            params.build_branch_filter(self.context, columns.branch_id),
        ]
        for name, row_id in (("item_id", params.item_id), ("party_id", params.party_id)):
            if row_id:
                conditions.append(columns[name if name in columns else "key_id"] == row_id)
        return conditions

    def select_groups(
        self, params: ReportParams, grouping: Grouping, period: PeriodPart
    ) -> Select[Any]:
        """The key is labelled `month`, `item_id` or `party_id`."""
        label = "month" if grouping == "month" else f"{grouping}_id"
        if not period.is_whole_months:
            key = build_entry_key(grouping)
            statement = select(key.label(label)).where(*self.build_conditions(params, entries))
            return statement.where(period.build_condition(entries.date)).group_by(key)
        is_by_item = grouping == "item" or params.item_id
        key = month_totals["month" if grouping == "month" else "key_id"]
        statement = select(key.label(label)).where(
            period.build_condition(month_totals.month),
            month_totals.dimension == (TradeDimension.ITEM if is_by_item else TradeDimension.PARTY),
            *self.build_conditions(params, month_totals),
        )
        index_name = choose_total_index(params, grouping, period)
        return force_index(statement.group_by(key), TRADE_MONTH_TOTALS.table, index_name)

    def select_sums(
        self, params: ReportParams, grouping: Grouping, amount_keys: Sequence[str]
    ) -> CTE:
        parts: list[SumPart] = [
            (
                self.select_groups(params, grouping, period),
                {key: build_sum(key, period, period) for key in amount_keys},
            )
            for period in list_periods(params, grouping)
        ]
        return add_parts(parts)

    def select_comparison(self, params: ReportParams, grouping: Grouping) -> CTE:
        """Select `qty` and `amount`, with the previous period's amount as `previous`."""
        terms = [
            (label, key, period)
            for label, key, period_params in (
                ("qty", "qty", params),
                ("amount", "amount", params),
                ("previous", "amount", params.build_previous_period()),
            )
            for period in list_periods(period_params, grouping)
        ]
        # One scan reads the whole months of both periods.
        months = [period for _, _, period in terms if period.is_whole_months]
        sums_by_scan: dict[PeriodPart, Sums] = defaultdict(dict)
        for label, key, period in terms:
            scan = join_months(months) if period.is_whole_months else replace(period, sign=1)
            sums_by_scan[scan][label] = build_sum(key, period, scan)
        return add_parts(
            [
                (self.select_groups(params, grouping, scan), sums)
                for scan, sums in sums_by_scan.items()
            ]
        )

    def fetch_previous_totals(self, params: ReportParams) -> Record:
        """Return `amount` and `cost` of the period before `params`."""
        keys = ("amount", "cost")
        months = self.select_sums(params.build_previous_period(), "month", keys).c
        sums = (func.coalesce(func.sum(months[key]), 0).label(key) for key in keys)
        return self.context.fetch_rows(select(*sums))[0]


def list_periods(params: ReportParams, grouping: Grouping) -> list[PeriodPart]:
    if (grouping == "item" or params.item_id) and (grouping == "party" or params.party_id):
        # No total has both, and the entries of one item or party are few.
        return [PeriodPart(params.start_date, params.end_date + ONE_DAY)]
    return split_period(params.start_date, params.end_date, get_business_date())


def join_months(periods: Sequence[PeriodPart]) -> PeriodPart:
    start, stop = min(period.start for period in periods), max(period.stop for period in periods)
    return PeriodPart(start, stop, is_whole_months=True)


def build_sum(amount_key: str, period: PeriodPart, scan: PeriodPart) -> ColumnElement[Any]:
    """Sum `period` in a query over `scan`, which is the same or has more whole months."""
    amount: ColumnElement[Any] = (month_totals if period.is_whole_months else entries)[amount_key]
    if period.is_whole_months and period != scan:
        bounds = []
        if period.start > scan.start:
            bounds.append(month_totals.month >= period.start)
        if period.stop < scan.stop:
            bounds.append(month_totals.month < period.stop)
        amount = case((and_(*bounds), amount))
    return period.sign * func.coalesce(func.sum(amount), 0)


def choose_total_index(params: ReportParams, grouping: Grouping, period: PeriodPart) -> str:
    if params.item_id or params.party_id:
        return TRADE_TOTAL_INDEX
    is_by_month = grouping == "month" or period.is_short(get_business_date())
    return TRADE_MONTH_INDEX if is_by_month else TRADE_TOTAL_INDEX


def build_entry_key(grouping: Grouping) -> ColumnElement[Any]:
    if grouping == "month":
        return build_month_start(entries.date)
    if grouping == "item":
        return func.coalesce(entries.item_id, literal(NIL_ID, entries.item_id.type))
    return entries.party_id
