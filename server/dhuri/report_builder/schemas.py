from enum import StrEnum
from typing import Annotated

from pydantic import BaseModel, ConfigDict, Field

from dhuri.core.pagination import PageQuery
from dhuri.core.reports import ColumnType
from dhuri.core.schemas import OMITTED, Code, CreateModel, Name, Note, RequestModel
from dhuri.report_builder.models import DateGrouping
from dhuri.reports.schemas import ReportOption

MAX_COLUMN_COUNT = 20
MAX_FILTER_COUNT = 20
MAX_OPTION_COUNT = 100


class Operator(StrEnum):
    CONTAINS = "contains"
    EQUALS = "equals"
    NOT_EQUALS = "not_equals"
    GREATER_THAN = "greater_than"
    LESS_THAN = "less_than"
    AT_LEAST = "at_least"
    AT_MOST = "at_most"
    IN_PERIOD = "in_period"
    ONE_OF = "one_of"
    IS_EMPTY = "is_empty"
    IS_NOT_EMPTY = "is_not_empty"


class FieldFilter(RequestModel):
    model_config = ConfigDict(coerce_numbers_to_str=True)

    field: Code
    operator: Operator = Operator.EQUALS
    value: Note | Annotated[list[Code], Field(max_length=MAX_OPTION_COUNT)] = ""


ColumnKeys = Annotated[list[Code], Field(min_length=1, max_length=MAX_COLUMN_COUNT)]
FieldFilters = Annotated[list[FieldFilter], Field(max_length=MAX_FILTER_COUNT)]


class ReportDefinition(RequestModel):
    entity: Code = Field(description="A `name` from `GET /report-datasets`.")
    columns: ColumnKeys
    filters: FieldFilters = Field([], description="A row must match all of these.")
    group_by: Code | None = None
    date_grouping: DateGrouping = DateGrouping.MONTH
    is_summary: bool = Field(False, description="With `group_by`: one row for each group.")
    sort_by: Code | None = None
    is_descending: bool = False


class ReportDefCreate(CreateModel, ReportDefinition):
    name: Name
    is_shared: bool = False


class ReportDefUpdate(ReportDefinition):
    name: Name = OMITTED
    is_shared: bool = OMITTED
    entity: Code = OMITTED
    columns: ColumnKeys = OMITTED


class ReportResultQuery(PageQuery):
    all_rows: bool = Field(False, description="Return every row from one snapshot, for an export.")


class DatasetField(BaseModel):
    key: str
    label: str
    type: ColumnType
    is_summed: bool
    operators: list[Operator]
    options: list[ReportOption] = Field(description="The values of `one_of` or of `in_period`.")


class DatasetSummary(BaseModel):
    name: str
    label: str
    section: str
    fields: list[DatasetField]
    default_columns: list[str]
    default_filters: list[FieldFilter]


class DatasetSummaryPage(BaseModel):
    items: list[DatasetSummary]
    next_cursor: None = None
