from enum import StrEnum
from typing import Any
from uuid import UUID

from dhuri.core import columns as column_types
from dhuri.core.tables import CompanyRow


class DateGrouping(StrEnum):
    DAY = "day"
    MONTH = "month"


class ReportDef(CompanyRow, table=True):
    """A saved `ReportDefinition`. It holds no results, so each viewer gets their own."""

    __tablename__ = "report_defs"
    scope_fields = frozenset({"is_shared", "entity", "required_permissions"})

    name: str = column_types.string_column(120)
    owner_user_id: UUID | None = column_types.reference_column("users")
    is_shared: bool = False
    entity: str = column_types.string_column(40)
    columns: list[str] = column_types.json_column(list)
    filters: list[dict[str, Any]] = column_types.json_column(list)
    group_by: str | None = column_types.string_column(40, default=None)
    date_grouping: DateGrouping = column_types.enum_column(DateGrouping, DateGrouping.MONTH)
    is_summary: bool = False
    sort_by: str | None = column_types.string_column(40, default=None)
    is_descending: bool = False
    # The keys of the permissions that restrict the fields in `filters`, `group_by` and `sort_by`.
    required_permissions: list[str] = column_types.json_column(list)
