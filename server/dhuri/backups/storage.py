"""A company's backups on disk. No table lists them, so they outlive the database."""

import os
from collections.abc import Iterator
from contextlib import contextmanager, suppress
from dataclasses import dataclass
from datetime import UTC, datetime
from pathlib import Path
from typing import IO
from uuid import UUID
from zipfile import ZipFile

from sqlalchemy import Engine

from dhuri.backups.archive import read_manifest
from dhuri.backups.export import write_backup
from dhuri.backups.schemas import BackupKind, StoredBackup, StoredBackupDetail
from dhuri.core.dates import get_current_time
from dhuri.core.errors import ConflictError, NotFoundError
from dhuri.core.scheduler import acquire_named_lock

MANUAL_RETENTION_COUNT = 3
TIMESTAMP_FORMAT = "%Y%m%dT%H%M%S%fZ"


@dataclass(frozen=True)
class BackupStorage:
    engine: Engine
    data_directory: Path
    company_id: UUID

    @property
    def directory(self) -> Path:
        return self.data_directory / "backups" / str(self.company_id)

    def get_path(self, backup: StoredBackup) -> Path:
        return self.directory / f"{backup.name}.zip"

    def list_backups(self, kind: BackupKind | None = None) -> list[StoredBackup]:
        """Return the newest first. A file with any other name is neither listed nor deleted."""
        backups = []
        for path in sorted(self.directory.glob(f"*-{kind or '*'}.zip"), reverse=True):
            with suppress(ValueError, FileNotFoundError):
                backups.append(describe_backup(path))
        return backups

    def get_backup(self, name: str) -> StoredBackup:
        for backup in self.list_backups():
            if backup.name == name:
                return backup
        raise NotFoundError("This backup is no longer on the server.")

    def read_detail(self, name: str) -> StoredBackupDetail:
        backup = self.get_backup(name)
        with ZipFile(self.get_path(backup)) as archive:
            return StoredBackupDetail(**backup.model_dump(), manifest=read_manifest(archive))

    def create_backup(self, kind: BackupKind, retention_count: int) -> StoredBackup:
        """Store a backup, and only then delete those of `kind` beyond `retention_count`."""
        with self.acquire_lock():
            path = self.directory / f"{get_current_time():{TIMESTAMP_FORMAT}}-{kind}.zip"
            partial_path = self.directory / "backup.partial"
            try:
                with partial_path.open("wb") as output:
                    self.write_archive(output)
                    os.fsync(output.fileno())
                partial_path.replace(path)
            finally:
                partial_path.unlink(missing_ok=True)
            for expired_backup in self.list_backups(kind)[retention_count:]:
                self.get_path(expired_backup).unlink()
            return describe_backup(path)

    def write_archive(self, output: IO[bytes]) -> None:
        write_backup(self.engine, self.data_directory, self.company_id, output)
        output.flush()

    @contextmanager
    def acquire_lock(self) -> Iterator[None]:
        """Create `directory`, and admit one writer to it across all workers."""
        with acquire_named_lock(self.engine, f"backup.{self.company_id}") as is_acquired:
            if not is_acquired:
                raise ConflictError("A backup is already being made. Try again in a few minutes.")
            self.directory.mkdir(mode=0o700, parents=True, exist_ok=True)
            yield


def describe_backup(path: Path) -> StoredBackup:
    timestamp, kind = path.stem.split("-")
    return StoredBackup(
        name=path.stem,
        kind=BackupKind(kind),
        created_at=datetime.strptime(timestamp, TIMESTAMP_FORMAT).replace(tzinfo=UTC),
        size_bytes=path.stat().st_size,
    )
