"""Creates and edits custom fields. A field is retired, never deleted."""

from typing import cast
from uuid import UUID

from sqlalchemy import Enum, bindparam, true
from sqlmodel import col

from dhuri.core.context import ReadContext, WriteContext
from dhuri.core.entities import ENTITIES
from dhuri.core.errors import ConflictError, InvalidInputError
from dhuri.custom_fields.models import CustomField, CustomFieldEntity, CustomFieldType
from dhuri.custom_fields.schemas import MAX_FIELD_COUNT, CustomFieldCreate, CustomFieldUpdate

HAS_ENTITY = col(CustomField.entity) == bindparam("entity_name")


def create_custom_field(context: WriteContext, body: CustomFieldCreate) -> CustomField:
    field = CustomField(
        **body.model_dump(exclude={"key"}), key=body.key or str(body.id), name=body.label
    )
    validate_field(context, field)
    return context.add_row(field)


def update_custom_field(
    context: WriteContext, custom_field_id: UUID, body: CustomFieldUpdate
) -> CustomField:
    field = context.get_row(CustomField, custom_field_id).sqlmodel_update(body.get_changes())
    field.name = field.label
    validate_field(context, field)
    return field


def load_custom_fields(context: ReadContext, entity_name: str | None = None) -> list[CustomField]:
    """Return the fields of `entity_name`, or of every entity, oldest first."""
    condition = HAS_ENTITY if entity_name else true()
    return context.list_company_rows(CustomField, condition, entity_name=entity_name)


def validate_field(context: ReadContext, field: CustomField) -> None:
    others = [other for other in load_custom_fields(context, field.entity) if other.id != field.id]
    if len(others) >= MAX_FIELD_COUNT:
        raise ConflictError(f"One kind of record can have at most {MAX_FIELD_COUNT} custom fields.")
    if any(other.key == field.key for other in others):
        message = f"There is already a field with the key {field.key}."
        raise ConflictError(message, code="duplicate", field="key")
    active_labels = {other.label.lower() for other in others if not other.is_retired}
    if not field.is_retired and field.label.lower() in active_labels:
        message = f"There is already a field named {field.label}."
        raise ConflictError(message, code="duplicate", field="label")
    validate_options(field)
    validate_document_kinds(field)


def validate_options(field: CustomField) -> None:
    if field.type == CustomFieldType.SELECT and not field.options:
        raise InvalidInputError("Enter at least one choice.", field="options")
    if field.type != CustomFieldType.SELECT and field.options:
        raise InvalidInputError("Only a list has choices.", field="options")
    if len({option.lower() for option in field.options}) < len(field.options):
        raise InvalidInputError("Each choice can be listed once.", field="options")


def validate_document_kinds(field: CustomField) -> None:
    if field.document_kinds and field.entity != CustomFieldEntity.DOCUMENTS:
        raise InvalidInputError("This field is not on documents.", field="document_kinds")
    # DocumentKind belongs to a higher layer, so its values come from the column.
    kind_type = cast(Enum, ENTITIES[CustomFieldEntity.DOCUMENTS].table.c.kind.type)
    if not set(field.document_kinds) <= set(kind_type.enums):
        raise InvalidInputError("Choose from the kinds of document.", field="document_kinds")
