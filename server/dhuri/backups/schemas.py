from datetime import datetime
from enum import StrEnum

from pydantic import BaseModel

from dhuri.backups.archive import BackupManifest


class BackupKind(StrEnum):
    NIGHTLY = "nightly"
    MANUAL = "manual"


class StoredBackup(BaseModel):
    name: str
    kind: BackupKind
    created_at: datetime
    size_bytes: int


class StoredBackupDetail(StoredBackup):
    manifest: BackupManifest


class StoredBackupList(BaseModel):
    items: list[StoredBackup]
    nightly_retention_count: int
