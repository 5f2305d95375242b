"""The report contract. A `Domain` lists its reports, and the `reports` package runs them."""

from collections.abc import Callable, Mapping, Sequence
from dataclasses import dataclass, field, replace
from datetime import date, timedelta
from decimal import Decimal
from enum import StrEnum
from typing import Any, Literal
from uuid import UUID

from sqlalchemy import ColumnElement, Select, SQLColumnExpression, func, select

from dhuri.core.context import ReadContext
from dhuri.core.errors import InvalidInputError
from dhuri.core.limits import MAX_EXPORT_ROW_COUNT
from dhuri.core.permissions import Permission
from dhuri.core.tables import Record


class ColumnType(StrEnum):
    TEXT = "text"
    CODE = "code"
    DATE = "date"
    MONEY = "money"
    BALANCE = "balance"
    """Money shown as Dr when positive and Cr when negative."""
    QUANTITY = "quantity"
    PERCENT = "percent"
    """18 means 18%."""


class RowStyle(StrEnum):
    HEADING = "heading"
    SUBTOTAL = "subtotal"


@dataclass(frozen=True)
class Column:
    key: str
    label: str
    type: ColumnType = ColumnType.TEXT
    is_summed: bool = False
    """Adds the sum of the unstyled rows to `totals`, unless the builder supplies that total."""
    is_key_figure: bool = False
    """A phone shows the last such column that has a value at the right of the row."""
    permission: Permission | None = None
    """Without it, the column is absent from `columns`, `rows` and `totals`."""


FilterType = Literal["period", "optional_period", "as_of", "branch", "party", "item", "choice"]
Options = Mapping[str, str]
"""User-facing labels by value."""


@dataclass(frozen=True)
class Filter:
    type: FilterType
    key: str
    """The query parameter."""
    label: str
    options: Options | Callable[[ReadContext], Options] = field(default_factory=dict)
    is_required: bool = False
    """A required choice defaults to its first option."""
    opens_on_last_month: bool = False
    """Of a period: the app starts with the month whose return is due, not the financial year."""


PERIOD_FILTER = Filter("period", "from", "Period")
"""`from` and `to`. The default is the financial year up to today."""
OPTIONAL_PERIOD_FILTER = Filter("optional_period", "from", "Period")
"""`from` and `to`. The default is every date, future dates included."""
AS_OF_FILTER = Filter("as_of", "to", "As on")
BRANCH_FILTER = Filter("branch", "branch_id", "Branch")
PARTY_FILTER = Filter("party", "party_id", "Party")
ITEM_FILTER = Filter("item", "item_id", "Item")


@dataclass(frozen=True, kw_only=True)
class PageRange:
    offset: int = 0
    limit: int | None = None
    """None asks for every row, for an export."""


@dataclass(frozen=True)
class ReportParams(PageRange):
    """Validated filters. Every id is within the caller's scope."""

    start_date: date
    end_date: date
    branch_id: UUID | None = None
    party_id: UUID | None = None
    item_id: UUID | None = None
    choices: Mapping[str, str] = field(default_factory=dict)
    """By filter key. An optional choice that is not set is absent."""

    def build_branch_filter(
        self, context: ReadContext, branch_column: SQLColumnExpression[Any]
    ) -> ColumnElement[bool]:
        """Match the chosen branch, or every branch of the caller."""
        if self.branch_id:
            return branch_column == self.branch_id
        return context.caller.build_branch_filter(branch_column)

    def build_previous_period(self) -> "ReportParams":
        """Return the period of as many days that ends the day before this one starts.

        A period of whole calendar months is compared with as many whole months.
        """
        end_date = self.start_date - timedelta(days=1)
        next_date = self.end_date + timedelta(days=1)
        start_date = self.start_date - (next_date - self.start_date)
        if self.start_date.day == next_date.day == 1:
            start_date = (start_date + timedelta(days=15)).replace(day=1)
        return replace(self, start_date=start_date, end_date=end_date)


@dataclass(frozen=True)
class Headline:
    label: str
    value: Decimal
    type: ColumnType = ColumnType.MONEY
    previous_value: Decimal | None = None
    permission: Permission | None = None


@dataclass(frozen=True)
class RecordLink:
    ref_type: str
    """A `refType` of the app's `recordLinks` menu."""
    id: UUID


@dataclass(frozen=True)
class ReportLink:
    """Opens another report with the current period and branch, overridden by `filters`."""

    report: str
    filters: Mapping[str, str | UUID | date] = field(default_factory=dict)


@dataclass(frozen=True)
class ChartPoint:
    label: str
    values: Sequence[Decimal]
    """One for each of the chart's `series`."""
    link: RecordLink | ReportLink | None = None


@dataclass(frozen=True)
class Chart:
    kind: Literal["bar", "line", "donut"]
    """A donut has one series. Its smallest points are merged into "Others"."""
    title: str
    series: Sequence[str]
    points: Sequence[ChartPoint]
    type: ColumnType = ColumnType.MONEY
    permission: Permission | None = None


@dataclass(frozen=True)
class ReportResult:
    rows: Sequence[Record]
    """Values by column key, with an optional `style` (RowStyle) and `link`."""
    totals: Mapping[str, Decimal] = field(default_factory=dict)
    headline: Headline | None = None
    chart: Chart | None = None
    row_count: int | None = None
    """Set when `rows` is one page from `fetch_report_page`. The builder then supplies `totals`."""


@dataclass(frozen=True)
class Report:
    name: str
    title: str
    section: str
    """A heading of the Reports menu."""
    description: str
    permissions: Sequence[Permission]
    """The caller needs all of these."""
    filters: Sequence[Filter]
    columns: Sequence[Column]
    build: Callable[[ReadContext, ReportParams], ReportResult]
    icon: str = "file-chart-outline"
    """A Material Design icon name."""


def require_exportable_row_count(row_count: int) -> None:
    if row_count > MAX_EXPORT_ROW_COUNT:
        raise InvalidInputError(
            f"This report has {row_count:,} rows, and an export holds up to "
            f"{MAX_EXPORT_ROW_COUNT:,}. Choose a shorter period or add a filter.",
            code="too_many_rows",
        )


def fetch_report_page(
    context: ReadContext, params: ReportParams, statement: Select[Any]
) -> tuple[list[Record], int]:
    """Return the requested page of the ordered `statement`, and its total row count."""
    count_statement = select(func.count()).select_from(statement.order_by(None).subquery())
    row_count = context.session.connection().execute(count_statement).scalar_one()
    if params.limit is None:
        require_exportable_row_count(row_count)
    return context.fetch_rows(statement.offset(params.offset).limit(params.limit)), row_count


def fetch_summarised_page(
    context: ReadContext, page: PageRange, statement: Select[Any]
) -> tuple[list[Record], Record]:
    """Return (rows, summary) of a `statement` whose every row has `row_count` and the totals.

    `summary` is any one row, also when `page` starts after the last. It is empty if there is none.
    """
    limit = page.limit or MAX_EXPORT_ROW_COUNT
    rows = context.fetch_rows(statement.offset(page.offset).limit(limit))
    summary_rows = context.fetch_rows(statement.limit(1)) if page.offset and not rows else rows
    summary = summary_rows[0] if summary_rows else {}
    if page.limit is None:
        require_exportable_row_count(summary.get("row_count", 0))
    return rows, summary
