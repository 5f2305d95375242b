"""The nightly backup."""

from datetime import datetime, timedelta
from uuid import UUID

from sqlmodel import select

from dhuri.backups.schemas import BackupKind
from dhuri.backups.storage import BackupStorage
from dhuri.core.database import open_session
from dhuri.core.dates import get_business_date, get_current_time, get_day_start
from dhuri.core.models import AuditLog
from dhuri.core.runtime import Runtime
from dhuri.core.scheduler import run_for_each_company

# 02:00 in the business time zone.
NIGHTLY_TIME_OFFSET = timedelta(hours=2)


def create_nightly_backups(runtime: Runtime) -> None:
    run_for_each_company(runtime, create_due_backup)


def create_due_backup(runtime: Runtime, company_id: UUID) -> None:
    """Back up the company unless it has a nightly backup since the last 02:00, or is newer."""
    due_date = get_business_date(get_current_time() - NIGHTLY_TIME_OFFSET)
    due_at = get_day_start(due_date) + NIGHTLY_TIME_OFFSET
    storage = BackupStorage(runtime.engine, runtime.settings.data_directory, company_id)
    if any(backup.created_at >= due_at for backup in storage.list_backups(BackupKind.NIGHTLY)):
        return
    if is_created_before(runtime, company_id, due_at):
        storage.create_backup(BackupKind.NIGHTLY, runtime.settings.backup_retention_count)


def is_created_before(runtime: Runtime, company_id: UUID, timestamp: datetime) -> bool:
    statement = select(AuditLog.id).where(AuditLog.entity_id == company_id, AuditLog.at < timestamp)
    with open_session(runtime.engine) as session:
        return session.exec(statement.limit(1)).first() is not None
