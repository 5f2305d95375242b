from collections.abc import Iterator
from contextlib import ExitStack
from tempfile import TemporaryFile
from typing import IO, Annotated

from fastapi import APIRouter, Response
from fastapi.responses import FileResponse, StreamingResponse

from dhuri.attachments.router import DOWNLOAD_HEADERS
from dhuri.backups.schemas import BackupKind, StoredBackup, StoredBackupDetail, StoredBackupList
from dhuri.backups.storage import MANUAL_RETENTION_COUNT, BackupStorage
from dhuri.core.access import Reader, allow_owner_read
from dhuri.core.dates import get_business_date
from dhuri.core.limits import MEGABYTE

router = APIRouter(tags=["Backups"])

OwnerReader = Annotated[Reader, allow_owner_read()]

ZIP_MEDIA_TYPE = "application/zip"


def get_storage(reader: Reader) -> BackupStorage:
    runtime = reader.runtime
    return BackupStorage(runtime.engine, runtime.settings.data_directory, reader.caller.company_id)


def stream_and_close_file(file: IO[bytes]) -> Iterator[bytes]:
    with file:
        file.seek(0)
        while chunk := file.read(MEGABYTE):
            yield chunk


@router.get("/backup", response_class=StreamingResponse)
def export_backup(reader: OwnerReader) -> Response:
    """Stream a new backup ZIP, of which the server keeps no copy."""
    storage = get_storage(reader)
    # The ZIP goes through a file, so that a slow client holds no snapshot or connection.
    with storage.acquire_lock(), ExitStack() as cleanup:
        file = cleanup.enter_context(TemporaryFile(dir=storage.directory))
        storage.write_archive(file)
        cleanup.pop_all()
    headers = DOWNLOAD_HEADERS | {
        "Content-Length": str(file.tell()),
        "Content-Disposition": f'attachment; filename="dhuri-backup-{get_business_date()}.zip"',
    }
    return StreamingResponse(
        stream_and_close_file(file), headers=headers, media_type=ZIP_MEDIA_TYPE
    )


@router.get("/backups")
def list_backups(reader: OwnerReader) -> StoredBackupList:
    return StoredBackupList(
        items=get_storage(reader).list_backups(),
        nightly_retention_count=reader.runtime.settings.backup_retention_count,
    )


@router.post("/backups", status_code=201)
def create_backup(reader: OwnerReader) -> StoredBackup:
    """Store a backup on the server. It takes no company lock, so writes continue."""
    return get_storage(reader).create_backup(BackupKind.MANUAL, MANUAL_RETENTION_COUNT)


@router.get("/backups/{name}")
def get_backup(name: str, reader: OwnerReader) -> StoredBackupDetail:
    return get_storage(reader).read_detail(name)


@router.get("/backups/{name}/content", response_class=FileResponse)
def download_backup(name: str, reader: OwnerReader) -> Response:
    storage = get_storage(reader)
    path = storage.get_path(storage.get_backup(name))
    return FileResponse(
        path, headers=DOWNLOAD_HEADERS, media_type=ZIP_MEDIA_TYPE, filename=path.name
    )
