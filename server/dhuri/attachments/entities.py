from sqlalchemy import ColumnElement, and_, exists, false, or_, true
from sqlmodel import col

from dhuri.attachments.models import DocumentFile
from dhuri.attachments.permissions import LIBRARY_VIEW
from dhuri.core.caller import Caller
from dhuri.core.entities import ENTITIES, EVERY_MEMBER, Entity, History, register_entity


def list_attachable_entities() -> list[Entity]:
    return [
        entity
        for entity in ENTITIES.values()
        if entity.is_synced and entity.model.is_audited and entity.model is not DocumentFile
    ]


def build_record_filter(entity: Entity, caller: Caller) -> ColumnElement[bool]:
    """Match the rows of `entity` whose files the caller may see."""
    file_filter = entity.file_scope(caller) if entity.file_scope else true()
    return and_(entity.build_view_filter(caller), file_filter)


def build_content_filter(entity: Entity, caller: Caller) -> ColumnElement[bool]:
    """A file can show the amounts that are redacted from its record, as a supplier's bill does.

    On such a record, match only the files that the caller uploaded.
    """
    restriction = entity.row_restriction
    if restriction is None or caller.has_permission(restriction.permission):
        return true()
    return or_(
        entity.table.c[restriction.selector_field].in_(restriction.unrestricted_values),
        col(DocumentFile.user_id) == caller.user_id,
    )


def build_file_scope(caller: Caller) -> ColumnElement[bool]:
    """Match files whose record the caller can see. Only owners see those of deleted records."""
    if caller.is_owner:
        return true()
    ref_id = col(DocumentFile.ref_id)
    is_library_file = ref_id.is_(None) if caller.has_permission(LIBRARY_VIEW) else false()
    return or_(
        is_library_file,
        *(
            and_(
                col(DocumentFile.ref_entity) == entity.name,
                exists().where(
                    entity.table.c.id == ref_id,
                    build_record_filter(entity, caller),
                    build_content_filter(entity, caller),
                ),
            )
            for entity in list_attachable_entities()
            if entity.is_viewable_by(caller)
        ),
    )


DOCUMENT_FILES = register_entity(
    Entity(
        DocumentFile,
        "file",
        EVERY_MEMBER,
        scope=build_file_scope,
        scope_reference_field="ref_id",
        history=History(),
    )
)
