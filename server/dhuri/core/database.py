"""The engine and its sessions."""

from datetime import date, datetime
from typing import Any, NamedTuple

from pydantic_core import from_json, to_json
from pymysql.constants import FIELD_TYPE
from pymysql.converters import conversions
from sqlalchemy import URL, Engine, create_engine, make_url
from sqlmodel import Session

from dhuri.core.pipelining import enable_pipelining
from dhuri.core.settings import LOOPBACK_HOSTS

POOL_SIZE = 10
POOL_OVERFLOW = 15
# GROUP_CONCAT joins the lines of a record, and by default truncates its result at 1 KB.
SESSION_SETUP_SQL = f"SET SESSION group_concat_max_len = {2**30}"
# PyMySQL's own converters handle each field of a date separately, which slows bulk work.
DATE_CONVERTERS = {
    FIELD_TYPE.DATE: date.fromisoformat,
    FIELD_TYPE.DATETIME: datetime.fromisoformat,
    date: lambda value, _: f"'{value.isoformat()}'",
    datetime: lambda value, _: f"'{value.date().isoformat()} {value.time().isoformat()}'",
}


class SqlLiteral(NamedTuple):
    """A parameter that is already SQL. Unlike the text of a statement, errors do not show it."""

    sql: str


def render_json_literal(value: object) -> SqlLiteral:
    """Hexadecimal needs no escaping, which PyMySQL does one character at a time."""
    return SqlLiteral(f"_utf8mb4 X'{to_json(value).hex()}'")


CONVERTERS: dict[Any, Any] = (
    conversions | DATE_CONVERTERS | {SqlLiteral: lambda literal, _: literal.sql}
)


def create_database_engine(database_url: str) -> Engine:
    url = make_url(database_url).set(drivername="mysql+pymysql")
    tls_options = {"ssl_disabled": True} if is_plain_loopback_url(url) else {}
    engine = create_engine(
        url,
        connect_args={
            "init_command": SESSION_SETUP_SQL,
            "conv": CONVERTERS,
            **tls_options,
        },
        # Under REPEATABLE READ, a query before the company lock would fix a stale snapshot.
        isolation_level="READ COMMITTED",
        pool_size=POOL_SIZE,
        max_overflow=POOL_OVERFLOW,
        pool_pre_ping=True,
        pool_use_lifo=True,
        hide_parameters=True,
        json_serializer=render_json_literal,
        json_deserializer=from_json,
    )
    enable_pipelining(engine)
    return engine


def is_plain_loopback_url(url: URL) -> bool:
    """TLS protects nothing on loopback, and PyMySQL loads every CA for each TLS connection."""
    return url.host in LOOPBACK_HOSTS and not any(name.startswith("ssl") for name in url.query)


def open_session(engine: Engine) -> Session:
    return Session(engine, expire_on_commit=False)


def open_snapshot_session(engine: Engine) -> Session:
    """Open a read-only session whose queries all see the same committed state."""
    session = open_session(engine)
    # Without SESSION or GLOBAL, the statement applies to the next transaction only.
    statement = "SET TRANSACTION ISOLATION LEVEL REPEATABLE READ, READ ONLY"
    session.connection().exec_driver_sql(statement)
    return session
