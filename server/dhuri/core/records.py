"""Reads rows as records of JSON values, without the fields that the caller may not see."""

from collections import defaultdict
from collections.abc import Sequence
from functools import cache
from typing import Any
from uuid import UUID

from pydantic_core import from_json
from sqlalchemy import Select, select

from dhuri.core.caller import Caller
from dhuri.core.context import ReadContext, build_not_found_error
from dhuri.core.entities import Entity
from dhuri.core.record_json import build_json_object
from dhuri.core.tables import Record, TenantRow


def list_hidden_fields(model: type[TenantRow], caller: Caller) -> set[str]:
    restricted_fields = {
        name
        for name, permission in model.restricted_fields.items()
        if not caller.has_permission(permission)
    }
    return {"company_id", *model.private_fields, *restricted_fields}


def select_visible_fields(model: type[TenantRow], caller: Caller) -> Select[Any]:
    """Start an unfiltered query whose one column is the fields that `caller` may see, as JSON."""
    return select_json_record(model, frozenset(list_hidden_fields(model, caller)))


@cache
def select_json_record(model: type[TenantRow], hidden_fields: frozenset[str]) -> Select[Any]:
    columns = [column for column in model.__table__.c if column.name not in hidden_fields]
    return select(build_json_object(columns).label("record")).select_from(model.__table__)


def select_records(context: ReadContext, entity: Entity) -> Select[Any]:
    """Start a query over the rows and fields of `entity` that the caller may see."""
    statement = select_visible_fields(entity.model, context.caller)
    return statement.where(entity.build_view_filter(context.caller))


def fetch_flat_records(context: ReadContext, statement: Select[Any]) -> list[Record]:
    """Run a query of `select_visible_fields`. A column added to it becomes a further field."""
    rows = context.fetch_rows(statement)
    records: list[Record] = [from_json(row.pop("record")) for row in rows]
    for record, added_fields in zip(records, rows, strict=True):
        record.update(added_fields)
    return records


def fetch_records(context: ReadContext, entity: Entity, statement: Select[Any]) -> list[Record]:
    """Run `statement` and nest each record's children, with one query per child table."""
    records = fetch_flat_records(context, statement)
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
        statement = select_visible_fields(child_model, context.caller).where(
            columns[child_model.parent_field].in_(parent_ids)
        )
        children_by_parent_id = defaultdict(list)
        for child in fetch_flat_records(context, statement.order_by(columns.position)):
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
    statement = select_visible_fields(entity.model, context.caller)
    records = fetch_records(context, entity, statement.where(entity.table.c.id.in_(record_ids)))
    records_by_id = {record["id"]: record for record in records}
    return [records_by_id[str(record_id)] for record_id in record_ids]
