"""The tables that every request consults to identify its company and caller."""

from datetime import date, datetime
from enum import StrEnum
from uuid import UUID

from sqlalchemy import Index, UniqueConstraint
from sqlmodel import SQLModel

from dhuri.core import columns
from dhuri.core.permissions import USER_MANAGE, RoleKey
from dhuri.core.tables import CompanyRow


class ValuationMethod(StrEnum):
    FIFO = "FIFO"
    LIFO = "LIFO"
    WAVG = "WAVG"


class Company(CompanyRow, table=True):
    """`company_id` equals `id`. Every write transaction locks this row first."""

    __tablename__ = "companies"
    private_fields = frozenset({"latest_revision", "entity_revisions", "sync_epoch"})
    unsent_fields = frozenset({"latest_snapshot_date"})

    name: str = columns.string_column(120)
    gstin: str | None = columns.string_column(15, default=None)
    state_code: str = columns.string_column(2)
    fy_start: date
    valuation: ValuationMethod = columns.enum_column(ValuationMethod, ValuationMethod.FIFO)
    lock_date: date | None = None
    address: str = columns.string_column(500)
    city: str = columns.string_column(120)
    pincode: str = columns.string_column(6)
    phone: str | None = columns.string_column(16, default=None)
    email: str | None = columns.string_column(254, default=None)
    bank_name: str = columns.string_column(120)
    bank_account_number: str = columns.string_column(40)
    bank_ifsc: str = columns.string_column(11)
    upi_id: str = columns.string_column(120)
    # Copies of the server's settings, which the server refreshes when it starts.
    deployment: str = columns.string_column(6, default="onprem")
    api_base_url: str = columns.string_column(200)

    latest_revision: int = columns.big_integer_column()
    # The last revision that changed each table, so that a pull queries only those that changed.
    entity_revisions: dict[str, int] = columns.json_column(dict)
    sync_epoch: UUID = columns.uuid_column()
    # A stock posting after this date changes no snapshot, and so needs no query for them.
    latest_snapshot_date: date | None = None


class Role(CompanyRow, table=True):
    __tablename__ = "roles"
    __table_args__ = (UniqueConstraint("company_id", "name"),)

    name: str = columns.string_column(120)
    key: RoleKey | None = columns.enum_column(RoleKey)
    permissions: list[str] = columns.json_column(list)


class User(CompanyRow, table=True):
    """An identity's membership of one company. `auth_subject` is None until the person joins."""

    __tablename__ = "users"
    __table_args__ = (
        UniqueConstraint("auth_subject", "company_id"),
        Index(None, "access_code_hash"),
    )
    restricted_fields = dict.fromkeys(
        ["auth_subject", "phone", "email", "access_code_expires_at", "signed_out_at"], USER_MANAGE
    )
    private_fields = frozenset({"access_code_hash"})
    unaudited_fields = frozenset({"scope_version"})

    auth_subject: UUID | None = columns.uuid_column()
    name: str = columns.string_column(120)
    phone: str | None = columns.string_column(16, default=None)
    email: str | None = columns.string_column(254, default=None)
    role_ids: list[str] = columns.json_column(list)
    # None grants every branch, including those created later.
    branch_ids: list[str] | None = columns.json_column(lambda: None)
    active: bool = True
    # Incremented when existing rows enter or leave the user's scope, to rebuild their caches.
    scope_version: int = 0
    # The code that an admin hands over: an invitation, or a password reset once the person joined.
    access_code_hash: str | None = columns.string_column(64, default=None)
    access_code_expires_at: datetime | None = columns.optional_timestamp_column()
    signed_out_at: datetime | None = columns.optional_timestamp_column()


class DeviceSession(SQLModel, table=True):
    """One sign-in on one device. Deleting the row invalidates its tokens on the next request."""

    __tablename__ = "device_sessions"
    __table_args__ = (Index(None, "auth_subject"),)

    id: UUID = columns.primary_key_column()
    auth_subject: UUID = columns.uuid_column()
    device_id: str = columns.string_column(100)
    device_name: str = columns.string_column(120)
    refresh_token_hash: str = columns.string_column(64)
    previous_refresh_token_hash: str = columns.string_column(64)
    refreshed_at: datetime = columns.timestamp_column()
