from collections.abc import Callable
from uuid import UUID

from pydantic.alias_generators import to_snake
from sqlalchemy import select

from dhuri.attachments.entities import build_record_filter, list_attachable_entities
from dhuri.attachments.file_names import normalize_mime, sanitize_file_name
from dhuri.attachments.models import DocumentFile
from dhuri.attachments.permissions import ATTACHMENT_MANAGE, LIBRARY_VIEW
from dhuri.attachments.schemas import DocumentFileUpdate, DocumentFileUpload
from dhuri.core.context import ReadContext, WriteContext, build_not_found_error
from dhuri.core.dates import resolve_entry_time
from dhuri.core.entities import Entity
from dhuri.core.errors import InvalidInputError
from dhuri.core.schemas import DeletedRecord


def create_file(context: WriteContext, body: DocumentFileUpload, storage_id: UUID) -> DocumentFile:
    """Record an upload whose content is already stored under `storage_id`."""
    return context.add_row(
        DocumentFile(
            id=body.id,
            ref_type=body.ref_type,
            ref_entity=resolve_ref_entity(context, body),
            ref_id=body.ref_id,
            name=sanitize_file_name(body.name or body.file.filename or ""),
            mime=normalize_mime(body.mime or body.file.content_type or ""),
            size_bytes=body.size_bytes,
            file_uri=f"/document-files/{body.id}/content",
            storage_id=storage_id,
            user_id=context.caller.user_id,
            at=resolve_entry_time(body.at),
        )
    )


def resolve_ref_entity(context: ReadContext, body: DocumentFileUpload) -> str | None:
    """Return the entity name of the record in `body`, which the caller must be able to see."""
    if not (body.ref_type or body.ref_entity or body.ref_id):
        context.caller.require_permission(LIBRARY_VIEW)
        return None
    if not (body.ref_type and body.ref_id):
        missing_field = "ref_id" if body.ref_type else "ref_type"
        raise InvalidInputError("Choose the record that this file is for.", field=missing_field)
    entity = get_attachable_entity(body.ref_type, body.ref_entity)
    id_column = entity.table.c.id
    statement = select(id_column).where(
        id_column == body.ref_id, build_record_filter(entity, context.caller)
    )
    if not context.fetch_rows(statement):
        raise build_not_found_error(entity, "ref_id")
    return entity.name


def get_attachable_entity(ref_type: str, entity_name: str | None) -> Entity:
    """Without `entity_name`, `ref_type` must be the model's name in snake case."""
    for entity in list_attachable_entities():
        is_default = not entity_name and to_snake(entity.model.__name__) == ref_type
        if is_default or entity.name == entity_name:
            return entity
    raise InvalidInputError("Files cannot be attached to this kind of record.", field="ref_type")


def rename_file(context: WriteContext, file_id: UUID, body: DocumentFileUpdate) -> DocumentFile:
    document_file = get_editable_file(context, file_id)
    document_file.name = sanitize_file_name(body.name)
    return document_file


def delete_file(
    context: WriteContext, file_id: UUID, schedule_removal: Callable[[UUID], None]
) -> DeletedRecord:
    """`schedule_removal(storage_id)` must remove the content only after the commit."""
    document_file = get_editable_file(context, file_id)
    context.delete_row(document_file)
    schedule_removal(document_file.storage_id)
    return DeletedRecord(id=file_id)


def get_editable_file(context: ReadContext, file_id: UUID) -> DocumentFile:
    document_file = context.get_row(DocumentFile, file_id)
    if document_file.user_id != context.caller.user_id:
        context.caller.require_permission(ATTACHMENT_MANAGE)
    return document_file
