"""Reads the database's schema revision without Alembic, which would cost a worker 5 MB."""

from sqlalchemy import Connection, String, column, inspect, select, table

VERSION_TABLE = table("alembic_version", column("version_num", String))


def get_schema_revision(connection: Connection) -> str:
    if not inspect(connection).has_table(VERSION_TABLE.name):
        return "base"
    return connection.scalar(select(VERSION_TABLE.c.version_num)) or "base"
