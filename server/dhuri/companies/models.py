from enum import StrEnum
from uuid import UUID

from sqlalchemy import UniqueConstraint

from dhuri.core import columns
from dhuri.core.tables import CompanyRow


class Branch(CompanyRow, table=True):
    __tablename__ = "branches"

    name: str = columns.string_column(120)
    gstin: str | None = columns.string_column(15, default=None)
    state_code: str = columns.string_column(2)
    address: str = columns.string_column(500)
    city: str = columns.string_column(120)
    pincode: str = columns.string_column(6)


class LocationType(StrEnum):
    WAREHOUSE = "warehouse"
    FACTORY = "factory"
    SHOP = "shop"
    REJECTION = "rejection"
    WORK_IN_PROGRESS = "work_in_progress"
    IN_TRANSIT = "in_transit"
    SUBCONTRACTOR = "subcontractor"
    CUSTOMER_OWNED = "customer_owned"


STORE_LOCATION_TYPES = frozenset({LocationType.WAREHOUSE, LocationType.FACTORY, LocationType.SHOP})
"""Users create these. Only their stock is available for sale and counts against reorder levels."""


class Location(CompanyRow, table=True):
    __tablename__ = "locations"

    branch_id: UUID = columns.reference_column("branches")
    name: str = columns.string_column(160)
    type: LocationType = columns.enum_column(LocationType)
    party_id: UUID | None = columns.uuid_column()


class NumberSeries(CompanyRow, table=True):
    """The counter of one kind of record, for one GSTIN and financial year."""

    __tablename__ = "number_series"
    __table_args__ = (UniqueConstraint("company_id", "kind", "gstin", "start_year"),)
    unaudited_fields = frozenset({"next_number"})

    kind: str = columns.string_column(40)
    # Empty for branches that are not registered for GST.
    gstin: str = columns.string_column(15)
    start_year: int
    prefix: str = columns.string_column(8)
    starting_number: int = 1
    next_number: int = 1
