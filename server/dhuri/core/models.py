"""Bookkeeping tables of the write transaction."""

from datetime import datetime
from enum import StrEnum
from typing import Any, ClassVar
from uuid import UUID

from sqlalchemy import Index, Table
from sqlalchemy.dialects import mysql
from sqlmodel import Field, SQLModel

from dhuri.core import columns
from dhuri.core.tables import CompanyRow


class Operation(SQLModel, table=True):
    """The stored result of a write that carried an idempotency key.

    A row whose `revision` is 0 has not been applied, and holds only `rejected_attempt`.
    """

    __table__: ClassVar[Table]
    __tablename__ = "operations"
    __table_args__ = (Index(None, "user_id", "revision"),)

    company_id: UUID = Field(primary_key=True, sa_type=columns.BinaryUuid)
    client_op_id: UUID = Field(primary_key=True, sa_type=columns.BinaryUuid)
    user_id: UUID = columns.uuid_column()
    revision: int = columns.big_integer_column()
    request_hash: str = columns.string_column(64)
    response_body: bytes = Field(sa_type=mysql.LONGBLOB)
    rejected_attempt: int = columns.big_integer_column()


class AuditAction(StrEnum):
    CREATE = "create"
    UPDATE = "update"
    DELETE = "delete"


class AuditLog(CompanyRow, table=True):
    """One transaction's change to one record. An update holds only the changed fields."""

    __tablename__ = "audit_logs"
    __table_args__ = (
        Index(None, "company_id", "user_id", "revision"),
        Index(None, "company_id", "entity", "revision"),
        Index(None, "entity_id"),
        Index(None, "company_id", "at"),
    )
    is_immutable = True

    user_id: UUID | None = columns.uuid_column()
    device_id: str = columns.string_column(100)
    entity: str = columns.string_column(64)
    entity_id: UUID = columns.uuid_column()
    action: AuditAction = columns.enum_column(AuditAction)
    before: dict[str, Any] | None = columns.json_column(lambda: None)
    after: dict[str, Any] | None = columns.json_column(lambda: None)
    at: datetime = columns.timestamp_column()


class Tombstone(CompanyRow, table=True):
    """Marks a record that was deleted, or that may have left some users' scope."""

    __tablename__ = "tombstones"

    entity: str = columns.string_column(64)
    entity_id: UUID = columns.uuid_column()
    branch_id: UUID | None = columns.uuid_column()
