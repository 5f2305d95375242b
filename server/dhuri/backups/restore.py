"""Loads a backup into a server that lacks its company, in one transaction."""

import asyncio
import zlib
from contextlib import ExitStack
from dataclasses import dataclass
from pathlib import Path
from zipfile import BadZipFile, ZipFile

from sqlalchemy import Connection, Engine
from sqlalchemy.exc import DBAPIError

from dhuri.attachments.storage import FileStorage
from dhuri.backups.archive import (
    MAX_EXPANSION_RATIO,
    BackupManifest,
    RestoreError,
    check_expanded_size,
    get_attachment_member_name,
    read_manifest,
)
from dhuri.backups.export import list_storage_ids
from dhuri.backups.schema_upgrade import open_current_tables
from dhuri.backups.sign_in_recovery import recover_sign_ins
from dhuri.backups.table_loading import load_tables
from dhuri.companies.profile import get_deployment_fields
from dhuri.core.caller import build_system_caller
from dhuri.core.database import open_session
from dhuri.core.settings import Settings
from dhuri.core.tenancy import Company
from dhuri.core.transaction import open_tracked_context
from dhuri.migrations.revision import get_schema_revision
from dhuri.migrations.runner import list_schema_revisions


@dataclass(frozen=True)
class RestoreResult:
    manifest: BackupManifest
    owner_instructions: list[str]


def restore_company(
    engine: Engine,
    settings: Settings,
    backup_path: Path,
    max_expansion_ratio: int = MAX_EXPANSION_RATIO,
) -> RestoreResult:
    try:
        with ZipFile(backup_path) as archive:
            check_expanded_size(archive, backup_path.stat().st_size * max_expansion_ratio)
            manifest = read_manifest(archive)
            check_target_database(engine, manifest)
            if damaged_name := archive.testzip():
                raise RestoreError(f"{damaged_name} fails its CRC check")
            return RestoreResult(manifest, load_company(engine, settings, archive, manifest))
    except (BadZipFile, zlib.error, EOFError, KeyError, ValueError) as error:
        raise RestoreError(f"{backup_path} is not a complete backup: {error!r}") from error
    except DBAPIError as error:
        raise RestoreError(f"database error: {error.orig}") from error


def check_target_database(engine: Engine, manifest: BackupManifest) -> None:
    with open_session(engine) as session:
        if get_schema_revision(session.connection()) != list_schema_revisions()[0]:
            raise RestoreError("the database schema is not current; run `python -m dhuri migrate`")
        if company := session.get(Company, manifest.company_id):
            raise RestoreError(f"company {company.name!r} ({company.id}) already exists")


def load_company(
    engine: Engine, settings: Settings, archive: ZipFile, manifest: BackupManifest
) -> list[str]:
    """Return the owners' sign-in instructions."""
    data_directory = settings.data_directory
    data_directory.mkdir(parents=True, exist_ok=True)
    with (
        open_current_tables(engine, data_directory, archive, manifest) as current_tables,
        open_session(engine) as session,
        ExitStack() as file_rollback,
    ):
        load_tables(session.connection(), *current_tables)
        company = session.get(Company, manifest.company_id)
        if company is None:
            raise RestoreError(f"companies has no row with id {manifest.company_id}")
        extract_attachments(session.connection(), archive, manifest, data_directory, file_rollback)
        with open_tracked_context(session, company, build_system_caller(company.id)) as context:
            company.sqlmodel_update(get_deployment_fields(settings))
            owner_instructions = recover_sign_ins(context, settings)
        file_rollback.pop_all()
    return owner_instructions


def extract_attachments(
    connection: Connection,
    archive: ZipFile,
    manifest: BackupManifest,
    data_directory: Path,
    file_rollback: ExitStack,
) -> None:
    """Paths come from the restored rows' UUIDs, never from the archive's member names."""
    storage = FileStorage(data_directory, manifest.company_id)
    storage_ids = set(list_storage_ids(connection, manifest.company_id))
    for storage_id in storage_ids.difference(manifest.missing_storage_ids):
        # A file that outlived its database stays if the restore fails.
        if not storage.get_path(storage_id).exists():
            file_rollback.callback(storage.remove_content, storage_id)
        with archive.open(get_attachment_member_name(storage_id)) as source:
            asyncio.run(storage.write_content(source, storage_id))
