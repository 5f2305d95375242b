"""Column declarations for table models. A column is nullable when its annotation allows None."""

from collections.abc import Callable
from decimal import Decimal
from enum import StrEnum
from typing import Any
from uuid import UUID

from pydantic_core import SchemaValidator, core_schema
from sqlalchemy import BINARY, JSON, BigInteger, Dialect, Enum, Numeric, String, Text, TypeDecorator
from sqlalchemy.dialects import mysql
from sqlalchemy.types import TypeEngine
from sqlmodel import Field
from sqlmodel.sql.sqltypes import UTCDateTime

from dhuri.core.dates import get_current_time
from dhuri.core.identifiers import generate_id
from dhuri.core.money import ZERO

# This builds a UUID from 16 bytes several times faster than the UUID constructor does.
UUID_VALIDATOR = SchemaValidator(core_schema.nullable_schema(core_schema.uuid_schema()))


class BinaryUuid(TypeDecorator[UUID]):
    """A UUID in 16 bytes, which halves the size of every index compared with CHAR(32)."""

    impl = BINARY(16)
    cache_ok = True
    # By default, TypeDecorator creates a new comparator class for each column expression.
    comparator_factory = TypeDecorator.Comparator

    def bind_processor(self, dialect: Dialect) -> Callable[[UUID | None], bytes | None]:
        return lambda value: None if value is None else value.bytes

    def result_processor(self, dialect: Dialect, coltype: object) -> Callable[..., UUID | None]:
        return UUID_VALIDATOR.validate_python


class MicrosecondDateTime(UTCDateTime):
    """MySQL's default DATETIME rounds to seconds, which would reorder moves and counts."""

    cache_ok = True
    comparator_factory = TypeDecorator.Comparator

    def load_dialect_impl(self, dialect: Dialect) -> TypeEngine[Any]:
        return mysql.DATETIME(fsp=6)


def primary_key_column() -> Any:
    return Field(default_factory=generate_id, primary_key=True, sa_type=BinaryUuid)


def uuid_column() -> Any:
    """An id with no foreign key: polymorphic, or of a table in a higher layer."""
    return Field(default=None, sa_type=BinaryUuid)


def reference_column(table_name: str) -> Any:
    return Field(default=None, foreign_key=f"{table_name}.id", sa_type=BinaryUuid)


def string_column(max_length: int, default: str | None = "") -> Any:
    return Field(default=default, sa_type=String(max_length))


def text_column() -> Any:
    return Field(default="", sa_type=Text)


def enum_column(enum_type: type[StrEnum], default: StrEnum | None = None) -> Any:
    """Stores the member's value as VARCHAR, so that a new member needs no migration."""
    column_type = Enum(
        enum_type,
        native_enum=False,
        length=32,
        values_callable=lambda members: [member.value for member in members],
    )
    return Field(default=default, sa_type=column_type)


def big_integer_column() -> Any:
    return Field(default=0, sa_type=BigInteger)


def money_column(default: Decimal | None = ZERO) -> Any:
    return Field(default=default, sa_type=Numeric(18, 2))


def quantity_column(default: Decimal | None = ZERO) -> Any:
    return Field(default=default, sa_type=Numeric(18, 3))


def rate_column(default: Decimal | None = ZERO) -> Any:
    return Field(default=default, sa_type=Numeric(18, 4))


def unit_cost_column(default: Decimal | None = ZERO) -> Any:
    return Field(default=default, sa_type=Numeric(20, 6))


def percent_column(default: Decimal | None = ZERO) -> Any:
    return Field(default=default, sa_type=Numeric(7, 3))


def timestamp_column() -> Any:
    """A timestamp that defaults to the current time."""
    return Field(default_factory=get_current_time, sa_type=MicrosecondDateTime)


def optional_timestamp_column() -> Any:
    return Field(default=None, sa_type=MicrosecondDateTime)


def json_column(default_factory: Callable[[], Any]) -> Any:
    """Assign a new value to change it: SQLAlchemy does not detect mutation in place."""
    return Field(default_factory=lambda: default_factory(), sa_type=JSON(none_as_null=True))
