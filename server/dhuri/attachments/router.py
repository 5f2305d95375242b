from typing import Annotated
from uuid import UUID

from fastapi import APIRouter, BackgroundTasks, Query, Response
from fastapi.responses import StreamingResponse

from dhuri.attachments import files
from dhuri.attachments.entities import DOCUMENT_FILES
from dhuri.attachments.file_names import format_content_disposition
from dhuri.attachments.permissions import ATTACHMENT_CREATE, ATTACHMENT_MANAGE
from dhuri.attachments.schemas import DocumentFileQuery, DocumentFileUpdate
from dhuri.attachments.storage import stream_file
from dhuri.attachments.uploads import CurrentStorage, CurrentUpload
from dhuri.core.access import Reader, Writer, allow_view, allow_write
from dhuri.core.errors import NotFoundError
from dhuri.core.pagination import list_page
from dhuri.core.records import get_record
from dhuri.core.schemas import DeletedRecord
from dhuri.core.transaction import open_read_context

router = APIRouter(prefix="/document-files", tags=["Attachments"])

FileReader = Annotated[Reader, allow_view(DOCUMENT_FILES)]
FileEditor = Annotated[Writer, allow_write(ATTACHMENT_CREATE, ATTACHMENT_MANAGE)]

DOWNLOAD_HEADERS = {
    # An uploaded HTML or SVG file must not run in a browser, and no proxy may keep a copy.
    "Content-Security-Policy": "sandbox",
    "X-Content-Type-Options": "nosniff",
    "Cache-Control": "private, no-store",
}


@router.get("", response_model=DOCUMENT_FILES.page_schema)
def list_document_files(
    query: Annotated[DocumentFileQuery, Query()], reader: FileReader
) -> Response:
    return reader.run_query(list_page, DOCUMENT_FILES, query, sort_field="at", is_descending=True)


@router.get("/{file_id}", response_model=DOCUMENT_FILES.read_schema)
def get_document_file(file_id: UUID, reader: FileReader) -> Response:
    return reader.run_query(get_record, DOCUMENT_FILES, file_id)


@router.get("/{file_id}/content", response_class=StreamingResponse)
def download_document_file(file_id: UUID, reader: FileReader, storage: CurrentStorage) -> Response:
    with open_read_context(reader.runtime.engine, reader.caller) as context:
        record = get_record(context, DOCUMENT_FILES, file_id)
    path = storage.get_path(UUID(record["storage_id"]))
    if not path.is_file():
        raise NotFoundError("This file is missing from the server's storage.")
    headers = DOWNLOAD_HEADERS | {
        "Content-Length": str(path.stat().st_size),
        "Content-Disposition": format_content_disposition(record["name"]),
    }
    return StreamingResponse(stream_file(path), headers=headers, media_type=record["mime"])


# Dependencies start in parameter order and end in reverse, so `upload` does its file I/O while
# `writer` holds no lock.
@router.post("", status_code=201, response_model=DOCUMENT_FILES.read_schema)
def upload_document_file(
    upload: CurrentUpload, writer: Annotated[Writer, allow_write(ATTACHMENT_CREATE)]
) -> Response:
    return writer.run_service(files.create_file, upload.body, upload.storage_id)


@router.patch("/{file_id}", response_model=DOCUMENT_FILES.read_schema)
def rename_document_file(file_id: UUID, body: DocumentFileUpdate, writer: FileEditor) -> Response:
    return writer.run_service(files.rename_file, file_id, body)


@router.delete("/{file_id}", response_model=DeletedRecord)
def delete_document_file(
    file_id: UUID, writer: FileEditor, storage: CurrentStorage, background_tasks: BackgroundTasks
) -> Response:
    def schedule_removal(storage_id: UUID) -> None:
        background_tasks.add_task(storage.remove_content, storage_id)

    return writer.run_service(files.delete_file, file_id, schedule_removal)
