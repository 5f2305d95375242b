"""Limits what a device caches of the tables that grow without bound."""

from typing import Any
from uuid import UUID

from sqlalchemy import (
    ColumnElement,
    Select,
    String,
    Table,
    and_,
    case,
    func,
    literal,
    or_,
    select,
    type_coerce,
)

from dhuri.core.context import ReadContext
from dhuri.core.entities import Entity, History
from dhuri.core.records import select_records

CLOSED_RECORD_LIMIT = 2000

RowPosition = tuple[int, UUID]
"""A row's (revision, id)."""

HistoryBounds = dict[str, RowPosition]
"""By history group, the newest closed row that a full pull leaves out."""


def select_cached_records(
    context: ReadContext, entity: Entity, bounds: HistoryBounds
) -> Select[Any]:
    statement = select_records(context, entity)
    history = entity.history
    if history is None:
        return statement

    group = build_group_column(entity, history)
    for group_name, position in bounds.items():
        is_recent = build_after_filter(entity.table, position)
        statement = statement.where(or_(group != group_name, is_recent, history.is_open))
    group_json = case((history.is_open, "null"), else_=func.json_quote(group))
    first_member = func.concat('{"history_group":', group_json, ",")
    record = func.insert(statement.selected_columns.record, 1, 1, first_member)
    return statement.with_only_columns(record.label("record"))


def find_history_bounds(context: ReadContext, entity: Entity) -> HistoryBounds:
    history = entity.history
    if history is None:
        return {}

    columns, group = entity.table.c, build_group_column(entity, history)
    closed_rows = (
        select(columns.revision, columns.id)
        .where(entity.build_view_filter(context.caller), ~history.is_open)
        .order_by(columns.revision.desc(), columns.id.desc())
    )
    bounds = {}
    for group_name in list_group_names(context, entity, history):
        statement = closed_rows.where(group == group_name).offset(CLOSED_RECORD_LIMIT).limit(1)
        for row in context.fetch_rows(statement):
            bounds[group_name] = (row["revision"], row["id"])
    return bounds


def list_group_names(context: ReadContext, entity: Entity, history: History) -> list[str]:
    if history.group_field is None:
        return [entity.name]
    statement = select(build_group_column(entity, history)).distinct()
    return list(
        context.session.scalars(statement.where(entity.table.c.company_id == context.company.id))
    )


def build_group_column(entity: Entity, history: History) -> ColumnElement[str]:
    if history.group_field is None:
        return literal(entity.name)
    return type_coerce(entity.table.c[history.group_field], String)


def build_after_filter(table: Table, position: RowPosition) -> ColumnElement[bool]:
    revision, row_id = position
    return or_(table.c.revision > revision, and_(table.c.revision == revision, table.c.id > row_id))
