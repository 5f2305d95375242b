"""Upgrades the rows of an older backup with the same migrations that upgrade a database."""

import secrets
from collections.abc import Iterator
from contextlib import contextmanager
from pathlib import Path
from tempfile import TemporaryFile
from zipfile import ZIP_DEFLATED, ZipFile

from sqlalchemy import Engine
from sqlalchemy.exc import OperationalError

from dhuri.backups.archive import BackupManifest, RestoreError
from dhuri.backups.export import write_tables
from dhuri.backups.table_loading import load_tables
from dhuri.core.database import create_database_engine
from dhuri.migrations.runner import list_schema_revisions, upgrade_database


@contextmanager
def open_current_tables(
    engine: Engine, data_directory: Path, archive: ZipFile, manifest: BackupManifest
) -> Iterator[tuple[ZipFile, BackupManifest]]:
    """Yield an archive of the backup's tables at the newest schema revision, and its manifest."""
    head_revision, *older_revisions = list_schema_revisions()
    if manifest.schema_revision == head_revision:
        yield archive, manifest
        return
    if manifest.schema_revision not in older_revisions:
        raise RestoreError(
            f"schema_revision {manifest.schema_revision} is unknown to this release; "
            "upgrade the server"
        )

    with TemporaryFile(dir=data_directory) as file, ZipFile(file, "w", ZIP_DEFLATED) as upgraded:
        with create_staging_database(engine) as staging_engine:
            upgrade_database(staging_engine, manifest.schema_revision)
            with staging_engine.begin() as connection:
                load_tables(connection, archive, manifest)
            upgrade_database(staging_engine)
            with staging_engine.connect() as connection:
                row_counts = write_tables(upgraded, connection, manifest.company_id)
        changes = {"schema_revision": head_revision, "row_counts": row_counts}
        yield upgraded, manifest.model_copy(update=changes)


@contextmanager
def create_staging_database(engine: Engine) -> Iterator[Engine]:
    """Yield an engine for a new, empty database on the same server, and drop it afterwards."""
    database_name = f"dhuri_restore_{secrets.token_hex(6)}"
    try:
        with engine.connect() as connection:
            connection.exec_driver_sql(f"CREATE DATABASE {database_name}")
    except OperationalError as error:
        raise RestoreError(
            f"an older backup needs a staging database; grant {engine.url.username} all "
            rf"privileges on `dhuri\_restore\_%`.* ({error.orig})"
        ) from error
    staging_url = engine.url.set(database=database_name)
    staging_engine = create_database_engine(staging_url.render_as_string(hide_password=False))
    try:
        yield staging_engine
    finally:
        staging_engine.dispose()
        with engine.connect() as connection:
            connection.exec_driver_sql(f"DROP DATABASE {database_name}")
