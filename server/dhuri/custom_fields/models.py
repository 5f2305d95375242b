from enum import StrEnum

from dhuri.core import columns
from dhuri.core.tables import CompanyRow


class CustomFieldEntity(StrEnum):
    """The tables that have a `custom` column, which holds text values by field key."""

    ITEMS = "items"
    PARTIES = "parties"
    DOCUMENTS = "documents"
    WORK_ORDERS = "work_orders"
    JOB_CARDS = "job_cards"
    EMPLOYEES = "employees"
    LEADS = "leads"


class CustomFieldType(StrEnum):
    TEXT = "text"
    NUMBER = "number"
    DATE = "date"
    SELECT = "select"


class CustomField(CompanyRow, table=True):
    __tablename__ = "custom_fields"
    unaudited_fields = frozenset({"name"})

    entity: CustomFieldEntity = columns.enum_column(CustomFieldEntity)
    key: str = columns.string_column(40)
    label: str = columns.string_column(40)
    # Always equal to `label`. Clients of release 0.1.0 read it.
    name: str = columns.string_column(40)
    type: CustomFieldType = columns.enum_column(CustomFieldType)
    options: list[str] = columns.json_column(list)
    # Empty applies a field of `documents` to every kind.
    document_kinds: list[str] = columns.json_column(list)
    is_required: bool = False
    is_printed: bool = False
    is_retired: bool = False

    def is_required_for(self, document_kind: str | None) -> bool:
        is_applicable = not self.document_kinds or document_kind in self.document_kinds
        return self.is_required and is_applicable and not self.is_retired
