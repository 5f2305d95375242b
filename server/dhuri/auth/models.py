from datetime import datetime
from uuid import UUID

from sqlmodel import Field, SQLModel

from dhuri.core import columns


class Identity(SQLModel, table=True):
    """A person who can sign in. `id` is the `auth_subject` of their user in each company."""

    __tablename__ = "identities"

    id: UUID = columns.primary_key_column()
    name: str = columns.string_column(120)
    email: str | None = Field(default=None, max_length=254, unique=True)
    phone: str | None = Field(default=None, max_length=16, unique=True)
    password_hash: str = columns.string_column(255)
    created_at: datetime = columns.timestamp_column()
