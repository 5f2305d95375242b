"""Inserts a backup's rows. It reflects the tables, so it works at any schema revision."""

from base64 import urlsafe_b64decode
from collections.abc import Callable, Iterator
from datetime import datetime
from itertools import islice
from typing import Any
from uuid import UUID
from zipfile import ZipFile

from pydantic_core import to_json
from sqlalchemy import (
    BINARY,
    Column,
    Connection,
    DateTime,
    MetaData,
    Table,
    column,
    exists,
    insert,
    select,
)
from sqlalchemy import (
    table as table_clause,
)

from dhuri.backups.archive import BackupManifest, RestoreError, read_records
from dhuri.backups.export import BATCH_ROW_COUNT
from dhuri.core.identifiers import generate_id
from dhuri.core.tables import Record


def load_tables(connection: Connection, archive: ZipFile, manifest: BackupManifest) -> None:
    """Insert and verify every row. The caller commits."""
    metadata = MetaData()
    metadata.reflect(connection)
    tables = [table for table in metadata.tables.values() if "company_id" in table.c]
    if names := {table.name for table in tables}.symmetric_difference(manifest.row_counts):
        raise RestoreError(
            f"tables {sorted(names)} do not match schema_revision {manifest.schema_revision}"
        )

    # A row can refer to a later row of its own table, and MySQL cannot defer a constraint.
    # Detaching keeps the changed session variable out of the connection pool.
    connection.detach()
    connection.exec_driver_sql("SET SESSION foreign_key_checks = 0")
    for table in tables:
        row_count = insert_rows(connection, table, decode_rows(archive, manifest, table))
        expected_count = manifest.row_counts[table.name]
        if row_count != expected_count:
            raise RestoreError(f"{table.name} has {row_count} rows, expected {expected_count}")
    for table in tables:
        verify_foreign_keys(connection, table, manifest.company_id)


def insert_rows(connection: Connection, table: Table, rows: Iterator[Record]) -> int:
    # The columns are untyped because MariaDB reflects JSON as text, and MySQL as JSON.
    statement = insert(table_clause(table.name, *map(column, table.c.keys())))
    row_count = 0
    while batch := list(islice(rows, BATCH_ROW_COUNT)):
        connection.execute(statement, batch)
        row_count += len(batch)
    return row_count


def decode_rows(archive: ZipFile, manifest: BackupManifest, table: Table) -> Iterator[Record]:
    decoders = {name: get_decoder(table_column) for name, table_column in table.c.items()}
    added_values: Record = {"company_id": manifest.company_id.bytes}
    if table.name == "companies":
        added_values |= build_sync_state(manifest)
    for record in read_records(archive, table.name):
        values = {
            name: None if value is None else decoders[name](value) for name, value in record.items()
        }
        yield values | added_values


def build_sync_state(manifest: BackupManifest) -> Record:
    """Return the company's private fields. A new `sync_epoch` invalidates every cache."""
    entity_revisions = dict.fromkeys(manifest.row_counts, manifest.company_revision)
    return {
        "latest_revision": manifest.company_revision,
        "entity_revisions": serialize_json_container(entity_revisions),
        "sync_epoch": generate_id().bytes,
    }


def get_decoder(table_column: Column[Any]) -> Callable[[Any], object]:
    """Return the conversion from a JSON value. The database parses decimals, dates and times."""
    if isinstance(table_column.type, BINARY):
        return lambda text: UUID(text).bytes
    if isinstance(table_column.type, DateTime):
        return datetime.fromisoformat
    if table_column.type.python_type is bytes:
        return urlsafe_b64decode
    return serialize_json_container


def serialize_json_container(value: object) -> object:
    """Return a list or dict as JSON text, and any other value unchanged."""
    return to_json(value).decode() if isinstance(value, list | dict) else value


def verify_foreign_keys(connection: Connection, table: Table, company_id: UUID) -> None:
    for foreign_key in table.foreign_keys:
        source, target = foreign_key.parent, foreign_key.column.table.alias()
        has_target = exists().where(
            target.c[foreign_key.column.name] == source, target.c.company_id == company_id.bytes
        )
        statement = select(source).where(
            table.c.company_id == company_id.bytes, source.is_not(None), ~has_target
        )
        if missing_id := connection.scalar(statement.limit(1)):
            raise RestoreError(f"{source} refers to missing row {UUID(bytes=missing_id)}")
