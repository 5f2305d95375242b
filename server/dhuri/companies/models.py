from enum import StrEnum
from uuid import UUID

from sqlalchemy import UniqueConstraint
from sqlalchemy.dialects import mysql
from sqlmodel import Field

from dhuri.core import columns
from dhuri.core.tables import CompanyRow


class CompanyLogo(CompanyRow, table=True):
    """`id` is the company's. The logo is not on the company row, which every request loads."""

    __tablename__ = "company_logos"
    unaudited_fields = frozenset({"data_uri"})

    file_name: str = columns.string_column(120)
    data_uri: str = Field(sa_type=mysql.MEDIUMTEXT)


class Branch(CompanyRow, table=True):
    __tablename__ = "branches"
    unaudited_fields = frozenset({"position"})

    # The order of creation, which an id from an API client need not follow. Ties are in id order.
    position: int = 0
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
    unaudited_fields = frozenset({"position"})

    # As on Branch. It is 0 on a virtual location.
    position: int = 0
    branch_id: UUID = columns.reference_column("branches")
    name: str = columns.string_column(160)
    type: LocationType = columns.enum_column(LocationType)
    party_id: UUID | None = columns.uuid_column()
    # On an in-transit location: the receiving branch, whose users also see the stock.
    to_branch_id: UUID | None = columns.reference_column("branches")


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
