"""Sums sales or purchases: whole months from the totals, and other dates from trade entries."""

from collections.abc import Iterator, Sequence
from dataclasses import dataclass
from typing import Any, Literal

from sqlalchemy import CTE, ColumnElement, func, literal, select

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

    def iterate_parts(
        self, params: ReportParams, grouping: Grouping, amount_keys: Sequence[str]
    ) -> Iterator[SumPart]:
        """Each part's key is labelled `month`, `item_id` or `party_id`."""
        needs_item = grouping == "item" or params.item_id
        needs_party = grouping == "party" or params.party_id
        dimension = TradeDimension.ITEM if needs_item else TradeDimension.PARTY
        periods = split_period(params.start_date, params.end_date, get_business_date())
        if needs_item and needs_party:
            # No total has both, and the entries of one item or party are few.
            periods = [PeriodPart(params.start_date, params.end_date + ONE_DAY)]

        label = "month" if grouping == "month" else f"{grouping}_id"
        for period in periods:
            columns = month_totals if period.is_whole_months else entries
            conditions = self.build_conditions(params, columns)
            if period.is_whole_months:
                key: ColumnElement[Any] = columns["month" if grouping == "month" else "key_id"]
                conditions += [
                    columns.dimension == dimension,
                    period.build_condition(columns.month),
                ]
            else:
                key = build_entry_key(grouping)
                conditions.append(period.build_condition(columns.date))
            sums: Sums = {name: period.sign * func.sum(columns[name]) for name in amount_keys}
            statement = select(key.label(label)).where(*conditions).group_by(key)
            if period.is_whole_months:
                index_name = choose_total_index(params, grouping, period)
                statement = force_index(statement, TRADE_MONTH_TOTALS.table, index_name)
            yield statement, sums

    def select_sums(
        self, params: ReportParams, grouping: Grouping, amount_keys: Sequence[str]
    ) -> CTE:
        return add_parts(list(self.iterate_parts(params, grouping, amount_keys)))

    def select_comparison(self, params: ReportParams, grouping: Grouping) -> CTE:
        """Select `qty` and `amount`, with the previous period's amount as `previous`."""
        previous_parts = [
            (statement, {"previous": sums["amount"]})
            for statement, sums in self.iterate_parts(
                params.build_previous_period(), grouping, ["amount"]
            )
        ]
        return add_parts(
            [*self.iterate_parts(params, grouping, ["qty", "amount"]), *previous_parts]
        )

    def fetch_previous_totals(self, params: ReportParams) -> Record:
        """Return `amount` and `cost` of the period before `params`."""
        keys = ("amount", "cost")
        months = self.select_sums(params.build_previous_period(), "month", keys).c
        sums = (func.coalesce(func.sum(months[key]), 0).label(key) for key in keys)
        return self.context.fetch_rows(select(*sums))[0]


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
