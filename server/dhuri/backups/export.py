"""Writes one company's backup from one snapshot, holding one batch of rows in memory."""

from collections.abc import Iterable, Iterator, Sequence
from pathlib import Path
from typing import IO, Any
from uuid import UUID
from zipfile import ZIP_DEFLATED, ZIP_STORED, ZipFile

from sqlalchemy import Column, Connection, Engine, LargeBinary, Table, literal_column, select
from sqlmodel import SQLModel, col

from dhuri.attachments.models import DocumentFile
from dhuri.attachments.storage import FileStorage
from dhuri.backups.archive import (
    FORMAT_VERSION,
    MANIFEST_NAME,
    BackupManifest,
    get_attachment_member_name,
    write_records,
)
from dhuri.core.caller import build_system_caller
from dhuri.core.dates import get_current_time
from dhuri.core.record_json import render_json_object
from dhuri.core.tables import TenantRow
from dhuri.core.transaction import open_read_context
from dhuri.migrations.revision import get_schema_revision

BATCH_ROW_COUNT = 200


def list_company_tables() -> list[Table]:
    tables = SQLModel.metadata.tables
    return [tables[name] for name in sorted(tables) if "company_id" in tables[name].c]


def list_private_columns(model: type[TenantRow] = TenantRow) -> Iterator[Column[Any]]:
    """Yield the columns of the `private_fields` of `model` and of all its subclasses."""
    if hasattr(model, "__table__"):
        yield from (model.__table__.c[name] for name in model.private_fields)
    for subclass in model.__subclasses__():
        yield from list_private_columns(subclass)


def write_backup(engine: Engine, data_directory: Path, company_id: UUID, output: IO[bytes]) -> None:
    with ZipFile(output, "w", ZIP_DEFLATED, strict_timestamps=False) as archive:
        with open_read_context(engine, build_system_caller(company_id)) as context:
            created_at = get_current_time()
            connection = context.session.connection()
            schema_revision = get_schema_revision(connection)
            # Files go first, because the snapshot does not protect them from deletion.
            storage_ids = list_storage_ids(connection, company_id)
            storage = FileStorage(data_directory, company_id)
            missing_storage_ids = write_attachments(archive, storage, storage_ids)
            row_counts = write_tables(archive, connection, company_id)
        manifest = BackupManifest(
            format="dhuri-backup",
            format_version=FORMAT_VERSION,
            schema_revision=schema_revision,
            created_at=created_at,
            company_id=company_id,
            company_name=context.company.name,
            company_revision=context.company.latest_revision,
            row_counts=row_counts,
            attachment_count=len(storage_ids) - len(missing_storage_ids),
            missing_storage_ids=missing_storage_ids,
        )
        archive.writestr(MANIFEST_NAME, manifest.model_dump_json(indent=2))


def write_tables(archive: ZipFile, connection: Connection, company_id: UUID) -> dict[str, int]:
    """Return the row count by table name."""
    return {
        table.name: write_records(archive, table.name, fetch_batches(connection, table, company_id))
        for table in list_company_tables()
    }


def fetch_batches(
    connection: Connection, table: Table, company_id: UUID
) -> Iterator[Sequence[bytes]]:
    """Yield batches of the company's rows, each as JSON text."""
    excluded_columns = {table.c.company_id, *list_private_columns()}
    columns = [column for column in table.c if column not in excluded_columns]
    record = literal_column(render_json_object(columns, {}), LargeBinary)
    statement = select(record).where(table.c.company_id == company_id)
    with connection.execute(statement.execution_options(yield_per=BATCH_ROW_COUNT)) as result:
        yield from result.scalars().partitions()


def list_storage_ids(connection: Connection, company_id: UUID) -> list[UUID]:
    statement = select(col(DocumentFile.storage_id)).distinct()
    return list(connection.scalars(statement.where(col(DocumentFile.company_id) == company_id)))


def write_attachments(
    archive: ZipFile, storage: FileStorage, storage_ids: Iterable[UUID]
) -> list[UUID]:
    """Return the ids with no content on disk. One lost file must not prevent every backup."""
    missing_storage_ids = []
    for storage_id in storage_ids:
        member_name = get_attachment_member_name(storage_id)
        try:
            archive.write(storage.get_path(storage_id), member_name, ZIP_STORED)
        except FileNotFoundError:
            missing_storage_ids.append(storage_id)
    return missing_storage_ids
