"""Request dependencies that store an upload before its route waits for the company lock."""

from collections.abc import AsyncIterator
from dataclasses import dataclass
from typing import Annotated
from uuid import UUID

from fastapi import Depends, Form
from fastapi.concurrency import run_in_threadpool

from dhuri.attachments.models import DocumentFile
from dhuri.attachments.permissions import ATTACHMENT_CREATE
from dhuri.attachments.schemas import DocumentFileUpload
from dhuri.attachments.storage import FileStorage
from dhuri.core.authentication import CurrentCaller
from dhuri.core.body_limit import build_too_large_error
from dhuri.core.database import open_session
from dhuri.core.errors import InvalidInputError
from dhuri.core.limits import MAX_FILE_BYTES
from dhuri.core.runtime import CurrentRuntime, Runtime


@dataclass(frozen=True)
class StoredUpload:
    body: DocumentFileUpload
    storage_id: UUID


async def get_file_storage(runtime: CurrentRuntime, caller: CurrentCaller) -> FileStorage:
    return FileStorage(runtime.settings.data_directory, caller.company_id)


CurrentStorage = Annotated[FileStorage, Depends(get_file_storage)]


async def store_upload(
    runtime: CurrentRuntime,
    caller: CurrentCaller,
    storage: CurrentStorage,
    body: Annotated[DocumentFileUpload, Form(media_type="multipart/form-data")],
) -> AsyncIterator[StoredUpload]:
    """Write the content, and remove it again if the request is refused or is a repeat."""
    caller.require_permission(ATTACHMENT_CREATE)
    if not body.size_bytes:
        raise InvalidInputError("This file is empty.", field="file")
    if body.size_bytes > MAX_FILE_BYTES:
        raise build_too_large_error(MAX_FILE_BYTES)

    upload = StoredUpload(body, await storage.write_content(body.file.file))
    try:
        yield upload
    finally:
        await run_in_threadpool(remove_unrecorded_upload, runtime, storage, upload)


def remove_unrecorded_upload(runtime: Runtime, storage: FileStorage, upload: StoredUpload) -> None:
    with open_session(runtime.engine) as session:
        stored_file = session.get(DocumentFile, upload.body.id)
    if stored_file is None or stored_file.storage_id != upload.storage_id:
        storage.remove_content(upload.storage_id)


CurrentUpload = Annotated[StoredUpload, Depends(store_upload, scope="function")]
