from uuid import UUID

from fastapi import UploadFile
from pydantic import Field

from dhuri.core.pagination import PageQuery
from dhuri.core.schemas import Code, CreateModel, Name, Note, RequestModel, Timestamp


class DocumentFileUpload(CreateModel):
    """Without `ref_type` and `ref_id`, the file goes to the library."""

    file: UploadFile
    name: Note = Field("", description="Defaults to the file name of the `file` part.")
    mime: Note = Field("", description="Defaults to the content type of the `file` part.")
    ref_type: Code | None = Field(None, description="The kind of record, such as `work_order`.")
    ref_entity: Code | None = Field(
        None, description="The record's entity name in `GET /sync`. Defaults from `ref_type`."
    )
    ref_id: UUID | None = None
    at: Timestamp | None = None

    @property
    def size_bytes(self) -> int:
        return self.file.size or 0


class DocumentFileUpdate(RequestModel):
    name: Name


class DocumentFileQuery(PageQuery):
    ref_type: Code | None = None
    ref_id: UUID | None = None
