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
    # Empty when the person can sign in only with a one-time code.
    password_hash: str = columns.string_column(255)
    # False while someone other than the holder of `email` or `phone` may have set the password.
    is_verified: bool = False
    # False for an identity that an invitation created.
    is_self_registered: bool = False
    # True or None. The unique key lets only one of several concurrent first registrations commit.
    is_first: bool | None = Field(default=None, unique=True)
    created_at: datetime = columns.timestamp_column()


class OneTimeCode(SQLModel, table=True):
    """The latest code for a phone number or e-mail address."""

    __tablename__ = "one_time_codes"

    identifier_hash: str = Field(primary_key=True, max_length=64)
    code_hash: str = columns.string_column(64)
    attempt_count: int = 0
    expires_at: datetime = Field(sa_type=columns.MicrosecondDateTime, index=True)


class RateLimitCounter(SQLModel, table=True):
    """The attempts in one window of one limit, shared by all workers."""

    __tablename__ = "rate_limit_counters"

    key_hash: str = Field(primary_key=True, max_length=64)
    attempt_count: int = 0
    expires_at: datetime = Field(sa_type=columns.MicrosecondDateTime, index=True)
