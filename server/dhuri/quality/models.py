import datetime
from decimal import Decimal
from enum import StrEnum
from typing import Any
from uuid import UUID

from sqlalchemy import Index

from dhuri.core import columns
from dhuri.core.tables import CompanyRow
from dhuri.ledger.permissions import STOCK_VIEW_COST


class InspectionRefType(StrEnum):
    WORK_ORDER = "work_order"
    DOCUMENT = "document"
    JOB_CARD = "job_card"


class QcTemplate(CompanyRow, table=True):
    """An item's checklist. An inspection copies it, so an edit changes no past result."""

    __tablename__ = "qc_templates"

    item_id: UUID = columns.reference_column("items")
    # Each is {name, unit, min_value, max_value}.
    params: list[dict[str, Any]] = columns.json_column(list)


class QcInspection(CompanyRow, table=True):
    __tablename__ = "qc_inspections"
    __table_args__ = (
        Index(None, "company_id", "ref_type", "at"),
        Index(None, "ref_id"),
        Index(None, "company_id", "at"),
    )
    restricted_fields = dict.fromkeys(["operation_costs"], STOCK_VIEW_COST)

    ref_type: InspectionRefType = columns.enum_column(InspectionRefType)
    ref_id: UUID = columns.uuid_column()
    # The line of a goods receipt.
    ref_line_id: UUID | None = columns.uuid_column()
    ref_number: str = columns.string_column(40)
    branch_id: UUID = columns.reference_column("branches")
    item_id: UUID | None = columns.reference_column("items")
    # Each is {name, unit, min_value, max_value, measured_value, pass}.
    params: list[dict[str, Any]] = columns.json_column(list)
    # Both are in the item's own unit.
    accepted_qty: Decimal = columns.quantity_column()
    rejected_qty: Decimal = columns.quantity_column()
    notes: str = columns.string_column(500)
    # A link that an integration supplies. The app's photos are attachments of the inspection.
    photo_uri: str | None = columns.string_column(500, default=None)
    user_id: UUID | None = columns.uuid_column()
    at: datetime.datetime = columns.timestamp_column()
    # The process cost that a work order's lot absorbed, by operation id.
    operation_costs: dict[str, str] = columns.json_column(dict)
    # A reversed inspection keeps its figures, and counts in no total.
    is_reversed: bool = False
    reversal_reason: str = columns.string_column(500)
