"""Selects one table's part of a page of `GET /sync`."""

from functools import cache
from typing import Any

from sqlalchemy import ColumnElement, Select, Table, bindparam

from dhuri.core.context import ReadContext, apply_row_scope
from dhuri.core.entities import Entity
from dhuri.core.records import select_visible_fields
from dhuri.core.tables import Record
from dhuri.sync.cursor import SyncCursor
from dhuri.sync.history import (
    HistoryBounds,
    add_history_group,
    build_after_filter,
    find_first_revision,
    list_history_filters,
)


def build_page_range(context: ReadContext, cursor: SyncCursor, limit: int) -> Record:
    """Return the values of the bindparams that `apply_page_range` adds."""
    return {
        "company_id": context.company.id,
        "since": cursor.since,
        "until": cursor.until,
        "limit": limit,
    }


def apply_page_range(statement: Select[Any], table: Table) -> Select[Any]:
    statement = statement.where(
        table.c.company_id == bindparam("company_id"),
        table.c.revision > bindparam("since"),
        table.c.revision <= bindparam("until"),
    )
    return statement.order_by(table.c.revision, table.c.id).limit(bindparam("limit"))


def list_position_filters(table: Table, cursor: SyncCursor) -> list[ColumnElement[bool]]:
    """Exclude the rows of `table` that earlier pages have sent."""
    if cursor.last_row and cursor.table_name == table.name:
        return [build_after_filter(table, cursor.last_row)]
    return []


def select_page_records(
    context: ReadContext, entity: Entity, cursor: SyncCursor, bounds: HistoryBounds
) -> Select[Any]:
    """`entity` must be viewable by the caller."""
    conditions = list_position_filters(entity.table, cursor)
    if not conditions and (first_revision := find_first_revision(context, entity, bounds)):
        conditions.append(entity.table.c.revision >= first_revision)
    conditions += list_history_filters(entity, bounds)
    statement = select_changed_records(entity, select_visible_fields(entity, context.caller))
    scoped: Select[Any] = apply_row_scope(statement, entity.build_row_scope(context.caller))
    return scoped.where(*conditions) if conditions else scoped


@cache
def select_changed_records(entity: Entity, visible_fields: Select[Any]) -> Select[Any]:
    """Every device pulls after each write, so the query and its cache key are built once."""
    return apply_page_range(add_history_group(entity, visible_fields), entity.table)
