"""Reads rows as records of JSON values, without the fields that the caller may not see."""

from collections import defaultdict
from collections.abc import Sequence
from dataclasses import dataclass
from functools import cache
from typing import Any
from uuid import UUID

from pydantic_core import from_json
from sqlalchemy import Select, select

from dhuri.core.caller import Caller
from dhuri.core.context import ReadContext, build_not_found_error
from dhuri.core.entities import Entity
from dhuri.core.record_json import build_json_array
from dhuri.core.tables import Record, TenantRow

VALUES_LABEL = "record_values"


@dataclass(frozen=True)
class Projection:
    """The fields of one table that a caller may see, and the unfiltered query that reads them."""

    field_names: list[str]
    statement: Select[Any]


def list_hidden_fields(model: type[TenantRow], caller: Caller) -> set[str]:
    restricted_fields = {
        name
        for name, permission in model.restricted_fields.items()
        if not caller.has_permission(permission)
    }
    return {"company_id", *model.private_fields, *restricted_fields}


def get_projection(model: type[TenantRow], caller: Caller) -> Projection:
    return build_projection(model, frozenset(list_hidden_fields(model, caller)))


@cache
def build_projection(model: type[TenantRow], hidden_fields: frozenset[str]) -> Projection:
    columns = [column for column in model.__table__.c if column.name not in hidden_fields]
    statement = select(build_json_array(columns).label(VALUES_LABEL)).select_from(model.__table__)
    return Projection([str(column.name) for column in columns], statement)


def select_records(context: ReadContext, entity: Entity) -> Select[Any]:
    """Start a query over the rows and fields of `entity` that the caller may see."""
    statement = get_projection(entity.model, context.caller).statement
    return statement.where(entity.build_view_filter(context.caller))


def fetch_flat_records(
    context: ReadContext, model: type[TenantRow], statement: Select[Any]
) -> list[Record]:
    """Run a projection's `statement`. A column that was added to it becomes a further field."""
    field_names = get_projection(model, context.caller).field_names
    records = context.fetch_rows(statement)
    for record in records:
        record.update(zip(field_names, from_json(record.pop(VALUES_LABEL)), strict=True))
    return records


def fetch_records(context: ReadContext, entity: Entity, statement: Select[Any]) -> list[Record]:
    """Run `statement` and nest each record's children, with one query per child table."""
    records = fetch_flat_records(context, entity.model, statement)
    if records and entity.children:
        nest_children(context, entity, records)
    if entity.row_restriction:
        for record in records:
            entity.row_restriction.redact_record(context.caller, record, entity.children)
    return records


def nest_children(context: ReadContext, entity: Entity, records: Sequence[Record]) -> None:
    parent_ids = [UUID(record["id"]) for record in records]
    for name, child_model in entity.children.items():
        columns = child_model.__table__.c
        statement = get_projection(child_model, context.caller).statement.where(
            columns[child_model.parent_field].in_(parent_ids)
        )
        children_by_parent_id = defaultdict(list)
        for child in fetch_flat_records(context, child_model, statement.order_by(columns.position)):
            children_by_parent_id[child[child_model.parent_field]].append(child)
        for record in records:
            record[name] = children_by_parent_id[record["id"]]


def get_record(context: ReadContext, entity: Entity, record_id: UUID) -> Record:
    statement = select_records(context, entity).where(entity.table.c.id == record_id)
    records = fetch_records(context, entity, statement)
    if not records:
        raise build_not_found_error(entity)
    return records[0]


def fetch_written_records(
    context: ReadContext, entity: Entity, record_ids: Sequence[UUID]
) -> list[Record]:
    """Read back rows that the caller has just written, in the order of `record_ids`."""
    statement = get_projection(entity.model, context.caller).statement
    records = fetch_records(context, entity, statement.where(entity.table.c.id.in_(record_ids)))
    records_by_id = {record["id"]: record for record in records}
    return [records_by_id[str(record_id)] for record_id in record_ids]
