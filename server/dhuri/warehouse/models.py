import datetime
from decimal import Decimal
from uuid import UUID

from sqlalchemy import Index

from dhuri.core import columns
from dhuri.core.tables import CompanyRow
from dhuri.ledger.permissions import STOCK_VIEW_COST


class LocationCount(CompanyRow, table=True):
    """Its lines are the `stock_counts` rows with this `location_count_id`."""

    __tablename__ = "location_counts"
    __table_args__ = (Index(None, "company_id", "counted_at"),)
    restricted_fields = dict.fromkeys(["shortage_value", "surplus_value"], STOCK_VIEW_COST)
    is_immutable = True

    number: str = columns.string_column(16)
    location_id: UUID = columns.reference_column("locations")
    branch_id: UUID = columns.uuid_column()
    counted_by_id: UUID | None = columns.uuid_column()
    # The latest `counted_at` of the lines.
    counted_at: datetime.datetime = columns.timestamp_column()
    line_count: int = 0
    variance_count: int = 0
    shortage_value: Decimal = columns.money_column()
    surplus_value: Decimal = columns.money_column()


class Bin(CompanyRow, table=True):
    """Where an item is kept within a location. An empty `label` means no bin."""

    __tablename__ = "bins"
    __table_args__ = (Index(None, "company_id", "id"),)

    item_id: UUID = columns.reference_column("items")
    location_id: UUID = columns.reference_column("locations")
    branch_id: UUID = columns.uuid_column()
    label: str = columns.string_column(40)
