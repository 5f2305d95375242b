"""Reads rows as plain records for responses, without the fields that the caller may not see."""

from collections import defaultdict
from collections.abc import Sequence
from typing import Any
from uuid import UUID

from sqlalchemy import Column, Select, select

from dhuri.core.caller import Caller
from dhuri.core.context import ReadContext, build_not_found_error
from dhuri.core.entities import Entity
from dhuri.core.tables import Record, TenantRow


def list_hidden_fields(model: type[TenantRow], caller: Caller) -> set[str]:
    restricted_fields = {
        name
        for name, permission in model.restricted_fields.items()
        if not caller.has_permission(permission)
    }
    return {"company_id", *model.private_fields, *restricted_fields}


def list_visible_columns(model: type[TenantRow], caller: Caller) -> list[Column[Any]]:
    hidden_fields = list_hidden_fields(model, caller)
    return [column for column in model.__table__.c if column.name not in hidden_fields]


def select_records(context: ReadContext, entity: Entity) -> Select[Any]:
    """Start a query over the rows and columns of `entity` that the caller may see."""
    visible_columns = list_visible_columns(entity.model, context.caller)
    return select(*visible_columns).where(entity.build_view_filter(context.caller))


def fetch_records(context: ReadContext, entity: Entity, statement: Select[Any]) -> list[Record]:
    """Run `statement` and nest each record's children, with one query per child table."""
    records = context.fetch_rows(statement)
    if not records:
        return records
    for name, child_model in entity.children.items():
        parent_column = child_model.__table__.c[child_model.parent_field]
        child_statement = (
            select(*list_visible_columns(child_model, context.caller))
            .where(parent_column.in_([record["id"] for record in records]))
            .order_by(child_model.__table__.c.position)
        )
        children_by_parent_id = defaultdict(list)
        for child in context.fetch_rows(child_statement):
            children_by_parent_id[child[child_model.parent_field]].append(child)
        for record in records:
            record[name] = children_by_parent_id[record["id"]]
    if entity.row_restriction:
        for record in records:
            entity.row_restriction.redact_record(context.caller, record, entity.children)
    return records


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
    visible_columns = list_visible_columns(entity.model, context.caller)
    statement = select(*visible_columns).where(entity.table.c.id.in_(record_ids))
    records_by_id = {record["id"]: record for record in fetch_records(context, entity, statement)}
    return [records_by_id[record_id] for record_id in record_ids]
