import datetime
from uuid import UUID

from sqlalchemy import Index

from dhuri.core import columns
from dhuri.core.tables import CompanyRow


class DocumentFile(CompanyRow, table=True):
    """A library file belongs to no record, so it has no `ref_type`, `ref_entity` or `ref_id`."""

    __tablename__ = "document_files"
    __table_args__ = (Index(None, "company_id", "at"), Index(None, "ref_id"))

    ref_type: str | None = columns.string_column(40, default=None)
    # The table of `ref_id`, whose access rule the file inherits.
    ref_entity: str | None = columns.string_column(40, default=None)
    ref_id: UUID | None = columns.uuid_column()
    name: str = columns.string_column(120)
    mime: str = columns.string_column(120)
    size_bytes: int
    # The API path that serves the content.
    file_uri: str = columns.string_column(120)
    # Names the content on disk. The server generates it, so a request cannot choose a path.
    storage_id: UUID = columns.uuid_column()
    user_id: UUID | None = columns.uuid_column()
    at: datetime.datetime = columns.timestamp_column()
