"""The engine and its sessions."""

from pydantic_core import from_json, to_json
from sqlalchemy import Engine, create_engine, make_url
from sqlmodel import Session

POOL_SIZE = 10
POOL_OVERFLOW = 15


def create_database_engine(database_url: str) -> Engine:
    return create_engine(
        make_url(database_url).set(drivername="mysql+pymysql"),
        # Under REPEATABLE READ, a query before the company lock would fix a stale snapshot.
        isolation_level="READ COMMITTED",
        pool_size=POOL_SIZE,
        max_overflow=POOL_OVERFLOW,
        pool_pre_ping=True,
        hide_parameters=True,
        json_serializer=lambda value: to_json(value).decode(),
        json_deserializer=from_json,
    )


def open_session(engine: Engine) -> Session:
    return Session(engine, expire_on_commit=False)


def open_snapshot_session(engine: Engine) -> Session:
    """Open a read-only session whose queries all see the same committed state."""
    session = open_session(engine)
    # Without SESSION or GLOBAL, the statement applies to the next transaction only.
    statement = "SET TRANSACTION ISOLATION LEVEL REPEATABLE READ, READ ONLY"
    session.connection().exec_driver_sql(statement)
    return session
