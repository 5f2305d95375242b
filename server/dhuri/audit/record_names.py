"""Finds what users call the records and lines behind ids, for any entity."""

import json
from collections.abc import Collection
from functools import lru_cache
from typing import Any
from uuid import UUID

from sqlalchemy import ColumnElement, CompoundSelect, Table, func, select, text, union_all

from dhuri.core.caller import Caller
from dhuri.core.columns import BinaryUuid
from dhuri.core.context import ReadContext
from dhuri.core.entities import ENTITIES, ENTITIES_BY_MODEL
from dhuri.core.tables import ChildRow

NAME_FIELDS = ("number", "name", "title", "label", "file_name", "prefix")
"""A record is called by the first of these that it has."""

SUBJECT_FIELDS = frozenset({"item_id", "employee_id"})
"""References that describe a row better than its branch or its parent does."""

# The database would parse and plan an IN list of hundreds of ids again for each table. DISTINCT
# makes it store this result instead of merging the query into each join.
SELECT_IDS = text(
    "SELECT DISTINCT CAST(UNHEX(hex_id) AS BINARY(16)) AS id "
    "FROM JSON_TABLE(:hex_ids, '$[*]' COLUMNS (hex_id CHAR(32) PATH '$')) AS hex_ids"
)


def fetch_record_names(context: ReadContext, record_ids: Collection[UUID]) -> dict[str, str]:
    """Return names by id, with one query, for the rows that the caller may see."""
    if not record_ids:
        return {}
    hex_ids = json.dumps([record_id.hex for record_id in record_ids])
    names_by_id: dict[str, str] = {}
    for row in context.fetch_rows(select_names(context.caller), hex_ids=hex_ids):
        # A one-to-one table shares its ids with the table that was registered before it.
        names_by_id.setdefault(str(row["id"]), row["name"] or "")
    return names_by_id


@lru_cache(maxsize=2)
def select_names(caller: Caller) -> CompoundSelect[Any]:
    """Building a union of every table takes as long as running it, so later pages reuse it."""
    ids = SELECT_IDS.columns(id=BinaryUuid).cte("record_ids")
    statements = []
    for model, entity in ENTITIES_BY_MODEL.items():
        table = model.__table__
        name = build_name_expression(table, caller)
        if model.is_audited and entity.is_viewable_by(caller) and name is not None:
            statement = select(table.c.id, name.label("name")).where(table.c.id == ids.c.id)
            if issubclass(model, ChildRow):
                statement = statement.join_from(
                    table, entity.table, table.c[model.parent_field] == entity.table.c.id
                )
            statements.append(statement.where(entity.build_view_filter(caller)))
    return union_all(*statements)


def find_name_column(table: Table) -> ColumnElement[Any] | None:
    return next((table.c[name] for name in NAME_FIELDS if name in table.c), None)


def build_name_expression(table: Table, caller: Caller) -> ColumnElement[Any] | None:
    """A row with no name, such as a stock move, takes that of a record that it refers to."""
    own_name, referenced_name = find_name_column(table), build_referenced_name(table, caller)
    if own_name is None:
        return referenced_name
    return func.coalesce(func.nullif(own_name, ""), referenced_name)


def build_referenced_name(table: Table, caller: Caller) -> ColumnElement[Any] | None:
    for column in sorted(table.c, key=lambda column: column.name not in SUBJECT_FIELDS):
        for foreign_key in column.foreign_keys:
            target = ENTITIES.get(foreign_key.column.table.name)
            if target and (target_name := find_name_column(target.table)) is not None:
                statement = select(target_name).where(
                    foreign_key.column == column, target.build_view_filter(caller)
                )
                return statement.correlate(table).scalar_subquery()
    return None
