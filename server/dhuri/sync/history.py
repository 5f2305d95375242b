"""Limits what a device caches of the tables that grow without bound."""

from typing import Any

from sqlalchemy import (
    ColumnElement,
    Select,
    String,
    and_,
    case,
    literal,
    or_,
    select,
    true,
    type_coerce,
)

from dhuri.core.context import ReadContext
from dhuri.core.entities import Entity, History
from dhuri.core.records import select_records

CLOSED_RECORD_LIMIT = 2000


def select_cached_records(
    context: ReadContext, entity: Entity, *, is_full_pull: bool
) -> Select[Any]:
    statement = select_records(context, entity)
    history = entity.history
    if history is None:
        return statement

    group = entity.table.c[history.group_field] if history.group_field else literal(entity.name)
    history_group = case((history.is_open, None), else_=type_coerce(group, String))
    statement = statement.add_columns(history_group.label("history_group"))
    if not is_full_pull:
        return statement
    recent_filters = [
        build_recent_filter(context, entity, and_(in_group, ~history.is_open))
        for in_group in list_group_filters(context, entity, history)
    ]
    return statement.where(or_(history.is_open, *recent_filters))


def list_group_filters(
    context: ReadContext, entity: Entity, history: History
) -> list[ColumnElement[bool]]:
    if history.group_field is None:
        return [true()]
    column = entity.table.c[history.group_field]
    statement = select(column).where(entity.table.c.company_id == context.company.id).distinct()
    return [column == value for value in context.session.scalars(statement)]


def build_recent_filter(
    context: ReadContext, entity: Entity, is_closed_in_group: ColumnElement[bool]
) -> ColumnElement[bool]:
    """Match the CLOSED_RECORD_LIMIT most recently changed rows of one group."""
    revision, row_id = entity.table.c.revision, entity.table.c.id
    statement = (
        select(revision, row_id)
        .where(entity.build_view_filter(context.caller), is_closed_in_group)
        .order_by(revision.desc(), row_id.desc())
        .offset(CLOSED_RECORD_LIMIT)
        .limit(1)
    )
    excluded = context.session.connection().execute(statement).first()
    if excluded is None:
        return is_closed_in_group
    is_newer = or_(
        revision > excluded.revision, and_(revision == excluded.revision, row_id > excluded.id)
    )
    return and_(is_closed_in_group, is_newer)
