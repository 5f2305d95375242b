"""Reads rows as records of JSON values, without the fields that the caller may not see."""

from collections.abc import Sequence
from functools import cache
from typing import Any
from uuid import UUID

from pydantic_core import from_json, to_json
from sqlalchemy import Column, Select, bindparam, literal_column, select

from dhuri.core.caller import Caller
from dhuri.core.context import ReadContext, build_ids_filter, build_not_found_error
from dhuri.core.entities import Entity
from dhuri.core.record_json import RowRenderer, render_child_array, render_json_object
from dhuri.core.tables import Record, TenantRow


def list_hidden_fields(model: type[TenantRow], caller: Caller) -> set[str]:
    restricted_fields = {
        name
        for name, permission in model.restricted_fields.items()
        if not caller.has_permission(permission)
    }
    return {"company_id", *model.private_fields, *model.unsent_fields, *restricted_fields}


def select_visible_fields(
    entity: Entity, caller: Caller, render_row: RowRenderer = render_json_object
) -> Select[Any]:
    """Start an unfiltered query whose one column is the fields that `caller` may see, as JSON."""
    models = [entity.model, *entity.children.values()]
    return select_json_record(
        entity, render_row, *(frozenset(list_hidden_fields(model, caller)) for model in models)
    )


@cache
def select_json_record(
    entity: Entity,
    render_row: RowRenderer,
    hidden_fields: frozenset[str],
    *hidden_child_fields: frozenset[str],
) -> Select[Any]:
    child_arrays = {}
    for (name, model), hidden in zip(entity.children.items(), hidden_child_fields, strict=True):
        child_json = render_row(list_visible_columns(model, hidden), {})
        reference = model.__table__.c[model.parent_field]
        child_arrays[name] = render_child_array(child_json, reference, entity.table.c.id)
    record = render_row(list_visible_columns(entity.model, hidden_fields), child_arrays)
    return select(literal_column(record).label("record")).select_from(entity.table)


def list_visible_columns(
    model: type[TenantRow], hidden_fields: frozenset[str]
) -> list[Column[Any]]:
    return [column for column in model.__table__.c if column.name not in hidden_fields]


def select_records(context: ReadContext, entity: Entity) -> Select[Any]:
    """Start a query over the rows and fields of `entity` that the caller may see."""
    statement = select_visible_fields(entity, context.caller)
    return statement.where(entity.build_view_filter(context.caller))


def fetch_records(
    context: ReadContext, entity: Entity, statement: Select[Any], **parameters: object
) -> list[Record]:
    """Run a query of `select_visible_fields`."""
    encoded_records = context.execute_query(statement, **parameters).scalars().all()
    records = [from_json(record, cache_strings="keys") for record in encoded_records]
    if entity.row_restriction:
        for record in records:
            entity.row_restriction.redact_record(context.caller, record, entity.children)
    return records


def fetch_encoded_records(
    context: ReadContext, entity: Entity, statement: Select[Any], **parameters: object
) -> Sequence[bytes]:
    """As `fetch_records`, as JSON text. Only a record that may need a change is parsed."""
    restriction = entity.row_restriction
    if restriction and not context.caller.has_permission(restriction.permission):
        return [
            to_json(record) for record in fetch_records(context, entity, statement, **parameters)
        ]
    return context.execute_query(statement, **parameters).scalars().all()


def get_record(context: ReadContext, entity: Entity, record_id: UUID) -> Record:
    statement = select_records(context, entity).where(entity.table.c.id == record_id)
    records = fetch_records(context, entity, statement)
    if not records:
        raise build_not_found_error(entity)
    return records[0]


@cache
def filter_by_ids(entity: Entity, visible_fields: Select[Any]) -> Select[Any]:
    return visible_fields.where(build_ids_filter(entity.table.c.id))


@cache
def filter_by_id(entity: Entity, visible_fields: Select[Any]) -> Select[Any]:
    return visible_fields.where(entity.table.c.id == bindparam("id"))


def encode_written_record(context: ReadContext, entity: Entity, record_id: UUID) -> bytes:
    """Read back one row that the caller has just written, as JSON text."""
    statement = filter_by_id(entity, select_visible_fields(entity, context.caller))
    return fetch_encoded_records(context, entity, statement, id=record_id)[0]


def fetch_written_records(
    context: ReadContext, entity: Entity, record_ids: Sequence[UUID]
) -> list[Record]:
    """Read back rows that the caller has just written, in the order of `record_ids`."""
    statement = filter_by_ids(entity, select_visible_fields(entity, context.caller))
    records = fetch_records(context, entity, statement, ids=record_ids)
    records_by_id = {record["id"]: record for record in records}
    return [records_by_id[str(record_id)] for record_id in record_ids]
