"""Throwaway databases on the server that TEST_DATABASE_URL names."""

import os
import secrets
from contextlib import contextmanager

from sqlalchemy import event, make_url, text

from dhuri.core.database import create_database_engine
from dhuri.migrations.runner import upgrade_database

SERVER_URL = make_url(
    os.environ.get("TEST_DATABASE_URL")
    or os.environ.get("DATABASE_URL")
    or "mysql://root@127.0.0.1:3306"
)


def build_database_url(database_name):
    return SERVER_URL.set(database=database_name).render_as_string(hide_password=False)


def execute_on_server(statement):
    engine = create_database_engine(build_database_url(""))
    with engine.connect() as connection:
        connection.exec_driver_sql(statement)
    engine.dispose()


@contextmanager
def create_temporary_database(revision="head"):
    """Yield the URL of a new database at `revision`, and drop it afterwards."""
    database_name = f"dhuri_test_{secrets.token_hex(6)}"
    execute_on_server(f"CREATE DATABASE {database_name}")
    try:
        engine = create_database_engine(build_database_url(database_name))
        upgrade_database(engine, revision)
        engine.dispose()
        yield build_database_url(database_name)
    finally:
        execute_on_server(f"DROP DATABASE {database_name}")


@contextmanager
def record_queries(engine):
    """Yield a list that receives every SQL statement that `engine` runs inside the block."""
    statements = []

    def append_statement(_connection, _cursor, statement, *_):
        statements.append(statement)

    event.listen(engine, "before_cursor_execute", append_statement)
    try:
        yield statements
    finally:
        event.remove(engine, "before_cursor_execute", append_statement)


def count_row_reads(context):
    """Return the number of index entries and rows that the connection has read."""
    statement = text("SHOW SESSION STATUS LIKE 'Handler_read%'")
    return sum(int(value) for _, value in context.execute_query(statement))


@contextmanager
def discard_commits(engine):
    """Roll back each transaction that `engine` commits inside the block."""

    def roll_back(connection):
        connection.connection.rollback()

    event.listen(engine, "commit", roll_back)
    try:
        yield
    finally:
        event.remove(engine, "commit", roll_back)
