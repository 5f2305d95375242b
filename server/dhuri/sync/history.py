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
    null,
    or_,
    select,
    type_coerce,
)

from dhuri.core.context import ReadContext
from dhuri.core.entities import Entity, History

CLOSED_RECORD_LIMIT = 2000

RowPosition = tuple[int, UUID]
"""A row's (revision, id)."""

HistoryBounds = dict[str, RowPosition]
"""By history group, the newest closed row that a full pull leaves out."""


def add_history_group(entity: Entity, statement: Select[Any]) -> Select[Any]:
    """Prefix each record of a query of `select_visible_fields` with its `history_group`."""
    if entity.history is None:
        return statement

    group_json = func.ifnull(func.json_quote(build_history_group(entity)), "null")
    first_member = func.concat('{"history_group":', group_json, ",")
    record = func.insert(statement.selected_columns.record, 1, 1, first_member)
    return statement.with_only_columns(record.label("record"))


def build_history_group(entity: Entity) -> ColumnElement[Any]:
    """NULL for an open row, and for every row of an entity without `history`."""
    if entity.history is None:
        return null()
    return case((entity.history.is_open, null()), else_=build_group_column(entity, entity.history))


def list_history_filters(entity: Entity, bounds: HistoryBounds) -> list[ColumnElement[bool]]:
    history = entity.history
    if history is None or not bounds:
        return []
    group = build_group_column(entity, history)
    return [
        or_(build_after_filter(entity.table, position), group != group_name, history.is_open)
        for group_name, position in bounds.items()
    ]


def find_first_revision(context: ReadContext, entity: Entity, bounds: HistoryBounds) -> int | None:
    """Return a revision that no cached row precedes, if `bounds` limit the table as one group."""
    if entity.history is None or entity.name not in bounds:
        return None
    revision, (bound_revision, _) = entity.table.c.revision, bounds[entity.name]
    statement = select(revision).where(
        entity.build_view_filter(context.caller), entity.history.is_open, revision < bound_revision
    )
    return context.execute_query(statement.order_by(revision).limit(1)).scalar() or bound_revision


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
    # With both columns of the index prefix, MySQL skips from each group to the next.
    company_id = entity.table.c.company_id
    statement = select(company_id, build_group_column(entity, history)).distinct()
    rows = context.execute_query(statement.where(company_id == context.company.id))
    return [group_name for _, group_name in rows]


def build_group_column(entity: Entity, history: History) -> ColumnElement[str]:
    if history.group_field is None:
        return literal(entity.name)
    return type_coerce(entity.table.c[history.group_field], String)


def build_after_filter(table: Table, position: RowPosition) -> ColumnElement[bool]:
    revision, row_id = position
    return or_(table.c.revision > revision, and_(table.c.revision == revision, table.c.id > row_id))
