from decimal import Decimal
from typing import Any, Literal
from uuid import UUID

from pydantic import BaseModel, ConfigDict, Field

from dhuri.core.pagination import PageQuery
from dhuri.core.reports import ChartPoint, ColumnType, FilterType
from dhuri.core.schemas import BusinessDate


class ReportQuery(PageQuery):
    """A choice filter is a further parameter, named by the filter's `key`."""

    model_config = ConfigDict(extra="allow")

    start_date: BusinessDate | None = Field(None, alias="from")
    end_date: BusinessDate | None = Field(None, alias="to")
    branch_id: UUID | None = None
    party_id: UUID | None = None
    item_id: UUID | None = None
    all_rows: bool = Field(False, description="Return every row from one snapshot, for an export.")


class AttributeModel(BaseModel):
    model_config = ConfigDict(from_attributes=True)


class ReportOption(BaseModel):
    value: str
    label: str


class ReportFilter(BaseModel):
    type: FilterType
    key: str
    label: str
    options: list[ReportOption]
    is_required: bool
    opens_on_last_month: bool


class ReportSummary(BaseModel):
    name: str
    title: str
    section: str
    description: str
    icon: str
    filters: list[ReportFilter]


class ReportSummaryPage(BaseModel):
    items: list[ReportSummary]
    next_cursor: None = None


class ReportColumn(AttributeModel):
    key: str
    label: str
    type: ColumnType
    is_key_figure: bool


class ReportHeadline(AttributeModel):
    label: str
    value: Decimal
    type: ColumnType
    previous_value: Decimal | None


class ReportChart(AttributeModel):
    kind: Literal["bar", "line", "donut"]
    title: str
    series: list[str]
    points: list[ChartPoint]
    type: ColumnType


class ReportTable(BaseModel):
    columns: list[ReportColumn]
    rows: list[dict[str, Any]] = Field(
        description="Values by column key. A row may also have `style` (`heading` or `subtotal`) "
        "and `link` (`{ref_type, id}` or `{report, filters}`)."
    )
    totals: dict[str, Decimal] = Field(description="Over every row, not only this page.")
    headline: ReportHeadline | None
    chart: ReportChart | None
    row_count: int
    next_cursor: str | None
