"""Selects one table's part of a page of `GET /sync`."""

from functools import cache
from typing import Any

from sqlalchemy import ColumnElement, Select, Table, bindparam, null

from dhuri.core.caller import Caller
from dhuri.core.context import ReadContext, apply_row_scope
from dhuri.core.entities import Entity
from dhuri.core.record_json import render_json_array
from dhuri.core.records import select_visible_fields
from dhuri.core.tables import Record
from dhuri.sync.cursor import SyncCursor
from dhuri.sync.history import (
    HistoryBounds,
    add_history_group,
    build_after_filter,
    build_history_group,
    find_first_revision,
    list_history_filters,
)
from dhuri.sync.schemas import PageFormat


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


def filter_pending_rows(
    context: ReadContext,
    entity: Entity,
    statement: Select[Any],
    cursor: SyncCursor,
    bounds: HistoryBounds,
) -> Select[Any]:
    """Keep the rows that the pull has yet to send. `entity` must be viewable by the caller."""
    conditions = list_position_filters(entity.table, cursor)
    if not conditions and (first_revision := find_first_revision(context, entity, bounds)):
        conditions.append(entity.table.c.revision >= first_revision)
    conditions += list_history_filters(entity, bounds)
    scoped: Select[Any] = apply_row_scope(statement, entity.build_row_scope(context.caller))
    return scoped.where(*conditions) if conditions else scoped


def select_page_rows(entity: Entity, caller: Caller, page_format: PageFormat) -> Select[Any]:
    if page_format is PageFormat.COLUMNAR:
        return select_changed_arrays(
            entity, select_visible_fields(entity, caller, render_json_array)
        )
    return select_changed_records(entity, select_visible_fields(entity, caller))


@cache
def select_changed_records(entity: Entity, visible_fields: Select[Any]) -> Select[Any]:
    """Every device pulls after each write, so the query and its cache key are built once."""
    return apply_page_range(add_history_group(entity, visible_fields), entity.table)


@cache
def select_changed_arrays(entity: Entity, visible_fields: Select[Any]) -> Select[Any]:
    """Select each row's JSON array, its history group and the selector of its row restriction."""
    restriction = entity.row_restriction
    selector = entity.table.c[restriction.selector_field] if restriction else null()
    statement = visible_fields.add_columns(
        build_history_group(entity).label("history_group"), selector.label("selector_value")
    )
    return apply_page_range(statement, entity.table)
