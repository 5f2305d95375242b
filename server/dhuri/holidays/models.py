import datetime
from uuid import UUID

from sqlalchemy import Index

from dhuri.core import columns
from dhuri.core.tables import CompanyRow


class Holiday(CompanyRow, table=True):
    __tablename__ = "holidays"
    __table_args__ = (Index(None, "company_id", "date"),)

    date: datetime.date
    name: str = columns.string_column(120)
    # None applies the holiday to every branch.
    branch_id: UUID | None = columns.reference_column("branches")
